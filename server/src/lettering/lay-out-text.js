import { transformPolylines } from "../pencil/geometry.js";

// Lengths are in font units.
const SPACE_WIDTH = 300;
const LINE_HEIGHT = 950;

// A block of n lines looks best with about 4.5 n characters a line.
const COLUMNS_PER_LINE_COUNT = 4.5;
const MAX_HYPHENATED_PART_LENGTH = 11;
const MAX_UNBROKEN_WORD_LENGTH = 14;
// White space, or the position after a hyphen between two letters.
const BREAK_PATTERN = /\s+|(?<=\p{Letter}-)(?=\p{Letter})/u;

function hyphenate(word) {
  if (word.length <= MAX_UNBROKEN_WORD_LENGTH) return [word];
  const partLength = Math.ceil(word.length / Math.ceil(word.length / MAX_HYPHENATED_PART_LENGTH));
  const parts = word.match(new RegExp(`.{1,${partLength}}`, "gu"));
  return parts.map((part, index) => (index < parts.length - 1 ? `${part}-` : part));
}

/** Groups words into short lines, so that the block is close to square and the letters large. */
function breakLines(text) {
  const maxLineLength = Math.sqrt(text.length * COLUMNS_PER_LINE_COUNT);
  const lines = [];
  for (const word of text.split(BREAK_PATTERN).flatMap(hyphenate)) {
    const line = lines.at(-1);
    const isJoinable = line && !line.at(-1).endsWith("-");
    if (isJoinable && [...line, word].join(" ").length <= maxLineLength) line.push(word);
    else lines.push([word]);
  }
  return lines;
}

/** Returns `text` as lines of polylines centered on x = 0, or undefined if `font` lacks a glyph. */
export function layOutText(text, font) {
  const polylines = [];
  for (const [lineIndex, line] of breakLines(text).entries()) {
    const words = line.map((word) => font.layOutWord(word));
    if (words.includes(undefined)) return undefined;
    const totalWordWidth = words.reduce((sum, { width }) => sum + width, 0);
    const lineWidth = totalWordWidth + (words.length - 1) * SPACE_WIDTH;
    let offsetX = -lineWidth / 2;
    for (const word of words) {
      polylines.push(
        ...transformPolylines(word.polylines, { offsetX, offsetY: lineIndex * LINE_HEIGHT })
      );
      offsetX += word.width + SPACE_WIDTH;
    }
  }
  return polylines;
}
