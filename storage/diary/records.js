// The records of a generation. docs/storage.md explains their fields.
import * as v from "valibot";
import { entrySchema, userSketchSchema } from "../../utils/diary/schemas";
import { isValidThumbnail } from "../../utils/sketch/thumbnail";

const createPatternListSchema = (pattern) => v.array(v.pipe(v.string(), v.regex(pattern)));

export const indexSchema = v.object({ months: createPatternListSchema(/^\d{4}-\d{2}$/) });

// Entries are validated one by one, so that one invalid entry does not hide its month.
export const monthSchema = v.object({
  entries: v.array(v.unknown()),
  notePageIds: v.fallback(
    v.record(v.string(), createPatternListSchema(/^\d{4}-\d{2}:\d+$/)),
    () => ({})
  ),
  damagedValue: v.optional(v.string())
});

export const storedEntrySchema = v.object({
  ...v.omit(entrySchema, ["note"]).entries,
  hasNote: v.optional(v.literal(true)),
  sketchLabel: v.optional(v.string()),
  sketchSource: v.optional(v.string())
});

export const sketchRecordSchema = v.object({ sketch: userSketchSchema, isShared: v.boolean() });

export const thumbnailsSchema = v.object({ thumbnails: v.array(v.custom(isValidThumbnail)) });

export const notePageSchema = v.object({ notes: v.record(v.string(), v.string()) });

export const sketchNamesSchema = v.object({
  names: v.array(v.object({ sketchId: v.string(), label: v.string() }))
});

/** Returns the Entry in `entry`, without the fields that only storage uses. */
export function toEntry({ date, text, sketchId, mood, note, createdAt, updatedAt }) {
  return { date, text, sketchId, mood, note, createdAt, updatedAt };
}

/** Returns `entry` with the label and source of its user sketch, so that lists read no sketch. */
export function addSketchFields({ sketchLabel, sketchSource, ...entry }, sketch) {
  if (!sketch || sketch.source === "library") return entry;
  const sourcedEntry = { ...entry, sketchSource: sketch.source };
  return sketch.label === "" ? sourcedEntry : { ...sourcedEntry, sketchLabel: sketch.label };
}

/** Returns the entry of a day as its month record holds it. An unreadable note keeps `hasNote`. */
export function toStoredEntry({ entry, sketch }) {
  const { note, ...fields } = toEntry(entry);
  const hasNote = note !== null || entry.hasNote;
  return addSketchFields(hasNote ? { ...fields, hasNote } : fields, sketch);
}
