import { LexicographerFile, Pointer } from "./wordnet.js";

// WordNet's tag counts come from a small, dated corpus, so concrete nouns get a prior weight.
const PRIOR_BY_CONCRETE_FILE = new Map([
  [LexicographerFile.NOUN_FOOD, 4],
  [LexicographerFile.NOUN_ARTIFACT, 3],
  [LexicographerFile.NOUN_ANIMAL, 3],
  [LexicographerFile.NOUN_PLANT, 3]
]);
const DEFAULT_PRIOR = 2;
// A synset lists its usual name first; "coax" is an unusual name for a coaxial cable.
const SECONDARY_LEMMA_FACTOR = 0.6;

const MIN_WEIGHT_RATIO = 0.55;
const MIN_DOMINANT_SHARE = 0.65;
const OFFENSIVE_USAGES = new Set(["ethnic slur", "obscenity", "disparagement"]);

export function isConcrete(synset) {
  return PRIOR_BY_CONCRETE_FILE.has(synset.lexicographerFile);
}

export function isInstance(synset) {
  return synset.pointers.some(({ symbol }) => symbol === Pointer.INSTANCE_HYPERNYM);
}

function getPrior(synset, term) {
  if (!isConcrete(synset)) return DEFAULT_PRIOR;
  const prior = PRIOR_BY_CONCRETE_FILE.get(synset.lexicographerFile);
  return synset.terms[0] === term ? prior : prior * SECONDARY_LEMMA_FACTOR;
}

function rankSenses(term, wordNet) {
  return (wordNet.sensesByTerm.get(term) ?? [])
    .map(({ synset, senseNumber, tagCount }) => ({
      synset,
      weight: tagCount + getPrior(synset, term) / Math.sqrt(senseNumber)
    }))
    .sort((first, second) => second.weight - first.weight);
}

function sumWeights(senses) {
  return senses.reduce((sum, { weight }) => sum + weight, 0);
}

function isOffensive(synset, wordNet) {
  return wordNet
    .getRelated(synset, [Pointer.USAGE])
    .some(({ terms }) => OFFENSIVE_USAGES.has(terms[0]));
}

/**
 * Returns the synsets that `term` frequently denotes, most likely first. A concrete sense is not an
 * alternative to a likelier abstract sense, because its picture would show the wrong meaning.
 */
export function getFrequentSynsets(term, wordNet) {
  const senses = rankSenses(term, wordNet);
  return senses
    .filter(({ weight }) => weight >= senses[0].weight * MIN_WEIGHT_RATIO)
    .map(({ synset }) => synset)
    .filter((synset) => isConcrete(synset) === isConcrete(senses[0].synset))
    .filter((synset) => !isOffensive(synset, wordNet));
}

/** Returns {synset, share} if one sense of `term` outweighs all its others, else undefined. */
export function getDominantSense(term, wordNet) {
  const senses = rankSenses(term, wordNet);
  const share = senses[0]?.weight / sumWeights(senses);
  return share >= MIN_DOMINANT_SHARE ? { synset: senses[0].synset, share } : undefined;
}

/** Counts the occurrences of `term` in WordNet's tagged corpus. */
export function countTags(term, wordNet) {
  return (wordNet.sensesByTerm.get(term) ?? []).reduce((sum, { tagCount }) => sum + tagCount, 0);
}

/** Returns the share of the uses of `term` whose synset satisfies `isMatch`, or NaN if it has none. */
export function getSenseShare(term, isMatch, wordNet) {
  const senses = rankSenses(term, wordNet);
  return sumWeights(senses.filter(({ synset }) => isMatch(synset))) / sumWeights(senses);
}
