// The reference model of the diary, `{ days, settings, draft }`, and the operations on it.
// An operation has `apply(model)`, which returns the next model, and `run(storage, model)`.
import { createSummary } from "../../../storage/diary/summary";
import { DEFAULT_SETTINGS } from "../../../utils/diary/schemas";
import { SAVED_AT } from "../../support/diaryFixtures";
import { readDays, saveDay } from "./storageHarness";

export const EMPTY_MODEL = { days: [], settings: DEFAULT_SETTINGS, draft: null };

const EDITED_AT = "2026-06-01T08:00:00.000Z";

const findDay = (model, date) => model.days.find((day) => day.date === date);
const listDates = (days) => days.map((day) => day.date);
const omitDates = (days, dates) => days.filter((day) => !dates.includes(day.date));
const sortDays = (days) => [...days].sort((first, second) => first.date.localeCompare(second.date));
const hasUserSketch = (day) => day.sketch.source !== "library";
const listUserSketches = (days) => [
  ...new Set(days.filter(hasUserSketch).map((day) => day.sketch))
];
const describeDays = (days) => days.map(({ date, sketch, note }) => `${date} ${sketch.id} ${note}`);

export function createDay(date, sketch, overrides) {
  const content = { text: `Line of ${date}`, mood: null, note: null, ...overrides };
  return { date, ...content, sketch, createdAt: SAVED_AT, updatedAt: SAVED_AT };
}

/** Returns `{ entries, sketches }`. Days with the same Sketch object share it. */
function toContents(days) {
  const entries = days.map(({ sketch, ...day }) => ({ ...day, sketchId: sketch.id }));
  return { entries, sketches: listUserSketches(days) };
}

/** Saves a new entry, which replaces any entry on `date`. */
export const createSave = (date, sketch) => ({
  toString: () => `save(${date}, ${sketch.id})`,
  run: ({ diary }) => saveDay(diary, date, { text: "Saved", mood: 4, sketch }),
  apply: (model) => ({
    ...model,
    days: sortDays([
      ...omitDates(model.days, [date]),
      createDay(date, sketch, { text: "Saved", mood: 4 })
    ]),
    draft: null
  })
});

/** Edits the entry on `originalDate`, if any, and moves it to `date`. Null keeps its sketch. */
export function createEdit(originalDate, date, newSketch = null) {
  function getEditedDay(model) {
    const day = findDay(model, originalDate);
    const changes = { date, text: "Edited", updatedAt: EDITED_AT };
    return day && { ...day, ...changes, sketch: newSketch ?? day.sketch };
  }

  return {
    toString: () => `edit(${originalDate}, ${date}, ${newSketch?.id})`,
    async run({ diary }, model) {
      const day = getEditedDay(model);
      if (!day) return null;
      const { text, mood, sketch } = day;
      return saveDay(diary, date, { text, mood, sketch, originalDate, savedAt: EDITED_AT });
    },
    apply(model) {
      const day = getEditedDay(model);
      if (!day) return model;
      const days = sortDays([...omitDates(model.days, [originalDate, date]), day]);
      return { ...model, days, draft: null };
    }
  };
}

export const createDelete = (date) => ({
  toString: () => `delete(${date})`,
  run: ({ diary }) => diary.deleteEntry(date),
  apply: (model) => ({ ...model, days: omitDates(model.days, [date]) })
});

/** Runs a save, an edit or a delete, and then undoes it. A draft that it removed stays removed. */
export const createUndo = (operation) => ({
  toString: () => `undo(${operation})`,
  async run(storage, model) {
    const change = await operation.run(storage, model);
    if (change) await storage.diary.undoChange(change);
  },
  apply: (model) => ({ ...operation.apply(model), days: model.days }),
  applyWhenRejected: operation.apply
});

export const createSettingsChange = (changes) => ({
  toString: () => `updateSettings(${JSON.stringify(changes)})`,
  run: ({ diary }) => diary.updateSettings(changes),
  apply: (model) => ({ ...model, settings: { ...model.settings, ...changes } })
});

export const createDraftWrite = (draft) => ({
  toString: () => `writeDraft(${JSON.stringify(draft)})`,
  run: ({ diary }) => diary.writeDraft(draft),
  apply: (model) => ({ ...model, draft }),
  // A draft is one key, written without the journal, so nothing undoes a false failure.
  applyWhenRejected: (model) => ({ ...model, draft })
});

export const createPut = (days) => ({
  toString: () => `putDays(${describeDays(days)})`,
  run: ({ diary }) => diary.putDays(toContents(days)),
  apply: (model) => ({
    ...model,
    days: sortDays([...omitDates(model.days, listDates(days)), ...days])
  })
});

export function createReplace(days) {
  const settings = { ...DEFAULT_SETTINGS, reminderTime: "07:30" };
  return {
    toString: () => `replaceDiary(${describeDays(days)})`,
    run: ({ diary }) => diary.replaceDiary({ ...toContents(days), settings }),
    apply: () => ({ days: sortDays(days), settings, draft: null })
  };
}

/** Returns the models that may follow `model`, given whether `operation` resolved. */
export function listAllowedModels(operation, model, isResolved) {
  if (isResolved) return [operation.apply(model)];
  return operation.applyWhenRejected ? [model, operation.applyWhenRejected(model)] : [model];
}

/** Reads the model from the store, and checks the store's summary against it. */
export async function readModel({ diary }) {
  const { settings, dayCount, hasLostDays, yearCounts } = diary.getState();
  const days = await readDays(diary);
  expect({ dayCount, hasLostDays }).toEqual({ dayCount: days.length, hasLostDays: false });
  expect(yearCounts.join()).toBe(createSummary(days).yearCounts.join());
  return { days, settings, draft: await diary.readDraft() };
}

/** Expects storage to hold the records that `model` needs and no others, not even a journal. */
export function expectExactRecords({ keyValueStore: { values } }, { days, draft }) {
  const { generation = 0 } = JSON.parse(values.get("pencilday:root") ?? "{}");
  const listNames = ([key, value]) =>
    key.includes(`:${generation}:notes:`)
      ? Object.keys(JSON.parse(value).notes).map((date) => `note:${date}`)
      : key.replace(`pencilday:${generation}:`, "");
  const stateNames = ["pencilday:root", "index", "summary", "settings", "device-state"];
  const sketches = listUserSketches(days);
  const hasNames = sketches.some(({ source, label }) => source === "drawn" && label !== "");

  expect(new Set([...stateNames, ...[...values].flatMap(listNames)])).toEqual(
    new Set([
      ...stateNames,
      ...(draft ? ["draft"] : []),
      ...(hasNames ? ["sketch-names"] : []),
      ...days.map((day) => `month:${day.date.slice(0, 7)}`),
      ...days.filter(hasUserSketch).map((day) => `thumbnails:${day.date.slice(0, 7)}`),
      ...days.filter((day) => day.note !== null).map((day) => `note:${day.date}`),
      ...sketches.map((sketch) => `sketch:${sketch.id}`)
    ])
  );
}
