import { findDuplicates } from "../read-tsv.js";
import { readGrammar } from "./read-grammar.js";
import { readIdentityWords, readWords, toVocabularyTerm } from "./read-words.js";

/**
 * Returns one message for each duplicate word and each meaning without a picture in language `tag`.
 *
 * @param {Set<string>} context.subjectNames
 * @param {(term: string) => Promise<boolean>} context.hasPicture Tests an English term.
 */
export async function findLanguageErrors(tag, { subjectNames, hasPicture }) {
  const { grammar } = readGrammar(tag);
  const records = [...readIdentityWords(tag), ...readWords(tag)];
  const messages = findDuplicates(
    records.map(({ location, word }) => ({ location, key: toVocabularyTerm(word, grammar) }))
  );
  const entriesByLocation = new Map(records.map(({ location, entry }) => [location, entry]));
  await Promise.all(
    [...entriesByLocation].map(async ([location, { english, targets = [] }]) => {
      for (const name of targets.flat().filter((subject) => !subjectNames.has(subject))) {
        messages.push(`${location}: unknown subject "${name}"`);
      }
      if (english !== undefined && !(await hasPicture(english))) {
        messages.push(`${location}: the English term "${english}" has no picture`);
      }
    })
  );
  return messages;
}

/** Returns a `hasPicture` for `findLanguageErrors` that reads `repository`. */
export function createPictureTest(repository) {
  return async (term) => {
    const english = await repository.getLanguage("en");
    const rowsByTerm = await repository.findTerms([term]);
    return Boolean(rowsByTerm.get(term)?.targets ?? english.matchCare(term).key);
  };
}
