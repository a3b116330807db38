import { WHITE } from "../../src/pencil/pencil-names.js";
import { listShapes } from "../art/flatten-svg.js";
import { readPackageFile } from "../art/read-art-svg.js";

// OpenMoji's palette. A shadow tone maps to the pencil of the color that it usually shades.
const COLOR_NAMES_BY_FILL = new Map(
  Object.entries({
    red: ["#ea5a47", "#d22f27", "#781e32"],
    orange: ["#f4aa41", "#e27022"],
    yellow: ["#fcea2b", "#f1b31c"],
    green: ["#b1cc33", "#5c9e31", "#186648"],
    blue: ["#92d3f5", "#61b2e4", "#1e50a0"],
    violet: ["#b399c8", "#8967aa"],
    pink: ["#ffa7c0", "#e67a94"],
    brown: ["#a57939", "#6a462f"],
    gray: ["#9b9b9a", "#3f3f3f"],
    silver: ["#d0cfce"],
    white: ["#fff", "#ffffff"]
  }).flatMap(([name, fills]) => fills.map((fill) => [fill, name]))
);

function getColorName({ fill, layerId }) {
  const name = COLOR_NAMES_BY_FILL.get(fill?.toLowerCase());
  return name && layerId?.startsWith("skin") ? "skin" : name;
}

/**
 * Returns the colored shapes of an OpenMoji in paint order, as {colors, rings}.
 *
 * @param {Map<string, string[]>} replacements The pencils for a source color, if not its default.
 */
export function readOpenmojiLayers(hexcode, replacements) {
  const shapes = listShapes(readPackageFile(`openmoji/color/svg/${hexcode}.svg`))
    .map((shape) => ({ name: getColorName(shape), rings: shape.polylines }))
    .filter(({ name }) => name);
  // There is one gray pencil, so silver becomes white where it has to differ from gray.
  const hasGray = shapes.some(({ name }) => name === "gray");
  const defaultPencils = { silver: hasGray ? WHITE : "gray", skin: WHITE };
  return shapes.map(({ name, rings }) => ({
    colors: replacements.get(name) ?? [defaultPencils[name] ?? name],
    rings
  }));
}
