import { removeMatchedWords } from "./findMatches.js";
import { hasCue } from "./hasCue.js";
import { LEVEL_WEIGHTS } from "./languageIndex.js";
import { splitList } from "./tokenize.js";
import { CARE_FILLER_CLASS, END_CLASS, NUMBER_CLASS } from "./wordClasses.js";

const PLEASANT_SLUGS = splitList("smile laugh calm excited grateful friends");
const CELEBRATION_SLUGS = splitList("party balloons wedding");
const UPSET_SLUGS = splitList("sad lonely broken-heart crying angry argument");
const UNPLEASANT_SLUGS = [...UPSET_SLUGS, "anxious", "stressed"];
const RELATIVE_SLUGS = splitList("mother father grandparents family couple child boy");

const GRAMMATICAL_CLASSES = [CARE_FILLER_CLASS, END_CLASS, NUMBER_CLASS];
// A hiragana ending, a Latin particle, or the start of a word that is being typed.
const MINOR_TOKEN = /^(?:[ぁ-ゖー]|[a-z]{1,2})$/;
const MAX_UNEXPLAINED_SHARE_IF_PLEASANT = 1 / 3;
const UNSPACED_WORD_LENGTH = 2;

const isOccasionCue = ({ entry: { weights } }) =>
  CELEBRATION_SLUGS.some((slug) => weights?.[slug] >= LEVEL_WEIGHTS.related);

const isWritingCue = ({ entry: { weights } }) => weights?.writing > (weights?.letter ?? 0);

/** Counts the `words` that are in none of `matches` and are neither grammatical nor capitalized. */
function countUnexplainedTokens(words, matches, capitalizedTokens) {
  return removeMatchedWords(words, matches).filter(
    ({ text, readings }) =>
      !MINOR_TOKEN.test(text) &&
      !capitalizedTokens.has(text) &&
      !readings.some(({ form }) => GRAMMATICAL_CLASSES.includes(form))
  ).length;
}

/**
 * Returns a caution of careRules.js for each reason to doubt that a line is ordinary or pleasant.
 * `evidenceMatches` are its `doubt`, `pleasant` and `ordinary` terms.
 */
export function listEvidenceCautions(
  { words, cueMatches, evidenceMatches, capitalizedTokens, hasNegation },
  { hasSpaces, capitalizesNouns, toleratedTokenCount = 0 }
) {
  const hasTerm = (listName) => evidenceMatches.some(({ entry }) => entry.listName === listName);
  const isPleasant = hasTerm("pleasant") || hasCue(cueMatches, PLEASANT_SLUGS);
  const hasRelative = hasCue(cueMatches, RELATIVE_SLUGS);
  const hasAddressee = hasRelative || (!capitalizesNouns && capitalizedTokens.size > 0);
  const toleratedCount =
    toleratedTokenCount + (isPleasant ? words.length * MAX_UNEXPLAINED_SHARE_IF_PLEASANT : 0);
  const matches = [...cueMatches, ...evidenceMatches];
  const excessCount = countUnexplainedTokens(words, matches, capitalizedTokens) - toleratedCount;
  const hasUnexplainedPhrase = excessCount > (hasSpaces ? 1 : UNSPACED_WORD_LENGTH);
  const isDoubtful =
    hasUnexplainedPhrase || (!isPleasant && (hasNegation || hasCue(cueMatches, UPSET_SLUGS)));
  const minUnpleasantWeight = isPleasant ? LEVEL_WEIGHTS.related : LEVEL_WEIGHTS.weak;
  return [
    excessCount > 0 && "unexplainedWord",
    hasUnexplainedPhrase && "unexplainedPhrase",
    hasTerm("doubt") && !hasTerm("pleasant") && "doubt",
    // A birthday cues a cake and a gift, which the day may have lacked.
    isDoubtful && cueMatches.some(isOccasionCue) && "doubtfulOccasion",
    hasCue(cueMatches, UNPLEASANT_SLUGS, minUnpleasantWeight) && "unpleasant",
    // A relative who is not company may be the one who drinks.
    !isPleasant && hasRelative && "relative",
    // A letter that is written to nobody may be a suicide note.
    !isPleasant && !hasAddressee && cueMatches.some(isWritingCue) && "unaddressed"
  ].filter(Boolean);
}
