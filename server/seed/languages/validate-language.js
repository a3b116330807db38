import { ENGLISH } from "../../src/lexicon/languages.js";
import { findDuplicates } from "../read-tsv.js";
import { readSubjects } from "../subjects/read-subjects.js";
import { readIdentityWords, readWords, toVocabularyTerm } from "./read-words.js";

/**
 * Returns one message for each duplicate word, unlisted compound head and meaning without a picture
 * in language `tag`.
 *
 * @param {object} repository An object with the methods of `LexiconRepository`.
 */
export async function findLanguageErrors(tag, repository) {
  const { grammar } = await repository.getLanguage(tag);
  const records = [...readIdentityWords(tag), ...(tag === ENGLISH ? [] : readWords(tag))];
  const messages = findDuplicates(
    records.map(({ location, word }) => ({ location, key: toVocabularyTerm(word, grammar) }))
  );
  const words = new Set(records.map(({ word }) => word));
  for (const head of grammar.compoundHeads.filter((character) => !words.has(character))) {
    messages.push(`data/languages/${tag}/grammar.tsv: the compound head "${head}" is not a word`);
  }

  const subjectNames = new Set(readSubjects().map(({ name }) => name));
  const { careMatcher } = await repository.getLanguage(ENGLISH);
  const rowsByTerm = await repository.findTerms(
    records.flatMap(({ entry }) => entry.english ?? [])
  );
  const hasPicture = (term) => rowsByTerm.get(term)?.targets ?? careMatcher.findMatch(term).key;
  const entriesByLocation = new Map(records.map(({ location, entry }) => [location, entry]));
  for (const [location, { english, targets = [] }] of entriesByLocation) {
    for (const name of targets.flat().filter((subject) => !subjectNames.has(subject))) {
      messages.push(`${location}: unknown subject "${name}"`);
    }
    if (english !== undefined && !hasPicture(english)) {
      messages.push(`${location}: the English term "${english}" has no picture`);
    }
  }
  return messages;
}
