import { UNCLEAR_TOPIC } from "./care.js";
import { ENGLISH } from "./languages.js";
import { PEOPLE_SUBJECTS, PET_SUBJECTS } from "./risky-subjects.js";
import { Category, NAME_PLACEHOLDER } from "./word-classes.js";

function isDefiniteTopic(topic) {
  return topic !== undefined && topic !== UNCLEAR_TOPIC;
}

/** Matches the patterns that have `@name`, taking any word without a picture for a name. */
function findTopicOfName(segments, language) {
  const maskedText = segments
    .map(({ text, role, targets }) => (role || targets ? text : NAME_PLACEHOLDER))
    .join(language.grammar.isUnspaced ? "" : " ");
  if (!maskedText.includes(NAME_PLACEHOLDER)) return undefined;
  const { key, text } = language.careMatcher.findMatch(maskedText);
  return text?.includes(NAME_PLACEHOLDER) ? key : undefined;
}

/** Lists the corrected text of an English reading, or the English term of each foreign word. */
function listEnglishTexts(segments, tag) {
  const terms = segments.map(({ english }) => english).filter(Boolean);
  if (tag !== ENGLISH || terms.length === 0) return terms;
  return [segments.map(({ english, text }) => english ?? text).join(" ")];
}

function findTopicOfMeaning(segments, language, english) {
  const topic = listEnglishTexts(segments, language.tag)
    .map((text) => english.careMatcher.findMatch(text).key)
    .find(isDefiniteTopic);
  // One word of a phrase does not show that the death is real.
  if (topic) return topic === "death" && segments.length > 1 ? "loss" : topic;
  return segments.some(({ category }) => category === Category.DISEASE) ? "illness" : undefined;
}

/** Returns the care topic of the text itself, of its words' English meanings or of a name in it. */
function findTopicOfText({ language, care }, segments, english) {
  if (isDefiniteTopic(care.key) || care.isExempt) return care.key;
  const topics = [
    findTopicOfMeaning(segments, language, english),
    findTopicOfName(segments, language),
    care.key
  ];
  return topics.find(isDefiniteTopic) ?? topics.find(Boolean);
}

function isAboutPet(segments) {
  const hasSubjectIn = (subjects) => segments.some(({ targets }) => subjects.has(targets?.[0][0]));
  return hasSubjectIn(PET_SUBJECTS) && !hasSubjectIn(PEOPLE_SUBJECTS);
}

/** Returns a key of care.tsv or undefined. A death or loss that names only a pet is "pet loss". */
export function findCareTopic(reading, segments, english) {
  const topic = findTopicOfText(reading, segments, english);
  return (topic === "death" || topic === "loss") && isAboutPet(segments) ? "pet loss" : topic;
}
