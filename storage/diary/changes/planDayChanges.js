import { getMonth } from "../../../utils/dates/dates";
import { attachContent, readEntries, readNotes } from "../dayReads";
import { planMonthChanges } from "./monthChanges";
import { planSketchChanges } from "./sketchChanges";

const filterByMonth = (days, month) => days.filter((day) => getMonth(day.entry.date) === month);

/** Returns `months` with or without `month`. An unchanged index keeps its identity. */
function updateIndex(months, month, isListed) {
  if (months.includes(month) === isListed) return months;
  return isListed ? [...months, month].sort() : months.filter((other) => other !== month);
}

/**
 * Computes, without writing, how to empty `dates` and then store `addedDays`, whose dates must be
 * among `dates`. Resolves to a plan:
 *
 * - `removedDays`: the whole days that were on `dates`
 * - `months`: the next index
 * - `addedSketchIds`: the sketches that were not stored before
 * - `sharedRecords`: `[key, record]` pairs that are valid before and after the change
 * - `newRecords`: pairs under keys that nothing refers to yet
 * - `changes`: the other pairs. A null record removes its key.
 */
export async function planDayChanges(reader, { dates, addedDays, repairsDamage = false }) {
  const oldEntries = await readEntries(reader, dates);
  const removedDays = await attachContent(reader, oldEntries, await readNotes(reader, oldEntries));
  const { storedSketches, ...plan } = await planSketchChanges(reader, removedDays, addedDays);
  const days = addedDays.map(({ entry, sketch }) => ({
    entry,
    sketch: storedSketches.get(entry.sketchId) ?? sketch
  }));

  let months = reader.getMonths();
  for (const month of new Set(dates.map(getMonth))) {
    const monthPlan = await planMonthChanges(reader, {
      month,
      removedDays: filterByMonth(removedDays, month),
      addedDays: filterByMonth(days, month),
      repairsDamage
    });
    // An entry changes before the records that it refers to, in case there is no journal.
    plan.changes.unshift(...monthPlan.changes);
    plan.newRecords.push(...monthPlan.newRecords);
    months = updateIndex(months, month, !monthPlan.isEmpty);
  }
  return { ...plan, removedDays, months };
}
