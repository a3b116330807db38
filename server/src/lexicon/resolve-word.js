import { listCompoundSplits } from "./compound.js";
import { isFunctionWord } from "./function-words.js";
import { isRejected } from "./is-rejected.js";
import { MatchType } from "./match-type.js";
import { resolvePhrase } from "./resolve-phrase.js";
import { chooseCorrection, Cost, getSpellingKeys } from "./spelling.js";
import { foldAccents, segmentTokens, tokenize } from "./tokenize.js";

const MAX_TOKEN_COUNT = 30;
const MAX_INNER_TERM_TOKEN_COUNT = 4;
const MIN_UNVERIFIED_COMPOUND_LENGTH = 7;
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
    for (let end = start + 1; end <= lastEnd; end += 1)
      runs.push(tokens.slice(start, end).join(" "));
  }
  return runs;
}

function isCurated(row) {
  return CURATED_MATCH_TYPES.has(row?.matchType);
}

/** Returns the row of `text`. Only a curated picture justifies joining two words. */
function findRow(rowsByTerm, text) {
  const [exactRow, foldedRow, closedRow] = listKeys(text).map((key) => rowsByTerm.get(key));
  if (exactRow?.targets) return exactRow;
  return isCurated(closedRow) ? closedRow : (foldedRow ?? exactRow);
}

/** Resolves a closed compound that WordNet lacks by its head, if both parts are common words. */
async function resolveCompound(word, repository) {
  if (word.length < MIN_UNVERIFIED_COMPOUND_LENGTH) return undefined;
  const splits = listCompoundSplits(word);
  const rowsByTerm = await repository.findTerms(splits.flatMap(Object.values));
  const isCommonWord = (part) => isCurated(rowsByTerm.get(part)) && !isFunctionWord(part);
  const split = splits.find(({ modifier, head }) => isCommonWord(modifier) && isCommonWord(head));
  if (!split) return undefined;

  const segments = [split.modifier, split.head].map((text) => ({
    text,
    match: rowsByTerm.get(text)
  }));
  const match = resolvePhrase(segments);
  return match && { ...match, matchType: MatchType.COMPOUND };
}

async function resolveUnknownWord(word, repository) {
  const candidates = await repository.findSpellingCandidates(getSpellingKeys(word));
  const correction = chooseCorrection(word, candidates);
  // A word one edit from a known word is not a compound: "bannana" is not "ban" and "nana".
  if (!correction || correction.cost === Cost.TWO_EDITS) {
    const compound = await resolveCompound(word, repository);
    if (compound || !correction) return compound;
  }
  const rowsByTerm = await repository.findTerms([correction.term]);
  return { matchType: MatchType.SPELLING, targets: rowsByTerm.get(correction.term).targets };
}

/** Applies the steps that cannot be precomputed to a segment whose row, if any, has no picture. */
async function resolveSegment(text, row, repository) {
  if (row?.targets) return row;
  if (row) return row.isSplittable ? resolveCompound(text, repository) : undefined;
  return resolveUnknownWord(text, repository);
}

/**
 * Resolves a word or phrase to drawable subjects. A known term costs one query.
 *
 * @returns {Promise<{matchType: string, targets?: string[][], isStacked?: boolean} | undefined>}
 *   Undefined if there is no picture. A rejected word has no `targets`.
 */
export async function resolveWord(word, repository) {
  const tokens = tokenize(word);
  if (isRejected(tokens)) return { matchType: MatchType.REJECTED };
  // Compatibility characters can expand to more tokens than the word has characters.
  if (tokens.length === 0 || tokens.length > MAX_TOKEN_COUNT) return undefined;

  const keys = new Set(listTokenRuns(tokens).flatMap(listKeys));
  const rowsByTerm = await repository.findTerms([...keys]);
  const segments = [];
  for (const text of segmentTokens(tokens, (run) => findRow(rowsByTerm, run))) {
    segments.push({
      text,
      match: await resolveSegment(text, findRow(rowsByTerm, text), repository)
    });
  }
  return segments.length === 1 ? segments[0].match : resolvePhrase(segments);
}
