import { listSpellingVariants } from "./spellingVariants.js";
import { NEGATION_TOKEN, splitList, WORD_JOINER } from "./tokenize.js";
import { listWordForms } from "./wordForms.js";

const NEGATORS = new Set([NEGATION_TOKEN, "no", "never", "without", "hardly", "barely", "zero"]);
const NEGATION_SCOPE_LENGTH = 4;
const SCOPE_DELIMITER = /^(?:[^a-z0-9].*|and|but|because|cause|though|until|when|since|just|i)$/;

// May occur between the words of a phrase: "park_car" also matches "parked my new car".
const PHRASE_FILLERS = new Set(
  splitList("a an the my our his her their your some this that very really so too quite pretty")
);

/** Returns the longest term that continues `prefix` at `tokenIndex`, as { term, endIndex }. */
function findLongestTerm(tokenForms, tokenIndex, prefix, cueIndex) {
  const forms = tokenForms[tokenIndex];
  if (!forms) return null;
  const candidates = [];
  for (const form of forms) {
    const term = prefix === "" ? form : prefix + WORD_JOINER + form;
    if (cueIndex.weightsByTerm.has(term)) candidates.push({ term, endIndex: tokenIndex + 1 });
    if (cueIndex.phrasePrefixes.has(term)) {
      candidates.push(findLongestTerm(tokenForms, tokenIndex + 1, term, cueIndex));
    }
  }
  if (prefix !== "" && PHRASE_FILLERS.has(forms[0])) {
    candidates.push(findLongestTerm(tokenForms, tokenIndex + 1, prefix, cueIndex));
  }
  // On a tie the earliest candidate wins, so the typed form takes precedence over its base forms.
  return candidates.reduce(
    (longest, candidate) => (candidate?.endIndex > (longest?.endIndex ?? 0) ? candidate : longest),
    null
  );
}

function findCorrectedTerm(token, tokenIndex, cueIndex) {
  const term = listSpellingVariants(token).find((variant) => cueIndex.weightsByTerm.has(variant));
  return term ? { term, endIndex: tokenIndex + 1, isCorrected: true } : null;
}

/**
 * Scans `tokens` from left to right and returns the non-overlapping terms of `cueIndex` in them,
 * as { term, endIndex, isNegated, isCorrected }. The longest term at a position wins.
 */
export function findMatches(tokens, cueIndex) {
  const tokenForms = tokens.map(listWordForms);
  const matches = [];
  let negationEndIndex = 0;
  let tokenIndex = 0;
  while (tokenIndex < tokens.length) {
    const token = tokens[tokenIndex];
    if (SCOPE_DELIMITER.test(token)) negationEndIndex = 0;
    const match =
      findLongestTerm(tokenForms, tokenIndex, "", cueIndex) ??
      findCorrectedTerm(token, tokenIndex, cueIndex);
    if (match) {
      matches.push({ ...match, isNegated: tokenIndex < negationEndIndex });
    } else if (NEGATORS.has(token)) {
      negationEndIndex = tokenIndex + 1 + NEGATION_SCOPE_LENGTH;
    }
    tokenIndex = match ? match.endIndex : tokenIndex + 1;
  }
  return matches;
}
