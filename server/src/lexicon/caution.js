import { hasQuietPicture } from "./care.js";
import { PEOPLE_SUBJECTS } from "./identity.js";
import { ENGLISH } from "./languages.js";
import { listDrawableParts } from "./resolve-phrase.js";
import {
  ADDICTIVE_SUBJECTS,
  GUARDED_SUBJECTS,
  NOUN_PHRASE_SUBJECTS,
  RISKY_SUBJECTS,
  SOCIABLE_SUBJECTS,
  WARNING_SUBJECTS
} from "./risky-subjects.js";
import { Caution, HeadPosition, isConnector, Role } from "./word-classes.js";

/** Tests for the position of a companion or a location, where an unknown word is a name. */
function isObjectOfConnector(segments, index, headPosition) {
  const neighbor = segments[headPosition === HeadPosition.LAST ? index + 1 : index - 1];
  return neighbor !== undefined && isConnector(neighbor);
}

function hasUnknownWord(segments, { headPosition }) {
  return segments.some(
    ({ role, targets, category, isKnown }, index) =>
      !(role || targets || category || isKnown) &&
      !isObjectOfConnector(segments, index, headPosition)
  );
}

function isWarningWord({ role, targets }) {
  return (
    role === Role.NEGATOR || role === Role.TRAILING_NEGATOR || WARNING_SUBJECTS.has(targets?.[0][0])
  );
}

/** Returns the tokenized `word`, in English with the spelling corrections of `segments`. */
function getPhraseText(word, segments, language) {
  if (language.tag !== ENGLISH) return language.tokenize(word).join(" ");
  return segments.map(({ english, text }) => english ?? text).join(" ");
}

/** Tests for a verb or an abstract word, which only a symbol stands for: "tested", "cuts". */
function isAbstractWord({ role, targets, isLiteral, isExact, category }) {
  if (role || category || !targets || (isLiteral && isExact !== false)) return false;
  return ![SOCIABLE_SUBJECTS, PEOPLE_SUBJECTS].some((subjects) => subjects.has(targets[0][0]));
}

/** A word of affection is not a subject of its own: "I love pizza". */
function countSubjects(segments) {
  return listDrawableParts(segments).filter(({ targets }) => targets[0][0] !== "heart").length;
}

function isPersonWord({ targets }) {
  const subject = targets?.[0][0];
  return PEOPLE_SUBJECTS.has(subject) || subject === "couple";
}

/** Removes the targets with one of `subjects`. Returns undefined if the main one is. */
function removeSubjects(match, subjects) {
  const isHarmless = (subject) => !subjects.has(subject);
  const targets = match.targets.filter((target) => target.every(isHarmless));
  return isHarmless(match.targets[0][0]) && targets.length > 0 ? { ...match, targets } : undefined;
}

/**
 * Makes `match` harmless in case the phrase `word` is painful in wording that no care pattern has.
 * A negative phrase keeps only a quiet picture, a sentence is never drawn word by word, and only a
 * phrase of concrete or pleasant words keeps one of `GUARDED_SUBJECTS`.
 *
 * @returns {object | undefined} Undefined if `word` is to be lettered.
 */
export function restrictPhraseMatch(match, word, segments, language) {
  if (hasQuietPicture(match)) return match;
  const text = getPhraseText(word, segments, language);
  if (language.hasCaution(text, Caution.NEGATIVE)) return undefined;

  const isUnderstood = !hasUnknownWord(segments, language.grammar);
  const isQualified = language.hasCaution(text, Caution.QUALIFIER);
  const isSentence = language.hasCaution(text, Caution.CLAUSE);
  if (isSentence && (!isUnderstood || countSubjects(segments) > 1)) return undefined;

  if (isQualified || !isUnderstood || segments.some(isWarningWord)) {
    return removeSubjects(match, RISKY_SUBJECTS);
  }
  if (isSentence) return removeSubjects(match, NOUN_PHRASE_SUBJECTS);
  if (segments.some(isAbstractWord)) return removeSubjects(match, GUARDED_SUBJECTS);
  const mayBeHabit = segments.some(isPersonWord) && !language.hasCaution(text, Caution.COMPANY);
  return mayBeHabit ? removeSubjects(match, ADDICTIVE_SUBJECTS) : match;
}
