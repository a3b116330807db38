import { listTopics } from "./careRules.js";
import { detectLanguages } from "./detectLanguages.js";
import { findMatches, findOverlappingMatches } from "./findMatches.js";
import { getLanguageIndex } from "./languageIndex.js";
import { markNegatedMatches } from "./negation.js";

function analyzeInLanguage(text, language) {
  const { grammar, cueTable, careTable, readWords } = getLanguageIndex(language);
  const words = readWords(text);
  const cueMatches = findMatches(words, cueTable);
  markNegatedMatches(cueMatches, words, grammar);
  const careMatches = findOverlappingMatches(words, careTable);
  const topics = listTopics(careMatches);
  return {
    language,
    words,
    cueMatches,
    careMatches,
    topics,
    isPainful: topics.length > 0,
    isSensitive: careMatches.some(({ entry }) => entry.listName === "sensitive")
  };
}

/** Returns the share of the line's words that are part of a term. */
function getCoverage({ words, cueMatches, careMatches }) {
  const confidences = words.map(() => 0);
  for (const { startIndex, endIndex, confidence } of [...cueMatches, ...careMatches]) {
    confidences.fill(confidence, startIndex, endIndex);
  }
  return confidences.reduce((sum, confidence) => sum + confidence) / words.length;
}

function selectAnalysis(text, appLanguage) {
  return detectLanguages(text, appLanguage)
    .map((language) => analyzeInLanguage(text, language))
    .sort(
      (first, second) =>
        getCoverage(second) - getCoverage(first) || second.topics.length - first.topics.length
    )[0];
}

// One keystroke analyzes the same text for suggestions and for the sketchable word.
let lastCall = null;

/**
 * Reads `text` in its language and returns `{ language, words, cueMatches, careMatches, topics,
 * isPainful, isSensitive }`. Of several possible languages, the one that knows the most words wins;
 * on a tie, one in which the line is painful, and then `appLanguage`.
 */
export function analyzeLine(text, appLanguage) {
  if (lastCall?.text !== text || lastCall.appLanguage !== appLanguage) {
    lastCall = { text, appLanguage, line: selectAnalysis(text, appLanguage) };
  }
  return lastCall.line;
}
