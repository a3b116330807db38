import { readFileSync } from "node:fs";
import { drawSketch } from "../../src/pencil/draw-sketch.js";
import { flattenSvg } from "../art/flatten-svg.js";

const MAX_LIBRARY_BYTES = 450_000;

/** Returns the text of assets/library.json for `catalog`, one item a line to keep diffs small. */
export function buildLibrary(catalog) {
  const lines = catalog.map(({ filePath, ...item }) => {
    const svgPath = drawSketch(flattenSvg(readFileSync(filePath, "utf8")), item.slug);
    return JSON.stringify({ ...item, svgPath });
  });
  const libraryText = `[\n${lines.join(",\n")}\n]\n`;
  const byteCount = Buffer.byteLength(libraryText);
  if (byteCount > MAX_LIBRARY_BYTES) {
    throw new Error(`The library has ${byteCount} bytes; the limit is ${MAX_LIBRARY_BYTES}.`);
  }
  return libraryText;
}
