// The summary record. `yearCounts` has, for each day of the year, the number of years with an entry.
import * as v from "valibot";
import { createIntegerSchema } from "../../utils/common/validation";

const MAX_DAYS_PER_MONTH = 31;
const YEAR_COUNTS_LENGTH = 12 * MAX_DAYS_PER_MONTH;

const isYearCounts = (value) =>
  Array.isArray(value) && value.length === YEAR_COUNTS_LENGTH && value.every(Number.isInteger);

export const summarySchema = v.object({
  dayCount: createIntegerSchema(0),
  lostDayCount: createIntegerSchema(0),
  yearCounts: v.custom(isYearCounts)
});

export const toSummary = ({ dayCount, lostDayCount, yearCounts }) => ({
  dayCount,
  lostDayCount,
  yearCounts
});

const getDayIndex = (date) =>
  (Number(date.slice(5, 7)) - 1) * MAX_DAYS_PER_MONTH + Number(date.slice(8)) - 1;

/** Returns the number of years that have an entry on the month and day of `date`. */
export const getYearCount = (yearCounts, date) => yearCounts[getDayIndex(date)];

export function updateYearCounts(yearCounts, addedEntries, removedEntries = []) {
  const nextCounts = [...yearCounts];
  for (const { date } of addedEntries) nextCounts[getDayIndex(date)] += 1;
  for (const { date } of removedEntries) nextCounts[getDayIndex(date)] -= 1;
  return nextCounts;
}

/** Returns the summary of a diary that has exactly `entries`. */
export function createSummary(entries) {
  const yearCounts = updateYearCounts(Array(YEAR_COUNTS_LENGTH).fill(0), entries);
  return { dayCount: entries.length, lostDayCount: 0, yearCounts };
}
