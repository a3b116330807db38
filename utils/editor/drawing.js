// A drawing is the content of the canvas: a Sketch without `createdAt`, whose `strokes` is always
// an array. Its `id` is that of the sketch it was copied from, and null after any edit, so that
// an edit never reaches the other days that share that sketch.
import { MIN_STROKE_POINT_COUNT } from "../../constants/limits";
import { getLibrarySketch } from "../sketch/library";
import { normalizeLabel } from "../text/entryText";

export const BLANK_DRAWING = {
  id: null,
  source: "drawn",
  label: "",
  svgPath: null,
  strokes: [],
  fills: []
};

export function createDrawing({ id, source, label, svgPath, strokes, fills }) {
  return {
    id,
    // A word sketch keeps its source under added strokes, so that exports credit it.
    source: source === "generated" ? "generated" : "drawn",
    label,
    svgPath,
    strokes: strokes ?? [],
    fills
  };
}

export function editDrawing(drawing, changes) {
  const editedDrawing = { ...drawing, ...changes, id: null };
  return editedDrawing.svgPath === null ? { ...editedDrawing, source: "drawn" } : editedDrawing;
}

export function isBlankDrawing({ svgPath, strokes, fills }) {
  return svgPath === null && strokes.length === 0 && fills.length === 0;
}

/** Dots and fills alone cannot be saved. */
export function isCompleteDrawing({ svgPath, strokes }) {
  return svgPath !== null || strokes.some(({ points }) => points.length >= MIN_STROKE_POINT_COUNT);
}

/** Returns the Sketch of a complete drawing. `name` null keeps its label. */
export function toSketch(drawing, name) {
  const label = name === null ? drawing.label : normalizeLabel(name);
  const id = label === drawing.label ? drawing.id : null;
  const strokes = drawing.strokes.length > 0 ? drawing.strokes : null;
  return getLibrarySketch(id) ?? { ...drawing, id, label, strokes };
}
