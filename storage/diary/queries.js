// Read-only questions about the diary. A day is `{ entry, sketch }`; sketch is null if unreadable.
// A full day has its note and its whole sketch. Any other has a thumbnail for a user sketch.
import { splitIntoBatches } from "../../utils/common/batches";
import { getMonth, getYear, listMonthsOfYear } from "../../utils/dates/dates";
import { listAnniversaryDates, listFallbackMemories } from "../../utils/dates/memories";
import { listOwnSketches } from "../../utils/diary/ownSketches";
import { listDamagedIds } from "./dayReads";
import { isDamagedMonth, listEntries } from "./monthRecord";
import { getYearCount } from "./summary";

// Each batch is validated in a task of its own.
const MONTH_BATCH_SIZE = 24;
const MAX_RECENT_MONTH_COUNT = 12;

async function attachThumbnails(diary, entries) {
  const thumbnails = await diary.readThumbnails(entries);
  return entries.map((entry) => ({ entry, sketch: thumbnails.get(entry.sketchId) }));
}

/** Resolves to `{ daysByDate, isDamaged }` for `months`. */
async function queryDays(diary, months) {
  const records = await diary.readMonths(months);
  const days = await attachThumbnails(diary, listEntries(records));
  return {
    daysByDate: new Map(days.map((day) => [day.entry.date, day])),
    isDamaged: days.some((day) => !day.sketch) || [...records.values()].some(isDamagedMonth)
  };
}

export const queryMonth = (diary, month) => queryDays(diary, [month]);
export const queryYear = (diary, year) => queryDays(diary, listMonthsOfYear(year));

/** Resolves to the full day on `date` with `isDamaged`, or to null. */
export async function queryDay(diary, date) {
  const [day] = await diary.readFullDays(await diary.readEntries([date]));
  return day ? { ...day, isDamaged: listDamagedIds(day).length > 0 } : null;
}

export async function querySketch(diary, sketchId) {
  return (await diary.readSketches([sketchId])).get(sketchId);
}

/** `date` is a date that uses the sketch. Without it, the whole sketch is read. */
export async function queryThumbnail(diary, { sketchId, date }) {
  return (await diary.readThumbnails([{ sketchId, date }])).get(sketchId);
}

/** Resolves to a Map from date to note for `month`. */
export async function queryNotes(diary, month) {
  return diary.readNotes(listEntries(await diary.readMonths([month])));
}

async function readAllMonths(diary) {
  const records = [];
  for (const months of splitIntoBatches(diary.getState().months, MONTH_BATCH_SIZE)) {
    records.push(...(await diary.readMonths(months)));
  }
  return new Map(records);
}

/** Resolves to every entry, oldest first, without reading a sketch or a note. */
export async function queryAllEntries(diary) {
  return listEntries(await readAllMonths(diary));
}

/** Resolves to the months that have unreadable entries. */
export async function queryDamagedMonths(diary) {
  const records = await readAllMonths(diary);
  return [...records.keys()].filter((month) => isDamagedMonth(records.get(month)));
}

/** Resolves to the latest `limit` entries, newest first, from the last months that have any. */
export async function queryRecentEntries(diary, limit) {
  const entries = [];
  for (const month of diary.getState().months.slice(-MAX_RECENT_MONTH_COUNT).reverse()) {
    if (entries.length >= limit) break;
    entries.push(...listEntries(await diary.readMonths([month])).reverse());
  }
  return entries.slice(0, limit);
}

/** Resolves to `{ sketchId, source, label, date }` for every user sketch, last used first. */
export async function queryOwnSketches(diary) {
  return listOwnSketches((await queryAllEntries(diary)).reverse());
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
  const earlierMonths = months.filter((other) => other < month).reverse();
  const laterMonths = months.filter((other) => other > month);
  const entries = [
    ...(await findNearestEntries(diary, earlierMonths)),
    ...(await findNearestEntries(diary, [month])),
    ...(await findNearestEntries(diary, laterMonths))
  ];
  return entries.map((entry) => entry.date);
}

/** Resolves to `{ entry, occasion }` for the first `limit` of `occasions` that have an entry. */
async function findOccasionEntries(diary, occasions, limit) {
  const matches = [];
  for (const { date, ...occasion } of occasions) {
    if (matches.length === limit) break;
    const [entry] = await diary.readEntries([date]);
    if (entry) matches.push({ entry, occasion });
  }
  return matches;
}

/** Resolves to the number of earlier years with an entry on today's month and day. Reads none. */
async function countEarlierYears(diary, today) {
  const { months, yearCounts } = diary.getState();
  const laterDates = months
    .map((month) => month + today.slice(month.length))
    .filter((date) => date >= today && date.slice(4) === today.slice(4));
  return getYearCount(yearCounts, today) - (await diary.readEntries(laterDates)).length;
}

/**
 * Resolves to `{ memories, hasMore }`: up to `limit` days with an `occasion`, from today's date in
 * earlier years, otherwise one from a month or a week ago. Reading stops at `limit` if the summary
 * shows that there are more, so that the cost does not grow with the diary's age.
 */
export async function queryMemories(diary, today, limit) {
  const { months } = diary.getState();
  const anniversaries = listAnniversaryDates(today, getYear(months[0] ?? today)).filter(
    ({ date }) => months.includes(getMonth(date))
  );
  // The count misses an anniversary on another date, as a leap day has.
  const hasMoreYears = (await countEarlierYears(diary, today)) > limit;
  let matches = await findOccasionEntries(diary, anniversaries, hasMoreYears ? limit : limit + 1);
  if (matches.length === 0) {
    matches = await findOccasionEntries(diary, listFallbackMemories(today), 1);
  }

  const entries = matches.slice(0, limit).map((match) => match.entry);
  const days = await attachThumbnails(diary, entries);
  const memories = days.map((day, index) => ({ ...day, occasion: matches[index].occasion }));
  return { memories, hasMore: hasMoreYears || matches.length > limit };
}
