import { IDENTITY_SLUGS } from "./careRules.js";
import { tokenize } from "./tokenize.js";

const INNER_CAPITALIZED_WORD = /[^\s.!?] +(?=([A-ZÀ-Þ][a-zß-ÿœ]+))/g;
const PERSON_SLUGS = [...IDENTITY_SLUGS, "mother", "father", "grandparents"];

/** Returns the set of the tokens of `text` that are in title case and do not start a sentence. */
export function findCapitalizedTokens(text, grammar) {
  const capitalizedWords = Array.from(text.matchAll(INNER_CAPITALIZED_WORD), ([, word]) => word);
  return new Set(tokenize(capitalizedWords.join(" "), grammar));
}

/** Removes the matches that read one of `nameTokens` as a thing: the flower in "Goodbye, Daisy". */
export function removeNameCues(cueMatches, words, nameTokens) {
  return cueMatches.filter(
    ({ entry: { weights }, startIndex }) =>
      !weights ||
      !nameTokens.has(words[startIndex].text) ||
      PERSON_SLUGS.some((slug) => weights[slug])
  );
}
