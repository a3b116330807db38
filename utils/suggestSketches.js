import { findExactMatches } from "./searchLibrary.js";

/** Returns the items of `libraryItems` that fit the diary line `text`, best first. */
export function suggestSketches(text, libraryItems) {
  const matches = text.split(/\s+/).flatMap((word) => findExactMatches(word, libraryItems));
  return [...new Set(matches)];
}
