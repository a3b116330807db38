import { MatchType } from "../../src/lexicon/match-type.js";
import { getSpellingKeys } from "../../src/lexicon/spelling.js";
import { readCatalog } from "../library/catalog.js";
import { buildCuratedMatches, indexSubjectsByArtId } from "./curated-matches.js";
import { buildEmojiMatches } from "./emoji-matches.js";
import { buildEnglishMatches } from "./english-matches.js";
import { isLiteral } from "./is-literal.js";
import { readDataFiles } from "./read-data-files.js";
import { findBrokenReferences } from "./validate-data.js";
import { buildIdentityCategories, createCategorizer } from "./word-categories.js";
import { readWordLists } from "./word-lists.js";
import { WordNet } from "./wordnet.js";

const MIN_CORRECTION_FREQUENCY = 50;
const MIN_COMMON_WORD_FREQUENCY = 300;
// A rarer English word yields to the same spelling in another language: "agua" is not a toad.
const MIN_UNRIVALED_FREQUENCY = 100;

function buildTermRows(matches, context) {
  const { wordNet, wordLists, curatedMatches, identityCategories } = context;
  const { dictionaryWords, names, givenNames, getFrequency } = wordLists;
  const getCategory = createCategorizer(context);
  const terms = new Set([
    ...matches.keys(),
    ...identityCategories.keys(),
    ...dictionaryWords,
    ...names,
    ...givenNames,
    ...wordNet.sensesByTerm.keys()
  ]);
  return [...terms].flatMap((term) => {
    const match = identityCategories.has(term) ? undefined : matches.get(term);
    const category = identityCategories.get(term) ?? getCategory(term, match);
    if (!match && !category && term.includes(" ")) return [];
    // WordNet's compounds were already checked against their definitions.
    const isSplittable = !match && !category && !names.has(term) && !wordNet.sensesByTerm.has(term);
    const isCommon =
      curatedMatches.has(term) ||
      curatedMatches.has(term.replace(/s$/, "")) ||
      getFrequency(term) >= MIN_UNRIVALED_FREQUENCY;
    const row = { term, ...match, category, isSplittable };
    // False flags are omitted, to keep the seed file small.
    if (isCommon) row.isCommon = true;
    if (match && isLiteral(term, match.targets, wordNet)) row.isLiteral = true;
    return [row];
  });
}

/** Indexes the curated and the frequent words. A rare word is an unlikely correction. */
function buildSpellingRows(englishMatches, curatedMatches, { getFrequency }) {
  const candidatesByKey = new Map();
  for (const [term, { matchType }] of englishMatches) {
    const frequency = getFrequency(term);
    const isFrequentForm =
      matchType === MatchType.INFLECTION && frequency >= MIN_CORRECTION_FREQUENCY;
    if (!curatedMatches.has(term) && !isFrequentForm) continue;
    for (const key of getSpellingKeys(term)) {
      candidatesByKey.set(key, [...(candidatesByKey.get(key) ?? []), { term, frequency }]);
    }
  }
  return [...candidatesByKey].map(([key, candidates]) => ({ key, candidates }));
}

/** Builds the rows of the lexicon tables from the data files and the word and art packages. */
export function buildLexicon() {
  const data = readDataFiles();
  const catalog = readCatalog();
  const wordNet = new WordNet();
  const brokenReferences = findBrokenReferences(data, catalog, wordNet);
  if (brokenReferences.length > 0) {
    throw new Error(`Invalid word data:\n${brokenReferences.join("\n")}`);
  }

  const wordLists = readWordLists();
  const curatedMatches = buildCuratedMatches(data, catalog);
  const identityCategories = buildIdentityCategories(wordNet);
  // Otherwise their synonyms and inflections would inherit their pictures.
  for (const term of identityCategories.keys()) curatedMatches.delete(term);
  const englishMatches = buildEnglishMatches({ data, curatedMatches, wordNet, wordLists });
  const emojiMatches = buildEmojiMatches({
    englishMatches,
    subjectsByArtId: indexSubjectsByArtId(data.subjects),
    isEnglishWord: (term) =>
      englishMatches.has(term) ||
      wordNet.sensesByTerm.has(term) ||
      wordLists.givenNames.has(term) ||
      wordLists.getFrequency(term) >= MIN_COMMON_WORD_FREQUENCY,
    isRareEnglishWord: (term) =>
      wordLists.dictionaryWords.has(term) || wordLists.isUsuallyName(term)
  });

  return {
    terms: buildTermRows(new Map([...englishMatches, ...emojiMatches]), {
      wordNet,
      wordLists,
      curatedMatches,
      identityCategories
    }),
    spellingKeys: buildSpellingRows(englishMatches, curatedMatches, wordLists)
  };
}
