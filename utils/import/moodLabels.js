import { LANGUAGES } from "../../constants/languages";
import { MOODS } from "../../constants/pencils";
import { foldText } from "../text/foldText";
import { findBest } from "./findBest";

// Each scale lists the labels of moods 1 to 5. "|" separates alternatives.
const STANDARD_SCALES = {
  en: ["awful", "bad|low", "meh|okay", "good", "rad|great"],
  es: ["horrible|fatal", "mal", "meh|regular", "bien", "increíble|genial"],
  pt: ["horrível|péssimo", "mal", "mais ou menos", "bem", "radiante|ótimo"],
  fr: ["horrible", "mauvais", "mouais|bof", "bien", "super"],
  de: ["lausig", "schlecht", "ok", "gut", "super"],
  it: ["malissimo", "male", "così così", "bene", "alla grande"],
  pl: ["okropnie", "źle", "tak sobie", "dobrze", "wspaniale"],
  ja: ["最低|最悪", "悪い", "普通|まあまあ", "良い", "最高"],
  ko: ["끔찍함|최악", "나쁨", "그럭저럭|보통", "좋음", "완전 좋음|최고"],
  zh: ["超烂|糟透了", "不爽|不好", "还行|一般", "开心|好", "狂喜|超棒"]
};

// For these the user is asked, with the answer preselected.
const LIKELY_SCALES = [
  [
    "terrible|very bad|miserable|depressed",
    "sad|down|angry|anxious|stressed|sick",
    "neutral|average|normal|fine|so-so|tired|bored",
    "happy|calm|content|relaxed",
    "amazing|awesome|excellent|very good|excited"
  ],
  ["😭|😢|😫", "🙁|😞|😔|😕", "😐|😑|😶", "🙂|😊", "😀|😃|😄|😁|😆|🤩"]
];

export const toMoodKey = (label) => foldText(label).trim().replace(/\.$/, "");

function indexScales(scales) {
  const listPairs = (labels, index) =>
    labels.split("|").map((label) => [toMoodKey(label), MOODS[index]]);
  return new Map(scales.flatMap((scale) => scale.flatMap(listPairs)));
}

const standardMoods = indexScales(Object.values(STANDARD_SCALES));
const likelyMoods = indexScales(LIKELY_SCALES);

/** Returns the mood of a default label, such as Daylio's "rad", or null. */
export const findStandardMood = (label) => standardMoods.get(toMoodKey(label)) ?? null;

/** Returns the app language whose default labels are most of `labels`; on a tie, `appLanguage`. */
export function findLabelLanguage(labels, appLanguage) {
  const keys = labels.map(toMoodKey);
  return findBest([appLanguage, ...LANGUAGES], (language) => {
    const moodsByKey = indexScales([STANDARD_SCALES[language]]);
    return keys.filter((key) => moodsByKey.has(key)).length;
  });
}

export const toMood = (value) => (MOODS.includes(Number(value)) ? Number(value) : null);

/** Returns the number in a label such as "7" or "3,5", or null. */
export const parseScore = (label) =>
  /^-?\d+([.,]\d+)?$/.test(label) ? Number(label.replace(",", ".")) : null;

export const isWordLabel = (label) => label !== "" && parseScore(label) === null;

/** Returns `label` if it is the diarist's own word, and "" for a default label or a score. */
export const getCustomLabel = (label) =>
  isWordLabel(label) && !findStandardMood(label) ? label : "";

/** Returns the rounded mean of the moods that are not null, or null. */
export function averageMoods(moods) {
  const knownMoods = moods.filter(Boolean);
  if (knownMoods.length === 0) return null;
  return Math.round(knownMoods.reduce((sum, mood) => sum + mood) / knownMoods.length);
}

/** Returns a function that maps a score to a mood, on the usual scale that holds `scores`. */
function createScoreMapper(scores) {
  const lowestScore = Math.min(1, ...scores);
  const highestScore = Math.max(...scores.map(Math.abs));
  const [start, end] =
    lowestScore < 0
      ? [-highestScore, highestScore]
      : [lowestScore, [5, 10, 100].find((limit) => highestScore <= limit) ?? highestScore];
  return (score) => MOODS[Math.round(((score - start) / (end - start)) * (MOODS.length - 1))];
}

/**
 * Returns `{ key, label, count, mood }` for each label in `records` that has no mood. `mood` is a
 * proposal or null. Scores come highest first, and words most frequent first.
 */
export function listUnknownLabels(records) {
  const itemsByKey = new Map();
  for (const { moodLabel: label } of records.filter((record) => record.moodLabel && !record.mood)) {
    const key = toMoodKey(label);
    if (!itemsByKey.has(key))
      itemsByKey.set(key, { key, label, count: 0, score: parseScore(label) });
    itemsByKey.get(key).count += 1;
  }
  const items = [...itemsByKey.values()];
  const mapScore = createScoreMapper(items.flatMap(({ score }) => score ?? []));
  return items
    .sort((first, second) => second.score - first.score || second.count - first.count)
    .map(({ score, ...item }) => ({
      ...item,
      mood: score === null ? (likelyMoods.get(item.key) ?? null) : mapScore(score)
    }));
}
