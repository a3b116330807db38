import QuickLRU from "quick-lru";
import { memoizeByKey } from "../common/memoizeByKey.js";
import { TOPIC_NAMES } from "./careTopics.js";
import { RISKY_SLUGS } from "./drawingGroups.js";
import { removeMatchedWords } from "./findMatches.js";
import { LEVEL_WEIGHTS } from "./languageIndex.js";
import { listCues } from "./scoreMatches.js";
import { listHarmlessMatches, removeHarmlessMatches } from "./termCautions.js";
import { simplifySpelling } from "./tokenize.js";

// The first six letters of a word stand for all its forms. Kana, Han and Hangul count singly.
const STEM = /\b[a-z]{1,6}|[ぁ-ゖー\u3400-\u9fff가-힣]/g;
const MAX_CACHED_TOKEN_COUNT = 4000;
const JOY_SLUGS = ["smile", "laugh", "excited"];
// The examples pair "birthday" and "wine" with pain on purpose, so only their context may count.
const IGNORED_SLUGS = new Set(RISKY_SLUGS.filter((slug) => !JOY_SLUGS.includes(slug)));

const listStems = memoizeByKey(
  (token) => simplifySpelling(token).normalize("NFC").match(STEM) ?? [],
  new QuickLRU({ maxSize: MAX_CACHED_TOKEN_COUNT })
);

/** Returns the slug that a cue table's entry suggests most, or undefined if it only hints at any. */
function findMainSlug({ weights }) {
  const mainCue = weights && listCues(weights)[0];
  if (!mainCue) return undefined;
  const [slug, weight] = mainCue;
  return weight >= LEVEL_WEIGHTS.related ? slug : undefined;
}

/** An identity is not a hardship, however often it stands in a painful example. */
const isIgnoredCue = ({ entry }) => entry.isIdentity || IGNORED_SLUGS.has(findMainSlug(entry));

function addWordFeatures(features, words) {
  for (const word of words) {
    for (const stem of listStems(word.text)) features.add(stem);
    for (const { form } of word.readings) {
      if (form.startsWith("@")) features.add(form);
    }
  }
}

function addCueFeatures(features, cueMatches) {
  for (const { entry, isNegated } of cueMatches) {
    const slug = findMainSlug(entry);
    if (slug && !IGNORED_SLUGS.has(slug)) features.add(`${isNegated ? "!" : "="}${slug}`);
  }
}

function addStemPairs(features, words) {
  let previousStem = "^";
  for (const word of words) {
    for (const stem of listStems(word.text)) {
      features.add(`${previousStem}_${stem}`);
      previousStem = stem;
    }
  }
  features.add(`${previousStem}_$`);
}

/** Omits the topics, so that an example that has one still gives weight to its other words. */
function addCareFeatures(features, { careMatches, cautions, hasNegation }) {
  for (const { entry } of careMatches) {
    if (!TOPIC_NAMES.includes(entry.listName)) features.add(`#${entry.listName}`);
  }
  for (const caution of cautions) features.add(`#${caution}`);
  if (hasNegation) features.add("#negation");
}

/**
 * Returns the set of features that the pain model weighs for the `matchLine` result `line`: stems,
 * pairs of stems, word classes (@), cued drawings (=, or ! if negated) and care lists (#).
 */
export function listPainFeatures(line) {
  const { words, cueMatches, careMatches } = line;
  const contextWords = removeMatchedWords(words, [
    ...listHarmlessMatches(careMatches),
    ...cueMatches.filter(isIgnoredCue)
  ]);
  const features = new Set();
  addWordFeatures(features, contextWords);
  addStemPairs(features, contextWords);
  addCueFeatures(features, removeHarmlessMatches(cueMatches, careMatches));
  addCareFeatures(features, line);
  return features;
}
