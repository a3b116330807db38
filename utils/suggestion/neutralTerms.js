import { splitList } from "./tokenize.js";

/**
 * Terms that suggest nothing. Each hides a cue or a negation that it contains or resembles:
 * "as well" is not about health, and "can't stop laughing" is not a negated "laughing".
 */
export const NEUTRAL_TERMS = splitList(`
  a_bit a_couple a_couple_of at_all call_it_a_day couple_day couple_hour
  couple_of couple_week good_thing ill_be ill_do ill_get ill_go ill_have ill_just ill_never ill_see
  ill_try in_a_row in_fact in_order kind_of make_sure never_be_more
  never_be_so never_be_this never_feel_more never_feel_so no_doubt no_matter no_wonder not_be_more
  not_get_enough not_help not_just not_only not_stop of_course on_the_other_hand pretty_much
  run_out sort_of to_date turn_in up_to_date
`);

/** Frequent complete words that also start a name or a tag, so they are never completed. */
export const COMPLETE_WORDS = new Set(
  splitList(`
    after again all and any are back been big bit but can come day did down end even ever few first
    for four full get got had hand has have her here high him his hour how just last let life like
    long look lot made man may men more much new not now off old one open our out over own per put
    real red saw see set she side sit some soon star still such ten than that the them then there
    thing this three till time too top two under use very was way well went were what when who will
    with yes yet you
  `)
);
