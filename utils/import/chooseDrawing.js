import { toLibraryId } from "../sketch/library";
import { rankDrawings } from "../suggestion/rankDrawings";
import { findBest } from "./findBest";
import { averageMoods } from "./moodLabels";

// The library's faces for each mood. None adds a cause, as "angry" or "ill" would.
const MOOD_SLUGS = {
  1: ["crying"],
  2: ["sad"],
  3: ["calm"],
  4: ["smile"],
  5: ["laugh", "excited"]
};
// These claim nothing about a day.
const NEUTRAL_SLUGS = ["writing", "plant", "cloud", "tree", "moon", "bird"];
const MAX_LOW_MOOD = 2;
// Variety never brings in a drawing that fits much worse than the best.
const MIN_RELATIVE_SCORE = 0.6;
// A drawing regains its whole score over this many days.
const RECOVERY_DAY_COUNT = 14;

function listCandidates({ text, moods }, language) {
  const isLowMood = moods.some((mood) => mood <= MAX_LOW_MOOD);
  const { candidates, isWeak, isPainful } = rankDrawings(text, language, { isLowMood });
  if (isPainful) return candidates.slice(0, 1);
  if (isWeak)
    return (MOOD_SLUGS[averageMoods(moods)] ?? NEUTRAL_SLUGS).map((slug) => ({ slug, score: 1 }));
  return candidates.filter(({ score }) => score >= candidates[0].score * MIN_RELATIVE_SCORE);
}

/**
 * Returns a function that gives the library sketch id for each `{ text, moods }`, called
 * in date order. Among drawings that fit, it prefers the one that has been absent for longest.
 */
export function createDrawingChooser(diaryLanguage) {
  const lastIndexesBySlug = new Map();
  let dayIndex = 0;

  function getAdjustedScore({ slug, score }) {
    const age = dayIndex - (lastIndexesBySlug.get(slug) ?? -Infinity);
    return score * Math.min(1, age / RECOVERY_DAY_COUNT);
  }

  return (day) => {
    const candidates = listCandidates(day, diaryLanguage);
    const { slug } = findBest(candidates, getAdjustedScore);
    lastIndexesBySlug.set(slug, dayIndex);
    dayIndex += 1;
    return toLibraryId(slug);
  };
}
