import {
  CONNECTORS,
  GENERIC_WORDS,
  isFunctionWord,
  MEASURE_WORDS,
  NEGATIONS,
  STACKING_CONNECTORS
} from "./function-words.js";
import { MatchType } from "./match-type.js";

/** Returns the segments that have a picture, without function, measure and negated words. */
function listDrawableParts(segments) {
  const parts = [];
  let isNegated = false;
  for (const [index, { text, match }] of segments.entries()) {
    if (NEGATIONS.has(text)) isNegated = true;
    const isMeasure = MEASURE_WORDS.has(text) && segments[index + 1]?.text === "of";
    if (isFunctionWord(text) || isMeasure) continue;
    if (match && !isNegated) parts.push({ index, text, targets: match.targets });
    // A negation extends over generic words: "no fresh bread".
    if (!GENERIC_WORDS.has(text)) isNegated = false;
  }
  return parts;
}

/**
 * Selects the main part and the secondary part. In English the head of a noun phrase is its last
 * word before a connector: "rainy walk", "cat on sofa".
 */
function selectParts(parts, segments) {
  const connectorIndex = segments.findIndex(
    ({ text }, index) => index > parts[0].index && CONNECTORS.has(text)
  );
  const modifiers = parts.filter(({ index }) => connectorIndex < 0 || index < connectorIndex);
  const complements = parts.slice(modifiers.length);
  const main = modifiers.pop();
  const secondary = [...modifiers, ...complements].findLast(
    ({ targets }) => targets[0][0] !== main.targets[0][0]
  );
  const isStacked =
    complements.includes(secondary) && STACKING_CONNECTORS.has(segments[connectorIndex].text);
  return { main, secondary, isStacked };
}

/**
 * Resolves a phrase to one subject or to a pair. A pair's later alternatives are other pairs, then
 * the main subject alone.
 *
 * @param {{text: string, match?: {targets: string[][]}}[]} segments
 */
export function resolvePhrase(segments) {
  const drawableParts = listDrawableParts(segments);
  const specificParts = drawableParts.filter(({ text }) => !GENERIC_WORDS.has(text));
  const hasSpecificWord = segments.some(
    ({ text }) => !isFunctionWord(text) && !GENERIC_WORDS.has(text)
  );
  // A generic word alone would misrepresent a phrase such as "new Hyundai".
  const parts = hasSpecificWord ? specificParts : drawableParts;
  if (parts.length === 0) return undefined;

  const { main, secondary, isStacked } = selectParts(parts, segments);
  if (!secondary) return { matchType: MatchType.PHRASE, targets: main.targets };

  const [secondarySubject] = secondary.targets[0];
  const pairs = [...new Set(main.targets.map(([subject]) => subject))]
    .filter((subject) => subject !== secondarySubject)
    .map((subject) => [subject, secondarySubject]);
  return { matchType: MatchType.PHRASE, targets: [...pairs, main.targets[0]], isStacked };
}
