// Keys and value formats. Every value is a JSON object with a schemaVersion.
import { z } from "zod";
import { SCHEMA_VERSION } from "../../constants/limits";
import { entrySchema, userSketchSchema } from "../../utils/diary/schemas";

export const ROOT_KEY = "pencilday:root";
export const JOURNAL_KEY = "pencilday:journal";
export const GENERATION_KEY_PATTERN = /^pencilday:\d+:/;

/** Returns the keys of one generation. A restore writes a new generation and switches to it. */
export function createKeys(generation) {
  const prefix = `pencilday:${generation}:`;
  return {
    prefix,
    index: `${prefix}index`,
    settings: `${prefix}settings`,
    deviceState: `${prefix}device-state`,
    draft: `${prefix}draft`,
    getMonthKey: (month) => `${prefix}month:${month}`,
    getSketchKey: (sketchId) => `${prefix}sketch:${sketchId}`
  };
}

export const rootSchema = z.object({ generation: z.int().min(0), hasStaleKeys: z.boolean() });

export const journalSchema = z.object({
  changes: z.array(z.tuple([z.string(), z.string().nullable()]))
});

export const indexSchema = z.object({ months: z.array(z.string().regex(/^\d{4}-\d{2}$/)) });

// Entries are validated one by one, so that one invalid entry does not hide its month.
export const monthSchema = z.object({
  entries: z.array(z.unknown()),
  damagedValue: z.string().optional()
});

// The next two schemas are compiled, because Search and Year validate thousands of records.
// sketchLabel repeats a user sketch's label, so that search reads no sketch.
export const storedEntrySchema = z.compile(
  entrySchema.extend({ sketchLabel: z.string().optional() })
);

export const sketchRecordSchema = z.compile(
  z.object({ sketch: userSketchSchema, referenceCount: z.int().min(1) })
);

export function encodeRecord(record) {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, ...record });
}

/** Returns the record in `value`, or null if `value` is absent or does not match `schema`. */
export function decodeRecord(value, schema) {
  let record;
  try {
    record = JSON.parse(value);
  } catch {
    return null;
  }
  return record?.schemaVersion === SCHEMA_VERSION ? (schema.safeParse(record).data ?? null) : null;
}

export function toStoredEntry(entry, sketch) {
  const hasLabel = sketch && sketch.source !== "library" && sketch.label !== "";
  return hasLabel ? { ...entry, sketchLabel: sketch.label } : entry;
}
