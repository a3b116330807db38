import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";
import { runMain } from "../dist/cli/run-main.js";
import { SetupError } from "../dist/cli/setup-error.js";
import { useApplicationContext } from "../dist/cli/use-application-context.js";
import { DatabaseSetupService } from "../dist/database/database-setup.service.js";
import { MatchType } from "../dist/lexicon/match-type.js";
import { SketchModule } from "../dist/sketch/sketch.module.js";
import { sketchRequestSchema } from "../dist/sketch/sketch.schemas.js";
import { SketchService } from "../dist/sketch/sketch.service.js";
import { paginateCells, renderContactSheet } from "./lib/render-contact-sheet.js";

const USAGE = "Usage: evaluate [--variant N] [--size POINTS] WORD_FILE OUTPUT_DIRECTORY";

function parseOptions() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { variant: { type: "string", default: "0" }, size: { type: "string", default: "150" } }
  });
  const [wordFile, outputDirectory] = positionals;
  const variant = Number(values.variant);
  const size = Number(values.size);
  if (positionals.length !== 2 || !(Number.isInteger(variant) && variant >= 0 && size > 0)) {
    throw new SetupError(USAGE);
  }
  return { wordFile, outputDirectory, variant, size };
}

async function sketchWords(words, variant, sketchService) {
  const results = [];
  for (const word of words) {
    const request = sketchRequestSchema.safeParse({ word });
    const sketch = request.success
      ? await sketchService.createSketch(request.data.word, variant)
      : { matchType: MatchType.REJECTED, subjects: [] };
    results.push({ word, ...sketch });
  }
  return results;
}

function writeResults(results, { outputDirectory, size }) {
  mkdirSync(outputDirectory, { recursive: true });
  const lines = results.map(
    ({ word, matchType, subjects }) => `${JSON.stringify({ word, matchType, subjects })}\n`
  );
  writeFileSync(path.join(outputDirectory, "results.jsonl"), lines.join(""));

  const cells = results.map(({ word, matchType, subjects, svgPath, fills }) => ({
    label: `${word}\n${subjects.join(" + ")}\n${matchType}`,
    svgPath,
    fills
  }));
  paginateCells(cells, size).forEach((pageCells, index) => {
    const fileName = `sheet-${String(index + 1).padStart(2, "0")}.png`;
    writeFileSync(path.join(outputDirectory, fileName), renderContactSheet(pageCells, { size }));
  });
}

function printSummary(results) {
  const counts = {};
  for (const { matchType } of results) counts[matchType] = (counts[matchType] ?? 0) + 1;
  console.table(counts);
  const pictureCount = results.filter(({ subjects }) => subjects.length > 0).length;
  const percentage = ((100 * pictureCount) / results.length).toFixed(1);
  console.log(`Pictures: ${pictureCount} of ${results.length} words (${percentage}%)`);
}

await runMain(async () => {
  const options = parseOptions();
  const words = readFileSync(options.wordFile, "utf8")
    .split("\n")
    .map((line) => line.trim())
    .filter(Boolean);
  const results = await useApplicationContext(SketchModule, async (context) => {
    await context.get(DatabaseSetupService).setUpDatabase();
    return sketchWords(words, options.variant, context.get(SketchService));
  });
  writeResults(results, options);
  printSummary(results);
});
