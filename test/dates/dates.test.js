import { createDateFormat } from "../../utils/dates/dateFormat";
import {
  isValidDate,
  listMonthsOfYear,
  listWeeks,
  shiftDate,
  shiftMonth,
  toDateString,
  toInstant
} from "../../utils/dates/dates";

const DAY_MS = 24 * 60 * 60 * 1000;

/** The reference calendar, computed in UTC without the code under test. */
function listReferenceDates(firstDate, lastDate) {
  const length = (Date.parse(lastDate) - Date.parse(firstDate)) / DAY_MS + 1;
  return Array.from({ length }, (_, index) =>
    new Date(Date.parse(firstDate) + index * DAY_MS).toISOString().slice(0, 10)
  );
}

const DATES = listReferenceDates("2024-01-01", "2028-12-31");

test("every date converts to an instant and back", () => {
  expect(DATES.map((date) => toDateString(toInstant(date)))).toEqual(DATES);
});

test.each(["00:00", "23:59"])("an instant at %s has its local date", (time) => {
  const instant = new Date(`2026-03-09T${time}`);
  expect(toDateString(instant)).toBe("2026-03-09");
});

test("adding a day gives the next date, across every DST change", () => {
  expect(DATES.slice(0, -1).map((date) => shiftDate(date, { days: 1 }))).toEqual(DATES.slice(1));
});

test.each([
  ["2026-03-31", { months: -1 }, "2026-02-28"],
  ["2024-02-29", { years: -1 }, "2023-02-28"],
  ["2026-01-03", { weeks: -1 }, "2025-12-27"]
])("shiftDate(%s, %j) is %s", (date, duration, expectedDate) => {
  expect(shiftDate(date, duration)).toBe(expectedDate);
});

// Pacific/Kiritimati skipped 31 December 1994.
test.each([
  ["2026-12", 1, "2027-01"],
  ["2026-01", -13, "2024-12"],
  ["1995-01", -1, "1994-12"]
])("shiftMonth(%s, %d) is %s", (month, monthCount, expectedMonth) => {
  expect(shiftMonth(month, monthCount)).toBe(expectedMonth);
});

test.each([1900, 1994, 2024, 2025, 2026])("the grids of %d show every date once", (year) => {
  const cells = listMonthsOfYear(year).flatMap((month) => listWeeks(month, 1).flat());
  expect(cells.filter(Boolean)).toEqual(listReferenceDates(`${year}-01-01`, `${year}-12-31`));
});

test.each([
  [0, 4],
  [1, 3],
  [6, 5]
])("with firstWeekday %d, Thursday 1 October 2026 is in column %d", (firstWeekday, column) => {
  expect(listWeeks("2026-10", firstWeekday)[0].indexOf("2026-10-01")).toBe(column);
});

test.each([
  ["2026-02", 4],
  ["2026-08", 6]
])("the grid of %s has %d weeks", (month, weekCount) => {
  expect(listWeeks(month, 0)).toHaveLength(weekCount);
});

test.each(["1900-01-01", "2024-02-29", "2026-09-06"])("%s is a valid date", (date) => {
  expect(isValidDate(date)).toBe(true);
});

test.each(["2026-02-29", "2026-13-01", "2026-1-1", "1899-12-31", "2026-01-01T00:00", null])(
  "%p is not a valid date",
  (value) => {
    expect(isValidDate(value)).toBe(false);
  }
);

describe("createDateFormat", () => {
  const dateFormat = createDateFormat({
    languageTag: "en-US",
    firstWeekday: 1,
    uses24HourClock: true
  });

  test("formats a date as stored", () => {
    expect(dateFormat.formatFullDate("2026-01-01")).toBe("Thursday, January 1, 2026");
  });

  test("formats a month as stored", () => {
    expect(dateFormat.formatMonthAndYear("2026-01")).toBe("January 2026");
  });

  test("formats a time as stored", () => {
    expect(dateFormat.formatTime("00:05")).toBe("00:05");
  });

  test("uses the 12-hour clock if the device does", () => {
    const { formatTime } = createDateFormat({ languageTag: "en-US", uses24HourClock: false });
    expect(formatTime("21:00")).toMatch(/^9:00\sPM$/);
  });

  test("starts the weekday names on firstWeekday", () => {
    expect(dateFormat.listWeekdayNames().join(" ")).toBe("Mon Tue Wed Thu Fri Sat Sun");
  });

  test("keeps the Gregorian year in a region with another calendar", () => {
    const { formatMonthAndYear } = createDateFormat({ languageTag: "th-TH" });
    expect(formatMonthAndYear("2026-01")).toContain("2026");
  });
});
