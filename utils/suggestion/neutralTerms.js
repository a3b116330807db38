import { splitList } from "./tokenize.js";

// Each hides a cue or a negation that it contains: "a couple of days" is not about a couple, and
// "can't stop laughing" does not negate "laughing".
const NEUTRAL_PHRASES = `
  a_bit a_couple_day a_couple_hour a_couple_month a_couple_of a_couple_week as_soon_as big_deal
  by_accident call_it_a_day couple_day couple_hour couple_month couple_of couple_week deal_with
  due_to full_time grow_up ill_be ill_do ill_get ill_go ill_have ill_just ill_never ill_see ill_try
  in_a_row in_order in_public kind_of last_night last_week little_bit never_be_more never_be_so
  never_be_this never_feel_more never_feel_so never_feel_this never_thought no_doubt no_matter
  no_wonder not_be_more not_get_enough not_help not_just not_only not_stop of_course part_time
  pretty_much run_out show_up sort_of stand_up_for take_place this_morning to_date up_to_date
  work_out_that
`;

// Words that would otherwise be read as an inflection or a misspelling of a cue.
const NEUTRAL_WORDS = `
  armed bearing bit boost brain brighten commanded concession creep creeps distress earlier framing
  greed haunting hopping kidding latest pairs pointing quite satin shooting slamming sounded stated
  stronger timing tried tries venom
`;

/** Terms that suggest nothing. */
export const NEUTRAL_TERMS = splitList(NEUTRAL_PHRASES + NEUTRAL_WORDS);

/** Frequent words that are also the start of a word in a name or a tag. They are not completed. */
export const COMPLETE_WORDS = new Set(
  splitList(`
    act after again age all and any are ass back been big but came can clear close come count cover
    day did doing don down end even ever eye eyes face far fast few first five for four from front
    full get got had hand hands hang happen happened has have head hear her here high him his hour
    how just land last lay leave left less let lie life like live lives living long look lot made
    main make man may men mind mine mood more much need new not now off old one open our out over
    own part past per pick power public put real red rid sat saw see self set she show side sit some
    soon stand start stay staying step still stop such tell ten than that the them then there thing
    this three till time too top two under use very war was way week well went were what when white
    who will with year years yes yet you
  `)
);
