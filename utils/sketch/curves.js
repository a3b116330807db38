// Path data for polylines in view box units.
import { getDistance } from "./geometry.js";
import { createPointFormatter } from "./viewBox.js";

// A vertex that turns by more than about 55 degrees is a corner and stays sharp.
const MIN_SMOOTH_COSINE = 0.57;
// Limits the rounding between long edges, which are meant to be straight.
const MAX_ROUNDING_LENGTH = 60;

/** Formats a point to half a unit, which is half a pixel at the largest size. */
const formatPoint = (x, y) => `${Math.round(x * 2) / 2} ${Math.round(y * 2) / 2}`;

/** Returns a line so short that round caps make it a dot. */
export const toDotData = (x, y) => `M${x.toFixed(1)} ${y.toFixed(1)}h0.1`;

export function toPolylineData(points) {
  let pathData = "";
  for (let index = 0; index < points.length; index += 1) {
    pathData += `${index === 0 ? "M" : "L"}${points[index][0] | 0} ${points[index][1] | 0}`;
  }
  // A single point needs a zero-length line to be drawn as a dot.
  return points.length === 1 ? `${pathData}L${pathData.slice(1)}` : pathData;
}

/** Returns `rings` as closed subpaths, transformed by `matrix`. */
export function toRingData(rings, matrix) {
  const formatRingPoint = createPointFormatter(matrix);
  let pathData = "";
  for (const ring of rings) {
    for (let index = 0; index < ring.length; index += 1) {
      pathData += (index === 0 ? "M" : "L") + formatRingPoint(ring[index][0], ring[index][1]);
    }
    pathData += "Z";
  }
  return pathData;
}

function formatPointTowards(point, neighbor, distance) {
  const fraction = Math.min(0.5, MAX_ROUNDING_LENGTH / distance);
  return formatPoint(
    point[0] + (neighbor[0] - point[0]) * fraction,
    point[1] + (neighbor[1] - point[1]) * fraction
  );
}

/** Returns a subpath through `points` in which a quadratic curve replaces each shallow vertex. */
export function toCurveData(points) {
  let position = formatPoint(points[0][0], points[0][1]);
  let pathData = `M${position}`;
  for (let index = 1; index < points.length - 1; index += 1) {
    const previous = points[index - 1];
    const point = points[index];
    const next = points[index + 1];
    const previousDistance = getDistance(previous, point);
    const nextDistance = getDistance(point, next);
    const dotProduct =
      (point[0] - previous[0]) * (next[0] - point[0]) +
      (point[1] - previous[1]) * (next[1] - point[1]);
    const vertex = formatPoint(point[0], point[1]);
    if (dotProduct > MIN_SMOOTH_COSINE * previousDistance * nextDistance) {
      const curveStart = formatPointTowards(point, previous, previousDistance);
      if (curveStart !== position) pathData += `L${curveStart}`;
      position = formatPointTowards(point, next, nextDistance);
      pathData += `Q${vertex} ${position}`;
    } else {
      position = vertex;
      pathData += `L${vertex}`;
    }
  }
  const lastPoint = points[points.length - 1];
  return `${pathData}L${formatPoint(lastPoint[0], lastPoint[1])}`;
}
