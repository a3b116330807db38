// Keeps a book of many elaborate drawings small enough to print. Sizes are bytes of HTML.
import { getPolylineLength } from "../sketch/geometry";
import { MIN_LARGE_SIZE } from "../sketch/renderSketch";
import { parseSvgPath } from "../sketch/svgPath";
import { createThumbnail } from "../sketch/thumbnail";

const BYTES_PER_POLYLINE = 450;
// For a line with pressure that is as long as the drawing is wide.
const BYTES_PER_UNIT_LENGTH = 5300;
// About the size of a library drawing, and of any drawing in plain lines.
const BASE_BYTES_PER_DAY = 20_000;
const EXTRA_BYTES_PER_BOOK = 2_500_000;
const PLAIN_POINT_COUNT_SCALE = 4;
export const MAX_DETAILED_BYTES = 300_000;

export function estimateDetailedBytes({ svgPath, strokes, fills }) {
  const polylines = [
    ...[svgPath ?? "", ...fills.map((fill) => fill.svgPath)].flatMap((path) => parseSvgPath(path)),
    ...(strokes ?? []).map((stroke) => stroke.points)
  ];
  return polylines.reduce(
    (sum, points) => sum + BYTES_PER_POLYLINE + BYTES_PER_UNIT_LENGTH * getPolylineLength(points),
    0
  );
}

/** Returns `day` with its large drawing in plain lines, without pressure and with fewer points. */
export function simplifyDay(day) {
  const sketch = createThumbnail(day.sketch, { pointCountScale: PLAIN_POINT_COUNT_SCALE });
  return { ...day, sketch, renderSize: MIN_LARGE_SIZE - 1, detailedBytes: 0 };
}

/** Returns the days with the largest drawings, without which the others fit in full detail. */
export function selectDaysToSimplify(days) {
  const smallestFirst = days
    .filter((day) => day.detailedBytes > BASE_BYTES_PER_DAY)
    .sort((first, second) => first.detailedBytes - second.detailedBytes);
  const selectedDays = new Set();
  let extraBytes = 0;
  for (const day of smallestFirst) {
    extraBytes += day.detailedBytes - BASE_BYTES_PER_DAY;
    if (extraBytes > EXTRA_BYTES_PER_BOOK) selectedDays.add(day);
  }
  return selectedDays;
}
