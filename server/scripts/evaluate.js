import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";
import { runMain } from "../dist/cli/run-main.js";
import { SetupError } from "../dist/cli/setup-error.js";
import { useApplicationContext } from "../dist/cli/use-application-context.js";
import { DatabaseSetupService } from "../dist/database/database-setup.service.js";
import { ENGLISH, LANGUAGES } from "../dist/lexicon/languages.js";
import { MatchType } from "../dist/lexicon/match-type.js";
import { SketchModule } from "../dist/sketch/sketch.module.js";
import { sketchRequestSchema } from "../dist/sketch/sketch.schemas.js";
import { SketchService } from "../dist/sketch/sketch.service.js";
import { readWordFile } from "./lib/read-word-file.js";
import { paginateCells, renderContactSheet } from "./lib/render-contact-sheet.js";

const USAGE =
  "Usage: evaluate [--language TAG] [--variant N] [--size POINTS] WORD_FILE OUTPUT_DIRECTORY";

function parseOptions() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      language: { type: "string", default: ENGLISH },
      variant: { type: "string", default: "0" },
      size: { type: "string", default: "150" }
    }
  });
  const [wordFile, outputDirectory] = positionals;
  const variant = Number(values.variant);
  const size = Number(values.size);
  if (positionals.length !== 2 || !(Number.isInteger(variant) && variant >= 0 && size > 0)) {
    throw new SetupError(USAGE);
  }
  const { language } = values;
  if (!LANGUAGES.includes(language)) {
    throw new SetupError(`--language must be one of ${LANGUAGES.join(", ")}`);
  }
  return { wordFile, outputDirectory, language, variant, size };
}

async function sketchWords(words, { language, variant }, sketchService) {
  const results = [];
  for (const word of words) {
    const request = sketchRequestSchema.safeParse({ word });
    const sketch = request.success
      ? await sketchService.createSketch(request.data.word, variant, language)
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
  const words = readWordFile(options.wordFile);
  const results = await useApplicationContext(SketchModule, async (context) => {
    await context.get(DatabaseSetupService).setUpDatabase();
    return sketchWords(words, options, context.get(SketchService));
  });
  writeResults(results, options);
  printSummary(results);
});
