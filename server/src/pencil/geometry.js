/** Converts flat [x, y, x, y] `coordinates` to [x, y] points. */
export function toPoints(coordinates) {
  const points = [];
  for (let index = 0; index < coordinates.length; index += 2) {
    points.push([coordinates[index], coordinates[index + 1]]);
  }
  return points;
}

/** Returns the bounding box of polylines of [x, y] points. */
export function getBounds(polylines) {
  let left = Infinity;
  let top = Infinity;
  let right = -Infinity;
  let bottom = -Infinity;
  for (const polyline of polylines) {
    for (const point of polyline) {
      const x = point[0];
      const y = point[1];
      if (x < left) left = x;
      if (x > right) right = x;
      if (y < top) top = y;
      if (y > bottom) bottom = y;
    }
  }
  return { left, top, width: right - left, height: bottom - top };
}

/** Scales every point about the origin, then translates it. */
export function transformPolylines(polylines, { scale = 1, offsetX = 0, offsetY = 0 }) {
  return polylines.map((polyline) =>
    polyline.map((point) => [point[0] * scale + offsetX, point[1] * scale + offsetY])
  );
}

/**
 * Returns the uniform transform to the largest size that fits the box. `alignX` and `alignY`
 * distribute the remaining space: 0 is left or top, 1 is right or bottom.
 */
export function getFitTransform(
  polylines,
  { left, top, width, height, alignX = 0.5, alignY = 0.5 }
) {
  const bounds = getBounds(polylines);
  const scale = Math.min(width / bounds.width, height / bounds.height);
  return {
    scale,
    offsetX: left + (width - bounds.width * scale) * alignX - bounds.left * scale,
    offsetY: top + (height - bounds.height * scale) * alignY - bounds.top * scale
  };
}

export function fitPolylines(polylines, box) {
  return transformPolylines(polylines, getFitTransform(polylines, box));
}

export function getDistance(start, end) {
  const x = end[0] - start[0];
  const y = end[1] - start[1];
  return Math.sqrt(x * x + y * y);
}

export function getLength(polyline) {
  let length = 0;
  for (let index = 1; index < polyline.length; index += 1) {
    length += getDistance(polyline[index - 1], polyline[index]);
  }
  return length;
}

export function interpolatePoint(start, end, fraction) {
  return [start[0] + (end[0] - start[0]) * fraction, start[1] + (end[1] - start[1]) * fraction];
}

/** Splits segments longer than `spacing`. Existing vertices are kept, so corners stay sharp. */
export function resamplePolyline(polyline, spacing) {
  const points = [polyline[0]];
  for (let index = 1; index < polyline.length; index += 1) {
    const start = polyline[index - 1];
    const end = polyline[index];
    const stepCount = Math.max(1, Math.ceil(getDistance(start, end) / spacing));
    for (let step = 1; step <= stepCount; step += 1) {
      points.push(interpolatePoint(start, end, step / stepCount));
    }
  }
  return points;
}
