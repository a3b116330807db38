import { memoizeByReference } from "../common/memoizeByReference.js";
import { splitList } from "./tokenize.js";

// Drawings that fit many lines rank below the subject of the line.
const GENERIC_SLUG_FACTORS = {
  smile: 0.7,
  briefcase: 0.85,
  child: 0.85,
  boy: 0.85,
  couple: 0.85,
  family: 0.85,
  father: 0.85,
  friends: 0.85,
  mother: 0.85,
  dinner: 0.9,
  heart: 0.85,
  house: 0.85,
  calendar: 0.8,
  checklist: 0.9
};

// What a negated cue suggests instead. Other drawings stay, at a lower score, because a line such
// as "didn't go to the gym" is still about the gym.
const NEGATED_SLUGS = {
  smile: "sad",
  laugh: "bored",
  calm: "stressed",
  excited: "bored",
  grateful: "sad",
  heart: "sad",
  trophy: "sad",
  "lucky-clover": "sad",
  surprised: "bored",
  bored: "smile",
  confused: "calm",
  tired: "smile",
  anxious: "calm",
  stressed: "calm",
  angry: "calm",
  sad: "calm",
  lonely: "friends",
  ill: "smile",
  // A drink that was not taken may have been given up.
  wine: "tea",
  beer: "tea",
  cocktail: "tea",
  champagne: "tea"
};

// A negated cue does not suggest these at all, because their absence may hurt: "no cake".
const OMITTED_SLUGS_IF_NEGATED = new Set(
  splitList(
    "dinner cake cupcake christmas-tree money chart dancing crying couple two-women two-men"
  )
);

const NEGATED_FACTOR = 0.6;
// The opposite of a weak cue means nothing: "not free" does not imply sadness.
const MIN_NEGATED_WEIGHT = 0.5;
// Applied per rank among the drawings of one term, so that one word does not fill the top four.
const ALTERNATIVE_FACTOR = 0.8;
// Share of the lower score that is added when two terms suggest the same drawing.
const REPEAT_FACTOR = 0.3;

/** Adds `score` to the entry for `slug` in the map `scoresBySlug`. */
export function addScore(scoresBySlug, slug, score) {
  const previousScore = scoresBySlug.get(slug) ?? 0;
  scoresBySlug.set(
    slug,
    Math.max(previousScore, score) + REPEAT_FACTOR * Math.min(previousScore, score)
  );
}

/** Returns the `[slug, weight]` pairs of a cue table entry's `weights`, highest weight first. */
export const listCues = memoizeByReference((weights) =>
  Object.entries(weights).sort(([, firstWeight], [, secondWeight]) => secondWeight - firstWeight)
);

/** Returns a map from slug to score for the `cueMatches` of `analyzeLine`. */
export function scoreMatches(cueMatches) {
  const scoresBySlug = new Map();
  for (const { entry, isNegated, confidence } of cueMatches) {
    if (!entry.weights) continue;
    const matchFactor = confidence * (isNegated ? NEGATED_FACTOR : 1);
    listCues(entry.weights)
      .filter(([, weight]) => weight > (isNegated ? MIN_NEGATED_WEIGHT : 0))
      .filter(([cuedSlug]) => !(isNegated && OMITTED_SLUGS_IF_NEGATED.has(cuedSlug)))
      .forEach(([cuedSlug, weight], rank) => {
        const slug = isNegated ? (NEGATED_SLUGS[cuedSlug] ?? cuedSlug) : cuedSlug;
        const slugFactor = GENERIC_SLUG_FACTORS[slug] ?? 1;
        addScore(
          scoresBySlug,
          slug,
          weight * matchFactor * slugFactor * ALTERNATIVE_FACTOR ** rank
        );
      });
  }
  return scoresBySlug;
}
