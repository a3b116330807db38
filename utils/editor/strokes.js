import simplify from "simplify-js";
import { MAX_STROKE_POINT_COUNT, MIN_STROKE_POINT_COUNT } from "../../constants/limits";

const MIN_POINT_DISTANCE = 0.004;
const SIMPLIFY_TOLERANCE = 0.0008;

const clampToUnit = (value) => Math.min(1, Math.max(0, value));
const roundCoordinate = (value) => Math.round(value * 1000) / 1000;

function interpolatePoint([startX, startY], [endX, endY], fraction) {
  return [startX + (endX - startX) * fraction, startY + (endY - startY) * fraction];
}

/** Appends a touch position, in unit coordinates, unless it is too near the last point. */
export function appendPoint(points, x, y) {
  const point = [clampToUnit(x), clampToUnit(y)];
  const lastPoint = points.at(-1);
  const isTooNear =
    lastPoint && Math.hypot(point[0] - lastPoint[0], point[1] - lastPoint[1]) < MIN_POINT_DISTANCE;
  return isTooNear ? points : [...points, point];
}

/** One pass of Chaikin's corner cutting, which keeps both end points. */
function cutCorners(points) {
  const innerPoints = points
    .slice(1)
    .flatMap((point, index) => [
      interpolatePoint(points[index], point, 0.25),
      interpolatePoint(points[index], point, 0.75)
    ]);
  return [points[0], ...innerPoints, points.at(-1)];
}

export function smoothPoints(points) {
  return points.length < MIN_STROKE_POINT_COUNT ? points : cutCorners(cutCorners(points));
}

function simplifyPoints(points, tolerance) {
  const vertices = points.map(([x, y]) => ({ x, y }));
  const simplifiedPoints = simplify(vertices, tolerance, true).map(({ x, y }) => [x, y]);
  return simplifiedPoints.length <= MAX_STROKE_POINT_COUNT
    ? simplifiedPoints
    : simplifyPoints(points, tolerance * 2);
}

/** Converts touch positions to a stored Stroke: smoothed, simplified and rounded. */
export function createStroke(touchPoints, width) {
  let points = simplifyPoints(smoothPoints(touchPoints), SIMPLIFY_TOLERANCE);
  // A straight line simplifies to 2 points, but must still count as a drawing.
  if (touchPoints.length >= MIN_STROKE_POINT_COUNT && points.length < MIN_STROKE_POINT_COUNT) {
    points = [points[0], interpolatePoint(points[0], points[1], 0.5), points[1]];
  }
  return { points: points.map((point) => point.map(roundCoordinate)), width };
}

export function isCompleteDrawing(strokes) {
  return strokes.some((stroke) => stroke.points.length >= MIN_STROKE_POINT_COUNT);
}
