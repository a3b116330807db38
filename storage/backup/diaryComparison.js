import { planMerge, toDiaryContents } from "../../utils/backup/planMerge";
import { throwIfAborted } from "../../utils/common/abort";

/**
 * Resolves to planMerge of the stored diary and `contents`, with two more fields: the `revision`
 * of the diary that was read, and `isLocalDamaged`.
 */
export async function compareWithDiary(diary, contents, { onProgress, signal } = {}) {
  const { months, revision, hasLostDays } = diary.getState();
  const incomingDates = new Set(contents.entries.map(({ date }) => date));
  // Only the dates that both diaries have are compared, so no other sketch is kept in memory.
  const dropUnusedSketch = (day) =>
    incomingDates.has(day.entry.date) ? day : { ...day, sketch: null };

  const localDays = [];
  let isLocalDamaged = hasLostDays;
  for (const [index, month] of months.entries()) {
    throwIfAborted(signal);
    const { days, damagedIds } = await diary.readFullMonth(month);
    localDays.push(...days.map(dropUnusedSketch));
    isLocalDamaged ||= damagedIds.length > 0;
    onProgress?.((index + 1) / months.length);
  }
  return { ...planMerge(toDiaryContents(localDays), contents), revision, isLocalDamaged };
}
