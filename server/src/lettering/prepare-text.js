// The first letter of each word, and the letter after the prefix of "o'brien" or "ʻiolani".
const INITIAL_LETTER_PATTERN = /(?<=^|[\s-]|^[od]?')\p{Letter}/gu;
const APOSTROPHE_PATTERN = /[’‘ʻʼʾʿʹ]/g;
const SQUARE_CHARACTER_PATTERN = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}ー]/u;

// Latin letters that have no glyph and no decomposition, with their usual substitutes.
const SUBSTITUTES = new Map(
  Object.entries({
    æ: "ae",
    œ: "oe",
    þ: "th",
    ŋ: "ng",
    ə: "ä",
    ɛ: "ẹ",
    ɔ: "ọ",
    ɓ: "ḅ",
    ɗ: "ḍ",
    ɖ: "ḍ",
    ƙ: "ḳ",
    ƴ: "y",
    ƒ: "f",
    ʒ: "ž",
    ɣ: "gh"
  })
);

/** Tests whether `text` has Hangul, kana, kanji or hanzi, each of which fills a square. */
export function hasSquareCharacter(text) {
  return SQUARE_CHARACTER_PATTERN.test(text);
}

/** Returns `word` in title case, with the characters that the fonts lack substituted. */
export function prepareText(word) {
  return [...word.normalize("NFKC").toLowerCase()]
    .map((character) => SUBSTITUTES.get(character) ?? character)
    .join("")
    .replace(APOSTROPHE_PATTERN, "'")
    .replace(INITIAL_LETTER_PATTERN, (letter) => letter.toUpperCase())
    .normalize("NFC");
}
