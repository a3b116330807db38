// Finds the table in a CSV file as people save it: any delimiter, with or without a header, and with
// titles above it.
import { findBest } from "../findBest";
import { hasDate, parseDate } from "../parseDate";
import { findColumnRole } from "./columnNames";
import { readRows } from "./readRows";

const DELIMITERS = [",", ";", "\t", "|"];
// Every row is padded to the header's length. Further cells join the last column.
const MAX_COLUMN_COUNT = 200;
export const SAMPLE_ROW_COUNT = 50;
export const DATE_ROLES = ["date", "timestamp", "day"];

export const isDateCell = (cell) => hasDate(parseDate(cell));
const isDatedRow = (row) => row.length > 1 && row.some(isDateCell);
const hasSeveralCells = (row) => row.filter((cell) => cell.trim()).length > 1;

/** Returns the row that names a date column and the most other columns, with that count. */
function findNamedHeader(rows) {
  let best = { index: -1, roleCount: 0 };
  rows.forEach((row, index) => {
    const roles = row.length > 1 ? row.map(findColumnRole).filter(Boolean) : [];
    const isBetter =
      roles.length > best.roleCount && roles.some((role) => DATE_ROLES.includes(role));
    if (isBetter && !isDatedRow(row)) best = { index, roleCount: roles.length };
  });
  return best;
}

/** Returns the index of the row above the first date, or -1 if that row is not a header. */
function findUnnamedHeader(rows) {
  const index = rows.findIndex(isDatedRow) - 1;
  return index >= 0 && hasSeveralCells(rows[index]) && !/\d/.test(rows[index][0]) ? index : -1;
}

/** Resolves to `{ delimiter, headerIndex }`. Papa's own guess fails on titles and short rows. */
async function detectLayout(text, scheduler) {
  const samples = [];
  for (const delimiter of DELIMITERS) {
    const rows = await readRows(text, delimiter, scheduler, SAMPLE_ROW_COUNT);
    samples.push({ delimiter, rows, header: findNamedHeader(rows) });
  }
  const named = findBest(samples, ({ header }) => header.roleCount);
  if (named.header.index >= 0)
    return { delimiter: named.delimiter, headerIndex: named.header.index };

  const { delimiter, rows } = findBest(samples, (sample) => sample.rows.filter(isDatedRow).length);
  return { delimiter, headerIndex: findUnnamedHeader(rows) };
}

/** Returns `columnCount` trimmed cells. Any more come from an unquoted delimiter in the last one. */
function fitRow(row, columnCount, delimiter) {
  const cells = row.slice(0, row.findLastIndex((cell) => cell.trim()) + 1);
  return Array.from({ length: columnCount }, (_, index) =>
    (index === columnCount - 1 ? cells.slice(index).join(delimiter) : (cells[index] ?? "")).trim()
  );
}

/** Returns an empty name for each cell of the shortest dated row. */
function createBlankHeader(rows) {
  const datedRows = rows.slice(0, SAMPLE_ROW_COUNT).filter(isDatedRow);
  return (findBest(datedRows, (row) => -row.length) ?? []).map(() => "");
}

/** Resolves to `{ header, rows }`, all of one length. Without a header, every name is "". */
export async function readTable(fileText, scheduler) {
  // Files that were joined have a byte order mark and a header in the middle.
  const text = fileText.replace(/\r\n?/g, "\n").replaceAll("\ufeff", "");
  const { delimiter, headerIndex } = await detectLayout(text, scheduler.getRange(0, 0));
  const allRows = await readRows(text, delimiter, scheduler.getRange(0, 0.7));
  const bodyRows = allRows.slice(headerIndex + 1);
  const names = allRows[headerIndex] ?? createBlankHeader(bodyRows);
  const header = names.slice(0, MAX_COLUMN_COUNT).map((name) => name.trim());
  const rows = await scheduler
    .getRange(0.7, 1)
    .mapItems(bodyRows, (row) => fitRow(row, header.length, delimiter));
  return { header, rows: rows.filter((row) => row.some((cell, index) => cell !== header[index])) };
}
