import { getDistance, getFitTransform, getLength, interpolatePoint } from "./geometry.js";
import { createLattice, createRandom, sampleNoise, sampleNoise2d } from "./noise.js";
import { StrokeBuffer } from "./stroke-buffer.js";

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

const strokeBuffer = new StrokeBuffer();

/** Continues a closed polyline past its start. `scale` converts its units to the unit square. */
function addOvershoot(polyline, scale) {
  if (getDistance(polyline[0], polyline.at(-1)) * scale > CLOSED_GAP) return polyline;
  const points = [...polyline];
  let remainder = Math.min(
    MAX_OVERSHOOT_LENGTH / scale,
    getLength(polyline) * MAX_OVERSHOOT_FRACTION
  );
  for (let index = 1; remainder > 0; index += 1) {
    const segmentLength = getDistance(polyline[index - 1], polyline[index]);
    const fraction = Math.min(1, remainder / segmentLength);
    points.push(interpolatePoint(polyline[index - 1], polyline[index], fraction));
    remainder -= segmentLength;
  }
  return points;
}

/** The random mapping that all strokes share: a low-frequency warp, a shear and a rotation. */
function createWarp(getRandom) {
  const latticeX = createLattice(getRandom, WARP_LATTICE_SIDE ** 2);
  const latticeY = createLattice(getRandom, WARP_LATTICE_SIDE ** 2);
  const angle = MAX_ROTATION_RADIANS * getRandom();
  const shear = MAX_SHEAR * getRandom();
  return { latticeX, latticeY, cosine: Math.cos(angle), sine: Math.sin(angle), shear };
}

/** The random displacement of one stroke, which varies with the distance along it. */
function createWobble(getRandom, strokeLength) {
  const valueCount = Math.floor(strokeLength / WOBBLE_INTERVAL) + 2;
  return {
    amplitude: WOBBLE_AMPLITUDE * Math.min(1, strokeLength / FULL_WOBBLE_LENGTH),
    latticeX: createLattice(getRandom, valueCount),
    latticeY: createLattice(getRandom, valueCount)
  };
}

/**
 * Fills strokeBuffer with samples of `polyline` at most SAMPLE_SPACING apart, each displaced by
 * `wobble` and `warp`. Every vertex is a sample, so corners stay sharp. The steps share one loop
 * because this is the hot path of a request.
 */
function traceStroke(polyline, { scale, offsetX, offsetY }, wobble, warp) {
  strokeBuffer.clear();
  let distance = 0;
  for (let index = 0; index < polyline.length; index += 1) {
    const start = polyline[Math.max(0, index - 1)];
    const end = polyline[index];
    const segmentLength = getDistance(start, end) * scale;
    const stepCount = Math.ceil(segmentLength / SAMPLE_SPACING) || 1;
    for (let step = 1; step <= stepCount; step += 1) {
      const fraction = step / stepCount;
      let x = (start[0] + (end[0] - start[0]) * fraction) * scale + offsetX;
      let y = (start[1] + (end[1] - start[1]) * fraction) * scale + offsetY;

      const position = (distance + segmentLength * fraction) / WOBBLE_INTERVAL;
      x += wobble.amplitude * sampleNoise(wobble.latticeX, position);
      y += wobble.amplitude * sampleNoise(wobble.latticeY, position);

      const column = x * (WARP_LATTICE_SIDE - 1);
      const row = y * (WARP_LATTICE_SIDE - 1);
      x += WARP_AMPLITUDE * sampleNoise2d(warp.latticeX, WARP_LATTICE_SIDE, column, row);
      y += WARP_AMPLITUDE * sampleNoise2d(warp.latticeY, WARP_LATTICE_SIDE, column, row);

      const centeredY = y - 0.5;
      const centeredX = x - 0.5 + warp.shear * centeredY;
      strokeBuffer.addPoint(
        0.5 + centeredX * warp.cosine - centeredY * warp.sine,
        0.5 + centeredX * warp.sine + centeredY * warp.cosine
      );
    }
    distance += segmentLength;
  }
}

function drawStrokes(polylines, seed, tolerance) {
  const getRandom = createRandom(seed);
  const warp = createWarp(getRandom);
  const transform = getFitTransform(polylines, DRAWING_BOX);
  return polylines
    .map((polyline) => {
      const points = addOvershoot(polyline, transform.scale);
      const wobble = createWobble(getRandom, getLength(points) * transform.scale);
      traceStroke(points, transform, wobble, warp);
      return strokeBuffer.toPathData(tolerance);
    })
    .join(" ");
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
  for (let tolerance = SIMPLIFY_TOLERANCE; tolerance < 1; tolerance *= 2) {
    const svgPath = drawStrokes(polylines, seed, tolerance);
    if (svgPath.length <= MAX_PATH_BYTES) return svgPath;
  }
  throw new Error(`${polylines.length} strokes do not fit in ${MAX_PATH_BYTES} bytes`);
}
