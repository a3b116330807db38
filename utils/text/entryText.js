import { countGraphemes, splitGraphemes } from "unicode-segmenter/grapheme";
import { MAX_TEXT_LENGTH, MAX_WORD_LENGTH } from "../../constants/limits";

const LINE_BREAKS = /[\r\n\v\f\u0085\u2028\u2029]+/g;
// One grapheme can hold any number of combining marks. The longest emoji has 15 UTF-16 units.
const MAX_UNITS_PER_GRAPHEME = 32;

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

/** Returns the part of `previousText` after the cursor, or "" if the edit is not an insertion. */
function findTextAfterInsertion(previousText, text) {
  let prefix = "";
  for (const grapheme of splitGraphemes(previousText)) {
    if (!text.startsWith(prefix + grapheme)) break;
    prefix += grapheme;
  }
  const suffix = previousText.slice(prefix.length);
  return text.endsWith(suffix) ? suffix : "";
}

/**
 * Applies the input rules to an edit: one line of at most `maxLength` graphemes. An insertion that
 * does not fit is shortened, so the text after the cursor is kept. Valid input is returned
 * unchanged, because rewriting a controlled value interrupts IME composition.
 */
export function limitInput(input, previousText, maxLength = MAX_TEXT_LENGTH) {
  const text = replaceLineBreaks(input);
  if (isWithinLength(text, maxLength)) return text;

  const suffix = findTextAfterInsertion(previousText, text);
  return truncateBefore(text.slice(0, text.length - suffix.length), suffix, maxLength) + suffix;
}

export function normalizeEntryText(text) {
  return limitInput(text, "").trim();
}

export function normalizeWord(word) {
  return limitInput(word.trim().toLowerCase(), "", MAX_WORD_LENGTH);
}
