import { GENERIC_WORDS, isFunctionWord } from "../../src/lexicon/function-words.js";
import { MatchType } from "../../src/lexicon/match-type.js";
import { foldAccents, tokenize, toTerm } from "../../src/lexicon/tokenize.js";
import { readEmoji, readEmojiVocabulary } from "../emoji/emoji-vocabulary.js";

// The locales that have no directory in data/languages. Earlier ones take precedence.
const LOCALES = "es-mx it nl pl sv da nb fi hu et lt ms vi ru uk zh-hant hi bn th".split(" ");
const UNSPECIFIC_LABEL_WORDS = new Set(
  "face person people man men woman women button symbol sign".split(" ")
);
const GENDER_AND_DIRECTION_PATTERN = /(-FE0F)?-200D-(2640|2642|27A1)-FE0F/g;

/** Tries the emoji's own drawing, its label, the ends of its label, then its words and tags. */
function findEmojiTargets(emoji, englishMatches, subjectsByArtId) {
  const { hexcode, term, labelParts, tags } = emoji;
  const label = toTerm(labelParts.join(" "));
  if (englishMatches.has(term)) return englishMatches.get(term).targets;
  const subject =
    subjectsByArtId.get(`openmoji:${hexcode}`) ??
    subjectsByArtId.get(`openmoji:${hexcode.replace(GENDER_AND_DIRECTION_PATTERN, "")}`);
  if (subject) return [[subject]];
  if (englishMatches.has(label)) return englishMatches.get(label).targets;

  // "flag: Portugal" is about its second part, "family: man, boy" about its first.
  const labelWords = tokenize(labelParts[0] === "flag" ? label : labelParts[0]);
  const labelSuffixes = labelWords.map((_, index) => labelWords.slice(index).join(" "));
  const candidate = [...labelSuffixes, ...labelWords, ...tags].find(
    (text) =>
      englishMatches.has(text) &&
      !UNSPECIFIC_LABEL_WORDS.has(text) &&
      !GENERIC_WORDS.has(text) &&
      !isFunctionWord(text)
  );
  return englishMatches.get(candidate)?.targets;
}

/** Returns {matchType, targets} by term for emoji and for their names in `LOCALES`. */
export function buildEmojiMatches({
  englishMatches,
  subjectsByArtId,
  isEnglishWord,
  isRareEnglishWord
}) {
  const matches = new Map();
  for (const emoji of readEmoji("en")) {
    const targets = findEmojiTargets(emoji, englishMatches, subjectsByArtId);
    const isPictograph = !/[a-z0-9]/.test(emoji.term);
    if (targets && isPictograph) matches.set(emoji.term, { matchType: MatchType.EMOJI, targets });
  }

  const vocabularies = LOCALES.map(readEmojiVocabulary);
  const translations = [
    ...vocabularies.flatMap(({ labels }) => labels),
    ...vocabularies
      .flatMap(({ keywords }) => keywords)
      .filter(({ word }) => !isRareEnglishWord(word))
  ].map(({ word, english }) => ({ term: toTerm(word), english }));
  const unaccented = translations.map(({ term, english }) => ({
    term: foldAccents(term),
    english
  }));
  for (const { term, english } of [...translations, ...unaccented]) {
    const targets = (matches.get(english) ?? englishMatches.get(english))?.targets;
    if (!targets || matches.has(term) || isEnglishWord(term)) continue;
    matches.set(term, { matchType: MatchType.TRANSLATION, targets });
  }
  matches.delete("");
  return matches;
}
