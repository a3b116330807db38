import { listPlanDates, planMerge, toDiaryContents } from "../../utils/backup/planMerge";
import { throwIfAborted } from "../../utils/common/abort";
import { groupByMonth } from "../../utils/diary/groupByMonth";

const NO_CONTENTS = { entries: [], sketches: [] };

/**
 * Resolves to planMerge of the stored diary and `contents`, with two more fields: the `revision`
 * of the diary that was read, and `isLocalDamaged`. One stored month is in memory at a time.
 */
export async function compareWithDiary(diary, contents, { onProgress, signal } = {}) {
  const { months: localMonths, dayCount, revision, hasLostDays } = diary.getState();
  const entriesByMonth = groupByMonth(contents.entries);
  const sketchesById = new Map(contents.sketches.map((sketch) => [sketch.id, sketch]));
  const months = [...new Set([...localMonths, ...entriesByMonth.keys()])].sort();

  const plan = planMerge(NO_CONTENTS, NO_CONTENTS);
  let isLocalDamaged = hasLostDays;
  for (const [index, month] of months.entries()) {
    throwIfAborted(signal);
    const { days, damagedIds } = await diary.readFullMonth(month);
    const entries = entriesByMonth.get(month) ?? [];
    const sketches = entries.flatMap(({ sketchId }) => sketchesById.get(sketchId) ?? []);
    const monthPlan = planMerge(toDiaryContents(days), { entries, sketches });
    Object.entries(monthPlan).forEach(([listName, items]) => plan[listName].push(...items));
    isLocalDamaged ||= damagedIds.length > 0;
    onProgress?.((index + 1) / months.length);
  }
  isLocalDamaged ||= listPlanDates(plan).local.length < dayCount;
  return { ...plan, revision, isLocalDamaged };
}
