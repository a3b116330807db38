// A user sketch is stored once and removed with its last entry. `isShared` is set for good when a
// second entry uses it, and only then does a removal have to search the other months.
import { splitIntoBatches } from "../../../utils/common/batches";
import { hasUserSketch } from "../dayReads";
import { listEntries } from "../monthRecord";

const MONTH_BATCH_SIZE = 12;

const isNamedDrawing = (sketch) => sketch.source === "drawn" && sketch.label !== "";
const filterBySketchId = (days, sketchId) => days.filter((day) => day.entry.sketchId === sketchId);

/** Resolves to those of `sketches` that no entry uses, apart from the entries on `removedDates`. */
async function filterUnusedSketches(reader, sketches, removedDates) {
  const unusedSketches = new Map(sketches.map((sketch) => [sketch.id, sketch]));
  for (const months of splitIntoBatches([...reader.getMonths()].reverse(), MONTH_BATCH_SIZE)) {
    if (unusedSketches.size === 0) break;
    for (const { date, sketchId } of listEntries(await reader.readMonths(months))) {
      if (unusedSketches.has(sketchId) && !removedDates.includes(date)) {
        unusedSketches.delete(sketchId);
      }
    }
  }
  return [...unusedSketches.values()];
}

/** Resolves to the change of the list of named drawings, if any, as `[key, record]` pairs. */
async function planNameChanges(reader, removedSketches, addedSketches) {
  const changedSketches = [...removedSketches, ...addedSketches];
  if (!changedSketches.some(isNamedDrawing)) return [];
  const changedIds = changedSketches.map((sketch) => sketch.id);
  const names = [
    ...addedSketches.filter(isNamedDrawing).map(({ id, label }) => ({ sketchId: id, label })),
    ...(await reader.readSketchNames()).filter(({ sketchId }) => !changedIds.includes(sketchId))
  ];
  return [[reader.keys.sketchNames, names.length > 0 ? { names } : null]];
}

/**
 * Resolves to the `changes`, `newRecords` and `sharedRecords` of the sketches of the days, and to
 * `storedSketches`, a Map of those that exist already. A stored sketch keeps its content.
 */
export async function planSketchChanges(reader, removedDays, addedDays) {
  const { getSketchKey } = reader.keys;
  const entries = [...removedDays, ...addedDays].map((day) => day.entry).filter(hasUserSketch);
  const records = await reader.readSketchRecords(entries.map((entry) => entry.sketchId));
  const plan = { newRecords: [], sharedRecords: [], storedSketches: new Map() };
  const addedSketches = [];
  const removedSketches = [];
  const releasedSharedSketches = [];

  for (const [sketchId, record] of records) {
    const key = getSketchKey(sketchId);
    const removedCount = filterBySketchId(removedDays, sketchId).length;
    const newUses = filterBySketchId(addedDays, sketchId);

    if (record?.sketch) {
      plan.storedSketches.set(sketchId, record.sketch);
      if (newUses.length === 0 && record.isShared) releasedSharedSketches.push(record.sketch);
      else if (newUses.length === 0) removedSketches.push(record.sketch);
      else if (newUses.length > removedCount && !record.isShared) {
        plan.sharedRecords.push([key, { ...record, isShared: true }]);
      }
    } else if (newUses[0]?.sketch) {
      const { sketch } = newUses[0];
      addedSketches.push(sketch);
      // Any number of entries may refer to a sketch that was unreadable or missing.
      const isRepair = record !== null || removedCount > 0;
      if (isRepair) plan.sharedRecords.push([key, { sketch, isShared: true }]);
      else plan.newRecords.push([key, { sketch, isShared: newUses.length > 1 }]);
    }
  }

  const removedDates = removedDays.map((day) => day.entry.date);
  removedSketches.push(
    ...(await filterUnusedSketches(reader, releasedSharedSketches, removedDates))
  );
  const changes = [
    ...(await planNameChanges(reader, removedSketches, addedSketches)),
    ...removedSketches.map((sketch) => [getSketchKey(sketch.id), null])
  ];
  return { ...plan, changes, addedSketchIds: addedSketches.map((sketch) => sketch.id) };
}
