// The levels of detail of a line. A line is a Stroke, or a thumbnail's `{ color, width, svgPath }`.
import { STROKE_WIDTHS } from "../../constants/limits.js";
import { toPolylineData } from "./curves.js";
import { createGrainPath } from "./grain.js";
import { createCoreLine, createPressureOutline } from "./pressure.js";
import { parseSvgPath } from "./svgPath.js";
import { UNIT_MATRIX, VIEW_SIZE, createMatrix, multiplyMatrices } from "./viewBox.js";

// The second pass drifts on and off the first, which reads as changing pressure.
const SECOND_PASS_MATRIX = multiplyMatrices(
  createMatrix({ degrees: 0.9, x: 3, y: 4 }),
  UNIT_MATRIX
);
const SECOND_PASS_DASHES = [0.23, 0.035, 0.06, 0.03, 0.34, 0.11, 0.02, 0.04];
// Smaller specks are more numerous, and slow to rasterize.
const MIN_SPECK_WIDTH = 2.8;
// A faint first attempt at the outline, beside the final line.
const CONSTRUCTION_MATRIX = createMatrix({ degrees: 1.3, scale: 1.02 });
const CONSTRUCTION_DASHES = [0.1, 240, 410, 140, 290, 60];

/** Returns a medium line's width as a fraction of `size`: 1 pt in a month cell, 3.2 pt at 300. */
const getMediumWidth = (size) => 0.093 * size ** -0.38;

/** Returns a line's width as a fraction of a small `size`, where thin lines must stay visible. */
export function getSmallLineWidth(line, size) {
  return getMediumWidth(size) * Math.sqrt(line.width / STROKE_WIDTHS.medium);
}

function getLargeLineWidth(line, size) {
  return (VIEW_SIZE * getMediumWidth(size) * line.width) / STROKE_WIDTHS.medium;
}

const scalePoints = (points) => points.map((point) => [point[0] * VIEW_SIZE, point[1] * VIEW_SIZE]);

export function listPolylines(line) {
  return line.points ? [scalePoints(line.points)] : parseSvgPath(line.svgPath, VIEW_SIZE);
}

function createStrokePath(d, stroke, strokeWidth, strokeOpacity, transform) {
  return { d, stroke, strokeWidth, strokeOpacity, transform };
}

const getLineColor = (line, palette) =>
  line.isInner ? palette.paper : palette.pencils[line.color];

export function renderPlainLine(line, size, palette) {
  const color = getLineColor(line, palette);
  return [createStrokePath(line.svgPath, color, getSmallLineWidth(line, size), 0.88, UNIT_MATRIX)];
}

/** Returns two passes over the stored path, which is not parsed. */
export function renderDoubleLine(line, size, palette, isPrint) {
  // A second pass would blur fine lines, such as lettering.
  if (line.isInner || line.width < STROKE_WIDTHS.medium)
    return renderPlainLine(line, size, palette);
  const color = getLineColor(line, palette);
  const width = getSmallLineWidth(line, size);
  return [
    createStrokePath(line.svgPath, color, width * 0.78, 0.8, UNIT_MATRIX),
    {
      ...createStrokePath(line.svgPath, color, width * 0.8, 0.62, SECOND_PASS_MATRIX),
      strokeDasharray: isPrint ? undefined : SECOND_PASS_DASHES
    }
  ];
}

/** Returns a ragged band of varying width around a darker core, with the paper's grain on top. */
export function renderPressureLine(line, size, palette, isPrint) {
  const polylines = listPolylines(line);
  const color = getLineColor(line, palette);
  const width = getLargeLineWidth(line, size);
  const coreData = polylines.map((points) => createCoreLine(points, width)).join("");
  const bandData = polylines.map((points) => createPressureOutline(points, width)).join("");
  const fillOpacity = palette.isDark ? 0.8 : 0.66;
  const band = { d: bandData, fill: color, fillOpacity, fillRule: "nonzero" };
  const core = createStrokePath(coreData, color, width * 0.5, 0.6);
  if (isPrint) return [band, core];

  const speckWidth = Math.max(MIN_SPECK_WIDTH, width * 0.2);
  const raggedEdge = createGrainPath(bandData, { color, width: speckWidth, opacity: 0.42 });
  const paths = [{ ...band, ...raggedEdge }, core];
  // Grain would break a thin line into dashes.
  if (line.width >= STROKE_WIDTHS.medium) {
    const transform = createMatrix({ x: width * 0.24, y: width * 0.2 });
    const options = { color: palette.paper, width: speckWidth * 0.83, opacity: 0.34, transform };
    paths.push(createGrainPath(bandData, options));
  }

  if (palette.isDark && color === palette.pencils.graphite) {
    // A margin of bare paper separates a light line from a bright fill.
    return [createStrokePath(coreData, palette.paper, width * 1.9, 0.75), ...paths];
  }
  if (line.points) return paths;
  const constructionLine = createStrokePath(
    coreData,
    color,
    width * 0.22,
    0.3,
    CONSTRUCTION_MATRIX
  );
  return [{ ...constructionLine, strokeDasharray: CONSTRUCTION_DASHES }, ...paths];
}

/** Returns the stroke under the finger. It has no pressure, so that a touch move stays cheap. */
export function renderLiveStroke(stroke, size, palette) {
  const color = getLineColor(stroke, palette);
  const width = getLargeLineWidth(stroke, size);
  const pathData = toPolylineData(listPolylines(stroke)[0]);
  return [
    createStrokePath(pathData, color, width, 0.66),
    createStrokePath(pathData, color, width * 0.5, 0.55)
  ];
}
