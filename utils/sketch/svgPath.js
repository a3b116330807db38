import { MAX_SVG_PATH_LENGTH } from "../../constants/limits.js";

const COORDINATE = String.raw`(?:0(?:\.\d{1,20})?|1(?:\.0{1,20})?|\.\d{1,20})`;
// The repetition is bounded, because each one takes space on the backtracking stack.
const COMMANDS = new RegExp(`(?:[ML] ?${COORDINATE}[ ,]${COORDINATE} ?){1,32}`, "g");
// A subpath with fewer than three points.
const DEGENERATE_RING = /M[^ML]*(?:L[^ML]*)?(?:M|$)/;

/**
 * Accepts only absolute M and L commands in the unit square. react-native-svg crashes natively on
 * Android on a malformed path, so every path is checked before it is stored or rendered.
 */
export function isValidSvgPath(value) {
  return (
    typeof value === "string" &&
    value.length <= MAX_SVG_PATH_LENGTH &&
    value.startsWith("M") &&
    value.includes("L") &&
    value.replace(COMMANDS, "") === ""
  );
}

/** Accepts a path whose subpaths are rings of at least three points. Rings close without a Z. */
export function isValidFillPath(value) {
  return isValidSvgPath(value) && !DEGENERATE_RING.test(value);
}

/** Returns each subpath of a valid path as the texts of its coordinates: x, y, x, y and so on. */
export function splitSvgPath(svgPath) {
  // Not a regular expression, which phones interpret.
  return svgPath
    .replaceAll("L", " ")
    .replaceAll(",", " ")
    .split("M")
    .slice(1)
    .map((subpath) => subpath.split(" ").filter(Boolean));
}

/** Returns the subpaths of a valid path as arrays of `[x, y]`, multiplied by `scale`. */
export function parseSvgPath(svgPath, scale = 1) {
  return splitSvgPath(svgPath).map((coordinates) => {
    const points = [];
    for (let index = 0; index < coordinates.length; index += 2) {
      points.push([
        Number.parseFloat(coordinates[index]) * scale,
        Number.parseFloat(coordinates[index + 1]) * scale
      ]);
    }
    return points;
  });
}

/** Converts a polyline to a path. A single point becomes a zero-length line, drawn as a dot. */
export function toSvgPath(points) {
  return `M${(points.length === 1 ? [points[0], points[0]] : points).join("L")}`;
}

/** Returns the commands of `svgPath` that start in its leading `fraction`, and at least one. */
export function truncateSvgPath(svgPath, fraction) {
  "worklet";
  const endIndex = svgPath.indexOf("L", svgPath.length * fraction);
  return endIndex === -1 ? svgPath : svgPath.slice(0, endIndex);
}
