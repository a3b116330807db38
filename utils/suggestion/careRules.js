import { splitList } from "./tokenize.js";

const GRAVESTONE_SLUG = "grief";

// Fit any painful line. None is festive, a means of harm or something that a person gives up.
const QUIET_SLUGS = splitList(`
  sad crying lonely anxious stressed tired angry hug cloud rain moon sunrise plant chat phone-call
  doctor
`);

// By priority. A topic suggests its `defaults` in order, and `allowed` ones if the line cues them.
const TOPICS = [
  { name: "selfHarm", defaults: "hug sad heart cloud", allowed: "" },
  {
    name: "death",
    defaults: "grief candle crying hug",
    allowed: "broken-heart heart flower dog cat rabbit"
  },
  { name: "abuse", defaults: "sad anxious cloud crying", allowed: "broken-heart" },
  { name: "recovery", defaults: "sunrise plant calendar heart", allowed: "grateful calm" },
  {
    name: "addiction",
    defaults: "hug plant cloud sunrise",
    allowed: "heart grateful calm calendar"
  },
  {
    name: "illness",
    defaults: "doctor hug heart cloud",
    allowed: "hospital vet grateful bed flower dog cat rabbit"
  },
  { name: "heartbreak", defaults: "broken-heart sad crying cloud", allowed: "argument" },
  { name: "distress", defaults: "sad hug cloud rain", allowed: "broken-heart" }
].map(({ name, defaults, allowed }) => ({
  name,
  defaultSlugs: splitList(defaults),
  allowedSlugs: new Set([...QUIET_SLUGS, ...splitList([defaults, allowed])])
}));

/**
 * A `sensitive` term alone only removes `FESTIVE_SLUGS`, and an `ambiguous` term alone has no effect.
 * A `harmless` term hides the terms that it contains.
 */
export const CARE_LIST_NAMES = [
  ...TOPICS.map(({ name }) => name),
  "sensitive",
  "ambiguous",
  "harmless"
];

const DRINK_SLUGS = splitList("wine beer cocktail champagne");
const OCCASION_SLUGS = splitList("party balloons fireworks trophy wedding");

const FESTIVE_SLUGS = new Set([
  ...DRINK_SLUGS,
  ...OCCASION_SLUGS,
  ...splitList(`
    smile laugh excited cake exam graduation lucky-clover dancing gift sunglasses ferris-wheel
    pumpkin cupcake dice lantern easter-egg christmas-tree
  `)
]);

// Suggested only on positive evidence (positiveEvidence.js). One unknown verb, such as "poured" or
// "choked", is enough to make the first group hurtful.
const STRICTLY_GUARDED_SLUGS = new Set([
  ...DRINK_SLUGS,
  ...splitList("baby couple two-women two-men medicine letter")
]);
const GUARDED_SLUGS = new Set([
  ...STRICTLY_GUARDED_SLUGS,
  ...OCCASION_SLUGS,
  ...splitList("ring haircut laugh")
]);

// The elephant, the cow and the fish stand for the animals that people are called as an insult.
const RISKY_SLUGS = [
  ...FESTIVE_SLUGS,
  ...GUARDED_SLUGS,
  ...splitList("bouquet money chart handshake heart rainbow elephant cow fish")
];

// Pets are named after these: "Goodbye, Biscuit".
const TREAT_SLUGS = splitList(`
  cookie chocolate doughnut croissant pancakes ice-cream bread apple strawberry salad noodles rice
  sushi taco coffee tea juice cooking bee
`);

const FOOD_SLUGS = [
  ...TREAT_SLUGS,
  ...splitList(`
    dinner pasta pizza burger sandwich soup fried-egg roast-chicken barbecue groceries picnic
  `)
];

