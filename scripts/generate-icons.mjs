// Writes assets/mark.json and assets/images/ from server/artwork/brand/. The output is deterministic.
import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { createRequire } from "node:module";
import { DARK_COLORS, ICON_BACKGROUND_COLOR, LIGHT_COLORS } from "../constants/colors.js";

import { flattenSvg } from "../server/seed/art/flatten-svg.js";
import { drawSketch } from "../server/src/pencil/draw-sketch.js";

// The rasterizer is one of the server's packages, like the distortion.
const requireFromServer = createRequire(new URL("../server/package.json", import.meta.url));
const { Resvg } = requireFromServer("@resvg/resvg-js");

const ARTWORK_DIRECTORY = new URL("../server/artwork/brand/", import.meta.url);
const ASSET_DIRECTORY = new URL("../assets/", import.meta.url);
// The page outweighs the pencil, so the mark looks centered when it is slightly to the right.
const OPTICAL_OFFSET_X = 0.02;
const SEED = "pencilday-9";

const ROSE = ICON_BACKGROUND_COLOR;
const GRAPHITE = LIGHT_COLORS.text;
const INK = "#3A2A28";
const CHALK = DARK_COLORS.text;
const WHITE = "#FFFFFF";

// `scale` is the mark's size relative to the image. Android's launchers can mask an adaptive icon
// to a circle of 61% of the canvas.
const IMAGES = {
  "icon.png": { size: 1024, scale: 0.92, background: ROSE, stroke: INK, isColored: true },
  "icon-dark.png": { size: 1024, scale: 0.92, stroke: CHALK, strokeWidth: 0.034 },
  "icon-tinted.png": {
    size: 1024,
    scale: 0.92,
    background: "#000000",
    stroke: WHITE,
    strokeWidth: 0.034
  },
  "adaptive-icon.png": { size: 1024, scale: 0.55, stroke: INK, isColored: true },
  "monochrome-icon.png": { size: 1024, scale: 0.54, stroke: WHITE, strokeWidth: 0.04 },
  "notification-icon.png": { size: 96, scale: 1.04, stroke: WHITE, strokeWidth: 0.055 },
  "splash.png": { size: 1024, scale: 0.96, stroke: GRAPHITE, strokeWidth: 0.016 },
  "splash-dark.png": { size: 1024, scale: 0.96, stroke: CHALK, strokeWidth: 0.016 }
};

const readArtwork = (fileName) => readFileSync(new URL(fileName, ARTWORK_DIRECTORY), "utf8");

/** Distorts the outline and the color shapes in one call, so that both get the same warp. */
function drawMark() {
  const strokePolylines = flattenSvg(readArtwork("mark.svg"));
  const colorSvg = readArtwork("mark-colors.svg");
  const colors = [...colorSvg.matchAll(/fill="(#\w+)"/g)].map(([, color]) => color);
  const subpaths = drawSketch([...strokePolylines, ...flattenSvg(colorSvg)], SEED).split(/ (?=M)/);
  const colorSubpaths = subpaths.slice(strokePolylines.length);
  return {
    svgPath: subpaths.slice(0, strokePolylines.length).join(" "),
    colorShapes: colorSubpaths.map((subpath, index) => ({ subpath, color: colors[index] }))
  };
}

function renderImage(mark, { size, scale, background, stroke, strokeWidth = 0.026, isColored }) {
  const colorShapes = isColored ? mark.colorShapes : [];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 1 1">
    <g transform="translate(0.5 0.5) scale(${scale}) translate(${OPTICAL_OFFSET_X - 0.5} -0.5)">
      ${colorShapes.map(({ subpath, color }) => `<path d="${subpath}" fill="${color}"/>`).join("")}
      <path d="${mark.svgPath}" fill="none" stroke="${stroke}" stroke-width="${strokeWidth}"
        stroke-linecap="round" stroke-linejoin="round"/>
    </g>
  </svg>`;
  return new Resvg(svg, { background, font: { loadSystemFonts: false } }).render().asPng();
}

const mark = drawMark();
mkdirSync(new URL("images/", ASSET_DIRECTORY), { recursive: true });
writeFileSync(
  new URL("mark.json", ASSET_DIRECTORY),
  `${JSON.stringify({ svgPath: mark.svgPath })}\n`
);
for (const [fileName, options] of Object.entries(IMAGES)) {
  writeFileSync(new URL(`images/${fileName}`, ASSET_DIRECTORY), renderImage(mark, options));
}
