import { toDiaryContents } from "../backup/planMerge";
import { normalizeEntryText } from "../text/entryText";
import { createDrawingChooser } from "./chooseDrawing";
import { listMoodNames } from "./composeWords";
import { averageMoods, toMoodKey } from "./moodLabels";

/** Resolves to `{ entries, sketches }` for `days`. `moodsByKey` maps the unknown mood labels. */
export async function createEntries(days, moodsByKey, environment, scheduler) {
  const { language, importedAt, createId, getFallbackLine } = environment;
  const chooseDrawing = createDrawingChooser(days, language);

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
      sketchId: sketch?.id ?? records[0].sketchId ?? chooseDrawing(records, moods),
      mood,
      note,
      createdAt: importedAt,
      updatedAt: importedAt
    };
    return { entry, sketch };
  }

  return toDiaryContents(await scheduler.mapItems(days, createDay));
}
