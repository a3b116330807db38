import { createRequire } from "node:module";
import { foldAccents, toTerm } from "../../src/lexicon/tokenize.js";
import { readKeyedItems } from "../read-tsv.js";
import { listLanguageNames } from "./language-names.js";

const require = createRequire(import.meta.url);

// Emojibase's groups of animals, food, places, activities and objects, and its group of flags.
const THING_GROUPS = new Set([3, 4, 5, 6, 7]);
const FLAG_GROUP = 9;
const MIN_SHARED_TAG_EMOJI_COUNT = 2;
const MIN_TAG_SIMILARITY = 0.6;
// Numbers and short Latin words mean different things in different languages.
const AMBIGUOUS_LABEL_PATTERN = /\d|^[a-z]{0,2}$/i;
const AMBIGUOUS_TAG_PATTERN = /\d|^[a-z]{0,3}$|^.$/;
// The keywords of weapons, drugs, death, globes and places of worship include painful and identity words.
const SENSITIVE_EMOJI_PATTERN = /[🔪🗡⚔🔫💣🪓🪒🪢💊💉🩸🚬💀☠⚰⚱🪦🌍🌎🌏⛪🕌🕍🛕🕋📿🦯🦽🦼🦮]/u;
const DEMONYM_STEM_LENGTH = 5;

/** Returns the emoji of a locale. Entries without a group are components, not emoji. */
export function readEmoji(locale) {
  return require(`emojibase-data/${locale}/compact.json`)
    .filter(({ group }) => group !== undefined)
    .map(({ hexcode, group, unicode, label, tags = [] }) => ({
      hexcode,
      group,
      term: toTerm(unicode),
      labelParts: label.split(/[:：]/).map((part) => part.trim()),
      tags: [...new Set(tags.map((tag) => toTerm(tag)))]
    }));
}

function indexByTag(emojiList) {
  const hexcodesByTag = new Map();
  for (const { hexcode, tags } of emojiList) {
    for (const tag of tags) hexcodesByTag.set(tag, [...(hexcodesByTag.get(tag) ?? []), hexcode]);
  }
  return hexcodesByTag;
}

const ENGLISH_EMOJI = new Map(readEmoji("en").map((emoji) => [emoji.hexcode, emoji]));
const ENGLISH_HEXCODES_BY_TAG = indexByTag(ENGLISH_EMOJI.values());
const ENGLISH_IDENTITY_TERMS = new Set(
  readKeyedItems("languages/en/identity.tsv", () => true).map(({ item }) => toTerm(item))
);

/**
 * Translates a tag to the one English tag that marks the most similar set of emoji (Dice
 * coefficient): "Liebe" marks nearly the same emoji as "love".
 */
function translateSharedTag(hexcodes) {
  const sharedCounts = new Map();
  for (const tag of hexcodes.flatMap((hexcode) => ENGLISH_EMOJI.get(hexcode).tags)) {
    sharedCounts.set(tag, (sharedCounts.get(tag) ?? 0) + 1);
  }
  const [best, runnerUp] = [...sharedCounts]
    .map(([tag, sharedCount]) => ({
      tag,
      similarity: (2 * sharedCount) / (hexcodes.length + ENGLISH_HEXCODES_BY_TAG.get(tag).length)
    }))
    .filter(({ similarity }) => similarity >= MIN_TAG_SIMILARITY)
    .sort((first, second) => second.similarity - first.similarity);
  return best?.similarity === runnerUp?.similarity ? undefined : best.tag;
}

function translateTag(hexcodes) {
  if (hexcodes.length >= MIN_SHARED_TAG_EMOJI_COUNT) return translateSharedTag(hexcodes);
  const { group, term, tags } = ENGLISH_EMOJI.get(hexcodes[0]);
  const isSensitive =
    SENSITIVE_EMOJI_PATTERN.test(term) || tags.some((tag) => ENGLISH_IDENTITY_TERMS.has(tag));
  return THING_GROUPS.has(group) && !isSensitive ? term : undefined;
}

/** Returns a test for words that start like a country or a language of `locale`: "mexicana". */
function createDemonymTest(locale, countryNames) {
  const stems = [...countryNames, ...listLanguageNames(locale)].map((name) =>
    foldAccents(toTerm(name))
      .replace(/(?<=...)[aeo]$/, "")
      .slice(0, DEMONYM_STEM_LENGTH)
  );
  const pattern = new RegExp(`^(?:${stems.join("|")})`);
  return (term) => pattern.test(foldAccents(term));
}

/**
 * Returns the emoji labels and keywords of `locale` as {word, english}, where `english` is an
 * English term or the emoji itself. `countries` are from the labels of the flags.
 */
export function readEmojiVocabulary(locale) {
  const emojiList = readEmoji(locale);
  const countries = emojiList
    .filter(({ group, labelParts }) => group === FLAG_GROUP && labelParts.length === 2)
    .map(({ hexcode, labelParts }) => ({
      word: labelParts[1],
      english: toTerm(ENGLISH_EMOJI.get(hexcode).labelParts.at(-1))
    }));
  const labels = emojiList
    .filter(({ labelParts }) => labelParts.length === 1)
    .map(({ term, labelParts }) => ({ word: labelParts[0], english: term }))
    .filter(({ word }) => !AMBIGUOUS_LABEL_PATTERN.test(word));
  const isDemonym = createDemonymTest(
    locale,
    countries.map(({ word }) => word)
  );
  const keywords = [...indexByTag(emojiList)]
    .filter(([tag]) => !AMBIGUOUS_TAG_PATTERN.test(tag) && !isDemonym(tag))
    .map(([tag, hexcodes]) => ({ word: tag, english: translateTag(hexcodes) }))
    .filter(({ english }) => english);
  return { labels, countries, keywords };
}
