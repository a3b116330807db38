import {
  areaPaths,
  booleanOpWithPolyTree,
  ClipType,
  EndType,
  FillRule,
  inflatePaths,
  JoinType,
  pointInPolygon,
  PointInPolygonResult,
  PolyTree64
} from "clipper2-ts";
import { getBounds } from "../../src/pencil/geometry.js";
import { CLIPPER_SCALE, fromClipperPaths, toClipperPaths } from "../../src/pencil/polygons.js";
import { simplifyPolylines } from "../art/simplify-polylines.js";

// Lengths are fractions of the drawing's longer side. Gaps below twice LINE_RADIUS are closed.
const LINE_RADIUS = 0.012;
const TOLERANCE = 0.001;
const MITER_LIMIT = 3;

const listChildren = (node) => Array.from({ length: node.count }, (_, index) => node.child(index));

/** Returns each hole below `node` as its ring followed by the rings of the islands in it. */
function listHoles(node) {
  const children = listChildren(node);
  const holes = children.flatMap(listHoles);
  return node.isHole ? [[node, ...children].map(({ polygon }) => polygon), ...holes] : holes;
}

/** Returns the area of a polygon whose holes wind opposite to its outer rings. */
export function getArea(polygon) {
  return Math.abs(areaPaths(toClipperPaths(polygon))) / CLIPPER_SCALE ** 2;
}

/** Returns a function that tests whether an [x, y] point is in `polygon`. */
export function createHitTest(polygon) {
  const paths = toClipperPaths(polygon);
  return (point) => {
    const [[clipperPoint]] = toClipperPaths([[point]]);
    const isInRing = (path) =>
      pointInPolygon(clipperPoint, path) !== PointInPolygonResult.IsOutside;
    return paths.filter(isInRing).length % 2 === 1;
  };
}

/**
 * Returns the polygons that `polylines` enclose, largest first. They are the holes of the
 * thickened lines, grown back to the center lines.
 */
export function findRegions(polylines) {
  const { width, height } = getBounds(polylines);
  const size = Math.max(width, height) * CLIPPER_SCALE;
  const radius = LINE_RADIUS * size;
  const tolerance = TOLERANCE * size;
  const inflate = (paths, delta, joinType, endType) =>
    inflatePaths(paths, delta, joinType, endType, MITER_LIMIT, tolerance);

  const lines = toClipperPaths(simplifyPolylines(polylines, tolerance / CLIPPER_SCALE));
  const thickLines = inflate(lines, radius, JoinType.Round, EndType.Round);
  const tree = new PolyTree64();
  booleanOpWithPolyTree(ClipType.Union, thickLines, null, tree, FillRule.NonZero);
  return listHoles(tree)
    .map((hole) => inflate(hole, radius + tolerance, JoinType.Miter, EndType.Polygon))
    .map(fromClipperPaths)
    .map((polygon) => ({ polygon, area: getArea(polygon) }))
    .sort((first, second) => second.area - first.area)
    .map(({ polygon }) => polygon);
}
