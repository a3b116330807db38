import { listPlanDates, planMerge, toDiaryContents } from "../../utils/backup/planMerge";
import { throwIfAborted } from "../../utils/common/abort";
import { getMonth } from "../../utils/dates/dates";

const createEmptyContents = () => ({ entries: [], sketches: [] });

/** Returns a Map from each month to its entries and their user sketches. */
function splitByMonth({ entries, sketches }) {
  const sketchesById = new Map(sketches.map((sketch) => [sketch.id, sketch]));
  const contentsByMonth = new Map();
  for (const entry of entries) {
    const month = getMonth(entry.date);
    const contents = contentsByMonth.get(month) ?? createEmptyContents();
    contents.entries.push(entry);
    if (sketchesById.has(entry.sketchId)) contents.sketches.push(sketchesById.get(entry.sketchId));
    contentsByMonth.set(month, contents);
  }
  return contentsByMonth;
}

/**
 * Resolves to planMerge of the stored diary and `contents`, with two more fields: the `revision`
 * of the diary that was read, and `isLocalDamaged`. One stored month is in memory at a time.
 */
export async function compareWithDiary(diary, contents, { onProgress, signal } = {}) {
  const { months: localMonths, dayCount, revision, hasLostDays } = diary.getState();
  const contentsByMonth = splitByMonth(contents);
  const months = [...new Set([...localMonths, ...contentsByMonth.keys()])].sort();

  const plan = planMerge(createEmptyContents(), createEmptyContents());
  let isLocalDamaged = hasLostDays;
  for (const [index, month] of months.entries()) {
    throwIfAborted(signal);
    const { days, damagedIds } = await diary.readFullMonth(month);
    const monthPlan = planMerge(
      toDiaryContents(days),
      contentsByMonth.get(month) ?? createEmptyContents()
    );
    Object.entries(monthPlan).forEach(([listName, items]) => plan[listName].push(...items));
    isLocalDamaged ||= damagedIds.length > 0;
    onProgress?.((index + 1) / months.length);
  }
  isLocalDamaged ||= listPlanDates(plan).local.length < dayCount;
  return { ...plan, revision, isLocalDamaged };
}
