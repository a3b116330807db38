import { findColumnRole } from "../csv/columnNames";
import { listDetails, listOtherColumns } from "../csv/extraColumns";
import { removeGuard } from "../csv/formulaGuard";
import { DATE_ROLES, SAMPLE_ROW_COUNT, isDateCell } from "../csv/readTable";
import { ImportError } from "../ImportError";
import { findStandardMood, parseScore, toMood } from "../moodLabels";
import { hasDate, parseDate, parseDateField, parseTime } from "../parseDate";
import { createRecord } from "../records";

// A column with more values than this is free text, whatever its name.
const MAX_MOOD_LABEL_COUNT = 101;

/** Returns `{ indexes, parseRowDate }` for the best columns that hold dates, or undefined. */
function findDateSource(roles, sampleRows, timeZone) {
  const namedSources = [
    ["date"],
    ["year", "month", "day"],
    ["year", "date"],
    ["timestamp"],
    ["day"]
  ]
    .map((sourceRoles) => sourceRoles.map((role) => roles.indexOf(role)))
    .filter((indexes) => !indexes.includes(-1))
    .map((indexes) => ({
      indexes,
      parseRowDate: (row) => parseDateField(indexes.map((index) => row[index]).join(" "), timeZone)
    }));
  const unnamedSources = roles.map((_, index) => ({
    indexes: [index],
    parseRowDate: (row) => parseDate(row[index])
  }));
  const countDates = ({ parseRowDate }) => sampleRows.map(parseRowDate).filter(hasDate).length;
  return (
    namedSources.find((source) => countDates(source) > 0) ??
    unnamedSources.find((source) => countDates(source) >= sampleRows.length / 2)
  );
}

/** Returns, of `indexes`, the column with the most different text, or undefined if none has any. */
function findMainTextColumn(indexes, sampleRows) {
  const lengths = indexes.map(
    (index) =>
      [...new Set(sampleRows.map((row) => row[index]))].join("").replace(/[\d\s.,:/-]/g, "").length
  );
  return indexes[lengths.indexOf(Math.max(1, ...lengths))];
}

/** Returns the index of the mood column, or -1, and a function that reads a label's mood. */
function findMoodSource(roles, rows) {
  const index = roles.indexOf("mood");
  const labels = [...new Set(rows.map((row) => row[index] ?? ""))];
  const isFivePointScale = labels.every((label) => parseScore(label) === null || toMood(label));
  return {
    moodColumn: labels.length <= MAX_MOOD_LABEL_COUNT ? index : -1,
    parseMood: (label) => findStandardMood(label) ?? (isFivePointScale ? toMood(label) : null)
  };
}

/** Any table with a date column and a text or mood column. */
export const genericCsv = {
  name: "csv",

  createRowParser({ header, rows }, { timeZone }) {
    const roles = header.map(findColumnRole);
    const listColumns = (role) => [...roles.keys()].filter((index) => roles[index] === role);
    const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
    const dateSource = findDateSource(roles, sampleRows, timeZone);
    if (!dateSource && !roles.some((role) => DATE_ROLES.includes(role))) return null;
    if (!dateSource)
      throw new ImportError("no_dates", "no column holds dates with a day, month and year");

    const { moodColumn, parseMood } = findMoodSource(roles, rows);
    const [titleColumn, timeColumn] = [roles.indexOf("title"), roles.indexOf("time")];
    const activityColumns = listColumns("activities");
    const contentColumns = [titleColumn, moodColumn, ...activityColumns, ...listColumns("text")];
    const otherColumns = listOtherColumns(header, [
      ...dateSource.indexes,
      timeColumn,
      ...contentColumns,
      ...listColumns("ignored")
    ])
      // Such as the time of the last edit.
      .filter((index) => !sampleRows.every((row) => isDateCell(row[index])));

    const isTextNamed = roles.includes("text") || roles.includes("title");
    const unnamedColumns = otherColumns.filter((index) => roles[index] === null);
    const textColumns = isTextNamed
      ? listColumns("text")
      : [findMainTextColumn(unnamedColumns, sampleRows) ?? -1];
    if ([...contentColumns, ...textColumns].every((index) => index === -1)) {
      throw new ImportError("no_text_column", "no column beside the dates holds text");
    }
    const detailColumns = otherColumns.filter((index) => !textColumns.includes(index));

    return (guardedRow) => {
      const row = guardedRow.map(removeGuard);
      const dateFields = dateSource.parseRowDate(row);
      return createRecord({
        ...dateFields,
        sortKey: parseTime(row[timeColumn] ?? "") ?? dateFields.sortKey ?? 0,
        title: row[titleColumn],
        text: textColumns.map((index) => row[index]).join("\n"),
        activities: activityColumns.flatMap((index) => row[index].split("|")),
        details: listDetails(row, header, detailColumns),
        mood: parseMood(row[moodColumn] ?? ""),
        moodLabel: row[moodColumn]
      });
    };
  }
};
