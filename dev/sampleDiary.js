import { shiftDate, toInstant } from "../utils/dates/dates";
import { toLibraryId } from "../utils/sketch/library";
import sampleLines from "./sampleLines.json";

const DAY_COUNT = 800;
// Coprime with the number of lines, so that consecutive months differ.
const LINE_STEP = 37;

const isSkippedDay = (age) => age % 11 === 4 || age % 17 === 9;

function createSpiralSketch(createdAt) {
  const points = Array.from({ length: 90 }, (_, index) => {
    const radius = 0.03 + index * 0.0038;
    const position = [Math.cos(index * 0.21), Math.sin(index * 0.21)];
    return position.map((value) => Number((0.5 + radius * value).toFixed(3)));
  });
  const strokes = [{ points, width: 0.015 }];
  return { id: "sample-spiral", source: "drawn", label: "", strokes, svgPath: null, createdAt };
}

/** Returns `{ entries, sketches }` for about two years up to the day before `today`. */
export function createSampleDiary(today) {
  const entries = [];
  for (let age = DAY_COUNT; age >= 1; age -= 1) {
    if (isSkippedDay(age)) continue;
    const [slug, text] = sampleLines[(age * LINE_STEP) % sampleLines.length];
    const date = shiftDate(today, { days: -age });
    const savedAt = toInstant(date, "21:10").toISOString();
    entries.push({
      date,
      text,
      sketchId: toLibraryId(slug),
      createdAt: savedAt,
      updatedAt: savedAt
    });
  }

  const drawnEntry = entries.at(-5);
  const spiral = createSpiralSketch(drawnEntry.createdAt);
  Object.assign(drawnEntry, { text: "Going round in circles all day", sketchId: spiral.id });
  return { entries, sketches: [spiral] };
}
