// Diaries with an entry on every day of SAMPLE_YEAR, for the benchmark.
import { STROKE_WIDTHS } from "../../constants/limits";
import { PENCIL_NAMES } from "../../constants/pencils";
import { createSampleDiary } from "../../dev/sampleDiary";
import { shiftDate } from "../../utils/dates/dates";
import { createRandom } from "../../utils/sketch/random";

export const SAMPLE_YEAR = "2025";
const DAY_COUNT = 365;
const JAPANESE_LINES = [
  "雨の中を散歩した",
  "母と電話。声を聞いて安心した。",
  "桜が満開で、川沿いをゆっくり歩いた",
  "友だちとラーメン🍜",
  "朝から会議ばかり。帰りにケーキを買って、猫と一緒に映画を見た。"
];

export function createLibraryYear() {
  const { entries, sketches } = createSampleDiary(`${SAMPLE_YEAR}-12-31`);
  const getDate = (index) => shiftDate(`${SAMPLE_YEAR}-01-01`, { days: index });
  return {
    entries: entries.slice(-DAY_COUNT).map((entry, index) => ({ ...entry, date: getDate(index) })),
    sketches
  };
}

export function createJapaneseYear() {
  const { entries, sketches } = createLibraryYear();
  const translateEntry = (entry, index) => ({
    ...entry,
    text: JAPANESE_LINES[index % JAPANESE_LINES.length],
    note: entry.note && JAPANESE_LINES.at(-1).repeat(5)
  });
  return { entries: entries.map(translateEntry), sketches };
}

/** Returns a wandering curve with a finger's jitter, so that no two strokes compress alike. */
function createStroke(getRandom, pointCount) {
  const clampCoordinate = (value) => Number(Math.min(1, Math.max(0, value)).toFixed(3));
  const curvature = getRandom(-0.12, 0.12);
  let [x, y, angle] = [getRandom(0.25, 0.75), getRandom(0.25, 0.75), getRandom(0, 2 * Math.PI)];
  const points = Array.from({ length: pointCount }, () => {
    angle += curvature + getRandom(-0.3, 0.3);
    x = clampCoordinate(x + 0.012 * Math.cos(angle));
    y = clampCoordinate(y + 0.012 * Math.sin(angle));
    return [x, y];
  });
  const color = PENCIL_NAMES[Math.floor(getRandom(0, PENCIL_NAMES.length))];
  return { points, width: STROKE_WIDTHS.medium, color };
}

/** Each day has its own finger drawing. */
export function createDrawnYear({ strokeCount, pointCount }) {
  const getRandom = createRandom(1);
  const entries = createLibraryYear().entries.map((entry) => ({ ...entry, sketchId: entry.date }));
  const sketches = entries.map(({ sketchId }) => {
    const strokes = Array.from({ length: strokeCount }, () => createStroke(getRandom, pointCount));
    return { id: sketchId, source: "drawn", svgPath: null, fills: [], strokes };
  });
  return { entries, sketches };
}
