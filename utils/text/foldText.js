// Only marks on Latin and Greek letters are accents. In other scripts a combining mark makes a
// different letter (Cyrillic "й", Japanese "が"), so it is kept.
const ACCENTED_LETTER = /([a-zα-ω])[\u0300-\u036f]+/g;
const UNDECOMPOSABLE_CHARACTER = /[øłđıßæœς‘’]/g;
const NON_ASCII_CHARACTER = /[^ -~\n]/;
const REPLACEMENTS = {
  ø: "o",
  ł: "l",
  đ: "d",
  ı: "i",
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ς: "σ",
  "‘": "'",
  "’": "'"
};

/**
 * Returns `text` in lower case and standard width, without accents and with straight apostrophes.
 * The result is in NFC, so Hangul syllables stay whole and a substring never matches part of one.
 */
export function foldText(text) {
  if (!NON_ASCII_CHARACTER.test(text)) return text.toLowerCase();
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(ACCENTED_LETTER, "$1")
    .replace(UNDECOMPOSABLE_CHARACTER, (character) => REPLACEMENTS[character])
    .normalize("NFC");
}
