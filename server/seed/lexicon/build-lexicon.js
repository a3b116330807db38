import { MatchType } from "../../src/lexicon/match-type.js";
import { getSpellingKeys } from "../../src/lexicon/spelling.js";
import { readCatalog } from "../library/catalog.js";
import { buildCuratedMatches, indexSubjectsByArtId } from "./curated-matches.js";
import { buildEmojiMatches } from "./emoji-matches.js";
import { buildEnglishMatches } from "./english-matches.js";
import { readDataFiles } from "./read-data-files.js";
import { findBrokenReferences } from "./validate-data.js";
import { readWordLists } from "./word-lists.js";
import { WordNet } from "./wordnet.js";

const MIN_CORRECTION_FREQUENCY = 50;
const MIN_COMMON_WORD_FREQUENCY = 300;

function buildTermRows(matches, wordNet, { dictionaryWords, names, givenNames }) {
  const rows = [...matches].map(([term, match]) => ({ term, ...match, isSplittable: false }));
  const knownWords = [...dictionaryWords, ...names, ...givenNames, ...wordNet.sensesByTerm.keys()];
  for (const term of new Set(knownWords)) {
    if (matches.has(term) || term.includes(" ")) continue;
    // WordNet's compounds were already checked against their definitions.
    const isSplittable =
      !names.has(term) && !givenNames.has(term) && !wordNet.sensesByTerm.has(term);
    rows.push({ term, isSplittable });
  }
  return rows;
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
    terms: buildTermRows(new Map([...englishMatches, ...emojiMatches]), wordNet, wordLists),
    spellingKeys: buildSpellingRows(englishMatches, curatedMatches, wordLists)
  };
}
