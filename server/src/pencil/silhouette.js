import { getLength, resamplePolyline } from "./geometry.js";

// Lengths are in the units of a composition, whose main subject is about 1 wide.
const BAND_WIDTH = 0.02;
const MIN_FRAGMENT_LENGTH = 0.06;

function getBandIndex(coordinate) {
  return Math.round(coordinate / BAND_WIDTH);
}

/** Records, for each band along `axis`, the extent of the points across it, grown by `margin`. */
function measureSpans(points, axis, margin) {
  const spans = new Map();
  const reach = Math.floor(margin / BAND_WIDTH);
  for (const point of points) {
    for (let offset = -reach; offset <= reach; offset += 1) {
      const bandIndex = getBandIndex(point[axis]) + offset;
      const padding = Math.sqrt(margin ** 2 - (offset * BAND_WIDTH) ** 2);
      const span = spans.get(bandIndex) ?? { min: Infinity, max: -Infinity };
      span.min = Math.min(span.min, point[1 - axis] - padding);
      span.max = Math.max(span.max, point[1 - axis] + padding);
      spans.set(bandIndex, span);
    }
  }
  return spans;
}

function samplePoints(polylines) {
  return polylines.flatMap((polyline) => resamplePolyline(polyline, BAND_WIDTH));
}

/** Returns how far `upper` can move down before it comes within `gap` of `lower`. */
export function measureClearance(upper, lower, gap) {
  const columns = measureSpans(samplePoints(lower), 0, gap);
  return samplePoints(upper).reduce(
    (clearance, [x, y]) => Math.min(clearance, (columns.get(getBandIndex(x))?.min ?? Infinity) - y),
    Infinity
  );
}

/**
 * Erases the parts of `background` that lie behind `foreground` or within `margin` of it. Line art
 * has no fill, so a point counts as covered when the foreground surrounds it along both axes.
 */
export function eraseCovered(background, foreground, margin) {
  const points = samplePoints(foreground);
  const columns = measureSpans(points, 0, margin);
  const rows = measureSpans(points, 1, margin);
  const isWithin = (span, value) => span !== undefined && value >= span.min && value <= span.max;
  const isCovered = ([x, y]) =>
    isWithin(columns.get(getBandIndex(x)), y) && isWithin(rows.get(getBandIndex(y)), x);

  return background.flatMap((polyline) => {
    const fragments = [[]];
    for (const point of resamplePolyline(polyline, BAND_WIDTH)) {
      if (!isCovered(point)) fragments.at(-1).push(point);
      else if (fragments.at(-1).length > 0) fragments.push([]);
    }
    const isUntouched = fragments.length === 1 && !isCovered(polyline[0]);
    if (isUntouched) return [polyline];
    return fragments.filter((fragment) => getLength(fragment) >= MIN_FRAGMENT_LENGTH);
  });
}
