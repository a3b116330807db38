import { createRequire } from "node:module";
import { CARE_TOPICS, UNCLEAR_TOPIC } from "../../src/lexicon/care.js";
import { ENGLISH } from "../../src/lexicon/languages.js";
import { toTerm } from "../../src/lexicon/tokenize.js";
import { Caution } from "../../src/lexicon/word-classes.js";
import { readKeyedItems } from "../read-tsv.js";
import { PatternCompiler } from "./pattern-compiler.js";

const require = createRequire(import.meta.url);

function readPatternFile(tag, fileName, keys) {
  const isValidKey = (key) => key.startsWith("@") || keys.includes(key);
  return readKeyedItems(`languages/${tag}/${fileName}`, isValidKey);
}

/** Compiles the records of each of `keys` in turn, those of more elements first. */
function compileRecords(records, keys, compiler) {
  const countElements = ({ item }) => item.split(" ").length;
  return keys.flatMap((key) =>
    records
      .filter((record) => record.key === key)
      .sort((first, second) => countElements(second) - countElements(first))
      .map((record) => ({ key, ...compiler.compilePattern(record) }))
  );
}

/** Compiles the care.tsv of language `tag`. docs/word-data.md describes the pattern syntax. */
export function buildCarePatterns(tag, grammar) {
  const keys = ["harmless", ...Object.keys(CARE_TOPICS), UNCLEAR_TOPIC, ...Object.values(Caution)];
  const records = readPatternFile(tag, "care.tsv", keys);
  const compiler = new PatternCompiler(records, grammar, { areAccentsOptional: true });
  return compileRecords(records, keys, compiler);
}

/** Returns the English list of naughty-words as records, without the `unlisted` ones of `records`. */
function readPackageRecords(records) {
  const unlistedTerms = records.filter(({ key }) => key === "unlisted").map(({ item }) => item);
  return require("naughty-words/en.json")
    .map((word) => ({ location: "naughty-words", key: "rejected", item: toTerm(word) }))
    .filter(({ item }) => !unlistedTerms.includes(item))
    .flatMap((record) => [record, { ...record, item: `${record.item}s` }]);
}

/** Compiles the rejected.tsv of language `tag`. Accents are significant: "coño" is not "cono". */
export function buildRejectionPatterns(tag, grammar) {
  const keys = ["allowed", "rejected"];
  const records = readPatternFile(tag, "rejected.tsv", [...keys, "unlisted"]);
  if (tag === ENGLISH) records.push(...readPackageRecords(records));
  const compiler = new PatternCompiler(records, grammar, { areAccentsOptional: false });
  return compileRecords(records, keys, compiler);
}
