import { isKana, toHiragana, toKatakana } from "wanakana";
import { foldAccents } from "../../src/lexicon/tokenize.js";

/** Lists `text`, its respelling by the language's `spellings` ("ä" as "ae") and its unaccented form. */
export function listLatinVariants(text, { spellings }) {
  const respell = (source) =>
    spellings.reduce((result, [letter, spelling]) => result.replaceAll(letter, spelling), source);
  return [...new Set([text, respell(text), foldAccents(text), respell(foldAccents(text))])];
}

/** Lists the ways to type `term`. A word in kana may be typed in either syllabary. */
export function listSpellingVariants(term, grammar) {
  if (!isKana(term)) return listLatinVariants(term, grammar);
  return [toKatakana(term), toHiragana(term, { convertLongVowelMark: false })];
}
