// Usage: npm run --silent format:words -- LANGUAGE
// Rewrites vocabulary.json and care.json of LANGUAGE: removes repeated terms, sorts every list
// except `tags`, whose order is a ranking, and wraps long lists into arrays of lines.
import { readFileSync, writeFileSync } from "node:fs";
import { fileURLToPath } from "node:url";
import prettier from "prettier";
import { splitList } from "../utils/suggestion/tokenize.js";
import { parseLanguageArguments } from "./suggestions/commandLine.mjs";

const MAX_LINE_WIDTH = 86;

const isAscii = (term) => /^\p{ASCII}*$/u.test(term);

function wrapTerms(terms) {
  const lines = [];
  for (const term of terms) {
    const extendedLine = `${lines.at(-1)} ${term}`;
    if (lines.length > 0 && prettier.util.getStringWidth(extendedLine) <= MAX_LINE_WIDTH) {
      lines[lines.length - 1] = extendedLine;
    } else {
      lines.push(term);
    }
  }
  return lines;
}

/** Hermes stores a string with any other character in UTF-16, so ASCII terms get their own lines. */
function wrapSortedTerms(terms) {
  const sortedTerms = terms.toSorted();
  return [
    ...wrapTerms(sortedTerms.filter(isAscii)),
    ...wrapTerms(sortedTerms.filter((term) => !isAscii(term)))
  ];
}

function formatValue(key, value) {
  if (key === "name") return value;
  if (typeof value === "string" || Array.isArray(value)) {
    const terms = [...new Set(splitList(value))];
    const lines = key === "tags" ? wrapTerms(terms) : wrapSortedTerms(terms);
    return lines.length > 1 ? lines : lines.join("");
  }
  return Object.fromEntries(
    Object.entries(value).map(([childKey, child]) => [childKey, formatValue(childKey, child)])
  );
}

const { language } = parseLanguageArguments("format:words -- LANGUAGE");
for (const fileName of ["vocabulary", "care"]) {
  const filepath = fileURLToPath(
    new URL(`../locales/${language}/${fileName}.json`, import.meta.url)
  );
  const json = JSON.stringify(
    formatValue(fileName, JSON.parse(readFileSync(filepath, "utf8"))),
    null,
    2
  );
  writeFileSync(
    filepath,
    await prettier.format(json, { ...(await prettier.resolveConfig(filepath)), filepath })
  );
}
