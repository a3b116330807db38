// Many medium sketches in one Svg root. Each looks as renderSketch draws it alone, but fills of the
// same colour share a path.
import { addToLayers } from "./layers.js";
import { listVisibleFills } from "./palette.js";
import { hashText } from "./random.js";
import { createHatchedData, getHatchedStyle } from "./renderFill.js";
import { createTiltMatrix, getSketchParts, renderLines } from "./renderSketch.js";
import { VIEW_SIZE, multiplyMatrices, transformPath } from "./viewBox.js";

// Grid units are coarser than those of the view box, because short numbers format faster.
const UNIT_COUNT = 200;
const SCALE = UNIT_COUNT / VIEW_SIZE;

/**
 * Returns `{ fillPaths, linePaths }` in points for `cells` of `{ sketch, date, left, top, testID }`.
 * A cell's first line has its `testID`.
 */
export function renderHatchedGrid(cells, size, palette) {
  const unitSize = size / UNIT_COUNT;
  const unitsToPoints = [unitSize, 0, 0, unitSize, 0, 0];
  const fillLayers = [];
  const linePaths = [];

  for (const { sketch, date, left, top, testID } of cells) {
    const parts = getSketchParts(sketch, size);
    const placement = [SCALE, 0, 0, SCALE, left / unitSize, top / unitSize];
    const matrix = multiplyMatrices(placement, createTiltMatrix(sketch, date));
    const seed = hashText(date);
    addToLayers(fillLayers, listVisibleFills(parts.fills, palette), (fill) =>
      createHatchedData(fill, size, palette, seed, matrix)
    );

    const lineMatrix = multiplyMatrices(unitsToPoints, matrix);
    const paths = renderLines(parts, size, palette).map((path) => transformPath(path, lineMatrix));
    if (paths.length > 0) paths[0].testID = testID;
    linePaths.push(...paths);
  }

  const fillPaths = fillLayers.map(({ color, pathData }) => {
    const style = getHatchedStyle(color, size, palette);
    return {
      ...style,
      d: pathData,
      strokeWidth: style.strokeWidth * SCALE,
      transform: unitsToPoints
    };
  });
  return { fillPaths, linePaths };
}
