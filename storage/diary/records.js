// The records of a generation. docs/storage.md explains their fields.
import { z } from "zod";
import { entrySchema, userSketchSchema } from "../../utils/diary/schemas";
import { isValidThumbnail } from "../../utils/sketch/thumbnail";

export const indexSchema = z.object({ months: z.array(z.string().regex(/^\d{4}-\d{2}$/)) });

// Entries are validated one by one, so that one invalid entry does not hide its month.
export const monthSchema = z.object({
  entries: z.array(z.unknown()),
  notePageIds: z.record(z.string(), z.array(z.string().regex(/^\d{4}-\d{2}:\d+$/))).catch({}),
  damagedValue: z.string().optional()
});

// The next two schemas are compiled, because Search and export validate thousands of records.
export const storedEntrySchema = z.compile(
  entrySchema.omit({ note: true }).extend({
    hasNote: z.literal(true).optional(),
    sketchLabel: z.string().optional(),
    sketchSource: z.string().optional()
  })
);

export const sketchRecordSchema = z.compile(
  z.object({ sketch: userSketchSchema, isShared: z.boolean() })
);

export const thumbnailsSchema = z.object({ thumbnails: z.array(z.custom(isValidThumbnail)) });

export const notePageSchema = z.object({ notes: z.record(z.string(), z.string()) });

export const sketchNamesSchema = z.object({
  names: z.array(z.object({ sketchId: z.string(), label: z.string() }))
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
