// Many small sketches in one Svg root. Each Path is a native view, so parts of the same colour share
// a path across sketches.
import { WHITE } from "../../constants/pencils.js";
import { memoizeByReference } from "../common/memoizeByReference.js";
import { listVisibleFills } from "./palette.js";
import { renderPlainLine } from "./renderLine.js";
import { getSketchParts } from "./renderSketch.js";
import { splitSvgPath } from "./svgPath.js";

// A shared path has this many integer units to the side of a sketch.
const UNIT_COUNT = 100;
// White is painted only on dark paper, where it would hide the light lines of a face.
const WHITE_OPACITY = 0.4;

/** Returns a part's path in relative commands, which follow a move to the sketch's corner. */
const getRelativeData = memoizeByReference((part) => {
  let x = 0;
  let y = 0;
  const commands = [];
  for (const coordinates of splitSvgPath(part.svgPath)) {
    for (let index = 0; index < coordinates.length; index += 2) {
      const deltaX = Math.round(Number.parseFloat(coordinates[index]) * UNIT_COUNT) - x;
      const deltaY = Math.round(Number.parseFloat(coordinates[index + 1]) * UNIT_COUNT) - y;
      commands.push(`${index === 0 ? "m" : "l"}${deltaX} ${deltaY}`);
      x += deltaX;
      y += deltaY;
    }
  }
  return commands.join("");
});

/** Appends each of `parts` to a layer of its colour that lies above the layer of the part before. */
function addToLayers(layers, parts, origin) {
  let layerIndex = 0;
  for (const part of parts) {
    while (layerIndex < layers.length && layers[layerIndex].color !== part.color) layerIndex += 1;
    layers[layerIndex] ??= { color: part.color, pathData: "" };
    layers[layerIndex].pathData += origin + getRelativeData(part);
    layerIndex += 1;
  }
}

/** Returns `{ fillPaths, linePaths }` in points for `cells` of `{ sketch, left, top, testID }`. */
export function renderGrid(cells, size, palette) {
  const unitSize = size / UNIT_COUNT;
  const fillLayers = [];
  const linesByColor = new Map();
  const mainLinePaths = [];

  for (const { sketch, left, top, testID } of cells) {
    const { lines, fills } = getSketchParts(sketch, size);
    const origin = `M${Math.round(left / unitSize)} ${Math.round(top / unitSize)}`;
    addToLayers(fillLayers, listVisibleFills(fills, palette), origin);
    const mainLine = lines.at(-1);
    if (!mainLine) continue;
    // The lines in the last colour, usually all, keep their stored paths and are never parsed.
    let svgPath = "";
    for (const line of lines) {
      if (line.color === mainLine.color) {
        svgPath += line.svgPath;
      } else {
        if (!linesByColor.has(line.color)) linesByColor.set(line.color, { ...line, svgPath: "" });
        linesByColor.get(line.color).svgPath += origin + getRelativeData(line);
      }
    }
    const [path] = renderPlainLine(mainLine, size, palette);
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
