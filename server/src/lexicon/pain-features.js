import { foldAccents } from "./tokenize.js";

// The first six letters of a word stand for all its forms. Kana, Han and Hangul count singly.
const STEM_PATTERN = /\b[a-z]{1,6}|[\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Han}\p{sc=Hangul}]/gu;

function listSegmentFeatures({ english, targets, role, category, isKnown }) {
  const features = [
    english && `~${english}`,
    targets && `=${targets[0][0]}`,
    `@${role ?? category ?? (isKnown ? "known" : "unknown")}`
  ];
  return features.filter(Boolean).map((feature) => feature.replaceAll(" ", "_"));
}

/**
 * Returns the set of features that the pain model weighs: stems, pairs of adjacent stems, English
 * meanings (~), subjects (=), word classes (@) and the signs of `phrase` (#).
 *
 * @param {object} reading The result of `readWord`.
 * @param {object} phrase The result of `analyzePhrase`.
 */
export function listPainFeatures({ word, language, segments, isUnclear }, phrase) {
  const text = foldAccents(language.tokenize(word).join(" "));
  const stems = ["^", ...(text.match(STEM_PATTERN) ?? []), "$"];
  const signs = Object.entries({ ...phrase, isUnclear }).filter(([, value]) => value === true);
  return new Set([
    ...stems,
    ...stems.slice(1).map((stem, index) => `${stems[index]}_${stem}`),
    ...segments.flatMap(listSegmentFeatures),
    ...signs.map(([name]) => `#${name}`)
  ]);
}
