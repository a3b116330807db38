import pLimit from "p-limit";
import { putDays, replaceDiary } from "./bulkOperations";
import { openConnection } from "./connection";
import { deleteEntry, saveEntry, undoChange } from "./dayOperations";
import {
  listDamagedIds,
  readEntries,
  readFullDays,
  readFullMonth,
  readNotes,
  readSketches,
  readThumbnails
} from "./dayReads";
import { isDamagedMonth } from "./monthRecord";
import { acceptLostDays, readDraft, updateState, writeDraft } from "./stateOperations";

function addListener(listeners, listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/**
 * Opens the diary in `keyValueStore`, after migrating it with `migrationOptions` (see runMigrations)
 * if its format is older. Rejects if a read or the migration fails.
 *
 * Operations run one at a time in call order, and the state changes only after a write has been
 * committed. Besides `settings` and `deviceState`, the state has:
 *
 * - `months`: the months that have entries
 * - `dayCount`: the number of stored days
 * - `yearCounts`: see summary.js
 * - `hasLostDays`: whether days have disappeared without leaving a damaged month
 * - `hasDamage`: whether a read has found a damaged month, sketch or note
 * - `revision`: a number that increases whenever entries change
 */
export async function openDiaryStore(keyValueStore, migrationOptions) {
  const enqueue = pLimit(1);
  const stateListeners = new Set();
  const entryListeners = new Set();

  function notifyListeners(entryChange) {
    stateListeners.forEach((listener) => listener());
    if (entryChange) entryListeners.forEach((listener) => listener(entryChange));
  }

  const connection = await openConnection(keyValueStore, {
    ...migrationOptions,
    onChange: notifyListeners
  });
  // The reader is looked up when the read starts, because a new generation replaces it.
  const enqueueRead = (readRecords, ids) => enqueue(() => readRecords(connection.reader, ids));

  const enqueueCheckedRead = (readRecords, isDamaged) =>
    enqueue(async () => {
      const result = await readRecords();
      if (!connection.state.hasDamage && isDamaged(result))
        connection.setState({ hasDamage: true });
      return result;
    });

  return {
    /** True if storage held no diary at all when it was opened. */
    isNew: connection.isNew,

    getState: () => connection.state,

    subscribe: (listener) => addListener(stateListeners, listener),

    /**
     * Calls `listener` after entries change, with `{ isDiaryReplaced: true }` or with the changed
     * `dates`, the `sketchIds` that were newly stored, and the flags `changesDateList`,
     * `changesNotes`, `changesOwnSketches` and `changesSketchNames`.
     */
    subscribeToEntries: (listener) => addListener(entryListeners, listener),

    /** Resolves to a Map from each month to its record. The entries have no `note`. */
    readMonths: (months) =>
      enqueueCheckedRead(
        () => connection.reader.readMonths(months),
        (records) => [...records.values()].some(isDamagedMonth)
      ),

    /** Resolves to the entries that exist on `dates`, without their notes. */
    readEntries: (dates) => enqueueRead(readEntries, dates),

    /** Resolves to a Map from each id to its Sketch, or to null if the sketch is unreadable. */
    readSketches: (sketchIds) => enqueueRead(readSketches, sketchIds),

    /** Like readSketches for a list of `{ sketchId, date }`, but user sketches are thumbnails. */
    readThumbnails: (uses) => enqueueRead(readThumbnails, uses),

    /** Resolves to a Map from date to note, for those of `entries` that have a readable note. */
    readNotes: (entries) => enqueueRead(readNotes, entries),

    /** Resolves to `{ entry, sketch }` for each of `entries`, with its note and its whole sketch. */
    readFullDays: (entries) =>
      enqueueCheckedRead(
        () => readFullDays(connection.reader, entries),
        (days) => days.flatMap(listDamagedIds).length > 0
      ),

    /** Resolves to `{ days, damagedIds }` for an export. It reads the disk, not the cache. */
    readFullMonth: (month) =>
      enqueueCheckedRead(
        () => readFullMonth(connection.createReader(), month),
        ({ damagedIds }) => damagedIds.length > 0
      ),

    /** Resolves to `{ sketchId, label }` for each named finger drawing, last named first. */
    readSketchNames: () => enqueue(() => connection.reader.readSketchNames()),

    readDraft: () => enqueue(readDraft, connection),

    /** Stores `draft`, or removes the stored draft if `draft` is null. */
    writeDraft: (draft) => enqueue(writeDraft, connection, draft),

    /**
     * Saves `{ date, text, mood, sketch, originalDate, savedAt }` and removes the draft. An edit
     * passes the entry's `originalDate`, and keeps its note. Resolves to a change.
     */
    saveEntry: (input) => enqueue(saveEntry, connection, input),

    /** Removes the entry on `date` and a draft of that day. Resolves to a change. */
    deleteEntry: (date) => enqueue(deleteEntry, connection, date),

    /** Reverts `change`. Resolves to false, without writing, if its days have changed since. */
    undoChange: (change) => enqueue(undoChange, connection, change),

    /**
     * Atomically adds or replaces the days in `{ entries, sketches }`. The options are `onProgress`,
     * `signal`, `getChanges` as for updateState, and `repairsDamage` if the days come from a copy
     * of this diary.
     */
    putDays: (contents, options) => enqueue(putDays, connection, contents, options),

    /**
     * Atomically replaces everything with `{ entries, sketches, settings, deviceState }`. The
     * options are `onProgress` and `signal`. Resolves to `{ isOldDiaryRemoved }`.
     */
    replaceDiary: (contents, options) => enqueue(replaceDiary, connection, contents, options),

    /**
     * Merges `getChanges(state)`, a partial `{ settings, deviceState }`, into the stored state. With
     * the option `isBestEffort`, the change applies in memory even if it cannot be written.
     */
    updateState: (getChanges, options) => enqueue(updateState, connection, getChanges, options),

    updateSettings: (settings) => enqueue(updateState, connection, () => ({ settings })),

    /** Clears `hasDamage`, after a read of every month has found none. */
    clearDamageFlag: () => connection.setState({ hasDamage: false }),

    /** Clears `hasLostDays`. */
    acceptLostDays: () => enqueue(acceptLostDays, connection)
  };
}
