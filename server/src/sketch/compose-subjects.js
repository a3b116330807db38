import { fitPolylines, getBounds, getLength, transformPolylines } from "../pencil/geometry.js";
import { eraseCovered, measureClearance } from "../pencil/silhouette.js";

/** Subjects that belong in the air: they are drawn small, above the other subject. */
export const FLOATING_SUBJECTS = new Set([
  "aurora",
  "balloons",
  "broken heart",
  "chat",
  "cloud",
  "drizzle",
  "fireworks",
  "fog",
  "full moon",
  "hail",
  "heart",
  "idea",
  "lightning",
  "moon",
  "music notes",
  "night",
  "partly cloudy",
  "question mark",
  "rain",
  "rainbow",
  "snow",
  "snowflake",
  "sparkles",
  "speech bubble",
  "star",
  "stars",
  "storm",
  "sun",
  "sunrise",
  "sunset",
  "thought bubble",
  "two hearts",
  "wind"
]);

/** Subjects that are settings: they are drawn large, behind the other subject. */
export const SCENERY_SUBJECTS = new Set([
  "backyard",
  "beach",
  "church",
  "city",
  "field",
  "forest",
  "hills",
  "hospital",
  "house",
  "lake",
  "mountain",
  "office",
  "park",
  "river",
  "sea",
  "tent",
  "village"
]);

// Lengths are relative to the longer side of the large subject.
const UNIT_BOX = { left: 0, top: 0, width: 1, height: 1 };
const GAP = 0.05;
const FLOATING_SIZE = 0.52;
const FLOATING_OVERHANG = 0.45;
const FOREGROUND_SIZE = 0.62;
const FOREGROUND_OVERLAP = 0.16;
const MIN_FOREGROUND_DROP = 0.1;
const MAX_FOREGROUND_DROP = 0.34;
const STACKED_SIZE = 0.58;
const STACKED_OVERLAP = 0.14;
const MIN_LONG_STROKE_LENGTH = 0.7;

function fitToSquare(polylines, size, left, top, alignment) {
  return fitPolylines(polylines, { left, top, width: size, height: size, ...alignment });
}

/** Lowers `upper` from above the top of `lower` until the gap between them is `gap`. */
function lowerOnto(upper, lower, gap, extraOffset = 0) {
  const { top, height } = getBounds(lower);
  const clearance = Math.min(measureClearance(upper, lower, gap), top + height / 2);
  return transformPolylines(upper, { offsetY: clearance + extraOffset });
}

/** The small subject floats over a top corner of the large one without touching it. */
function composeFloating(large, small, isMirrored) {
  const { left, width } = getBounds(large);
  const overhang = FLOATING_SIZE * FLOATING_OVERHANG;
  const smallLeft = isMirrored ? left - overhang : left + width + overhang - FLOATING_SIZE;
  const raised = fitToSquare(small, FLOATING_SIZE, smallLeft, -FLOATING_SIZE, { alignY: 1 });
  return [...large, ...lowerOnto(raised, large, GAP)];
}

/** The small subject stands in front of a bottom corner of the large one. */
function composeForeground(large, small, isMirrored) {
  const { left, top, width, height } = getBounds(large);
  const overlap = FOREGROUND_OVERLAP * width;
  const smallLeft = isMirrored ? left + overlap - FOREGROUND_SIZE : left + width - overlap;
  // A wide pair is arranged along the diagonal, which fills the square better.
  const excessWidth = width - overlap + FOREGROUND_SIZE - height;
  const drop = Math.min(MAX_FOREGROUND_DROP, Math.max(MIN_FOREGROUND_DROP, excessWidth / 2));
  const smallTop = top + height + drop - FOREGROUND_SIZE;
  const alignment = { alignX: isMirrored ? 1 : 0, alignY: 1 };
  const foreground = fitToSquare(small, FOREGROUND_SIZE, smallLeft, smallTop, alignment);
  return [...eraseCovered(large, foreground, GAP), ...foreground];
}

/** Removes strokes above all long strokes, such as steam or a "z": nothing can rest on them. */
function removeHoveringDetails(polylines) {
  const longStrokes = polylines.filter((polyline) => getLength(polyline) >= MIN_LONG_STROKE_LENGTH);
  if (longStrokes.length === 0) return polylines;
  const { top } = getBounds(longStrokes);
  return polylines.filter((polyline) => polyline.some(([, y]) => y >= top));
}

/** The small subject rests on the large one and covers a little of its top. */
function composeStacked(large, small) {
  const raised = fitToSquare(small, STACKED_SIZE, (1 - STACKED_SIZE) / 2, -STACKED_SIZE, {
    alignY: 1
  });
  const body = removeHoveringDetails(large);
  const foreground = lowerOnto(raised, body, 0, STACKED_OVERLAP);
  return [...eraseCovered(body, foreground, GAP), ...foreground];
}

/** Returns the layout function, the large subject and the small subject. */
function selectLayout(main, secondary, isStacked) {
  if (FLOATING_SUBJECTS.has(secondary.name)) return [composeFloating, main, secondary];
  if (FLOATING_SUBJECTS.has(main.name)) return [composeFloating, secondary, main];
  if (SCENERY_SUBJECTS.has(secondary.name)) return [composeForeground, secondary, main];
  if (isStacked) return [composeStacked, secondary, main];
  return [composeForeground, main, secondary];
}

/**
 * Arranges two subjects ({name, polylines}) as one picture.
 *
 * @param {{isStacked?: boolean, isMirrored: boolean}} options `isStacked` puts `main` on top of
 *   `secondary`, unless that is scenery; `isMirrored` moves the small subject to the left.
 */
export function composeSubjects(main, secondary, { isStacked, isMirrored }) {
  const [compose, large, small] = selectLayout(main, secondary, isStacked);
  return compose(fitPolylines(large.polylines, UNIT_BOX), small.polylines, isMirrored);
}
