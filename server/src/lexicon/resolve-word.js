import { analyzePhrase } from "./analyze-phrase.js";
import { createCareMatch, hasQuietPicture, markQuietMatch } from "./care.js";
import { restrictPhraseMatch } from "./caution.js";
import { isIdentityWord, resolveIdentityPhrase } from "./identity.js";
import { MatchType } from "./match-type.js";
import { listPainFeatures } from "./pain-features.js";
import { PainLevel } from "./pain-model.js";
import { readWord } from "./read-word.js";
import { resolvePhrase } from "./resolve-phrase.js";

const MIN_KNOWN_SHARE = 0.6;

function combineSegments({ segments, language }) {
  const { headPosition } = language.grammar;
  if (segments.some(isIdentityWord)) return resolveIdentityPhrase(segments, headPosition);
  if (segments.length > 1) return resolvePhrase(segments, headPosition);
  const [{ matchType, targets }] = segments;
  return targets ? { matchType, targets } : undefined;
}

function getPainLevel(reading, phrase) {
  // An identity is not a hardship, however often it stands in a painful example.
  if (reading.segments.some(isIdentityWord)) return PainLevel.UNSURE;
  const level = reading.language.painModel.getLevel(listPainFeatures(reading, phrase));
  // Mostly unknown text may be a name or in another language, which lettering suits.
  const isMostlyUnknown = reading.knownShare < MIN_KNOWN_SHARE;
  return level === PainLevel.CERTAIN && isMostlyUnknown ? PainLevel.LIKELY : level;
}

/** Returns what may be drawn of `match`, which is undefined for a phrase without a picture. */
function applyCare(match, reading) {
  if (match && hasQuietPicture(match)) return match;
  const phrase = analyzePhrase(reading);
  const painLevel = getPainLevel(reading, phrase);
  if (painLevel === PainLevel.CERTAIN) return createCareMatch("hardship", reading.segments);
  return match && !reading.isUnclear ? restrictPhraseMatch(match, phrase, painLevel) : undefined;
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
  const reading = await readWord(word, requestedTag, repository);
  if (!reading) return undefined;
  if (reading.isRejected) return { matchType: MatchType.REJECTED };
  if (reading.careTopic) return createCareMatch(reading.careTopic, reading.segments);

  const literalMatch = combineSegments(reading);
  // A listed term is understood, whatever its words suggest.
  const match = reading.segments.length === 1 ? literalMatch : applyCare(literalMatch, reading);
  return match && markQuietMatch(match);
}
