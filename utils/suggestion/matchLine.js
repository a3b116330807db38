import { listTopics } from "./careTopics.js";
import { detectLanguages } from "./detectLanguages.js";
import { findMatches, findOverlappingMatches } from "./findMatches.js";
import { getLanguageIndex } from "./languageIndex.js";
import { markNegatedMatches } from "./negation.js";
import { listEvidenceCautions } from "./positiveEvidence.js";
import { findCapitalizedTokens, removeNameCues, removePeopleNameCues } from "./properNames.js";
import { listTermCautions, removeHarmlessMatches } from "./termCautions.js";

const isNegation = ({ entry, isNegated }) =>
  isNegated || entry.negatesFollowing || entry.negatesPreceding;

function matchInLanguage(text, language) {
  const { grammar, readWords, ...tables } = getLanguageIndex(language);
  const { cueTable, careTable, cautionTable, evidenceTable, doubtTable, memberTable } = tables;
  const words = readWords(text);
  const memberMatches = findMatches(words, memberTable);
  const cueMatches = removePeopleNameCues(findMatches(words, cueTable), memberMatches);
  markNegatedMatches(cueMatches, words, grammar);
  const careMatches = findOverlappingMatches(words, careTable);
  const topics = listTopics(careMatches);
  const cautionMatches = removeHarmlessMatches(findMatches(words, cautionTable), careMatches);
  const cautions = listTermCautions(cautionMatches, cueMatches);
  const capitalizedTokens = findCapitalizedTokens(text, grammar);
  const doubtMatches = removeHarmlessMatches(findMatches(words, doubtTable), careMatches);
  const evidenceMatches = [...findMatches(words, evidenceTable), ...doubtMatches];
  const hasNegation = cueMatches.some(isNegation);
  const evidence = { words, cueMatches, evidenceMatches, capitalizedTokens, hasNegation };
  const isParting = cautions.includes("parting") || topics.some(({ name }) => name === "death");
  const hasNames = isParting && !grammar.capitalizesNouns;
  return {
    language,
    words,
    cueMatches: hasNames ? removeNameCues(cueMatches, words, capitalizedTokens) : cueMatches,
    careMatches,
    memberMatches,
    topics,
    isPainful: topics.length > 0,
    isSensitive: careMatches.some(({ entry }) => entry.listName === "sensitive"),
    cautions: [...cautions, ...listEvidenceCautions(evidence, grammar)],
    hasNegation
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

/**
 * Matches `text` against the word lists of its language and returns `{ language, words, cueMatches,
 * careMatches, memberMatches, topics, isPainful, isSensitive, cautions, hasNegation }`. Of several
 * possible languages, the one that knows the most words wins; on a tie, one in which the line is
 * painful, and then `appLanguage`.
 */
export function matchLine(text, appLanguage) {
  return detectLanguages(text, appLanguage)
    .map((language) => matchInLanguage(text, language))
    .sort(
      (first, second) =>
        getCoverage(second) - getCoverage(first) || second.topics.length - first.topics.length
    )[0];
}
