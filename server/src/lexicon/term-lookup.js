import { isFunctionWord } from "./function-words.js";
import { MatchType } from "./match-type.js";
import { foldAccents } from "./tokenize.js";
import { IDENTITY_CATEGORIES } from "./word-classes.js";

const MAX_INNER_TERM_TOKEN_COUNT = 4;
// Longer words that two languages share are mostly cognates.
const MIN_COGNATE_LENGTH = 7;
const LATIN_PATTERN = /\p{sc=Latin}/u;
const CURATED_MATCH_TYPES = new Set([
  MatchType.ASSOCIATION,
  MatchType.NAME,
  MatchType.TAG,
  MatchType.INFLECTION
]);

/** Lists the keys under which `text` may be stored, in order of preference. */
function listKeys(text) {
  const keys = [text, foldAccents(text)];
  // An open compound such as "tooth brush" may be listed in its closed form.
  const words = text.split(" ");
  if (words.length === 2 && !words.some(isFunctionWord)) keys.push(words.join(""));
  return keys;
}

/** Lists the whole text and its short runs of tokens. */
function listTokenRuns(tokens) {
  const runs = [tokens.join(" ")];
  for (let start = 0; start < tokens.length; start += 1) {
    const lastEnd = Math.min(tokens.length, start + MAX_INNER_TERM_TOKEN_COUNT);
    for (let end = start + 1; end <= lastEnd; end += 1) {
      runs.push(tokens.slice(start, end).join(" "));
    }
  }
  return runs;
}

/** Lists the distinct keys that `findRow` may read for any run of `tokens`. */
export function listLookupKeys(tokens) {
  return [...new Set(listTokenRuns(tokens).flatMap(listKeys))];
}

export function isCurated(row) {
  return CURATED_MATCH_TYPES.has(row?.matchType);
}

/** Tests whether the English `row` is unlikely to be a false friend in another language's text. */
export function isSafeLoanword(row) {
  if (row.matchType === MatchType.EMOJI || IDENTITY_CATEGORIES.includes(row.category)) return true;
  if (!row.targets) return false;
  if (row.matchType === MatchType.TRANSLATION) return !LATIN_PATTERN.test(row.term);
  const isPlainNoun = isCurated(row) && row.isCommon && row.isLiteral;
  return isPlainNoun || row.term.length >= MIN_COGNATE_LENGTH;
}

/** Returns the row of `text`. Only a curated picture justifies joining two words. */
export function findRow(rowsByTerm, text) {
  const [exactRow, foldedRow, closedRow] = listKeys(text).map((key) => rowsByTerm.get(key));
  if (exactRow?.targets || exactRow?.category) return exactRow;
  return isCurated(closedRow) ? closedRow : (foldedRow ?? exactRow);
}
