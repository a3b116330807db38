import { IDENTITY_SLUGS } from "./careRules.js";
import { tokenize } from "./tokenize.js";

const INNER_CAPITALIZED_WORD = /[^\s.!?] +(?=([A-ZÀ-Þ][a-zß-ÿœ]+))/g;
const PERSON_SLUGS = [...IDENTITY_SLUGS, "mother", "father", "grandparents"];

/** Returns the set of the tokens of `text` that are in title case and do not start a sentence. */
export function findCapitalizedTokens(text, grammar) {
  const capitalizedWords = Array.from(text.matchAll(INNER_CAPITALIZED_WORD), ([, word]) => word);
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
