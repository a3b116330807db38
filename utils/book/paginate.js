import { moveElements } from "./blocks";
import { CONTENT } from "./paper";

/**
 * Returns the elements of each page that `blocks` fill. A block starts a new page unless its
 * `requiredHeight` remains, and then also shows its `continuationElements`.
 */
export function paginateBlocks(blocks) {
  const pages = [];
  let usedHeight = Infinity;
  for (const { height, elements, requiredHeight = height, continuationElements = [] } of blocks) {
    if (elements.length > 0 && usedHeight + requiredHeight > CONTENT.height) {
      pages.push(moveElements(continuationElements, CONTENT.y));
      usedHeight = 0;
    }
    pages.at(-1)?.push(...moveElements(elements, CONTENT.y + usedHeight));
    usedHeight += height;
  }
  return pages;
}
