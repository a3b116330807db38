import { DEFAULT_LANGUAGE } from "../../constants/languages.js";
import { suggestSlugs } from "./rankDrawings.js";

/** Returns the items of `libraryItems` that fit the diary line `text`, best first. */
export function suggestSketches(text, libraryItems) {
  return suggestSlugs(text, DEFAULT_LANGUAGE).flatMap((slug) =>
    libraryItems.filter((item) => item.slug === slug)
  );
}
