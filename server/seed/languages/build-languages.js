import { readFileSync } from "node:fs";
import { ENGLISH, LANGUAGES } from "../../src/lexicon/languages.js";
import { Category } from "../../src/lexicon/word-classes.js";
import { readEmojiVocabulary } from "../emoji/emoji-vocabulary.js";
import { listLanguageNames } from "../emoji/language-names.js";
import { buildCarePatterns, buildRejectionPatterns } from "./build-patterns.js";
import { readGrammar } from "./read-grammar.js";
import { readIdentityWords, readWords, toVocabularyTerm } from "./read-words.js";
import { listLatinVariants, listSpellingVariants } from "./spelling-variants.js";

/** Adds the {word, entry} `records`, then their spelling variants, without replacing an entry. */
function addRecords(entriesByTerm, records, grammar) {
  const exactPairs = records.map(({ word, entry }) => [toVocabularyTerm(word, grammar), entry]);
  const variantPairs = exactPairs.flatMap(([term, entry]) => {
    // A particle in katakana would split loanwords.
    const listVariants = entry.role ? listLatinVariants : listSpellingVariants;
    return listVariants(term, grammar).map((variant) => [variant, entry]);
  });
  for (const [term, entry] of [...exactPairs, ...variantPairs]) {
    if (!entriesByTerm.has(term)) entriesByTerm.set(term, entry);
  }
  return entriesByTerm;
}

/** Lists the curated {word, entry}. A word may have both a role and a meaning: French "été". */
function listCuratedRecords(tag, functionWords) {
  const rolesByWord = new Map(functionWords.map(({ key, item }) => [item.toLowerCase(), key]));
  const records = [...readIdentityWords(tag), ...readWords(tag)].map(
    ({ word, entry, isExact }) => ({
      word,
      entry: { ...entry, isExact, role: rolesByWord.get(word.toLowerCase()) }
    })
  );
  return [...records, ...[...rolesByWord].map(([word, role]) => ({ word, entry: { role } }))];
}

/** Stores each distinct entry once, with its terms. */
function groupByEntry(entriesByTerm) {
  const groups = new Map();
  for (const [term, entry] of entriesByTerm) {
    const key = JSON.stringify(entry);
    if (!groups.has(key)) groups.set(key, { entry, terms: [] });
    groups.get(key).terms.push(term);
  }
  return [...groups.values()];
}

function buildVocabulary(tag, { grammar, functionWords }) {
  const { labels, countries, keywords } = readEmojiVocabulary(tag);
  const entriesByTerm = addRecords(new Map(), listCuratedRecords(tag, functionWords), grammar);
  const toOriginRecord = (word) => ({ word, entry: { category: Category.ORIGIN } });
  addRecords(entriesByTerm, listLanguageNames(tag).map(toOriginRecord), grammar);
  const toRecord = ({ word, english }) => ({ word, entry: { english } });
  return {
    words: groupByEntry(
      addRecords(entriesByTerm, [...labels, ...countries].map(toRecord), grammar)
    ),
    keywords: groupByEntry(addRecords(new Map(), keywords.map(toRecord), grammar))
  };
}

function readPainModel(tag) {
  const url = new URL(`../../data/languages/${tag}/pain-model.json`, import.meta.url);
  return JSON.parse(readFileSync(url, "utf8"));
}

/** Builds the row of language `tag`. The English vocabulary is in the terms table instead. */
export function buildLanguage(tag) {
  const { grammar, functionWords } = readGrammar(tag);
  const vocabulary =
    tag === ENGLISH
      ? { words: [], keywords: [] }
      : buildVocabulary(tag, { grammar, functionWords });
  return {
    tag,
    grammar,
    ...vocabulary,
    carePatterns: buildCarePatterns(tag, grammar),
    rejectionPatterns: buildRejectionPatterns(tag, grammar),
    painModel: readPainModel(tag)
  };
}

export function buildLanguages() {
  return { languages: LANGUAGES.map(buildLanguage) };
}
