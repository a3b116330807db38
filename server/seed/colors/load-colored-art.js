import { flattenPath } from "../../src/pencil/flatten-path.js";
import { getBounds, getLength, transformPolylines } from "../../src/pencil/geometry.js";
import { WHITE } from "../../src/pencil/pencil-names.js";
import { closeRing } from "../../src/pencil/picture.js";
import { subtractFromFills, subtractPolygon, unitePolygons } from "../../src/pencil/polygons.js";
import { loadArt } from "../art/load-art.js";
import { simplifyPolylines } from "../art/simplify-polylines.js";
import { createHitTest, findRegions, getArea } from "./find-regions.js";
import { readOpenmojiLayers } from "./openmoji-layers.js";
import { DEFAULT_COLORING, PAPER } from "./read-colorings.js";

// Colorings use the view box of the source, scaled to GRID_SIZE. Lengths are in that grid.
export const GRID_SIZE = 100;
const VIEW_BOX_SIZES = {
  own: 100,
  openmoji: 72,
  iconpark: 48,
  hugeicons: 24,
  lucide: 24,
  lab: 24,
  tabler: 24
};
const TOLERANCE = 0.05;
const MIN_RING_AREA = 3;
const MIN_RING_WIDTH = 1;
// An uneven oval in the unit square.
const BACKDROP_PATH_DATA = "M.54 0C.83 0 1 .2 1 .46S.8 1 .47 1 0 .8 0 .54 .22 0 .54 0Z";
const BACKDROP_MARGIN = 4;
const MIN_BACKDROP_ASPECT_RATIO = 0.7;

function scaleToGrid(polylines, artId) {
  const scale = GRID_SIZE / VIEW_BOX_SIZES[artId.split(":")[0]];
  return simplifyPolylines(transformPolylines(polylines, { scale }), TOLERANCE);
}

/** Returns the lines of `artId` in the grid of its coloring. */
export function loadGridLines(artId) {
  return scaleToGrid(loadArt(artId), artId);
}

export function findBorderedRegions(polylines, borderPathData) {
  return findRegions([...polylines, ...flattenPath(borderPathData)]);
}

/** Returns a patch behind the drawing, without the regions that the drawing encloses. */
function createBackdrop(polylines, regions) {
  const bounds = getBounds(polylines);
  const minSide = Math.max(bounds.width, bounds.height) * MIN_BACKDROP_ASPECT_RATIO;
  const width = Math.max(bounds.width, minSide) + 2 * BACKDROP_MARGIN;
  const height = Math.max(bounds.height, minSide) + 2 * BACKDROP_MARGIN;
  const left = bounds.left + (bounds.width - width) / 2;
  const top = bounds.top + (bounds.height - height) / 2;
  const oval = flattenPath(BACKDROP_PATH_DATA, `matrix(${width} 0 0 ${height} ${left} ${top})`);
  return regions.reduce(subtractPolygon, oval);
}

function listSourceLayers(artId, { rules }) {
  const [source, name] = artId.split(":");
  if (source !== "openmoji") return [];
  const replacements = new Map(
    rules.flatMap(({ colors, sourceColors }) => sourceColors.map((color) => [color, colors]))
  );
  return readOpenmojiLayers(name, replacements).map(({ colors, rings }) => ({
    colors,
    rings: scaleToGrid(rings, artId)
  }));
}

/** Returns the {colors, rings} to paint, in order: backdrop, source colors, shapes, regions. */
function listLayers(artId, polylines, coloring) {
  const { location, rules, borderPathData } = coloring;
  const needsRegions = rules.some(({ points, hasBackdrop }) => points.length > 0 || hasBackdrop);
  const regions = needsRegions ? findBorderedRegions(polylines, borderPathData) : [];
  const hitTests = regions.map(createHitTest);
  const getRegion = (point) => {
    // Neighbors overlap a little under their shared line, where the smaller one has priority.
    const index = hitTests.findLastIndex((containsPoint) => containsPoint(point));
    if (index < 0) throw new Error(`${location}: no region of ${artId} contains ${point}`);
    return regions[index];
  };
  return [
    ...rules
      .filter(({ hasBackdrop }) => hasBackdrop)
      .map(({ colors }) => ({ colors, rings: createBackdrop(polylines, regions) })),
    ...listSourceLayers(artId, coloring),
    ...rules.flatMap(({ colors, shapes }) => shapes.map((ring) => ({ colors, rings: [ring] }))),
    ...rules.flatMap(({ colors, points }) =>
      points.map((point) => ({ colors, rings: getRegion(point) }))
    )
  ];
}

/** Paints an opaque layer over `fills`, which stay disjoint, with one fill for each `colors`. */
function paintLayer(fills, { colors, rings }) {
  const sameFill = fills.find((fill) => fill.colors.join() === colors.join());
  const otherFills = subtractFromFills(
    fills.filter((fill) => fill !== sameFill),
    rings
  );
  if (colors[0] === PAPER) return otherFills;
  return [...otherFills, { colors, rings: unitePolygons(sameFill?.rings ?? [], rings) }];
}

/** False for the specks and slivers that remain where the edges of two layers almost coincide. */
function isVisibleRing(ring) {
  const area = getArea([ring]);
  const meanWidth = (2 * area) / getLength(closeRing(ring));
  return area >= MIN_RING_AREA && meanWidth >= MIN_RING_WIDTH;
}

/**
 * Returns the lines and fills of `artId` in the grid of its coloring.
 *
 * @param {import("./read-colorings.js").Coloring} [coloring]
 * @returns {{polylines: number[][][], fills: {colors: string[], rings: number[][][]}[]}}
 */
export function loadColoredArt(artId, coloring = DEFAULT_COLORING) {
  const polylines = loadGridLines(artId);
  const fills = listLayers(artId, polylines, coloring)
    .reduce(paintLayer, [])
    .map(({ colors, rings }) => ({ colors, rings: rings.filter(isVisibleRing) }))
    .filter(({ rings }) => rings.length > 0);
  // White comes first, so that its shading does not cover the edges of its neighbors.
  const getRank = ({ colors }) => (colors[0] === WHITE ? 0 : 1);
  return { polylines, fills: fills.sort((first, second) => getRank(first) - getRank(second)) };
}
