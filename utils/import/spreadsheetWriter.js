// Writes the diary as CSV. formats/pencildayCsv.js reads it back.
import Papa from "papaparse";
import { SPREADSHEET_HEADERS } from "./csv/columnNames";
import { listDrawingNames } from "./csv/drawingNames";
import { NEEDS_GUARD } from "./csv/formulaGuard";

// Without it, Excel does not read the file as UTF-8.
const BYTE_ORDER_MARK = "\ufeff";

/**
 * Returns the file's `header` text and `writeDays(days)`, which returns the text of further rows.
 * `language` is the app's, and `languageTag` the phone's region.
 */
export function createSpreadsheetWriter({ language, languageTag }) {
  // Where the comma is the decimal sign, Excel splits columns at semicolons.
  const delimiter = (0.5).toLocaleString(languageTag).includes(",") ? ";" : ",";
  const writeRows = (rows) =>
    rows.length > 0
      ? `${Papa.unparse(rows, { delimiter, quotes: true, escapeFormulae: NEEDS_GUARD })}\r\n`
      : "";
  const namesBySketchId = new Map(
    listDrawingNames(language).map(({ sketchId, name }) => [sketchId, name])
  );

  function toRow({ entry: { date, text, mood, sketchId, note }, sketch }) {
    return [date, text, mood, namesBySketchId.get(sketchId) ?? sketch?.label, note];
  }

  return {
    header: BYTE_ORDER_MARK + writeRows([Object.values(SPREADSHEET_HEADERS[language])]),
    writeDays: (days) => writeRows(days.map(toRow))
  };
}

/** Returns the name and type under which a spreadsheet exported on `date` is shared. */
export function describeSpreadsheetFile(date) {
  return {
    name: `pencilday-${date}.csv`,
    mimeType: "text/csv",
    UTI: "public.comma-separated-values-text"
  };
}
