import simplify from "simplify-js";
import { applyJitter, applyWarp, createJitter, createWarp } from "./distortion.js";
import {
  getDistance,
  getFitTransform,
  getLength,
  interpolatePoint,
  resamplePolyline,
  transformPolylines
} from "./geometry.js";
import { createRandom } from "./noise.js";
import { toPathData } from "./path-data.js";
import { closeRing, listOutlines } from "./picture.js";

export const MAX_PATH_BYTES = 16_000;

// Lengths are fractions of the unit square.
const DRAWING_BOX = { left: 0.1, top: 0.1, width: 0.8, height: 0.8 };
const SAMPLE_SPACING = 0.025;
const CLOSED_GAP = 0.002;
const MAX_OVERSHOOT_LENGTH = 0.035;
const MAX_OVERSHOOT_FRACTION = 0.08;
const SIMPLIFY_TOLERANCE = 0.0012;
// Shading hides the exact edge of a fill, so fills are sampled and simplified more coarsely.
const FILL_SAMPLE_SPACING = 0.07;
const FILL_TOLERANCE_FACTOR = 3;
const MIN_RING_POINT_COUNT = 3;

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

/**
 * Returns {x, y} samples of `polyline` in the unit square, at most SAMPLE_SPACING apart and
 * displaced by `jitter` and `warp`. Every vertex is a sample, so corners stay sharp.
 */
function sampleStroke(polyline, { scale, offsetX, offsetY }, jitter, warp) {
  const samples = [];
  let startDistance = 0;
  let start = polyline[0];
  for (const end of polyline) {
    const segmentLength = getDistance(start, end) * scale;
    const stepCount = Math.max(1, Math.ceil(segmentLength / SAMPLE_SPACING));
    for (let step = 1; step <= stepCount; step += 1) {
      const fraction = step / stepCount;
      const sourcePoint = interpolatePoint(start, end, fraction);
      const point = { x: sourcePoint[0] * scale + offsetX, y: sourcePoint[1] * scale + offsetY };
      const distance = startDistance + segmentLength * fraction;
      samples.push(applyWarp(applyJitter(point, jitter, distance), warp));
    }
    startDistance += segmentLength;
    start = end;
  }
  return samples;
}

function drawStrokes(polylines, { transform, warp, getRandom, tolerance }) {
  return polylines
    .map((polyline) => {
      const points = addOvershoot(polyline, transform.scale);
      const jitter = createJitter(getRandom, getLength(points) * transform.scale);
      const samples = sampleStroke(points, transform, jitter, warp);
      return toPathData(simplify(samples, tolerance, /* highQuality */ true));
    })
    .join(" ");
}

/** Rings share the warp of the strokes. A stroke's own jitter stays within its drawn width. */
function drawRings(rings, { transform, warp, tolerance }) {
  return transformPolylines(rings, transform)
    .map((ring) => {
      const samples = resamplePolyline(closeRing(ring), FILL_SAMPLE_SPACING).map(([x, y]) =>
        applyWarp({ x, y }, warp)
      );
      return simplify(samples, tolerance * FILL_TOLERANCE_FACTOR, /* highQuality */ true).slice(1);
    })
    .filter((points) => points.length >= MIN_RING_POINT_COUNT)
    .map(toPathData)
    .join(" ");
}

function drawPicture(picture, seed, tolerance) {
  const getRandom = createRandom(seed);
  const transform = getFitTransform(listOutlines(picture), DRAWING_BOX);
  const options = { transform, warp: createWarp(getRandom), getRandom, tolerance };
  return {
    svgPath: drawStrokes(picture.polylines, options),
    fills: picture.fills
      .map(({ color, rings }) => ({ color, svgPath: drawRings(rings, options) }))
      .filter(({ svgPath }) => svgPath !== "")
  };
}

/**
 * Redraws a picture in the pencil style. The result depends only on the arguments. All
 * displacements together stay below the margin around DRAWING_BOX, so it is within 0..1. A
 * drawing with a path that would exceed MAX_PATH_BYTES is simplified more coarsely.
 *
 * @param {import("./picture.js").Picture} picture
 * @param {string} seed
 * @returns {{svgPath: string, fills: {color: string, svgPath: string}[]}} Each path has absolute
 *   M and L commands only.
 */
export function drawSketch(picture, seed) {
  for (let tolerance = SIMPLIFY_TOLERANCE; tolerance < 1; tolerance *= 2) {
    const sketch = drawPicture(picture, seed, tolerance);
    const layers = [sketch, ...sketch.fills];
    if (layers.every(({ svgPath }) => svgPath.length <= MAX_PATH_BYTES)) return sketch;
  }
  throw new Error(`${picture.polylines.length} strokes do not fit in ${MAX_PATH_BYTES} bytes`);
}
