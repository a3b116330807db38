import { getBounds, getLength, resamplePolyline } from "./geometry.js";
import { listOutlines } from "./picture.js";
import { intersectPolygons, subtractFromFills } from "./polygons.js";

// Lengths are in the units of a composition, whose main subject is about 1 wide.
const BAND_WIDTH = 0.02;
const MIN_FRAGMENT_LENGTH = 0.06;

// Indices into an [x, y] point.
const X_AXIS = 0;
const Y_AXIS = 1;

/** The extent of a drawing across each narrow band along one axis, grown by a margin. */
class ExtentProfile {
  #origin;
  #minima;
  #maxima;

  /** Along X_AXIS the bands are columns and the extents vertical; along Y_AXIS they are rows. */
  constructor(polylines, axis, margin) {
    const { left, top, width, height } = getBounds(polylines);
    const marginBandCount = Math.floor(margin / BAND_WIDTH);
    const bandCount =
      Math.ceil((axis === X_AXIS ? width : height) / BAND_WIDTH) + 2 * marginBandCount + 2;
    this.#origin = (axis === X_AXIS ? left : top) - (marginBandCount + 0.5) * BAND_WIDTH;
    this.#minima = new Array(bandCount).fill(Infinity);
    this.#maxima = new Array(bandCount).fill(-Infinity);

    const paddings = Array.from({ length: marginBandCount + 1 }, (_, offset) =>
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

  /** Returns one ring of [position, value] points for each run of non-empty bands. */
  toRings() {
    const rings = [[]];
    this.#minima.forEach((minimum, index) => {
      const position = this.#origin + (index + 0.5) * BAND_WIDTH;
      if (minimum === Infinity) {
        rings.push([]);
      } else {
        rings.at(-1).unshift([position, minimum]);
        rings.at(-1).push([position, this.#maxima[index]]);
      }
    });
    return rings.filter((ring) => ring.length > 0);
  }
}

function resamplePolylines(polylines) {
  return polylines.map((polyline) => resamplePolyline(polyline, BAND_WIDTH));
}

/** Returns how far `upper` can move down before it comes within `gap` of `lower`. */
export function measureClearance(upper, lower, gap) {
  const columns = new ExtentProfile(resamplePolylines(lower), X_AXIS, gap);
  let clearance = Infinity;
  for (const polyline of resamplePolylines(upper)) {
    for (const point of polyline) {
      clearance = Math.min(clearance, columns.getMinimum(point[0]) - point[1]);
    }
  }
  return clearance;
}

function eraseLines(polylines, isCovered) {
  return polylines.flatMap((polyline) => {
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

/**
 * Erases the lines and fills of the picture `background` that lie behind the picture `foreground`
 * or within `margin` of it. Outlines may be open, so a point counts as covered when the foreground
 * surrounds it along both axes.
 */
export function eraseCovered(background, foreground, margin) {
  const samples = resamplePolylines(listOutlines(foreground));
  const columns = new ExtentProfile(samples, X_AXIS, margin);
  const rows = new ExtentProfile(samples, Y_AXIS, margin);
  const isCovered = (point) =>
    columns.contains(point[0], point[1]) && rows.contains(point[1], point[0]);
  const rowRings = rows.toRings().map((ring) => ring.map(([y, x]) => [x, y]));

  return {
    polylines: eraseLines(background.polylines, isCovered),
    fills: subtractFromFills(background.fills, intersectPolygons(columns.toRings(), rowRings))
  };
}
