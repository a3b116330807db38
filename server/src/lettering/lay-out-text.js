import { transformPolylines } from "../pencil/geometry.js";
import { hasSquareCharacter } from "./prepare-text.js";

export const HYPHEN = "-";

// Lengths are in font units.
const SPACE_GLYPH = { polylines: [], width: 300 };
const LATIN_LINE_HEIGHT = 950;
const SQUARE_LINE_HEIGHT = 1100;

// A block of n lines looks best with about 4.5 n Latin letters a line.
const COLUMNS_PER_LINE_COUNT = 4.5;
const SQUARE_CHARACTER_COLUMN_COUNT = 2.5;
const MAX_HYPHENATED_PART_LENGTH = 9;
const MAX_UNBROKEN_WORD_LENGTH = 11;
const MAX_UNBROKEN_SQUARE_WORD_LENGTH = 3;
// White space, or the position after a hyphen between two letters.
const BREAK_PATTERN = /\s+|(?<=\p{Letter}-)(?=\p{Letter})/u;
// A line does not start with a small kana or a mark, nor within a short Latin word.
const SQUARE_UNIT_PATTERN =
  /(?:[\p{sc=Latin}\d]{1,8}|.)[ーゃゅょっャュョッァィゥェォ々\p{Punctuation}]{0,2}/gu;

function countColumns(text) {
  const getWidth = (character) =>
    hasSquareCharacter(character) ? SQUARE_CHARACTER_COLUMN_COUNT : 1;
  return [...text].reduce((sum, character) => sum + getWidth(character), 0);
}

function hyphenate(word) {
  if (word.length <= MAX_UNBROKEN_WORD_LENGTH) return [word];
  const partLength = Math.ceil(word.length / Math.ceil(word.length / MAX_HYPHENATED_PART_LENGTH));
  const parts = word.match(new RegExp(`.{1,${partLength}}`, "gu"));
  return parts.map((part, index) => (index < parts.length - 1 ? part + HYPHEN : part));
}

/** Breaks a word of square characters into rows of similar width that form about a square. */
function breakSquareWord(word) {
  const columnCount = countColumns(word);
  const squareCount = columnCount / SQUARE_CHARACTER_COLUMN_COUNT;
  if (squareCount <= MAX_UNBROKEN_SQUARE_WORD_LENGTH) return [word];
  const rows = Array(Math.round(Math.sqrt(squareCount))).fill("");
  let column = 0;
  for (const unit of word.match(SQUARE_UNIT_PATTERN)) {
    rows[Math.floor((column / columnCount) * rows.length)] += unit;
    column += countColumns(unit);
  }
  return rows.filter(Boolean);
}

/** Groups words into short lines, so that the block is close to square and the letters large. */
function breakLines(text) {
  const maxColumnCount = Math.sqrt(countColumns(text) * COLUMNS_PER_LINE_COUNT);
  const lines = [];
  for (const word of text.split(BREAK_PATTERN)) {
    const [firstPart, ...otherParts] = hasSquareCharacter(word)
      ? breakSquareWord(word)
      : hyphenate(word);
    const line = lines.at(-1);
    const isJoinable =
      line && !line.endsWith(HYPHEN) && countColumns(`${line} ${firstPart}`) <= maxColumnCount;
    lines.push(isJoinable ? `${lines.pop()} ${firstPart}` : firstPart, ...otherParts);
  }
  return lines;
}

/**
 * Returns `text` as lines of polylines centered on x = 0.
 *
 * @param {Map<string, {polylines: number[][][], width: number}>} glyphsByCharacter
 */
export function layOutText(text, glyphsByCharacter) {
  const lineHeight = hasSquareCharacter(text) ? SQUARE_LINE_HEIGHT : LATIN_LINE_HEIGHT;
  const polylines = [];
  for (const [lineIndex, line] of breakLines(text).entries()) {
    const glyphs = [...line].map((character) => glyphsByCharacter.get(character) ?? SPACE_GLYPH);
    let offsetX = -glyphs.reduce((sum, { width }) => sum + width, 0) / 2;
    for (const glyph of glyphs) {
      const offsetY = lineIndex * lineHeight;
      polylines.push(...transformPolylines(glyph.polylines, { offsetX, offsetY }));
      offsetX += glyph.width;
    }
  }
  return polylines;
}
