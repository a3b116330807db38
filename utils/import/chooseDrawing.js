import { toLibraryId } from "../sketch/library";
import { detectLanguages } from "../suggestion/detectLanguages";
import { isFestiveOrHazardSlug } from "../suggestion/drawingGroups";
import { rankDrawings } from "../suggestion/rankDrawings";
import { findBest } from "./findBest";
import { averageMoods, findLabelLanguage, getCustomLabel } from "./moodLabels";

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
// The drawing is shown beside the line, which comes from the start of the text.
const OPENING_LENGTH = 160;
const LANGUAGE_SAMPLE_DAY_COUNT = 100;
// Variety never brings in a drawing that fits much worse than the best.
const MIN_RELATIVE_SCORE = 0.6;
// A drawing regains its whole score over this many days.
const RECOVERY_DAY_COUNT = 14;

function takeOpening(text) {
  // Half of "carrots" would be "car".
  return text.length > OPENING_LENGTH
    ? text.slice(0, OPENING_LENGTH).replace(/\s\S{0,20}$/, "")
    : text;
}

/** Leaves out the details, whose column names would suggest the same drawing every day. */
function joinWords(records, shortenText = (text) => text) {
  const listParts = ({ line, title, text, activities, moodLabel }) => [
    line,
    title,
    shortenText(text),
    activities.join(", "),
    getCustomLabel(moodLabel)
  ];
  return records.flatMap(listParts).filter(Boolean).join("\n");
}

/** Returns the language for the days that are too short to show their own, such as activities. */
function detectDiaryLanguage(days, appLanguage) {
  const stride = Math.ceil(days.length / LANGUAGE_SAMPLE_DAY_COUNT);
  const records = days.filter((_, index) => index % stride === 0).map((day) => day.records[0]);
  const labels = records.map(({ moodLabel }) => moodLabel);
  return detectLanguages(
    joinWords(records, takeOpening),
    findLabelLanguage(labels, appLanguage)
  )[0];
}

function listCandidates(text, moods, language) {
  const isLowMood = moods.some((mood) => mood <= MAX_LOW_MOOD);
  const { candidates, isWeak, isPainful } = rankDrawings(text, language, { isLowMood });
  if (isPainful) return candidates.slice(0, 1);
  if (isWeak) {
    return (MOOD_SLUGS[averageMoods(moods)] ?? NEUTRAL_SLUGS).map((slug) => ({ slug, score: 1 }));
  }
  return candidates.filter(({ score }) => score >= candidates[0].score * MIN_RELATIVE_SCORE);
}

/**
 * Returns `chooseDrawing(records, moods)`, which gives the library sketch id for each of `days`,
 * called in date order. Among drawings that fit, it prefers the one that has been absent longest.
 */
export function createDrawingChooser(days, appLanguage) {
  const language = detectDiaryLanguage(days, appLanguage);
  const lastIndexesBySlug = new Map();
  let dayIndex = 0;

  function getAdjustedScore({ slug, score }) {
    const age = dayIndex - (lastIndexesBySlug.get(slug) ?? -Infinity);
    return score * Math.min(1, age / RECOVERY_DAY_COUNT);
  }

  function chooseSlug(records, moods) {
    const { slug } = findBest(
      listCandidates(joinWords(records, takeOpening), moods, language),
      getAdjustedScore
    );
    const hasUnreadText = records.some(({ text }) => text.length > OPENING_LENGTH);
    if (!hasUnreadText || !isFestiveOrHazardSlug(slug)) return slug;
    // Reading whole texts is most of an import's cost, so only a drawing that could hurt needs it.
    const { candidates, isPainful } = rankDrawings(joinWords(records), language);
    return isPainful ? candidates[0].slug : slug;
  }

  return function chooseDrawing(records, moods) {
    const slug = chooseSlug(records, moods);
    lastIndexesBySlug.set(slug, dayIndex);
    dayIndex += 1;
    return toLibraryId(slug);
  };
}
