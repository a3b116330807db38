// The data model. Storage and the backup parser validate with the same schemas, so whatever the
// app can read from storage, it can also restore from a backup.
import { z } from "zod";
import {
  MAX_LABEL_LENGTH,
  MAX_STROKE_COUNT,
  MAX_STROKE_POINT_COUNT,
  MAX_STROKE_WIDTH,
  MAX_TEXT_LENGTH,
  MIN_DATE,
  MIN_STROKE_WIDTH
} from "../../constants/limits";
import { GRAPHITE, MOODS, PENCIL_NAMES } from "../../constants/pencils";
import { STORAGE_VERSION } from "../../constants/storage";
import { isLibraryId } from "../sketch/library";
import { isValidSvgPath } from "../sketch/svgPath";
import { isValidFill } from "../sketch/thumbnail";
import { isWithinLength } from "../text/entryText";

// 200 strokes of 500 rounded points take 1.4 MB. Only a file from elsewhere has longer numbers.
const MAX_STROKES_JSON_LENGTH = 1510000;
const MAX_POINT_JSON_LENGTH = 52;
// With the strokes and the path, a sketch stays under Android's 2 MB limit for one value.
const MAX_FILLS_JSON_LENGTH = 300000;
const MAX_TIMESTAMP_LENGTH = 40;
const MAX_LANGUAGE_TAG_LENGTH = 35;

const isCoordinate = (value) => typeof value === "number" && value >= 0 && value <= 1;
const isPoint = (value) =>
  Array.isArray(value) && value.length === 2 && isCoordinate(value[0]) && isCoordinate(value[1]);
// A plain predicate, because a diary can hold millions of points.
const isPointList = (value) =>
  Array.isArray(value) &&
  value.length >= 1 &&
  value.length <= MAX_STROKE_POINT_COUNT &&
  value.every(isPoint);

function isWithinStorageLimit(strokes) {
  const pointCount = strokes.reduce((total, stroke) => total + stroke.points.length, 0);
  return (
    pointCount * MAX_POINT_JSON_LENGTH <= MAX_STROKES_JSON_LENGTH ||
    JSON.stringify(strokes).length <= MAX_STROKES_JSON_LENGTH
  );
}

export const dateSchema = z.iso.date().refine((date) => date >= MIN_DATE);
export const timestampSchema = z.iso.datetime({ offset: true }).max(MAX_TIMESTAMP_LENGTH);
export const svgPathSchema = z.custom(isValidSvgPath);
export const moodSchema = z.literal(MOODS);
export const labelSchema = z.string().refine((label) => isWithinLength(label, MAX_LABEL_LENGTH));
const sketchIdSchema = z.string().regex(/^[\w:-]{1,64}$/);

export const strokesSchema = z
  .array(
    z.object({
      points: z.custom(isPointList),
      width: z.number().min(MIN_STROKE_WIDTH).max(MAX_STROKE_WIDTH),
      color: z.enum(PENCIL_NAMES).default(GRAPHITE)
    })
  )
  .max(MAX_STROKE_COUNT)
  .refine(isWithinStorageLimit, `longer than ${MAX_STROKES_JSON_LENGTH} characters as JSON`);

export const fillsSchema = z
  .array(z.object({ color: z.string(), svgPath: z.string() }).refine(isValidFill))
  .refine(
    (fills) => JSON.stringify(fills).length <= MAX_FILLS_JSON_LENGTH,
    `longer than ${MAX_FILLS_JSON_LENGTH} characters as JSON`
  );

export const entrySchema = z.object({
  date: dateSchema,
  text: z.string().refine((text) => text.trim() !== "" && isWithinLength(text, MAX_TEXT_LENGTH)),
  sketchId: sketchIdSchema,
  mood: moodSchema.nullable().default(null),
  note: z.string().nullable().default(null),
  createdAt: timestampSchema,
  updatedAt: timestampSchema
});

export const userSketchSchema = z
  .object({
    id: sketchIdSchema.refine((id) => !isLibraryId(id)),
    source: z.enum(["generated", "drawn"]),
    label: labelSchema,
    strokes: strokesSchema.min(1).nullable(),
    svgPath: svgPathSchema.nullable(),
    fills: fillsSchema.default([]),
    createdAt: timestampSchema
  })
  .refine(
    ({ source, strokes, svgPath }) => svgPath !== null || (source === "drawn" && strokes !== null),
    "has no lines"
  );

export const settingsSchema = z.object({
  reminderOn: z.boolean(),
  reminderTime: z.iso.time({ precision: -1 }),
  lockOn: z.boolean(),
  backupOn: z.boolean(),
  lastBackupAt: timestampSchema.nullable(),
  sketchStyle: z.enum(["color", "graphite"]).default("color"),
  // A BCP 47 tag. null follows the phone.
  language: z.string().max(MAX_LANGUAGE_TAG_LENGTH).nullable().default(null),
  schemaVersion: z.literal(STORAGE_VERSION)
});

export const DEFAULT_SETTINGS = {
  reminderOn: false,
  reminderTime: "21:00",
  lockOn: false,
  backupOn: false,
  lastBackupAt: null,
  sketchStyle: "color",
  language: null,
  schemaVersion: STORAGE_VERSION
};
