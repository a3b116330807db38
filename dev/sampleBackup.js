import { BACKUP_VERSION } from "../utils/backup/backupMigrations";
import { shiftDate } from "../utils/dates/dates";
import { DEFAULT_SETTINGS } from "../utils/diary/schemas";
import { createSampleDiary } from "./sampleDiary";

const EARLIER_DAY_COUNT = 60;
const MISSING_DAY_COUNT = 12;
const EDITED_DAY_COUNT = 24;

/**
 * Returns the backup file of another phone that shared the sample diary: it starts earlier, lacks
 * the latest days, and has other lines on some dates.
 */
export function createSampleBackupText(today) {
  const sharedEntries = createSampleDiary(today)
    .entries.slice(0, -MISSING_DAY_COUNT)
    .filter(({ sketchId }) => sketchId.startsWith("lib:"));
  const copyEntry = (index, date, time) => {
    const savedAt = `${date}T${time}:00.000Z`;
    return { ...sharedEntries[index], date, createdAt: savedAt, updatedAt: savedAt };
  };
  const earlierEntries = Array.from({ length: EARLIER_DAY_COUNT }, (_, index) =>
    copyEntry(index, shiftDate(sharedEntries[0].date, { days: -1 - index }), "21:00")
  );
  const editedEntries = sharedEntries
    .slice(-EDITED_DAY_COUNT)
    .map(({ date }, index) => copyEntry(index, date, index % 2 === 0 ? "08:05" : "23:40"));

  return JSON.stringify({
    schemaVersion: BACKUP_VERSION,
    exportedAt: editedEntries.at(-1).updatedAt,
    entries: [...earlierEntries, ...sharedEntries.slice(0, -EDITED_DAY_COUNT), ...editedEntries],
    sketches: [],
    settings: DEFAULT_SETTINGS
  });
}
