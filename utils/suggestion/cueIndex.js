import { memoizeByReference } from "../common/memoizeByReference.js";
import { CUES_BY_SLUG } from "./cues/index.js";
import { NEUTRAL_TERMS } from "./neutralTerms.js";
import { splitList, tokenize, WORD_JOINER } from "./tokenize.js";

const NAME_WEIGHT = 1.1;
const FIRST_TAG_WEIGHT = 1;
const TAG_WEIGHT_STEP = 0.01;
const LEVEL_WEIGHTS = { direct: 0.95, related: 0.55, weak: 0.25, excluded: 0 };
const SINGLE_WORD = /^[a-z]+$/;

function convertToTerm(text) {
  return SINGLE_WORD.test(text) ? text : tokenize(text).join(WORD_JOINER);
}

/**
 * Returns the lookup tables for `libraryItems`, built on first use:
 * - `weightsByTerm`: term -> { slug: weight }. A neutral term has no slugs.
 * - `phrasePrefixes`: the leading words of every phrase.
 * - `itemsBySlug`.
 */
export const getCueIndex = memoizeByReference((libraryItems) => {
  const weightsByTerm = new Map();
  const phrasePrefixes = new Set();

  function addTerm(term) {
    const weights = {};
    weightsByTerm.set(term, weights);
    let joinerIndex = term.indexOf(WORD_JOINER);
    while (joinerIndex !== -1) {
      phrasePrefixes.add(term.slice(0, joinerIndex));
      joinerIndex = term.indexOf(WORD_JOINER, joinerIndex + 1);
    }
    return weights;
  }

  function setWeight(term, slug, weight) {
    (weightsByTerm.get(term) ?? addTerm(term))[slug] = weight;
  }

  for (const { slug, name, tags } of libraryItems) {
    tags.forEach((tag, tagIndex) =>
      setWeight(convertToTerm(tag), slug, FIRST_TAG_WEIGHT - tagIndex * TAG_WEIGHT_STEP)
    );
    setWeight(convertToTerm(name), slug, NAME_WEIGHT);
    for (const [level, cues] of Object.entries(CUES_BY_SLUG[slug] ?? {})) {
      for (const cue of splitList(cues)) setWeight(cue, slug, LEVEL_WEIGHTS[level]);
    }
  }
  NEUTRAL_TERMS.forEach(addTerm);

  const itemsBySlug = new Map(libraryItems.map((item) => [item.slug, item]));
  return { weightsByTerm, phrasePrefixes, itemsBySlug };
});
