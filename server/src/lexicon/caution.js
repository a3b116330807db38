import { hasQuietPicture } from "./care.js";
import { ENGLISH } from "./languages.js";
import { listDrawableParts } from "./resolve-phrase.js";
import {
  ADDICTIVE_SUBJECTS,
  GUARDED_SUBJECTS,
  MUNDANE_SUBJECTS,
  NOUN_PHRASE_SUBJECTS,
  PEOPLE_SUBJECTS,
  PET_SUBJECTS,
  RISKY_SUBJECTS,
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
function isWarningWord(segment, english) {
  return (
    segment.role === Role.NEGATOR ||
    segment.role === Role.TRAILING_NEGATOR ||
    WARNING_SUBJECTS.has(getSubject(segment)) ||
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

/** Removes the targets with one of `subjects`. Returns undefined if the main one is. */
function removeSubjects(match, subjects) {
  const isHarmless = (subject) => !subjects.has(subject);
  const targets = match.targets.filter((target) => target.every(isHarmless));
  return isHarmless(match.targets[0][0]) && targets.length > 0 ? { ...match, targets } : undefined;
}

/** Reduces the `match` of a doubtful phrase to its mundane thing, if that is the main subject. */
function keepMundaneSubject(match, segments) {
  const subject = getSubject(match);
  if (!MUNDANE_SUBJECTS.has(subject) || segments.some(isLivingBeing)) return undefined;
  return { matchType: match.matchType, targets: [[subject]] };
}

/**
 * Makes `match` harmless in case the phrase `word` is painful in wording that no care pattern has.
 * A negative phrase keeps only a quiet or mundane picture. Only a phrase of concrete or pleasant
 * words keeps one of `GUARDED_SUBJECTS`, or is drawn as a sentence of several subjects.
 *
 * @param {import("./language.js").Language} english Its cautions apply to translations.
 * @returns {object | undefined} Undefined if `word` is to be lettered.
 */
export function restrictPhraseMatch(match, { word, segments, language, english }) {
  if (hasQuietPicture(match)) return match;
  const text = getPhraseText(word, segments, language);
  if (language.hasCaution(text, Caution.NEGATIVE)) return keepMundaneSubject(match, segments);

  const isUnderstood = !hasUnknownWord(segments, language);
  const hasWarning = segments.some((segment) => isWarningWord(segment, english));
  const isAbstract = segments.some((segment) => isAbstractWord(segment, language));
  const isSentence = language.hasCaution(text, Caution.CLAUSE);
  if (isSentence) {
    const isPlain = !hasWarning && !isAbstract && !hasSleepingThing(segments);
    if (!isUnderstood || (!isPlain && countSubjects(segments) > 1)) {
      return keepMundaneSubject(match, segments);
    }
  }

  if (!isUnderstood || hasWarning || language.hasCaution(text, Caution.QUALIFIER)) {
    return removeSubjects(match, RISKY_SUBJECTS);
  }
  if (isSentence) return removeSubjects(match, NOUN_PHRASE_SUBJECTS);
  if (isAbstract) return removeSubjects(match, GUARDED_SUBJECTS);
  const mayBeHabit = segments.some(isPersonWord) && !language.hasCaution(text, Caution.COMPANY);
  return mayBeHabit ? removeSubjects(match, ADDICTIVE_SUBJECTS) : match;
}
