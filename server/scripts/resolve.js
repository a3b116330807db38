// Validates one language's files and prints what each word resolves to, without a database.
import { parseArgs } from "node:util";
import { buildSeedData } from "../seed/build-seed-data.js";
import { computeFingerprint } from "../seed/fingerprint.js";
import { findLanguageErrors } from "../seed/languages/validate-language.js";
import { lexiconDataset } from "../seed/lexicon/dataset.js";
import { runMain } from "../src/cli/run-main.js";
import { SetupError } from "../src/cli/setup-error.js";
import { getSeedFilePath, readSeedHeader, SEED_DATA_DIRECTORY } from "../src/database/seed-file.js";
import { ENGLISH, LANGUAGES } from "../src/lexicon/languages.js";
import { resolveWord } from "../src/lexicon/resolve-word.js";
import { readWordFile } from "./lib/read-word-file.js";
import { SeedRepository } from "./lib/seed-repository.js";

const USAGE = `Usage: resolve [--language ${LANGUAGES.join("|")}] [WORD_FILE...]`;

/** Builds the English lexicon only if it is missing, since that takes far longer than the rest. */
async function prepareLexicon() {
  const header = await readSeedHeader(getSeedFilePath(SEED_DATA_DIRECTORY, lexiconDataset.name));
  if (!header) await buildSeedData([lexiconDataset]);
  else if (header.fingerprint !== computeFingerprint(lexiconDataset)) {
    console.error("The English lexicon is outdated: npm run build:seed updates it.");
  }
}

async function printMatches(words, language, repository) {
  let pictureCount = 0;
  for (const word of words) {
    const match = await resolveWord(word, language, repository);
    if (match?.targets) pictureCount += 1;
    const fields = [match?.matchType ?? "no picture", match?.targets?.[0].join(" + ")];
    console.log(`${word} -> ${fields.filter(Boolean).join(", ")}`);
  }
  if (words.length > 0) console.log(`Pictures: ${pictureCount} of ${words.length} words`);
}

await runMain(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { language: { type: "string", default: ENGLISH } }
  });
  const { language } = values;
  if (!LANGUAGES.includes(language)) throw new SetupError(USAGE);

  await prepareLexicon();
  const repository = new SeedRepository();
  await printMatches(positionals.flatMap(readWordFile), language, repository);
  const errors = await findLanguageErrors(language, repository);
  if (errors.length > 0) throw new SetupError(errors.join("\n"));
});
