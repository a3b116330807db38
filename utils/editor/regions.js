// Finds and removes the regions that fills shade. Clipper works on rings of integer `{ x, y }`
// vertices. A region is a list of rings: its outer boundary with a positive area, and its holes.
import {
  EndType,
  FillRule,
  JoinType,
  PointInPolygonResult,
  area,
  difference,
  inflatePaths,
  pointInPolygon,
  reversePath
} from "clipper2-ts";
import { getBounds, simplifyPolyline } from "../sketch/geometry";
import { parseSvgPath, toSvgPath } from "../sketch/svgPath";
import { listBoundaryLines } from "./boundaryLines";
import { findNearestPolyline } from "./lines";

const SCALE = 1000;
// Lines are inflated by this distance, which closes gaps of up to twice as much.
const LINE_RADIUS = 0.014;
const LINE_TOLERANCE = 0.004;
const REGION_TOLERANCE = 0.002;
const SLIVER_RADIUS = 0.008;
// Inflated, this line ends at the border of the canvas.
const BORDER_LINE = [
  [0, 0],
  [1, 0],
  [1, 1],
  [0, 1],
  [0, 0],
  [1, 0]
].map((corner) => corner.map((value) => (value === 0 ? -LINE_RADIUS : 1 + LINE_RADIUS)));

const toVertex = (point) => ({ x: Math.round(point[0] * SCALE), y: Math.round(point[1] * SCALE) });
const toUnit = (value) => Math.min(SCALE, Math.max(0, value)) / SCALE;
const toRing = (points) => points.map(toVertex);
const toPoints = (ring) => ring.map(({ x, y }) => [toUnit(x), toUnit(y)]);
const parseRings = (svgPath) => parseSvgPath(svgPath).map(toRing);

const containsVertex = (ring, vertex) =>
  pointInPolygon(vertex, ring) !== PointInPolygonResult.IsOutside;
const containsRing = (outerRing, ring) =>
  ring !== outerRing && ring.every((vertex) => containsVertex(outerRing, vertex));

function offsetRegion(region, distance) {
  return inflatePaths(region, distance * SCALE, JoinType.Miter, EndType.Polygon);
}

/** Returns the rings around `point`, innermost first. */
function listRingsAround(rings, point) {
  const vertex = toVertex(point);
  return rings
    .filter((ring) => containsVertex(ring, vertex))
    .sort((first, second) => Math.abs(area(first)) - Math.abs(area(second)));
}

function reachesEveryBorder(ring) {
  const { minX, minY, maxX, maxY } = getBounds([toPoints(ring)]);
  return Math.max(minX, minY, 1 - maxX, 1 - maxY) < LINE_RADIUS;
}

/** Returns the hole in the inflated lines that holds `point`, or is beside it if it is on a line. */
function findEnclosedHole(lineRings, point) {
  const holes = lineRings.filter((ring) => area(ring) < 0 && !reachesEveryBorder(ring));
  const [innermostRing] = listRingsAround(lineRings, point);
  if (area(innermostRing) < 0) return holes.find((hole) => hole === innermostRing);
  const boundaries = holes.map((hole) => toPoints([...hole, hole[0]]));
  return holes[findNearestPolyline(boundaries, point, 2 * LINE_RADIUS)];
}

/**
 * Returns the fill path of the region that `lines` enclose around `point`, or null. The border of
 * the canvas can close a region, such as the sky above a horizon, but not the open page.
 */
export function findRegionPath(lines, point) {
  const centerLines = lines.map((points) => simplifyPolyline(points, LINE_TOLERANCE));
  const lineRings = inflatePaths(
    [BORDER_LINE, ...listBoundaryLines(centerLines, point)].map(toRing),
    LINE_RADIUS * SCALE,
    JoinType.Miter,
    EndType.Square
  );
  const hole = findEnclosedHole(lineRings, point);
  if (!hole) return null;

  const islands = lineRings.filter((ring) => area(ring) > 0 && containsRing(hole, ring));
  const region = offsetRegion([hole, ...islands].map(reversePath), LINE_RADIUS);
  const polygons = region.map((ring) => simplifyPolyline(toPoints(ring), REGION_TOLERANCE));
  return (
    polygons
      .filter((points) => points.length >= 3)
      .map(toSvgPath)
      .join("") || null
  );
}

/** Splits a fill's rings into `[regionAtPoint, otherRings]`, by the even-odd rule. */
function splitFill(fill, point) {
  const rings = parseRings(fill.svgPath);
  const ringsAround = listRingsAround(rings, point);
  if (ringsAround.length % 2 === 0) return [[], rings];

  const innerRings = rings.filter((ring) => containsRing(ringsAround[0], ring));
  const holes = innerRings.filter((ring) => !innerRings.some((other) => containsRing(other, ring)));
  const region = [ringsAround[0], ...holes];
  return [region, rings.filter((ring) => !region.includes(ring))];
}

/**
 * Removes the topmost filled region at `point`, unless `shouldRemove(region)` is false. One fill can
 * hold several regions. Returns `fills` itself if nothing is removed.
 */
export function removeRegion(fills, point, shouldRemove = () => true) {
  const topFill = fills.findLast((fill) => splitFill(fill, point)[0].length > 0);
  if (!topFill) return fills;
  const [region, otherRings] = splitFill(topFill, point);
  if (!shouldRemove(region)) return fills;

  const svgPath = otherRings.map(toPoints).map(toSvgPath).join("");
  return fills
    .map((fill) => (fill === topFill ? { ...fill, svgPath } : fill))
    .filter((fill) => fill.svgPath !== "");
}

/** Adds `fill` on top. It replaces the region at `point` if it hides all of that region. */
export function addFill(fills, fill, point) {
  function isHidden(region) {
    const remainder = difference(region, parseRings(fill.svgPath), FillRule.EvenOdd);
    return offsetRegion(remainder, -SLIVER_RADIUS).length === 0;
  }
  return [...removeRegion(fills, point, isHidden), fill];
}
