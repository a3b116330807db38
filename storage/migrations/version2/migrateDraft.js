import { GRAPHITE } from "../../../constants/pencils";

/** Converts the fields of a version 1 draft, whose `strokes` is an array of objects. */
export function migrateDraft({ strokes, selection, ...draft }) {
  const isDrawingSelected = selection?.type === "drawn";
  return {
    ...draft,
    mood: null,
    selection: isDrawingSelected ? null : selection,
    drawing: {
      id: null,
      source: "drawn",
      label: "",
      svgPath: null,
      strokes: strokes.map((stroke) => ({ ...stroke, color: GRAPHITE })),
      fills: []
    },
    drawingName: null,
    isDrawingSelected
  };
}
