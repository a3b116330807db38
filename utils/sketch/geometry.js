// Points are `[x, y]` and polylines are arrays of points. The loops are indexed because phones
// interpret JavaScript, where iterators and destructuring cost several times as much.
import simplify from "simplify-js";

export function getBounds(polylines) {
  const bounds = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
  for (const points of polylines) {
    for (let index = 0; index < points.length; index += 1) {
      const x = points[index][0];
      const y = points[index][1];
      if (x < bounds.minX) bounds.minX = x;
      if (x > bounds.maxX) bounds.maxX = x;
      if (y < bounds.minY) bounds.minY = y;
      if (y > bounds.maxY) bounds.maxY = y;
    }
  }
  return bounds;
}

export function getDistance(start, end) {
  return Math.hypot(end[0] - start[0], end[1] - start[1]);
}

export function getPolylineLength(points) {
  let length = 0;
  for (let index = 1; index < points.length; index += 1) {
    length += getDistance(points[index - 1], points[index]);
  }
  return length;
}

export function simplifyPolyline(points, tolerance) {
  const vertices = points.map((point) => ({ x: point[0], y: point[1] }));
  return simplify(vertices, tolerance).map((vertex) => [vertex.x, vertex.y]);
}
