// Usage: node --experimental-detect-module scripts/evaluate-suggestions.mjs [--misses] [FILE...]
// Each FILE has one diary line per row, then a tab and the acceptable slugs, separated by spaces.
import { readFileSync } from "node:fs";
import { basename } from "node:path";
import { fileURLToPath } from "node:url";
import { parseArgs } from "node:util";
import { suggestSketches } from "../utils/suggestion/suggestSketches.js";

const VISIBLE_SUGGESTION_COUNT = 4;

const resolvePath = (path) => fileURLToPath(new URL(path, import.meta.url));
const libraryItems = JSON.parse(readFileSync(resolvePath("../assets/library.json"), "utf8"));
const librarySlugs = new Set(libraryItems.map(({ slug }) => slug));

function evaluateRow(row) {
  const [text, labels = ""] = row.split("\t");
  const expectedSlugs = labels.split(" ");
  const unknownSlug = expectedSlugs.find((slug) => !librarySlugs.has(slug));
  if (unknownSlug !== undefined) throw new Error(`Unknown slug "${unknownSlug}" in row "${row}"`);
  const suggestedSlugs = suggestSketches(text, libraryItems)
    .slice(0, VISIBLE_SUGGESTION_COUNT)
    .map(({ slug }) => slug);
  const hitIndex = suggestedSlugs.findIndex((slug) => expectedSlugs.includes(slug));
  return { text, expectedSlugs, suggestedSlugs, hitIndex };
}

function formatShare(results, predicate) {
  return `${((100 * results.filter(predicate).length) / results.length).toFixed(1)}%`;
}

const { values: options, positionals } = parseArgs({
  options: { misses: { type: "boolean" } },
  allowPositionals: true
});
const defaultPaths = ["tuning", "held-out"].map((name) =>
  resolvePath(`../test/fixtures/suggestions/${name}.tsv`)
);

const summary = {};
for (const path of positionals.length > 0 ? positionals : defaultPaths) {
  const results = readFileSync(path, "utf8").trim().split(/\r?\n/).map(evaluateRow);
  summary[basename(path)] = {
    lines: results.length,
    "any suggestion": formatShare(results, ({ suggestedSlugs }) => suggestedSlugs.length > 0),
    "fit in top 4": formatShare(results, ({ hitIndex }) => hitIndex >= 0),
    "fit first": formatShare(results, ({ hitIndex }) => hitIndex === 0)
  };
  if (!options.misses) continue;
  for (const { text, expectedSlugs, suggestedSlugs, hitIndex } of results) {
    if (hitIndex < 0) console.log(`${text}\n  expected ${expectedSlugs}; actual ${suggestedSlugs}`);
  }
}
console.table(summary);
