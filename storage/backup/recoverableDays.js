import { REPLACEMENT_SKETCH_ID } from "../../utils/backup/backupFormat";
import { groupByMonth } from "../../utils/diary/groupByMonth";
import { getLibrarySketch } from "../../utils/sketch/library";
import { getDamagedNoteId } from "../diary/dayReads";

/** Returns `day` with the lost parts that `copiedDay` has, or null if there are none. */
function repairDay({ entry, sketch }, copiedDay, damagedIds) {
  const { sketchId, note, text, updatedAt } = copiedDay.entry;
  // A day that was exported while damaged, and then restored, lacks parts without being damaged.
  const isSameEdit = entry.updatedAt === updatedAt && entry.text === text;
  const repairsSketch =
    entry.sketchId === sketchId ? !sketch : isSameEdit && entry.sketchId === REPLACEMENT_SKETCH_ID;
  const isNoteDamaged = damagedIds.includes(getDamagedNoteId(entry.date));
  const repairsNote = entry.note === null && note !== null && (isSameEdit || isNoteDamaged);
  if (!repairsSketch && !repairsNote) return null;
  return {
    entry: { ...entry, ...(repairsSketch && { sketchId }), ...(repairsNote && { note }) },
    sketch: repairsSketch ? copiedDay.sketch : sketch
  };
}

/**
 * Resolves to the days that `copy`, a parsed backup file, can return to `diary`. Nothing readable
 * is ever replaced. A date that the diary lacks counts if its month is damaged or if `hasLostDays`;
 * otherwise the user deleted it.
 */
export async function findRecoverableDays(diary, copy, hasLostDays) {
  const sketchesById = new Map(copy.sketches.map((sketch) => [sketch.id, sketch]));
  const recoverableDays = [];

  for (const [month, entries] of groupByMonth(copy.entries)) {
    const { days, damagedIds } = await diary.readFullMonth(month);
    if (!hasLostDays && damagedIds.length === 0) continue;
    const hasLostEntries = hasLostDays || damagedIds.some((id) => id.startsWith(`${month}:`));

    for (const entry of entries) {
      const sketch = sketchesById.get(entry.sketchId) ?? getLibrarySketch(entry.sketchId);
      const day = days.find((other) => other.entry.date === entry.date);
      if (day) recoverableDays.push(repairDay(day, { entry, sketch }, damagedIds));
      else if (hasLostEntries) recoverableDays.push({ entry, sketch });
    }
  }
  return recoverableDays.filter(Boolean);
}
