const COORDINATE_STEPS = 1000;
const INITIAL_CAPACITY = 4096;

// Formatting numbers is slow, so the text of the 1,001 possible coordinates is precomputed.
const COORDINATE_TEXTS = Array.from({ length: COORDINATE_STEPS + 1 }, (_, step) =>
  String(step / COORDINATE_STEPS)
);
const X_TEXTS_AFTER_LINE_COMMAND = COORDINATE_TEXTS.map((text) => ` L${text} `);

/**
 * The points of one stroke in a reusable typed array. A sketch has about 700 points, and an object
 * for each would halve the throughput of the service.
 */
export class StrokeBuffer {
  #coordinates = new Float64Array(INITIAL_CAPACITY);
  #length = 0;

  clear() {
    this.#length = 0;
  }

  /** `x` and `y` must be within 0..1. */
  addPoint(x, y) {
    if (this.#length === this.#coordinates.length) {
      const coordinates = new Float64Array(this.#length * 2);
      coordinates.set(this.#coordinates);
      this.#coordinates = coordinates;
    }
    this.#coordinates[this.#length] = x;
    this.#coordinates[this.#length + 1] = y;
    this.#length += 2;
  }

  /** Returns the stroke as SVG path data, simplified with the Douglas-Peucker algorithm. */
  toPathData(tolerance) {
    const x = COORDINATE_TEXTS[this.#getStep(0)];
    const y = COORDINATE_TEXTS[this.#getStep(1)];
    return `M${x} ${y}${this.#formatRange(0, this.#length - 2, tolerance)}`;
  }

  #getStep(offset) {
    return (this.#coordinates[offset] * COORDINATE_STEPS + 0.5) | 0;
  }

  /** Returns the L commands that lead from the point at offset `first` to the one at `last`. */
  #formatRange(first, last, tolerance) {
    const split = this.#findFarthestPoint(first, last, tolerance);
    if (split < 0) {
      return (
        X_TEXTS_AFTER_LINE_COMMAND[this.#getStep(last)] + COORDINATE_TEXTS[this.#getStep(last + 1)]
      );
    }
    return this.#formatRange(first, split, tolerance) + this.#formatRange(split, last, tolerance);
  }

  /** Returns the offset of the point farthest from the segment, or -1 if within `tolerance`. */
  #findFarthestPoint(first, last, tolerance) {
    const coordinates = this.#coordinates;
    const startX = coordinates[first];
    const startY = coordinates[first + 1];
    const segmentX = coordinates[last] - startX;
    const segmentY = coordinates[last + 1] - startY;
    const inverseSquaredLength = 1 / (segmentX * segmentX + segmentY * segmentY || 1);
    let maxSquaredDistance = tolerance * tolerance;
    let farthestOffset = -1;
    for (let offset = first + 2; offset < last; offset += 2) {
      const x = coordinates[offset] - startX;
      const y = coordinates[offset + 1] - startY;
      let fraction = (x * segmentX + y * segmentY) * inverseSquaredLength;
      if (fraction < 0) fraction = 0;
      else if (fraction > 1) fraction = 1;
      const distanceX = x - fraction * segmentX;
      const distanceY = y - fraction * segmentY;
      const squaredDistance = distanceX * distanceX + distanceY * distanceY;
      if (squaredDistance > maxSquaredDistance) {
        maxSquaredDistance = squaredDistance;
        farthestOffset = offset;
      }
    }
    return farthestOffset;
  }
}
