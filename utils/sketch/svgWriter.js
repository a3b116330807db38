// Writes rendered paths as SVG text, for the book, the icons and contact sheets.
import { ROOT_PROPS, renderSketch } from "./renderSketch.js";
import { VIEW_BOX } from "./viewBox.js";

const formatNumber = (value) => String(Number(value.toFixed(4)));

function formatValue(name, value) {
  if (typeof value === "string") return value;
  const numbers = [value].flat().map(formatNumber).join(" ");
  return name === "transform" ? `matrix(${numbers})` : numbers;
}

const toAttributeName = (propName) => propName.replace(/[A-Z]/g, "-$&").toLowerCase();

export function writeAttributes(props) {
  return Object.entries(props)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${toAttributeName(name)}="${formatValue(name, value)}"`)
    .join(" ");
}

/** Returns an svg element of `paths`. `frame` holds its `width` and `height`, and `x` and `y` if any. */
export function writeSvg(paths, viewBox, frame) {
  const content = paths.map((path) => `<path ${writeAttributes(path)}/>`).join("");
  const attributes = writeAttributes({ ...frame, ...ROOT_PROPS });
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}" ${attributes}>${content}</svg>`;
}

/**
 * Returns an svg element for a valid Sketch or thumbnail. `x` and `y` position it inside another svg
 * element. The other options are those of renderSketch.
 */
export function writeSketchSvg(sketch, size, palette, { x, y, ...options } = {}) {
  const { fillPaths, linePaths } = renderSketch(sketch, size, palette, options);
  return writeSvg([...fillPaths, ...linePaths], VIEW_BOX, { x, y, width: size, height: size });
}
