// Validates the parts of a backup file one by one, and keeps whatever is readable of each.
import { parseIfValid } from "../common/validation";
import { dateSchema, entrySchema, settingsSchema, userSketchSchema } from "../diary/schemas";
import { getLibrarySketch } from "../sketch/library";
import { normalizeEntryText, replaceLineBreaks } from "../text/entryText";
import { PORTABLE_SETTING_NAMES, REPLACEMENT_SKETCH_ID } from "./backupFormat";

const parseField = (schema, value, name) => parseIfValid(schema.entries[name], value[name]);

/** Returns `{ settings, omissions }`, where `settings` has the valid portable settings. */
export function salvageSettings(value) {
  const pairs = PORTABLE_SETTING_NAMES.map((name) => [
    name,
    parseField(settingsSchema, value, name)
  ]).filter(([, setting]) => setting !== undefined);
  const isComplete = pairs.length === PORTABLE_SETTING_NAMES.length;
  return {
    settings: Object.fromEntries(pairs),
    omissions: isComplete ? [] : [{ code: "invalid_settings", date: null }]
  };
}

/** Returns `{ sketch, isComplete }`, or null if the sketch's lines are unreadable. */
export function salvageSketch(value) {
  const validSketch = parseIfValid(userSketchSchema, value);
  if (validSketch) return { sketch: validSketch, isComplete: true };
  if (!value) return null;

  const sketch = parseIfValid(userSketchSchema, {
    ...value,
    label: parseField(userSketchSchema, value, "label") ?? "",
    fills: parseField(userSketchSchema, value, "fills") ?? [],
    createdAt: parseField(userSketchSchema, value, "createdAt") ?? new Date(0).toISOString()
  });
  return sketch ? { sketch, isComplete: false } : null;
}

/**
 * Returns `{ entry, omissions }`. `entry` is null without a valid date and a text.
 * `sketchResultsById` maps each id to its result of salvageSketch.
 */
export function salvageEntry(value, { sketchResultsById, hasDecodingErrors }) {
  const date = parseIfValid(dateSchema, value?.date) ?? null;
  const wholeText = typeof value?.text === "string" ? replaceLineBreaks(value.text).trim() : "";
  const text = parseIfValid(entrySchema.entries.text, wholeText) ?? normalizeEntryText(wholeText);
  if (!date || !text) return { entry: null, omissions: [{ code: "invalid_entry", date }] };

  const [mood, note, createdAt, updatedAt] = ["mood", "note", "createdAt", "updatedAt"].map(
    (name) => parseField(entrySchema, value, name)
  );
  const sketchId = parseField(entrySchema, value, "sketchId") ?? "";
  const hasSketch = sketchResultsById.has(sketchId) || Boolean(getLibrarySketch(sketchId));
  const isShortened = text !== wholeText;
  const knownTime = createdAt ?? updatedAt ?? `${date}T12:00:00.000Z`;

  const entry = {
    date,
    text,
    sketchId: hasSketch ? sketchId : REPLACEMENT_SKETCH_ID,
    mood: mood ?? null,
    note: isShortened ? [wholeText, note].filter(Boolean).join("\n\n") : (note ?? null),
    createdAt: createdAt ?? knownTime,
    updatedAt: updatedAt ?? knownTime
  };

  const codes = [];
  if (!hasSketch) codes.push("missing_sketch");
  if (isShortened) codes.push("long_text");
  if (hasDecodingErrors && `${text}${entry.note}`.includes("\ufffd")) codes.push("garbled_text");
  if (
    mood === undefined ||
    note === undefined ||
    sketchResultsById.get(sketchId)?.isComplete === false
  ) {
    codes.push("invalid_detail");
  }
  return { entry, omissions: codes.map((code) => ({ code, date })) };
}
