import { fileURLToPath } from "node:url";
import { Resvg } from "@resvg/resvg-js";
import { getPalette } from "../../../utils/sketch/palette.js";
import { writeSketchSvg } from "../../../utils/sketch/svgWriter.js";

const LABEL_FONT_PATH = fileURLToPath(
  import.meta.resolve("@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf")
);
// Lengths are in pixels.
const MAX_SHEET_WIDTH = 1280;
const MAX_SHEET_HEIGHT = 1040;
const MIN_CELL_WIDTH = 100;
const LABEL_LINE_HEIGHT = 14;
const MAX_FONT_SIZE = 12;
const PADDING = 8;

const CHARACTER_WIDTH_EMS = 0.58;
const MAX_DOUBLED_SIZE = 100;

function escapeXml(text) {
  return text.replace(/[<>&]/g, (character) => `&#${character.codePointAt(0)};`);
}

function renderLabel(label, centerX, top, width) {
  return label
    .split("\n")
    .map((line, index) => {
      const baseline = top + (index + 0.8) * LABEL_LINE_HEIGHT;
      const fontSize = Math.min(MAX_FONT_SIZE, width / (line.length * CHARACTER_WIDTH_EMS));
      return `<text x="${centerX}" y="${baseline}" font-size="${fontSize}">${escapeXml(line)}</text>`;
    })
    .join("");
}

function measureGrid(cells, size) {
  const scale = size <= MAX_DOUBLED_SIZE ? 2 : 1;
  const labelLineCount = Math.max(...cells.map(({ label }) => label.split("\n").length));
  const cellWidth = Math.max(MIN_CELL_WIDTH, size * scale + PADDING);
  const cellHeight = size * scale + labelLineCount * LABEL_LINE_HEIGHT + PADDING;
  const columnCount = Math.min(cells.length, Math.floor(MAX_SHEET_WIDTH / cellWidth) || 1);
  return { scale, cellWidth, cellHeight, columnCount };
}

/** Splits `cells` into groups that each fill one sheet of about a screen's size. */
export function paginateCells(cells, size) {
  const { cellHeight, columnCount } = measureGrid(cells, size);
  const pageSize = columnCount * (Math.floor(MAX_SHEET_HEIGHT / cellHeight) || 1);
  return Array.from({ length: Math.ceil(cells.length / pageSize) }, (_, index) =>
    cells.slice(index * pageSize, (index + 1) * pageSize)
  );
}

function writeSketchCell({ svgPath, fills }, size, palette) {
  return svgPath ? writeSketchSvg({ svgPath, fills, strokes: null }, size, palette) : "";
}

/**
 * Renders labelled cells in a grid. Sizes up to 100 points are rendered at 2x scale.
 *
 * @param {{label: string, svgPath?: string, fills?: object[]}[]} cells `label` may have several lines.
 * @param {{size: number, isDark?: boolean, writeCell?: Function}} options `size` is the side of
 *   one cell in points. `writeCell` returns a cell's SVG, by default through the app's renderer.
 * @returns {Buffer} A PNG image.
 */
export function renderContactSheet(cells, { size, isDark = false, writeCell = writeSketchCell }) {
  const palette = getPalette({ isDark });
  const { scale, cellWidth, cellHeight, columnCount } = measureGrid(cells, size);
  const rowCount = Math.ceil(cells.length / columnCount);

  const cellElements = cells.map((cell, index) => {
    const centerX = ((index % columnCount) + 0.5) * cellWidth;
    const top = Math.floor(index / columnCount) * cellHeight;
    return `<g transform="translate(${centerX - (size * scale) / 2} ${top}) scale(${scale})">
      ${writeCell(cell, size, palette)}</g>${renderLabel(cell.label, centerX, top + size * scale, cellWidth)}`;
  });
  const svgText = `<svg xmlns="http://www.w3.org/2000/svg" width="${columnCount * cellWidth}"
    height="${rowCount * cellHeight}" font-family="Inter" text-anchor="middle"
    fill="${palette.pencils.graphite}">${cellElements.join("")}</svg>`;

  const font = { fontFiles: [LABEL_FONT_PATH], loadSystemFonts: false };
  return new Resvg(svgText, { background: palette.paper, font }).render().asPng();
}
