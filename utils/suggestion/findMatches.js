import { GAP_TOKEN, WORD_JOINER } from "./tokenize.js";

const GAP_SUFFIX = WORD_JOINER + GAP_TOKEN;
const MAX_GAP_WORD_COUNT = 4;
const MAX_GAP_CHARACTER_COUNT = 8;
const SHORT_HIRAGANA_TERM = /^[ぁ-ゖ]{2}$/;

// On a tie the first wins, so the typed form takes precedence over its base forms.
function selectLonger(firstMatch, secondMatch) {
  if (!firstMatch || !secondMatch) return firstMatch ?? secondMatch;
  return secondMatch.endIndex > firstMatch.endIndex ? secondMatch : firstMatch;
}

function findTermAfterGap(words, gapIndex, prefix, table) {
  const lastIndex =
    gapIndex + (table.grammar.hasSpaces ? MAX_GAP_WORD_COUNT : MAX_GAP_CHARACTER_COUNT);
  for (let wordIndex = gapIndex; wordIndex <= lastIndex; wordIndex += 1) {
    const match = findLongestTerm(words, wordIndex, prefix, table);
    if (match) return { ...match, gapIndex };
    if (wordIndex >= words.length || words[wordIndex].isDelimiter) break;
  }
  return null;
}

/** Returns the longest term in which `prefix` is followed by more characters, a word or a gap. */
function findContinuation(words, wordIndex, prefix, table) {
  const { prefixes, grammar, ignoresGaps } = table;
  let longest = null;
  if (!grammar.hasSpaces) {
    longest = findLongestTerm(words, wordIndex, prefix, table);
    if (!prefixes.has(prefix + WORD_JOINER)) return longest;
  }
  longest = selectLonger(longest, findLongestTerm(words, wordIndex, prefix + WORD_JOINER, table));
  const gapPrefix = prefix + GAP_SUFFIX;
  if (ignoresGaps || !prefixes.has(gapPrefix)) return longest;
  return selectLonger(longest, findTermAfterGap(words, wordIndex, gapPrefix + WORD_JOINER, table));
}

/** Returns the longest term that continues `prefix` at `wordIndex`, or null. */
function findLongestTerm(words, wordIndex, prefix, table) {
  if (wordIndex >= words.length) return null;
  const { entriesByTerm, prefixes, fillerClass } = table;
  let longest = null;
  // Indexed, because an import runs this loop millions of times in an interpreter.
  const { readings } = words[wordIndex];
  for (let index = 0; index < readings.length; index += 1) {
    const { form, length, isEnding, isNegated } = readings[index];
    if (isEnding && prefix === "") continue;
    const term = prefix + form;
    const endIndex = wordIndex + length;
    const entry = entriesByTerm.get(term);
    if (entry) longest = selectLonger(longest, { term, entry, endIndex, isNegated });
    if (prefixes.has(term)) {
      longest = selectLonger(longest, findContinuation(words, endIndex, term, table));
    }
    if (form === fillerClass && prefix.endsWith(WORD_JOINER)) {
      longest = selectLonger(longest, findLongestTerm(words, endIndex, prefix, table));
    }
  }
  return longest;
}

function findMatchAt(words, startIndex, table) {
  const match = findLongestTerm(words, startIndex, "", table);
  if (match) {
    match.startIndex = startIndex;
    match.confidence = words[startIndex].confidence;
  }
  return match;
}

/**
 * Scans `words` from left to right and returns the longest term of `table` at each position, as
 * `{ term, entry, startIndex, endIndex, confidence, isNegated }`. Matches overlap only where one
 * starts in the gap of another.
 */
export function findMatches(words, table) {
  const matches = [];
  let wordIndex = 0;
  let isAtBoundary = true;
  while (wordIndex < words.length) {
    const match = findMatchAt(words, wordIndex, table);
    // After an unknown character, two hiragana are more often an ending: "たこ" in "見たこと".
    if (match && (isAtBoundary || !match.entry.weights || !SHORT_HIRAGANA_TERM.test(match.term))) {
      matches.push(match);
      wordIndex = match.gapIndex ?? match.endIndex;
      isAtBoundary = true;
    } else {
      isAtBoundary = words[wordIndex].isDelimiter;
      wordIndex += 1;
    }
  }
  return matches;
}

/** Returns whether `outerMatch` covers every word of `innerMatch`. */
export function containsMatch(outerMatch, innerMatch) {
  return (
    outerMatch.startIndex <= innerMatch.startIndex && innerMatch.endIndex <= outerMatch.endIndex
  );
}

// The words in a gap are not part of the term: "passed_*_exam" must not hide "passed away".
function hidesMatch(outerMatch, innerMatch) {
  const endsInGap =
    innerMatch.endIndex > outerMatch.gapIndex && innerMatch.endIndex < outerMatch.endIndex;
  return containsMatch(outerMatch, innerMatch) && !endsInGap;
}

/** Returns the longest match at `startIndex` and, if it has a gap, the longest one without. */
function listMatchesAt(words, startIndex, table) {
  const match = findMatchAt(words, startIndex, table);
  if (!match) return [];
  const gaplessMatch =
    match.gapIndex && findMatchAt(words, startIndex, { ...table, ignoresGaps: true });
  return gaplessMatch ? [match, gaplessMatch] : [match];
}

/** Like `findMatches`, but a match hides only the matches that it contains entirely. */
export function findOverlappingMatches(words, table) {
  const matches = [];
  let openMatches = [];
  for (let startIndex = 0; startIndex < words.length; startIndex += 1) {
    for (const match of listMatchesAt(words, startIndex, table)) {
      if (openMatches.some((outerMatch) => hidesMatch(outerMatch, match))) continue;
      matches.push(match);
      openMatches = [...openMatches.filter(({ endIndex }) => endIndex > startIndex), match];
    }
  }
  return matches;
}
