// A date is a "YYYY-MM-DD" string and a month is a "YYYY-MM" string. Both sort chronologically and
// have no time zone, so a time zone change cannot move them.
import { add } from "date-fns/add";
import { millisecondsInDay } from "date-fns/constants";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { MIN_DATE } from "../../constants/limits";

export const DAYS_PER_WEEK = 7;
export const MAX_WEEK_COUNT = 6;

const DATE_PATTERN = /^\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])$/;

const padNumber = (value) => String(value).padStart(2, "0");

/** Returns the local calendar date of `instant`. */
export function toDateString(instant) {
  return lightFormat(instant, "yyyy-MM-dd");
}

/** Returns `date` at the local `time`. The default is noon, which no DST change skips. */
export function toInstant(date, time = "12:00") {
  return parseISO(`${date}T${time}`);
}

/** Returns whether `text` is a "YYYY-MM-DD" that exists. A day past its month's end rolls over. */
export function isCalendarDate(text) {
  return DATE_PATTERN.test(text) && new Date(text).getUTCDate() === getDayNumber(text);
}

export function isValidDate(value) {
  return typeof value === "string" && value >= MIN_DATE && isCalendarDate(value);
}

export const getYear = (dateOrMonth) => Number(dateOrMonth.slice(0, 4));
export const getMonth = (date) => date.slice(0, 7);
export const getDayNumber = (date) => Number(date.slice(8));

/** Adds a date-fns `duration`, such as `{ days: -1 }`, to `date`. */
export function shiftDate(date, duration) {
  return toDateString(add(toInstant(date), duration));
}

// In UTC, because date-fns measures a month by its local last day, which a time zone can skip.
function getMonthStart(month, monthOffset = 0) {
  return new Date(Date.UTC(getYear(month), Number(month.slice(5)) - 1 + monthOffset));
}

export function shiftMonth(month, monthCount) {
  return getMonth(getMonthStart(month, monthCount).toISOString());
}

export function listMonthsOfYear(year) {
  return Array.from({ length: 12 }, (_, index) => `${year}-${padNumber(index + 1)}`);
}

/** Returns the rows of a month grid. Cells outside `month` are null. `firstWeekday` 0 is Sunday. */
export function listWeeks(month, firstWeekday) {
  const monthStart = getMonthStart(month);
  const leadingCount = (monthStart.getUTCDay() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const dayCount = (getMonthStart(month, 1) - monthStart) / millisecondsInDay;
  const weekCount = Math.ceil((leadingCount + dayCount) / DAYS_PER_WEEK);

  return Array.from({ length: weekCount }, (_, row) =>
    Array.from({ length: DAYS_PER_WEEK }, (_, column) => {
      const dayNumber = row * DAYS_PER_WEEK + column - leadingCount + 1;
      return dayNumber >= 1 && dayNumber <= dayCount ? `${month}-${padNumber(dayNumber)}` : null;
    })
  );
}

export function compareByDate(first, second) {
  return first.date < second.date ? -1 : 1;
}
