import { splitGraphemes } from "unicode-segmenter/grapheme";
import { estimateGraphemeWidth, estimateTextWidth } from "./textWidth";

const SPACE_PATTERN = /^[ \u3000]$/;
// Chinese and Japanese break between any two characters, except beside these punctuation marks.
const UNSPACED_SCRIPT_PATTERN = /[\u3001-\u30FF\u3400-\u9FFF\uFF01-\uFF9F]/;
const CLOSING_PATTERN = /[、。，．・：；！？）」』】〉》”’…ー々っゃゅょッャュョ,.:;!?)]/;
const OPENING_PATTERN = /[（「『【〈《“‘(]/;

const BALANCING_STEP = 4;

function canBreakBetween(previous, next) {
  if (SPACE_PATTERN.test(previous)) return true;
  return (
    UNSPACED_SCRIPT_PATTERN.test(previous + next) &&
    !OPENING_PATTERN.test(previous) &&
    !CLOSING_PATTERN.test(next)
  );
}

/** Divides `paragraph` into lines of at most `maxWidth`. A wider word breaks between graphemes. */
export function wrapText(paragraph, style, maxWidth) {
  const lines = [];
  // A position is a string index and the width of the paragraph up to it.
  const position = { index: 0, width: 0 };
  let lineStart = { ...position };
  let lastBreak = lineStart;
  let previous = "";

  for (const grapheme of splitGraphemes(paragraph)) {
    if (canBreakBetween(previous, grapheme)) lastBreak = { ...position };
    const endWidth = position.width + estimateGraphemeWidth(grapheme, style);
    const isVisible = !SPACE_PATTERN.test(grapheme);
    while (isVisible && endWidth - lineStart.width > maxWidth && position.index > lineStart.index) {
      const lineEnd = lastBreak.index > lineStart.index ? lastBreak : { ...position };
      lines.push(paragraph.slice(lineStart.index, lineEnd.index).trimEnd());
      lineStart = lineEnd;
    }
    position.index += grapheme.length;
    position.width = endWidth;
    previous = grapheme;
  }
  return [...lines, paragraph.slice(lineStart.index).trimEnd()];
}

/** Like wrapText, but makes the lines about equally wide, so that no word is left alone. */
export function wrapBalancedText(paragraph, style, maxWidth) {
  const lines = wrapText(paragraph, style, maxWidth);
  if (lines.length === 1) return lines;
  const words = UNSPACED_SCRIPT_PATTERN.test(paragraph) ? [] : paragraph.split(" ");
  const minWidth = Math.max(
    estimateTextWidth(paragraph, style) / lines.length,
    ...words.map((word) => estimateTextWidth(`${word} `, style))
  );
  for (let width = minWidth; width < maxWidth; width += BALANCING_STEP) {
    const balancedLines = wrapText(paragraph, style, width);
    if (balancedLines.length === lines.length) return balancedLines;
  }
  return lines;
}
