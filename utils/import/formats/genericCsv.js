import { findColumnRole } from "../csv/columnNames";
import { assignRoles, findDateSource, listColumns } from "../csv/columnRoles";
import { listDetails } from "../csv/extraColumns";
import { removeGuard } from "../csv/formulaGuard";
import { DATE_ROLES } from "../csv/readTable";
import { ImportError } from "../ImportError";
import { findStandardMood, parseScore, toMood } from "../moodLabels";
import { parseTime } from "../parseDate";
import { createRecord } from "../records";

const CONTENT_ROLES = ["title", "text", "mood", "activities"];

/** Any table with a date column and a column of text, moods or activities. */
export const genericCsv = {
  name: "csv",

  createRowParser({ header, rows }, { timeZone }) {
    const namedRoles = header.map(findColumnRole);
    const dateSource = findDateSource(namedRoles, rows, timeZone);
    if (!dateSource) {
      if (!namedRoles.some((role) => DATE_ROLES.includes(role))) return null;
      throw new ImportError("no_dates", "no column holds dates with a day, month and year");
    }
    const roles = assignRoles(namedRoles, rows, dateSource.indexes);
    if (!roles.some((role) => CONTENT_ROLES.includes(role))) {
      throw new ImportError("no_text_column", "no column beside the dates holds text");
    }
    const detailColumns = listColumns(roles, null);
    const moodColumn = roles.indexOf("mood");
    const isFivePointScale = rows
      .map((row) => row[moodColumn] ?? "")
      .every((label) => parseScore(label) === null || toMood(label));

    return (guardedRow) => {
      const row = guardedRow.map(removeGuard);
      const joinCells = (role, separator = "\n") =>
        row.filter((_, index) => roles[index] === role).join(separator);
      const dateFields = dateSource.parseRowDate(row);
      const moodLabel = joinCells("mood");
      return createRecord({
        ...dateFields,
        sortKey: parseTime(joinCells("time")) ?? dateFields.sortKey ?? 0,
        title: joinCells("title"),
        text: joinCells("text"),
        activities: joinCells("activities", "|").split("|"),
        details: listDetails(row, header, detailColumns),
        mood: findStandardMood(moodLabel) ?? (isFivePointScale ? toMood(moodLabel) : null),
        moodLabel
      });
    };
  }
};
