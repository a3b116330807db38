import { createHitTest } from "../../seed/colors/find-regions.js";
import { findBorderedRegions } from "../../seed/colors/load-colored-art.js";
import { getBounds, getDistance, resamplePolyline } from "../../src/pencil/geometry.js";
import { closeRing } from "../../src/pencil/picture.js";

const MAX_STEP_COUNT = 24;
const EDGE_SAMPLE_SPACING = 1;

/** Returns the integer point of `polygon` that is farthest from its edge, if it has one. */
function findInnerPoint(polygon) {
  const { left, top, width, height } = getBounds(polygon);
  const containsPoint = createHitTest(polygon);
  const edgePoints = polygon.flatMap((ring) =>
    resamplePolyline(closeRing(ring), EDGE_SAMPLE_SPACING)
  );
  let best = { clearance: 0 };
  for (let y = Math.ceil(top); y < top + height; y += Math.ceil(height / MAX_STEP_COUNT)) {
    for (let x = Math.ceil(left); x < left + width; x += Math.ceil(width / MAX_STEP_COUNT)) {
      const point = [x, y];
      const isFarther = edgePoints.every((edge) => getDistance(edge, point) > best.clearance);
      if (!isFarther || !containsPoint(point)) continue;
      best = { point, clearance: Math.min(...edgePoints.map((edge) => getDistance(edge, point))) };
    }
  }
  return best.point;
}

/** Returns the regions of a drawing as {polygon, point}. Region number n is at index n - 1. */
export function numberRegions(polylines, borderPathData) {
  return findBorderedRegions(polylines, borderPathData)
    .map((polygon) => ({ polygon, point: findInnerPoint(polygon) }))
    .filter(({ point }) => point);
}
