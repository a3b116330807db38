import { MAX_BACKUP_BYTES, SCHEMA_VERSION } from "../../constants/limits";
import { BackupFileError } from "../../utils/backup/BackupFileError";
import { backupSettingsSchema } from "../../utils/diary/schemas";
import { toLibraryId } from "../../utils/sketch/library";
import { countBytes } from "../../utils/text/countBytes";

// Stands in for an unreadable sketch, so that its entry's text can still be restored.
const REPLACEMENT_SKETCH_ID = toLibraryId("writing");

// The parser takes a literal U+FFFD for a decoding error, so one that the user entered is escaped.
const serializeItem = (item) => JSON.stringify(item).replaceAll("\ufffd", "\\ufffd");
const serializeItems = (items) => items.map(serializeItem).join(",");

function toExportedEntry({ date, text, sketchId, createdAt, updatedAt }, sketches) {
  const exportedSketchId = sketches.get(sketchId) ? sketchId : REPLACEMENT_SKETCH_ID;
  return { date, text, sketchId: exportedSketchId, createdAt, updatedAt };
}

/**
 * Serializes the diary as a BackupFile, one month at a time. Resolves to
 * `{ text, revision, damagedIds }`, where `damagedIds` lists the unreadable months and sketches.
 * Rejects with a BackupFileError if the file would be too large to restore.
 */
export async function exportDiary(diary, exportedAt, onProgress) {
  const { months, revision, settings } = diary.getState();
  const header = `{"schemaVersion":${SCHEMA_VERSION},"exportedAt":"${exportedAt}"`;
  const footer = `"settings":${JSON.stringify(backupSettingsSchema.parse(settings))}}`;
  const joinFile = (entries, sketches) =>
    `${header},"entries":[${entries.join(",")}],"sketches":[${sketches.join(",")}],${footer}`;

  const entryChunks = [];
  const sketchChunks = [];
  const exportedSketchIds = new Set();
  const damagedIds = [];
  let byteCount = countBytes(joinFile([], []));

  function appendChunk(chunks, items) {
    if (items.length === 0) return;
    chunks.push(serializeItems(items));
    byteCount += countBytes(chunks.at(-1)) + ",".length;
    if (byteCount > MAX_BACKUP_BYTES) {
      throw new BackupFileError("too_large", { detail: `larger than ${MAX_BACKUP_BYTES} bytes` });
    }
  }

  for (const [index, month] of months.entries()) {
    const { entries, sketches, damagedValue } = await diary.exportMonth(month);
    // The length tells new damage to a month from damage that the user has already accepted.
    if (damagedValue !== undefined) damagedIds.push(`${month}:${damagedValue.length}`);

    const newSketches = [];
    for (const [sketchId, sketch] of sketches) {
      if (!sketch) damagedIds.push(sketchId);
      else if (sketch.source !== "library" && !exportedSketchIds.has(sketchId)) {
        exportedSketchIds.add(sketchId);
        newSketches.push(sketch);
      }
    }
    appendChunk(sketchChunks, newSketches);
    appendChunk(
      entryChunks,
      entries.map((entry) => toExportedEntry(entry, sketches))
    );
    onProgress?.((index + 1) / months.length);
  }

  // A save between two months could have moved an entry out of the snapshot.
  if (diary.getState().revision !== revision) return exportDiary(diary, exportedAt, onProgress);
  return { text: joinFile(entryChunks, sketchChunks), revision, damagedIds };
}
