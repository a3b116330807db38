// Path data for hatching. Lengths are in view box units.
import { scanRings, subtractRow } from "./scanlines.js";

const MAX_SHADED_EXTENT = 560;
const MIN_MARK_LENGTH = 110;
const MAX_MARK_LENGTH = 300;

/**
 * Returns the part of a row in the crescent along the fill's lower right edge. `depth` is the
 * crescent's width as a fraction of the fill's extent; a negative one selects the upper left edge.
 */
function getCrescentRow({ rows, rowCount, gap }, rowIndex, depth) {
  const distance = depth * Math.min(rowCount * gap, MAX_SHADED_EXTENT);
  return subtractRow(rows[rowIndex], rows[rowIndex + Math.round(distance / gap)], distance * 0.3);
}

/**
 * Returns straight lines to stroke, `gap` apart and twice as dense in the crescent of `depth`.
 * They enclose no area, so they can share one path with the rings of the fill.
 */
export function createHatchLines(rings, { degrees, gap, depth, matrix }, getRandom) {
  const scan = scanRings(rings, degrees, gap / 2, matrix);
  const { formatPoint } = scan;
  let pathData = "";
  scan.rows.forEach((fullRow, rowIndex) => {
    const row = rowIndex % 2 === 0 ? fullRow : getCrescentRow(scan, rowIndex, depth);
    const v = rowIndex * scan.gap;
    for (let index = 0; index < row.length; index += 2) {
      if (row[index + 1] - row[index] < gap) continue;
      const slant = getRandom(-0.36, 0.36) * gap;
      const inset = getRandom(-0.35, 1) * gap;
      pathData += `M${formatPoint(row[index] + slant, v - slant)}L${formatPoint(row[index + 1] - inset, v + slant)}`;
    }
  });
  return pathData;
}

/** Returns one bowed pencil mark from `start` to `end` as a shape that tapers at both ends. */
function createMark({ gap, formatPoint }, start, end, v, width, getRandom) {
  const length = end - start;
  const centerV = v + getRandom(-0.3, 0.3) * gap;
  const slant = getRandom(-0.03, 0.03) * length;
  const controlU = start + getRandom(0.25, 0.55) * length;
  const controlV = centerV - getRandom(0, 0.05) * length;
  const thickness = width * getRandom(0.6, 1.35);
  const startPoint = formatPoint(start, centerV - slant);
  const endPoint = formatPoint(end, centerV + slant);
  return `M${startPoint}Q${formatPoint(controlU, controlV - thickness)} ${endPoint}Q${formatPoint(controlU, controlV + thickness)} ${startPoint}`;
}

/**
 * Returns tapered marks to fill, over all of `rings` or over the crescent of `depth`. A long span
 * is covered by several overlapping marks, as a hand would do it.
 */
export function createHatchMarks(rings, { degrees, gap, width, depth }, getRandom) {
  const scan = scanRings(rings, degrees, gap);
  let pathData = "";
  scan.rows.forEach((fullRow, rowIndex) => {
    const row = depth ? getCrescentRow(scan, rowIndex, depth * getRandom(0.55, 1.3)) : fullRow;
    for (let index = 0; index < row.length; index += 2) {
      const spanEnd = row[index + 1] + getRandom(-4, 16);
      let start = row[index] - getRandom(-2, 14);
      let end = start;
      while (end < spanEnd) {
        end = Math.min(spanEnd, start + getRandom(MIN_MARK_LENGTH, MAX_MARK_LENGTH));
        pathData += createMark(scan, start, end, rowIndex * gap, width, getRandom);
        start = end - MIN_MARK_LENGTH / 2;
      }
    }
  });
  return pathData;
}

/** Returns lines that start at random offsets, so that their dashes scatter like paper grain. */
export function createGrainLines(rings, { degrees, gap }, getRandom) {
  const { rows, formatPoint } = scanRings(rings, degrees, gap);
  let pathData = "";
  rows.forEach((row, rowIndex) => {
    const formatRowPoint = (u) => formatPoint(u, (rowIndex + getRandom(-0.5, 0.5)) * gap);
    for (let index = 0; index < row.length; index += 2) {
      const origin = formatRowPoint(getRandom(row[index], row[index + 1]));
      pathData += `M${origin}L${formatRowPoint(row[index])}M${origin}L${formatRowPoint(row[index + 1])}`;
    }
  });
  return pathData;
}
