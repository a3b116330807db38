// On dark paper a graphite line is light, and would disappear on a bright fill. A line with
// colour on both sides, such as an eye or a seam, is therefore drawn in the paper's colour.
import { GRAPHITE } from "../../constants/pencils.js";
import { memoizeByReference } from "../common/memoizeByReference.js";
import { getFillRings } from "./renderFill.js";
import { listPolylines } from "./renderLine.js";
import { scanRings } from "./scanlines.js";

const ROW_GAP = 16;
const PROBE_DISTANCE = 18;
const STROKE_SAMPLE_FRACTIONS = [0.5, 0.15, 0.85, 0.32, 0.68];

/** Returns, for each row, the start and the end of every span of `fills`. Spans can overlap. */
const getSpanRows = memoizeByReference((fills) => {
  const spanRows = [];
  for (const fill of fills) {
    scanRings(getFillRings(fill), 0, ROW_GAP).rows.forEach((row, rowIndex) => {
      spanRows[rowIndex] = spanRows[rowIndex]?.concat(row) ?? row;
    });
  }
  return spanRows;
});

function isFilled(spanRows, x, y) {
  const spans = spanRows[Math.round(y / ROW_GAP)];
  if (!spans) return false;
  for (let index = 0; index < spans.length; index += 2) {
    if (spans[index] <= x && x < spans[index + 1]) return true;
  }
  return false;
}

/** Returns whether both sides are filled at `fraction` of the segment from `start` to `end`. */
function isInnerPoint(start, end, fraction, spanRows) {
  const deltaX = end[0] - start[0];
  const deltaY = end[1] - start[1];
  const x = start[0] + deltaX * fraction;
  const y = start[1] + deltaY * fraction;
  const scale = PROBE_DISTANCE / (Math.hypot(deltaX, deltaY) || 1);
  return (
    isFilled(spanRows, x + deltaY * scale, y - deltaX * scale) &&
    isFilled(spanRows, x - deltaY * scale, y + deltaX * scale)
  );
}

const isInnerSegment = (start, end, spanRows) =>
  isInnerPoint(start, end, 0.3, spanRows) && isInnerPoint(start, end, 0.7, spanRows);

function isInnerStroke(points, spanRows) {
  return STROKE_SAMPLE_FRACTIONS.every((fraction) => {
    const position = fraction * (points.length - 1);
    const index = Math.floor(position);
    const start = points[index];
    return isInnerPoint(start, points[index + 1] ?? start, position - index, spanRows);
  });
}

const toInnerStroke = memoizeByReference((stroke) => ({ ...stroke, isInner: true }));

/** Splits a path by segment, because one subpath can be both an outline and a seam. */
function splitPathLine(line, spanRows) {
  const innerLine = { ...line, isInner: true, svgPath: "" };
  const outerLine = { ...line, isInner: false, svgPath: "" };
  const subpaths = line.svgPath.split("M").slice(1);
  listPolylines(line).forEach((points, subpathIndex) => {
    const coordinates = subpaths[subpathIndex].split("L");
    let previousLine = null;
    for (let index = 1; index < points.length; index += 1) {
      const isInner = isInnerSegment(points[index - 1], points[index], spanRows);
      const targetLine = isInner ? innerLine : outerLine;
      if (targetLine !== previousLine) targetLine.svgPath += `M${coordinates[index - 1]}`;
      targetLine.svgPath += `L${coordinates[index]}`;
      previousLine = targetLine;
    }
  });
  return [innerLine, outerLine].filter(({ svgPath }) => svgPath !== "");
}

/** Returns `line` as one or two lines, of which the one with `isInner` lies within `fills`. */
export function splitInnerLines(line, fills) {
  if (line.color !== GRAPHITE || fills.length === 0) return [line];
  const spanRows = getSpanRows(fills);
  if (!line.points) return splitPathLine(line, spanRows);
  const isInner = isInnerStroke(listPolylines(line)[0], spanRows);
  return [isInner ? toInnerStroke(line) : line];
}
