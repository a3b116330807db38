import { countGraphemes, splitGraphemes } from "unicode-segmenter/grapheme";
import { MAX_LABEL_LENGTH, MAX_TEXT_LENGTH, MAX_WORD_LENGTH } from "../../constants/limits";

const LINE_BREAKS = /[\r\n\v\f\u0085\u2028\u2029]+/g;
// One grapheme can hold any number of combining marks. The longest emoji has 15 UTF-16 units.
const MAX_UNITS_PER_GRAPHEME = 32;
// U+2800 is the blank Braille pattern.
const VISIBLE_CHARACTER = /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}\u2800]/u;

const MAX_COMPOSITION_LENGTH = 30;
// What an input method shows before conversion: hiragana, bopomofo, jamo, romaji and pinyin.
const PHONETIC_TEXT = /^[\u3041-\u309Fー\u3105-\u318E\u1100-\u11FFˊˇˋ˙ａ-ｚa-z'\s]*$/;
const CJK_CHARACTER = /[\u1100-\u11FF\u3041-\u9FFF\uAC00-\uD7AFａ-ｚ]/;

/** Counts user-perceived characters. */
export const countCharacters = countGraphemes;

export const replaceLineBreaks = (text) => text.replace(LINE_BREAKS, " ");

export function isWithinLength(text, maxLength) {
  if (text.length <= maxLength) return true;
  return text.length <= maxLength * MAX_UNITS_PER_GRAPHEME && countGraphemes(text) <= maxLength;
}

/** Returns the longest prefix of `text`, in whole graphemes, that fits beside `suffix`. */
function truncateBefore(text, suffix, maxLength) {
  let prefix = "";
  for (const grapheme of splitGraphemes(text)) {
    if (!isWithinLength(prefix + grapheme + suffix, maxLength)) break;
    prefix += grapheme;
  }
  return prefix;
}

function countCommonItems(firstItems, secondItems) {
  const index = firstItems.findIndex((item, itemIndex) => item !== secondItems[itemIndex]);
  return index === -1 ? firstItems.length : index;
}

/** Returns what an edit of `previousText` put into `text`, and the unchanged text after it. */
function findEdit(previousText, text) {
  const previous = [...splitGraphemes(previousText)];
  const current = [...splitGraphemes(text)];
  const startIndex = countCommonItems(previous, current);
  const endIndex =
    current.length -
    countCommonItems(previous.slice(startIndex).reverse(), current.slice(startIndex).reverse());
  return {
    insertion: current.slice(startIndex, endIndex).join(""),
    suffix: current.slice(endIndex).join("")
  };
}

/**
 * Applies the input rules to an edit: one line of at most `maxLength` graphemes. An insertion that
 * does not fit is shortened, so the text after the cursor is kept. Valid input is returned
 * unchanged, because rewriting a controlled value interrupts IME composition.
 */
export function limitInput(input, previousText, maxLength = MAX_TEXT_LENGTH) {
  const text = replaceLineBreaks(input);
  if (isWithinLength(text, maxLength)) return text;

  const { suffix } = findEdit(previousText, text);
  return truncateBefore(text.slice(0, text.length - suffix.length), suffix, maxLength) + suffix;
}

/**
 * Whether `input` probably exceeds `maxLength` only until its input method converts it, as
 * "とうきょう" becomes "東京". React Native has no composition events, so the text decides.
 */
export function isOverlongComposition(input, previousText, maxLength) {
  if (isWithinLength(input, maxLength) || !CJK_CHARACTER.test(input)) return false;
  const { insertion } = findEdit(previousText, input);
  return insertion.length <= MAX_COMPOSITION_LENGTH && PHONETIC_TEXT.test(insertion);
}

/** Returns `text` trimmed and limited, or "" if none of it is visible. */
function normalizeText(text, maxLength) {
  const limitedText = limitInput(text.trim(), "", maxLength).trim();
  return VISIBLE_CHARACTER.test(limitedText) ? limitedText : "";
}

export const normalizeEntryText = (text) => normalizeText(text, MAX_TEXT_LENGTH);
export const normalizeLabel = (label) => normalizeText(label, MAX_LABEL_LENGTH);
export const normalizeWord = (word) => normalizeText(word.toLowerCase(), MAX_WORD_LENGTH);
