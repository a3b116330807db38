import pLimit from "p-limit";
import { getMonth } from "../../utils/dates/dates";
import { entrySchema, settingsSchema, userSketchSchema } from "../../utils/diary/schemas";
import { getLibrarySketch, isLibraryId } from "../../utils/sketch/library";
import { readRoot, tryRemoveStaleKeys, writeNextGeneration } from "../keyValue/generations";
import { openJournaledStore } from "../keyValue/journaledStore";
import { draftSchema } from "./draftSchema";
import {
  changeMonthIndex,
  changeMonthRecords,
  changeSketchRecords,
  countReferenceChanges
} from "./entryChanges";
import { readInitialState } from "./initialState";
import { createRecordReader } from "./recordReader";
import { createKeys, decodeRecord, encodeRecord, toStoredEntry } from "./records";

const EMPTY_MONTH = { entries: [] };

/**
 * Opens the diary in `keyValueStore`. Rejects, without writing, if a read fails.
 *
 * Operations run one at a time in call order, and the state changes only after a write has been
 * committed. The state is `{ months, settings, deviceState, revision }`: `months` lists the months
 * that have entries, and `revision` increases whenever entries change.
 */
export async function openDiaryStore(keyValueStore) {
  const store = await openJournaledStore(keyValueStore);
  const root = await readRoot(store);
  const enqueue = pLimit(1);
  const listeners = new Set();
  const entryListeners = new Set();

  let { generation } = root;
  let keys = createKeys(generation);
  let reader = createRecordReader(store, keys);
  let state = { ...(await readInitialState(store, keys)), revision: 0 };

  await store.tryFlushJournal();
  if (root.hasStaleKeys) await tryRemoveStaleKeys(store, generation);

  function setState(changes) {
    state = { ...state, ...changes };
    listeners.forEach((listener) => listener());
  }

  async function readMonths(months, table = reader.months) {
    const records = await table.read(months.filter((month) => state.months.includes(month)));
    return new Map(months.map((month) => [month, records.get(month) ?? EMPTY_MONTH]));
  }

  async function readSketches(sketchIds, table = reader.sketches) {
    const records = await table.read(sketchIds.filter((id) => !isLibraryId(id)));
    return new Map(sketchIds.map((id) => [id, records.get(id)?.sketch ?? getLibrarySketch(id)]));
  }

  async function readEntries(dates) {
    const records = await readMonths(dates.map(getMonth));
    const entries = [...records.values()].flatMap((record) => record.entries);
    return entries.filter((entry) => dates.includes(entry.date));
  }

  /** Removes the entries on `removedDates` and adds `addedEntry`, if given, in one commit. */
  async function changeEntries(removedDates, addedEntry, addedSketch) {
    const references = countReferenceChanges(await readEntries(removedDates), addedEntry);
    const oldSketchRecords = await reader.sketches.read([...references.keys()]);
    const oldMonthRecords = await readMonths(removedDates.map(getMonth));
    const sketchRecords = changeSketchRecords(oldSketchRecords, references, addedSketch);
    const monthRecords = changeMonthRecords(oldMonthRecords, removedDates, addedEntry);
    const months = changeMonthIndex(state.months, monthRecords);
    const deviceState = { ...state.deviceState, isBackupPending: true };

    const records = [
      ...[...sketchRecords].map(([id, record]) => [keys.getSketchKey(id), record]),
      ...[...monthRecords].map(([month, record]) => [keys.getMonthKey(month), record]),
      [keys.deviceState, deviceState]
    ];
    if (months !== state.months) records.push([keys.index, { months }]);
    if (addedEntry) records.push([keys.draft, null]);
    await store.commit(records.map(([key, record]) => [key, record && encodeRecord(record)]));

    sketchRecords.forEach((record, id) => reader.sketches.cache.set(id, record));
    monthRecords.forEach((record, month) => reader.months.cache.set(month, record));
    setState({ months, deviceState, revision: state.revision + 1 });
    entryListeners.forEach((listener) => listener({ dates: [...new Set(removedDates)] }));
  }

  async function saveEntry({ date, text, sketch, originalDate, savedAt }) {
    const [originalEntry] = originalDate ? await readEntries([originalDate]) : [];
    const createdAt = originalEntry?.createdAt ?? savedAt;
    const entry = entrySchema.parse({
      date,
      text,
      sketchId: sketch.id,
      createdAt,
      updatedAt: savedAt
    });
    const userSketch = isLibraryId(sketch.id) ? null : userSketchSchema.parse(sketch);
    await changeEntries([date, originalDate ?? date], toStoredEntry(entry, sketch), userSketch);
  }

  async function updateState(getChanges) {
    const changes = getChanges(state);
    const settings = settingsSchema.parse({ ...state.settings, ...changes.settings });
    const deviceState = { ...state.deviceState, ...changes.deviceState };
    await store.commit([
      [keys.settings, encodeRecord(settings)],
      [keys.deviceState, encodeRecord(deviceState)]
    ]);
    setState({ settings, deviceState });
  }

  async function replaceDiary(contents, onProgress) {
    const months = await writeNextGeneration(store, generation, contents, onProgress);
    generation += 1;
    keys = createKeys(generation);
    reader = createRecordReader(store, keys);
    const { settings, deviceState } = contents;
    setState({ months, settings, deviceState, revision: state.revision + 1 });
    entryListeners.forEach((listener) => listener({ isDiaryReplaced: true }));
    return { isOldDiaryRemoved: await tryRemoveStaleKeys(store, generation) };
  }

  async function exportMonth(month) {
    const uncachedReader = createRecordReader(store, keys);
    const record = (await readMonths([month], uncachedReader.months)).get(month);
    const sketchIds = record.entries.map((entry) => entry.sketchId);
    return { ...record, sketches: await readSketches(sketchIds, uncachedReader.sketches) };
  }

  return {
    getState: () => state,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** Calls `listener` with `{ dates }` or `{ isDiaryReplaced: true }` after entries change. */
    subscribeToEntries(listener) {
      entryListeners.add(listener);
      return () => entryListeners.delete(listener);
    },

    /** Resolves to a Map from each month to `{ entries, damagedValue }`. */
    readMonths: (months) => enqueue(readMonths, months),

    /** Resolves to the entries that exist on `dates`. */
    readEntries: (dates) => enqueue(readEntries, dates),

    /** Resolves to a Map from each id to its Sketch, or to null if the sketch is unreadable. */
    readSketches: (sketchIds) => enqueue(readSketches, sketchIds),

    /** Reads a month and its sketches from the disk, bypassing the caches. */
    exportMonth: (month) => enqueue(exportMonth, month),

    /** Saves onto `date` and clears the draft. `originalDate` is the date of the edited entry. */
    saveEntry: (input) => enqueue(saveEntry, input),

    deleteEntry: (date) => enqueue(changeEntries, [date]),

    /** Merges `getChanges(state)`, a partial `{ settings, deviceState }`, into the stored state. */
    updateState: (getChanges) => enqueue(updateState, getChanges),

    updateSettings: (settings) => enqueue(updateState, () => ({ settings })),

    /** Atomically replaces everything with `{ entries, sketches, settings, deviceState }`. */
    replaceDiary: (contents, onProgress) => enqueue(replaceDiary, contents, onProgress),

    readDraft: () =>
      enqueue(async () => decodeRecord((await store.read([keys.draft]))[0], draftSchema)),

    /** Stores `draft`, or removes the stored draft if `draft` is null. */
    writeDraft: (draft) => enqueue(() => store.write([[keys.draft, draft && encodeRecord(draft)]]))
  };
}
