// When an automatic backup runs. Each function takes the diary store's state.
import { BACKUP_INTERVAL_MS } from "../../constants/limits";
import { pickPortableSettings } from "../../utils/backup/backupFormat";

const FIRST_RETRY_DELAY_MS = 5 * 60 * 1000;
const MAX_RETRY_DELAY_MS = 6 * 60 * 60 * 1000;

export const serializePortableSettings = (settings) =>
  JSON.stringify(pickPortableSettings(settings));

export function hasChangesToBackUp({ settings, deviceState }) {
  return (
    deviceState.isBackupPending ||
    deviceState.backedUpSettings !== serializePortableSettings(settings)
  );
}

function getRemainingMs(startTime, durationMs, now) {
  if (startTime === null) return 0;
  const elapsedMs = now.getTime() - Date.parse(startTime);
  // A negative value means that the clock was set back.
  return elapsedMs < 0 ? 0 : Math.max(0, durationMs - elapsedMs);
}

/**
 * Returns the milliseconds until an automatic backup may run, or null if none is needed.
 * `failures` is `{ count, lastTime }` for the attempts that failed in a row since launch.
 */
export function getBackupDelay(state, failures, now) {
  if (!state.settings.backupOn || !hasChangesToBackUp(state)) return null;
  const retryDelayMs = Math.min(
    FIRST_RETRY_DELAY_MS * 2 ** (failures.count - 1),
    MAX_RETRY_DELAY_MS
  );
  return Math.max(
    getRemainingMs(state.deviceState.lastAutomaticBackupAt, BACKUP_INTERVAL_MS, now),
    getRemainingMs(failures.lastTime, retryDelayMs, now)
  );
}
