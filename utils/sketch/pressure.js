// The outline of a pencil line whose width follows the pressure of a hand. View box units.
import { toCurveData } from "./curves.js";
import { getDistance, getPolylineLength } from "./geometry.js";
import { createRandom } from "./random.js";

const MAX_SEGMENT_LENGTH = 90;
const TAPER_LENGTH = 70;
const DOT_VERTEX_COUNT = 8;

/** Splits long segments, so that the width can vary along them, and drops repeated points. */
function subdividePolyline(points) {
  const vertices = [points[0]];
  for (let index = 1; index < points.length; index += 1) {
    const start = points[index - 1];
    const end = points[index];
    const stepCount = Math.ceil(getDistance(start, end) / MAX_SEGMENT_LENGTH);
    for (let step = 1; step <= stepCount; step += 1) {
      const fraction = step / stepCount;
      vertices.push([
        start[0] + (end[0] - start[0]) * fraction,
        start[1] + (end[1] - start[1]) * fraction
      ]);
    }
  }
  return vertices;
}

const isDot = (points, width) => getPolylineLength(points) < width / 2;

function createCircle([x, y], radius) {
  return Array.from({ length: DOT_VERTEX_COUNT + 1 }, (_, index) => {
    const angle = (2 * Math.PI * index) / DOT_VERTEX_COUNT;
    return [x + radius * Math.cos(angle), y + radius * Math.sin(angle)];
  });
}

/** Returns the line to stroke at half of `width`. For a dot it is a circle, which darkens all of it. */
export function createCoreLine(points, width) {
  return toCurveData(isDot(points, width) ? createCircle(points[0], width / 4) : points);
}

/**
 * Returns a shape to fill with the nonzero rule, about `width` across. The pressure is seeded by the
 * first point, so a line looks the same whatever else is in the sketch.
 */
export function createPressureOutline(points, width) {
  if (isDot(points, width)) return toCurveData(createCircle(points[0], width * 0.68));

  const length = getPolylineLength(points);
  const getRandom = createRandom(Math.round(points[0][0] * 7919 + points[0][1] * 104729));
  const slowPhase = getRandom(0, 2 * Math.PI);
  const fastPhase = getRandom(0, 2 * Math.PI);
  // A short line, such as an eye, keeps its weight to the end.
  const taperDepth = Math.min(0.55, length / 400);
  const vertices = subdividePolyline(points);
  const leftSide = [];
  const rightSide = [];
  let distance = 0;
  for (let index = 0; index < vertices.length; index += 1) {
    const point = vertices[index];
    const previous = index > 0 ? vertices[index - 1] : point;
    const next = vertices[index + 1] ?? point;
    distance += getDistance(previous, point);
    const pressure =
      1 + 0.29 * Math.sin(slowPhase + distance / 85) + 0.1 * Math.sin(fastPhase + distance / 31);
    const taper = 1 - taperDepth * Math.max(0, 1 - (length - distance) / TAPER_LENGTH);
    const radius = (width / 2) * pressure * taper;
    const direction = Math.atan2(next[1] - previous[1], next[0] - previous[0]);
    const offsetX = radius * Math.sin(direction);
    const offsetY = -radius * Math.cos(direction);
    if (index === 0) {
      // Two vertices behind the first point round the start of the line.
      leftSide.push([point[0] + offsetY + offsetX * 0.4, point[1] - offsetX + offsetY * 0.4]);
      rightSide.push([point[0] + offsetY - offsetX * 0.4, point[1] - offsetX - offsetY * 0.4]);
    }
    leftSide.push([point[0] + offsetX, point[1] + offsetY]);
    rightSide.push([point[0] - offsetX, point[1] - offsetY]);
  }
  return toCurveData(leftSide.concat(rightSide.reverse()));
}
