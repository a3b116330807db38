// Restore, merge and their undo. Each takes `storage`, the value of StorageContext, is atomic, and
// accepts `{ onProgress, signal }`. `plan` comes from compareWithDiary.
import { selectIncomingDays, toDiaryContents } from "../../utils/backup/planMerge";
import { scaleProgress } from "../../utils/common/scaleProgress";

const SNAPSHOT_PROGRESS_SHARE = 0.4;

const CHANGED_DIARY_STATE = { isBackupPending: true, backedUpUntil: null };

/** The backup is due at once, and finds out again whatever stopped the last one. */
const RESOLVED_BACKUP_STATE = { backupErrorCode: null, lastAutomaticBackupAt: null };

// The cloud file of a damaged diary can hold days that no dialog counted.
const listTrustedTimes = (diary, plan) =>
  plan.isLocalDamaged ? [] : diary.getState().deviceState.ownedBackupTimes;

/** The user has decided about each day of a cloud file, so a backup may now overwrite it. */
function listOwnedTimesWith({ cloudFileId }, diary, plan) {
  return [...new Set([...listTrustedTimes(diary, plan), cloudFileId])].filter(Boolean);
}

function runUndoable({ diary, backupManager, recoveryCopy }, plan, options, changeDiary) {
  const { source, onProgress, signal } = options;
  return backupManager.runExclusive(async () => {
    const { revision, dayCount } = diary.getState();
    if (revision !== plan.revision) throw new Error("The diary changed after it was compared");

    const hasSnapshot = await recoveryCopy.saveUndoSnapshot({
      onProgress: scaleProgress(onProgress, 0, SNAPSHOT_PROGRESS_SHARE),
      signal
    });
    const ownedBackupTimes = listTrustedTimes(diary, plan);
    await changeDiary(hasSnapshot ? { source, dayCount, ownedBackupTimes } : null, {
      onProgress: scaleProgress(onProgress, SNAPSHOT_PROGRESS_SHARE, 1),
      signal
    });
  }, signal);
}

/** Replaces every day and the portable settings with those of `backupFile`. */
export function restoreBackup(storage, { backupFile, plan }, options) {
  const { diary } = storage;
  const { entries, sketches, exportedAt, cloudFileId } = backupFile;

  return runUndoable(storage, plan, { ...options, source: "backup" }, (undoPoint, writeOptions) => {
    const state = diary.getState();
    const settings = { ...state.settings, ...backupFile.settings };
    // An automatic backup can overwrite the cloud file while the user confirms the restore.
    const isOverwritten = state.deviceState.ownedBackupTimes.some((time) => time > exportedAt);
    const matchesCloudFile = Boolean(cloudFileId && exportedAt) && !isOverwritten;
    const contents = {
      entries,
      sketches,
      settings: matchesCloudFile ? { ...settings, lastBackupAt: exportedAt } : settings,
      deviceState: {
        ...state.deviceState,
        ...RESOLVED_BACKUP_STATE,
        isBackupPending: !matchesCloudFile,
        backedUpUntil: matchesCloudFile ? exportedAt : null,
        ownedBackupTimes: listOwnedTimesWith(backupFile, diary, plan),
        acceptedDamagedIds: [],
        undoPoint
      }
    };
    return diary.replaceDiary(contents, writeOptions);
  });
}

/**
 * Adds the incoming days of `plan`. `sides` maps each differing date to "local" or "incoming".
 * `backupFile` is the backup that they come from, and is absent for another app's file.
 */
export function mergeIntoDiary(storage, { plan, sides, backupFile }, options) {
  const { diary } = storage;
  const source = backupFile ? "backup" : "import";

  return runUndoable(storage, plan, { ...options, source }, async (undoPoint, writeOptions) => {
    const contents = toDiaryContents(selectIncomingDays(plan, sides));
    const backupState = backupFile && {
      ...RESOLVED_BACKUP_STATE,
      ownedBackupTimes: listOwnedTimesWith(backupFile, diary, plan)
    };
    await diary.putDays(contents, {
      ...writeOptions,
      repairsDamage: Boolean(backupFile),
      getChanges: () => ({ deviceState: { ...CHANGED_DIARY_STATE, ...backupState, undoPoint } })
    });
  });
}

/**
 * Undoing an import deletes its days, also from a cloud file that the diary already owned. Undoing
 * a restore does not, because the cloud file may be the only other copy of them.
 */
function listOwnedTimesAfterUndo({ undoPoint, ownedBackupTimes }) {
  const keepsOwnership = undoPoint.source === "import" && undoPoint.ownedBackupTimes.length > 0;
  return keepsOwnership ? ownedBackupTimes : undoPoint.ownedBackupTimes;
}

/** Returns the diary to its state before the last restore or merge. Resolves to false if it cannot. */
export function undoBulkChange({ diary, backupManager, recoveryCopy }, options) {
  return backupManager.runExclusive(async () => {
    const snapshot = await recoveryCopy.readUndoContents();
    const { settings, deviceState } = diary.getState();
    if (!snapshot || !deviceState.undoPoint) return false;

    const contents = {
      entries: snapshot.entries,
      sketches: snapshot.sketches,
      settings: { ...settings, ...snapshot.settings },
      deviceState: {
        ...deviceState,
        ...CHANGED_DIARY_STATE,
        ownedBackupTimes: listOwnedTimesAfterUndo(deviceState),
        undoPoint: null
      }
    };
    await diary.replaceDiary(contents, options);
    return true;
  }, options?.signal);
}
