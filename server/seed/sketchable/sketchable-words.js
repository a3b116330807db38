import { GENERIC_WORDS, isFunctionWord } from "../../src/lexicon/function-words.js";
import { ENGLISH, LANGUAGES } from "../../src/lexicon/languages.js";
import { resolveWord } from "../../src/lexicon/resolve-word.js";
import { HARMFUL_SUBJECTS, PEOPLE_SUBJECTS } from "../../src/lexicon/risky-subjects.js";
import { toTerm } from "../../src/lexicon/tokenize.js";
import { readWords, toVocabularyTerm } from "../languages/read-words.js";
import { getSenseShare, isConcrete, isInstance } from "../lexicon/rank-senses.js";
import { readDataFiles } from "../lexicon/read-data-files.js";
import { readWordLists } from "../lexicon/word-lists.js";
import { LexicographerFile, WordNet } from "../lexicon/wordnet.js";
import { readCatalog } from "../library/catalog.js";
import { readKeyedItems } from "../read-tsv.js";

const MIN_THING_SHARE = 0.5;
const MIN_SYNONYM_SHARE = 0.6;
const MIN_LATIN_WORD_LENGTH = 3;
// A short word without spaces around it is mostly a part of other words.
const AMBIGUOUS_WORD_PATTERN = new RegExp(
  `^(?:.|[\\p{sc=Hiragana}\\p{sc=Latin}]{1,${MIN_LATIN_WORD_LENGTH - 1}})$|[^\\p{Letter}\\p{Mark} '-]`,
  "u"
);

function isThing(synset) {
  const isNaturalObject = synset.lexicographerFile === LexicographerFile.NOUN_OBJECT;
  return (isConcrete(synset) || isNaturalObject) && !isInstance(synset);
}

/** Lists the English words whose usual sense is the very thing that a subject shows. */
function listEnglishThings({ subjects, associations }) {
  const wordNet = new WordNet();
  const { givenNames } = readWordLists();
  const overrides = readKeyedItems("sketchable.tsv", (key) => ["include", "exclude"].includes(key));
  const listOverrides = (key) =>
    overrides.filter((entry) => entry.key === key).map(({ item }) => item);

  const names = subjects
    .map(({ name }) => name)
    .filter((name) => getSenseShare(toTerm(name), isThing, wordNet) >= MIN_THING_SHARE);
  const synsetsByName = new Map(
    subjects.map(({ name, senses }) => [name, senses.map((sense) => wordNet.findSynset(sense))])
  );
  const synonyms = associations.flatMap(({ targets, words }) => {
    const isDrawnSense = (synset) =>
      isThing(synset) && synsetsByName.get(targets[0][0]).includes(synset);
    return words.filter(
      (word) => getSenseShare(toTerm(word), isDrawnSense, wordNet) >= MIN_SYNONYM_SHARE
    );
  });

  const excludedWords = new Set([...listOverrides("exclude"), ...givenNames, ...GENERIC_WORDS]);
  const isUnambiguous = (word) => !excludedWords.has(word) && !isFunctionWord(word);
  return [...[...names, ...synonyms].filter(isUnambiguous), ...listOverrides("include")];
}

/** Lists the exact translations of `thingTerms` that are not also function words. */
function listTranslations(language, thingTerms) {
  return readWords(language.tag)
    .filter(
      ({ entry, isExact }) => isExact && thingTerms.has(entry.english ?? entry.targets?.[0][0])
    )
    .map(({ word }) => word)
    .filter((word) => !language.findWord(toVocabularyTerm(word, language.grammar)).role);
}

/** Returns, by language tag, the sorted words that the service draws well and the library lacks. */
export async function buildSketchableWords(repository) {
  const data = readDataFiles();
  const libraryArtIds = new Set(readCatalog().map(({ slug }) => `own:${slug}`));
  const librarySubjects = new Set(
    data.subjects.filter(({ artIds }) => libraryArtIds.has(artIds[0])).map(({ name }) => name)
  );
  // The app may miss that a line is painful, so it never offers a means of harm or a drink.
  const excludedSubjects = new Set([...librarySubjects, ...PEOPLE_SUBJECTS, ...HARMFUL_SUBJECTS]);
  const isNewPicture = ({ targets, isQuiet }) => !isQuiet && !excludedSubjects.has(targets[0][0]);
  const englishThings = listEnglishThings(data);
  const thingTerms = new Set(englishThings.map(toTerm));

  const wordsByTag = {};
  for (const tag of LANGUAGES) {
    const candidates =
      tag === ENGLISH
        ? englishThings
        : listTranslations(await repository.getLanguage(tag), thingTerms);
    wordsByTag[tag] = [];
    for (const word of [...new Set(candidates)].sort()) {
      const match = AMBIGUOUS_WORD_PATTERN.test(word)
        ? undefined
        : await resolveWord(word, tag, repository);
      if (match?.targets && isNewPicture(match)) wordsByTag[tag].push(word);
    }
  }
  return wordsByTag;
}
