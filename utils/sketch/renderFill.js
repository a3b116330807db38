// The three levels of detail of a fill. Their constants are tuned to give the same mean tone.
import { memoizeByReference } from "../common/memoizeByReference.js";
import { toCurveData, toRingData } from "./curves.js";
import { createGrainPath } from "./grain.js";
import { createGrainLines, createHatchLines, createHatchMarks } from "./hatching.js";
import { createRandom } from "./random.js";
import { parseSvgPath } from "./svgPath.js";
import {
  IDENTITY_MATRIX,
  UNIT_MATRIX,
  VIEW_SIZE,
  createMatrix,
  multiplyMatrices
} from "./viewBox.js";

// Colour slips slightly off the outline, as it does when shading by hand.
const HATCH_MATRIX = createMatrix({ x: 7, y: 7 });

export const getFillRings = memoizeByReference((fill) => parseSvgPath(fill.svgPath, VIEW_SIZE));

/** Returns the distance between hatch lines: 2.3 pt in a month cell and 3.4 pt on Day detail. */
const getHatchGap = (size) => VIEW_SIZE * size ** -0.785;

// A fill's own path is part of its seed, so other fills do not affect it.
const createFillRandom = (fill, seed) => createRandom(seed + fill.svgPath.length * 7919);

// Pigment is dense in the shadow on light paper, and in the light on dark paper.
const getDepthSign = (palette) => (palette.isDark ? -1 : 1);

export function renderFlatFill(fill, _size, palette) {
  return [{ d: fill.svgPath, fill: palette.tones[fill.color].flat, transform: UNIT_MATRIX }];
}

/** Returns the rings of `fill` and their hatch lines as path data, transformed by `sketchMatrix`. */
export function createHatchedData(fill, size, palette, seed, sketchMatrix) {
  const getRandom = createFillRandom(fill, seed);
  const rings = getFillRings(fill);
  const matrix = multiplyMatrices(sketchMatrix, HATCH_MATRIX);
  const depth = 0.22 * getDepthSign(palette);
  const layer = { degrees: getRandom(38, 62), gap: getHatchGap(size), depth, matrix };
  return toRingData(rings, matrix) + createHatchLines(rings, layer, getRandom);
}

/** Returns the props of a path of createHatchedData: its fill is the wash, its stroke the hatching. */
export function getHatchedStyle(color, size, palette) {
  const { wash, hatch } = palette.tones[color];
  return { fill: wash, stroke: hatch, strokeWidth: getHatchGap(size) * 0.5, strokeOpacity: 0.74 };
}

export function renderHatchedFill(fill, size, palette, seed) {
  const d = createHatchedData(fill, size, palette, seed, IDENTITY_MATRIX);
  return [{ ...getHatchedStyle(fill.color, size, palette), d }];
}

/** Returns a wash, three layers of pencil marks that model the form, and the paper's grain. */
export function renderShadedFill(fill, size, palette, seed, isPrint) {
  const getRandom = createFillRandom(fill, seed);
  const rings = getFillRings(fill);
  const { wash, hatch, accent, grain } = palette.tones[fill.color];
  const gap = getHatchGap(size);
  const degrees = getRandom(40, 56);
  const sign = getDepthSign(palette);
  const createLayer = (color, opacity, layer) => ({
    d: createHatchMarks(rings, layer, getRandom),
    fill: color,
    fillOpacity: opacity,
    fillRule: "nonzero"
  });

  const paths = [
    { d: rings.map((ring) => toCurveData([...ring, ring[0]])).join(""), fill: wash },
    createLayer(hatch, isPrint ? 0.54 : 0.61, { degrees, gap: gap * 0.8, width: gap * 0.62 }),
    createLayer(hatch, 0.62, { degrees: degrees - 11, gap, width: gap * 0.55, depth: 0.55 * sign }),
    createLayer(accent, 0.66, {
      degrees: degrees + 17,
      gap: gap * 0.7,
      width: gap * 0.42,
      depth: 0.17 * sign
    })
  ];
  if (!isPrint) {
    const grainData = createGrainLines(rings, { degrees: degrees + 28, gap: gap * 0.5 }, getRandom);
    paths.push(createGrainPath(grainData, { color: grain, width: gap * 0.25, opacity: 0.42 }));
  }
  return paths.filter((path) => path.d !== "");
}
