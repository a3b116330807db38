import { searchLibrary } from "../search/searchLibrary.js";
import { getCueIndex } from "./cueIndex.js";
import { findMatches } from "./findMatches.js";
import { COMPLETE_WORDS } from "./neutralTerms.js";
import { addScore, scoreMatches } from "./scoreMatches.js";
import { tokenize } from "./tokenize.js";

const ENDS_IN_WORD = /[a-z]{3}$/i;
const MAX_COMPLETION_COUNT = 2;
const COMPLETION_SCORE = 0.35;
// Items that score less than this share of the best score are omitted.
const MIN_RELATIVE_SCORE = 0.18;

/** Returns the items whose name or a tag completes the last token, if it looks half-typed. */
function findCompletions(text, tokens, matches, libraryItems) {
  const lastToken = tokens[tokens.length - 1];
  const isMatched = matches.some(({ endIndex }) => endIndex === tokens.length);
  if (!ENDS_IN_WORD.test(text) || isMatched || COMPLETE_WORDS.has(lastToken)) return [];
  return searchLibrary(lastToken, libraryItems).slice(0, MAX_COMPLETION_COUNT);
}

/**
 * Returns the items of `libraryItems` that fit the English diary line `text`, best first, or an
 * empty array. The first call for a `libraryItems` array builds its index, even for empty `text`.
 */
export function suggestSketches(text, libraryItems) {
  const cueIndex = getCueIndex(libraryItems);
  const tokens = tokenize(text);
  const matches = findMatches(tokens, cueIndex);
  const scoresBySlug = scoreMatches(matches, cueIndex.weightsByTerm);
  for (const { slug } of findCompletions(text, tokens, matches, libraryItems)) {
    addScore(scoresBySlug, slug, COMPLETION_SCORE);
  }
  const minScore = MIN_RELATIVE_SCORE * Math.max(...scoresBySlug.values());
  return [...scoresBySlug]
    .filter(([, score]) => score >= minScore)
    .sort(([, firstScore], [, secondScore]) => secondScore - firstScore)
    .map(([slug]) => cueIndex.itemsBySlug.get(slug))
    .filter(Boolean);
}
