// Writes locales/<tag>/sketchableWords.json, from which the app offers "Sketch it: heron".
import { mkdirSync, writeFileSync } from "node:fs";
import { format, resolveConfig } from "prettier";
import { buildSeedData } from "../seed/build-seed-data.js";
import { lexiconDataset } from "../seed/lexicon/dataset.js";
import { buildSketchableWords } from "../seed/sketchable/sketchable-words.js";
import { SeedRepository } from "./lib/seed-repository.js";

const MAX_FILE_BYTES = 40_000;

const prettierOptions = await resolveConfig(import.meta.url);

/**
 * Joins the words that share a first character, so that a new word changes only one line. ASCII words
 * have their own lines, because Hermes stores a string with any other character in UTF-16.
 */
function formatWords(words) {
  const wordsByGroup = new Map();
  for (const word of words) {
    const key = `${word[0]} ${/^\p{ASCII}*$/u.test(word)}`;
    wordsByGroup.set(key, [...(wordsByGroup.get(key) ?? []), word.replaceAll(" ", "_")]);
  }
  const lines = [...wordsByGroup.values()].map((group) => group.join(" "));
  return format(JSON.stringify(lines), { ...prettierOptions, parser: "json" });
}

await buildSeedData([lexiconDataset]);
for (const [tag, words] of Object.entries(await buildSketchableWords(new SeedRepository()))) {
  const text = await formatWords(words);
  const byteCount = Buffer.byteLength(text);
  if (byteCount > MAX_FILE_BYTES) {
    throw new Error(`The ${tag} words take ${byteCount} bytes, more than ${MAX_FILE_BYTES}`);
  }
  const directory = new URL(`../../locales/${tag}/`, import.meta.url);
  mkdirSync(directory, { recursive: true });
  writeFileSync(new URL("sketchableWords.json", directory), text);
  console.log(`Wrote ${words.length} words (${byteCount} bytes) to locales/${tag}`);
}
