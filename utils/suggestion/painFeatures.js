import { memoizeByReference } from "../common/memoizeByReference.js";
import { TOPIC_NAMES } from "./careTopics.js";
import { RISKY_SLUGS } from "./drawingGroups.js";
import { removeMatchedWords } from "./findMatches.js";
import { LEVEL_WEIGHTS } from "./languageIndex.js";
import { removeHarmlessMatches } from "./termCautions.js";
import { simplifySpelling } from "./tokenize.js";

// The first six letters of a word stand for all its forms. Kana, Han and Hangul count singly.
const STEM = /\b[a-z]{1,6}|[ぁ-ゖー\u3400-\u9fff가-힣]/g;

const listStems = memoizeByReference(
  ({ text }) => simplifySpelling(text).normalize("NFC").match(STEM) ?? []
);

const listClassNames = memoizeByReference(({ readings }) =>
  readings.map(({ form }) => form).filter((form) => form.startsWith("@"))
);

/** Returns the slug that a cue table's entry suggests most, or undefined if it only hints at any. */
const findMainSlug = memoizeByReference(
  ({ weights = {} }) =>
    Object.keys(weights)
      .filter((slug) => weights[slug] >= LEVEL_WEIGHTS.related)
      .sort((first, second) => weights[second] - weights[first])[0]
);

const isRiskyCue = ({ entry }) => RISKY_SLUGS.includes(findMainSlug(entry));

function listCueFeatures(cueMatches) {
  return cueMatches
    .filter(({ entry }) => findMainSlug(entry))
    .map(({ entry, isNegated }) => `${isNegated ? "!" : "="}${findMainSlug(entry)}`);
}

function listStemPairs(words) {
  const stems = ["^", ...words.flatMap(listStems), "$"];
  return stems.slice(1).map((stem, index) => `${stems[index]}_${stem}`);
}

/** Omits the topics, so that an example that has one still gives weight to its other words. */
function listCareFeatures({ careMatches, cautions, hasNegation }) {
  const listNames = careMatches
    .map(({ entry }) => entry.listName)
    .filter((listName) => !TOPIC_NAMES.includes(listName));
  return [...listNames, ...cautions, ...(hasNegation ? ["negation"] : [])].map(
    (name) => `#${name}`
  );
}

/**
 * Returns the set of features that the pain model weighs for the `matchLine` result `line`: stems,
 * pairs of stems, word classes (@), cued drawings (=, or ! if negated) and care lists (#).
 */
export function listPainFeatures(line) {
  const { words, cueMatches, careMatches } = line;
  const harmlessMatches = careMatches.filter(({ entry }) => entry.listName === "harmless");
  // The examples pair "birthday" and "wine" with pain on purpose, so these count only in pairs.
  const contextWords = removeMatchedWords(words, [
    ...harmlessMatches,
    ...cueMatches.filter(isRiskyCue)
  ]);
  const contextCues = removeHarmlessMatches(cueMatches, careMatches).filter(
    (match) => !isRiskyCue(match)
  );
  return new Set([
    ...contextWords.flatMap(listStems),
    ...contextWords.flatMap(listClassNames),
    ...listCueFeatures(contextCues),
    ...listStemPairs(removeMatchedWords(words, harmlessMatches)),
    ...listCareFeatures(line)
  ]);
}
