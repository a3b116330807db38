import { GAP_TOKEN, WORD_JOINER } from "./tokenize.js";

const MAX_GAP_WORD_COUNT = 4;
const MAX_GAP_CHARACTER_COUNT = 8;
const SHORT_HIRAGANA_TERM = /^[ぁ-ゖ]{2}$/;

// On a tie the first wins, so the typed form takes precedence over its base forms.
function selectLonger(firstMatch, secondMatch) {
  if (!firstMatch || !secondMatch) return firstMatch ?? secondMatch;
  return secondMatch.endIndex > firstMatch.endIndex ? secondMatch : firstMatch;
}

/** Returns the trie node after the `WORD_JOINER` that follows `node`, if a term has one there. */
function getJoinerNode(node, { grammar }) {
  return grammar.hasSpaces ? node : node.children.get(WORD_JOINER);
}

function findTermAfterGap(words, gapIndex, node, table) {
  const lastIndex =
    gapIndex + (table.grammar.hasSpaces ? MAX_GAP_WORD_COUNT : MAX_GAP_CHARACTER_COUNT);
  for (let wordIndex = gapIndex; wordIndex <= lastIndex; wordIndex += 1) {
    const match = findLongestTerm(words, wordIndex, node, table, true);
    if (match) return { ...match, gapIndex };
    if (wordIndex >= words.length || words[wordIndex].isDelimiter) break;
  }
  return null;
}

/** Returns the longest term that continues from `node` with more characters, a word or a gap. */
function findContinuation(words, wordIndex, node, table) {
  let longest = table.grammar.hasSpaces
    ? null
    : findLongestTerm(words, wordIndex, node, table, false);
  const joinerNode = getJoinerNode(node, table);
  if (!joinerNode?.children) return longest;
  longest = selectLonger(longest, findLongestTerm(words, wordIndex, joinerNode, table, true));
  const gapNode = joinerNode.children.get(GAP_TOKEN);
  if (!gapNode || table.ignoresGaps) return longest;
  const afterGapNode = getJoinerNode(gapNode, table);
  return selectLonger(longest, findTermAfterGap(words, wordIndex, afterGapNode, table));
}

/** Returns the longest term below the trie node `startNode` that matches at `wordIndex`, or null. */
function findLongestTerm(words, wordIndex, startNode, table, skipsFillers) {
  if (wordIndex >= words.length) return null;
  let longest = null;
  // Indexed, because an import runs these loops millions of times in an interpreter.
  const { readings } = words[wordIndex];
  for (let index = 0; index < readings.length; index += 1) {
    const reading = readings[index];
    const { segments } = reading;
    let node = startNode;
    for (let depth = 0; node && depth < segments.length; depth += 1) {
      node = node.children?.get(segments[depth]);
    }
    if (node && !(reading.isEnding && startNode === table.rootNode)) {
      const { term, entry, children } = node;
      const { length, isNegated } = reading;
      const endIndex = wordIndex + length;
      if (entry) longest = selectLonger(longest, { term, entry, endIndex, isNegated });
      if (children) longest = selectLonger(longest, findContinuation(words, endIndex, node, table));
    }
    if (skipsFillers && reading.form === table.fillerClass) {
      const match = findLongestTerm(words, wordIndex + reading.length, startNode, table, true);
      longest = selectLonger(longest, match);
    }
  }
  return longest;
}

function findMatchAt(words, startIndex, table) {
  const match = findLongestTerm(words, startIndex, table.rootNode, table, false);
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

/** Returns the `words` that are in none of `matches`. */
export function removeMatchedWords(words, matches) {
  const isMatchedByIndex = words.map(() => false);
  for (const { startIndex, endIndex } of matches) isMatchedByIndex.fill(true, startIndex, endIndex);
  return words.filter((_, index) => !isMatchedByIndex[index]);
}

// The words in a gap are not part of the term: "passed_*_exam" must not hide "passed away".
function hidesMatch(outerMatch, innerMatch) {
  const endsInGap =
    innerMatch.endIndex > outerMatch.gapIndex && innerMatch.endIndex < outerMatch.endIndex;
  return containsMatch(outerMatch, innerMatch) && !endsInGap;
}

/** Returns `match` and, if it has a gap, the longest match without one at the same position. */
function addGaplessMatch(match, words, table) {
  const gaplessMatch =
    match.gapIndex && findMatchAt(words, match.startIndex, { ...table, ignoresGaps: true });
  return gaplessMatch ? [match, gaplessMatch] : [match];
}

/** Like `findMatches`, but a match hides only the matches that it contains entirely. */
export function findOverlappingMatches(words, table) {
  const matches = [];
  let openMatches = [];
  for (let startIndex = 0; startIndex < words.length; startIndex += 1) {
    const longestMatch = findMatchAt(words, startIndex, table);
    if (!longestMatch) continue;
    for (const match of addGaplessMatch(longestMatch, words, table)) {
      if (openMatches.some((outerMatch) => hidesMatch(outerMatch, match))) continue;
      matches.push(match);
      openMatches = [...openMatches.filter(({ endIndex }) => endIndex > startIndex), match];
    }
  }
  return matches;
}
