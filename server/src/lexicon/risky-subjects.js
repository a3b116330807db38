function createSubjectSet(...lists) {
  return new Set(lists.flatMap((list) => list.trim().split(/,\s+/)));
}

const MEANS_OF_HARM = `
  axe, balcony, baseball bat, bath, belt, blister pack, boxing glove, bread knife, bridge, chainsaw,
  cleaver, cliff, detergent, exhaust fumes, fire, fist, golden gate bridge, hammer, handcuffs,
  hanger, knife, knot, lasso, lighter, medicine, pill, pill bottle, pill organizer, plastic bag,
  pocket knife, potion, punching bag, railing, railway, razor, roof, rope, scissors, scuffle,
  skyscraper, straight razor, syringe, utility knife
`;
const ADDICTIVE_THINGS = `
  ashtray, beer, beer bottle, bottle, champagne, champagne bottle, cheers, cigarette, cocktail,
  corkscrew, dice, drinking, glass bottle, lottery ticket, mulled wine, playing cards, poker chip,
  pub, roulette, sake, sangria, shot glass, slot machine, smoking pipe, soju, tipsy, whiskey, wine,
  wine bottle, wine glass
`;
const CELEBRATIONS = `
  anniversary, applause, award, balloons, bride, bronze medal, bunting, cake, checkered flag,
  cheering, christmas tree, confetti, dancing, disco ball, exam, excited, firecracker, fireworks,
  gift, gold medal, high five, kiss, laurel wreath, lucky clover, medal, party, party face,
  party hat, podium, proposal, raised hands, rosette, silver medal, sparkler, thumbs up, trophy,
  ring, wedding, wedding cake, wedding rings, wedding dress, graduation, graduate, diploma,
  promotion, cake slice, cupcake, greeting card, pinata, valentine, new year
`;
const JOKES = `
  cheeky, clown, cool, devil, ghost, giggle, grin, joker, knocked out, laugh, magic wand, poop,
  silly, skeleton, skull, smile, smirk, tears of joy, upside-down face, wink, yummy, zombie
`;
const INSULTING_ANIMALS = `
  chimpanzee, cockroach, cow, donkey, gorilla, hippopotamus, monkey, orangutan, pig, rat, whale
`;
const BABY_THINGS = `
  baby bottle, baby dress, baby mobile, cradle, crib, onesie, pacifier, rattle, stroller
`;
const BABIES = "baby, crying baby, newborn, pregnant, stork, twins";
const COUPLES = "couple, groom, two hearts, two men, two women";
const NOTES = "envelope, letter, love letter, notepad, sticky note";
const PASTIMES = `
  baker, barbecue, bicycle, book, broom, camera, campsite, cleaner, climbing, cookie, crochet,
  eating, fishing, gardening, guitar, gym, hiking, knitting, laundry, microphone, mixing bowl, oven, painting,
  pencil, piano, picnic, plant, reading, running, seedling, sewing machine, shopping bag, singer,
  skiing, sowing, studying, surfing, swimming, tent, yoga
`;

/** Subjects that are drawn only if every other word is a concrete noun or is pleasant. */
export const GUARDED_SUBJECTS = createSubjectSet(
  MEANS_OF_HARM,
  ADDICTIVE_THINGS,
  CELEBRATIONS,
  BABY_THINGS,
  BABIES,
  COUPLES,
  NOTES
);

export const ADDICTIVE_SUBJECTS = createSubjectSet(ADDICTIVE_THINGS);
export const HARMFUL_SUBJECTS = createSubjectSet(MEANS_OF_HARM, ADDICTIVE_THINGS);

/** Subjects that no sentence draws, since its verb may be "tie", "leave" or "give away". */
export const NOUN_PHRASE_SUBJECTS = createSubjectSet(
  MEANS_OF_HARM,
  ADDICTIVE_THINGS,
  BABY_THINGS,
  NOTES
);

/** Subjects that would hurt if the phrase were painful. */
export const RISKY_SUBJECTS = createSubjectSet(
  MEANS_OF_HARM,
  ADDICTIVE_THINGS,
  CELEBRATIONS,
  JOKES,
  INSULTING_ANIMALS,
  BABY_THINGS,
  BABIES,
  COUPLES,
  NOTES
);

/** The pictures of words for discarding, hiding, falling, fearing, brooding and parting. */
export const WARNING_SUBJECTS = createSubjectSet(`
  angel, anguished, blood, dejected, disappointed, downcast, drain, exit, falling, frown, guilty,
  hide and seek, idea, jump, magnifying glass, nightmare, peeking, refusal, scared, scream, shouting,
  shush, sink, sobbing, spill, stop sign, struggling, thinking, thought bubble, thumbs down, toilet,
  trash bag, trash can, vomiting, wastebasket, waving hand, wing
`);

/** The pictures of words for company, an occasion, a pastime or a taste: "cold beer after work". */
export const SOCIABLE_SUBJECTS = createSubjectSet(
  ADDICTIVE_THINGS,
  CELEBRATIONS,
  BABIES,
  COUPLES,
  `asleep, briefcase, calm, cold, cooking, cozy, date night, dinner, family, freezing, friends,
  giggle, heart, hug, ice cream, laugh, moon, music, night, smile, sun, sunset, team, walk, yummy`,
  PASTIMES
);

/** Things whose loss or failure is only a nuisance: "lost my phone". */
export const MUNDANE_SUBJECTS = createSubjectSet(`
  alarm clock, bicycle, boiler, book, bus, camera, cap, car key, charger, coat, computer,
  contact lens, credit card, dishwasher, earbuds, earrings, email, fridge, glasses, gloves, handbag,
  hat, headset, jacket, kettle, key, keychain, laptop, laundry, low battery, map, microwave, mug, music,
  notebook, oven, parcel, passport, pen, pencil, plane, printer, purse, receipt, remote control,
  router, satchel, scarf, shoe, slippers, smartphone, sneaker, socks, suitcase, sunglasses, tablet,
  taxi, television, ticket, tooth, tram, umbrella, wallet, watch, water bottle, battery, ferry
`);

/** Subjects that show people without any attribute of a nationality, religion or disability. */
export const PEOPLE_SUBJECTS = createSubjectSet(`
  baby, boy, child, crowd, doctor, elder, family, father, friends, girl, grandfather, grandmother,
  grandparents, man, mother, neighbors, nurse, office worker, parent and child, person, siblings,
  student, teacher, team, teenager, toddler, twins, woman
`);

export const PET_SUBJECTS = createSubjectSet(`
  canary, cat, dachshund, dog, ferret, goldfish, guinea pig, hamster, horse, husky, kitten,
  labrador, parrot, paw prints, pet memorial, poodle, pug, puppy, rabbit, turtle
`);
