import { compareByDate, getMonth } from "../dates/dates";
import { isLibraryId } from "../sketch/library";
import { composeWords } from "./composeWords";
import { resolveDate } from "./dateOrder";
import { averageMoods } from "./moodLabels";

const hasUnknownLabel = ({ mood, moodLabel }) => mood === null && moodLabel !== "";
const isBlankDay = ({ text, records }) =>
  text === "" &&
  records.every(
    ({ mood, moodLabel, drawing, sketchId }) => !(mood || moodLabel || drawing || sketchId)
  );

/**
 * Returns whether the diary's entry already has everything that the file states about `day`. The
 * drawing that import chose and the moods that the user mapped are not the file's, so they may differ.
 */
function isStored({ text, note, records }, entry) {
  if (!entry || records.some(({ drawing }) => drawing)) return false;
  const mood = averageMoods(records.map((record) => record.mood));
  const sketchId = records[0].sketchId ?? entry.sketchId;
  return (
    (text === "" || (text === entry.text && note === entry.note)) &&
    (mood === null || mood === entry.mood || records.some(hasUnknownLabel)) &&
    // A spreadsheet has only the name of the user's own drawing, which a library drawing can share.
    (sketchId === entry.sketchId || !isLibraryId(entry.sketchId))
  );
}

/**
 * Resolves to `{ dateOrder, days, skippedRecords: { unreadable, future, blank } }`. Each of `days`,
 * oldest first, is `{ date, records, text, note, storedEntry }`, where `storedEntry` is the diary's
 * entry if importing the day would add nothing to it.
 */
export async function groupDays(records, dateOrder, { today, readMonthEntries }, scheduler) {
  const skippedRecords = { unreadable: [], future: [] };
  const recordsByDate = new Map();
  await scheduler.getRange(0, 0.1).mapItems(records, (record) => {
    const date = resolveDate(record, dateOrder);
    if (!date) skippedRecords.unreadable.push(record);
    else if (date > today) skippedRecords.future.push(record);
    else if (recordsByDate.has(date)) recordsByDate.get(date).push(record);
    else recordsByDate.set(date, [record]);
  });

  const entriesByDate = new Map();
  for (const month of new Set([...recordsByDate.keys()].map(getMonth))) {
    await scheduler.yieldIfDue(0.1);
    (await readMonthEntries(month)).forEach((entry) => entriesByDate.set(entry.date, entry));
  }

  const days = await scheduler
    .getRange(0.1, 1)
    .mapItems([...recordsByDate], ([date, dayRecords]) => {
      dayRecords.sort((first, second) => first.sortKey - second.sortKey);
      const day = { date, records: dayRecords, ...composeWords(dayRecords) };
      const entry = entriesByDate.get(date);
      return { ...day, storedEntry: isStored(day, entry) ? entry : null };
    });

  return {
    dateOrder,
    days: days.filter((day) => !isBlankDay(day)).sort(compareByDate),
    skippedRecords: {
      ...skippedRecords,
      blank: days.filter(isBlankDay).flatMap((day) => day.records)
    }
  };
}
