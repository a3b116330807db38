import { mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";
import { flattenSvg } from "../seed/art/flatten-svg.js";
import { drawSketch } from "../src/pencil/draw-sketch.js";
import { createRandom } from "../src/pencil/noise.js";
import { renderContactSheet } from "./lib/render-contact-sheet.js";

const USAGE =
  "Usage: contact-sheet [--size POINTS] --output FILE.png [--blind SEED] FILE_OR_DIRECTORY...";

function listSvgFiles(inputPath) {
  if (!statSync(inputPath).isDirectory()) return [inputPath];
  return readdirSync(inputPath, { recursive: true })
    .filter((name) => name.endsWith(".svg"))
    .sort()
    .map((name) => path.join(inputPath, name));
}

function createCell(filePath) {
  const slug = path.basename(filePath, ".svg");
  return { label: slug, svgPath: drawSketch(flattenSvg(readFileSync(filePath, "utf8")), slug) };
}

function shuffleCells(cells, seed) {
  const getRandom = createRandom(seed);
  return cells
    .map((cell) => ({ cell, sortKey: getRandom() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ cell }) => cell);
}

const { values: options, positionals: inputPaths } = parseArgs({
  allowPositionals: true,
  options: {
    size: { type: "string", default: "46" },
    output: { type: "string" },
    blind: { type: "string" }
  }
});
const size = Number(options.size);
let cells = inputPaths.flatMap(listSvgFiles).map(createCell);
if (!options.output?.endsWith(".png") || !(size > 0) || cells.length === 0) {
  console.error(USAGE);
  process.exit(1);
}

mkdirSync(path.dirname(options.output), { recursive: true });
if (options.blind !== undefined) {
  const shuffledCells = shuffleCells(cells, options.blind);
  const key = Object.fromEntries(shuffledCells.map(({ label }, index) => [index + 1, label]));
  writeFileSync(options.output.replace(/\.png$/, ".key.json"), JSON.stringify(key, null, 2));
  cells = shuffledCells.map((cell, index) => ({ ...cell, label: String(index + 1) }));
}
writeFileSync(options.output, renderContactSheet(cells, { size }));
console.log(`Wrote ${cells.length} drawings to ${options.output}`);
