// Deterministic diaries with one entry a day. All end on the same date and a date always has the
// same entry, so a short diary is the end of a long one and both show the same screens.
import { STROKE_WIDTHS } from "../../../constants/limits";
import { GRAPHITE, MOODS, PENCIL_NAMES } from "../../../constants/pencils";
import sampleLines from "../../../dev/sampleLines.json";
import { shiftDate } from "../../../utils/dates/dates";
import { createStroke } from "../../../utils/editor/strokes";
import { libraryItems, toLibraryId } from "../../../utils/sketch/library";

/** The day after the last entry. Its month and its year are otherwise full. */
export const TODAY = "2026-12-31";
export const LAUNCH_TIME = `${TODAY}T20:14`;

/** Of every 20 days, 14 have a library sketch, 3 a word sketch and 3 a finger drawing. */
const SOURCE_CYCLE = Array.from({ length: 20 }, (_, index) => {
  if (index % 7 === 1) return "generated";
  return index % 7 === 4 ? "drawn" : "library";
});

// Without word sketches, ten years have 1,095 finger drawings.
const DRAWN_SOURCE_CYCLE = SOURCE_CYCLE.map((source) => (source === "library" ? source : "drawn"));

const NOTE_LINE_COUNT = 50;
const PENCILS_PER_DRAWING = 3;
const TYPICAL_STROKE_COUNT = 12;
const HEAVY_STROKE_COUNT = 100;
const TOUCH_POINT_COUNT = 40;
// A prime, so that stepping through a list visits every item.
const INDEX_STEP = 7919;

const pickItem = (items, index) => items[(index * INDEX_STEP) % items.length];

/** Returns the touch positions of a curved stroke, in unit coordinates. */
export function generateTouchPoints(seed) {
  return Array.from({ length: TOUCH_POINT_COUNT }, (_, index) => [
    0.5 + 0.2 * Math.sin(seed * 1.7) + 0.2 * Math.sin(seed + index * 0.11),
    0.5 + 0.2 * Math.cos(seed * 2.3) + 0.2 * Math.cos(seed * 3 + index * 0.17)
  ]);
}

const STROKES = Array.from({ length: 211 }, (_, seed) =>
  createStroke(generateTouchPoints(seed), pickItem(Object.values(STROKE_WIDTHS), seed))
);

/** Every third stroke is coloured, with one of PENCILS_PER_DRAWING pencils. */
export function generateStrokes(strokeCount, seed = 0) {
  return Array.from({ length: strokeCount }, (_, index) => ({
    ...pickItem(STROKES, seed * 13 + index),
    color:
      index % 3 === 0
        ? pickItem(PENCIL_NAMES, seed + ((index / 3) % PENCILS_PER_DRAWING))
        : GRAPHITE
  }));
}

const pickLine = (index) => pickItem(sampleLines, index)[1];

const generateNote = (age) =>
  Array.from({ length: NOTE_LINE_COUNT }, (_, index) => pickLine(age + index)).join(". ");

/**
 * Returns `{ entry, sketch }` for the day `age` days before TODAY. A library sketch is null. Five
 * days in six have a mood, and every second finger drawing has a name.
 */
function generateDay(age, { source, strokeCount = TYPICAL_STROKE_COUNT, hasNote }) {
  const date = shiftDate(TODAY, { days: -age });
  const createdAt = `${date}T20:00:00.000Z`;
  const id = `00000000-0000-4000-8000-${String(age).padStart(12, "0")}`;
  // The word service draws with the library's pencil, so its paths have the same size.
  const { slug, name, svgPath, fills } = pickItem(libraryItems, age);
  const drawingName = age % 2 === 0 ? `${name} ${age}` : "";
  const content =
    source === "drawn"
      ? { label: drawingName, strokes: generateStrokes(strokeCount, age), svgPath: null }
      : { label: `my ${name}`, strokes: null, svgPath };
  const sketch = source === "library" ? null : { id, source, ...content, fills, createdAt };
  const entry = {
    date,
    text: pickLine(age),
    sketchId: sketch ? id : toLibraryId(slug),
    mood: age % 6 === 0 ? null : pickItem(MOODS, age),
    note: hasNote ? generateNote(age) : null,
    createdAt,
    updatedAt: createdAt
  };
  return { entry, sketch };
}

function getDayOptions(age, { isHeavy, hasNotes }) {
  if (isHeavy) return { source: "drawn", strokeCount: HEAVY_STROKE_COUNT };
  const sources = hasNotes ? DRAWN_SOURCE_CYCLE : SOURCE_CYCLE;
  return { source: sources[age % sources.length], hasNote: hasNotes };
}

/**
 * Returns `{ entries, sketches }`. With `isHeavy`, every day is a drawing of 100 strokes. With
 * `hasNotes`, every day has a long note, and twice as many have a finger drawing.
 */
export function generateDiary({ dayCount, ...options }) {
  const days = Array.from({ length: dayCount }, (_, index) => {
    const age = dayCount - index;
    return generateDay(age, getDayOptions(age, options));
  });
  return {
    entries: days.map((day) => day.entry),
    sketches: days.map((day) => day.sketch).filter(Boolean)
  };
}

export const DIARY_SIZES = {
  "30 days": { dayCount: 30 },
  "1 year": { dayCount: 365 },
  "10 years": { dayCount: 3652 },
  "1 year, notes": { dayCount: 365, hasNotes: true },
  "10 years, notes": { dayCount: 3652, hasNotes: true },
  heavy: { dayCount: 365, isHeavy: true }
};
