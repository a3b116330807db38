import { MAX_STROKE_POINT_COUNT, MIN_STROKE_POINT_COUNT } from "../../constants/limits";
import { GRAPHITE } from "../../constants/pencils";
import { simplifyPolyline } from "../sketch/geometry";

const SIMPLIFY_TOLERANCE = 0.0008;

const clampToUnit = (value) => Math.min(1, Math.max(0, value));
const roundCoordinate = (value) => Math.round(clampToUnit(value) * 1000) / 1000;
const isOnCanvas = (point) => point.every((value) => value === clampToUnit(value));

export function interpolatePoint([startX, startY], [endX, endY], fraction) {
  return [startX + (endX - startX) * fraction, startY + (endY - startY) * fraction];
}

/** Returns the point where the segment from `insidePoint` to `outsidePoint` leaves the canvas. */
function findBorderPoint(insidePoint, outsidePoint) {
  const fractions = outsidePoint.map((value, axis) =>
    value === clampToUnit(value)
      ? 1
      : (clampToUnit(value) - insidePoint[axis]) / (value - insidePoint[axis])
  );
  return interpolatePoint(insidePoint, outsidePoint, Math.min(...fractions));
}

/** Returns the parts of the polyline `points` that lie in the unit square. */
export function clipToCanvas(points) {
  const parts = [[]];
  points.forEach((point, index) => {
    const previousPoint = points[index - 1] ?? point;
    if (isOnCanvas(point)) {
      if (!isOnCanvas(previousPoint)) parts.push([findBorderPoint(point, previousPoint)]);
      parts.at(-1).push(point);
    } else if (isOnCanvas(previousPoint)) {
      parts.at(-1).push(findBorderPoint(previousPoint, point));
    }
  });
  return parts.filter((part) => part.length > 0);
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
  const simplifiedPoints = simplifyPolyline(points, tolerance);
  return simplifiedPoints.length <= MAX_STROKE_POINT_COUNT
    ? simplifiedPoints
    : simplifyPoints(points, tolerance * 2);
}

/** Converts touch positions to a stored Stroke: smoothed, simplified and rounded. */
export function createStroke(touchPoints, width, color = GRAPHITE) {
  let points = simplifyPoints(smoothPoints(touchPoints), SIMPLIFY_TOLERANCE);
  // A straight line simplifies to 2 points, but must still count as a drawing.
  if (touchPoints.length >= MIN_STROKE_POINT_COUNT && points.length < MIN_STROKE_POINT_COUNT) {
    points = [points[0], interpolatePoint(points[0], points[1], 0.5), points[1]];
  }
  return { points: points.map((point) => point.map(roundCoordinate)), width, color };
}
