// Describes how a sketch is painted. Widths, dashes and offsets are fractions of the sketch size.
// Nothing here is random, so a stored sketch looks the same on every render.
import { STROKE_WIDTHS } from "../../constants/limits";
import { memoizeByReference } from "../common/memoizeByReference";
import { toSvgPath, truncateSvgPath } from "./svgPath";

export const SMALL_STROKE_WIDTH = 0.038;
const MAX_SMALL_SIZE = 30;
const MAX_MEDIUM_SIZE = 100;
// Between MAX_MEDIUM_SIZE and this size the large passes keep their width in points.
const FULL_GRAIN_SIZE = 240;

const SMALL_PASSES = [{ width: SMALL_STROKE_WIDTH, opacity: 0.9 }];

const MEDIUM_PASSES = [
  { width: 0.024, opacity: 0.82 },
  { width: 0.012, opacity: 0.22, offset: [0.008, 0.006] }
];

// The dash patterns have unrelated lengths, so their overlap looks like graphite on paper grain.
const LARGE_PASSES = [
  { width: 0.017, opacity: 0.13 },
  { width: 0.007, opacity: 0.55 },
  {
    width: 0.004,
    opacity: 0.62,
    offset: [0.0028, -0.0018],
    dashes: [0.031, 0.009, 0.007, 0.013, 0.052, 0.007, 0.016, 0.019]
  },
  {
    width: 0.0035,
    opacity: 0.42,
    offset: [-0.0026, 0.003],
    dashes: [0.011, 0.008, 0.043, 0.017, 0.004, 0.009, 0.026, 0.012]
  },
  {
    width: 0.0025,
    opacity: 0.3,
    offset: [0.0046, 0.0052],
    dashes: [0.002, 0.011, 0.018, 0.023, 0.001, 0.007, 0.006, 0.029]
  }
];

export function getPencilPasses(size) {
  if (size < MAX_SMALL_SIZE) return SMALL_PASSES;
  return size <= MAX_MEDIUM_SIZE ? MEDIUM_PASSES : LARGE_PASSES;
}

const getStrokePath = memoizeByReference((stroke) => toSvgPath(stroke.points));

/** Returns all strokes of `sketch` as one path. */
export function getSketchPath(sketch) {
  return sketch.source === "drawn" ? sketch.strokes.map(getStrokePath).join("") : sketch.svgPath;
}

/**
 * Returns `{ svgPath, widthScale }` for each stroke width in `sketch`. `progress` below 1 gives
 * the part that has been drawn so far.
 */
export function listSketchLayers(sketch, size, progress = 1) {
  const sizeScale = size > MAX_MEDIUM_SIZE ? Math.max(1, FULL_GRAIN_SIZE / size) : 1;
  if (sketch.source !== "drawn" || size < MAX_SMALL_SIZE) {
    return [{ svgPath: truncateSvgPath(getSketchPath(sketch), progress), widthScale: sizeScale }];
  }

  const pathsByWidth = new Map();
  for (const stroke of sketch.strokes) {
    pathsByWidth.set(stroke.width, (pathsByWidth.get(stroke.width) ?? "") + getStrokePath(stroke));
  }
  // In a calendar cell the differences are halved, so that thin strokes stay visible.
  const exponent = size <= MAX_MEDIUM_SIZE ? 0.5 : 1;
  return [...pathsByWidth].map(([width, svgPath]) => ({
    svgPath: truncateSvgPath(svgPath, progress),
    widthScale: sizeScale * (width / STROKE_WIDTHS.medium) ** exponent
  }));
}
