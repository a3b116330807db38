import lemmatizer from "wink-lemmatizer";
import { getSenseShare, isConcrete } from "./rank-senses.js";
import { getStem, LexicographerFile } from "./wordnet.js";

const MIN_DEPICTABLE_SHARE = 0.35;
const DEPICTABLE_FILES = new Set([
  LexicographerFile.NOUN_BODY,
  LexicographerFile.NOUN_FEELING,
  LexicographerFile.NOUN_LOCATION,
  LexicographerFile.NOUN_OBJECT,
  LexicographerFile.NOUN_PERSON,
  LexicographerFile.NOUN_PHENOMENON,
  LexicographerFile.NOUN_TIME
]);
// A word with this few senses keeps its meaning in any phrase.
const MAX_UNAMBIGUOUS_SENSE_COUNT = 3;

/**
 * Tests whether `targets` show what `term` means in any phrase. The exam of "passed" does not: it
 * is a symbol for one of many senses.
 */
export function isLiteral(term, targets, wordNet) {
  const isNamedAfterSubject = targets[0][0]
    .split(" ")
    .some((word) => term.startsWith(getStem(word)));
  if (isNamedAfterSubject) return true;

  const lemma = [term, lemmatizer.noun(term), lemmatizer.verb(term)].findLast((form) =>
    wordNet.sensesByTerm.has(form)
  );
  if (!lemma || wordNet.sensesByTerm.get(lemma).length <= MAX_UNAMBIGUOUS_SENSE_COUNT) return true;
  const isDepictable = (synset) =>
    isConcrete(synset) || DEPICTABLE_FILES.has(synset.lexicographerFile);
  return getSenseShare(lemma, isDepictable, wordNet) >= MIN_DEPICTABLE_SHARE;
}
