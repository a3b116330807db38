import simplify from "simplify-js";
import {
  fitPolylines,
  getDistance,
  getLength,
  interpolatePoint,
  resamplePolyline
} from "./geometry.js";
import { createLattice, createRandom, sampleNoise, sampleNoise2d } from "./noise.js";

export const MAX_PATH_BYTES = 16_000;

// Lengths are fractions of the unit square.
const DRAWING_BOX = { left: 0.1, top: 0.1, width: 0.8, height: 0.8 };
const SAMPLE_SPACING = 0.012;
const WARP_AMPLITUDE = 0.012;
const WARP_LATTICE_SIDE = 6;
const WOBBLE_AMPLITUDE = 0.007;
const WOBBLE_INTERVAL = 0.09;
const FULL_WOBBLE_LENGTH = 0.6;
const MAX_ROTATION_RADIANS = (3.5 * Math.PI) / 180;
const MAX_SHEAR = 0.025;
const CLOSED_GAP = 0.002;
const MAX_OVERSHOOT_LENGTH = 0.035;
const MAX_OVERSHOOT_FRACTION = 0.08;
const SIMPLIFY_TOLERANCE = 0.0012;

// Formatting numbers dominates the cost of a sketch, so the 1,001 possible values are precomputed.
const COORDINATE_STEPS = 1000;
const COORDINATE_TEXTS = Array.from({ length: COORDINATE_STEPS + 1 }, (_, step) =>
  String(step / COORDINATE_STEPS)
);

/** Continues a closed polyline past its start. */
function addOvershoot(polyline) {
  if (getDistance(polyline[0], polyline.at(-1)) > CLOSED_GAP) return polyline;
  const points = [...polyline];
  let remainder = Math.min(MAX_OVERSHOOT_LENGTH, getLength(polyline) * MAX_OVERSHOOT_FRACTION);
  for (let index = 1; remainder > 0; index += 1) {
    const segmentLength = getDistance(polyline[index - 1], polyline[index]);
    const fraction = Math.min(1, remainder / segmentLength);
    points.push(interpolatePoint(polyline[index - 1], polyline[index], fraction));
    remainder -= segmentLength;
  }
  return points;
}

/** Displaces the points by noise that varies with the distance along the stroke. */
function addWobble(points, getRandom) {
  const length = getLength(points);
  const amplitude = WOBBLE_AMPLITUDE * Math.min(1, length / FULL_WOBBLE_LENGTH);
  const valueCount = Math.floor(length / WOBBLE_INTERVAL) + 2;
  const latticeX = createLattice(getRandom, valueCount);
  const latticeY = createLattice(getRandom, valueCount);
  let distance = 0;
  return points.map((point, index) => {
    if (index > 0) distance += getDistance(points[index - 1], point);
    const position = distance / WOBBLE_INTERVAL;
    return {
      x: point[0] + amplitude * sampleNoise(latticeX, position),
      y: point[1] + amplitude * sampleNoise(latticeY, position)
    };
  });
}

/** Returns the mapping shared by all strokes: low-frequency warp, shear and rotation. */
function createWarp(getRandom) {
  const latticeX = createLattice(getRandom, WARP_LATTICE_SIDE ** 2);
  const latticeY = createLattice(getRandom, WARP_LATTICE_SIDE ** 2);
  const angle = MAX_ROTATION_RADIANS * getRandom();
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  const shear = MAX_SHEAR * getRandom();
  return function warpPoint({ x, y }) {
    const column = x * (WARP_LATTICE_SIDE - 1);
    const row = y * (WARP_LATTICE_SIDE - 1);
    const warpX = WARP_AMPLITUDE * sampleNoise2d(latticeX, WARP_LATTICE_SIDE, column, row);
    const warpY = WARP_AMPLITUDE * sampleNoise2d(latticeY, WARP_LATTICE_SIDE, column, row);
    const centeredY = y - 0.5 + warpY;
    const centeredX = x - 0.5 + warpX + shear * centeredY;
    return {
      x: 0.5 + centeredX * cosine - centeredY * sine,
      y: 0.5 + centeredX * sine + centeredY * cosine
    };
  };
}

function formatStroke(points) {
  let text = "";
  for (const { x, y } of points) {
    text += text ? " L" : "M";
    text += COORDINATE_TEXTS[Math.round(x * COORDINATE_STEPS)] + " ";
    text += COORDINATE_TEXTS[Math.round(y * COORDINATE_STEPS)];
  }
  return text;
}

/**
 * Redraws polylines in the pencil style. The result depends only on the arguments. All
 * displacements together stay below the margin around DRAWING_BOX, so it is within 0..1. A
 * drawing that would exceed MAX_PATH_BYTES is simplified more coarsely.
 *
 * @param {number[][][]} polylines Center lines of [x, y] points, in any unit.
 * @param {string} seed
 * @returns {string} SVG path data with absolute M and L commands only.
 */
export function drawSketch(polylines, seed) {
  const getRandom = createRandom(seed);
  const warpPoint = createWarp(getRandom);
  const strokes = fitPolylines(polylines, DRAWING_BOX).map((polyline) => {
    const points = resamplePolyline(addOvershoot(polyline), SAMPLE_SPACING);
    return addWobble(points, getRandom).map(warpPoint);
  });
  for (let tolerance = SIMPLIFY_TOLERANCE; tolerance < 1; tolerance *= 2) {
    const svgPath = strokes
      .map((points) => formatStroke(simplify(points, tolerance, true)))
      .join(" ");
    if (svgPath.length <= MAX_PATH_BYTES) return svgPath;
  }
  throw new Error(`${strokes.length} strokes do not fit in ${MAX_PATH_BYTES} bytes`);
}
