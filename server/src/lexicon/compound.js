import { isContentWord } from "./word-classes.js";

const MIN_PART_LENGTH = 3;
const MIN_SOLE_PART_LENGTH = 5;
const MIN_PREFIXED_STEM_LENGTH = 4;

/** Returns every way to read `word` as a closed compound, longest head first. */
export function listCompoundSplits(word) {
  const splits = [];
  for (let index = MIN_PART_LENGTH; index <= word.length - MIN_PART_LENGTH; index += 1) {
    splits.push({ modifier: word.slice(0, index), head: word.slice(index) });
  }
  return splits;
}

function findModifier(modifier, language) {
  const stems = language.grammar.linkingElements
    .filter((element) => modifier.endsWith(element))
    .map((element) => modifier.slice(0, -element.length));
  return [modifier, ...stems].map((stem) => language.findWord(stem)).find(Boolean);
}

/** Tests whether `modifier` is a prefix, alone or with a fragment of a stem: "ver", "versch". */
function isPrefixFragment(modifier, language) {
  const { prefixes } = language.grammar;
  if (prefixes.includes(modifier)) return true;
  const hasShortStem = prefixes.some(
    (prefix) =>
      modifier.startsWith(prefix) && modifier.length - prefix.length < MIN_PREFIXED_STEM_LENGTH
  );
  return hasShortStem && !findModifier(modifier, language);
}

/**
 * Splits a compound of `language` into two known parts, or else returns its one long known part:
 * a short one is often a coincidence. A prefixed word is no compound: "verschwinden" has no "Wind".
 *
 * @returns {object[] | undefined} The `Segment` of each part.
 */
export function splitCompound(word, language) {
  const splits = listCompoundSplits(word)
    .filter(({ modifier }) => !isPrefixFragment(modifier, language))
    .map(({ modifier, head }) => [findModifier(modifier, language), language.findWord(head)]);
  const isPart = (part) => part !== undefined && isContentWord(part);
  const isLongPart = (part) => isPart(part) && part.text.length >= MIN_SOLE_PART_LENGTH;
  const solePart =
    splits.map(([, head]) => head).find(isLongPart) ??
    splits.map(([modifier]) => modifier).findLast((part) => isLongPart(part) && !part.isDerived);
  const parts = splits.find((split) => split.every(isPart)) ?? (solePart && [solePart]);
  return parts?.map((part) => ({ ...part, isDerived: true }));
}
