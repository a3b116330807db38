import { createRequire } from "node:module";
import { foldAccents, segmentTokens, toTerm } from "./tokenize.js";

const require = createRequire(import.meta.url);
const listedWords = require("naughty-words/en.json");
const overrides = require("./rejected-words.json");

function createTermSet(words) {
  return new Set(words.map(toTerm).flatMap((term) => [term, `${term}s`]));
}

const REJECTED_TERMS = createTermSet([...listedWords, ...overrides.rejected]);
const ALLOWED_TERMS = createTermSet(overrides.allowed);

/**
 * Tests whether `tokens` contain a slur or an explicit sexual term as whole words. The longest
 * listed phrase decides, so "blue tit" passes.
 */
export function isRejected(tokens) {
  const isListed = (text) => REJECTED_TERMS.has(text) || ALLOWED_TERMS.has(text);
  return segmentTokens(tokens.map(foldAccents), isListed).some(
    (segment) => REJECTED_TERMS.has(segment) && !ALLOWED_TERMS.has(segment)
  );
}
