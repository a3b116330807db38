// The print view runs no JavaScript and so cannot measure text. These widths are in em, rounded up.
import { splitGraphemes } from "unicode-segmenter/grapheme";
import { memoizeByKey } from "../common/memoizeByKey";

const CAVEAT_CHARACTERS_BY_WIDTH = [
  [0.2, "',.:;il"],
  [0.3, ' !"fjг‘’'],
  [0.4, "()*-/?J[\\]`cdegkopqrstuvxyz{|}бвдезиклорсухчъьэя“”"],
  [0.5, "$+0123456789<=>CFGILPQSTUV^_abhn~ГРСТЬЭанпцß¡¿«»"],
  [0.6, "#%&ABDEHKORXYZmwАБВЕЗКНОУХЧЯжмтфшщыюæœ–—…"],
  [0.7, "@NИЛПФЦЪЫ"],
  [0.8, "MWДМЮŒ"]
];
// Inter's widths, which also bound the Latin letters of the other fonts.
const INTER_CHARACTERS_BY_WIDTH = [
  [0.3, " !',.:Iijl"],
  [0.4, "()/;[\\]`frt|"],
  [0.6, '"-1^_{}*57?FJLacehknosuvxyz'],
  [0.7, "#$&+0234689<=>ABEKPRSTVXYZbdgpq~"],
  [0.8, "CDGHNOQU"]
];

const EMOJI_PATTERN = /[\p{Extended_Pictographic}\p{Regional_Indicator}]|\u20E3/u;
const ZERO_WIDTH_PATTERN = /[\p{Mn}\p{Cf}]/u;
// Greek, Cyrillic, Armenian, Hebrew, Arabic and Thai.
const ALPHABET_PATTERN = /[\u0370-\u06FF\u0E00-\u0E7F]/;
const HANGUL_PATTERN = /[\uAC00-\uD7A3]/;
const HANGUL_WIDTH = 0.85;
const EMOJI_WIDTH = 1.35;
const ALPHABET_WIDTH = 0.75;
const FULL_WIDTH = 1;

function createGraphemeMeasurer(charactersByWidth) {
  function getCharacterWidth(character) {
    if (ZERO_WIDTH_PATTERN.test(character)) return 0;
    const [baseLetter] = character.normalize("NFD");
    const row = charactersByWidth.find(([, characters]) => characters.includes(baseLetter));
    if (row) return row[0];
    if (HANGUL_PATTERN.test(character)) return HANGUL_WIDTH;
    return ALPHABET_PATTERN.test(character) ? ALPHABET_WIDTH : FULL_WIDTH;
  }

  return memoizeByKey((grapheme) =>
    EMOJI_PATTERN.test(grapheme)
      ? EMOJI_WIDTH
      : [...grapheme].reduce((width, character) => width + getCharacterWidth(character), 0)
  );
}

const measureInCaveat = createGraphemeMeasurer(CAVEAT_CHARACTERS_BY_WIDTH);
const measureInInter = createGraphemeMeasurer(INTER_CHARACTERS_BY_WIDTH);

export function estimateGraphemeWidth(grapheme, { font, fontSize }) {
  return fontSize * (font === "latin" ? measureInCaveat(grapheme) : measureInInter(grapheme));
}

export function estimateTextWidth(text, style) {
  return [...splitGraphemes(text)].reduce(
    (width, grapheme) => width + estimateGraphemeWidth(grapheme, style),
    0
  );
}
