import pLimit from "p-limit";
import { BACKUP_INTERVAL_MS } from "../../constants/limits";
import { BackupFileError } from "../../utils/backup/BackupFileError";
import { findExportedAt } from "../../utils/backup/backupFormat";
import { DEFAULT_SETTINGS } from "../../utils/diary/schemas";
import { DEFAULT_DEVICE_STATE } from "../diary/deviceState";
import { exportDiary } from "./diaryExport";

/** Returns the milliseconds until an automatic backup may run, or null if none is needed. */
export function getBackupDelay({ settings, deviceState }, now) {
  if (!settings.backupOn || !deviceState.isBackupPending) return null;
  if (settings.lastBackupAt === null) return 0;
  const elapsedMs = now.getTime() - Date.parse(settings.lastBackupAt);
  // A negative value means that the clock was set back.
  return elapsedMs < 0 ? 0 : Math.max(0, BACKUP_INTERVAL_MS - elapsedMs);
}

/**
 * The rules of backup, restore and delete all. They share one queue, so that a backup in progress
 * cannot record its result in the diary that replaced its own.
 */
export function createBackupManager({ diary, backupStore, clock }) {
  const enqueue = pLimit(1);
  const updateDeviceState = (deviceState) => diary.updateState(() => ({ deviceState }));

  async function writeBackup({ replacesForeignFile, acceptsDamage, onProgress }) {
    const { ownedBackupTimes, acceptedDamagedIds } = diary.getState().deviceState;
    const existingText = (await backupStore.get())?.trim();
    const existingTime = existingText ? findExportedAt(existingText) : null;
    const isOwnFile = ownedBackupTimes.includes(existingTime);
    if (existingText && !isOwnFile && !replacesForeignFile) return "conflict";

    const exportedAt = clock.now().toISOString();
    const { chunks, revision, damagedIds } = await exportDiary(diary, exportedAt, { onProgress });
    const text = chunks.join("");
    const hasNewDamage = damagedIds.some((id) => !acceptedDamagedIds.includes(id));
    if (hasNewDamage && !acceptsDamage) return "damaged";

    // Recorded before the write, so that the file is recognized whether or not the write ends.
    await updateDeviceState({
      isBackupPending: true,
      ownedBackupTimes: isOwnFile ? [existingTime, exportedAt] : [exportedAt]
    });
    await backupStore.put(text);
    if ((await backupStore.get())?.trimEnd() !== text) return "unavailable";

    await diary.updateState((state) => ({
      settings: { lastBackupAt: exportedAt },
      deviceState: {
        isBackupPending: state.revision !== revision,
        backupProblem: null,
        ownedBackupTimes: [exportedAt],
        acceptedDamagedIds: damagedIds
      }
    }));
    return null;
  }

  async function runBackup(options = {}) {
    const backupProblem = await writeBackup(options).catch((error) =>
      error instanceof BackupFileError ? "too_large" : "unavailable"
    );
    if (backupProblem) await updateDeviceState({ backupProblem, isBackupPending: true });
    return backupProblem;
  }

  function restoreBackup(backupFile, { isCloudFile, onProgress }) {
    const { entries, sketches, settings, exportedAt } = backupFile;
    // An automatic backup can overwrite the cloud file while the user confirms the restore.
    const { ownedBackupTimes } = diary.getState().deviceState;
    const isOverwritten = ownedBackupTimes.some((time) => time > exportedAt);
    const contents = {
      entries,
      sketches,
      settings: {
        ...diary.getState().settings,
        ...settings,
        ...(isCloudFile && { lastBackupAt: exportedAt })
      },
      deviceState: {
        ...DEFAULT_DEVICE_STATE,
        isBackupPending: !isCloudFile || isOverwritten,
        ownedBackupTimes: [exportedAt]
      }
    };
    return diary.replaceDiary(contents, { onProgress });
  }

  return {
    /**
     * Backs up regardless of the hourly limit. Resolves to null once the file has been read back
     * and matched, otherwise to the problem: "unavailable", "too_large", "conflict" (override with
     * `replacesForeignFile`) or "damaged" (override with `acceptsDamage`).
     */
    backUpNow: (options) => enqueue(runBackup, options),

    backUpIfDue: () =>
      enqueue(async () => {
        if (getBackupDelay(diary.getState(), clock.now()) === 0) await runBackup();
      }),

    restoreBackup: (backupFile, options) => enqueue(restoreBackup, backupFile, options),

    deleteAllData: () =>
      enqueue(diary.replaceDiary, {
        entries: [],
        sketches: [],
        settings: DEFAULT_SETTINGS,
        deviceState: DEFAULT_DEVICE_STATE
      })
  };
}
