import { UNCLEAR_TOPIC } from "./care.js";
import { correctEnglishSegments } from "./english-segments.js";
import { findCareTopic } from "./find-care-topic.js";
import { resolveForeignSegments } from "./foreign-segments.js";
import { ENGLISH } from "./languages.js";
import { selectReading } from "./select-reading.js";
import { listLookupKeys } from "./term-lookup.js";
import { tokenize } from "./tokenize.js";

const MAX_TOKEN_COUNT = 30;

function resolveSegments({ language, segments }, requestedTag, repository) {
  if (language.tag !== ENGLISH) return resolveForeignSegments(segments, language, repository);
  return requestedTag === ENGLISH ? correctEnglishSegments(segments, repository) : segments;
}

/**
 * Finds the language, the segments and the care topic of `word`. With `isUnclear`, a care pattern
 * says that it may be painful.
 *
 * @returns {Promise<{word: string, language: object, english: object, segments: object[],
 *   knownShare: number, careTopic?: string, isUnclear: boolean} | {isRejected: true} | undefined>}
 *   Undefined if `word` has no tokens or too many.
 */
export async function readWord(word, requestedTag, repository) {
  const tokens = tokenize(word);
  // Compatibility characters can expand to more tokens than the word has characters.
  if (tokens.length === 0 || tokens.length > MAX_TOKEN_COUNT) return undefined;

  const rowsByTerm = await repository.findTerms(listLookupKeys(tokens));
  const reading = await selectReading(word, requestedTag, { rowsByTerm, repository });
  // A painful phrase may quote a rejected word: "porn addiction".
  if (reading.isRejected && !reading.care.key) return { isRejected: true };

  const segments = await resolveSegments(reading, requestedTag, repository);
  const english = await repository.getLanguage(ENGLISH);
  const topic = findCareTopic(reading, segments, english);
  const isUnclear = topic === UNCLEAR_TOPIC;
  const careTopic = isUnclear ? undefined : topic;
  const { language, knownShare } = reading;
  return { word, language, english, segments, knownShare, careTopic, isUnclear };
}
