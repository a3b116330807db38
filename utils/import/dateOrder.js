// Decides how a file's dates such as 03/04/25 are read, from all of them together.
import { getYear } from "../dates/dates";

const DATE_ORDERS = ["dayFirst", "monthFirst", "yearFirst"];

// An order is ruled out when it fails on this many times more dates than the best order.
const FAILURE_RATIO = 4;

/** Returns the date of `record`. One that is impossible in `dateOrder` has only the other reading. */
export function resolveDate({ date, datesByOrder }, dateOrder) {
  if (!datesByOrder) return date;
  if (dateOrder === "yearFirst") return datesByOrder.yearFirst;
  return datesByOrder[dateOrder] ?? datesByOrder.dayFirst ?? datesByOrder.monthFirst;
}

/** Returns the orders that fit `records` and give different dates. More than one is a question. */
export function listPossibleOrders(records) {
  const readings = records.flatMap((record) => record.datesByOrder ?? []);
  const candidates = DATE_ORDERS.map((order) => {
    const dates = readings.flatMap((datesByOrder) => datesByOrder[order] ?? []);
    const yearCount = new Set(dates.map(getYear)).size;
    return { order, key: dates.join(), yearCount, failureCount: readings.length - dates.length };
  });
  const minFailureCount = Math.min(...candidates.map(({ failureCount }) => failureCount));
  const [dayFirst, monthFirst, yearFirst] = candidates;
  // 24/03/25 is nearly always valid with the year first, but wrongly read, each day becomes a year.
  const otherYearCount = Math.max(dayFirst.yearCount, monthFirst.yearCount);
  const isYearFirstLikely =
    yearFirst.failureCount === minFailureCount &&
    (otherYearCount === 0 || yearFirst.yearCount < otherYearCount);
  const likelyCandidates = isYearFirstLikely ? candidates : [dayFirst, monthFirst];

  const maxFailureCount =
    FAILURE_RATIO * Math.min(...likelyCandidates.map(({ failureCount }) => failureCount));
  return likelyCandidates
    .filter(({ failureCount }) => failureCount <= maxFailureCount)
    .filter(({ key }, index, list) => list.findIndex((other) => other.key === key) === index)
    .map(({ order }) => order);
}
