// Intersects rings with parallel lines. In a scan's frame, `u` runs along a line, up and to the
// right, and `v` runs across the lines, down and to the right. A row is the sorted `u` values where
// one line crosses the rings, so each pair of values is a span inside the fill (even-odd rule).
import {
  IDENTITY_MATRIX,
  VIEW_SIZE,
  createPointFormatter,
  multiplyMatrices,
  toRadians
} from "./viewBox.js";

/** Inserts `value` into the ascending `values`. A row is too short for Array.sort to pay off. */
function insertSorted(values, value) {
  let index = values.length;
  while (index > 0 && values[index - 1] > value) {
    values[index] = values[index - 1];
    index -= 1;
  }
  values[index] = value;
}

/**
 * Scans `rings` with lines that rise at `degrees` (0 to 90) and are `gap` apart. `rows[index]` is
 * the row at `v = index * gap`, or undefined if that line misses the rings. `formatPoint(u, v)`
 * returns a point in the frame of the rings, transformed by `matrix`.
 */
export function scanRings(rings, degrees, gap, matrix = IDENTITY_MATRIX) {
  const cosine = Math.cos(toRadians(degrees));
  const sine = Math.sin(toRadians(degrees));
  const rows = new Array(Math.ceil((VIEW_SIZE * Math.SQRT2) / gap));
  let rowCount = 0;
  for (const ring of rings) {
    const lastPoint = ring[ring.length - 1];
    let startU = lastPoint[0] * cosine - lastPoint[1] * sine;
    let startRow = (lastPoint[0] * sine + lastPoint[1] * cosine) / gap;
    for (let index = 0; index < ring.length; index += 1) {
      const point = ring[index];
      const endU = point[0] * cosine - point[1] * sine;
      const endRow = (point[0] * sine + point[1] * cosine) / gap;
      const maxRow = startRow < endRow ? endRow : startRow;
      const slope = (endU - startU) / (endRow - startRow);
      for (let row = Math.ceil(startRow < endRow ? startRow : endRow); row < maxRow; row += 1) {
        const u = startU + (row - startRow) * slope;
        if (rows[row]) {
          insertSorted(rows[row], u);
        } else {
          rows[row] = [u];
          rowCount += 1;
        }
      }
      startU = endU;
      startRow = endRow;
    }
  }
  const formatPoint = createPointFormatter(
    multiplyMatrices(matrix, [cosine, -sine, sine, cosine, 0, 0])
  );
  return { rows, rowCount, gap, formatPoint };
}

/** Returns the spans of `row` that lie outside those of `otherRow` moved by `shift` along `u`. */
export function subtractRow(row, otherRow, shift) {
  if (!otherRow) return row;
  const difference = [];
  for (let index = 0; index < row.length; index += 2) {
    let start = row[index];
    const end = row[index + 1];
    for (let otherIndex = 0; otherIndex < otherRow.length; otherIndex += 2) {
      const otherStart = otherRow[otherIndex] + shift;
      const otherEnd = otherRow[otherIndex + 1] + shift;
      if (otherEnd <= start || otherStart >= end) continue;
      if (otherStart > start) difference.push(start, otherStart);
      start = otherEnd;
    }
    if (start < end) difference.push(start, end);
  }
  return difference;
}
