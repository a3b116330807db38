import { getMonth } from "../dates/dates";

/** Returns a Map from each month to its items of `entries`, in their order. */
export function groupByMonth(entries, getDate = (entry) => entry.date) {
  const entriesByMonth = new Map();
  for (const entry of entries) {
    const month = getMonth(getDate(entry));
    if (!entriesByMonth.has(month)) entriesByMonth.set(month, []);
    entriesByMonth.get(month).push(entry);
  }
  return entriesByMonth;
}
