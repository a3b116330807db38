import { BACKUP_VERSION } from "../../utils/backup/backupMigrations";
import { shiftDate } from "../../utils/dates/dates";
import { DEFAULT_SETTINGS } from "../../utils/diary/schemas";
import { SAVED_AT, createEntry } from "./diaryFixtures";

export function createBackupText({ entries = [], sketches = [], settings } = {}) {
  return JSON.stringify({
    schemaVersion: BACKUP_VERSION,
    exportedAt: SAVED_AT,
    app: "Pencilday",
    entries,
    sketches,
    settings: { ...DEFAULT_SETTINGS, schemaVersion: BACKUP_VERSION, lockOn: undefined, ...settings }
  });
}

/** Returns an entry for each of `dayCount` consecutive dates. */
export function createEntries(firstDate, dayCount) {
  return Array.from({ length: dayCount }, (_, days) => createEntry(shiftDate(firstDate, { days })));
}
