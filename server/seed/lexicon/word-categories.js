import { toTerm } from "../../src/lexicon/tokenize.js";
import { Category } from "../../src/lexicon/word-classes.js";
import { readKeyedItems } from "../read-tsv.js";
import { pluralize } from "./english-matches.js";
import { getFrequentSynsets, isInstance } from "./rank-senses.js";
import { LexicographerFile, Pointer } from "./wordnet.js";

// The capitalized lemmas under these senses name peoples and languages, or religions and ethnicities.
const ORIGIN_SENSES = [
  "inhabitant.n.01",
  "native.n.01",
  "natural_language.n.01",
  "nation.n.02",
  "african.n.01",
  "slav.n.01"
];
const GROUP_SENSES = [
  ...["religious_person.n.01", "religion.n.01", "religion.n.02", "person_of_color.n.01"],
  ...["amerindian.n.01", "jew.n.01", "white.n.01", "race.n.03", "ethnic_group.n.01"]
];
const COUNTRY_SENSES = ["country.n.02", "continent.n.01"];
const DISEASE_SENSES = [
  "disease.n.01",
  "tumor.n.01",
  "inflammation.n.01",
  "pathology.n.02",
  "mental_illness.n.01",
  "cardiovascular_disease.n.01",
  "nervous_disorder.n.01"
];
const NON_HUMAN_DISEASE_SENSES = ["plant_disease.n.01", "animal_disease.n.01"];

function collectDescendants(senseNames, wordNet) {
  const synsets = new Set(senseNames.map((name) => wordNet.findSynset(name)));
  for (const synset of synsets) {
    const children = wordNet.getRelated(synset, [Pointer.HYPONYM, Pointer.INSTANCE_HYPONYM]);
    for (const child of children) synsets.add(child);
  }
  return synsets;
}

/** Maps each WordNet term that has a sense of a people, language or religion to its `Category`. */
function findWordNetIdentityTerms(wordNet) {
  const originSynsets = collectDescendants(ORIGIN_SENSES, wordNet);
  const groupSynsets = collectDescendants(GROUP_SENSES, wordNet);
  const isPlace = ({ lexicographerFile }) =>
    [LexicographerFile.NOUN_LOCATION, LexicographerFile.NOUN_OBJECT].includes(lexicographerFile);

  const categories = new Map();
  for (const [term, senses] of wordNet.sensesByTerm) {
    const synsets = senses
      .map(({ synset }) => synset)
      .filter((synset) => synset.properTerms.includes(term) && !isInstance(synset));
    // An adjective counts as the noun that it pertains to.
    const nouns = synsets.flatMap((synset) => wordNet.getRelated(synset, [Pointer.PERTAINYM]));
    const hasSenseIn = (set) => [...synsets, ...nouns].some((synset) => set.has(synset));
    if (nouns.some(isPlace)) categories.set(term, Category.ORIGIN);
    else if (hasSenseIn(groupSynsets)) categories.set(term, Category.GROUP);
    else if (hasSenseIn(originSynsets)) categories.set(term, Category.ORIGIN);
  }
  return categories;
}

/** Returns the words whose identity sense in WordNet is not their usual one: "fox", "pole". */
function readOrdinaryTerms() {
  const records = readKeyedItems("languages/en/ordinary.tsv", (key) => key === "ordinary");
  return new Set(records.map(({ item }) => toTerm(item)));
}

/** Maps each English identity word, listed or from WordNet, and its plural to its `Category`. */
export function buildIdentityCategories(wordNet) {
  const ordinaryTerms = readOrdinaryTerms();
  const listedPairs = readKeyedItems("languages/en/identity.tsv", () => true).map(
    ({ key, item }) => [toTerm(item), key]
  );
  const isIdentityPair = ([term]) => !ordinaryTerms.has(term);
  const pairs = [...findWordNetIdentityTerms(wordNet), ...listedPairs].filter(isIdentityPair);
  const pluralPairs = pairs.flatMap(([term, category]) => [
    [pluralize(term), category],
    [term.replace(/(?<=...)man$/, "men"), category]
  ]);
  return new Map([...pluralPairs.filter(isIdentityPair), ...pairs]);
}

/** Returns a function that gives the `Category` of a term other than an identity word, if any. */
export function createCategorizer({ wordNet, wordLists, curatedMatches }) {
  const countrySynsets = collectDescendants(COUNTRY_SENSES, wordNet);
  const diseaseSynsets = collectDescendants(DISEASE_SENSES, wordNet);
  for (const synset of collectDescendants(NON_HUMAN_DISEASE_SENSES, wordNet)) {
    diseaseSynsets.delete(synset);
  }
  return (term, match) => {
    const senses = wordNet.sensesByTerm.get(term);
    const isDisease = senses?.every(({ synset }) => diseaseSynsets.has(synset));
    if (isDisease && !curatedMatches.has(term)) return Category.DISEASE;
    if (!match) return wordLists.givenNames.has(term) ? Category.NAME : undefined;
    const isCountry = (synset) => countrySynsets.has(synset) && isInstance(synset);
    return getFrequentSynsets(term, wordNet).some(isCountry) ? Category.COUNTRY : undefined;
  };
}
