import pLimit from "p-limit";
import { BackupFileError } from "../../utils/backup/BackupFileError";
import { isAbortError, rejectOnAbort } from "../../utils/common/abort";
import { getBackupDelay } from "./backupSchedule";
import { CloudError } from "./cloudFile";
import { uploadDiary } from "./diaryUpload";

const NO_FAILURES = { count: 0, lastTime: null };

function toErrorResult(error) {
  if (isAbortError(error)) return { status: "cancelled" };
  if (error instanceof CloudError) return { status: "unavailable" };
  return { status: error instanceof BackupFileError ? "too_large" : "export_failed" };
}

/** Runs backups one at a time, and keeps the diary's record of how the last one ended. */
export function createBackupManager({ diary, backupStore, clock }) {
  const enqueue = pLimit(1);
  // Not stored, so that a launch retries at once.
  let failures = NO_FAILURES;

  const getDelay = () => getBackupDelay(diary.getState(), failures, clock.now());

  function recordFailure(backupErrorCode) {
    const time = clock.now().toISOString();
    failures = { count: failures.count + 1, lastTime: time };
    const getChanges = ({ settings, deviceState }) => ({
      deviceState: {
        isBackupPending: true,
        backupErrorCode,
        backupFailingSince: (settings.backupOn && deviceState.backupFailingSince) || time
      }
    });
    return diary.updateState(getChanges, { isBestEffort: true });
  }

  async function runBackup(options) {
    const result = await uploadDiary({ diary, backupStore, clock }, options).catch(toErrorResult);
    if (result.status === "uploaded" || result.status === "empty") failures = NO_FAILURES;
    else if (result.status !== "cancelled") await recordFailure(result.status);
    return result;
  }

  async function runExclusive(task, signal) {
    await rejectOnAbort(
      enqueue(() => {}),
      signal
    );
    return enqueue(task);
  }

  return {
    getDelay,

    /** Runs `task` while no backup is running. `signal` ends the wait with an AbortError. */
    runExclusive,

    /**
     * Backs up regardless of the hourly limit. Resolves to the result of uploadDiary, or to the
     * `status` "cancelled", "unavailable", "too_large" or "export_failed".
     */
    backUpNow: (options = {}) =>
      runExclusive(() => runBackup(options), options.signal).catch(toErrorResult),

    backUpIfDue: () =>
      enqueue(async () => {
        if (getDelay() === 0) await runBackup({ isAutomatic: true });
      })
  };
}
