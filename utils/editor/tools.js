import * as v from "valibot";
import { MAX_STROKE_COUNT, STROKE_WIDTHS } from "../../constants/limits";
import { GRAPHITE } from "../../constants/pencils";
import { fillsSchema } from "../diary/schemas";
import { editDrawing } from "./drawing";
import { findTouchedLines, listLines, removeLines } from "./lines";
import { clipToCanvas, createStroke } from "./strokes";

/** `mode` is "pencil", "fill" or "eraser". */
export const DEFAULT_TOOL = { mode: "pencil", color: GRAPHITE, width: STROKE_WIDTHS.medium };

// Clipper is large, so it is evaluated on first use and not when the editor opens.
const loadRegions = () => require("./regions");

function applyPencil(drawing, points, { width, color }) {
  const newStrokes = clipToCanvas(points).map((part) => createStroke(part, width, color));
  const strokes = [...drawing.strokes, ...newStrokes];
  if (strokes.length > MAX_STROKE_COUNT) return { drawing, errorCode: "stroke_limit" };
  return { drawing: editDrawing(drawing, { strokes }) };
}

function applyFill(drawing, points, { color }) {
  const { addFill, findRegionPath } = loadRegions();
  const [[point]] = clipToCanvas(points);
  const svgPath = findRegionPath(listLines(drawing), point);
  if (!svgPath) return { drawing, errorCode: "not_enclosed" };

  const fills = addFill(drawing.fills, { color, svgPath }, point);
  if (!v.is(fillsSchema, fills)) return { drawing, errorCode: "fill_limit" };
  return { drawing: editDrawing(drawing, { fills }) };
}

/** A gesture that touches a line keeps the fill under that line. */
function applyEraser(drawing, points) {
  const lineIndexes = findTouchedLines(drawing, points);
  if (lineIndexes.length > 0) return { drawing: removeLines(drawing, lineIndexes) };

  for (const point of points) {
    const fills = loadRegions().removeRegion(drawing.fills, point);
    if (fills !== drawing.fills) return { drawing: editDrawing(drawing, { fills }) };
  }
  return { drawing };
}

const TOOL_FUNCTIONS = { pencil: applyPencil, fill: applyFill, eraser: applyEraser };

/**
 * Applies one gesture through `points`. Returns `{ drawing, errorCode }`, with the same `drawing`
 * if nothing changed. `errorCode` is "stroke_limit", "fill_limit", "not_enclosed" or undefined.
 */
export function applyTool(drawing, points, tool) {
  if (clipToCanvas(points).length === 0) return { drawing };
  return TOOL_FUNCTIONS[tool.mode](drawing, points, tool);
}
