import { fitPolylines, getDistance, resamplePolyline } from "../../src/pencil/geometry.js";

// Lengths are fractions of the drawing's longer side.
const CENTERED_BOX = { left: -0.5, top: 0, width: 1, height: 1 };
const SAMPLE_SPACING = 0.03;
const MATCH_DISTANCE = 0.05;
const MIN_MATCHED_FRACTION = 0.8;

/** Returns one point for each grid cell that the lines cross, so that details count by length. */
function sampleEvenly(polylines) {
  const points = polylines.flatMap((polyline) => resamplePolyline(polyline, SAMPLE_SPACING));
  const getCellKey = (point) => point.map((value) => Math.round(value / SAMPLE_SPACING)).join();
  return [...new Map(points.map((point) => [getCellKey(point), point])).values()];
}

/** True if mirroring `polylines` from left to right would make little visible difference. */
export function isSymmetric(polylines) {
  const points = sampleEvenly(fitPolylines(polylines, CENTERED_BOX));
  const matchedPoints = points
    .map(([x, y]) => [-x, y])
    .filter((mirrored) => points.some((point) => getDistance(point, mirrored) <= MATCH_DISTANCE));
  return matchedPoints.length >= MIN_MATCHED_FRACTION * points.length;
}
