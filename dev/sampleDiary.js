import { shiftDate, toInstant } from "../utils/dates/dates";
import { hashText } from "../utils/sketch/random";
// Rows of [sketchId, text, mood, season]. A row without a season suits the whole year.
import sampleLines from "./sampleLines.json";
import sampleNotes from "./sampleNotes.json";
import sampleSketches from "./sampleSketches.json";

const DAY_COUNT = 800;
const CANDIDATE_COUNT = 7;
const SEASONS = ["winter", "spring", "summer", "autumn"];

// The screenshot scenes open these days, given by their age in days.
const SKETCH_IDS_BY_AGE = {
  1: "lib:umbrella",
  2: "lib:croissant",
  3: "sample-robin",
  5: "lib:mountain",
  6: "sample-biscuit",
  365: "lib:cake"
};

const HOLIDAY_LINES = {
  "01-01": ["lib:fireworks", "Saw the new year in from the bridge", 5],
  "05-14": ["lib:balloons", "My birthday, and everyone remembered", 5],
  "10-31": ["lib:pumpkin", "Eleven small ghosts at the door", 4],
  "12-25": ["lib:christmas-tree", "Paper hats and too many potatoes", 5]
};

const isSkippedDay = (age) =>
  age === 4 || (age > 6 && age % 365 !== 0 && hashText(`skip ${age}`) % 14 === 0);
const getSeason = (date) => SEASONS[Math.floor((Number(date.slice(5, 7)) % 12) / 3)];

/** Two slow waves and a little noise, so that moods come in runs. */
function getMood(age) {
  const noise = (hashText(`mood ${age}`) % 100) / 100 - 0.5;
  const level = 3.65 + 0.85 * Math.sin(age / 17 + 0.4) + 0.65 * Math.sin(age / 3.7) + 1.7 * noise;
  return level < 2.15 ? 1 : Math.min(5, Math.round(level));
}

/** Returns one of the suitable rows whose sketches have gone unused the longest. */
function chooseLine(date, age, lastAgesBySketchId) {
  if (age in SKETCH_IDS_BY_AGE) {
    return sampleLines.find(([sketchId]) => sketchId === SKETCH_IDS_BY_AGE[age]);
  }
  const dayMood = getMood(age);
  const daySeason = getSeason(date);
  const getLastAge = ([sketchId]) => lastAgesBySketchId.get(sketchId) ?? -hashText(sketchId);
  const candidates = sampleLines
    .filter(([, , mood, season = daySeason]) => mood === dayMood && season === daySeason)
    .sort((first, second) => getLastAge(first) - getLastAge(second));
  return HOLIDAY_LINES[date.slice(5)] ?? candidates[hashText(date) % CANDIDATE_COUNT];
}

/** Returns `{ entries, sketches }` for about two years up to the day before `today`. */
export function createSampleDiary(today) {
  const entries = [];
  const lastAgesBySketchId = new Map();
  for (let age = 1; age <= DAY_COUNT; age += 1) {
    if (isSkippedDay(age)) continue;
    const date = shiftDate(today, { days: -age });
    const [sketchId, text, mood] = chooseLine(date, age, lastAgesBySketchId);
    const savedAt = toInstant(date, "21:10").toISOString();
    lastAgesBySketchId.set(sketchId, age);
    entries.unshift({
      date,
      text,
      sketchId,
      mood: age % 19 === 10 ? null : mood,
      note: sampleNotes[text] ?? null,
      createdAt: savedAt,
      updatedAt: savedAt
    });
  }

  const sketches = sampleSketches
    .filter((sketch) => lastAgesBySketchId.has(sketch.id))
    .map((sketch) => ({ ...sketch, createdAt: entries[0].createdAt }));
  return { entries, sketches };
}
