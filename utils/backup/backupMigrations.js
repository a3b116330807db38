// The only code that knows an older shape of the backup file. A migration runs before validation,
// so any entry or sketch that it receives can be malformed.
import { GRAPHITE } from "../../constants/pencils";

// Version 1 ignored unknown keys, so a key that version 2 defines is overwritten.
function migrateToVersion2(file) {
  const colorStrokes = (strokes) =>
    Array.isArray(strokes) ? strokes.map((stroke) => ({ ...stroke, color: GRAPHITE })) : strokes;
  return {
    ...file,
    entries: file.entries.map((entry) => ({ ...entry, mood: null, note: null })),
    sketches: file.sketches.map((sketch) => ({
      ...sketch,
      strokes: colorStrokes(sketch?.strokes),
      fills: []
    })),
    settings: { ...file.settings, sketchStyle: "color", language: null }
  };
}

// The migration at index N takes a file of version N + 1.
const MIGRATIONS = [migrateToVersion2];

export const BACKUP_VERSION = MIGRATIONS.length + 1;

/** Returns `file`, whose schemaVersion is from 1 to BACKUP_VERSION, in the current shape. */
export function migrateBackupFile(file) {
  return MIGRATIONS.slice(file.schemaVersion - 1).reduce(
    (migratedFile, migrateFile) => migrateFile(migratedFile),
    file
  );
}
