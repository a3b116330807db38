import { listEnglishSegments } from "./english-segments.js";
import { listForeignSegments } from "./foreign-segments.js";
import { isIdentityWord } from "./identity.js";
import { ENGLISH } from "./languages.js";
import { MatchType } from "./match-type.js";
import { findRow, isSafeLoanword } from "./term-lookup.js";
import { foldAccents } from "./tokenize.js";
import { Category, Caution } from "./word-classes.js";

const LATIN_TAGS = [ENGLISH, "es", "pt", "fr", "de"];
const TAGS_BY_SCRIPT = [
  { pattern: /\p{sc=Hangul}/u, tags: ["ko"] },
  { pattern: /[\p{sc=Hiragana}\p{sc=Katakana}]/u, tags: ["ja"] },
  { pattern: /\p{sc=Han}/u, tags: ["zh", "ja"] }
];

/** How strongly one token shows that the text is in a language. */
const Evidence = Object.freeze({ FULL: 1, RARE_WORD: 0.6, DERIVED_FORM: 0.25, NONE: 0 });
const MIN_SUFFICIENT_SCORE = 0.5;

/** Lists the languages that use the script of `word`, the requested one first. */
function listCandidateTags(word, requestedTag) {
  const tags = TAGS_BY_SCRIPT.find(({ pattern }) => pattern.test(word))?.tags ?? LATIN_TAGS;
  return tags.includes(requestedTag) ? [...new Set([requestedTag, ...tags])] : tags;
}

function getEnglishEvidence(segment, isPreferred) {
  const { isKnown, isCommon, category, matchType, role, term, text } = segment;
  if (!isKnown || category === Category.NAME || matchType === MatchType.TRANSLATION) {
    return Evidence.NONE;
  }
  if (matchType === MatchType.EMOJI) return Evidence.NONE;
  const isUnrivaled = (isCommon && term === text) || text.includes(" ") || isIdentityWord(segment);
  if (isPreferred) return isUnrivaled ? Evidence.FULL : Evidence.RARE_WORD;
  if (isSafeLoanword(segment)) return Evidence.RARE_WORD;
  return role ? Evidence.DERIVED_FORM : Evidence.NONE;
}

function getForeignEvidence({ isKnown, isDerived }, isPreferred) {
  if (!isKnown) return Evidence.NONE;
  return isDerived && !isPreferred ? Evidence.DERIVED_FORM : Evidence.FULL;
}

/**
 * Returns the `care` match of `text` and its `careEvidence` for each token. A match of one word that
 * `language` does not list may be a wildcard in another language's word: "deport*" in "deportivo".
 */
function readCare(text, segments, language, isPreferred) {
  const care = language.careMatcher.findMatch(text);
  const word = segments.find((segment) =>
    [segment.text, foldAccents(segment.text)].includes(care.text)
  );
  const isUnlisted = word && (!word.isKnown || word.isDerived);
  if (isUnlisted && !isPreferred) return { care: {}, careEvidence: Evidence.NONE };
  // Only the English dictionary is complete enough for an unlisted word to be doubtful.
  const isDoubtful = isUnlisted && language.tag === ENGLISH;
  return { care, careEvidence: isDoubtful ? Evidence.RARE_WORD : Evidence.FULL };
}

function readText(word, language, { rowsByTerm, isPreferred }) {
  const tokens = language.tokenize(word);
  const isEnglish = language.tag === ENGLISH;
  const isName = (text) => findRow(rowsByTerm, text)?.category === Category.NAME;
  const segments = isEnglish
    ? listEnglishSegments(tokens, rowsByTerm)
    : listForeignSegments(tokens, language, { isName, isRequested: isPreferred });
  const text = isEnglish ? foldAccents(tokens.join(" ")) : tokens.join(" ");
  const { care, careEvidence } = readCare(text, segments, language, isPreferred);
  const rejection = language.rejectionMatcher.findMatch(text);

  const countUnits = (part) => part?.split(language.grammar.isUnspaced ? "" : " ").length ?? 0;
  const getEvidence = isEnglish ? getEnglishEvidence : getForeignEvidence;
  const rejectionEvidence = isEnglish || isPreferred ? Evidence.FULL : Evidence.DERIVED_FORM;
  const wordEvidence = segments.reduce(
    (sum, part) => sum + getEvidence(part, isPreferred) * countUnits(part.text),
    0
  );
  const evidence = Math.max(
    wordEvidence,
    countUnits(care.text) * careEvidence,
    countUnits(rejection.text) * rejectionEvidence
  );
  const score = evidence / countUnits(text);
  const knownShare = wordEvidence / countUnits(text);
  const isRejected = Boolean(rejection.key);
  return { language, text, segments, care, isRejected, isPreferred, knownShare, score };
}

const mayBePainful = ({ language, text, care }) =>
  Boolean(care.key) || language.hasCaution(text, Caution.NEGATIVE);

/**
 * Only the English vocabulary is nearly complete. Another language that knows half of the text
 * merely lacks a word, which a related one may have in another sense: "solo" in "solo quiero sofá".
 */
const isSufficientReading = ({ language, score, isPreferred }) =>
  isPreferred && language.tag !== ENGLISH && score >= MIN_SUFFICIENT_SCORE;

/** Text that may be painful is read as harmless only by a language that explains all of it. */
function isBetterReading(reading, bestReading) {
  if (reading.score <= bestReading.score) return false;
  if (isSufficientReading(bestReading) && !reading.care.key) return false;
  return reading.score >= Evidence.FULL || !mayBePainful(bestReading) || mayBePainful(reading);
}

/**
 * Reads `word` in the language that explains the most of it. The requested language wins a tie, so
 * a false friend never wins.
 *
 * @param {Map} context.rowsByTerm The English rows of the tokens of `word`.
 * @returns {Promise<{language: object, segments: object[], care: object, isRejected: boolean,
 *   knownShare: number}>} `knownShare` is the share of the text that the vocabulary lists.
 */
export async function selectReading(word, requestedTag, { rowsByTerm, repository }) {
  let bestReading;
  for (const tag of listCandidateTags(word, requestedTag)) {
    const language = await repository.getLanguage(tag);
    const reading = readText(word, language, { rowsByTerm, isPreferred: !bestReading });
    if (!bestReading || isBetterReading(reading, bestReading)) bestReading = reading;
    if (bestReading.score >= Evidence.FULL) break;
  }
  return bestReading;
}
