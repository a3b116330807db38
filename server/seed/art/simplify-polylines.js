import simplify from "simplify-js";

/** Removes the [x, y] points that move a polyline by less than `tolerance`. */
export function simplifyPolylines(polylines, tolerance) {
  return polylines.map((polyline) => {
    const points = polyline.map(([x, y]) => ({ x, y }));
    return simplify(points, tolerance, /* highQuality */ true).map(({ x, y }) => [x, y]);
  });
}
