import { ENGLISH } from "./languages.js";
import { listDrawableParts } from "./resolve-phrase.js";
import {
  PEOPLE_SUBJECTS,
  PET_SUBJECTS,
  SOCIABLE_SUBJECTS,
  WARNING_SUBJECTS
} from "./risky-subjects.js";
import { Caution, HeadPosition, isConnector, Role } from "./word-classes.js";

const getSubject = ({ targets }) => targets?.[0][0];

/** Tests for the position of a companion or a location, where an unknown word is a name. */
function isObjectOfConnector(segments, index, headPosition) {
  const neighbor = segments[headPosition === HeadPosition.LAST ? index + 1 : index - 1];
  return neighbor !== undefined && isConnector(neighbor);
}

function hasUnknownWord(segments, language) {
  return segments.some(
    ({ text, role, targets, category, isKnown }, index) =>
      !(role || targets || category || isKnown) &&
      !isObjectOfConnector(segments, index, language.grammar.headPosition) &&
      !language.hasCaution(text, Caution.ORDINARY)
  );
}

/** Tests for a negator, a word of `WARNING_SUBJECTS` or a translation of a negative English word. */
function isWarningWord(segment, language, english) {
  const hasWarningSubject =
    WARNING_SUBJECTS.has(getSubject(segment)) &&
    !language.hasCaution(segment.text, Caution.ORDINARY);
  return (
    segment.role === Role.NEGATOR ||
    segment.role === Role.TRAILING_NEGATOR ||
    hasWarningSubject ||
    english.hasCaution(segment.english ?? "", Caution.NEGATIVE)
  );
}

/** Returns the tokenized `word`, in English with the spelling corrections of `segments`. */
function getPhraseText(word, segments, language) {
  if (language.tag !== ENGLISH) return language.tokenize(word).join(" ");
  return segments.map(({ english, text }) => english ?? text).join(" ");
}

/** Tests for a verb or an abstract word, which has a symbol or no picture: "tested", "cuts". */
function isAbstractWord(segment, language) {
  const { text, role, targets, isKnown, isLiteral, isExact, category } = segment;
  const isConcrete = targets && isLiteral && isExact !== false;
  if (role || category || isConcrete || !(targets || isKnown)) return false;
  if (language.hasCaution(text, Caution.ORDINARY)) return false;
  return !SOCIABLE_SUBJECTS.has(getSubject(segment)) && !PEOPLE_SUBJECTS.has(getSubject(segment));
}

/** A word of affection is not a subject of its own: "I love pizza". */
function countSubjects(segments) {
  return listDrawableParts(segments).filter((part) => getSubject(part) !== "heart").length;
}

const isPersonWord = (segment) =>
  PEOPLE_SUBJECTS.has(getSubject(segment)) || getSubject(segment) === "couple";

const isLivingBeing = (segment) => isPersonWord(segment) || PET_SUBJECTS.has(getSubject(segment));

/** A thing that sleeps is a pet's name, and its sleep may be a death: "Caramel fell asleep". */
function hasSleepingThing(segments) {
  return (
    segments.some((segment) => getSubject(segment) === "asleep") && !segments.some(isLivingBeing)
  );
}

/**
 * Returns the signs from which `restrictPhraseMatch` judges whether the phrase `word` may be painful.
 *
 * @param {import("./language.js").Language} english Its cautions apply to translations.
 */
export function analyzePhrase({ word, segments, language, english }) {
  const text = getPhraseText(word, segments, language);
  return {
    isNegative: language.hasCaution(text, Caution.NEGATIVE),
    isSentence: language.hasCaution(text, Caution.CLAUSE),
    hasQualifier: language.hasCaution(text, Caution.QUALIFIER),
    hasHabitWord: language.hasCaution(text, Caution.HABIT),
    hasCompanyWord: language.hasCaution(text, Caution.COMPANY),
    hasUnknownWord: hasUnknownWord(segments, language),
    hasWarningWord: segments.some((segment) => isWarningWord(segment, language, english)),
    hasAbstractWord: segments.some((segment) => isAbstractWord(segment, language)),
    hasSleepingThing: hasSleepingThing(segments),
    hasPerson: segments.some(isPersonWord),
    hasLivingBeing: segments.some(isLivingBeing),
    subjectCount: countSubjects(segments)
  };
}
