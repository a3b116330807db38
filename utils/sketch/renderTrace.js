import { STROKE_WIDTHS } from "../../constants/limits.js";
import { toPolylineData } from "./curves.js";
import { getSmallLineWidth, listPolylines } from "./renderLine.js";
import { createTiltMatrix, getSketchParts } from "./renderSketch.js";
import { VIEW_SIZE } from "./viewBox.js";

/** Returns the centre lines of a sketch as one thin path of M and L commands, in drawing order. */
export function renderTrace(sketch, size, palette, date) {
  const polylines = getSketchParts(sketch, size).lines.flatMap(listPolylines);
  return {
    d: polylines.map(toPolylineData).join(""),
    stroke: palette.pencils.graphite,
    strokeWidth: VIEW_SIZE * getSmallLineWidth({ width: STROKE_WIDTHS.thin }, size),
    strokeOpacity: 0.8,
    transform: date ? createTiltMatrix(sketch, date) : undefined
  };
}
