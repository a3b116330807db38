import { DEFAULT_DEVICE_STATE } from "../../storage/diary/deviceState";
import { openDiaryStore } from "../../storage/diary/diaryStore";
import { DEFAULT_SETTINGS } from "../../utils/diary/schemas";
import { createFakeKeyValueStore } from "./fakeKeyValueStore";

export const SAVED_AT = "2026-01-01T20:00:00.000Z";

export function createEntry(date, text = `Line of ${date}`, sketchId = "lib:cloud") {
  return { date, text, sketchId, mood: null, note: null, createdAt: SAVED_AT, updatedAt: SAVED_AT };
}

export function createDrawnSketch(id, label = "") {
  const points = [
    [0.1, 0.1],
    [0.5, 0.8],
    [0.9, 0.1]
  ];
  const strokes = [{ points, width: 0.015, color: "graphite" }];
  return { id, source: "drawn", label, strokes, svgPath: null, fills: [], createdAt: SAVED_AT };
}

export function createGeneratedSketch(id, label = "seagull") {
  const svgPath = "M0.1 0.5 L0.3 0.3 L0.5 0.5 L0.7 0.3 L0.9 0.5";
  return { id, source: "generated", label, strokes: null, svgPath, fills: [], createdAt: SAVED_AT };
}

/** Stores a diary in `keyValueStore`, as an earlier run of the app would have. */
export async function seedDiary(keyValueStore, { entries = [], sketches = [], settings } = {}) {
  const diary = await openDiaryStore(keyValueStore);
  await diary.replaceDiary({
    entries,
    sketches,
    settings: { ...DEFAULT_SETTINGS, ...settings },
    deviceState: DEFAULT_DEVICE_STATE
  });
}

/** Resolves to every `{ entry, sketch }` of `diary`, oldest first, with notes and strokes. */
async function readAllDays(diary) {
  const months = await Promise.all(diary.getState().months.map(diary.readFullMonth));
  return months.flatMap((month) => month.days);
}

/** Reads what a restart would find, without changing `keyValueStore`. */
export async function readStoredDiary({ values }) {
  const diary = await openDiaryStore(createFakeKeyValueStore({ values: new Map(values) }));
  const sketchKeys = [...values.keys()].filter((key) => key.includes(":sketch:"));
  return {
    entries: (await readAllDays(diary)).map((day) => day.entry),
    sketches: sketchKeys.map((key) => JSON.parse(values.get(key)).sketch),
    settings: diary.getState().settings,
    draft: await diary.readDraft()
  };
}
