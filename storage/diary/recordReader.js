import QuickLRU from "quick-lru";
import { decodeRecord } from "../keyValue/encoding";
import { readAvailableValues } from "../keyValue/readAvailableValues";
import { EMPTY_MONTH, decodeMonth } from "./monthRecord";
import { notePageSchema, sketchNamesSchema, sketchRecordSchema, thumbnailsSchema } from "./records";

// Holds the months of 30 years, which Search reads, beside the thumbnails and sketches on screen.
const CACHE_SIZE = 450;
const DAMAGED_SKETCH_RECORD = { sketch: null };

function decodeSketch(value, sketchId) {
  if (value === null) return null;
  const record = decodeRecord(value, sketchRecordSchema);
  return record?.sketch.id === sketchId ? record : DAMAGED_SKETCH_RECORD;
}

const decodeThumbnails = (value) => decodeRecord(value, thumbnailsSchema) ?? { thumbnails: [] };
const decodeNotePage = (value) => decodeRecord(value, notePageSchema) ?? { notes: {} };

/**
 * Reads the records under `keys`. `getMonths()` returns the months that the index lists. The plural
 * methods resolve to a Map from each id to its record.
 */
export function createRecordReader(store, keys, getMonths) {
  const cache = new QuickLRU({ maxSize: CACHE_SIZE });

  async function readRequiredValues(storageKeys) {
    const values = await store.read(storageKeys);
    return new Map(storageKeys.map((key, index) => [key, values[index]]));
  }

  // A picture whose read rejects counts as damaged, so that it does not hide any text.
  const readPictureValues = (storageKeys) => readAvailableValues(store, storageKeys);

  async function readThroughCache(ids, getKey, decodeValue, readValues) {
    const records = new Map(ids.map((id) => [id, cache.get(getKey(id))]));
    const uncachedIds = [...records.keys()].filter((id) => records.get(id) === undefined);
    const values = await readValues(uncachedIds.map(getKey));
    for (const id of uncachedIds) {
      const key = getKey(id);
      records.set(id, decodeValue(values.get(key), id));
      if (values.has(key)) cache.set(key, records.get(id));
    }
    return records;
  }

  return {
    keys,
    getMonths,

    async readMonths(months) {
      const records = await readThroughCache(
        months.filter((month) => getMonths().includes(month)),
        keys.getMonthKey,
        decodeMonth,
        readRequiredValues
      );
      return new Map(months.map((month) => [month, records.get(month) ?? EMPTY_MONTH]));
    },

    /** A record is null if its key is absent. Its `sketch` is null if it is unreadable. */
    readSketchRecords: (sketchIds) =>
      readThroughCache(sketchIds, keys.getSketchKey, decodeSketch, readPictureValues),

    readThumbnailRecords: (months) =>
      readThroughCache(months, keys.getThumbnailsKey, decodeThumbnails, readPictureValues),

    /** Not cached, because a search reads every page. */
    async readNotePages(pageIds) {
      const uniqueIds = [...new Set(pageIds)];
      const values = await store.read(uniqueIds.map(keys.getNotePageKey));
      return new Map(uniqueIds.map((pageId, index) => [pageId, decodeNotePage(values[index])]));
    },

    async readSketchNames() {
      const [value] = await store.read([keys.sketchNames]);
      return decodeRecord(value, sketchNamesSchema)?.names ?? [];
    },

    /** Brings the cache up to date with `[key, record]` pairs that have been written. */
    updateCache(records) {
      for (const [key, record] of records) {
        if (record === null) cache.delete(key);
        else if (cache.has(key)) cache.set(key, record);
      }
    },

    clearCache: () => cache.clear()
  };
}
