import { hasRestrictedPicture, hasQuietPicture } from "./care.js";
import { MatchType } from "./match-type.js";
import { PEOPLE_SUBJECTS } from "./risky-subjects.js";
import { Category, HeadPosition, isConnector, isContentWord, Role } from "./word-classes.js";

/** Returns the content words with their `index`, without negated words and personal names. */
function listAffirmedWords(segments) {
  const words = [];
  let isNegated = false;
  for (const [index, segment] of segments.entries()) {
    const { role } = segment;
    if (role === Role.NEGATOR) isNegated = true;
    if (role === Role.NAME_SUFFIX) words.pop();
    // A negation extends over generic words: "no fresh bread".
    if (role === Role.TRAILING_NEGATOR) words.splice(words.findLastIndex((word) => !word.role));
    if (!isContentWord(segment)) continue;
    if (!isNegated) words.push({ ...segment, index });
    if (!role) isNegated = false;
  }
  return words;
}

/**
 * Returns the segments that may be drawn, each with its `index`. A word of death is figurative here
 * ("dead battery"), because a care pattern would have matched a real death.
 */
export function listDrawableParts(segments) {
  const parts = listAffirmedWords(segments).filter(
    (word) => word.targets && !hasRestrictedPicture(word)
  );
  // A generic word alone would misrepresent a phrase such as "new Hyundai".
  const hasSpecificWord = segments.some(({ role }) => !role);
  return hasSpecificWord ? parts.filter(({ role }) => !role) : parts;
}

function findConnectorIndex(parts, segments) {
  return segments.findIndex((segment, index) => index > parts[0].index && isConnector(segment));
}

/** Returns the head of the main noun phrase, preferring a literal picture to a symbol. */
export function selectMainPart(parts, segments, headPosition) {
  const connectorIndex =
    headPosition === HeadPosition.LAST ? -1 : findConnectorIndex(parts, segments);
  const nounPhrase = parts.filter(({ index }) => connectorIndex < 0 || index < connectorIndex);
  if (headPosition !== HeadPosition.FIRST) nounPhrase.reverse();
  return nounPhrase.find(({ isLiteral }) => isLiteral) ?? nounPhrase[0];
}

/** A word that describes a person may be a name or an insult, and not a thing: "crow elder". */
function describesPerson(part, main) {
  return PEOPLE_SUBJECTS.has(main.targets[0][0]) && Math.abs(part.index - main.index) === 1;
}

function selectSecondaryPart(parts, main) {
  // The emblem of a country beside a person would be a stereotype: "woman from africa".
  if (parts.some(({ category }) => category === Category.COUNTRY)) return undefined;
  return parts.findLast(
    (part) =>
      part.isLiteral && part.targets[0][0] !== main.targets[0][0] && !describesPerson(part, main)
  );
}

/**
 * Resolves a phrase to one subject or to a pair. A pair's later alternatives are other pairs, then
 * the main subject alone. A quiet picture is never paired.
 *
 * @param {import("./language.js").Segment[]} segments
 */
export function resolvePhrase(segments, headPosition) {
  const parts = listDrawableParts(segments);
  if (parts.length === 0) return undefined;

  const quietPart = parts.find(hasQuietPicture);
  const main = quietPart ?? selectMainPart(parts, segments, headPosition);
  const secondary = quietPart ? undefined : selectSecondaryPart(parts, main);
  if (!secondary) return { matchType: MatchType.PHRASE, targets: main.targets };

  const connectorIndex = findConnectorIndex(parts, segments);
  const isStacked =
    segments[connectorIndex]?.role === Role.STACKING_CONNECTOR && secondary.index > connectorIndex;
  const [secondarySubject] = secondary.targets[0];
  const pairs = [...new Set(main.targets.map(([subject]) => subject))]
    .filter((subject) => subject !== secondarySubject)
    .map((subject) => [subject, secondarySubject]);
  return { matchType: MatchType.PHRASE, targets: [...pairs, main.targets[0]], isStacked };
}
