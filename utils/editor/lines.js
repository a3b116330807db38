// The lines of a drawing are the subpaths of its `svgPath`, followed by its strokes.
import { memoizeByReference } from "../common/memoizeByReference";
import { getBounds, getDistance } from "../sketch/geometry";
import { isValidSvgPath, parseSvgPath } from "../sketch/svgPath";
import { editDrawing } from "./drawing";
import { clipToCanvas, interpolatePoint } from "./strokes";

export const ERASER_RADIUS = 0.03;
const SAMPLE_SPACING = ERASER_RADIUS / 3;

const getPolylineBounds = memoizeByReference((points) => getBounds([points]));
const listOutlines = memoizeByReference((drawing) => parseSvgPath(drawing.svgPath ?? ""));

export function listLines(drawing) {
  return [...listOutlines(drawing), ...drawing.strokes.map((stroke) => stroke.points)];
}

function getDistanceToSegment(point, start, end) {
  const deltaX = end[0] - start[0];
  const deltaY = end[1] - start[1];
  const projection = (point[0] - start[0]) * deltaX + (point[1] - start[1]) * deltaY;
  const fraction = projection <= 0 ? 0 : Math.min(1, projection / (deltaX ** 2 + deltaY ** 2));
  return getDistance(point, [start[0] + deltaX * fraction, start[1] + deltaY * fraction]);
}

/** Returns the index of the polyline nearest to `point`, or -1 if none is within `maxDistance`. */
export function findNearestPolyline(polylines, point, maxDistance) {
  const [x, y] = point;
  let nearest = { index: -1, distance: maxDistance };
  polylines.forEach((points, index) => {
    const { minX, minY, maxX, maxY } = getPolylineBounds(points);
    if (Math.max(minX - x, x - maxX, minY - y, y - maxY) > nearest.distance) return;
    points.forEach((end, endIndex) => {
      const distance = getDistanceToSegment(point, points[endIndex - 1] ?? end, end);
      if (distance <= nearest.distance) nearest = { index, distance };
    });
  });
  return nearest.index;
}

/** Adds points between `points`, so that a fast swipe does not jump over a line. */
function samplePolyline(points) {
  return points.flatMap((end, index) => {
    const start = points[index - 1] ?? end;
    const length = Math.max(1, Math.ceil(getDistance(start, end) / SAMPLE_SPACING));
    return Array.from({ length }, (_, step) => interpolatePoint(start, end, (step + 1) / length));
  });
}

/** Returns the indexes of the lines under an eraser that moves through `points`. */
export function findTouchedLines(drawing, points) {
  const lines = listLines(drawing);
  const indexes = clipToCanvas(points)
    .flatMap(samplePolyline)
    .map((point) => findNearestPolyline(lines, point, ERASER_RADIUS));
  return [...new Set(indexes)].filter((index) => index >= 0);
}

export function removeLines(drawing, lineIndexes) {
  if (lineIndexes.length === 0) return drawing;
  const subpaths = drawing.svgPath?.split(/(?=M)/) ?? [];
  const svgPath = subpaths.filter((_, index) => !lineIndexes.includes(index)).join("");
  return editDrawing(drawing, {
    svgPath: isValidSvgPath(svgPath) ? svgPath : null,
    strokes: drawing.strokes.filter((_, index) => !lineIndexes.includes(subpaths.length + index))
  });
}
