import { drawSketch } from "../../src/pencil/draw-sketch.js";
import { loadColoredArt } from "../colors/load-colored-art.js";

/** Returns the {svgPath, fills} of `artId` in its usual pencils, seeded by the name in the id. */
export function drawArt(artId, coloring) {
  const { polylines, fills } = loadColoredArt(artId, coloring);
  const usualFills = fills.map(({ colors, rings }) => ({ color: colors[0], rings }));
  return drawSketch({ polylines, fills: usualFills }, artId.split(":")[1]);
}
