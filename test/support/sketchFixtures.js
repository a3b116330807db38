import * as fc from "fast-check";
import { STROKE_WIDTHS } from "../../constants/limits";
import { PENCIL_NAMES } from "../../constants/pencils";
import { toSvgPath } from "../../utils/sketch/svgPath";

export const YEAR_CELL_SIZE = 16;
export const MONTH_CELL_SIZE = 46;
export const DETAIL_SIZE = 300;

/** Returns a Stroke through the points given as `x, y, x, y, ...`. */
export function createTestStroke(
  coordinates,
  { color = "graphite", width = STROKE_WIDTHS.medium } = {}
) {
  const points = [];
  for (let index = 0; index < coordinates.length; index += 2) {
    points.push(coordinates.slice(index, index + 2));
  }
  return { points, width, color };
}

export const toSquarePath = (min, max) =>
  `M${min} ${min}L${max} ${min}L${max} ${max}L${min} ${max}`;

export const createSquareFill = (color, min, max) => ({ color, svgPath: toSquarePath(min, max) });

export function createTestSketch(parts) {
  return { source: "drawn", svgPath: null, strokes: null, fills: [], ...parts };
}

/** Returns every `[x, y]` in absolute path data, control points included. */
export function listPathPoints(pathData) {
  return pathData.split(/[A-Z]/).flatMap((command) => {
    const numbers = (command.match(/-?[\d.]+/g) ?? []).map(Number);
    return createTestStroke(numbers).points;
  });
}

const coordinate = fc.nat(1000).map((thousandths) => thousandths / 1000);
const color = fc.constantFrom(...PENCIL_NAMES);
const createPolylineArbitrary = (minLength) =>
  fc.array(fc.tuple(coordinate, coordinate), { minLength, maxLength: 8 });

export const sketchArbitrary = fc.record({
  svgPath: fc.option(createPolylineArbitrary(1).map(toSvgPath)),
  strokes: fc.array(
    fc.record({
      points: createPolylineArbitrary(1),
      width: fc.constantFrom(...Object.values(STROKE_WIDTHS)),
      color
    }),
    { minLength: 1, maxLength: 4 }
  ),
  fills: fc.array(fc.record({ color, svgPath: createPolylineArbitrary(3).map(toSvgPath) }), {
    maxLength: 2
  })
});
