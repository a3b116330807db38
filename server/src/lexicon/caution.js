import { PainLevel } from "./pain-model.js";
import {
  ADDICTIVE_SUBJECTS,
  GUARDED_SUBJECTS,
  HARMFUL_SUBJECTS,
  MUNDANE_SUBJECTS,
  NOUN_PHRASE_SUBJECTS,
  RISKY_SUBJECTS
} from "./risky-subjects.js";

/** Removes the targets with one of `subjects`. Returns undefined if the main one is. */
function removeSubjects(match, subjects) {
  const isHarmless = (subject) => !subjects.has(subject);
  const targets = match.targets.filter((target) => target.every(isHarmless));
  return isHarmless(match.targets[0][0]) && targets.length > 0 ? { ...match, targets } : undefined;
}

/** Reduces the `match` of a doubtful phrase to its mundane thing, if that is the main subject. */
function keepMundaneSubject({ matchType, targets }, { hasLivingBeing }) {
  const [[subject]] = targets;
  if (!MUNDANE_SUBJECTS.has(subject) || hasLivingBeing) return undefined;
  return { matchType, targets: [[subject]] };
}

function isDoubtfulSentence(phrase) {
  if (!phrase.isSentence) return false;
  const hasDoubtfulWord =
    phrase.hasWarningWord || phrase.hasAbstractWord || phrase.hasSleepingThing;
  return phrase.hasUnknownWord || (hasDoubtfulWord && phrase.subjectCount > 1);
}

/** Tests for a qualified phrase that would be drawn word by word: "hearing footsteps again". */
const isDoubtfulComposition = (phrase) =>
  phrase.hasQualifier && phrase.subjectCount > 1 && (phrase.hasAbstractWord || phrase.isSentence);

function isDoubtful(phrase, painLevel) {
  if (phrase.isNegative || painLevel === PainLevel.LIKELY) return true;
  if (painLevel === PainLevel.NONE && !phrase.hasSleepingThing) return false;
  return isDoubtfulSentence(phrase) || isDoubtfulComposition(phrase);
}

/**
 * Makes `match` harmless in case its phrase is painful in wording that no care pattern has.
 * A negative phrase keeps only a quiet or mundane picture. Only a phrase of concrete or pleasant
 * words keeps one of `GUARDED_SUBJECTS`, or is drawn as a sentence of several subjects.
 *
 * @param {object} phrase The result of `analyzePhrase`.
 * @param {string} painLevel The `PainLevel` of the phrase.
 * @returns {object | undefined} Undefined if the phrase is to be lettered.
 */
export function restrictPhraseMatch(match, phrase, painLevel) {
  if (isDoubtful(phrase, painLevel)) return keepMundaneSubject(match, phrase);
  const hasDoubtfulWord = phrase.hasUnknownWord || phrase.hasWarningWord || phrase.hasQualifier;
  if (hasDoubtfulWord || painLevel === PainLevel.POSSIBLE) {
    return removeSubjects(match, RISKY_SUBJECTS);
  }
  if (phrase.isSentence) return removeSubjects(match, NOUN_PHRASE_SUBJECTS);
  if (phrase.hasAbstractWord) return removeSubjects(match, GUARDED_SUBJECTS);
  if (phrase.hasHabitWord) return removeSubjects(match, HARMFUL_SUBJECTS);
  const mayBeDrinker = phrase.hasPerson && !phrase.hasCompanyWord;
  return mayBeDrinker ? removeSubjects(match, ADDICTIVE_SUBJECTS) : match;
}
