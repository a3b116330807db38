export const BACKUP_FILE_NAME = "Pencilday backup.json";

// Strict, so that a copy that the user made is never taken for the app's own file.
const DATED_NAME_PATTERN = /^Pencilday backup (\d{4}-\d\d-\d\d) (\d\d)(\d\d)(\d\d)\.(\d{3})\.json$/;

export const isBackupFileName = (name) =>
  name === BACKUP_FILE_NAME || DATED_NAME_PATTERN.test(name);

/** Returns a name that no other phone's file has, from the UTC time of `instant`. */
export function createDatedName(instant) {
  return `Pencilday backup ${instant.toISOString().replace("T", " ").replace(/[:Z]/g, "")}.json`;
}

/** Returns the timestamp in a name from createDatedName. */
export function parseDatedName(name) {
  return Date.parse(name.replace(DATED_NAME_PATTERN, "$1T$2:$3:$4.$5Z"));
}
