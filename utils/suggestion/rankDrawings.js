import { analyzeLine } from "./analyzeLine.js";
import { isDoubtfulHint, isSlugAllowed } from "./careRules.js";
import { appendGentleCandidates, listQuietCandidates } from "./careTopics.js";
import { findCompletions } from "./findCompletions.js";
import { addScore, scoreMatches } from "./scoreMatches.js";

const COMPLETION_SCORE = 0.35;
// Drawings that score less than this share of the best score are omitted.
const MIN_RELATIVE_SCORE = 0.18;
// Between the score of weak cues and that of one related cue.
const MIN_STRONG_SCORE = 0.45;

/** Returns `{ slug, score }` candidates for the `analyzeLine` result `line`, best first. */
export function listCandidates(line, completedSlugs = []) {
  const scoresBySlug = scoreMatches(line.cueMatches);
  scoresBySlug.forEach((score, slug) => {
    if (isDoubtfulHint(slug, score, line)) scoresBySlug.delete(slug);
  });
  for (const slug of completedSlugs) addScore(scoresBySlug, slug, COMPLETION_SCORE);
  const candidates = [];
  scoresBySlug.forEach((score, slug) => {
    if (isSlugAllowed(slug, line)) candidates.push({ slug, score });
  });
  candidates.sort((first, second) => second.score - first.score);
  if (line.isPainful) return listQuietCandidates(line.topics[0], candidates);
  const fittingCandidates = candidates.filter(
    ({ score }) => score >= MIN_RELATIVE_SCORE * candidates[0].score
  );
  const isLikelyPainful = line.cautions.includes("likelyPain");
  return isLikelyPainful ? appendGentleCandidates(fittingCandidates) : fittingCandidates;
}

/**
 * Returns `{ candidates, isWeak, isPainful }` for the finished text `text`. The candidates of a
 * painful text are quiet drawings only. `isLowMood` removes the festive ones from any text.
 */
export function rankDrawings(text, appLanguage, { isLowMood = false } = {}) {
  const line = analyzeLine(text, appLanguage);
  const candidates = listCandidates(isLowMood ? { ...line, isSensitive: true } : line);
  const isWeak = !candidates.some(({ score }) => score >= MIN_STRONG_SCORE);
  return { candidates, isWeak, isPainful: line.isPainful };
}

/** Returns the slugs that fit `text`, best first. Its last word may be incomplete. */
export function suggestSlugs(text, appLanguage) {
  const line = analyzeLine(text, appLanguage);
  return listCandidates(line, findCompletions(text, line)).map(({ slug }) => slug);
}
