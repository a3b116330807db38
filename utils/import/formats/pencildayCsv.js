import { SPREADSHEET_HEADERS, findColumn } from "../csv/columnNames";
import { listDrawingNames, toNameKey } from "../csv/drawingNames";
import { listDetails, listOtherColumns } from "../csv/extraColumns";
import { removeGuard } from "../csv/formulaGuard";
import { findStandardMood, toMood } from "../moodLabels";
import { parseDateField } from "../parseDate";
import { createRecord } from "../records";

function findLanguage(header) {
  return Object.keys(SPREADSHEET_HEADERS).find((language) =>
    ["date", "line", "drawing"].every(
      (field) => findColumn(header, SPREADSHEET_HEADERS[language][field]) >= 0
    )
  );
}

/** The spreadsheet that the app exports, in any of its languages. */
export const pencildayCsv = {
  name: "pencilday-csv",

  createRowParser({ header }, { timeZone }) {
    const language = findLanguage(header);
    if (!language) return null;
    const columns = Object.fromEntries(
      Object.entries(SPREADSHEET_HEADERS[language]).map(([field, name]) => [
        field,
        findColumn(header, name)
      ])
    );
    const otherColumns = listOtherColumns(header, Object.values(columns));
    const sketchIdsByName = new Map(
      listDrawingNames(language).map(({ sketchId, name }) => [toNameKey(name), sketchId])
    );

    return (row) => {
      const getCell = (field) => removeGuard(row[columns[field]] ?? "");
      return createRecord({
        ...parseDateField(getCell("date"), timeZone),
        line: getCell("line"),
        text: getCell("note"),
        details: listDetails(row, header, otherColumns),
        mood: toMood(getCell("mood")) ?? findStandardMood(getCell("mood")),
        moodLabel: getCell("mood"),
        sketchId: sketchIdsByName.get(toNameKey(getCell("drawing"))) ?? null
      });
    };
  }
};
