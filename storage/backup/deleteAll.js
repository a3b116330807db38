import { countUniqueDays } from "../../utils/backup/planMerge";
import { DEFAULT_SETTINGS } from "../../utils/diary/schemas";
import { DEFAULT_DEVICE_STATE } from "../diary/deviceState";
import { queryAllEntries } from "../diary/queries";
import { hasChangesToBackUp } from "./backupSchedule";

// After these the cloud file is still the one that this phone wrote, and the diary is readable.
const UNCHANGED_FILE_STATUSES = ["unavailable", "too_large"];

async function countDaysWithoutBackup(diary, { status, plan }) {
  if (status === "uploaded" || status === "empty") return 0;
  if (plan) return countUniqueDays(plan).local;
  const { dayCount, deviceState } = diary.getState();
  if (!deviceState.backedUpUntil || !UNCHANGED_FILE_STATUSES.includes(status)) return dayCount;

  const backupTimestamp = Date.parse(deviceState.backedUpUntil);
  const entries = await queryAllEntries(diary);
  return entries.filter(({ updatedAt }) => Date.parse(updatedAt) >= backupTimestamp).length;
}

/**
 * Runs the backup that is waiting, if backup is on. Resolves to `{ isCancelled, lostDayCount }`,
 * where `lostDayCount` counts the days that it could not save.
 */
export async function finishPendingBackup({ diary, backupManager }, options) {
  const state = diary.getState();
  if (!state.settings.backupOn || !hasChangesToBackUp(state))
    return { isCancelled: false, lostDayCount: 0 };
  const result = await backupManager.backUpNow(options);
  const lostDayCount = await countDaysWithoutBackup(diary, result);
  return { isCancelled: result.status === "cancelled", lostDayCount };
}

/** Erases the diary, its settings and its recovery copy. Resolves to `{ isOldDiaryRemoved }`. */
export function deleteAllData({ diary, backupManager, recoveryCopy }) {
  return backupManager.runExclusive(async () => {
    await recoveryCopy.remove();
    return diary.replaceDiary({
      entries: [],
      sketches: [],
      settings: DEFAULT_SETTINGS,
      deviceState: DEFAULT_DEVICE_STATE
    });
  });
}
