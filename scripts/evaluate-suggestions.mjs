// Usage: npm run --silent evaluate:suggestions -- LANGUAGE [--misses] [FILE...]
// Validates the word data of LANGUAGE and scores each labelled FILE, by default the fixtures of
// LANGUAGE. Exits with 1 if the data is invalid. See docs/suggestions.md.
import { basename } from "node:path";
import { listFixturePaths, parseLanguageArguments, readLines } from "./suggestions/commandLine.mjs";
import { evaluateRow } from "./suggestions/evaluateRow.js";
import { listDataErrors, listUntranslatedSlugs } from "./suggestions/validateWordData.js";

function formatShare(results, predicate) {
  if (results.length === 0) return "";
  return `${((100 * results.filter(predicate).length) / results.length).toFixed(1)}%`;
}

function formatMatch({ term, entry, isNegated }) {
  return `${isNegated ? "¬" : ""}${term.normalize("NFC")}${entry.listName ? `(${entry.listName})` : ""}`;
}

function printMiss({ text, labels, slugs, line }) {
  const matches = [
    ...line.cueMatches.filter(({ entry }) => !entry.isCommon || entry.weights),
    ...line.careMatches
  ];
  console.log(
    `${text} | expected ${labels.join(" ")} | actual ${slugs.join(" ")} | ${line.language}: ${matches.map(formatMatch).join(" ")}`
  );
}

const isMiss = ({ expectedSlugs, hitIndex, failedRules }) =>
  failedRules.length > 0 || (expectedSlugs.length > 0 && hitIndex < 0);

const { language, paths, options } = parseLanguageArguments(
  "evaluate:suggestions -- LANGUAGE [--misses] [FILE...]",
  {
    options: { misses: { type: "boolean" } }
  }
);

const dataErrors = listDataErrors(language);
dataErrors.forEach((message) => console.error(message));
process.exitCode = dataErrors.length > 0 ? 1 : 0;
const untranslatedSlugs = listUntranslatedSlugs(language);
if (untranslatedSlugs.length > 0)
  console.error(`Not in vocabulary.json: ${untranslatedSlugs.join(" ")}`);

const summary = {};
for (const path of paths.length > 0 ? paths : listFixturePaths(language)) {
  const results = readLines(path)
    .filter(Boolean)
    .map((row) => evaluateRow(row, language));
  const subjectResults = results.filter(({ expectedSlugs }) => expectedSlugs.length > 0);
  summary[basename(path)] = {
    "subject lines": subjectResults.length,
    "fit in top 4": formatShare(subjectResults, ({ hitIndex }) => hitIndex >= 0),
    "fit first": formatShare(subjectResults, ({ hitIndex }) => hitIndex === 0),
    "care lines": results.filter(({ rules }) => rules.length > 0).length,
    "care failures": results.filter(({ failedRules }) => failedRules.length > 0).length
  };
  if (options.misses) results.filter(isMiss).forEach(printMiss);
}
console.table(summary);
