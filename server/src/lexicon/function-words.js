function createWordSet(text) {
  return new Set(text.trim().split(/\s+/));
}

/** Words that negate the next content word. Apostrophes are removed, as in every token. */
export const NEGATIONS = createWordSet(`
  no not never without cant cannot couldnt didnt doesnt dont isnt wasnt wont wouldnt
`);

/** Words that separate the main subject, before them, from a secondary one. */
export const CONNECTORS = createWordSet(`
  about above across after along and around at before behind beside by during for from in inside
  into near of on onto or over through to under up down with
`);

/** Connectors that put the first subject on top of the second. */
export const SUPPORT_CONNECTORS = createWordSet("on onto");

/** Words that are never drawn as part of a phrase. */
export const STOP_WORDS = createWordSet(`
  a all am an another any are as be been being bit but can could did do does doing each even every
  had has have having he her here him his i id if im is it its ive just lot lots may me might more
  most much my off our out quite really she should so some still such than that the their them then
  there these they this those too us very was we were what when where which who why will would you
  your
`);

/** Generic words that are drawn only when a phrase has nothing more specific. */
export const GENERIC_WORDS = createWordSet(`
  afternoon again amazing ate awesome back bad beautiful best better big black blue bought brown
  came class come cool cute day days early eat eating evening favorite favourite feel feeling felt
  few finally finished first found four fresh full fun get getting go going good got gray great green
  grey half high homemade hot hour huge iced large last late lesson life little local long lovely made
  make making many met morning new next nice old one outside perfect pink play played playing pretty
  purple quick quiet red saw second see session short slow small special started stuff sweet take
  taking thing things three time tiny today tomorrow tonight took tried two visit visited visiting
  warm watch watched watching week weekend went white whole wild year yellow yesterday
  monday tuesday wednesday thursday friday saturday sunday
`);

export function isFunctionWord(word) {
  return STOP_WORDS.has(word) || CONNECTORS.has(word) || NEGATIONS.has(word);
}
