// A block is `{ height, elements }`, with each element's `y` measured from the top of the block.
// docs/book.md lists the types of element.
import { HANDWRITING_FONTS } from "../../constants/typography";
import { getHandwritingScript } from "../language/handwritingScript";
import { CONTENT } from "./paper";
import { wrapBalancedText, wrapText } from "./wrapText";

const PARAGRAPH_BREAK_PATTERN = /\r\n|[\r\n\v\f\u0085\u2028\u2029]/;
// The first letter sets the direction of a paragraph.
const RIGHT_TO_LEFT_PATTERN = /^\P{L}*[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/u;
const DEFAULT_STYLE = { x: CONTENT.x, width: CONTENT.width, color: "text", isCentered: true };

export const createSpacer = (height) => ({ height, elements: [] });

export const sumHeights = (blocks) => blocks.reduce((sum, block) => sum + block.height, 0);

export function moveElements(elements, offsetY) {
  return elements.map((element) => ({ ...element, y: element.y + offsetY }));
}

/** Returns one block of `blocks`, each below the previous one. */
export function stackBlocks(blocks) {
  const stack = createSpacer(0);
  for (const block of blocks) {
    stack.elements.push(...moveElements(block.elements, stack.height));
    stack.height += block.height;
  }
  return stack;
}

/** Returns the elements of `blocks`, stacked from `y` down. */
export const positionBlocks = (blocks, y) => moveElements(stackBlocks(blocks).elements, y);

function createLineBlocks(paragraph, { lineHeight: height, ...options }) {
  const { isCentered, ...style } = { ...DEFAULT_STYLE, ...options };
  const direction = RIGHT_TO_LEFT_PATTERN.test(paragraph) ? "rtl" : "ltr";
  const align = isCentered ? "center" : { ltr: "left", rtl: "right" }[direction];
  const wrapParagraph = isCentered ? wrapBalancedText : wrapText;
  return wrapParagraph(paragraph.replace(/\p{Cc}/gu, " "), style, style.width).map((text) => ({
    height,
    elements: text ? [{ type: "text", text, y: 0, height, direction, align, ...style }] : []
  }));
}

/** Returns a block for each line of `text`, in the handwriting font of each paragraph's script. */
export function layOutHandwriting(text, { size, language, lineSpacing = 1.12, ...options }) {
  return text.split(PARAGRAPH_BREAK_PATTERN).flatMap((paragraph) => {
    const font = getHandwritingScript(paragraph, language);
    const fontSize = size * HANDWRITING_FONTS[font].sizeScale;
    const lineHeight = size * lineSpacing * (paragraph.trim() ? 1 : 0.5);
    return createLineBlocks(paragraph, { font, fontSize, lineHeight, ...options });
  });
}

/** Uses the first of `sizes` that needs at most `maxLineCount` lines, or else the last. */
export function fitHandwriting(text, { sizes, maxLineCount, ...options }) {
  const [size, ...smallerSizes] = sizes;
  const blocks = layOutHandwriting(text, { size, ...options });
  if (blocks.length <= maxLineCount || smallerSizes.length === 0) return blocks;
  return fitHandwriting(text, { sizes: smallerSizes, maxLineCount, ...options });
}

/** Returns a block for each line of `text`, in the small type of dates and page numbers. */
export function layOutCaption(text, options) {
  const style = { font: "caption", fontSize: 8, lineHeight: 13, color: "textSecondary" };
  return createLineBlocks(text, { ...style, ...options });
}

/** Returns the small drawing of `day` in `frame`, `{ x, y, size }`, or nothing if it has none. */
export function layOutThumbnail(day, frame) {
  if (!day?.thumbnail) return [];
  return [{ type: "sketch", sketch: day.thumbnail, date: day.entry.date, ...frame }];
}
