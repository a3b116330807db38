import Papa from "papaparse";

const WINDOW_LENGTH = 8 * 1024;

/** Returns the rows of `text` before its first quoting error, their length, and that error. */
function parseUntilError(text, delimiter) {
  const result = { rows: [], length: 0, errorCode: null };
  Papa.parse(text, {
    delimiter,
    newline: "\n",
    step({ data, errors, meta }, parser) {
      if (errors.length > 0) {
        result.errorCode = errors[0].code;
        parser.abort();
      } else {
        result.rows.push(data);
        result.length = meta.cursor;
      }
    }
  });
  return result;
}

function findLineEnd(text, offset) {
  const index = text.indexOf("\n", offset);
  return index === -1 ? text.length : index + 1;
}

/** Returns the cells of a line with a stray quotation mark, which stays in the text. */
function parseMalformedLine(line, delimiter) {
  const { data, errors } = Papa.parse(line, { delimiter });
  return errors.some(({ code }) => code === "MissingQuotes") ? line.split(delimiter) : data[0];
}

/** Returns the `rows` of a part of `text` that starts at `offset`, and the next part's offset. */
function readWindow(text, delimiter, offset, windowLength = WINDOW_LENGTH) {
  const windowEnd = findLineEnd(text, offset + windowLength);
  const { rows, length, errorCode } = parseUntilError(text.slice(offset, windowEnd), delimiter);
  if (!errorCode) return { rows, nextOffset: windowEnd };

  const isCellCut = errorCode === "MissingQuotes" && windowEnd < text.length;
  if (isCellCut && length === 0) return readWindow(text, delimiter, offset, windowLength * 2);
  if (isCellCut) return { rows, nextOffset: offset + length };

  // An unclosed quotation mark would make the following rows part of its cell.
  const lineEnd = findLineEnd(text, offset + length);
  const line = text.slice(offset + length, lineEnd).trimEnd();
  return { rows: [...rows, parseMalformedLine(line, delimiter)], nextOffset: lineEnd };
}

/** Resolves to the first `maxRowCount` rows of `text` that are not blank. */
export async function readRows(text, delimiter, scheduler, maxRowCount = Infinity) {
  const rows = [];
  for (let offset = 0; offset < text.length && rows.length < maxRowCount;) {
    await scheduler.yieldIfDue(offset / text.length);
    const window = readWindow(text, delimiter, offset);
    window.rows.forEach((row) => row.some((cell) => cell.trim()) && rows.push(row));
    offset = window.nextOffset;
  }
  return rows.slice(0, maxRowCount);
}
