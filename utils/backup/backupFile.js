import { z } from "zod";
import { MAX_BACKUP_BYTES, SCHEMA_VERSION } from "../../constants/limits";
import { splitIntoBatches, yieldToEventLoop } from "../common/batches";
import { isValidDate } from "../dates/dates";
import {
  backupSettingsSchema,
  entrySchema,
  timestampSchema,
  userSketchSchema
} from "../diary/schemas";
import { getLibrarySketch } from "../sketch/library";
import { replaceLineBreaks } from "../text/entryText";
import { BackupFileError } from "./BackupFileError";

const BATCH_SIZE = 200;

const envelopeSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  exportedAt: timestampSchema,
  entries: z.array(z.unknown()),
  sketches: z.array(z.unknown()),
  settings: z.unknown()
});

// A file that was edited elsewhere gets the editor's text rules, except that nothing is cut.
const backupEntrySchema = entrySchema.extend({
  text: z.string().overwrite(replaceLineBreaks).trim().pipe(entrySchema.shape.text)
});

function parseValue(schema, value, errorCode, findDate) {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  const date = findDate?.();
  throw new BackupFileError(errorCode, {
    detail: `${path.join(".") || "value"}: ${message}`,
    date: isValidDate(date) ? date : undefined
  });
}

function parseEnvelope(text) {
  if (text.length > MAX_BACKUP_BYTES) {
    throw new BackupFileError("too_large", { detail: `larger than ${MAX_BACKUP_BYTES} bytes` });
  }
  // trim() also removes a byte order mark.
  const json = text.trim();
  if (json === "") throw new BackupFileError("empty", { detail: "the file is empty" });

  let value;
  try {
    value = JSON.parse(json);
  } catch {
    throw json.startsWith("{")
      ? new BackupFileError("incomplete", { detail: "the JSON is truncated or malformed" })
      : new BackupFileError("not_a_backup", { detail: "the content is not JSON" });
  }
  if (Number.isInteger(value?.schemaVersion) && value.schemaVersion > SCHEMA_VERSION) {
    throw new BackupFileError("newer_version", {
      detail: `schemaVersion ${value.schemaVersion} is newer than ${SCHEMA_VERSION}. Update the app to restore`
    });
  }
  // Decoding as UTF-8 turns the letters of any other encoding into U+FFFD.
  if (json.includes("\ufffd")) {
    throw new BackupFileError("not_a_backup", { detail: "the encoding is not UTF-8" });
  }
  return parseValue(envelopeSchema, value, "not_a_backup");
}

/** Validates `text` in batches. Yields the completed fraction and returns the BackupFile. */
function* validateBackupFile(text) {
  // JSON.parse cannot be divided, so it gets a step of its own, after the progress is on screen.
  yield 0;
  const envelope = parseEnvelope(text);
  yield 0;
  const settings = parseValue(backupSettingsSchema, envelope.settings, "invalid_settings");
  const sketchesById = new Map();
  const entriesByDate = new Map();
  const getProgress = () =>
    (sketchesById.size + entriesByDate.size) / (envelope.sketches.length + envelope.entries.length);

  for (const batch of splitIntoBatches(envelope.sketches, BATCH_SIZE)) {
    for (const value of batch) {
      const findDate = () => envelope.entries.find((entry) => entry?.sketchId === value?.id)?.date;
      const sketch = parseValue(userSketchSchema, value, "invalid_sketch", findDate);
      if (sketchesById.has(sketch.id)) {
        throw new BackupFileError("invalid_sketch", { detail: `duplicate id ${sketch.id}` });
      }
      sketchesById.set(sketch.id, sketch);
    }
    yield getProgress();
  }

  for (const batch of splitIntoBatches(envelope.entries, BATCH_SIZE)) {
    for (const value of batch) {
      const entry = parseValue(backupEntrySchema, value, "invalid_entry", () => value?.date);
      const { date, sketchId } = entry;
      if (entriesByDate.has(date)) {
        throw new BackupFileError("duplicate_date", { detail: `duplicate date ${date}`, date });
      }
      if (!sketchesById.has(sketchId) && !getLibrarySketch(sketchId)) {
        const detail = `missing sketch ${sketchId} for ${date}`;
        throw new BackupFileError("missing_sketch", { detail, date });
      }
      entriesByDate.set(date, entry);
    }
    yield getProgress();
  }

  const entries = [...entriesByDate.values()];
  return { ...envelope, entries, sketches: [...sketchesById.values()], settings };
}

/** Returns the validated BackupFile, or throws a BackupFileError that names the cause. */
export function parseBackupFile(text) {
  const validation = validateBackupFile(text);
  let step = validation.next();
  while (!step.done) step = validation.next();
  return step.value;
}

/** Like parseBackupFile, but keeps the screen responsive and calls `onProgress(fraction)`. */
export async function parseBackupFileInBatches(text, onProgress) {
  const validation = validateBackupFile(text);
  let step = validation.next();
  while (!step.done) {
    onProgress(step.value);
    await yieldToEventLoop();
    step = validation.next();
  }
  return step.value;
}

/** Returns `exportedAt` without parsing the file, which may be large or partly written. */
export function findExportedAt(text) {
  return /"exportedAt"\s*:\s*"([^"]+)"/.exec(text)?.[1] ?? null;
}
