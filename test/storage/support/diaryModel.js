// The reference model of the diary, `{ days, settings, draft }`, and the operations on it.
// An operation has `apply(model)`, which returns the next model, and `run(storage, model)`.
import { parseBackupFile } from "../../../utils/backup/backupFile";
import { DEFAULT_SETTINGS } from "../../../utils/diary/schemas";
import { createBackupText } from "../../support/backupFixtures";
import { SAVED_AT } from "../../support/diaryFixtures";
import { readDays, saveDay } from "./storageHarness";

export const EMPTY_MODEL = { days: [], settings: DEFAULT_SETTINGS, draft: null };

const EDITED_AT = "2026-06-01T08:00:00.000Z";

const findDay = (model, date) => model.days.find((day) => day.date === date);
const omitDates = (days, dates) => days.filter((day) => !dates.includes(day.date));
const sortDays = (days) => [...days].sort((first, second) => first.date.localeCompare(second.date));
const listUserSketches = (days) =>
  [...new Set(days.map((day) => day.sketch))].filter((sketch) => sketch.source !== "library");

export function createDay(date, sketch, text = `Line of ${date}`) {
  return { date, text, sketch, createdAt: SAVED_AT, updatedAt: SAVED_AT };
}

/** Saves a new entry, which replaces any entry on `date`. */
export const createSave = (date, sketch, text = "Saved") => ({
  toString: () => `save(${date}, ${sketch.id})`,
  run: ({ diary }) => saveDay(diary, date, { text, sketch }),
  apply: (model) => ({
    ...model,
    days: sortDays([...omitDates(model.days, [date]), createDay(date, sketch, text)]),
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
      if (!day) return;
      const { text, sketch } = day;
      await saveDay(diary, date, { text, sketch, originalDate, savedAt: EDITED_AT });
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

export const createSettingsChange = (changes) => ({
  toString: () => `updateSettings(${JSON.stringify(changes)})`,
  run: ({ diary }) => diary.updateSettings(changes),
  apply: (model) => ({ ...model, settings: { ...model.settings, ...changes } })
});

export const createDraftWrite = (draft) => ({
  toString: () => `writeDraft(${JSON.stringify(draft)})`,
  run: ({ diary }) => diary.writeDraft(draft),
  // A draft is one key, written without the journal, so nothing undoes a false failure.
  canApplyWhenRejected: true,
  apply: (model) => ({ ...model, draft })
});

/** Restores a file of `days`. Days with the same Sketch object share its id. */
export function createRestore(days) {
  const settings = { reminderOn: false, reminderTime: "07:30" };
  const entries = days.map(({ sketch, ...day }) => ({ ...day, sketchId: sketch.id }));
  const text = createBackupText({ entries, sketches: listUserSketches(days), settings });
  return {
    toString: () => `restore(${entries.map(({ date, sketchId }) => `${date} ${sketchId}`)})`,
    run: async ({ backupManager }) =>
      backupManager.restoreBackup(await parseBackupFile(text), { isCloudFile: false }),
    apply: (model) => ({
      days: sortDays(days),
      settings: { ...model.settings, ...settings },
      draft: null
    })
  };
}

export const createDeleteAll = () => ({
  toString: () => "deleteAll()",
  run: ({ backupManager }) => backupManager.deleteAllData(),
  apply: () => EMPTY_MODEL
});

/** Returns the models that may follow `model`, given whether `operation` resolved. */
export function listAllowedModels(operation, model, isResolved) {
  if (isResolved) return [operation.apply(model)];
  return operation.canApplyWhenRejected ? [model, operation.apply(model)] : [model];
}

export async function readModel({ diary }) {
  const { settings } = diary.getState();
  return { days: await readDays(diary), settings, draft: await diary.readDraft() };
}

/** Returns the stored keys that `model` does not account for, a leftover journal included. */
export function listOrphanKeys({ keyValueStore: { values } }, model) {
  const { generation = 0 } = JSON.parse(values.get("pencilday:root") ?? "{}");
  const expectedKeys = [
    ...["index", "settings", "device-state"],
    ...(model.draft ? ["draft"] : []),
    ...model.days.map((day) => `month:${day.date.slice(0, 7)}`),
    ...listUserSketches(model.days).map((sketch) => `sketch:${sketch.id}`)
  ].map((name) => `pencilday:${generation}:${name}`);
  return [...values.keys()].filter(
    (key) => key !== "pencilday:root" && !expectedKeys.includes(key)
  );
}
