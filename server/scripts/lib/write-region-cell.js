import { GRID_SIZE, loadColoredArt } from "../../seed/colors/load-colored-art.js";
import { DEFAULT_COLORING } from "../../seed/colors/read-colorings.js";
import { WHITE } from "../../src/pencil/pencil-names.js";
import { numberRegions } from "./number-regions.js";

const GRID_STEP = 10;
const WHITE_TINT = "#F3EAD8";
// Successive multiples of the golden angle give neighboring numbers distinct hues.
const HUE_STEP = 137.5;

const toPathData = (polylines) => polylines.map((points) => `M${points.join("L")}`).join("");

function writeGrid() {
  const positions = Array.from(
    { length: GRID_SIZE / GRID_STEP - 1 },
    (_, index) => (index + 1) * GRID_STEP
  );
  const elements = positions.map(
    (position) => `<path d="M${position} 4V${GRID_SIZE}M5 ${position}H${GRID_SIZE}" stroke="#3A7BD5"
      stroke-width="${position === GRID_SIZE / 2 ? 0.3 : 0.12}"/>
      <text x="${position}" y="3">${position}</text><text x="2.2" y="${position + 1.2}">${position}</text>`
  );
  return `<g font-size="3.6" fill="#3A7BD5">${elements.join("")}</g>`;
}

/**
 * Writes the SVG of a drawing with its numbered regions, its borders and the coordinate grid. It
 * shows the fills, or a tint for each region if there are none.
 */
export function writeRegionCell({ artId, coloring = DEFAULT_COLORING }, size, palette) {
  const { polylines, fills } = loadColoredArt(artId, coloring);
  const regions = numberRegions(polylines, coloring.borderPathData);
  const areas =
    fills.length > 0
      ? fills.map(({ colors, rings }) => ({
          rings,
          color: colors[0] === WHITE ? WHITE_TINT : palette.pencils[colors[0]]
        }))
      : regions.map(({ polygon }, index) => ({
          rings: polygon,
          color: `hsl(${Math.round(index * HUE_STEP) % 360}, 80%, 80%)`
        }));
  const areaElements = areas.map(
    ({ rings, color }) => `<path d="${toPathData(rings)}" fill="${color}"/>`
  );
  const numberElements = regions.map(
    ({ point: [x, y] }, index) => `<text x="${x}" y="${y + 1.8}">${index + 1}</text>`
  );
  return `<g transform="scale(${size / GRID_SIZE})">
    <g fill-rule="evenodd" fill-opacity="0.6">${areaElements.join("")}</g>${writeGrid()}
    <g fill="none" stroke-width="0.6" stroke-linecap="round">
      <path d="${toPathData(polylines)}" stroke="${palette.pencils.graphite}"/>
      <path d="${coloring.borderPathData}" stroke="#E000E0" stroke-dasharray="1"/>
    </g>
    <g font-size="5" fill="#C00000" stroke="#C00000" stroke-width="0.15">${numberElements.join("")}</g></g>`;
}
