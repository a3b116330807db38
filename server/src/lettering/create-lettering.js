import { getBounds, transformPolylines } from "../pencil/geometry.js";
import { Font } from "./font.js";
import { ORNAMENT_WIDTH, ORNAMENTS } from "./ornaments.js";

// Allure's own "o" ends at the baseline and reads as "a" at small sizes.
const CLOSED_O =
  "M190 355C40 370 -110 110 -20 25C80 -50 270 140 235 300C215 390 120 330 175 255C220 195 300 200 375 235";
const FONTS = [new Font("ems_allure", { o: CLOSED_O }), new Font("ems_elfin")];

// Lengths are in font units.
const SPACE_WIDTH = 300;
const LINE_HEIGHT = 950;
const MIN_ORNAMENT_WIDTH = 1500;
const ORNAMENT_GAP = 90;

// A block of n lines looks best with about 4.5 n characters a line.
const COLUMNS_PER_LINE_COUNT = 4.5;
const MAX_HYPHENATED_PART_LENGTH = 11;
const MAX_UNBROKEN_WORD_LENGTH = 14;
const MAX_CHARACTER_COUNT = 40;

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
  for (const word of text.split(/\s+|(?<=\p{Letter}-)(?=\p{Letter})/u).flatMap(hyphenate)) {
    const line = lines.at(-1);
    const isJoinable = line && !line.at(-1).endsWith("-");
    if (isJoinable && [...line, word].join(" ").length <= maxLineLength) line.push(word);
    else lines.push([word]);
  }
  return lines;
}

/** Centers the lines on x = 0. Returns undefined if the font lacks a character. */
function layOutLines(lines, font) {
  const polylines = [];
  for (const [lineIndex, line] of lines.entries()) {
    const words = line.map((word) => font.layOutWord(word));
    if (words.includes(undefined)) return undefined;
    let offsetX = -words.reduce((sum, { width }) => sum + width + SPACE_WIDTH, -SPACE_WIDTH) / 2;
    for (const word of words) {
      polylines.push(
        ...transformPolylines(word.polylines, { offsetX, offsetY: lineIndex * LINE_HEIGHT })
      );
      offsetX += word.width + SPACE_WIDTH;
    }
  }
  return polylines;
}

function addOrnament(polylines, { above, below }) {
  const { left, top, width, height } = getBounds(polylines);
  const ornamentWidth = Math.max(width, MIN_ORNAMENT_WIDTH);
  const transform = {
    scale: ornamentWidth / ORNAMENT_WIDTH,
    offsetX: left + (width - ornamentWidth) / 2
  };
  return [
    ...polylines,
    ...transformPolylines(below, { ...transform, offsetY: top + height + ORNAMENT_GAP }),
    ...transformPolylines(above, { ...transform, offsetY: top - ORNAMENT_GAP })
  ];
}

/**
 * Letters `word` in a single-stroke font with an ornament. `variant` selects both.
 *
 * @returns {number[][][] | undefined} Polylines, or undefined unless the word is in Latin script.
 */
export function createLettering(word, variant) {
  const text = word
    .normalize("NFKC")
    .toLowerCase()
    .replace(/(?<=^|[\s-]|^[od]['’])\p{Letter}/gu, (letter) => letter.toUpperCase())
    .normalize("NFC");
  if (!/[\p{Letter}\p{Number}]/u.test(text) || text.length > MAX_CHARACTER_COUNT) return undefined;
  const polylines = layOutLines(breakLines(text.trim()), FONTS[variant % FONTS.length]);
  return polylines && addOrnament(polylines, ORNAMENTS[variant % ORNAMENTS.length]);
}
