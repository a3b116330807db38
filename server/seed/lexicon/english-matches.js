import lemmatizer from "wink-lemmatizer";
import { isFunctionWord } from "../../src/lexicon/function-words.js";
import { MatchType } from "../../src/lexicon/match-type.js";
import { countTags, getFrequentSynsets, isConcrete } from "./rank-senses.js";
import { WordNetResolver } from "./wordnet-resolver.js";
import { LexicographerFile } from "./wordnet.js";

// WordNet's shorter lemmas are mostly abbreviations and chemical symbols.
const MIN_WORDNET_TERM_LENGTH = 3;
const MIN_COMMON_VERB_TAG_COUNT = 20;

export function pluralize(term) {
  if (/[^aeiou]y$/.test(term)) return `${term.slice(0, -1)}ies`;
  return /(s|x|z|ch|sh)$/.test(term) ? `${term}es` : `${term}s`;
}

/** Maps a verb to its curated gerund, which names the activity: "train" to "training". */
function indexGerunds(curatedMatches) {
  const gerunds = [...curatedMatches.keys()].filter((term) => /^[a-z]+ing$/.test(term));
  return new Map(gerunds.map((gerund) => [lemmatizer.verb(gerund), gerund]));
}

/** True for "shook" and "felt", whose own noun senses are rarely meant. */
function isPastOfCommonVerb(word, wordNet) {
  const verb = lemmatizer.verb(word);
  const isPast = verb !== word && !/(ing|s|ed)$/.test(word);
  return isPast && countTags(verb, wordNet) >= MIN_COMMON_VERB_TAG_COUNT;
}

/** Lists the base forms of `word`, most specific first. */
function listBaseForms(word, { wordNet, curatedMatches, gerundsByVerb }) {
  const baseForms = [lemmatizer.noun(word)];
  const [ownSynset] = isPastOfCommonVerb(word, wordNet) ? [] : getFrequentSynsets(word, wordNet);
  // A concrete noun such as "bunting" or "cooler" is not a form of "bunt" or "cool".
  if (!ownSynset || !isConcrete(ownSynset)) {
    const verb = lemmatizer.verb(word);
    if (verb !== word) baseForms.push(gerundsByVerb.get(verb));
    // A word with a meaning of its own, such as "bushed", is not about the object "bush".
    const hasOwnMeaning = ownSynset && !ownSynset.definition.includes(verb);
    const isObject = curatedMatches.get(verb)?.matchType === MatchType.NAME;
    if (!(hasOwnMeaning && isObject)) baseForms.push(verb);
    baseForms.push(lemmatizer.adjective(word));
  }
  return baseForms.filter((baseForm) => baseForm && baseForm !== word);
}

/** True for "john" and "smith", but not for a surname whose every sense is a location. */
function isPersonalName(term, wordNet, { givenNames, isUsuallyName }) {
  if (givenNames.has(term)) return true;
  if (!isUsuallyName(term)) return false;
  const isLocation = ({ synset }) => synset.lexicographerFile === LexicographerFile.NOUN_LOCATION;
  return !wordNet.sensesByTerm.get(term)?.every(isLocation);
}

/** Lists forms that no dictionary has: the other number of a phrase, and its closed spelling. */
function listDerivedForms(term) {
  if (!/^[a-z0-9 ]+$/.test(term)) return [];
  if (!term.includes(" ")) return [pluralize(term)];
  return [pluralize(term), term.replace(/(?<=[a-rt-z])s$/, ""), term.replaceAll(" ", "")];
}

/** Extends the curated matches to every English word that resolves to a picture. */
export function buildEnglishMatches({ data, curatedMatches, wordNet, wordLists }) {
  const matches = new Map(curatedMatches);
  const isUnresolved = (term) =>
    !matches.has(term) && !isFunctionWord(term) && !isPersonalName(term, wordNet, wordLists);
  const addInflection = (term, { targets }) =>
    matches.set(term, { matchType: MatchType.INFLECTION, targets });

  const context = { wordNet, curatedMatches, gerundsByVerb: indexGerunds(curatedMatches) };
  const inflectedWords = [...wordLists.dictionaryWords]
    .map((word) => ({ word, baseForms: listBaseForms(word, context) }))
    .filter(({ baseForms }) => baseForms.length > 0);
  const addInflectionsOf = (baseMatches) => {
    for (const { word, baseForms } of inflectedWords) {
      const baseForm = baseForms.find((form) => baseMatches.has(form));
      if (baseForm && isUnresolved(word)) addInflection(word, baseMatches.get(baseForm));
    }
  };

  addInflectionsOf(curatedMatches);
  for (const [term, match] of curatedMatches) {
    for (const form of listDerivedForms(term)) {
      // A regular plural in the dictionary was handled above; any other entry is a different word.
      const isOtherWord = !term.includes(" ") && wordLists.dictionaryWords.has(form);
      const isListed = isOtherWord || wordNet.sensesByTerm.has(form) || wordLists.names.has(form);
      if (!isListed && isUnresolved(form)) addInflection(form, match);
    }
  }

  const resolver = new WordNetResolver({ wordNet, data, curatedMatches });
  const wordNetMatches = new Map();
  for (const term of wordNet.sensesByTerm.keys()) {
    if (term.length < MIN_WORDNET_TERM_LENGTH || isPastOfCommonVerb(term, wordNet)) continue;
    const match = isUnresolved(term) && resolver.resolve(term);
    if (match) wordNetMatches.set(term, match);
  }
  for (const [term, match] of wordNetMatches) matches.set(term, match);
  addInflectionsOf(wordNetMatches);
  return matches;
}
