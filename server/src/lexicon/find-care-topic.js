import { ENGLISH } from "./languages.js";
import { Category, NAME_PLACEHOLDER } from "./word-classes.js";

/** Matches the patterns that have `@name`, taking any word without a picture for a name. */
function findTopicOfName(segments, language) {
  const maskedText = segments
    .map(({ text, role, targets }) => (role || targets ? text : NAME_PLACEHOLDER))
    .join(language.grammar.isUnspaced ? "" : " ");
  const { key, text } = language.careMatcher.findMatch(maskedText);
  return text?.includes(NAME_PLACEHOLDER) ? key : undefined;
}

/** Lists the corrected text of an English reading, or the English term of each foreign word. */
function listEnglishTexts(segments, tag) {
  const terms = segments.map(({ english }) => english).filter(Boolean);
  if (tag !== ENGLISH || terms.length === 0) return terms;
  return [segments.map(({ english, text }) => english ?? text).join(" ")];
}

/** Returns the care topic of the text itself, or else that of its words' English meanings. */
export function findCareTopic({ language, care }, segments, english) {
  if (care.key || care.isExempt) return care.key;
  const topic = listEnglishTexts(segments, language.tag)
    .map((text) => english.careMatcher.findMatch(text).key)
    .find(Boolean);
  // One word of a phrase does not show that the death is real.
  if (topic) return topic === "death" && segments.length > 1 ? "loss" : topic;
  if (segments.some(({ category }) => category === Category.DISEASE)) return "illness";
  return findTopicOfName(segments, language);
}
