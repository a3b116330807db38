import { parse } from "svg-parser";
import svgpath from "svgpath";

const CURVE_SEGMENT_COUNT = 16;
const NON_RENDERED_TAGS = new Set(["defs", "clipPath", "mask", "symbol"]);

function describeEllipse({ cx = 0, cy = 0, rx, ry }) {
  const arc = `A${rx} ${ry} 0 0 0`;
  return `M${cx} ${cy - ry}${arc} ${cx} ${cy + ry}${arc} ${cx} ${cy - ry}Z`;
}

function describeRectangle({ x = 0, y = 0, width, height, rx, ry }) {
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

const PATH_DATA_BY_TAG = {
  path: ({ d }) => d,
  circle: ({ cx, cy, r }) => describeEllipse({ cx, cy, rx: r, ry: r }),
  ellipse: describeEllipse,
  rect: describeRectangle,
  line: ({ x1 = 0, y1 = 0, x2 = 0, y2 = 0 }) => `M${x1} ${y1}L${x2} ${y2}`,
  polyline: ({ points }) => `M${points}`,
  polygon: ({ points }) => `M${points}Z`
};

/** Evaluates a Bézier curve of any degree at `t` with De Casteljau's algorithm. */
function evaluateBezier(controlPoints, t) {
  if (controlPoints.length === 1) return controlPoints[0];
  const reducedPoints = controlPoints.slice(1).map(([x, y], index) => {
    const [previousX, previousY] = controlPoints[index];
    return [previousX + (x - previousX) * t, previousY + (y - previousY) * t];
  });
  return evaluateBezier(reducedPoints, t);
}

function sampleCurve(start, coordinates) {
  const controlPoints = [start];
  for (let index = 0; index < coordinates.length; index += 2) {
    controlPoints.push([coordinates[index], coordinates[index + 1]]);
  }
  return Array.from({ length: CURVE_SEGMENT_COUNT }, (_, index) =>
    evaluateBezier(controlPoints, (index + 1) / CURVE_SEGMENT_COUNT)
  );
}

/** Converts SVG path data to polylines. A closed subpath ends on its first point. */
export function flattenPath(pathData, transform = "") {
  const path = svgpath(pathData).abs().unshort().unarc().transform(transform);
  if (path.err) throw new Error(`Invalid path data "${pathData}": ${path.err}`);

  const polylines = [];
  path.iterate(([command, ...coordinates], _index, x, y) => {
    const polyline = polylines.at(-1);
    if (command === "M") polylines.push([coordinates]);
    else if (command === "L") polyline.push(coordinates);
    else if (command === "H") polyline.push([coordinates[0], y]);
    else if (command === "V") polyline.push([x, coordinates[0]]);
    else if (command === "C" || command === "Q") polyline.push(...sampleCurve([x, y], coordinates));
    else {
      polyline.push(polyline[0]);
      polylines.push([polyline[0]]);
    }
  });
  return polylines.filter((polyline) => polyline.length > 1);
}

/** svg-parser leaves numbers such as ".5" as strings, which `+` would concatenate. */
function parseNumericAttributes(properties) {
  return Object.fromEntries(
    Object.entries(properties).map(([name, value]) => [
      name,
      Number.isNaN(Number(value)) ? value : Number(value)
    ])
  );
}

function flattenNode({ tagName, properties = {}, children = [] }, parentTransform) {
  if (NON_RENDERED_TAGS.has(tagName)) return [];
  const transform = `${parentTransform} ${properties.transform ?? ""}`.trim();
  const describePath = PATH_DATA_BY_TAG[tagName];
  if (describePath) return flattenPath(describePath(parseNumericAttributes(properties)), transform);
  return children.flatMap((child) => flattenNode(child, transform));
}

/** Converts the shapes of an SVG document to polylines of [x, y] points, ignoring paint. */
export function flattenSvg(svgText) {
  return flattenNode(parse(svgText), "");
}
