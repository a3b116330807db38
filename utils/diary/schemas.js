// The data model. Storage and the backup parser validate with the same schemas, so whatever the
// app can read from storage, it can also restore from a backup.
import * as v from "valibot";
import {
  MAX_LABEL_LENGTH,
  MAX_STROKE_COUNT,
  MAX_STROKE_POINT_COUNT,
  MAX_STROKE_WIDTH,
  MAX_TEXT_LENGTH,
  MIN_STROKE_WIDTH
} from "../../constants/limits";
import { GRAPHITE, MOODS, PENCIL_NAMES } from "../../constants/pencils";
import { STORAGE_VERSION } from "../../constants/storage";
import { createEmptyList, defaultToNull } from "../common/validation";
import { isCalendarDate, isValidDate } from "../dates/dates";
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

// Valibot's isoTimestamp accepts other separators and offsets, which Date.parse need not read.
const TIMESTAMP_PATTERN =
  /^.{10}T(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d+)?(?:Z|[+-](?:[01]\d|2[0-3]):[0-5]\d)$/;

const isTimestamp = (value) =>
  typeof value === "string" &&
  value.length <= MAX_TIMESTAMP_LENGTH &&
  TIMESTAMP_PATTERN.test(value) &&
  isCalendarDate(value.slice(0, 10));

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

export const dateSchema = v.custom(isValidDate);
export const timestampSchema = v.custom(isTimestamp);
export const svgPathSchema = v.custom(isValidSvgPath);
export const moodSchema = v.picklist(MOODS);
export const labelSchema = v.pipe(
  v.string(),
  v.check((label) => isWithinLength(label, MAX_LABEL_LENGTH))
);
const sketchIdSchema = v.pipe(v.string(), v.regex(/^[\w:-]{1,64}$/));

const strokeSchema = v.object({
  points: v.custom(isPointList),
  width: v.pipe(v.number(), v.minValue(MIN_STROKE_WIDTH), v.maxValue(MAX_STROKE_WIDTH)),
  color: v.optional(v.picklist(PENCIL_NAMES), GRAPHITE)
});

export const strokesSchema = v.pipe(
  v.array(strokeSchema),
  v.maxLength(MAX_STROKE_COUNT),
  v.check(isWithinStorageLimit, `longer than ${MAX_STROKES_JSON_LENGTH} characters as JSON`)
);

export const fillsSchema = v.pipe(
  v.array(v.pipe(v.object({ color: v.string(), svgPath: v.string() }), v.check(isValidFill))),
  v.check(
    (fills) => JSON.stringify(fills).length <= MAX_FILLS_JSON_LENGTH,
    `longer than ${MAX_FILLS_JSON_LENGTH} characters as JSON`
  )
);

export const entrySchema = v.object({
  date: dateSchema,
  text: v.pipe(
    v.string(),
    v.check((text) => text.trim() !== "" && isWithinLength(text, MAX_TEXT_LENGTH))
  ),
  sketchId: sketchIdSchema,
  mood: defaultToNull(moodSchema),
  note: defaultToNull(v.string()),
  createdAt: timestampSchema,
  updatedAt: timestampSchema
});

export const userSketchSchema = v.pipe(
  v.object({
    id: v.pipe(
      sketchIdSchema,
      v.check((id) => !isLibraryId(id))
    ),
    source: v.picklist(["generated", "drawn"]),
    label: labelSchema,
    strokes: v.nullable(v.pipe(strokesSchema, v.nonEmpty())),
    svgPath: v.nullable(svgPathSchema),
    fills: v.optional(fillsSchema, createEmptyList),
    createdAt: timestampSchema
  }),
  v.check(
    ({ source, strokes, svgPath }) => svgPath !== null || (source === "drawn" && strokes !== null),
    "has no lines"
  )
);

export const settingsSchema = v.object({
  reminderOn: v.boolean(),
  reminderTime: v.pipe(v.string(), v.isoTime()),
  lockOn: v.boolean(),
  backupOn: v.boolean(),
  lastBackupAt: v.nullable(timestampSchema),
  sketchStyle: v.optional(v.picklist(["color", "graphite"]), "color"),
  // A BCP 47 tag. null follows the phone.
  language: defaultToNull(v.pipe(v.string(), v.maxLength(MAX_LANGUAGE_TAG_LENGTH))),
  schemaVersion: v.literal(STORAGE_VERSION)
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
