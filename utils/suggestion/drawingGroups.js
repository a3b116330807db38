// Library drawings, grouped by how they can hurt. careRules.js decides when each group is withheld.
import { splitList } from "./tokenize.js";

export const DRINK_SLUGS = splitList("wine beer cocktail champagne");
export const OCCASION_SLUGS = splitList("party balloons fireworks trophy wedding");

export const FESTIVE_SLUGS = new Set([
  ...DRINK_SLUGS,
  ...OCCASION_SLUGS,
  ...splitList(`
    smile laugh excited cake exam graduation lucky-clover dancing gift sunglasses ferris-wheel
    pumpkin cupcake dice lantern easter-egg christmas-tree
  `)
]);

// Suggested only on positive evidence (positiveEvidence.js). One unknown verb, such as "poured" or
// "choked", is enough to make the first group hurtful.
export const STRICTLY_GUARDED_SLUGS = new Set([
  ...DRINK_SLUGS,
  ...splitList("baby couple two-women two-men medicine letter")
]);
export const GUARDED_SLUGS = new Set([
  ...STRICTLY_GUARDED_SLUGS,
  ...OCCASION_SLUGS,
  ...splitList("ring haircut laugh")
]);

// The elephant, the cow and the fish stand for the animals that people are called as an insult.
export const RISKY_SLUGS = [
  ...FESTIVE_SLUGS,
  ...GUARDED_SLUGS,
  ...splitList("bouquet money chart handshake heart rainbow elephant cow fish")
];

// Pets are named after these: "Goodbye, Biscuit".
export const TREAT_SLUGS = splitList(`
  cookie chocolate doughnut croissant pancakes ice-cream bread apple strawberry salad noodles rice
  sushi taco coffee tea juice cooking bee
`);

export const FOOD_SLUGS = [
  ...TREAT_SLUGS,
  ...splitList(`
    dinner pasta pizza burger sandwich soup fried-egg roast-chicken barbecue groceries picnic
  `)
];

// What a person can lose, sell or be refused for good, unlike a key or an umbrella.
export const POSSESSION_SLUGS = splitList(`
  house car bicycle guitar piano laptop suitcase plane map briefcase office school friends family
  child boy dog cat rabbit horse bird
`);

// These read as a joke beside a painful line that cues them by accident: "special game".
export const AMUSEMENT_SLUGS = splitList(`
  video-game football basketball tennis golf baseball gym cinema television theatre microphone
  beach picnic barbecue snowman snail duck bee shopping-bag knitting fishing
`);

// The person whom a painful line names may be the one who caused the pain.
export const PARENT_SLUGS = splitList("mother father");
export const PEOPLE_SLUGS = [
  ...PARENT_SLUGS,
  ...splitList("grandparents family friends child boy")
];

// May be the cause of a death or an illness.
export const HAZARD_SLUGS = new Set(
  splitList(
    "car bus train plane boat bicycle skateboard skiing swimming medicine bandage haircut tools baby"
  )
);

export const isFestiveOrHazardSlug = (slug) => FESTIVE_SLUGS.has(slug) || HAZARD_SLUGS.has(slug);

/** The only drawings that a word for a people, religion, disability or identity may suggest. */
export const IDENTITY_SLUGS = new Set(
  splitList("friends family couple two-women two-men heart chat")
);
