import QuickLRU from "quick-lru";
import { getMonth } from "../../utils/dates/dates";
import { decodeRecord, monthSchema, sketchRecordSchema, storedEntrySchema } from "./records";

const SKETCH_CACHE_SIZE = 400;

const isFirstOfDate = ({ date }, index, entries) =>
  entries.findIndex((entry) => entry.date === date) === index;

/**
 * Returns `{ entries, damagedValue }`. `damagedValue` is set if part of the month is unreadable.
 * It holds the original value, and is written back with the month so that it is never lost.
 */
function decodeMonth(month, value) {
  const record = decodeRecord(value, monthSchema);
  if (!record) return { entries: [], damagedValue: value ?? "" };

  const entries = record.entries
    .map((entry) => storedEntrySchema.safeParse(entry).data)
    .filter((entry) => entry && getMonth(entry.date) === month)
    .filter(isFirstOfDate);
  const isComplete = entries.length === record.entries.length;
  return { entries, damagedValue: isComplete ? record.damagedValue : value };
}

function decodeSketch(sketchId, value) {
  const record = decodeRecord(value, sketchRecordSchema);
  return record?.sketch.id === sketchId ? record : null;
}

/** Creates a read-through cache for one kind of record. */
function createTable({ store, getKey, decode, cache }) {
  return {
    cache,

    /** Returns a Map from each of `ids` to its record. */
    async read(ids) {
      const records = new Map(ids.map((id) => [id, cache.get(id)]));
      const missingIds = [...records.keys()].filter((id) => records.get(id) === undefined);
      const values = await store.read(missingIds.map(getKey));
      missingIds.forEach((id, index) => {
        const record = decode(id, values[index]);
        records.set(id, record);
        cache.set(id, record);
      });
      return records;
    }
  };
}

/** Reads and caches the month and sketch records of a generation. A damaged sketch is null. */
export function createRecordReader(store, keys) {
  return {
    months: createTable({ store, getKey: keys.getMonthKey, decode: decodeMonth, cache: new Map() }),
    sketches: createTable({
      store,
      getKey: keys.getSketchKey,
      decode: decodeSketch,
      cache: new QuickLRU({ maxSize: SKETCH_CACHE_SIZE })
    })
  };
}
