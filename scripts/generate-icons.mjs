// Writes assets/mark.json and assets/images/ from server/artwork/brand/. The output is deterministic.
import { readFileSync, writeFileSync } from "node:fs";
import { createRequire } from "node:module";
import { ICON_BACKGROUND_COLOR } from "../constants/colors.js";
import { GRAPHITE } from "../constants/pencils.js";
import { flattenSvg, listShapes } from "../server/seed/art/flatten-svg.js";
import { drawSketch } from "../server/src/pencil/draw-sketch.js";
import { toCurveData } from "../utils/sketch/curves.js";
import { getPalette } from "../utils/sketch/palette.js";
import { parseSvgPath } from "../utils/sketch/svgPath.js";
import { writeSketchSvg, writeSvg } from "../utils/sketch/svgWriter.js";
import { VIEW_BOX, VIEW_SIZE } from "../utils/sketch/viewBox.js";

// The rasterizer is one of the server's packages, like the distortion.
const requireFromServer = createRequire(new URL("../server/package.json", import.meta.url));
const { Resvg } = requireFromServer("@resvg/resvg-js");

const ARTWORK_DIRECTORY = new URL("../server/artwork/brand/", import.meta.url);
const ASSET_DIRECTORY = new URL("../assets/", import.meta.url);
// The page outweighs the pencil, so the mark looks centered when it is slightly to the right.
const OPTICAL_OFFSET_X = 0.02;
const SEED = "pencilday-9";
// The size in points for which the mark is rendered. It sets the coarseness of the hatching.
const MARK_SIZE = 130;
// An icon is seen at about 60 pt, so its line is twice as wide as that of a sketch.
const ICON_LINE_WIDTH = 0.03;

const readArtwork = (fileName) => readFileSync(new URL(fileName, ARTWORK_DIRECTORY), "utf8");

const mark = drawSketch(
  {
    polylines: flattenSvg(readArtwork("mark.svg")),
    fills: listShapes(readArtwork("mark-colors.svg")).map(({ fill, polylines }) => ({
      color: fill,
      rings: polylines
    }))
  },
  SEED
);
const boldMark = {
  lines: [{ color: GRAPHITE, width: ICON_LINE_WIDTH, svgPath: mark.svgPath }],
  fills: mark.fills
};

const writeShadedMark = (sketch, paletteOptions) =>
  writeSketchSvg(sketch, MARK_SIZE, getPalette(paletteOptions));

/** Returns the outline in solid white, for images that the system tints. */
function writeMaskMark(strokeWidth) {
  const pathData = parseSvgPath(mark.svgPath, VIEW_SIZE).map(toCurveData).join("");
  const frame = { width: MARK_SIZE, height: MARK_SIZE };
  return writeSvg([{ d: pathData, stroke: "#FFFFFF", strokeWidth }], VIEW_BOX, frame);
}

// `scale` is the mark's size relative to the image. Android's launchers can mask an adaptive icon
// to a circle of 61% of the canvas.
const IMAGES = {
  "icon.png": {
    markSvg: writeShadedMark(boldMark),
    scale: 0.96,
    background: ICON_BACKGROUND_COLOR
  },
  "icon-dark.png": { markSvg: writeShadedMark(boldMark, { isDark: true }), scale: 0.96 },
  "icon-tinted.png": { markSvg: writeMaskMark(34), scale: 0.96, background: "#000000" },
  "adaptive-icon.png": { markSvg: writeShadedMark(boldMark), scale: 0.55 },
  "monochrome-icon.png": { markSvg: writeMaskMark(40), scale: 0.54 },
  "notification-icon.png": { markSvg: writeMaskMark(55), scale: 1.04, pixelSize: 96 },
  "splash.png": { markSvg: writeShadedMark(mark), scale: 0.96, pixelSize: 800 },
  "splash-dark.png": {
    markSvg: writeShadedMark(mark, { isDark: true }),
    scale: 0.96,
    pixelSize: 800
  }
};

function renderImage({ markSvg, scale, background, pixelSize = 1024 }) {
  const side = MARK_SIZE / scale;
  const top = (MARK_SIZE - side) / 2;
  const left = top - OPTICAL_OFFSET_X * MARK_SIZE;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" height="${pixelSize}"
    viewBox="${left} ${top} ${side} ${side}">${markSvg}</svg>`;
  return new Resvg(svg, { background, font: { loadSystemFonts: false } }).render().asPng();
}

writeFileSync(new URL("mark.json", ASSET_DIRECTORY), `${JSON.stringify(mark)}\n`);
for (const [fileName, options] of Object.entries(IMAGES)) {
  writeFileSync(new URL(`images/${fileName}`, ASSET_DIRECTORY), renderImage(options));
}
