import { readColorings } from "../colors/read-colorings.js";
import { drawArt } from "./draw-art.js";

const MAX_LIBRARY_BYTES = 800_000;

/** The app parses the library at launch, so paths omit leading zeros and optional spaces. */
function shortenPaths(key, value) {
  return key === "svgPath" ? value.replace(/ (?=[ML])|0(?=\.)/g, "") : value;
}

/** Returns the text of assets/library.json for `catalog`, one item a line to keep diffs small. */
export function buildLibrary(catalog) {
  const colorings = readColorings();
  const lines = catalog.map((item) => {
    const artId = `own:${item.slug}`;
    return JSON.stringify({ ...item, ...drawArt(artId, colorings.get(artId)) }, shortenPaths);
  });
  const libraryText = `[\n${lines.join(",\n")}\n]\n`;
  const byteCount = Buffer.byteLength(libraryText);
  if (byteCount > MAX_LIBRARY_BYTES) {
    throw new Error(`The library has ${byteCount} bytes; the limit is ${MAX_LIBRARY_BYTES}.`);
  }
  return libraryText;
}
