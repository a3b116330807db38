import { writeFileSync } from "node:fs";
import { parseArgs } from "node:util";
import { loadArt } from "../seed/art/load-art.js";
import { readSubjects } from "../seed/subjects/read-subjects.js";
import { runMain } from "../src/cli/run-main.js";
import { SetupError } from "../src/cli/setup-error.js";
import { drawSketch } from "../src/pencil/draw-sketch.js";
import { renderContactSheet } from "./lib/render-contact-sheet.js";

const USAGE = "Usage: node scripts/subject-sheet.js --output FILE.png SUBJECT_NAME_OR_ART_ID...";
const SKETCH_SIZE = 150;

function createCell(artId, label) {
  return { label, svgPath: drawSketch(loadArt(artId), artId) };
}

/** Returns one cell for an art id, or one cell for each art id of a subject. */
function createCells(argument, subjects) {
  if (argument.includes(":")) return [createCell(argument, argument)];
  const subject = subjects.find(({ name }) => name === argument);
  if (!subject) throw new SetupError(`Unknown subject "${argument}"`);
  return subject.artIds.map((artId) => createCell(artId, `${subject.name}\n${artId}`));
}

await runMain(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { output: { type: "string" } }
  });
  if (!values.output?.endsWith(".png") || positionals.length === 0) throw new SetupError(USAGE);

  const subjects = readSubjects();
  const cells = positionals.flatMap((argument) => createCells(argument, subjects));
  writeFileSync(values.output, renderContactSheet(cells, { size: SKETCH_SIZE }));
  console.log(`Wrote ${cells.length} drawings to ${values.output}`);
});
