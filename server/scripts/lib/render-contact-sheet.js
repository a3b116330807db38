import { fileURLToPath } from "node:url";
import { Resvg } from "@resvg/resvg-js";

const LABEL_FONT_PATH = fileURLToPath(
  import.meta.resolve("@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf")
);
const MAX_SHEET_PIXEL_WIDTH = 1600;
const MIN_CELL_PIXEL_WIDTH = 124;
const LABEL_LINE_PIXEL_HEIGHT = 16;
const PADDING_PIXELS = 8;
const MIN_LARGE_SIZE = 101;

/** The style guide's stroke passes. Widths and offsets are fractions of the sketch size. */
function getPasses(size) {
  if (size < 30) return [{ width: 0.042, opacity: 1, offset: 0 }];
  if (size < MIN_LARGE_SIZE) {
    return [
      { width: 0.024, opacity: 0.82, offset: 0 },
      { width: 0.012, opacity: 0.2, offset: 0.007 }
    ];
  }
  return [
    { width: 0.017, opacity: 0.13, offset: 0 },
    { width: 0.007, opacity: 0.55, offset: 0 },
    { width: 0.004, opacity: 0.5, offset: 0.002 }
  ];
}

function escapeXml(text) {
  return text.replace(/[<>&]/g, (character) => `&#${character.codePointAt(0)};`);
}

function renderSketch(svgPath, size) {
  return getPasses(size)
    .map(
      ({ width, opacity, offset }) =>
        `<path d="${svgPath}" stroke-width="${width}" stroke-opacity="${opacity}"
          transform="translate(${offset} ${offset})"/>`
    )
    .join("");
}

function renderLabel(label, centerX, top) {
  return label
    .split("\n")
    .map(
      (line, index) =>
        `<text x="${centerX}" y="${top + (index + 0.8) * LABEL_LINE_PIXEL_HEIGHT}"
          fill="${index === 0 ? "#000000" : "#7D6252"}">${escapeXml(line)}</text>`
    )
    .join("");
}

/**
 * Renders labelled sketches in a grid. Sizes up to 100 points are rendered at 2x scale.
 *
 * @param {{label: string, svgPath: string}[]} cells `label` may contain line breaks.
 * @param {{size: number}} options `size` is the side of one sketch in points.
 * @returns {Buffer} A PNG image.
 */
export function renderContactSheet(cells, { size }) {
  const pixelSize = size < MIN_LARGE_SIZE ? size * 2 : size;
  const labelLineCount = Math.max(...cells.map(({ label }) => label.split("\n").length));
  const cellWidth = Math.max(MIN_CELL_PIXEL_WIDTH, pixelSize + PADDING_PIXELS);
  const cellHeight = pixelSize + labelLineCount * LABEL_LINE_PIXEL_HEIGHT + PADDING_PIXELS;
  const columnCount = Math.min(cells.length, Math.floor(MAX_SHEET_PIXEL_WIDTH / cellWidth) || 1);
  const rowCount = Math.ceil(cells.length / columnCount);

  const cellElements = cells.map(({ label, svgPath }, index) => {
    const centerX = ((index % columnCount) + 0.5) * cellWidth;
    const top = Math.floor(index / columnCount) * cellHeight;
    return `<g transform="translate(${centerX - pixelSize / 2} ${top}) scale(${pixelSize})"
      fill="none" stroke="#4A403A" stroke-linecap="round" stroke-linejoin="round">
      ${renderSketch(svgPath, size)}</g>${renderLabel(label, centerX, top + pixelSize)}`;
  });
  const svgText = `<svg xmlns="http://www.w3.org/2000/svg" width="${columnCount * cellWidth}"
    height="${rowCount * cellHeight}" font-family="Inter" font-size="13" text-anchor="middle">
    ${cellElements.join("")}</svg>`;

  const font = { fontFiles: [LABEL_FONT_PATH], loadSystemFonts: false };
  return new Resvg(svgText, { background: "#FFFEFE", font }).render().asPng();
}
