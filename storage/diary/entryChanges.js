// Pure functions that compute the records after a save or a delete. A null record is removed.
import { compareByDate, getMonth } from "../../utils/dates/dates";
import { isLibraryId } from "../../utils/sketch/library";

export function changeMonthRecords(monthRecords, removedDates, addedEntry) {
  return new Map(
    [...monthRecords].map(([month, record]) => {
      const entries = record.entries.filter((entry) => !removedDates.includes(entry.date));
      if (addedEntry && getMonth(addedEntry.date) === month) entries.push(addedEntry);
      const isEmpty = entries.length === 0 && record.damagedValue === undefined;
      return [month, isEmpty ? null : { ...record, entries: entries.sort(compareByDate) }];
    })
  );
}

/** Returns a Map from user sketch id to the nonzero change of its reference count. */
export function countReferenceChanges(removedEntries, addedEntry) {
  const deltas = new Map();
  const addDelta = ({ sketchId }, delta) =>
    deltas.set(sketchId, (deltas.get(sketchId) ?? 0) + delta);
  removedEntries.forEach((entry) => addDelta(entry, -1));
  if (addedEntry) addDelta(addedEntry, 1);
  return new Map([...deltas].filter(([sketchId, delta]) => delta !== 0 && !isLibraryId(sketchId)));
}

export function changeSketchRecords(sketchRecords, referenceChanges, addedSketch) {
  const changedRecords = new Map();
  for (const [sketchId, delta] of referenceChanges) {
    const record = sketchRecords.get(sketchId);
    // A damaged sketch is left in storage.
    if (!record && delta < 0) continue;
    const referenceCount = (record?.referenceCount ?? 0) + delta;
    const sketch = record?.sketch ?? addedSketch;
    changedRecords.set(sketchId, referenceCount > 0 ? { sketch, referenceCount } : null);
  }
  return changedRecords;
}

export function changeMonthIndex(months, changedMonthRecords) {
  const monthSet = new Set(months);
  changedMonthRecords.forEach((record, month) =>
    record ? monthSet.add(month) : monthSet.delete(month)
  );
  const isUnchanged =
    monthSet.size === months.length && months.every((month) => monthSet.has(month));
  return isUnchanged ? months : [...monthSet].sort();
}
