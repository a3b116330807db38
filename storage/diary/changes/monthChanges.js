import { compareByDate, getMonth } from "../../../utils/dates/dates";
import { listDamagedDates, omitDamagedDates } from "../damagedValue";
import { getThumbnail, hasUserSketch } from "../dayReads";
import { isDamagedMonth } from "../monthRecord";
import { toStoredEntry } from "../records";
import { planNoteChanges } from "./noteChanges";

const listDates = (entries) => entries.map((entry) => entry.date);

async function planThumbnailChanges(reader, { month, entries, removedDays, addedDays }) {
  if (![...removedDays, ...addedDays].some((day) => hasUserSketch(day.entry))) return [];
  const oldThumbnails = (await reader.readThumbnailRecords([month])).get(month).thumbnails;

  const thumbnails = oldThumbnails.filter(({ id }) =>
    entries.some((entry) => entry.sketchId === id)
  );
  const keptCount = thumbnails.length;
  for (const { entry, sketch } of addedDays) {
    if (sketch && hasUserSketch(entry) && !thumbnails.some(({ id }) => id === sketch.id)) {
      thumbnails.push(getThumbnail(sketch));
    }
  }
  if (keptCount === oldThumbnails.length && keptCount === thumbnails.length) return [];
  return [[reader.keys.getThumbnailsKey(month), thumbnails.length > 0 ? { thumbnails } : null]];
}

/** A month is repaired when it has an entry for each of its dates in the unreadable text. */
function isRepaired(month, damagedValue, entries) {
  const damagedDates = listDamagedDates(damagedValue).filter((date) => getMonth(date) === month);
  return damagedDates.every((date) => listDates(entries).includes(date));
}

/**
 * Resolves to the `changes` and `newRecords` that replace `removedDays` with `addedDays` in `month`,
 * and to `isEmpty` if the month then has no record.
 */
export async function planMonthChanges(reader, { month, removedDays, addedDays, repairsDamage }) {
  const record = (await reader.readMonths([month])).get(month);
  const removedEntries = removedDays.map((day) => day.entry);
  const addedEntries = addedDays.map((day) => day.entry);
  const removedDates = listDates(removedEntries);
  const entries = record.entries
    .filter((entry) => !removedDates.includes(entry.date))
    .concat(addedDays.map(toStoredEntry))
    .sort(compareByDate);

  const notePlan = await planNoteChanges(reader, { month, record, removedEntries, addedEntries });
  const nextRecord = { entries, notePageIds: notePlan.notePageIds };
  if (
    isDamagedMonth(record) &&
    !(repairsDamage && isRepaired(month, record.damagedValue, entries))
  ) {
    nextRecord.damagedValue = omitDamagedDates(record.damagedValue, removedDates);
  }

  const isEmpty = entries.length === 0 && !isDamagedMonth(nextRecord);
  const changes = [
    [reader.keys.getMonthKey(month), isEmpty ? null : nextRecord],
    ...notePlan.changes,
    ...(await planThumbnailChanges(reader, { month, entries, removedDays, addedDays }))
  ];
  return { changes, newRecords: notePlan.newRecords, isEmpty };
}
