// The operations on one or two days. Each resolves to a change, which undoChange accepts.
import * as v from "valibot";
import { entrySchema, userSketchSchema } from "../../utils/diary/schemas";
import { isLibraryId } from "../../utils/sketch/library";
import { encodeRecords } from "../keyValue/encoding";
import { planDayChanges } from "./changes/planDayChanges";
import { hasUserSketch, readEntries, readNotes } from "./dayReads";
import { toEntry } from "./records";
import { markEntriesChanged, readDraft } from "./stateOperations";
import { updateYearCounts } from "./summary";

const toEntries = (days) => days.map((day) => day.entry);
const listSortedDates = (days) => days.map((day) => day.entry.date).sort();

const serializeEntries = (entries) =>
  entries
    .map((entry) => JSON.stringify(toEntry({ ...entry, note: null })))
    .sort()
    .join();

async function writePlan({ store, reader }, { sharedRecords, newRecords, changes }, isDeletion) {
  try {
    await store.write(encodeRecords(sharedRecords));
    if (isDeletion) await store.commitDeletion(encodeRecords(changes));
    else await store.commit(encodeRecords(changes), encodeRecords(newRecords));
  } catch (error) {
    // Some of the records may have been written.
    reader.clearCache();
    throw error;
  }
  reader.updateCache([...sharedRecords, ...newRecords, ...changes]);
}

/** Empties `dates` and stores `addedDays` in one commit. */
async function changeDays(connection, { dates, addedDays, removesDraft }) {
  const { reader, state } = connection;
  const { keys } = reader;
  const plan = await planDayChanges(reader, { dates, addedDays });
  const { months, removedDays } = plan;
  const dayCount = Math.max(0, state.dayCount + addedDays.length - removedDays.length);
  const yearCounts = updateYearCounts(
    state.yearCounts,
    toEntries(addedDays),
    toEntries(removedDays)
  );
  const deviceState = markEntriesChanged(state.deviceState);

  const changes = [
    [keys.summary, { dayCount, lostDayCount: state.lostDayCount, yearCounts }],
    ...(months === state.months ? [] : [[keys.index, { months }]]),
    ...plan.changes,
    ...(removesDraft ? [[keys.draft, null]] : []),
    [keys.deviceState, deviceState]
  ];
  await writePlan(connection, { ...plan, changes }, addedDays.length === 0);

  const changedEntries = toEntries([...removedDays, ...addedDays]);
  connection.setState(
    { months, dayCount, yearCounts, deviceState },
    {
      dates,
      sketchIds: plan.addedSketchIds,
      changesDateList: listSortedDates(removedDays).join() !== listSortedDates(addedDays).join(),
      changesNotes: changedEntries.some((entry) => entry.note !== null),
      changesOwnSketches: changedEntries.some(hasUserSketch),
      changesSketchNames: changes.some(([key]) => key === keys.sketchNames)
    }
  );
  return { generation: connection.root.generation, dates, removedDays, addedDays };
}

export async function saveEntry(connection, { date, text, mood, sketch, originalDate, savedAt }) {
  const originalEntries = await readEntries(connection.reader, originalDate ? [originalDate] : []);
  const entry = v.parse(entrySchema, {
    date,
    text,
    sketchId: sketch.id,
    mood,
    note: (await readNotes(connection.reader, originalEntries)).get(originalDate),
    createdAt: originalEntries[0]?.createdAt ?? savedAt,
    updatedAt: savedAt
  });
  const day = {
    entry: { ...entry, hasNote: originalEntries[0]?.hasNote },
    sketch: isLibraryId(sketch.id) ? sketch : v.parse(userSketchSchema, sketch)
  };
  const dates = [...new Set([date, originalDate ?? date])];
  await connection.ensureStateStored();
  return changeDays(connection, { dates, addedDays: [day], removesDraft: true });
}

export async function deleteEntry(connection, date) {
  const draft = await readDraft(connection);
  const removesDraft = draft && (draft.originalDate ?? draft.date ?? draft.writtenOn) === date;
  await connection.ensureStateStored();
  return changeDays(connection, { dates: [date], addedDays: [], removesDraft });
}

export async function undoChange(connection, { generation, dates, removedDays, addedDays }) {
  if (generation !== connection.root.generation) return false;
  const currentEntries = await readEntries(connection.reader, dates);
  const expectedEntries = addedDays.map((day) => day.entry);
  if (serializeEntries(currentEntries) !== serializeEntries(expectedEntries)) return false;
  await changeDays(connection, { dates, addedDays: removedDays, removesDraft: false });
  return true;
}
