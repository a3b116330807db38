// The levels of detail of a line. A line is a Stroke, or a thumbnail's `{ color, width, svgPath }`.
import { STROKE_WIDTHS } from "../../constants/limits.js";
import { toCurveData, toPolylineData } from "./curves.js";
import { createGrainPath } from "./grain.js";
import { createPressureOutline } from "./pressure.js";
import { parseSvgPath } from "./svgPath.js";
import { UNIT_MATRIX, VIEW_SIZE, createMatrix, multiplyMatrices } from "./viewBox.js";

// The second pass drifts on and off the first, which reads as changing pressure.
const SECOND_PASS_MATRIX = multiplyMatrices(
  createMatrix({ degrees: 0.9, x: 3, y: 4 }),
  UNIT_MATRIX
);
const SECOND_PASS_DASHES = [0.23, 0.035, 0.06, 0.03, 0.34, 0.11, 0.02, 0.04];
const CONSTRUCTION_MATRIX = createMatrix({ degrees: 1.1, scale: 1.012 });
const CONSTRUCTION_DASHES = [0, 90, 310, 140, 190, 60];

/** Returns a medium line's width as a fraction of `size`: 1 pt in a month cell, 3.4 pt at 300. */
const getMediumWidth = (size) => 0.083 * size ** -0.35;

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

export function renderPlainLine(line, size, palette) {
  const color = palette.pencils[line.color];
  return [createStrokePath(line.svgPath, color, getSmallLineWidth(line, size), 0.88, UNIT_MATRIX)];
}

/** Returns two passes over the stored path, which is not parsed. */
export function renderDoubleLine(line, size, palette, isPrint) {
  const { svgPath } = line;
  const color = palette.pencils[line.color];
  const width = getSmallLineWidth(line, size);
  if (palette.isDark) {
    // A margin of bare paper separates a light line from a light fill.
    return [
      createStrokePath(svgPath, palette.paper, width * 2.1, 0.8, UNIT_MATRIX),
      createStrokePath(svgPath, color, width * 0.85, 0.95, UNIT_MATRIX)
    ];
  }
  return [
    createStrokePath(svgPath, color, width * 0.82, 0.8, UNIT_MATRIX),
    {
      ...createStrokePath(svgPath, color, width * 0.72, 0.6, SECOND_PASS_MATRIX),
      strokeDasharray: isPrint ? undefined : SECOND_PASS_DASHES
    }
  ];
}

function createLineGrain(pathData, width, palette) {
  return createGrainPath(pathData, {
    color: palette.paper,
    width: Math.min(4, width * 0.28),
    opacity: 0.45,
    transform: createMatrix({ x: width * 0.16, y: -width * 0.12 })
  });
}

/** Returns a soft band of varying width around a darker core, with the paper's grain on top. */
export function renderPressureLine(line, size, palette, isPrint) {
  const polylines = listPolylines(line);
  const color = palette.pencils[line.color ?? "graphite"];
  const width = getLargeLineWidth(line, size);
  const centerData = polylines.map(toCurveData).join("");
  const outlineData = polylines.map((points) => createPressureOutline(points, width)).join("");
  const isOutline = !line.points;

  const paths = [];
  if (palette.isDark) paths.push(createStrokePath(centerData, palette.paper, width * 1.9, 0.7));
  paths.push(
    { d: outlineData, fill: color, fillOpacity: 0.68, fillRule: "nonzero" },
    createStrokePath(centerData, color, width * 0.55, 0.7)
  );
  if (isPrint) return paths;

  if (isOutline) {
    paths.push(
      {
        ...createStrokePath(centerData, color, width * 0.24, 0.3, CONSTRUCTION_MATRIX),
        strokeDasharray: CONSTRUCTION_DASHES
      },
      ...[1, -1].map((side) =>
        createGrainPath(centerData, {
          color,
          width: width * 0.34,
          opacity: 0.5,
          spacing: 0.8 + side * 0.13,
          transform: createMatrix({ x: side * width * 0.34, y: side * width * 0.36 })
        })
      )
    );
  }
  return [...paths, createLineGrain(centerData, width, palette)];
}

/** Returns the stroke under the finger. It has no pressure, so that a touch move stays cheap. */
export function renderLiveStroke(stroke, size, palette) {
  const width = getLargeLineWidth(stroke, size);
  const pathData = toPolylineData(scalePoints([stroke.points[0], ...stroke.points]));
  return [
    createStrokePath(pathData, palette.pencils[stroke.color], width, 0.82),
    createLineGrain(pathData, width, palette)
  ];
}
