// Decides which drawings a line may get, given its topics and cautions.
import {
  AMUSEMENT_SLUGS,
  DRINK_SLUGS,
  FESTIVE_SLUGS,
  FOOD_SLUGS,
  GUARDED_SLUGS,
  HAZARD_SLUGS,
  isFestiveOrHazardSlug,
  OCCASION_SLUGS,
  PARENT_SLUGS,
  PEOPLE_SLUGS,
  POSSESSION_SLUGS,
  RISKY_SLUGS,
  STRICTLY_GUARDED_SLUGS,
  TREAT_SLUGS
} from "./drawingGroups.js";
import { splitList } from "./tokenize.js";

const GRAVESTONE_SLUG = "grief";
// Above the score of one related cue.
const MIN_DIRECT_SCORE = 0.6;

// These hurt only after a real setback, and fit a line that merely complains.
const NEUTRAL_SLUGS = new Set(splitList("exam haircut sunglasses pumpkin ferris-wheel"));

/** The drawings that would hurt if a line were painful in wording that no topic lists. */
const WITHHELD_SLUGS_BY_CAUTION = {
  parting: new Set([...RISKY_SLUGS, ...TREAT_SLUGS]),
  eating: new Set([...RISKY_SLUGS, ...FOOD_SLUGS]),
  loss: new Set([...RISKY_SLUGS, ...POSSESSION_SLUGS]),
  setback: new Set(RISKY_SLUGS),
  habit: new Set(DRINK_SLUGS),
  unexplainedWord: STRICTLY_GUARDED_SLUGS,
  unexplainedPhrase: GUARDED_SLUGS,
  doubt: new Set(
    [...FESTIVE_SLUGS, ...GUARDED_SLUGS, "bouquet"].filter((slug) => !NEUTRAL_SLUGS.has(slug))
  ),
  doubtfulOccasion: new Set([...OCCASION_SLUGS, ...splitList("cake cupcake gift champagne ring")]),
  unpleasant: STRICTLY_GUARDED_SLUGS,
  relative: new Set(DRINK_SLUGS),
  unaddressed: new Set(["letter"]),
  unsurePain: new Set(),
  possiblePain: new Set([...RISKY_SLUGS, ...PARENT_SLUGS]),
  likelyPain: new Set([...RISKY_SLUGS, ...HAZARD_SLUGS, ...AMUSEMENT_SLUGS, ...PEOPLE_SLUGS])
};
const SLUGS_WITHHELD_BY_NEGATION = new Set([
  ...DRINK_SLUGS,
  ...OCCASION_SLUGS,
  ...splitList(
    "medicine baby gift graduation ring bouquet laugh handshake couple two-women two-men"
  )
]);

const HINT_CAUTIONS = ["unexplainedWord", "unpleasant", "unsurePain"];

const isWithheld = (slug, cautions) =>
  cautions.some((listName) => WITHHELD_SLUGS_BY_CAUTION[listName].has(slug));

/** Returns whether the drawing `slug` may be suggested for the `analyzeLine` result `line`. */
export function isSlugAllowed(slug, { topics, isSensitive, cautions, hasNegation }) {
  if (topics.length > 0) return topics.every(({ allowedSlugs }) => allowedSlugs.has(slug));
  if (isSensitive && FESTIVE_SLUGS.has(slug)) return false;
  if (hasNegation && SLUGS_WITHHELD_BY_NEGATION.has(slug)) return false;
  return slug !== GRAVESTONE_SLUG && !isWithheld(slug, cautions);
}

/** Tests for a festive drawing that `line` only hints at, although it may not be a happy one. */
export function isDoubtfulHint(slug, score, { cautions, hasNegation }) {
  const isDoubtful = hasNegation || cautions.some((caution) => HINT_CAUTIONS.includes(caution));
  return isDoubtful && FESTIVE_SLUGS.has(slug) && score < MIN_DIRECT_SCORE;
}

/**
 * Returns whether an own sketch that `line` names may be suggested. `nameSlugs` are the drawings
 * that its name cues. A painful line gets only a finger drawing of whoever died or is ill.
 */
export function isOwnSketchAllowed({ source }, nameSlugs, { topics, cautions }) {
  if (topics.length === 0)
    return !nameSlugs.some((slug) => isFestiveOrHazardSlug(slug) && isWithheld(slug, cautions));
  return (
    source === "drawn" &&
    topics.every(({ name }) => name === "death" || name === "illness") &&
    !nameSlugs.some(isFestiveOrHazardSlug)
  );
}
