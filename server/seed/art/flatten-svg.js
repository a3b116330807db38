import { parse } from "svg-parser";
import { flattenPath } from "../../src/pencil/flatten-path.js";

const NON_RENDERED_TAGS = new Set(["defs", "clipPath", "mask", "symbol"]);

function toEllipsePathData({ cx = 0, cy = 0, rx, ry }) {
  const arc = `A${rx} ${ry} 0 0 0`;
  return `M${cx} ${cy - ry}${arc} ${cx} ${cy + ry}${arc} ${cx} ${cy - ry}Z`;
}

function toRectanglePathData({ x = 0, y = 0, width, height, rx, ry }) {
  const radiusX = Math.min(rx ?? ry ?? 0, width / 2);
  const radiusY = Math.min(ry ?? rx ?? 0, height / 2);
  const right = x + width;
  const bottom = y + height;
  const arc = `A${radiusX} ${radiusY} 0 0 1`;
  return (
    `M${x + radiusX} ${y}H${right - radiusX}${arc} ${right} ${y + radiusY}` +
    `V${bottom - radiusY}${arc} ${right - radiusX} ${bottom}` +
    `H${x + radiusX}${arc} ${x} ${bottom - radiusY}V${y + radiusY}${arc} ${x + radiusX} ${y}Z`
  );
}

const PATH_CONVERTERS_BY_TAG = {
  path: ({ d }) => d,
  circle: ({ cx, cy, r }) => toEllipsePathData({ cx, cy, rx: r, ry: r }),
  ellipse: toEllipsePathData,
  rect: toRectanglePathData,
  line: ({ x1 = 0, y1 = 0, x2 = 0, y2 = 0 }) => `M${x1} ${y1}L${x2} ${y2}`,
  polyline: ({ points }) => `M${points}`,
  polygon: ({ points }) => `M${points}Z`
};

/** svg-parser leaves numbers such as ".5" as strings, which `+` would concatenate. */
function parseNumericAttributes(properties) {
  return Object.fromEntries(
    Object.entries(properties).map(([name, value]) => [
      name,
      Number.isNaN(Number(value)) ? value : Number(value)
    ])
  );
}

function listNodeShapes({ tagName, properties = {}, children = [] }, parent) {
  if (NON_RENDERED_TAGS.has(tagName)) return [];
  const transform = `${parent.transform} ${properties.transform ?? ""}`.trim();
  const fill = properties.fill ?? parent.fill;
  const toPathData = PATH_CONVERTERS_BY_TAG[tagName];
  if (toPathData) {
    const polylines = flattenPath(toPathData(parseNumericAttributes(properties)), transform);
    return [{ polylines, fill, layerId: parent.layerId }];
  }
  const layerId = parent.layerId ?? (tagName === "g" ? properties.id : undefined);
  return children.flatMap((child) => listNodeShapes(child, { transform, fill, layerId }));
}

/**
 * Returns the shapes of an SVG document in paint order, as {polylines, fill, layerId}. `layerId`
 * is the id of the outermost group that has one.
 */
export function listShapes(svgText) {
  return listNodeShapes(parse(svgText), { transform: "" });
}

/** Converts the shapes of an SVG document to polylines of [x, y] points, ignoring paint. */
export function flattenSvg(svgText) {
  return listShapes(svgText).flatMap(({ polylines }) => polylines);
}
