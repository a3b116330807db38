import { DEFAULT_LANGUAGE } from "../../constants/languages.js";
import { loadLibraryItems, loadWordData } from "../../locales/wordData.js";
import { memoizeByKey } from "../common/memoizeByKey.js";
import { splitList, WORD_JOINER } from "../suggestion/tokenize.js";

/** Returns `[name, ...tags]` of `libraryItem` in `language`, or [] if it has no translation. */
export function listItemTerms(libraryItem, language) {
  if (language === DEFAULT_LANGUAGE) return [libraryItem.name, ...libraryItem.tags];
  const drawing = loadWordData(language, "vocabulary").drawings[libraryItem.slug];
  if (!drawing) return [];
  return [drawing.name, ...splitList(drawing.tags).map((tag) => tag.replaceAll(WORD_JOINER, " "))];
}

const getTermsBySlug = memoizeByKey(
  (language) =>
    new Map(loadLibraryItems().map((item) => [item.slug, listItemTerms(item, language)]))
);

/** Returns the terms by which a search in `language` finds the drawing `slug`, its name first. */
export function listDrawingTerms(slug, language) {
  return getTermsBySlug(language).get(slug) ?? [];
}

const getNamesBySlug = memoizeByKey((language) => loadWordData(language, "drawingNames"));

/** Returns the name of the drawing `slug` in `language`, or in English if it has no translation. */
export function getDrawingName(slug, language) {
  const namesBySlug = getNamesBySlug(language);
  return Object.hasOwn(namesBySlug, slug) ? namesBySlug[slug] : undefined;
}
