import { createRequire } from "node:module";
import { GENERIC_WORDS, isFunctionWord } from "../../src/lexicon/function-words.js";
import { MatchType } from "../../src/lexicon/match-type.js";
import { foldAccents, tokenize, toTerm } from "../../src/lexicon/tokenize.js";

const require = createRequire(import.meta.url);

// Earlier locales take precedence.
const LOCALES =
  "es es-mx fr de pt it nl pl sv da nb fi hu et lt ms vi ru uk zh zh-hant ja ko hi bn th".split(
    " "
  );
const MAX_SPECIFIC_TAG_EMOJI_COUNT = 2;
const MIN_TAG_SIMILARITY = 0.5;
// Numbers and short Latin words mean different things in different languages.
const AMBIGUOUS_LABEL_PATTERN = /\d|^[a-z]{0,2}$/;
const AMBIGUOUS_TAG_PATTERN = /\d|^[a-z]{0,3}$/;
const UNSPECIFIC_LABEL_WORDS = new Set(
  "face person people man men woman women button symbol sign".split(" ")
);
const GENDER_AND_DIRECTION_PATTERN = /(-FE0F)?-200D-(2640|2642|27A1)-FE0F/g;

/** Returns the emoji of a locale. Entries without a group are components, not emoji. */
function readEmoji(locale) {
  return require(`emojibase-data/${locale}/compact.json`)
    .filter(({ group }) => group !== undefined)
    .map(({ hexcode, unicode, label, tags = [] }) => ({
      hexcode,
      term: toTerm(unicode),
      label: toTerm(label),
      labelParts: label.split(":").map(toTerm),
      tags: [...new Set(tags.map(toTerm))]
    }));
}

function indexByTag(emojiList) {
  const hexcodesByTag = new Map();
  for (const { hexcode, tags } of emojiList) {
    for (const tag of tags) hexcodesByTag.set(tag, [...(hexcodesByTag.get(tag) ?? []), hexcode]);
  }
  return hexcodesByTag;
}

/** Tries the emoji's own drawing, its label, the ends of its label, then its words and tags. */
function findEmojiTargets(emoji, englishMatches, subjectsByArtId) {
  const { hexcode, term, label, labelParts, tags } = emoji;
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

/**
 * Translates a tag to the English tag that marks the most similar set of emoji (Dice coefficient):
 * "Liebe" marks nearly the same emoji as "love".
 */
function translateTag(hexcodes, english) {
  const sharedCounts = new Map();
  for (const tag of hexcodes.flatMap((hexcode) => english.tagsByHexcode.get(hexcode))) {
    sharedCounts.set(tag, (sharedCounts.get(tag) ?? 0) + 1);
  }
  return [...sharedCounts]
    .map(([tag, sharedCount]) => ({
      tag,
      similarity: (2 * sharedCount) / (hexcodes.length + english.hexcodesByTag.get(tag).length)
    }))
    .filter(({ similarity }) => similarity >= MIN_TAG_SIMILARITY)
    .sort((first, second) => second.similarity - first.similarity)
    .at(0)?.tag;
}

/** Maps the localized labels, then the tags, to targets. An untranslatable tag maps to undefined. */
function buildTranslations({ english, targetsByHexcode, englishMatches, isRareEnglishWord }) {
  const translations = new Map();
  const addTranslation = (term, targets) => {
    if (!translations.has(term)) translations.set(term, targets);
  };
  const localizedEmoji = LOCALES.map(readEmoji);
  for (const { hexcode, label } of localizedEmoji.flat()) {
    const targets = targetsByHexcode.get(hexcode);
    if (targets && !AMBIGUOUS_LABEL_PATTERN.test(label)) addTranslation(label, targets);
  }
  for (const [tag, hexcodes] of localizedEmoji.flatMap((emojiList) => [...indexByTag(emojiList)])) {
    const isSpecific = hexcodes.length <= MAX_SPECIFIC_TAG_EMOJI_COUNT;
    // No other emoji confirms the meaning of a specific tag, so any doubt excludes it.
    if (isSpecific && (AMBIGUOUS_TAG_PATTERN.test(tag) || isRareEnglishWord(tag))) continue;
    if (AMBIGUOUS_LABEL_PATTERN.test(tag)) continue;
    const targets = isSpecific
      ? targetsByHexcode.get(hexcodes[0])
      : englishMatches.get(translateTag(hexcodes, english))?.targets;
    addTranslation(tag, targets);
  }
  for (const [term, targets] of [...translations]) {
    if (!AMBIGUOUS_TAG_PATTERN.test(foldAccents(term))) addTranslation(foldAccents(term), targets);
  }
  return translations;
}

/** Returns {matchType, targets} by term for emoji and for their names in other languages. */
export function buildEmojiMatches({
  englishMatches,
  subjectsByArtId,
  isEnglishWord,
  isRareEnglishWord
}) {
  const englishEmoji = readEmoji("en");
  const english = {
    tagsByHexcode: new Map(englishEmoji.map(({ hexcode, tags }) => [hexcode, tags])),
    hexcodesByTag: indexByTag(englishEmoji)
  };

  const matches = new Map();
  const targetsByHexcode = new Map();
  for (const emoji of englishEmoji) {
    const targets = findEmojiTargets(emoji, englishMatches, subjectsByArtId);
    targetsByHexcode.set(emoji.hexcode, targets);
    const isPictograph = !/[a-z0-9]/.test(emoji.term);
    if (targets && isPictograph) matches.set(emoji.term, { matchType: MatchType.EMOJI, targets });
  }

  const translations = buildTranslations({
    english,
    targetsByHexcode,
    englishMatches,
    isRareEnglishWord
  });
  for (const [term, targets] of translations) {
    if (!targets || matches.has(term) || isEnglishWord(term)) continue;
    matches.set(term, { matchType: MatchType.TRANSLATION, targets });
  }
  matches.delete("");
  return matches;
}
