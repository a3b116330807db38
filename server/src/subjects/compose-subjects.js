import { getBounds, getLength } from "../pencil/geometry.js";
import { fitPicture, listOutlines, transformPicture } from "../pencil/picture.js";
import { eraseCovered, measureClearance } from "../pencil/silhouette.js";
import { FLOATING_SUBJECTS, SCENERY_SUBJECTS } from "./layout-roles.js";

// Lengths are relative to the longer side of the large subject.
const UNIT_BOX = { left: 0, top: 0, width: 1, height: 1 };
const GAP = 0.05;
const FLOATING_SIZE = 0.52;
const FLOATING_OVERHANG = 0.45;
const COMPANION_SIZE = 0.36;
const FOREGROUND_SIZE = 0.62;
const FOREGROUND_OVERLAP = 0.16;
const MIN_FOREGROUND_OFFSET_Y = 0.1;
const MAX_FOREGROUND_OFFSET_Y = 0.34;
const STACKED_SIZE = 0.58;
const STACKED_OVERLAP = 0.14;
const MIN_LONG_STROKE_LENGTH = 0.7;

const getPictureBounds = (picture) => getBounds(listOutlines(picture));

function joinPictures(back, front) {
  return {
    polylines: [...back.polylines, ...front.polylines],
    fills: [...back.fills, ...front.fills]
  };
}

function fitToSquare(picture, size, left, top, alignment) {
  return fitPicture(picture, { left, top, width: size, height: size, ...alignment });
}

/** Translates `upper` down until it is `gap` from `lower`, then by `extraOffset`. */
function translateDownToGap(upper, lower, gap, extraOffset = 0) {
  const { top, height } = getPictureBounds(lower);
  const clearance = measureClearance(listOutlines(upper), listOutlines(lower), gap);
  return transformPicture(upper, { offsetY: Math.min(clearance, top + height / 2) + extraOffset });
}

/** The small subject floats over a top corner of the large one without touching it. */
function composeFloating(large, small, isMirrored, size = FLOATING_SIZE) {
  const { left, width } = getPictureBounds(large);
  const overhang = size * FLOATING_OVERHANG;
  const smallLeft = isMirrored ? left - overhang : left + width + overhang - size;
  const upper = fitToSquare(small, size, smallLeft, -size, { alignY: 1 });
  return joinPictures(large, translateDownToGap(upper, large, GAP));
}

/** The small subject stands in front of a bottom corner of the large one. */
function composeForeground(large, small, isMirrored) {
  const { left, top, width, height } = getPictureBounds(large);
  const overlap = FOREGROUND_OVERLAP * width;
  const smallLeft = isMirrored ? left + overlap - FOREGROUND_SIZE : left + width - overlap;
  // A wide pair is arranged along the diagonal, which fills the square better.
  const excessWidth = width - overlap + FOREGROUND_SIZE - height;
  const offsetY = Math.min(
    MAX_FOREGROUND_OFFSET_Y,
    Math.max(MIN_FOREGROUND_OFFSET_Y, excessWidth / 2)
  );
  const smallTop = top + height + offsetY - FOREGROUND_SIZE;
  const alignment = { alignX: isMirrored ? 1 : 0, alignY: 1 };
  const foreground = fitToSquare(small, FOREGROUND_SIZE, smallLeft, smallTop, alignment);
  return joinPictures(eraseCovered(large, foreground, GAP), foreground);
}

/** Removes strokes above all long strokes, such as steam or a "z": nothing can rest on them. */
function removeDetachedTopStrokes({ polylines, fills }) {
  const longStrokes = polylines.filter((polyline) => getLength(polyline) >= MIN_LONG_STROKE_LENGTH);
  if (longStrokes.length === 0) return { polylines, fills };
  const { top } = getBounds(longStrokes);
  const isAttached = (points) => points.some(([, y]) => y >= top);
  return {
    polylines: polylines.filter(isAttached),
    fills: fills.map((fill) => ({ ...fill, rings: fill.rings.filter(isAttached) }))
  };
}

/** The small subject rests on the large one and covers a little of its top. */
function composeStacked(large, small) {
  const upper = fitToSquare(small, STACKED_SIZE, (1 - STACKED_SIZE) / 2, -STACKED_SIZE, {
    alignY: 1
  });
  const body = removeDetachedTopStrokes(large);
  const foreground = translateDownToGap(upper, body, 0, STACKED_OVERLAP);
  return joinPictures(eraseCovered(body, foreground, GAP), foreground);
}

function selectLayout(main, secondary, isStacked) {
  const largeMain = { large: main, small: secondary };
  const smallMain = { large: secondary, small: main };
  if (FLOATING_SUBJECTS.has(secondary.name)) return { compose: composeFloating, ...largeMain };
  if (FLOATING_SUBJECTS.has(main.name)) return { compose: composeFloating, ...smallMain };
  if (SCENERY_SUBJECTS.has(secondary.name)) return { compose: composeForeground, ...smallMain };
  if (isStacked) return { compose: composeStacked, ...smallMain };
  return { compose: composeForeground, ...largeMain };
}

/**
 * Arranges two subjects ({name, picture}) as one picture.
 *
 * @param {{isStacked?: boolean, isMirrored: boolean}} options `isStacked` puts `main` on top of
 *   `secondary`, unless that is scenery; `isMirrored` moves the small subject to the left.
 */
export function composeSubjects(main, secondary, { isStacked, isMirrored }) {
  const { compose, large, small } = selectLayout(main, secondary, isStacked);
  return compose(fitPicture(large.picture, UNIT_BOX), small.picture, isMirrored);
}

/** Floats `companion` over the top right corner of `picture`, or the left one if `isMirrored`. */
export function addCompanion(picture, companion, isMirrored) {
  return composeFloating(fitPicture(picture, UNIT_BOX), companion, isMirrored, COMPANION_SIZE);
}
