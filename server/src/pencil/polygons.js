import { difference, FillRule, intersect, union } from "clipper2-ts";

// A polygon is an array of rings of [x, y] points, filled with the even-odd rule.

// Clipper computes with integers.
export const CLIPPER_SCALE = 1000;

export function toClipperPaths(polylines) {
  return polylines.map((points) =>
    points.map(([x, y]) => ({ x: Math.round(x * CLIPPER_SCALE), y: Math.round(y * CLIPPER_SCALE) }))
  );
}

export function fromClipperPaths(paths) {
  return paths.map((path) => path.map(({ x, y }) => [x / CLIPPER_SCALE, y / CLIPPER_SCALE]));
}

function applyOperation(operation, first, second) {
  return fromClipperPaths(
    operation(toClipperPaths(first), toClipperPaths(second), FillRule.EvenOdd)
  );
}

export const unitePolygons = (first, second) => applyOperation(union, first, second);
export const intersectPolygons = (first, second) => applyOperation(intersect, first, second);
export const subtractPolygon = (polygon, clip) => applyOperation(difference, polygon, clip);

/** Removes `polygon` from every fill, and drops the fills that become empty. */
export function subtractFromFills(fills, polygon) {
  return fills
    .map((fill) => ({ ...fill, rings: subtractPolygon(fill.rings, polygon) }))
    .filter(({ rings }) => rings.length > 0);
}
