const EMOJI_MODIFIER_PATTERN = /\p{Variation_Selector}|\p{Emoji_Modifier}/gu;
const POSSESSIVE_OR_APOSTROPHE_PATTERN = /['’]s\b|['’‘ʻʼ]/g;
const ELISION_PATTERN = /(\p{Letter}+)['’‘ʼ]/gu;
const TOKEN_PATTERN = new RegExp(
  [
    String.raw`\p{Regional_Indicator}{2}`,
    String.raw`\p{Extended_Pictographic}(?:\u200d\p{Extended_Pictographic})*`,
    String.raw`[\p{Letter}\p{Mark}\p{Number}]+`
  ].join("|"),
  "gu"
);

/**
 * Splits text into lower-case words and emoji, without punctuation, possessives or skin tones.
 * An apostrophe ends a word only after one of `elisions`: "l'eau".
 */
export function tokenize(text, elisions = []) {
  const normalizedText = text
    .normalize("NFKC")
    .toLowerCase()
    .replace(EMOJI_MODIFIER_PATTERN, "")
    .replace(ELISION_PATTERN, (match, word) => (elisions.includes(word) ? `${word} ` : match))
    .replace(POSSESSIVE_OR_APOSTROPHE_PATTERN, "");
  return normalizedText.match(TOKEN_PATTERN) ?? [];
}

/** Returns the form of `text` that is the primary key of the terms table. */
export function toTerm(text) {
  return tokenize(text).join(" ");
}

/** Removes the diacritics of Latin letters: "café" becomes "cafe". */
export function foldAccents(text) {
  return text
    .normalize("NFD")
    .replace(/(?<=[a-z])\p{Mark}+/gu, "")
    .normalize("NFC");
}

/**
 * Partitions `tokens` from left to right into the longest runs for which `isMatch(text)` holds.
 * A token that starts no such run forms a run of its own.
 *
 * @returns {string[]} The runs, with their tokens joined by spaces.
 */
export function segmentTokens(tokens, isMatch) {
  const segments = [];
  let start = 0;
  while (start < tokens.length) {
    let end = tokens.length;
    while (end > start + 1 && !isMatch(tokens.slice(start, end).join(" "))) end -= 1;
    segments.push(tokens.slice(start, end).join(" "));
    start = end;
  }
  return segments;
}
