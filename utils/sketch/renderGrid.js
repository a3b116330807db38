// Many small sketches in one Svg root, in which parts of the same colour share a path.
import { WHITE } from "../../constants/pencils.js";
import { UNIT_COUNT, getGridData, isMainLine } from "./gridData.js";
import { addToLayers } from "./layers.js";
import { listVisibleFills } from "./palette.js";
import { renderPlainLine } from "./renderLine.js";
import { getSketchParts } from "./renderSketch.js";

// White is painted only on dark paper, where it would hide the light lines of a face.
const WHITE_OPACITY = 0.4;

/** Returns `{ fillPaths, linePaths }` in points for `cells` of `{ sketch, left, top, testID }`. */
export function renderGrid(cells, size, palette) {
  const unitSize = size / UNIT_COUNT;
  const fillLayers = [];
  const linesByColor = new Map();
  const mainLinePaths = [];

  for (const { sketch, left, top, testID } of cells) {
    const { lines, fills } = getSketchParts(sketch, size);
    const origin = `M${Math.round(left / unitSize)} ${Math.round(top / unitSize)}`;
    addToLayers(fillLayers, listVisibleFills(fills, palette), (fill) => origin + getGridData(fill));
    if (lines.length === 0) continue;
    let svgPath = "";
    for (const line of lines) {
      if (isMainLine(line, lines)) {
        svgPath += line.svgPath;
      } else {
        if (!linesByColor.has(line.color)) linesByColor.set(line.color, { ...line, svgPath: "" });
        linesByColor.get(line.color).svgPath += origin + getGridData(line);
      }
    }
    const [path] = renderPlainLine(lines.at(-1), size, palette);
    mainLinePaths.push({ ...path, d: svgPath, transform: [size, 0, 0, size, left, top], testID });
  }

  const transform = [unitSize, 0, 0, unitSize, 0, 0];
  const sharedLinePaths = [...linesByColor.values()]
    .flatMap((line) => renderPlainLine(line, size, palette))
    .map((path) => ({ ...path, strokeWidth: path.strokeWidth * UNIT_COUNT, transform }));
  return {
    fillPaths: fillLayers.map(({ color, pathData }) => ({
      d: pathData,
      fill: palette.tones[color].flat,
      fillOpacity: color === WHITE ? WHITE_OPACITY : 1,
      transform
    })),
    linePaths: [...sharedLinePaths, ...mainLinePaths]
  };
}
