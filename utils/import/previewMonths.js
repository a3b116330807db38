import { compareByDate, getMonth } from "../dates/dates";
import { findBest } from "./findBest";

const RECENT_MONTH_COUNT = 12;

/**
 * Returns `{ months, initialIndex }` for the days that a merge `plan` brings in. Each month, oldest
 * first, is `{ month, days }`. The initial one is the fullest of the latest.
 */
export function listPreviewMonths({ incomingOnlyDays, differences }) {
  const incomingDays = [...incomingOnlyDays, ...differences.map(({ incoming }) => incoming)];
  const months = [];
  for (const day of incomingDays.sort((first, second) =>
    compareByDate(first.entry, second.entry)
  )) {
    const month = getMonth(day.entry.date);
    if (months.at(-1)?.month !== month) months.push({ month, days: [] });
    months.at(-1).days.push(day);
  }
  const fullestMonth = findBest(
    months.slice(-RECENT_MONTH_COUNT).reverse(),
    ({ days }) => days.length
  );
  return { months, initialIndex: months.indexOf(fullestMonth) };
}
