import { memoizeByKey } from "../common/memoizeByKey.js";
import { memoizeByReference } from "../common/memoizeByReference.js";
import { memoizeLatest } from "../common/memoizeLatest.js";
import { analyzeLine } from "./analyzeLine.js";
import { appendValue, getGrammar } from "./grammar.js";
import { listWordForms } from "./wordForms.js";

const MIN_DAY_COUNT = 2;
// A word that goes with many different drawings predicts none of them.
const MIN_DAY_SHARE = 0.5;
const HAN_CHARACTER = /^[\u3400-\u9fff]$/;
const HIRAGANA_CHARACTER = /^[ぁ-ゖ]$/;
const WORD = /^[^\d\ud800-\udfff].{2,}|^[ァ-ヺ].+/;

/** Returns the keys of a word that is in no term. Text without spaces has n-grams as keys. */
function listUnknownWordKeys(texts, index, grammar) {
  if (WORD.test(texts[index])) return listWordForms(texts[index], grammar);
  const [script, length] = HAN_CHARACTER.test(texts[index])
    ? [HAN_CHARACTER, 2]
    : [HIRAGANA_CHARACTER, 3];
  const characters = texts.slice(index, index + length);
  return characters.every((text) => script.test(text)) ? [characters.join("")] : [];
}

/** Returns the set of keys for the content words of `line`. Inflections of a word share a key. */
function listContentKeys({ language, words, cueMatches }) {
  const unknownTexts = words.map(({ text, isDelimiter }) => (isDelimiter ? "" : text));
  const keys = [];
  for (const { term, entry, startIndex, endIndex, isNegated } of cueMatches) {
    unknownTexts.fill("", startIndex, endIndex);
    if (entry.weights && !entry.isCommon && !entry.isIdentity && !isNegated) keys.push(term);
  }
  const grammar = getGrammar(language);
  return new Set([
    ...keys,
    ...unknownTexts.flatMap((_, index) => listUnknownWordKeys(unknownTexts, index, grammar))
  ]);
}

/** `getEntryKeys(entry, appLanguage)` returns the keys that the entry's sketch is learned for. */
export const getEntryKeys = memoizeLatest(({ text }, appLanguage) => {
  const line = analyzeLine(text, appLanguage);
  // The drawing of a painful day belongs to that event and not to the other words of its line.
  return line.isPainful ? [] : listContentKeys(line);
});

const getSketchIdsByKey = memoizeByReference((recentEntries) =>
  memoizeByKey((appLanguage) => {
    const sketchIdsByKey = new Map();
    for (const entry of recentEntries) {
      for (const key of getEntryKeys(entry, appLanguage))
        appendValue(sketchIdsByKey, key, entry.sketchId);
    }
    return sketchIdsByKey;
  })
);

/** Returns the ids of the sketches that `recentEntries` pair with a word of `line`, best first. */
export function findLearnedSketchIds(line, recentEntries, appLanguage) {
  const sketchIdsByKey = getSketchIdsByKey(recentEntries)(appLanguage);
  return [...listContentKeys(line)]
    .flatMap((key) => {
      const sketchIds = sketchIdsByKey.get(key) ?? [];
      return [...new Set(sketchIds)].map((sketchId) => {
        const dayCount = sketchIds.filter((id) => id === sketchId).length;
        return { sketchId, dayCount, dayShare: dayCount / sketchIds.length };
      });
    })
    .filter(({ dayCount, dayShare }) => dayCount >= MIN_DAY_COUNT && dayShare >= MIN_DAY_SHARE)
    .sort((first, second) => second.dayShare - first.dayShare || second.dayCount - first.dayCount)
    .map(({ sketchId }) => sketchId);
}
