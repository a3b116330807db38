// A palette holds every colour that the renderer uses for one theme and one "Drawings" setting.
import { DARK_COLORS, LIGHT_COLORS } from "../../constants/colors.js";
import {
  DARK_MOOD_COLORS,
  DARK_MOOD_DAB_COLORS,
  DARK_PENCILS,
  DARK_WHITE_COLOR,
  GRAPHITE,
  LIGHT_PENCILS,
  MOOD_COLORS,
  MOOD_DAB_COLORS,
  WHITE
} from "../../constants/pencils.js";

const HIGHLIGHT_COLOR = "#FFFFFF";

const parseColor = (color) => [1, 3, 5].map((index) => parseInt(color.slice(index, index + 2), 16));

function formatColor(channels) {
  return `#${channels.map((value) => Math.round(value).toString(16).padStart(2, "0")).join("")}`;
}

function mixColors(baseColor, color, fraction) {
  const base = parseColor(baseColor);
  return formatColor(
    parseColor(color).map((value, index) => base[index] + (value - base[index]) * fraction)
  );
}

/** Multiplies `color` by itself, as a second layer of pigment does: darker and more saturated. */
const deepenColor = (color) => formatColor(parseColor(color).map((value) => (value * value) / 255));

function getLuma(color) {
  const [red, green, blue] = parseColor(color);
  return (0.299 * red + 0.587 * green + 0.114 * blue) / 255;
}

function mapValues(object, mapValue) {
  return Object.fromEntries(Object.entries(object).map(([key, value]) => [key, mapValue(value)]));
}

// The tones of a fill are opaque: `wash` lies under `hatch`, `accent` and `grain`, and `flat`
// replaces them all in the smallest sketches.
function createLightTones(color, paper) {
  const wash = mixColors(paper, color, 0.27);
  const accent = mixColors(color, deepenColor(color), 0.55);
  return { wash, hatch: color, accent, grain: paper, flat: mixColors(wash, color, 0.56) };
}

function createDarkTones(color, paper) {
  // A colour that is only thinned with dark paper turns muddy. Deepening it first keeps it saturated.
  const deepColor = mixColors(color, deepenColor(deepenColor(color)), 0.45);
  const wash = mixColors(paper, deepColor, 0.85);
  return {
    wash,
    hatch: mixColors(color, HIGHLIGHT_COLOR, 0.1),
    accent: mixColors(color, HIGHLIGHT_COLOR, 0.36),
    grain: mixColors(paper, deepColor, 0.7),
    flat: mixColors(wash, color, 0.58)
  };
}

function createPalette(isDark, sketchStyle) {
  const { surface: paper, text } = isDark ? DARK_COLORS : LIGHT_COLORS;
  const colorPencils = isDark ? DARK_PENCILS : LIGHT_PENCILS;
  const toGraphite = (color) =>
    mixColors(paper, text, isDark ? getLuma(color) - 0.15 : 1.08 - getLuma(color));
  const pencils =
    sketchStyle === "graphite"
      ? { ...mapValues(colorPencils, toGraphite), [GRAPHITE]: text }
      : colorPencils;
  const createTones = isDark ? createDarkTones : createLightTones;
  const moods = isDark ? DARK_MOOD_COLORS : MOOD_COLORS;
  // A graphite fill is lighter than a graphite line, so that lines stay visible on it.
  const fillColors = {
    ...pencils,
    ...moods,
    [GRAPHITE]: mixColors(paper, text, 0.8),
    [WHITE]: isDark ? DARK_WHITE_COLOR : paper
  };
  return {
    isDark,
    paper,
    pencils,
    moods,
    moodDabs: isDark ? DARK_MOOD_DAB_COLORS : MOOD_DAB_COLORS,
    tones: mapValues(fillColors, (color) => createTones(color, paper))
  };
}

const palettesByKey = new Map();

/** Returns the same object for the same options. */
export function getPalette({ isDark = false, sketchStyle = "color" } = {}) {
  const key = `${isDark} ${sketchStyle}`;
  if (!palettesByKey.has(key)) palettesByKey.set(key, createPalette(isDark, sketchStyle));
  return palettesByKey.get(key);
}

/** Returns `fills` without those that are invisible on the paper of `palette`. */
export function listVisibleFills(fills, palette) {
  return palette.isDark ? fills : fills.filter((fill) => fill.color !== WHITE);
}
