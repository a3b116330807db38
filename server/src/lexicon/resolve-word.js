import { analyzePhrase } from "./analyze-phrase.js";
import { createCareMatch, hasQuietPicture, markQuietMatch, UNCLEAR_TOPIC } from "./care.js";
import { restrictPhraseMatch } from "./caution.js";
import { correctEnglishSegments } from "./english-segments.js";
import { findCareTopic } from "./find-care-topic.js";
import { resolveForeignSegments } from "./foreign-segments.js";
import { isIdentityWord, resolveIdentityPhrase } from "./identity.js";
import { ENGLISH } from "./languages.js";
import { MatchType } from "./match-type.js";
import { resolvePhrase } from "./resolve-phrase.js";
import { selectReading } from "./select-reading.js";
import { listLookupKeys } from "./term-lookup.js";
import { tokenize } from "./tokenize.js";

const MAX_TOKEN_COUNT = 30;

function resolveSegments({ language, segments }, requestedTag, repository) {
  if (language.tag !== ENGLISH) return resolveForeignSegments(segments, language, repository);
  return requestedTag === ENGLISH ? correctEnglishSegments(segments, repository) : segments;
}

function combineSegments(segments, { headPosition }) {
  if (segments.some(isIdentityWord)) return resolveIdentityPhrase(segments, headPosition);
  if (segments.length > 1) return resolvePhrase(segments, headPosition);
  const [{ matchType, targets }] = segments;
  return targets ? { matchType, targets } : undefined;
}

/**
 * Resolves a word or phrase to drawable subjects. A known English term costs one query.
 *
 * @param {string} requestedTag The language in which `word` is read first.
 * @param {object} repository An object with the methods of `LexiconRepository`.
 * @returns {Promise<{matchType: string, targets?: string[][], isStacked?: boolean,
 *   isQuiet?: boolean} | undefined>} Undefined if there is no picture. A rejected word has no
 *   `targets`. With `isQuiet`, no variant may add anything to the targets.
 */
export async function resolveWord(word, requestedTag, repository) {
  const tokens = tokenize(word);
  // Compatibility characters can expand to more tokens than the word has characters.
  if (tokens.length === 0 || tokens.length > MAX_TOKEN_COUNT) return undefined;

  const rowsByTerm = await repository.findTerms(listLookupKeys(tokens));
  const reading = await selectReading(word, requestedTag, { rowsByTerm, repository });
  // A painful phrase may quote a rejected word: "porn addiction".
  if (reading.isRejected && !reading.care.key) return { matchType: MatchType.REJECTED };

  const segments = await resolveSegments(reading, requestedTag, repository);
  const english = await repository.getLanguage(ENGLISH);
  const topic = findCareTopic(reading, segments, english);
  if (topic && topic !== UNCLEAR_TOPIC) return createCareMatch(topic, segments);

  const match = combineSegments(segments, reading.language.grammar);
  if (!match) return undefined;
  // A listed term is understood, whatever its words suggest.
  if (segments.length === 1) return markQuietMatch(match);
  if (topic === UNCLEAR_TOPIC && !hasQuietPicture(match)) return undefined;
  const phrase = analyzePhrase({ word, segments, language: reading.language, english });
  const restrictedMatch = restrictPhraseMatch(match, phrase);
  return restrictedMatch && markQuietMatch(restrictedMatch);
}
