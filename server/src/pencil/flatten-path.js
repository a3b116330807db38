import svgpath from "svgpath";
import { interpolatePoint, toPoints } from "./geometry.js";

const CURVE_SEGMENT_COUNT = 16;

/** Evaluates a Bézier curve of any degree at `t` with De Casteljau's algorithm. */
function evaluateBezier(controlPoints, t) {
  if (controlPoints.length === 1) return controlPoints[0];
  const reducedPoints = controlPoints
    .slice(1)
    .map((point, index) => interpolatePoint(controlPoints[index], point, t));
  return evaluateBezier(reducedPoints, t);
}

function sampleCurve(start, coordinates) {
  const controlPoints = [start, ...toPoints(coordinates)];
  return Array.from({ length: CURVE_SEGMENT_COUNT }, (_, index) =>
    evaluateBezier(controlPoints, (index + 1) / CURVE_SEGMENT_COUNT)
  );
}

/** Converts SVG path data to polylines. A closed subpath ends on its first point. */
export function flattenPath(pathData, transform = "") {
  const path = svgpath(pathData).abs().unshort().unarc().transform(transform);
  if (path.err) throw new Error(`Invalid path data "${pathData}": ${path.err}`);

  const polylines = [];
  path.iterate(([command, ...coordinates], _index, x, y) => {
    const polyline = polylines.at(-1);
    if (command === "M") polylines.push([coordinates]);
    else if (command === "L") polyline.push(coordinates);
    else if (command === "H") polyline.push([coordinates[0], y]);
    else if (command === "V") polyline.push([x, coordinates[0]]);
    else if (command === "C" || command === "Q") polyline.push(...sampleCurve([x, y], coordinates));
    else {
      // Z closes the subpath. A command after it starts from the same first point.
      polyline.push(polyline[0]);
      polylines.push([polyline[0]]);
    }
  });
  return polylines.filter((polyline) => polyline.length > 1);
}
