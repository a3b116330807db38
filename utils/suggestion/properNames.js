import { IDENTITY_SLUGS } from "./drawingGroups.js";
import { splitList, tokenize } from "./tokenize.js";

const INNER_CAPITALIZED_WORD = /[^\s.!?] +(?=([A-ZÀ-Þ][a-zß-ÿœ]+))/g;
const PERSON_SLUGS = [...IDENTITY_SLUGS, "mother", "father", "grandparents"];
// Many peoples share their name with an animal or a plant.
const NAMESAKE_SLUGS = splitList(`
  cat dog rabbit horse cow elephant bird duck fish butterfly bee snail roast-chicken apple
  strawberry plant flower tree
`);

/** Returns the set of the tokens of `text` that are in title case and do not start a sentence. */
export function findCapitalizedTokens(text, grammar) {
  const capitalizedWords = Array.from(text.matchAll(INNER_CAPITALIZED_WORD), ([, word]) => word);
  if (capitalizedWords.length === 0) return new Set();
  return new Set(tokenize(capitalizedWords.join(" "), grammar));
}

/**
 * Makes a match neutral if it reads one of `nameTokens` as a thing: the flower in "Goodbye, Daisy".
 * The match is kept, so that `findCompletions` does not take the name for a half-typed word.
 */
export function removeNameCues(cueMatches, words, nameTokens) {
  return cueMatches.map((match) => {
    const { weights } = match.entry;
    const isThing = weights && !PERSON_SLUGS.some((slug) => weights[slug]);
    const isName = nameTokens.has(words[match.startIndex].text);
    return isThing && isName ? { ...match, entry: { isNeutral: true } } : match;
  });
}

/** Tests whether `match` directly precedes or follows one of `memberMatches`. */
export function isBesideMember(match, memberMatches) {
  return memberMatches.some(
    ({ startIndex, endIndex }) => match.endIndex === startIndex || match.startIndex === endIndex
  );
}

/** Makes a match neutral if it may be the name of a people: the bird in "Crow elder". */
export function removePeopleNameCues(cueMatches, memberMatches) {
  if (memberMatches.length === 0) return cueMatches;
  return cueMatches.map((match) =>
    isBesideMember(match, memberMatches) &&
    NAMESAKE_SLUGS.some((slug) => match.entry.weights?.[slug])
      ? { ...match, entry: { isNeutral: true } }
      : match
  );
}
