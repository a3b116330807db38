// A diary lives under one key prefix, its generation. The root key names the current generation.
import { splitIntoBatches } from "../../utils/common/batches";
import { compareByDate, getMonth } from "../../utils/dates/dates";
import {
  GENERATION_KEY_PATTERN,
  ROOT_KEY,
  createKeys,
  decodeRecord,
  encodeRecord,
  rootSchema,
  toStoredEntry
} from "../diary/records";

const WRITE_BATCH_SIZE = 50;

export async function readRoot(store) {
  const [value] = await store.read([ROOT_KEY]);
  if (value === null) return { generation: 0, hasStaleKeys: false };
  const root = decodeRecord(value, rootSchema);
  if (!root) throw new Error(`The value of ${ROOT_KEY} is invalid or from a newer release`);
  return root;
}

function writeRoot(store, root) {
  return store.commit([[ROOT_KEY, encodeRecord(root)]]);
}

async function removeOtherGenerations(store, generation) {
  const { prefix } = createKeys(generation);
  const staleKeys = (await store.listKeys()).filter(
    (key) => GENERATION_KEY_PATTERN.test(key) && !key.startsWith(prefix)
  );
  await store.write(staleKeys.map((key) => [key, null]));
}

/** Removes every other generation. After a failure hasStaleKeys stays set and launch retries. */
export async function tryRemoveStaleKeys(store, generation) {
  try {
    await removeOtherGenerations(store, generation);
    await writeRoot(store, { generation, hasStaleKeys: false });
    return true;
  } catch {
    return false;
  }
}

/** Returns the `[key, record]` pairs of a whole diary. Sketches that no entry uses are dropped. */
function listRecords(keys, { entries, sketches, settings, deviceState }) {
  const sketchRecords = new Map(
    sketches.map((sketch) => [sketch.id, { sketch, referenceCount: 0 }])
  );
  const monthRecords = new Map();

  for (const entry of [...entries].sort(compareByDate)) {
    const sketchRecord = sketchRecords.get(entry.sketchId);
    if (sketchRecord) sketchRecord.referenceCount += 1;
    const month = getMonth(entry.date);
    if (!monthRecords.has(month)) monthRecords.set(month, { entries: [] });
    monthRecords.get(month).entries.push(toStoredEntry(entry, sketchRecord?.sketch));
  }

  const months = [...monthRecords.keys()];
  const records = [
    ...[...sketchRecords]
      .filter(([, record]) => record.referenceCount > 0)
      .map(([sketchId, record]) => [keys.getSketchKey(sketchId), record]),
    ...[...monthRecords].map(([month, record]) => [keys.getMonthKey(month), record]),
    [keys.index, { months }],
    [keys.settings, settings],
    [keys.deviceState, deviceState]
  ];
  return { months, records };
}

/**
 * Writes `contents` as the generation after `generation`, then switches to it with one commit.
 * Returns the months that have entries. If it rejects, `generation` is still current and whole.
 */
export async function writeNextGeneration(store, generation, contents, onProgress) {
  const { months, records } = listRecords(createKeys(generation + 1), contents);
  const batches = splitIntoBatches(records, WRITE_BATCH_SIZE);

  await writeRoot(store, { generation, hasStaleKeys: true });
  try {
    // An interrupted restore may have left keys under the next prefix.
    await removeOtherGenerations(store, generation);
    for (const [index, batch] of batches.entries()) {
      await store.write(batch.map(([key, record]) => [key, encodeRecord(record)]));
      onProgress?.((index + 1) / batches.length);
    }
    await writeRoot(store, { generation: generation + 1, hasStaleKeys: true });
  } catch (error) {
    await tryRemoveStaleKeys(store, generation);
    throw error;
  }
  return months;
}
