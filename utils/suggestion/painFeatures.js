import { memoizeByReference } from "../common/memoizeByReference.js";
import { TOPIC_NAMES } from "./careTopics.js";
import { LEVEL_WEIGHTS } from "./languageIndex.js";
import { simplifySpelling } from "./tokenize.js";

// The first five letters of a word stand for all its forms. Kana, Han and Hangul count singly.
const STEM = /\b[a-z]{1,5}|[ぁ-ゖー\u3400-\u9fff가-힣]/g;

const listStems = ({ text }) => simplifySpelling(text).normalize("NFC").match(STEM) ?? [];

const listClassNames = ({ readings }) =>
  readings.map(({ form }) => form).filter((form) => form.startsWith("@"));

const readWord = memoizeByReference((word) => ({
  stems: listStems(word),
  classNames: listClassNames(word)
}));

const listMainSlugs = memoizeByReference(({ weights = {} }) =>
  Object.keys(weights)
    .filter((slug) => weights[slug] >= LEVEL_WEIGHTS.related)
    .sort((first, second) => weights[second] - weights[first])
    .slice(0, 1)
);

/**
 * Returns the set of features that the pain model weighs for the `matchLine` result: stems, pairs
 * of adjacent stems, word classes (@), cued drawings (=) and the findings of the care lists (#).
 */
export function listPainFeatures({ words, cueMatches, careMatches, cautions, hasNegation }) {
  const wordFeatures = words.map(readWord);
  const stems = ["^", ...wordFeatures.flatMap((word) => word.stems), "$"];
  // Without the topics, an example that a list recognizes still gives weight to its other words.
  const listNames = careMatches
    .map(({ entry }) => entry.listName)
    .filter((listName) => !TOPIC_NAMES.includes(listName))
    .concat(cautions);
  return new Set([
    ...stems,
    ...stems.slice(1).map((stem, index) => `${stems[index]}_${stem}`),
    ...wordFeatures.flatMap(({ classNames }) => classNames),
    ...cueMatches.flatMap(({ entry }) => listMainSlugs(entry)).map((slug) => `=${slug}`),
    ...listNames.map((listName) => `#${listName}`),
    ...(hasNegation ? ["#negation"] : [])
  ]);
}
