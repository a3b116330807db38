// Decides what each column of an unknown table holds, from its name and its first cells.
import { findBest } from "../findBest";
import { hasDate, parseDate, parseDateField } from "../parseDate";
import { SAMPLE_ROW_COUNT, isDateCell } from "./readTable";

// In order of preference.
const DATE_ROLE_SETS = [
  ["date"],
  ["year", "month", "day"],
  ["year", "date"],
  ["timestamp"],
  ["day"]
];
const CALENDAR_ROLES = ["time", ...DATE_ROLE_SETS.flat()];
const CALENDAR_CELL =
  /^(?:[\d\s.:h]*(?:[ap]\.?m\.?)?|(?:mon|tues?|wed(?:nes)?|thu(?:rs)?|fri|sat(?:ur)?|sun)(?:day)?)$/i;
// A column with more values than a scale from 0 to 100 is free text, whatever its name.
const MAX_MOOD_LABEL_COUNT = 102;

const listValues = (rows, index) => [...new Set(rows.map((row) => row[index]))];

export const listColumns = (roles, role) =>
  [...roles.keys()].filter((index) => roles[index] === role);

/** Returns `{ indexes, parseRowDate }` for the best columns that hold dates, or undefined. */
export function findDateSource(roles, rows, timeZone) {
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
  const countDates = ({ parseRowDate }) => sampleRows.map(parseRowDate).filter(hasDate).length;
  const namedSources = DATE_ROLE_SETS.map((roleSet) => roleSet.map((role) => roles.indexOf(role)))
    .filter((indexes) => !indexes.includes(-1))
    .map((indexes) => ({
      indexes,
      parseRowDate: (row) => parseDateField(indexes.map((index) => row[index]).join(" "), timeZone)
    }));
  const unnamedSources = roles.map((_, index) => ({
    indexes: [index],
    parseRowDate: (row) => parseDate(row[index])
  }));
  return (
    namedSources.find((source) => countDates(source) > 0) ??
    unnamedSources.find((source) => countDates(source) >= sampleRows.length / 2)
  );
}

/** Returns the column without a role that has more different text than the named ones, if any. */
function findUnnamedTextColumn(roles, sampleRows) {
  const namedColumns = [...listColumns(roles, "title"), ...listColumns(roles, "text")];
  const filledRows = sampleRows.filter((row) => namedColumns.some((index) => row[index]));
  if (filledRows.length >= sampleRows.length / 2) return undefined;

  const countLetters = (index) =>
    listValues(sampleRows, index)
      .join("")
      .replace(/[\d\s.,:/-]/g, "").length;
  const index = findBest(
    [...namedColumns, ...listColumns(roles, null)].filter(countLetters),
    countLetters
  );
  return roles[index] === null ? index : undefined;
}

/** Returns `namedRoles` as corrected by the cells. The cells of a null role become details. */
export function assignRoles(namedRoles, rows, dateColumns) {
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);

  function checkRole(role, index) {
    if (dateColumns.includes(index)) return "date";
    if (role === "mood") {
      const isMainColumn = index === namedRoles.indexOf(role);
      return isMainColumn && listValues(rows, index).length <= MAX_MOOD_LABEL_COUNT ? role : null;
    }
    if (!CALENDAR_ROLES.includes(role)) return role;
    const isCalendarCell = (cell) => CALENDAR_CELL.test(cell) || isDateCell(cell);
    return listValues(sampleRows, index).every(isCalendarCell) ? role : null;
  }

  const roles = namedRoles.map(checkRole);
  const textColumn = findUnnamedTextColumn(roles, sampleRows);
  return roles.map((role, index) => (index === textColumn ? "text" : role));
}
