import { getBounds, transformPolylines } from "../../src/pencil/geometry.js";
import { flattenSvg } from "./flatten-svg.js";
import { readArtSvg } from "./read-art-svg.js";

// Tabler icons start with an unpainted square that only sets their bounds.
const UNPAINTED_PATH_PATTERN = /<path stroke="none"[^>]* fill="none"\s*\/>/g;
const UNFILLED_SHAPE_PATTERN = /<\w+\s[^>]*fill="none"[^>]*\/>/g;

const MAX_DOT_DIAMETER = 7; // In OpenMoji's 72-unit grid.
const MAX_DOT_ASPECT_RATIO = 1.5;
const DOT_SCALE = 0.45;

function isDot(polyline) {
  const { width, height } = getBounds([polyline]);
  const diameter = Math.max(width, height);
  return diameter <= MAX_DOT_DIAMETER && diameter <= MAX_DOT_ASPECT_RATIO * Math.min(width, height);
}

function shrinkDot(polyline) {
  const { left, top, width, height } = getBounds([polyline]);
  return transformPolylines([polyline], {
    scale: DOT_SCALE,
    offsetX: (left + width / 2) * (1 - DOT_SCALE),
    offsetY: (top + height / 2) * (1 - DOT_SCALE)
  })[0];
}

/** OpenMoji's eyes are filled discs, whose outlines read as rings unless they are shrunk. */
function flattenOpenmoji(svgText) {
  const filledPolylines = flattenSvg(svgText.replace(UNFILLED_SHAPE_PATTERN, ""));
  const dotKeys = new Set(filledPolylines.filter(isDot).map((dot) => JSON.stringify(dot)));
  return flattenSvg(svgText).map((polyline) =>
    dotKeys.has(JSON.stringify(polyline)) ? shrinkDot(polyline) : polyline
  );
}

/** Returns the polylines of `artId` in its source's coordinates. Throws on an unknown id. */
export function loadArt(artId) {
  const svgText = readArtSvg(artId);
  if (artId.startsWith("openmoji:")) return flattenOpenmoji(svgText);
  return flattenSvg(svgText.replace(UNPAINTED_PATH_PATTERN, ""));
}
