import { readFileSync } from "node:fs";
import path from "node:path";
import { strToU8, zipSync } from "fflate";
import { createDefaultEnvironment } from "../../../scripts/import/defaultEnvironment";
import { createMemoryFile } from "../../../utils/files/readableFile";
import { prepareImport } from "../../../utils/import/prepareImport";

export const readSample = (name) =>
  new Uint8Array(readFileSync(path.join(__dirname, "../../fixtures/import", name)));

/** Returns a ZIP archive with a member for each name and text or bytes in `contentsByName`. */
export function createArchive(contentsByName, options) {
  const toMember = ([name, content]) => [
    name,
    typeof content === "string" ? strToU8(content) : content
  ];
  return zipSync(Object.fromEntries(Object.entries(contentsByName).map(toMember)), options);
}

/** Runs the pipeline on text or bytes, on 22 October 2026 in London, with the default answers. */
export function importContent(content, overrides) {
  const environment = createDefaultEnvironment({
    now: new Date("2026-10-22T19:14Z"),
    timeZone: "Europe/London"
  });
  return prepareImport(createMemoryFile(content), { ...environment, ...overrides });
}

export const importEntries = async (content, overrides) =>
  (await importContent(content, overrides)).contents.entries;
export const importEntry = async (content, overrides) =>
  (await importEntries(content, overrides))[0];
export const importJson = (value, overrides) => importContent(JSON.stringify(value), overrides);
export const joinLines = (...lines) => lines.join("\n");

export const DAYLIO_HEADER = "full_date,date,weekday,time,mood,activities,note_title,note";

/** Returns a Daylio CSV. Row `index` is on day `index + 1` of March 2024, unless it has a date. */
export function createDaylioCsv(...rows) {
  const toLine = (
    { date, time = "20:00", mood = "good", activities = "", title = "", note = "" },
    index
  ) =>
    `${date ?? `2024-03-${String(index + 1).padStart(2, "0")}`},,,${time},${mood},"${activities}","${title}","${note}"`;
  return joinLines(DAYLIO_HEADER, ...rows.map(toLine));
}

/** Returns the `readMonthEntries` of a diary that holds `entries`. */
export const createEntryReader = (entries) => async (month) =>
  entries.filter(({ date }) => date.startsWith(month));
