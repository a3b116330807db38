import { LEVEL_WEIGHTS } from "./languageIndex.js";

/** Tests whether one of `cueMatches` is not negated and has `minWeight` for one of `slugs`. */
export function hasCue(cueMatches, slugs, minWeight = LEVEL_WEIGHTS.related) {
  return cueMatches.some(
    ({ entry: { weights }, isNegated }) =>
      weights && !isNegated && slugs.some((slug) => weights[slug] >= minWeight)
  );
}
