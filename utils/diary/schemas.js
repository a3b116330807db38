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
  MIN_STROKE_WIDTH,
  SCHEMA_VERSION
} from "../../constants/limits";
import { isLibraryId } from "../sketch/library";
import { isValidSvgPath } from "../sketch/svgPath";
import { isWithinLength } from "../text/entryText";

// 200 strokes of 500 rounded points take 1.4 MB. Only a file from elsewhere has longer numbers.
const MAX_STROKES_JSON_LENGTH = 1500000;
const MAX_POINT_JSON_LENGTH = 52;
const MAX_TIMESTAMP_LENGTH = 40;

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
const sketchIdSchema = z.string().regex(/^[\w:-]{1,64}$/);

export const strokesSchema = z
  .array(
    z.object({
      points: z.custom(isPointList),
      width: z.number().min(MIN_STROKE_WIDTH).max(MAX_STROKE_WIDTH)
    })
  )
  .max(MAX_STROKE_COUNT)
  .refine(isWithinStorageLimit, `longer than ${MAX_STROKES_JSON_LENGTH} characters as JSON`);

export const entrySchema = z.object({
  date: dateSchema,
  text: z.string().refine((text) => text.trim() !== "" && isWithinLength(text, MAX_TEXT_LENGTH)),
  sketchId: sketchIdSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema
});

export const userSketchSchema = z
  .object({
    id: sketchIdSchema.refine((id) => !isLibraryId(id)),
    source: z.enum(["generated", "drawn"]),
    label: z.string().refine((label) => isWithinLength(label, MAX_LABEL_LENGTH)),
    strokes: strokesSchema.min(1).nullable(),
    svgPath: svgPathSchema.nullable(),
    createdAt: timestampSchema
  })
  .refine((sketch) => (sketch.source === "drawn" ? sketch.strokes : sketch.svgPath) !== null);

export const settingsSchema = z.object({
  reminderOn: z.boolean(),
  reminderTime: z.iso.time({ precision: -1 }),
  lockOn: z.boolean(),
  backupOn: z.boolean(),
  lastBackupAt: timestampSchema.nullable(),
  schemaVersion: z.literal(SCHEMA_VERSION)
});

export const backupSettingsSchema = settingsSchema.omit({ lockOn: true });

export const DEFAULT_SETTINGS = {
  reminderOn: false,
  reminderTime: "21:00",
  lockOn: false,
  backupOn: false,
  lastBackupAt: null,
  schemaVersion: SCHEMA_VERSION
};
