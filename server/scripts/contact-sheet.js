import { mkdirSync, readdirSync, statSync, writeFileSync } from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";
import { readColorings } from "../seed/colors/read-colorings.js";
import { readCatalog } from "../seed/library/catalog.js";
import { drawArt } from "../seed/library/draw-art.js";
import { readSubjects } from "../seed/subjects/read-subjects.js";
import { runMain } from "../src/cli/run-main.js";
import { SetupError } from "../src/cli/setup-error.js";
import { createRandom } from "../src/pencil/noise.js";
import { WHITE } from "../src/pencil/pencil-names.js";
import { paginateCells, renderContactSheet } from "./lib/render-contact-sheet.js";
import { writeRegionCell } from "./lib/write-region-cell.js";

const USAGE = `Usage: contact-sheet [--size POINTS] [--dark] [--regions] [--blind SEED] --output FILE.png SELECTOR...
A selector is "library", an art id, a subject name, a file in data/subjects or a path in artwork/.`;
const DEFAULT_SKETCH_SIZE = 46;
const DEFAULT_REGIONS_SIZE = 224;

const toOwnArtId = (filePath) => `own:${path.basename(filePath, ".svg")}`;

function listSvgFiles(inputPath) {
  if (!statSync(inputPath).isDirectory()) return [inputPath];
  return readdirSync(inputPath, { recursive: true })
    .filter((name) => name.endsWith(".svg"))
    .sort();
}

function selectArtIds(selector, subjects) {
  if (selector === "library") return readCatalog().map(({ slug }) => toOwnArtId(slug));
  if (selector.includes(":")) return [selector];
  if (/(^|\/)artwork(\/|$)/.test(selector)) return listSvgFiles(selector).map(toOwnArtId);
  const artIds = subjects
    .filter(({ name, location }) => name === selector || location.startsWith(`${selector}:`))
    .flatMap((subject) => subject.drawnArtIds);
  if (artIds.length === 0) throw new SetupError(`No subject matches "${selector}"`);
  return artIds;
}

function getLabel(artId, subjects) {
  const subject = subjects.find(({ artIds }) => artIds.includes(artId));
  return subject ? `${subject.name}\n${artId}` : artId;
}

/** Shuffles and numbers `cells`, and writes the art id of each number to `keyPath`. */
function anonymizeCells(cells, seed, keyPath) {
  const getRandom = createRandom(seed);
  const numberedCells = cells
    .map((cell) => ({ cell, sortKey: getRandom() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ cell }, index) => ({ ...cell, label: String(index + 1) }));
  const key = Object.fromEntries(numberedCells.map(({ label, artId }) => [label, artId]));
  writeFileSync(keyPath, JSON.stringify(key, null, 2));
  return numberedCells;
}

function parseOptions() {
  const { values, positionals: selectors } = parseArgs({
    allowPositionals: true,
    options: {
      size: { type: "string" },
      output: { type: "string" },
      blind: { type: "string" },
      dark: { type: "boolean" },
      regions: { type: "boolean" }
    }
  });
  const size = Number(values.size ?? (values.regions ? DEFAULT_REGIONS_SIZE : DEFAULT_SKETCH_SIZE));
  if (!values.output?.endsWith(".png") || !(size > 0) || selectors.length === 0) {
    throw new SetupError(USAGE);
  }
  return { ...values, size, selectors };
}

await runMain(() => {
  const { size, selectors, output, blind, dark, regions } = parseOptions();
  const getOutputPath = (suffix) => output.replace(/\.png$/, suffix);
  const subjects = readSubjects();
  const colorings = readColorings();
  let cells = selectors
    .flatMap((selector) => selectArtIds(selector, subjects))
    .map((artId) => ({ artId, label: getLabel(artId, subjects), coloring: colorings.get(artId) }))
    .map((cell) => (regions ? cell : { ...cell, ...drawArt(cell.artId, cell.coloring) }));

  mkdirSync(path.dirname(output), { recursive: true });
  if (blind !== undefined) cells = anonymizeCells(cells, blind, getOutputPath(".key.json"));
  const options = { size, isDark: dark, writeCell: regions ? writeRegionCell : undefined };
  const pages = paginateCells(cells, size);
  pages.forEach((pageCells, index) => {
    const filePath = pages.length === 1 ? output : getOutputPath(`-${index + 1}.png`);
    writeFileSync(filePath, renderContactSheet(pageCells, options));
    console.log(`Wrote ${pageCells.length} drawings to ${filePath}`);
  });
  const uncoloredArtIds = cells
    .filter(({ fills }) => fills?.every(({ color }) => color === WHITE))
    .map(({ artId }) => artId);
  if (uncoloredArtIds.length > 0) console.log(`Without color: ${uncoloredArtIds.join(" ")}`);
});
