// A thumbnail is `{ lines: [{ color, width, svgPath }], fills: [{ color, svgPath }] }`: a sketch
// reduced to a bounded number of points, for sizes up to about 80 pt.
import { MAX_STROKE_WIDTH, MIN_STROKE_WIDTH, STROKE_WIDTHS } from "../../constants/limits.js";
import { FILL_COLOR_NAMES, GRAPHITE, PENCIL_NAMES } from "../../constants/pencils.js";
import { memoizeByKey } from "../common/memoizeByKey.js";
import { getBounds, getPolylineLength, simplifyPolyline } from "./geometry.js";
import { isValidGridData } from "./gridData.js";
import { isValidFillPath, isValidSvgPath, parseSvgPath, toSvgPath } from "./svgPath.js";

const MAX_LINE_POINT_COUNT = 400;
const MAX_FILL_POINT_COUNT = 160;
const MIN_TOLERANCE = 0.003;
const MAX_TOLERANCE = 0.048;
// The fraction of the square that a library drawing spans.
const TARGET_EXTENT = 0.8;
const MAX_SCALE = 5;
// An outline in which no polyline is taller than this is treated as lettering. It is enlarged to
// LETTERING_EXTENT and drawn thin, so that its letters stay open.
const MAX_LETTER_HEIGHT = 0.33;
const LETTERING_EXTENT = 0.98;

/** Returns a function that centres the points of `polylines` and enlarges them to `targetExtent`. */
function createFitTransform(polylines, targetExtent) {
  const { minX, minY, maxX, maxY } = getBounds(polylines);
  const extent = Math.max(maxX - minX, maxY - minY);
  const scale = Math.min(MAX_SCALE, Math.max(1, targetExtent / extent));
  const offsetX = 0.5 - (scale * (minX + maxX)) / 2;
  const offsetY = 0.5 - (scale * (minY + maxY)) / 2;
  return (point) => [point[0] * scale + offsetX, point[1] * scale + offsetY];
}

const countPoints = (shapes) => shapes.reduce((count, shape) => count + shape.points.length, 0);

/** Simplifies `shapes` until they have `maxPointCount` points in all, or up to MAX_TOLERANCE. */
function simplifyShapes(shapes, maxPointCount, tolerance = MIN_TOLERANCE) {
  const simplified = shapes.map((shape) => ({
    ...shape,
    points: simplifyPolyline(shape.points, tolerance)
  }));
  const excessRatio = countPoints(simplified) / maxPointCount;
  if (excessRatio <= 1 || tolerance === MAX_TOLERANCE) return simplified;
  const nextTolerance = Math.min(MAX_TOLERANCE, tolerance * Math.max(2, excessRatio));
  return simplifyShapes(simplified, maxPointCount, nextTolerance);
}

/** Simplifies `shapes` to `maxPointCount` points in all. If that fails, drops the shortest shapes. */
function reduceShapes(shapes, maxPointCount) {
  const reduced = simplifyShapes(shapes, maxPointCount);
  if (countPoints(reduced) <= maxPointCount) return reduced;

  let remainingCount = maxPointCount;
  const keptShapes = [];
  const longestFirst = reduced
    .map((shape, index) => ({ ...shape, index, length: getPolylineLength(shape.points) }))
    .sort((first, second) => second.length - first.length);
  for (const shape of longestFirst) {
    const points = shape.points.slice(0, maxPointCount);
    if (points.length > remainingCount) continue;
    remainingCount -= points.length;
    keptShapes.push({ ...shape, points });
  }
  return keptShapes.sort((first, second) => first.index - second.index);
}

const formatThousandths = memoizeByKey((count) => String(count / 1000).replace("0.", "."));
const formatCoordinate = (value) => formatThousandths(Math.round(value * 1000));
const formatPoint = (point) => `${formatCoordinate(point[0])},${formatCoordinate(point[1])}`;
const formatPolyline = (points) => toSvgPath(points.map(formatPoint));

function getNearestWidth(width) {
  return Object.values(STROKE_WIDTHS).reduce((nearest, candidate) =>
    Math.abs(candidate - width) < Math.abs(nearest - width) ? candidate : nearest
  );
}

function toLines(strokes, maxPointCount) {
  const linesByStyle = new Map();
  for (const stroke of reduceShapes(strokes, maxPointCount)) {
    const width = getNearestWidth(stroke.width);
    const style = `${stroke.color} ${width}`;
    if (!linesByStyle.has(style))
      linesByStyle.set(style, { color: stroke.color, width, svgPath: "" });
    linesByStyle.get(style).svgPath += formatPolyline(stroke.points);
  }
  // Grouping loses the order of the strokes. Graphite goes last, so that colouring never hides it.
  const lines = [...linesByStyle.values()];
  const isGraphite = (line) => line.color === GRAPHITE;
  return [...lines.filter((line) => !isGraphite(line)), ...lines.filter(isGraphite)];
}

function toFills(rings, maxPointCount) {
  const fillsByIndex = new Map();
  for (const { fillIndex, color, points } of reduceShapes(rings, maxPointCount)) {
    if (points.length < 3) continue;
    if (!fillsByIndex.has(fillIndex)) fillsByIndex.set(fillIndex, { color, svgPath: "" });
    fillsByIndex.get(fillIndex).svgPath += formatPolyline(points);
  }
  return [...fillsByIndex.values()];
}

function isLetterSized(points) {
  const { minY, maxY } = getBounds([points]);
  return maxY - minY <= MAX_LETTER_HEIGHT;
}

/** Returns the thumbnail of a valid Sketch, centred and enlarged if the drawing is small. */
export function createThumbnail(sketch, { pointCountScale = 1 } = {}) {
  const outline = parseSvgPath(sketch.svgPath ?? "");
  const isLettering = outline.length > 0 && outline.every(isLetterSized);
  const outlineStrokes = outline.map((points) => ({
    points,
    width: isLettering ? STROKE_WIDTHS.thin : STROKE_WIDTHS.medium,
    color: GRAPHITE
  }));
  const strokes = [...outlineStrokes, ...(sketch.strokes ?? [])];
  const rings = sketch.fills.flatMap(({ color, svgPath }, fillIndex) =>
    parseSvgPath(svgPath).map((points) => ({ fillIndex, color, points }))
  );
  const fitPoint = createFitTransform(
    [...strokes, ...rings].map((shape) => shape.points),
    isLettering ? LETTERING_EXTENT : TARGET_EXTENT
  );
  const fitShape = (shape) => ({ ...shape, points: shape.points.map(fitPoint) });
  return {
    lines: toLines(strokes.map(fitShape), MAX_LINE_POINT_COUNT * pointCountScale),
    fills: toFills(rings.map(fitShape), MAX_FILL_POINT_COUNT * pointCountScale)
  };
}

function isValidLine(line) {
  return (
    PENCIL_NAMES.includes(line?.color) &&
    typeof line.width === "number" &&
    line.width >= MIN_STROKE_WIDTH &&
    line.width <= MAX_STROKE_WIDTH &&
    isValidSvgPath(line.svgPath)
  );
}

export function isValidFill(fill) {
  return FILL_COLOR_NAMES.includes(fill?.color) && isValidFillPath(fill.svgPath);
}

/** Checks everything that the renderer relies on, without parsing coordinates. */
export function isValidThumbnail(value) {
  return (
    Array.isArray(value?.lines) &&
    Array.isArray(value.fills) &&
    value.lines.every(isValidLine) &&
    value.fills.every(isValidFill) &&
    [...value.lines, ...value.fills].every(({ gridData = "" }) => isValidGridData(gridData))
  );
}
