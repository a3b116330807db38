import { getBounds, getLength, resamplePolyline } from "./geometry.js";

// Lengths are in the units of a composition, whose main subject is about 1 wide.
const BAND_WIDTH = 0.02;
const MIN_FRAGMENT_LENGTH = 0.06;

/** The extent of a drawing across each narrow band along one axis, grown by a margin. */
class Profile {
  #origin;
  #minima;
  #maxima;

  /** With `axis` 0 the bands are columns and the extents vertical; with 1 they are rows. */
  constructor(polylines, axis, margin) {
    const { left, top, width, height } = getBounds(polylines);
    const reach = Math.floor(margin / BAND_WIDTH);
    const bandCount = Math.ceil((axis === 0 ? width : height) / BAND_WIDTH) + 2 * reach + 2;
    this.#origin = (axis === 0 ? left : top) - (reach + 0.5) * BAND_WIDTH;
    this.#minima = new Array(bandCount).fill(Infinity);
    this.#maxima = new Array(bandCount).fill(-Infinity);

    const paddings = Array.from({ length: reach + 1 }, (_, offset) =>
      Math.sqrt(Math.max(0, margin ** 2 - (offset * BAND_WIDTH) ** 2))
    );
    for (const polyline of polylines) {
      for (const point of polyline) this.#addPoint(point[axis], point[1 - axis], paddings);
    }
  }

  #getBandIndex(position) {
    return Math.floor((position - this.#origin) / BAND_WIDTH);
  }

  #addPoint(position, value, paddings) {
    const centerIndex = this.#getBandIndex(position);
    for (let offset = 1 - paddings.length; offset < paddings.length; offset += 1) {
      const index = centerIndex + offset;
      const padding = paddings[Math.abs(offset)];
      if (value - padding < this.#minima[index]) this.#minima[index] = value - padding;
      if (value + padding > this.#maxima[index]) this.#maxima[index] = value + padding;
    }
  }

  getMinimum(position) {
    const index = this.#getBandIndex(position);
    return index >= 0 && index < this.#minima.length ? this.#minima[index] : Infinity;
  }

  contains(position, value) {
    return (
      value >= this.getMinimum(position) && value <= this.#maxima[this.#getBandIndex(position)]
    );
  }
}

function resamplePolylines(polylines) {
  return polylines.map((polyline) => resamplePolyline(polyline, BAND_WIDTH));
}

/** Returns how far `upper` can move down before it comes within `gap` of `lower`. */
export function measureClearance(upper, lower, gap) {
  const columns = new Profile(resamplePolylines(lower), 0, gap);
  let clearance = Infinity;
  for (const polyline of resamplePolylines(upper)) {
    for (const point of polyline) {
      clearance = Math.min(clearance, columns.getMinimum(point[0]) - point[1]);
    }
  }
  return clearance;
}

/**
 * Erases the parts of `background` that lie behind `foreground` or within `margin` of it. Line art
 * has no fill, so a point counts as covered when the foreground surrounds it along both axes.
 */
export function eraseCovered(background, foreground, margin) {
  const samples = resamplePolylines(foreground);
  const columns = new Profile(samples, 0, margin);
  const rows = new Profile(samples, 1, margin);
  const isCovered = (point) =>
    columns.contains(point[0], point[1]) && rows.contains(point[1], point[0]);

  return background.flatMap((polyline) => {
    const points = resamplePolyline(polyline, BAND_WIDTH);
    if (!points.some(isCovered)) return [polyline];
    const fragments = [[]];
    for (const point of points) {
      if (!isCovered(point)) fragments.at(-1).push(point);
      else if (fragments.at(-1).length > 0) fragments.push([]);
    }
    return fragments.filter((fragment) => getLength(fragment) >= MIN_FRAGMENT_LENGTH);
  });
}
