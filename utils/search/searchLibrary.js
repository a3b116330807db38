import { memoizeByReference } from "../common/memoizeByReference.js";
import { foldText } from "../text/foldText.js";

const WORD_SEPARATOR = /[\s.,;:!?"()/&-]+/g;

// Match types, best first. Within one type, the item whose matching term is earliest ranks first.
const MATCH_RANKS = { exactName: 0, namePrefix: 100, exactTag: 200, tagPrefix: 300, mixed: 400 };

function normalizeTerm(text) {
  return foldText(text).replace(/'/g, "").replace(WORD_SEPARATOR, " ").trim();
}

/** One record per item. `terms[0]` is the name; `searchText` has a space before every word. */
const getSearchRecords = memoizeByReference((libraryItems) =>
  libraryItems.map((item) => {
    const termList = normalizeTerm([item.name, ...item.tags].join("|"));
    return { item, terms: termList.split("|"), searchText: ` ${termList.replace(/\|/g, " ")}` };
  })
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

/**
 * Returns the items in which every word of `query` starts a word of the name or of a tag, best
 * first. Case and accents are ignored. A blank `query` returns `libraryItems`.
 */
export function searchLibrary(query, libraryItems) {
  if (query.trim() === "") return libraryItems;
  const normalizedQuery = normalizeTerm(query);
  if (normalizedQuery === "") return [];
  const wordPrefixes = normalizedQuery.split(" ").map((word) => ` ${word}`);
  return sortByRank(
    getSearchRecords(libraryItems)
      .filter(({ searchText }) => wordPrefixes.every((prefix) => searchText.includes(prefix)))
      .map(({ item, terms }) => ({ item, rank: rankMatch(terms, normalizedQuery) }))
  );
}

/**
 * Returns the items whose name or a tag equals `word`, ignoring case and accents: a name match
 * first, then by the index of the tag.
 */
export function findExactMatches(word, libraryItems) {
  const normalizedWord = normalizeTerm(word);
  return sortByRank(
    getSearchRecords(libraryItems)
      .map(({ item, terms }) => ({ item, rank: terms.indexOf(normalizedWord) }))
      .filter(({ rank }) => rank >= 0)
  );
}
