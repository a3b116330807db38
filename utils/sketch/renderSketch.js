import QuickLRU from "quick-lru";
import { STROKE_WIDTHS } from "../../constants/limits.js";
import { GRAPHITE } from "../../constants/pencils.js";
import { memoizeByReference } from "../common/memoizeByReference.js";
import { memoizeLatest } from "../common/memoizeLatest.js";
import { splitInnerLines } from "./innerLines.js";
import { listVisibleFills } from "./palette.js";
import { createRandom, hashText } from "./random.js";
import { renderFlatFill, renderHatchedFill, renderShadedFill } from "./renderFill.js";
import { renderDoubleLine, renderPlainLine, renderPressureLine } from "./renderLine.js";
import { createThumbnail } from "./thumbnail.js";
import { createMatrix, toRadians, transformPath } from "./viewBox.js";

const MIN_MEDIUM_SIZE = 24;
export const MIN_LARGE_SIZE = 96;
const MAX_TILT_DEGREES = 5;
// A thumbnail has a line for each pencil and width. With more, second passes only add native views.
const MAX_DOUBLE_LINE_COUNT = 3;

// The presentation attributes that every rendered path inherits from its root.
export const ROOT_PROPS = {
  fill: "none",
  fillRule: "evenodd",
  strokeLinecap: "round",
  strokeLinejoin: "round"
};

const SMALL_DETAIL = { renderFill: renderFlatFill, renderLine: renderPlainLine };
const MEDIUM_DETAIL = {
  renderFill: memoizeLatest(renderHatchedFill),
  renderLine: renderDoubleLine
};
const LARGE_DETAIL = {
  renderFill: memoizeLatest(renderShadedFill),
  renderLine: memoizeLatest(renderPressureLine)
};

function getDetail(size) {
  if (size < MIN_MEDIUM_SIZE) return SMALL_DETAIL;
  return size < MIN_LARGE_SIZE ? MEDIUM_DETAIL : LARGE_DETAIL;
}

const getDarkPaperLines = memoizeLatest(splitInnerLines);
const getThumbnail = memoizeByReference(createThumbnail);
const toOutline = (svgPath) => ({ color: GRAPHITE, width: STROKE_WIDTHS.medium, svgPath });

const getLibraryParts = memoizeByReference(({ svgPath, fills }) => ({
  lines: svgPath ? [toOutline(svgPath)] : [],
  fills
}));

// Keeps an outline's identity, and so its rendered paths, while the user draws on it.
const largeOutlinesByPath = new QuickLRU({ maxSize: 4 });

function getLargeOutline(svgPath) {
  if (!largeOutlinesByPath.has(svgPath)) largeOutlinesByPath.set(svgPath, toOutline(svgPath));
  return largeOutlinesByPath.get(svgPath);
}

/** Returns the `{ lines, fills }` that show a Sketch or a thumbnail at `size`. */
export function getSketchParts(sketch, size) {
  if (sketch.lines) return sketch;
  if (size < MIN_LARGE_SIZE) {
    const isUserSketch = Boolean(sketch.strokes) || sketch.source === "generated";
    return isUserSketch ? getThumbnail(sketch) : getLibraryParts(sketch);
  }
  const outlines = sketch.svgPath ? [getLargeOutline(sketch.svgPath)] : [];
  return { lines: outlines.concat(sketch.strokes ?? []), fills: sketch.fills };
}

export function createTiltMatrix(sketch, date) {
  const degrees = createRandom(hashText(date))(-MAX_TILT_DEGREES, MAX_TILT_DEGREES);
  const angle = toRadians(Math.abs(degrees));
  // Only a library drawing is known to have a margin. Others shrink so that no corner is cut off.
  const scale = sketch.source === "library" ? 1 : 1 / (Math.cos(angle) + Math.sin(angle));
  return createMatrix({ degrees, scale });
}

/** Returns the paths of the lines in the result of getSketchParts. */
export function renderLines({ lines, fills }, size, palette, isPrint = false) {
  const hasManyLines = size < MIN_LARGE_SIZE && lines.length > MAX_DOUBLE_LINE_COUNT;
  const renderLine = hasManyLines ? renderPlainLine : getDetail(size).renderLine;
  const visibleLines = palette.isDark
    ? lines.flatMap((line) => getDarkPaperLines(line, fills))
    : lines;
  return visibleLines.flatMap((line) => renderLine(line, size, palette, isPrint));
}

/**
 * Converts a Sketch or a thumbnail, shown at `size` points, to `{ fillPaths, linePaths }`. Each path
 * is the props of an SVG path in VIEW_BOX under ROOT_PROPS, in painting order. `date` seeds the tilt
 * and the hatching. `isPrint` omits dashed passes, which a PDF stores as one shape per dash.
 */
export function renderSketch(sketch, size, palette, { date, isPrint = false } = {}) {
  const parts = getSketchParts(sketch, size);
  const { renderFill } = getDetail(size);
  const seed = date ? hashText(date) : 0;
  const fillPaths = listVisibleFills(parts.fills, palette).flatMap((fill) =>
    renderFill(fill, size, palette, seed, isPrint)
  );
  const linePaths = renderLines(parts, size, palette, isPrint);
  if (!date) return { fillPaths, linePaths };

  const tilt = createTiltMatrix(sketch, date);
  const tiltPath = (path) => transformPath(path, tilt);
  return { fillPaths: fillPaths.map(tiltPath), linePaths: linePaths.map(tiltPath) };
}
