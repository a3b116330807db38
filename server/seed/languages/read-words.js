import { tokenize, toTerm } from "../../src/lexicon/tokenize.js";
import { IDENTITY_CATEGORIES } from "../../src/lexicon/word-classes.js";
import { parseTargets, readDirectoryRecords, readKeyedItems, splitField } from "../read-tsv.js";

const FOREIGN_SEPARATOR_PATTERN = /[，、；]/;

function parseMeaning(meaning) {
  if (meaning === "-") return {};
  if (meaning.startsWith("=")) return { targets: parseTargets(meaning.slice(1)) };
  return { english: toTerm(meaning) };
}

/**
 * Parses the words/*.tsv of language `tag`. `isExact` marks the words before the semicolon.
 *
 * @returns {{location: string, word: string, entry: object, isExact: boolean}[]}
 */
export function readWords(tag) {
  return readDirectoryRecords(`languages/${tag}/words`, 2).flatMap(({ location, fields }) => {
    if (FOREIGN_SEPARATOR_PATTERN.test(fields[1])) {
      throw new Error(`${location}: separate words with ASCII commas and semicolons`);
    }
    const entry = parseMeaning(fields[0]);
    return fields[1]
      .split(";")
      .flatMap((words, index) =>
        splitField(words, ",").map((word) => ({ location, word, entry, isExact: index === 0 }))
      );
  });
}

/** Parses the identity.tsv of language `tag` into {location, word, entry}. */
export function readIdentityWords(tag) {
  return readKeyedItems(`languages/${tag}/identity.tsv`, (key) =>
    IDENTITY_CATEGORIES.includes(key)
  ).map(({ location, key, item }) => ({ location, word: item, entry: { category: key } }));
}

/** Returns the key of `word` in the vocabulary of a language with `grammar`. */
export function toVocabularyTerm(word, { elisions, isUnspaced }) {
  return tokenize(word, elisions).join(isUnspaced ? "" : " ");
}
