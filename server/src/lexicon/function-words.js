import { Role } from "./word-classes.js";

function createWordSet(text) {
  return new Set(text.trim().split(/\s+/));
}

/** Words that negate the next content word. Apostrophes are removed, as in every token. */
const NEGATIONS = createWordSet(`
  no not never without cant cannot couldnt didnt doesnt dont isnt wasnt wont wouldnt
`);

/** Words that separate the main subject, before them, from a secondary one. */
const CONNECTORS = createWordSet(`
  about above across after along and around at before behind beside by during for from in inside
  into near of on onto or over through to under up down with
`);

/** Connectors that put the first subject on top of the second. */
const STACKING_CONNECTORS = createWordSet("on onto");

/** Words that are never drawn as part of a phrase. */
const STOP_WORDS = createWordSet(`
  a all am an another any are as be been being bit but can could did do does doing each even every
  had has have having he her here him his i id if im is it its ive just lot lots may me might more
  most much my off our out quite really she should so some still such than that the their them then
  there these they this those too us very was we were what when where which who why will would you
  your damn damned effing fricking fuck fucked fuckin fucking goddamn xo xoxo xx xxx xxxx
`);

/** Generic words that are drawn only when a phrase has nothing more specific. */
export const GENERIC_WORDS = createWordSet(`
  afternoon again amazing appointment ate awesome back bad beautiful best better big black blue
  bought break brown built came case class club come cool cover cute day days done early eat
  eating evening favorite favourite feel feeling felt few finally finished first fixed found four
  fresh friday full fun get getting go going good got gray great green grey group half high holder
  homemade hot hour huge iced kit large last late lesson life little local long lost lovely made
  make maker making many match meet met missed monday morning myself new next nice night old one outside
  pad pair perfect piece pink planning play played playing practice pretty purple put quick quiet
  rack red saturday saw second see service session set short show slice slow small sorted special
  stand started stuff sunday sweet take taking thing things three thursday time tiny today
  tomorrow tonight took training tried trip tuesday two visit visited visiting warm watch watched
  watching wednesday week weekend went white whole wild year yellow yesterday
`);

/** Words that only quantify what follows "of": "a roll of stickers". */
const MEASURE_WORDS = createWordSet(`
  bag bar bottle bowl box bunch can cup glass jar loaf mug pack packet pile pint plate pot roll slice
  spool stack stick tin tub tube
`);

export function isFunctionWord(word) {
  return STOP_WORDS.has(word) || CONNECTORS.has(word) || NEGATIONS.has(word);
}

/** Returns the `Role` of `word` before `nextWord`, or undefined for a specific content word. */
export function getEnglishRole(word, nextWord) {
  if (NEGATIONS.has(word)) return Role.NEGATOR;
  if (STACKING_CONNECTORS.has(word)) return Role.STACKING_CONNECTOR;
  if (CONNECTORS.has(word)) return Role.CONNECTOR;
  if (STOP_WORDS.has(word) || (MEASURE_WORDS.has(word) && nextWord === "of")) return Role.STOP;
  return GENERIC_WORDS.has(word) ? Role.GENERIC : undefined;
}
