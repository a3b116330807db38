import { millisecondsInDay } from "date-fns/constants";
import { isValidDate } from "../dates/dates";
import { findMonthNumber, listMonthWords } from "./monthNames";
import { locateInstant, toText } from "./records";

const MAX_DATE_LENGTH = 80;
// A weekday, a month and a word such as "Uhr".
const MAX_WORD_COUNT = 3;
// As in POSIX, "68" is 2068 and "69" is 1969.
const TWO_DIGIT_YEAR_PIVOT = 69;
const SPREADSHEET_EPOCH_MS = Date.UTC(1899, 11, 30);

const TIME = /(\d{1,2})\s?[:.h時时시]\s?(\d{2})/;
const MORNING = /a\.?\s?m|vorm|午前|上午|凌晨|오전/i;
const AFTERNOON = /p\.?\s?m|nachm|午後|下午|晚上|오후/i;
const TIME_WITH_ZONE =
  /(?:午[前後]|[上下]午|오[전후])?\s?\d{1,2}:\d{2}(?::\d{2}(?:[.,]\d+)?)?\s?(?:[ap]\.?\s?m\b\.?)?\s?(?:GMT|UTC)?(?:[+-]\d{2}:?(?:\d{2})?)?(?: \(.*\))?/i;
// At midnight, a UTC time is only a date that was given a time.
const UTC_INSTANT = /^\d{4}-\d{2}-\d{2}T(?!00:00(?::00[.0]*)?Z)[\d:.]+Z$/;
const NO_DATE = { date: null };

/** Returns the minutes since midnight of a time such as "20:39" or "5:01 PM", or null. */
export function parseTime(text) {
  const [, hour, minute] = TIME.exec(text) ?? [];
  if (!hour) return null;
  if (AFTERNOON.test(text)) return ((hour % 12) + 12) * 60 + Number(minute);
  return (MORNING.test(text) ? hour % 12 : hour) * 60 + Number(minute);
}

/** Returns "YYYY-MM-DD", or null if there is no such date. `month` counts from 1. */
export function composeDate(year, month, day) {
  const century = Number(year) < TWO_DIGIT_YEAR_PIVOT ? "20" : "19";
  const fullYear = String(year).length === 2 ? century + year : year;
  const date = [fullYear, month, day].map((part) => String(part).padStart(2, "0")).join("-");
  return isValidDate(date) ? date : null;
}

function parseNumericDate([first, second, third]) {
  if (first.length === 4) return { date: composeDate(first, second, third) };
  const datesByOrder = {
    dayFirst: composeDate(third, second, first),
    monthFirst: composeDate(third, first, second),
    yearFirst: composeDate(first, second, third)
  };
  return Object.values(datesByOrder).some(Boolean) ? { date: null, datesByOrder } : NO_DATE;
}

function parseCalendarDate(text) {
  const numbers = /^(\d{4})(\d{2})(\d{2})T?$/.exec(text)?.slice(1) ?? text.match(/\d+/g) ?? [];
  const words = listMonthWords(text);
  if (words.length > MAX_WORD_COUNT) return NO_DATE;
  if (numbers.length === 3) return parseNumericDate(numbers);
  if (numbers.length !== 2) return NO_DATE;

  // The last match, because "mar" before the month is a Tuesday.
  const monthWord = words.findLast(findMonthNumber);
  const [day, year] = numbers[0].length === 4 ? numbers.reverse() : numbers;
  return monthWord ? { date: composeDate(year, findMonthNumber(monthWord), day) } : NO_DATE;
}

/** Returns a Record's date fields for a date in any usual spelling. */
export function parseDate(value) {
  const rawText = toText(value).trim();
  if (rawText.length > MAX_DATE_LENGTH || /[;|\t]/.test(rawText)) return NO_DATE;
  const text = rawText.normalize("NFKC");
  const time = TIME_WITH_ZONE.exec(text)?.[0];
  const dateText = time ? text.replace(time, " ").trim() : text;
  return { ...parseCalendarDate(dateText), dateText, sortKey: time ? parseTime(time) : 0 };
}

/** Like parseDate, for a value that must be a date, so that a bare number is one too. */
export function parseDateField(value, timeZone) {
  const text = toText(value).trim();
  if (UTC_INSTANT.test(text)) return locateInstant(Date.parse(text), timeZone);
  if (/^\d{12,13}$/.test(text)) return locateInstant(Number(text), timeZone);
  if (/^\d{9,10}(\.\d+)?$/.test(text)) return locateInstant(text * 1000, timeZone);
  if (/^\d{5}([.,]\d+)?$/.test(text)) {
    return locateInstant(SPREADSHEET_EPOCH_MS + text.replace(",", ".") * millisecondsInDay, "UTC");
  }
  return parseDate(text);
}

export const hasDate = ({ date, datesByOrder }) => Boolean(date || datesByOrder);
