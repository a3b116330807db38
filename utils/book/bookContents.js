import { createScheduler } from "../import/scheduler";
import { getPolylineLength } from "../sketch/geometry";
import { MIN_LARGE_SIZE } from "../sketch/renderSketch";
import { parseSvgPath } from "../sketch/svgPath";
import { createThumbnail } from "../sketch/thumbnail";

// The bytes of a line with pressure grow with its length, here in widths of the drawing. Past
// either limit a drawing is printed in plain lines, with a bounded number of points.
const MAX_DETAILED_LENGTH = 14;
const MAX_DETAILED_POINT_COUNT = 2000;
const PLAIN_POINT_COUNT_SCALE = 4;

function isHeavySketch({ svgPath, strokes, fills }) {
  const polylines = [
    ...[svgPath ?? "", ...fills.map((fill) => fill.svgPath)].flatMap((path) => parseSvgPath(path)),
    ...(strokes ?? []).map((stroke) => stroke.points)
  ];
  const sumValues = (getValue) => polylines.reduce((sum, points) => sum + getValue(points), 0);
  return (
    sumValues((points) => points.length) > MAX_DETAILED_POINT_COUNT ||
    sumValues(getPolylineLength) > MAX_DETAILED_LENGTH
  );
}

function toBookDay({ entry, sketch }) {
  if (!sketch || sketch.source === "library") return { entry, sketch, thumbnail: sketch };
  // A drawn sketch with an outline can have started as a word sketch.
  const day = { entry, thumbnail: createThumbnail(sketch), isWordSketch: Boolean(sketch.svgPath) };
  if (!isHeavySketch(sketch)) return { ...day, sketch };
  const plainSketch = createThumbnail(sketch, { pointCountScale: PLAIN_POINT_COUNT_SCALE });
  return { ...day, sketch: plainSketch, renderSize: MIN_LARGE_SIZE - 1 };
}

/**
 * Resolves to `{ period, days, damagedMonths }` for a year or a month. Only one month's full
 * drawings are in memory at a time. `months` and `readFullMonth` are those of the diary store.
 */
export async function readBookContents(period, { months, readFullMonth }, taskOptions) {
  const scheduler = createScheduler(taskOptions);
  const contents = { period, days: [], damagedMonths: [] };
  for (const month of months.filter((candidate) => candidate.startsWith(period))) {
    const { days, damagedIds } = await readFullMonth(month);
    contents.days.push(...(await scheduler.mapItems(days, toBookDay)));
    if (damagedIds.length > 0) contents.damagedMonths.push(month);
  }
  return contents;
}
