import { findColumn } from "../csv/columnNames";
import { listDetails, listOtherColumns } from "../csv/extraColumns";
import { isDateCell } from "../csv/readTable";
import { convertHtmlToText } from "../markup";
import { findStandardMood } from "../moodLabels";
import { parseDate, parseDateField, parseTime } from "../parseDate";
import { createRecord } from "../records";

const LEADING_NAMES = ["full_date", "date", "weekday", "time", "mood", "activities"];
// Each version of Daylio added a column before the others.
const TRAILING_NAMES = ["scales", "note_title", "note"];
const NAMES = ["year", ...LEADING_NAMES, ...TRAILING_NAMES];

/** Returns Daylio's header for a table that has its shape but lost its first row. */
function restoreHeader({ header, rows: [row] }) {
  const trailingCount = header.length - LEADING_NAMES.length;
  const hasShape = trailingCount >= 1 && trailingCount <= TRAILING_NAMES.length;
  return hasShape && !header.some(Boolean) && isDateCell(row[0]) && parseTime(row[3]) !== null
    ? [...LEADING_NAMES, ...TRAILING_NAMES.slice(-trailingCount)]
    : header;
}

function parseRowDate(getCell, timeZone) {
  if (!getCell("full_date")) return parseDate(`${getCell("date")} ${getCell("year")}`);
  const fields = parseDateField(getCell("full_date"), timeZone);
  // A spreadsheet rewrites full_date as 6/7/2021, but `date` still names the month.
  const date = Object.values(fields.datesByOrder ?? {}).find(
    (candidate) =>
      candidate && candidate === parseDate(`${getCell("date")} ${candidate.slice(0, 4)}`).date
  );
  return date ? { date } : fields;
}

export const daylioCsv = {
  name: "daylio-csv",
  isNewestFirst: true,

  createRowParser(table, { timeZone }) {
    const header = restoreHeader(table);
    const columns = Object.fromEntries(NAMES.map((name) => [name, findColumn(header, name)]));
    const hasColumns = (...names) => names.every((name) => columns[name] >= 0);
    if (!hasColumns("full_date", "mood") && !hasColumns("year", "date", "mood", "activities"))
      return null;
    const otherColumns = listOtherColumns(header, Object.values(columns));

    return (row) => {
      const getCell = (name) => row[columns[name]] ?? "";
      return createRecord({
        ...parseRowDate(getCell, timeZone),
        sortKey: parseTime(getCell("time")) ?? 0,
        title: getCell("note_title"),
        text: convertHtmlToText(getCell("note")),
        activities: getCell("activities").split("|"),
        details: [getCell("scales"), ...listDetails(row, header, otherColumns)],
        mood: findStandardMood(getCell("mood")),
        moodLabel: getCell("mood")
      });
    };
  }
};
