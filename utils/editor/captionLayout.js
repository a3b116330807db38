// The widths of Inter's characters in em. Emoji and East Asian scripts are one em wide.
const CHARACTER_WIDTHS = [
  [/[ 'Iijlí]/u, 0.26],
  [/[frt]/u, 0.36],
  [/[MWmwœ]/u, 0.9],
  [/[A-Z]/u, 0.68],
  [/[\u0020-\u06FF]/u, 0.59]
];
const FULL_WIDTH = 1;

export const CAPTION_LETTER_SPACING = -0.2;
const MIN_FONT_SIZE = 7.5;
// A caption that needs a smaller font on one line takes two lines of this size.
const TWO_LINE_FONT_SIZE = 10;

const getCharacterWidth = (character) =>
  CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? FULL_WIDTH;

/** Returns the font size at which `text` is about `width` wide. */
function getFittingFontSize(text, width) {
  const characters = [...text];
  const emWidth = characters.reduce((sum, character) => sum + getCharacterWidth(character), 0);
  return (width - characters.length * CAPTION_LETTER_SPACING) / emWidth;
}

/** Returns the font size of the best break of `words` into two lines. */
function getTwoLineFontSize(words, width) {
  const fontSizes = words.map((_, index) => {
    const lines = [words.slice(0, index), words.slice(index)];
    return Math.min(...lines.map((line) => getFittingFontSize(line.join(" "), width)));
  });
  return Math.min(TWO_LINE_FONT_SIZE, Math.max(...fontSizes));
}

/**
 * Returns the `{ lineCount, maxFontSize }` with which a tile's `caption` fits `width`. It is an
 * estimate, because adjustsFontSizeToFit costs a layout pass for each tile and splits a long word.
 */
export function layOutCaption(caption, width) {
  const words = caption.split(" ");
  const oneLineFontSize = getFittingFontSize(caption, width);
  const hasTwoLines = words.length > 1 && oneLineFontSize < TWO_LINE_FONT_SIZE;
  const fontSize = hasTwoLines ? getTwoLineFontSize(words, width) : oneLineFontSize;
  return { lineCount: hasTwoLines ? 2 : 1, maxFontSize: Math.max(MIN_FONT_SIZE, fontSize) };
}
