import { DEFAULT_LANGUAGE } from "../../constants/languages.js";
import { memoizeByKey } from "../common/memoizeByKey.js";
import { memoizeByReference } from "../common/memoizeByReference.js";
import { simplifySpelling } from "../suggestion/tokenize.js";
import { foldText } from "../text/foldText.js";
import { listItemTerms } from "./drawingTerms.js";

const WORD_SEPARATOR = /[\s.,;:!?"()/&、。・-]+/g;
// Kana, Han and Hangul words also match inside a term, because compounds have no spaces.
const CJK_CHARACTER = /[\u1100-\u11ff\u3040-\u9fff]/;

// Match types, best first. Within one type, the item whose matching term is earliest ranks first.
const MATCH_RANKS = { exactName: 0, namePrefix: 100, exactTag: 200, tagPrefix: 300, mixed: 400 };

// In NFD, a Hangul syllable that is still being composed is a prefix of the finished word.
function normalizeTerm(text) {
  const foldedText = simplifySpelling(foldText(text).normalize("NFD"));
  return foldedText.replace(/'/g, "").replace(WORD_SEPARATOR, " ").trim();
}

/** `terms[0]` is the name; `searchText` has a space before every word. */
function createSearchRecord(item, itemTerms) {
  const termList = normalizeTerm(itemTerms.join("|"));
  return { item, terms: termList.split("|"), searchText: ` ${termList.replace(/\|/g, " ")}` };
}

const getLibraryRecords = memoizeByReference((libraryItems) =>
  memoizeByKey((language) =>
    libraryItems.map((item) => createSearchRecord(item, listItemTerms(item, language)))
  )
);

const getSketchRecords = memoizeByReference((sketches) =>
  sketches.map((sketch) => createSearchRecord(sketch, [sketch.label]))
);

function rankMatch(terms, query) {
  const exactIndex = terms.indexOf(query);
  if (exactIndex === 0) return MATCH_RANKS.exactName;
  if (terms[0].startsWith(query)) return MATCH_RANKS.namePrefix;
  if (exactIndex > 0) return MATCH_RANKS.exactTag + exactIndex;
  const wordPrefix = ` ${query}`;
  const prefixIndex = terms.findIndex(
    (term) => term.startsWith(query) || term.includes(wordPrefix)
  );
  return prefixIndex >= 0 ? MATCH_RANKS.tagPrefix + prefixIndex : MATCH_RANKS.mixed;
}

function sortByRank(matches) {
  return matches.sort((first, second) => first.rank - second.rank).map(({ item }) => item);
}

function searchRecords(query, records) {
  const normalizedQuery = normalizeTerm(query);
  if (normalizedQuery === "") return [];
  const substrings = normalizedQuery
    .split(" ")
    .map((word) => (CJK_CHARACTER.test(word) ? word : ` ${word}`));
  return sortByRank(
    records
      .filter(({ searchText }) => substrings.every((substring) => searchText.includes(substring)))
      .map(({ item, terms }) => ({ item, rank: rankMatch(terms, normalizedQuery) }))
  );
}

/**
 * Returns the items in which every word of `query` starts a word of the name or of a tag in
 * `language`, best first. Case and accents are ignored. A blank `query` returns `libraryItems`.
 */
export function searchLibrary(query, libraryItems, language = DEFAULT_LANGUAGE) {
  if (query.trim() === "") return libraryItems;
  return searchRecords(query, getLibraryRecords(libraryItems)(language));
}

/** Like `searchLibrary`, over the `label` of each of `ownSketches`. */
export function searchOwnSketches(query, ownSketches) {
  return query.trim() === "" ? ownSketches : searchRecords(query, getSketchRecords(ownSketches));
}

/**
 * Returns the items whose name or a tag in `language` equals `word`, ignoring case and accents: a
 * name match first, then by the index of the tag.
 */
export function findExactMatches(word, libraryItems, language = DEFAULT_LANGUAGE) {
  const normalizedWord = normalizeTerm(word);
  if (normalizedWord === "") return [];
  return sortByRank(
    getLibraryRecords(libraryItems)(language)
      .map(({ item, terms }) => ({ item, rank: terms.indexOf(normalizedWord) }))
      .filter(({ rank }) => rank >= 0)
  );
}
