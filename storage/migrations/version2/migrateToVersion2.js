// Version 2 adds moods, notes, colours, thumbnails and the summary, and replaces a sketch's
// referenceCount with isShared. A value that version 1 could not decode is copied unchanged, so it
// is still there, and still damaged.
import * as v from "valibot";
import { splitIntoBatches } from "../../../utils/common/batches";
import { createIntegerSchema } from "../../../utils/common/validation";
import { DEFAULT_SETTINGS, userSketchSchema } from "../../../utils/diary/schemas";
import { getThumbnail } from "../../diary/dayReads";
import { UNKNOWN_LOST_DAY_COUNT } from "../../diary/initialState";
import { validateEntries } from "../../diary/monthRecord";
import { createProgressTracker } from "../../diary/progressTracker";
import { addSketchFields, indexSchema, monthSchema } from "../../diary/records";
import { createSummary } from "../../diary/summary";
import { decodeRecord, encodeRecord } from "../../keyValue/encoding";
import { getKeyGeneration, listStoredIds } from "../../keyValue/keys";
import { readAvailableValues } from "../../keyValue/readAvailableValues";
import { UnreadableValueError } from "../../keyValue/storageErrors";
import { migrateDeviceState } from "./migrateDeviceState";
import { migrateDraft } from "./migrateDraft";

const BATCH_SIZE = 12;

// The version 2 schemas read version 1 sketches and entries, because each new field has a default.
const oldSketchRecordSchema = v.object({
  sketch: userSketchSchema,
  referenceCount: createIntegerSchema(1)
});
const oldDraftSchema = v.looseObject({ strokes: v.array(v.looseObject({})) });
const anyRecordSchema = v.looseObject({});

const decodeVersion1 = (value, schema) => decodeRecord(value, schema, 1);
const encodeVersion2 = (record) => encodeRecord({ ...record, schemaVersion: 2 });

function convertValue(value, schema, convertRecord) {
  const record = decodeVersion1(value, schema);
  return record ? encodeVersion2(convertRecord(record)) : value;
}

/** Resolves to a Map from each readable sketch's id to its `{ source, label, thumbnail }`. */
async function migrateSketches(
  { store, sourceKeys, targetKeys, readValues, reportSteps },
  sketchIds
) {
  const summaries = new Map();
  for (const batch of splitIntoBatches(sketchIds, BATCH_SIZE)) {
    const values = await readValues(batch.map(sourceKeys.getSketchKey));
    const changes = [];
    for (const [index, sketchId] of batch.entries()) {
      const { sketch, referenceCount } = decodeVersion1(values[index], oldSketchRecordSchema) ?? {};
      let value = values[index];
      if (sketch?.id === sketchId) {
        const { source, label } = sketch;
        summaries.set(sketchId, { source, label, thumbnail: getThumbnail(sketch) });
        value = encodeVersion2({ sketch, isShared: referenceCount > 1 });
      }
      changes.push([targetKeys.getSketchKey(sketchId), value]);
      await reportSteps(1);
    }
    await store.write(changes);
  }
  return summaries;
}

/** Returns the version 2 `changes` of a month, and its readable `entries`. */
function convertMonth(keys, month, value, sketchSummaries) {
  const record = decodeVersion1(value, monthSchema);
  if (!record) return { changes: [[keys.getMonthKey(month), value]], entries: [] };

  const { entries: oldEntries, invalidValues } = validateEntries(month, record.entries);
  const getSummary = (entry) => sketchSummaries.get(entry.sketchId);
  const entries = oldEntries.map((entry) => addSketchFields(entry, getSummary(entry)));
  const thumbnails = [...new Set(entries.flatMap((entry) => getSummary(entry)?.thumbnail ?? []))];

  const monthRecord = { ...record, entries: [...entries, ...invalidValues] };
  const changes = [[keys.getMonthKey(month), encodeVersion2(monthRecord)]];
  if (thumbnails.length > 0) {
    changes.push([keys.getThumbnailsKey(month), encodeVersion2({ thumbnails })]);
  }
  return { changes, entries };
}

/** Resolves to the readable entries. */
async function migrateMonths(migration, months, sketchSummaries) {
  const { store, sourceKeys, targetKeys, readValues, reportSteps } = migration;
  const entries = [];
  for (const batch of splitIntoBatches(months, BATCH_SIZE)) {
    const values = await readValues(batch.map(sourceKeys.getMonthKey));
    const changes = [];
    for (const [index, month] of batch.entries()) {
      const result = convertMonth(targetKeys, month, values[index], sketchSummaries);
      changes.push(...result.changes);
      entries.push(...result.entries);
      await reportSteps(1);
    }
    await store.write(changes);
  }
  return entries;
}

async function migrateState(migration, { storedMonths, entries, sketchSummaries }) {
  const { store, sourceKeys, targetKeys, readValues } = migration;
  const [indexValue, settings, deviceState, draft] = await readValues([
    sourceKeys.index,
    sourceKeys.settings,
    sourceKeys.deviceState,
    sourceKeys.draft
  ]);
  const index = decodeVersion1(indexValue, indexSchema);
  // Version 1 wrote the index with the first entry, and with every new generation.
  const hadIndex =
    indexValue !== null || storedMonths.length > 0 || getKeyGeneration(sourceKeys.prefix) > 0;
  const lostDayCount = hadIndex && !index ? UNKNOWN_LOST_DAY_COUNT : 0;
  const names = [...sketchSummaries]
    .filter(([, { source, label }]) => source === "drawn" && label !== "")
    .map(([sketchId, { label }]) => ({ sketchId, label }));
  const addSettings = (record) => ({ ...record, sketchStyle: "color", language: null });

  await store.write([
    [targetKeys.draft, convertValue(draft, oldDraftSchema, migrateDraft)],
    [targetKeys.sketchNames, names.length > 0 ? encodeVersion2({ names }) : null],
    [targetKeys.deviceState, convertValue(deviceState, anyRecordSchema, migrateDeviceState)],
    [
      targetKeys.settings,
      // Version 1 stored no settings until one was changed.
      convertValue(settings, anyRecordSchema, addSettings) ?? encodeVersion2(DEFAULT_SETTINGS)
    ],
    [targetKeys.summary, encodeVersion2({ ...createSummary(entries), lostDayCount })],
    [targetKeys.index, encodeVersion2({ months: index?.months ?? storedMonths })]
  ]);
}

export async function migrateToVersion2(store, sourceKeys, targetKeys, options = {}) {
  const storedKeys = await store.listKeys();
  const sketchIds = listStoredIds(storedKeys, sourceKeys.getSketchKey);
  const storedMonths = listStoredIds(storedKeys, sourceKeys.getMonthKey);
  const reportSteps = createProgressTracker(sketchIds.length + storedMonths.length, options);

  async function readValues(keys) {
    const values = await readAvailableValues(store, keys);
    return keys.map((key) => {
      if (values.has(key)) return values.get(key);
      if (!options.skipsUnreadableValues) throw new UnreadableValueError(key);
      // Every reader treats an empty value as damaged.
      return "";
    });
  }

  const migration = { store, sourceKeys, targetKeys, readValues, reportSteps };
  const sketchSummaries = await migrateSketches(migration, sketchIds);
  const entries = await migrateMonths(migration, storedMonths, sketchSummaries);
  await migrateState(migration, { storedMonths, entries, sketchSummaries });
}
