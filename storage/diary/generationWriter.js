import * as v from "valibot";
import { splitIntoBatches } from "../../utils/common/batches";
import { memoizeByReference } from "../../utils/common/memoizeByReference";
import { getMonth } from "../../utils/dates/dates";
import { groupByMonth } from "../../utils/diary/groupByMonth";
import { entrySchema, userSketchSchema } from "../../utils/diary/schemas";
import { encodeRecords } from "../keyValue/encoding";
import { getKeyGeneration, listStoredIds } from "../keyValue/keys";
import { readAvailableValues } from "../keyValue/readAvailableValues";
import { UnreadableValueError } from "../keyValue/storageErrors";
import { planDayChanges } from "./changes/planDayChanges";
import { getThumbnail, readSketches } from "./dayReads";
import { isDamagedMonth } from "./monthRecord";
import { createRecordReader } from "./recordReader";

const BATCH_SIZE = 12;

// Many entries can share one sketch.
const parseSketch = memoizeByReference((sketch) => v.parse(userSketchSchema, sketch));

const hasSameJson = (first, second) =>
  first === second || JSON.stringify(first) === JSON.stringify(second);

/**
 * Fills the generation under `keys`, which is not current yet and so needs no journal.
 * `initialMonths` is the index of the records that copyValues will copy. `reportSteps` is a progress
 * tracker, which gets one step for each copied key and each written day.
 */
export function createGenerationWriter(store, keys, initialMonths, reportSteps) {
  let months = initialMonths;
  const reader = createRecordReader(store, keys, () => months);
  const uncopiedKeys = [];

  /** A sketch never changes under its id, so different content gets an id of its own. */
  function resolveIdConflict(sketch, storedSketch) {
    if (!storedSketch || hasSameJson(storedSketch, sketch)) return sketch;
    return { ...sketch, id: `${getKeyGeneration(keys.prefix)}-${sketch.id.slice(-56)}` };
  }

  /** Validates the days of one month. The slow work is here, so that it can yield after each day. */
  async function prepareDays(entries, sketchesById) {
    const sketchIds = entries.map((entry) => entry.sketchId);
    const storedSketches = await readSketches(reader, sketchIds);
    const daysByDate = new Map();
    for (const value of entries) {
      const entry = v.parse(entrySchema, value);
      if (daysByDate.has(entry.date)) throw new Error(`entries has the date ${entry.date} twice`);
      let sketch = storedSketches.get(entry.sketchId);
      if (sketchesById.has(entry.sketchId)) {
        sketch = resolveIdConflict(parseSketch(sketchesById.get(entry.sketchId)), sketch);
        entry.sketchId = sketch.id;
        // Memoized for planDayChanges.
        getThumbnail(sketch);
      }
      daysByDate.set(entry.date, { entry, sketch });
      await reportSteps(1);
    }
    return daysByDate;
  }

  async function writeRecords(records) {
    for (const batch of splitIntoBatches(records, BATCH_SIZE)) {
      const changes = [];
      for (const record of batch) {
        changes.push(...encodeRecords([record]));
        await reportSteps(0);
      }
      await store.write(changes);
    }
    reader.updateCache(records);
  }

  return {
    getMonths: () => months,

    /** Copies the values of `sourceKeys`, which start with `sourcePrefix`, without decoding them. */
    async copyValues(sourceKeys, sourcePrefix) {
      const toTargetKey = (key) => keys.prefix + key.slice(sourcePrefix.length);
      for (const batch of splitIntoBatches(sourceKeys, BATCH_SIZE)) {
        const values = await readAvailableValues(store, batch);
        uncopiedKeys.push(...batch.filter((key) => !values.has(key)).map(toTargetKey));
        await store.write([...values].map(([key, value]) => [toTargetKey(key), value]));
        await reportSteps(batch.length);
      }
      const [uncopiedMonth] = listStoredIds(uncopiedKeys, keys.getMonthKey);
      if (uncopiedMonth) throw new UnreadableValueError(keys.getMonthKey(uncopiedMonth));
    },

    /** Adds or replaces the days of `entries`. Resolves to the number of dates that were empty. */
    async writeDays({ entries, sketches }, repairsDamage) {
      const sketchesById = new Map(sketches.map((sketch) => [sketch.id, sketch]));
      let addedDateCount = 0;
      for (const monthEntries of groupByMonth(entries).values()) {
        const daysByDate = await prepareDays(monthEntries, sketchesById);
        const plan = await planDayChanges(reader, {
          dates: [...daysByDate.keys()],
          addedDays: [...daysByDate.values()],
          repairsDamage
        });
        await writeRecords([...plan.sharedRecords, ...plan.newRecords, ...plan.changes]);
        months = plan.months;
        addedDateCount += daysByDate.size - plan.removedDays.length;
      }
      return addedDateCount;
    },

    /**
     * Checks the result of copyValues and writeDays, and resolves to its readable entries.
     * Rejects if an entry still needs a value that could not be copied. Removes the note pages that
     * a repaired month no longer refers to.
     */
    async verifyCopy() {
      const usedKeys = new Set();
      const damagedMonths = [];
      const entries = [];
      for (const batch of splitIntoBatches(months, BATCH_SIZE)) {
        for (const [month, record] of await reader.readMonths(batch)) {
          const pageIds = Object.values(record.notePageIds).flat();
          pageIds.forEach((pageId) => usedKeys.add(keys.getNotePageKey(pageId)));
          record.entries.forEach((entry) => usedKeys.add(keys.getSketchKey(entry.sketchId)));
          if (isDamagedMonth(record)) damagedMonths.push(month);
          entries.push(...record.entries);
        }
        await reportSteps(0);
      }

      const storedKeys = await store.listKeys();
      const lostKey = uncopiedKeys.find((key) => usedKeys.has(key) && !storedKeys.includes(key));
      if (lostKey) throw new UnreadableValueError(lostKey);

      const unusedPageKeys = listStoredIds(storedKeys, keys.getNotePageKey)
        .filter((pageId) => !damagedMonths.includes(getMonth(pageId)))
        .map(keys.getNotePageKey)
        .filter((key) => !usedKeys.has(key));
      await store.write(unusedPageKeys.map((key) => [key, null]));
      return entries;
    }
  };
}
