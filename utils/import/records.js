// A Record is one entry of another diary. Each format's parser returns Records, and everything after
// that is shared. See docs/import.md.
import { isValidDate } from "../dates/dates";
import { toLocalTime } from "../dates/localTime";

const LINE_BREAK = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
const INVISIBLE_CHARACTER = /[\0-\x08\x0e-\x1f\u200b\ufeff\ufffc]/g;

/** Returns a string or number as a string, and "" for any other JSON value. */
export const toText = (value) =>
  typeof value === "string" || typeof value === "number" ? String(value) : "";

/** Returns the items of a JSON array without its nulls. A single value counts as one item. */
export const toList = (value) =>
  [value].flat().filter((item) => item !== null && item !== undefined);

/** Returns `value` as text without invisible characters, trailing spaces or runs of blank lines. */
function cleanText(value) {
  const text = toText(value);
  if (text === "") return text;
  return text
    .replace(LINE_BREAK, "\n")
    .replace(INVISIBLE_CHARACTER, "")
    .split("\n")
    .map((line) => line.trimEnd())
    .join("\n")
    .replace(/\n{3,}/g, "\n\n")
    .trim();
}

export function createRecord({ title, text, activities = [], details = [], moodLabel, ...fields }) {
  return {
    // "YYYY-MM-DD", or null if it is unreadable or depends on the order of day and month.
    date: null,
    // In the latter case, the date or null for each of DATE_ORDERS, and the date as it was written.
    datesByOrder: null,
    dateText: "",
    // Any number that sorts the Records of one date by time.
    sortKey: 0,
    mood: null,
    // From a Pencilday spreadsheet: the day's own line, and the id of its library drawing.
    line: "",
    sketchId: null,
    // `{ strokes, svgPath }`.
    drawing: null,
    omittedMediaCount: 0,
    omittedDrawingCount: 0,
    ...fields,
    title: cleanText(title),
    text: cleanText(text),
    activities: activities.map(cleanText).filter(Boolean),
    // Further lines for the note, such as "Weather: rain".
    details: details.map(cleanText).filter(Boolean),
    moodLabel: cleanText(moodLabel)
  };
}

function findLocalDate(timestamp, timeZone) {
  try {
    return toLocalTime(timestamp, timeZone).date;
  } catch {
    return null;
  }
}

/** Returns a Record's `{ date, sortKey }` in the first of `timeZones` that the system knows. */
export function locateInstant(timestamp, ...timeZones) {
  for (const timeZone of timeZones.filter(Boolean)) {
    const date = findLocalDate(timestamp, timeZone);
    if (isValidDate(date)) return { date, sortKey: timestamp };
  }
  return { date: null };
}
