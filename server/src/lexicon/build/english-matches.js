import lemmatizer from "wink-lemmatizer";
import { isFunctionWord } from "../function-words.js";
import { MatchType } from "../match-type.js";
import { getEverydaySynsets, isConcrete } from "./rank-senses.js";
import { WordNetResolver } from "./wordnet-resolver.js";

function pluralize(term) {
  if (/[^aeiou]y$/.test(term)) return `${term.slice(0, -1)}ies`;
  return /(s|x|z|ch|sh)$/.test(term) ? `${term}es` : `${term}s`;
}

/** Maps a verb to its curated gerund, which names the activity: "train" to "training". */
function indexGerunds(curatedMatches) {
  const gerunds = [...curatedMatches.keys()].filter((term) => /^[a-z]+ing$/.test(term));
  return new Map(gerunds.map((gerund) => [lemmatizer.verb(gerund), gerund]));
}

/** Lists the base forms of `word`, most specific first. */
function listBaseForms(word, wordNet, gerundsByVerb) {
  const baseForms = [lemmatizer.noun(word)];
  // A thing such as "bunting" or "cooler" is not a form of "bunt" or "cool".
  const [everydaySynset] = getEverydaySynsets(word, wordNet);
  if (!everydaySynset || !isConcrete(everydaySynset)) {
    const verb = lemmatizer.verb(word);
    if (verb !== word) baseForms.push(gerundsByVerb.get(verb), verb);
    baseForms.push(lemmatizer.adjective(word));
  }
  return baseForms.filter((baseForm) => baseForm && baseForm !== word);
}

/** Extends the curated matches to every English word that resolves to a picture. */
export function buildEnglishMatches({ data, curatedMatches, wordNet, wordLists }) {
  const matches = new Map(curatedMatches);
  const isOpen = (term) =>
    !matches.has(term) && !wordLists.givenNames.has(term) && !isFunctionWord(term);
  const addInflection = (term, { targets }) =>
    matches.set(term, { matchType: MatchType.INFLECTION, targets });

  const gerundsByVerb = indexGerunds(curatedMatches);
  const inflectedWords = [...wordLists.dictionaryWords].map((word) => ({
    word,
    baseForms: listBaseForms(word, wordNet, gerundsByVerb)
  }));
  const addInflections = () => {
    for (const { word, baseForms } of inflectedWords) {
      const baseForm = baseForms.find((form) => matches.has(form));
      if (baseForm && isOpen(word)) addInflection(word, matches.get(baseForm));
    }
  };

  addInflections();
  const resolver = new WordNetResolver({ wordNet, data, curatedMatches });
  for (const term of wordNet.sensesByTerm.keys()) {
    // WordNet's short lemmas are mostly abbreviations and chemical symbols.
    const match = term.length > 2 && isOpen(term) && resolver.resolve(term);
    if (match) matches.set(term, match);
  }
  addInflections();

  // The dictionary has no phrases and few recent words, so their other forms are derived here.
  const isUnlisted = (term) =>
    isOpen(term) && !wordNet.sensesByTerm.has(term) && !wordLists.names.has(term);
  for (const [term, match] of curatedMatches) {
    const singular = term.includes(" ") ? term.replace(/(?<!s)s$/, "") : term;
    const closedForm = term.replaceAll(" ", "");
    for (const form of [pluralize(term), singular, closedForm]) {
      if (/^[a-z0-9 ]+$/.test(form) && isUnlisted(form)) addInflection(form, match);
    }
  }
  return matches;
}
