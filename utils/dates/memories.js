import { getYear, isValidDate, shiftDate } from "./dates";

/**
 * Lists `{ date, type, yearCount }` for today's date in each earlier year back to `firstYear`, newest
 * first. In a year without 29 February, 28 February stands for both dates.
 */
export function listAnniversaryDates(today, firstYear) {
  const currentYear = getYear(today);
  const includesLeapDay = today.endsWith("-02-28") && !isValidDate(`${currentYear}-02-29`);
  const anniversaries = [];

  for (let yearCount = 1; currentYear - yearCount >= firstYear; yearCount += 1) {
    const leapDay = `${currentYear - yearCount}-02-29`;
    if (includesLeapDay && isValidDate(leapDay)) {
      anniversaries.push({ date: leapDay, type: "leapDay", yearCount });
    }
    anniversaries.push({
      date: shiftDate(today, { years: -yearCount }),
      type: "anniversary",
      yearCount
    });
  }
  return anniversaries;
}

export function listFallbackMemories(today) {
  return [
    { date: shiftDate(today, { months: -1 }), type: "monthAgo" },
    { date: shiftDate(today, { weeks: -1 }), type: "weekAgo" }
  ];
}
