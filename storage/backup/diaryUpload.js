import { BackupFileError } from "../../utils/backup/BackupFileError";
import { countLostBackupDays } from "../../utils/backup/planMerge";
import { scaleProgress } from "../../utils/common/scaleProgress";
import { serializePortableSettings } from "./backupSchedule";
import { createCloudFile } from "./cloudFile";
import { compareWithDiary } from "./diaryComparison";
import { exportDiary } from "./diaryExport";

// The cloud write reports no progress, and a full bar during it would look stuck.
export const EXPORT_PROGRESS_SHARE = 0.8;

// The file is held as one string, whose memory a single emoji would double.
async function exportAsciiText(diary, exportedAt, options) {
  const { chunks, ...snapshot } = await exportDiary(diary, exportedAt, {
    ...options,
    isAscii: true
  });
  return { ...snapshot, text: chunks.join("") };
}

/** Resolves to null if the cloud file holds nothing that the diary lacks, else to a result. */
async function findConflict(diary, cloudFile, header, signal) {
  let cloudBackup;
  try {
    cloudBackup = await cloudFile.readBackup();
  } catch (error) {
    if (!(error instanceof BackupFileError)) throw error;
    if (error.code === "newer_version") return { status: "newer_version" };
    // A write that stopped before exportedAt holds no day.
    if (error.code === "empty" || (header.isTruncated && !header.exportedAt)) return null;
    const modifiedAt = await cloudFile.getModificationTime();
    return { status: "unreadable_file", cloudFileId: header.fileId, modifiedAt };
  }
  if (!cloudBackup) return null;

  const plan = await compareWithDiary(diary, cloudBackup, { signal });
  if (countLostBackupDays(plan, cloudBackup.omissions) === 0) return null;
  return { status: plan.isLocalDamaged ? "damaged" : "conflict", cloudBackup, plan };
}

/**
 * Uploads the diary unless that would remove a day from the cloud file. `replacedFileId` names a
 * file that the user agreed to lose. Resolves to a result with a `status`:
 * - "uploaded", or "empty" for a diary without days
 * - "conflict" or "damaged", with the `cloudBackup` and its merge `plan` if the file was compared
 * - "unreadable_file", with its `cloudFileId` and `modifiedAt`, or "newer_version"
 */
export async function uploadDiary({ diary, backupStore, clock }, options) {
  const { isAutomatic, replacedFileId, onProgress, signal } = options;
  const cloudFile = createCloudFile(backupStore, signal);
  // A full disk is when a backup matters most, so a failed write of the state does not stop it.
  const updateState = (getChanges) => diary.updateState(getChanges, { isBestEffort: true });

  const header = await cloudFile.readHeader();
  const { settings, deviceState, hasLostDays } = diary.getState();
  const { ownedBackupTimes, acceptedDamagedIds } = deviceState;
  const exportedAt = clock.now().toISOString();
  const { text, dayCount, damagedIds, revision } = await exportAsciiText(diary, exportedAt, {
    onProgress: scaleProgress(onProgress, 0, EXPORT_PROGRESS_SHARE),
    signal
  });
  // The user can have deleted or redrawn the damaged day, and a read can fail only once.
  if (damagedIds.length === 0) diary.clearDamageFlag();

  // The days that an own file has and an undamaged diary lacks are those that the user removed.
  const hasNewDamage = hasLostDays || damagedIds.some((id) => !acceptedDamagedIds.includes(id));
  const isOwnFile = ownedBackupTimes.includes(header?.fileId);
  const isReplaceable = !header || (isOwnFile && !hasNewDamage) || header.fileId === replacedFileId;
  const conflict = isReplaceable ? null : await findConflict(diary, cloudFile, header, signal);
  if (conflict) return conflict;

  const getUpToDateState = (state) => ({
    isBackupPending: state.revision !== revision,
    backedUpSettings: serializePortableSettings(settings),
    backupErrorCode: null,
    backupFailingSince: null
  });
  if (dayCount === 0) {
    await updateState((state) => ({ deviceState: getUpToDateState(state) }));
    return { status: "empty" };
  }

  // Another phone can have written during the export.
  if ((await cloudFile.readHeader())?.fileId !== header?.fileId) return { status: "conflict" };

  // Recorded before the write, so that the file is recognized whether or not the write ends.
  await updateState(() => ({
    deviceState: {
      isBackupPending: true,
      ownedBackupTimes: isOwnFile ? [header.fileId, exportedAt] : [exportedAt]
    }
  }));
  await cloudFile.writeText(text, ownedBackupTimes);

  await updateState((state) => ({
    settings: { lastBackupAt: exportedAt },
    deviceState: {
      ...getUpToDateState(state),
      ...(isAutomatic && { lastAutomaticBackupAt: exportedAt }),
      ownedBackupTimes: [exportedAt],
      backedUpUntil: exportedAt,
      acceptedDamagedIds: damagedIds
    }
  }));
  return { status: "uploaded" };
}
