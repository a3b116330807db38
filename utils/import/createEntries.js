import { toDiaryContents } from "../backup/planMerge";
import { detectLanguages } from "../suggestion/detectLanguages";
import { normalizeEntryText } from "../text/entryText";
import { createDrawingChooser } from "./chooseDrawing";
import { listMoodNames } from "./composeWords";
import { averageMoods, findLabelLanguage, getCustomLabel, toMoodKey } from "./moodLabels";

const SAMPLE_DAY_COUNT = 100;
const SAMPLE_LENGTH = 200;

// Without the details, whose column names would suggest the same drawing every day.
function getDrawableText(records) {
  const listTexts = ({ line, title, text, activities, moodLabel }) => [
    line,
    title,
    text,
    activities.join(", "),
    getCustomLabel(moodLabel)
  ];
  return records.flatMap(listTexts).filter(Boolean).join("\n");
}

/** Returns the language for the days that are too short to show their own, such as activities. */
function detectDiaryLanguage(days, appLanguage) {
  const stride = Math.ceil(days.length / SAMPLE_DAY_COUNT);
  const records = days.filter((_, index) => index % stride === 0).map((day) => day.records[0]);
  const sample = records
    .map((record) => getDrawableText([record]).slice(0, SAMPLE_LENGTH))
    .join("\n");
  const labelLanguage = findLabelLanguage(
    records.map(({ moodLabel }) => moodLabel),
    appLanguage
  );
  return detectLanguages(sample, labelLanguage)[0];
}

/** Resolves to `{ entries, sketches }` for `days`. `moodsByKey` maps the unknown mood labels. */
export async function createEntries(days, moodsByKey, environment, scheduler) {
  const { language, importedAt, createId, getFallbackLine } = environment;
  const chooseDrawing = createDrawingChooser(detectDiaryLanguage(days, language));

  function createSketch(drawing) {
    return {
      id: createId(),
      source: "drawn",
      label: "",
      ...drawing,
      fills: [],
      createdAt: importedAt
    };
  }

  function createDay({ date, records, text, note }) {
    const moods = records.flatMap(
      (record) => record.mood ?? moodsByKey.get(toMoodKey(record.moodLabel)) ?? []
    );
    const mood = averageMoods(moods);
    const drawing = records.find((record) => record.drawing)?.drawing;
    const sketch = drawing ? createSketch(drawing) : null;
    const entry = {
      date,
      text: text || normalizeEntryText(listMoodNames(records)) || getFallbackLine(mood),
      sketchId:
        sketch?.id ??
        records[0].sketchId ??
        chooseDrawing({ text: getDrawableText(records), moods }),
      mood,
      note,
      createdAt: importedAt,
      updatedAt: importedAt
    };
    return { entry, sketch };
  }

  return toDiaryContents(await scheduler.mapItems(days, createDay));
}