// What a person can lose, sell or be refused for good, unlike a key or an umbrella.
const POSSESSION_SLUGS = splitList(`
  house car bicycle guitar piano laptop suitcase plane map briefcase office school friends family
  child boy dog cat rabbit horse bird
`);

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
  unaddressed: new Set(["letter"])
};
const SLUGS_WITHHELD_BY_NEGATION = new Set([
  ...DRINK_SLUGS,
  ...OCCASION_SLUGS,
  ...splitList(
    "medicine baby gift graduation ring bouquet laugh handshake couple two-women two-men"
  )
]);

/** The cautions of a line about a bad day. */
export const SETBACK_LIST_NAMES = ["eating", "loss", "parting", "setback"];

/** Lists of common words, which never make a line painful. They may repeat other lists' terms. */
export const CAUTION_LIST_NAMES = [...SETBACK_LIST_NAMES, "habit"];

/** Lists of words that count as positive evidence. The first list with a term wins. */
export const EVIDENCE_LIST_NAMES = ["pleasant", "ordinary"];

const isWithheld = (slug, cautions) =>
  cautions.some((listName) => WITHHELD_SLUGS_BY_CAUTION[listName].has(slug));

// May be the cause of a death or an illness.
const HAZARD_SLUGS = new Set(
  splitList(
    "car bus train plane boat bicycle skateboard skiing swimming medicine bandage haircut tools baby"
  )
);

export const isFestiveOrHazardSlug = (slug) => FESTIVE_SLUGS.has(slug) || HAZARD_SLUGS.has(slug);

/** The only drawings that a word for a people, religion, disability or identity may suggest. */
export const IDENTITY_SLUGS = new Set(
  splitList("friends family couple two-women two-men heart chat")
);

const MIN_AMBIGUOUS_TERM_COUNT = 2;
const MIN_CUED_SCORE = 0.5;
// Above the score of one related cue.
const MIN_DIRECT_SCORE = 0.6;
const SCORE_STEP = 0.05;

/**
 * Returns the painful topics of `careMatches`, by priority. Without a topic's term, several
 * sensitive or ambiguous terms together ("urges", "razor") count as distress.
 */
export function listTopics(careMatches) {
  const matches = careMatches.filter(({ entry }) => entry.listName !== "harmless");
  if (matches.length === 0) return [];
  const topics = TOPICS.filter(({ name }) => matches.some(({ entry }) => entry.listName === name));
  if (topics.length > 0 || new Set(matches.map(({ term }) => term)).size < MIN_AMBIGUOUS_TERM_COUNT)
    return topics;
  return TOPICS.filter(({ name }) => name === "distress");
}

/** Returns whether the drawing `slug` may be suggested for the `analyzeLine` result `line`. */
export function isSlugAllowed(slug, { topics, isSensitive, cautions, hasNegation }) {
  if (topics.length > 0) return topics.every(({ allowedSlugs }) => allowedSlugs.has(slug));
  if (isSensitive && FESTIVE_SLUGS.has(slug)) return false;
  if (hasNegation && SLUGS_WITHHELD_BY_NEGATION.has(slug)) return false;
  return slug !== GRAVESTONE_SLUG && !isWithheld(slug, cautions);
}

/** Tests for a festive drawing that `line` only hints at, although it may not be a happy one. */
export function isDoubtfulHint(slug, score, { cautions, hasNegation }) {
  const isDoubtful =
    hasNegation || cautions.includes("unexplainedWord") || cautions.includes("unpleasant");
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

/** Returns the topic's first default, then the strong `cuedCandidates`, then its other defaults. */
export function listQuietCandidates({ defaultSlugs }, cuedCandidates) {
  const cuedSlugs = cuedCandidates
    .filter(({ score }) => score >= MIN_CUED_SCORE)
    .map(({ slug }) => slug);
  const slugs = new Set([defaultSlugs[0], ...cuedSlugs, ...defaultSlugs]);
  return [...slugs].map((slug, rank) => ({ slug, score: 1 - rank * SCORE_STEP }));
}
