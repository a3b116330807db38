// Read-only questions about the diary. A Day is `{ entry, sketch }`; sketch is null if unreadable.
import { splitIntoBatches } from "../../utils/common/batches";
import { getMonth, getYear, listMonthsOfYear } from "../../utils/dates/dates";
import { listAnniversaryDates, listFallbackMemories } from "../../utils/dates/memories";
import { isLibraryId } from "../../utils/sketch/library";

// A month fits in one batch. A year of large drawings does not block the screen in one task.
const SKETCH_BATCH_SIZE = 50;

async function attachSketches(diary, entries) {
  const days = [];
  for (const batch of splitIntoBatches(entries, SKETCH_BATCH_SIZE)) {
    const sketches = await diary.readSketches(batch.map((entry) => entry.sketchId));
    days.push(...batch.map((entry) => ({ entry, sketch: sketches.get(entry.sketchId) })));
  }
  return days;
}

const listEntries = (monthRecords) => [...monthRecords.values()].flatMap(({ entries }) => entries);

/** Resolves to `{ daysByDate, isDamaged }` for `months`. */
async function queryDays(diary, months) {
  const records = await diary.readMonths(months);
  const days = await attachSketches(diary, listEntries(records));
  return {
    daysByDate: new Map(days.map((day) => [day.entry.date, day])),
    isDamaged:
      days.some((day) => !day.sketch) ||
      [...records.values()].some((record) => record.damagedValue !== undefined)
  };
}

export const queryMonth = (diary, month) => queryDays(diary, [month]);
export const queryYear = (diary, year) => queryDays(diary, listMonthsOfYear(year));

export async function querySketch(diary, sketchId) {
  return (await diary.readSketches([sketchId])).get(sketchId);
}

/** Resolves to the Day on `date`, or to null. */
export async function queryDay(diary, date) {
  const [day] = await attachSketches(diary, await diary.readEntries([date]));
  return day ?? null;
}

/** Resolves to every entry, oldest first, without reading a sketch. */
export async function queryAllEntries(diary) {
  return listEntries(await diary.readMonths(diary.getState().months));
}

async function findNearestEntries(diary, months) {
  for (const month of months) {
    const entries = listEntries(await diary.readMonths([month]));
    if (entries.length > 0) return entries;
  }
  return [];
}

/** Resolves to the entry dates in `month` and in the nearest month with entries on each side. */
export async function queryNearbyDates(diary, month) {
  const { months } = diary.getState();
  const entries = [
    ...(await findNearestEntries(diary, months.filter((other) => other < month).reverse())),
    ...(await findNearestEntries(diary, [month])),
    ...(await findNearestEntries(
      diary,
      months.filter((other) => other > month)
    ))
  ];
  return entries.map((entry) => entry.date);
}

/** Resolves to the ids of the most recently used library sketches, newest first. */
export async function queryRecentSketchIds(diary, limit) {
  const entries = listEntries(await diary.readMonths(diary.getState().months.slice(-2)));
  const sketchIds = entries.map((entry) => entry.sketchId).filter(isLibraryId);
  return [...new Set(sketchIds.reverse())].slice(0, limit);
}

/**
 * Resolves to `{ memories, hasMore }`: up to `limit` Days with an `occasion`, from today's date in
 * earlier years, otherwise one from a month or a week ago. Reading stops at `limit`, so that the
 * cost does not grow with the diary's age.
 */
export async function queryMemories(diary, today, limit) {
  const { months } = diary.getState();
  const anniversaries = listAnniversaryDates(today, getYear(months[0] ?? today)).filter(
    ({ date }) => months.includes(getMonth(date))
  );

  const memories = [];
  for (const { date, ...occasion } of anniversaries) {
    if (memories.length === limit) return { memories, hasMore: true };
    const day = await queryDay(diary, date);
    if (day) memories.push({ ...day, occasion });
  }
  for (const { date, ...occasion } of listFallbackMemories(today)) {
    if (memories.length > 0) break;
    const day = await queryDay(diary, date);
    if (day) memories.push({ ...day, occasion });
  }
  return { memories, hasMore: false };
}
