import getEditDistance from "damerau-levenshtein";

const CORRECTABLE_PATTERN = /^[a-z]{4,}$/;
const MIN_LENGTH_FOR_ONE_EDIT = 5;
const MIN_LENGTH_FOR_SUBSTITUTION = 6;
const MIN_LENGTH_FOR_TWO_EDITS = 9;

/** Kinds of misspelling, from the most to the least likely. */
export const CorrectionCost = Object.freeze({
  REPEATED_LETTER: 0,
  OMISSION_OR_TRANSPOSITION: 1,
  INSERTION_OR_SUBSTITUTION: 2,
  TWO_EDITS: 3
});

function collapseRepeats(word) {
  return word.replace(/(.)\1+/g, "$1");
}

/**
 * Returns the index keys of `word`: its form without repeated letters, and that form with one
 * letter after the first deleted. Words that differ by one edit share a key.
 */
export function getSpellingKeys(word) {
  if (!CORRECTABLE_PATTERN.test(word)) return [];
  const collapsedWord = collapseRepeats(word);
  const keys = new Set([collapsedWord]);
  for (let index = 1; index < collapsedWord.length; index += 1) {
    keys.add(collapsedWord.slice(0, index) + collapsedWord.slice(index + 1));
  }
  return [...keys];
}

function sortLetters(word) {
  return [...word].sort().join("");
}

/** Returns the CorrectionCost of correcting `word` to `term`, or Infinity if that is implausible. */
function getCorrectionCost(word, term) {
  if (collapseRepeats(word) === collapseRepeats(term)) return CorrectionCost.REPEATED_LETTER;
  const editCount = getEditDistance(word, term).steps;
  if (editCount === 2 && word.length >= MIN_LENGTH_FOR_TWO_EDITS) return CorrectionCost.TWO_EDITS;
  if (editCount > 1 || word.length < MIN_LENGTH_FOR_ONE_EDIT) return Infinity;
  const isOmissionOrTransposition =
    term.length > word.length || sortLetters(word) === sortLetters(term);
  if (isOmissionOrTransposition) return CorrectionCost.OMISSION_OR_TRANSPOSITION;
  return word.length >= MIN_LENGTH_FOR_SUBSTITUTION
    ? CorrectionCost.INSERTION_OR_SUBSTITUTION
    : Infinity;
}

/** Returns the most plausible of `candidates` ({term, frequency}) with its cost, if any. */
export function selectCorrection(word, candidates) {
  return candidates
    .map((candidate) => ({ ...candidate, cost: getCorrectionCost(word, candidate.term) }))
    .filter(({ cost }) => cost < Infinity)
    .sort((first, second) => first.cost - second.cost || second.frequency - first.frequency)
    .at(0);
}
