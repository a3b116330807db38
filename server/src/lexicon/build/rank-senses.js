import { Pointer } from "./wordnet.js";

// Numbers of the lexicographer files, from WordNet's lexnames(5).
const NOUN_ANIMAL = 5;
const NOUN_ARTIFACT = 6;
const NOUN_FOOD = 13;
const NOUN_LOCATION = 15;
const NOUN_PERSON = 18;
const NOUN_PLANT = 20;

// WordNet's tag counts come from a small corpus of 1961, so diary words get a prior weight.
const PRIOR_BY_CONCRETE_FILE = new Map([
  [NOUN_FOOD, 4],
  [NOUN_ARTIFACT, 3],
  [NOUN_ANIMAL, 3],
  [NOUN_PLANT, 3]
]);
const PRIOR_BY_PART_OF_SPEECH = { n: 1.5, a: 1.5, v: 1, r: 1 };
const NAMED_PERSON_PRIOR = 0.5;
const NAMED_LOCATION_PRIOR = 2;

const MIN_WEIGHT_RATIO = 0.45;
const MIN_DOMINANT_SHARE = 0.55;
const OFFENSIVE_USAGES = new Set(["ethnic slur", "obscenity", "disparagement"]);

export function isConcrete(synset) {
  return PRIOR_BY_CONCRETE_FILE.has(synset.lexicographerFile);
}

export function isInstance(synset) {
  return synset.pointers.some(({ symbol }) => symbol === Pointer.INSTANCE_HYPERNYM);
}

function getPrior(synset) {
  if (isInstance(synset) && synset.lexicographerFile === NOUN_PERSON) return NAMED_PERSON_PRIOR;
  if (isInstance(synset) && synset.lexicographerFile === NOUN_LOCATION) return NAMED_LOCATION_PRIOR;
  return (
    PRIOR_BY_CONCRETE_FILE.get(synset.lexicographerFile) ??
    PRIOR_BY_PART_OF_SPEECH[synset.partOfSpeech]
  );
}

function weighSenses(term, wordNet) {
  return (wordNet.sensesByTerm.get(term) ?? [])
    .map(({ synset, senseNumber, tagCount }) => ({
      synset,
      weight: tagCount + getPrior(synset) / Math.sqrt(senseNumber)
    }))
    .sort((first, second) => second.weight - first.weight);
}

function isOffensive(synset, wordNet) {
  return wordNet
    .getRelated(synset, [Pointer.USAGE])
    .some(({ terms }) => OFFENSIVE_USAGES.has(terms[0]));
}

/** Returns the synsets that a diarist may mean by `term`, most likely first. */
export function getEverydaySynsets(term, wordNet) {
  const senses = weighSenses(term, wordNet);
  return senses
    .filter(({ weight }) => weight >= senses[0].weight * MIN_WEIGHT_RATIO)
    .map(({ synset }) => synset)
    .filter((synset) => !isOffensive(synset, wordNet));
}

/** Returns {synset, share} if one sense of `term` outweighs all its others, else undefined. */
export function getDominantSense(term, wordNet) {
  const senses = weighSenses(term, wordNet);
  const totalWeight = senses.reduce((sum, { weight }) => sum + weight, 0);
  const share = senses[0]?.weight / totalWeight;
  return share >= MIN_DOMINANT_SHARE ? { synset: senses[0].synset, share } : undefined;
}
