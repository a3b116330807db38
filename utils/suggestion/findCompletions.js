import { memoizeByKey } from "../common/memoizeByKey.js";
import { appendValue } from "./grammar.js";
import { getLanguageIndex } from "./languageIndex.js";
import { WORD_JOINER } from "./tokenize.js";

const ENDS_IN_WORD = /(?:[a-zß-ÿœ]{3}|[ァ-ヺー]{3}|[가-힣][가-힣ㄱ-ㅎ])$/i;
const KEY_LENGTH = 3;
const MAX_COMPLETION_COUNT = 2;
const MIN_LABEL_WEIGHT = 0.7;

/** Maps the first `KEY_LENGTH` characters of each name and tag to `{ term, slug, weight }`. */
export const getLabelsByKey = memoizeByKey((language) => {
  const { entriesByTerm } = getLanguageIndex(language).cueTable;
  const labelsByKey = new Map();
  entriesByTerm.forEach(({ isLabel, weights }, term) => {
    // "mexic" must not be completed to "mexican food".
    if (!isLabel || entriesByTerm.get(term.split(WORD_JOINER)[0])?.isIdentity) return;
    for (const [slug, weight] of Object.entries(weights)) {
      if (weight >= MIN_LABEL_WEIGHT)
        appendValue(labelsByKey, term.slice(0, KEY_LENGTH), { term, slug, weight });
    }
  });
  return labelsByKey;
});

/** Returns the slugs whose name or a tag completes the last word of `text`, if it is unknown. */
export function findCompletions(text, { language, words, cueMatches }) {
  const lastIndex = words.length - 2;
  if (
    !ENDS_IN_WORD.test(text) ||
    lastIndex < 0 ||
    cueMatches.some(({ endIndex }) => endIndex > lastIndex)
  )
    return [];
  const prefix = words[lastIndex].text;
  const slugs = (getLabelsByKey(language).get(prefix.slice(0, KEY_LENGTH)) ?? [])
    .filter(({ term }) => term.startsWith(prefix))
    .sort((first, second) => second.weight - first.weight)
    .map(({ slug }) => slug);
  return [...new Set(slugs)].slice(0, MAX_COMPLETION_COUNT);
}
