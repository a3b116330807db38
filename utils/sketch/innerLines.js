// On dark paper a graphite line is light, and would disappear on a bright fill. A line with
// colour on both sides, such as an eye or a seam, is therefore drawn in the paper's colour.
import { GRAPHITE } from "../../constants/pencils.js";
import { memoizeByReference } from "../common/memoizeByReference.js";
import { getDistance } from "./geometry.js";
import { getFillRings } from "./renderFill.js";
import { listPolylines } from "./renderLine.js";
import { scanRings } from "./scanlines.js";

const ROW_GAP = 16;
const PROBE_DISTANCE = 18;
const STROKE_SAMPLE_FRACTIONS = [0.5, 0.15, 0.85, 0.32, 0.68];
const SEGMENT_SAMPLE_FRACTIONS = [0.3, 0.7];

const getFillRows = memoizeByReference((fill) => scanRings(getFillRings(fill), 0, ROW_GAP).rows);

function isFilled(rowsByFill, x, y) {
  const rowIndex = Math.round(y / ROW_GAP);
  return rowsByFill.some((rows) => rows[rowIndex]?.findIndex((crossing) => crossing > x) % 2 === 1);
}

function isInnerPolyline(points, sampleFractions, rowsByFill) {
  return sampleFractions.every((fraction) => {
    const position = fraction * (points.length - 1);
    const index = Math.floor(position);
    const start = points[index];
    const end = points[index + 1] ?? start;
    const x = start[0] + (end[0] - start[0]) * (position - index);
    const y = start[1] + (end[1] - start[1]) * (position - index);
    const scale = PROBE_DISTANCE / (getDistance(start, end) || 1);
    const offsetX = (end[1] - start[1]) * scale;
    const offsetY = (start[0] - end[0]) * scale;
    return (
      isFilled(rowsByFill, x + offsetX, y + offsetY) &&
      isFilled(rowsByFill, x - offsetX, y - offsetY)
    );
  });
}

const toInnerStroke = memoizeByReference((stroke) => ({ ...stroke, isInner: true }));

/** Splits a path by segment, because one subpath can be both an outline and a seam. */
function splitPathLine(line, rowsByFill) {
  const innerLine = { ...line, isInner: true, svgPath: "" };
  const outerLine = { ...line, isInner: false, svgPath: "" };
  const subpaths = line.svgPath.split("M").slice(1);
  listPolylines(line).forEach((points, subpathIndex) => {
    const coordinates = subpaths[subpathIndex].split("L");
    let previousLine = null;
    for (let index = 1; index < points.length; index += 1) {
      const segment = [points[index - 1], points[index]];
      const isInner = isInnerPolyline(segment, SEGMENT_SAMPLE_FRACTIONS, rowsByFill);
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
  const rowsByFill = fills.map(getFillRows);
  if (!line.points) return splitPathLine(line, rowsByFill);
  const isInner = isInnerPolyline(listPolylines(line)[0], STROKE_SAMPLE_FRACTIONS, rowsByFill);
  return [isInner ? toInnerStroke(line) : line];
}
