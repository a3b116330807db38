// Recognises the format of a text by its content. A Source is `{ format, records }`, or for a
// Pencilday backup `{ format, backup }`.
import { strToU8 } from "fflate";
import { parseBackupFile } from "../backup/backupFile";
import { parseJson } from "../common/parseJson";
import { readTable } from "./csv/readTable";
import { daylioBackup } from "./formats/daylioBackup";
import { daylioCsv } from "./formats/daylioCsv";
import { dayOne } from "./formats/dayOne";
import { genericCsv } from "./formats/genericCsv";
import { joodle } from "./formats/joodle";
import { journey } from "./formats/journey";
import { pencildayCsv } from "./formats/pencildayCsv";
import { pixels } from "./formats/pixels";
import { pixy } from "./formats/pixy";
import { ImportError } from "./ImportError";
import { createRecord } from "./records";

// The first format that recognises the content is used.
const JSON_FORMATS = [daylioBackup, dayOne, journey, pixy, joodle, pixels];
const CSV_FORMATS = [daylioCsv, pencildayCsv, genericCsv];

// Also after a comment or a code fence, so that edited JSON is refused and not read as a table.
const JSON_START = /^\s*(?:[/#`].*[\r\n]\s*){0,3}(?:\{|\[\s*(?:[{[\]]|$))/;
// "{" and the character after it, in base64.
const BASE64_JSON_START = /^e[wy][A-Za-z\d+/]{18}/;
const BASE64_CHUNK = /.{1,65536}/g;

async function decodeBase64Text(base64, scheduler) {
  const decoder = new TextDecoder();
  const parts = await scheduler.mapItems(base64.replace(/\s/g, "").match(BASE64_CHUNK), (chunk) => {
    try {
      return decoder.decode(strToU8(atob(chunk), true), { stream: true });
    } catch {
      throw new ImportError("damaged_file", "the base64 is truncated or malformed");
    }
  });
  return parts.join("");
}

async function parseBackup(text, scheduler) {
  try {
    return {
      format: "pencilday-backup",
      backup: await parseBackupFile(text, scheduler.taskOptions)
    };
  } catch (error) {
    if (error.code === "not_a_backup") return null;
    throw error;
  }
}

/** An item of an unexpected shape becomes a Record without a date, which counts as unreadable. */
function parseItem(format, item, context) {
  try {
    return format.parseItem(item, context);
  } catch {
    return createRecord({});
  }
}

async function parseJsonSource(text, { timeZone, scheduler }) {
  await scheduler.yieldIfDue(0);
  const json = parseJson(text.trim());
  const format = json && JSON_FORMATS.find(({ findItems }) => findItems(json));
  if (format) {
    const records = await scheduler.mapItems(format.findItems(json), (item) =>
      parseItem(format, item, { json, timeZone })
    );
    return { format: format.name, records };
  }

  await scheduler.yieldIfDue(0);
  const source = await parseBackup(text, scheduler);
  if (source) return source;
  if (!json) throw new ImportError("damaged_file", "the JSON is truncated or malformed");
  throw new ImportError("unknown_format", "the JSON has the fields of no known diary app");
}

async function parseCsvSource(text, { timeZone, scheduler }) {
  const table = await readTable(text, scheduler.getRange(0, 0.3));
  if (table.header.length > 0 && table.rows.length === 0) {
    throw new ImportError("no_days", "the table has a header and no rows");
  }
  for (const format of CSV_FORMATS) {
    await scheduler.yieldIfDue(0.3);
    const parseRow = format.createRowParser(table, { timeZone });
    if (parseRow) {
      const records = await scheduler.getRange(0.3, 1).mapItems(table.rows, parseRow);
      return { format: format.name, records: format.isNewestFirst ? records.reverse() : records };
    }
  }
  throw new ImportError("no_date_column", "the text is not JSON, nor a table with a date column");
}

/** Resolves to the Source in `text`, or rejects with an ImportError or a BackupFileError. */
export async function parseSource(text, { timeZone, scheduler }) {
  if (text.trim() === "") throw new ImportError("empty", "the file has no text");
  if (BASE64_JSON_START.test(text)) {
    const json = await decodeBase64Text(text, scheduler.getRange(0, 0.3));
    return parseJsonSource(json, { timeZone, scheduler: scheduler.getRange(0.3, 1) });
  }
  const parseText = JSON_START.test(text) ? parseJsonSource : parseCsvSource;
  return parseText(text, { timeZone, scheduler });
}
