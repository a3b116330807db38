import * as fc from "fast-check";
import { MAX_BACKUP_BYTES } from "../../constants/limits";
import {
  findExportedAt,
  parseBackupFile,
  parseBackupFileInBatches
} from "../../utils/backup/backupFile";
import { BackupFileError } from "../../utils/backup/BackupFileError";
import { shiftDate } from "../../utils/dates/dates";
import {
  SAVED_AT,
  createBackupText,
  createDrawnSketch,
  createEntry,
  createGeneratedSketch
} from "../support/diaryFixtures";

const DATE = "2026-01-02";
const entries = [createEntry("2026-01-01", "Café", "drawn"), createEntry(DATE, "Gull", "word")];
const sketches = [createDrawnSketch("drawn"), createGeneratedSketch("word")];
const TEXT = createBackupText({ entries, sketches });
const FILE = JSON.parse(TEXT);

const changeFile = (changes) => JSON.stringify({ ...FILE, ...changes });
const changeEntry = (changes) =>
  changeFile({ entries: [entries[0], { ...entries[1], ...changes }] });
const changeSketch = (changes) =>
  changeFile({ sketches: [sketches[0], { ...sketches[1], ...changes }] });

function getRefusal(text) {
  try {
    parseBackupFile(text);
    return null;
  } catch (error) {
    if (!(error instanceof BackupFileError)) throw error;
    return { code: error.code, date: error.date };
  }
}

test.each([
  ["nothing changed", TEXT],
  ["a byte order mark", `\ufeff${TEXT}`],
  ["indentation and CRLF", JSON.stringify(FILE, null, 2).replaceAll("\n", "\r\n")],
  ["trailing spaces", `${TEXT}    `],
  ["spaces and a line break around a text", changeEntry({ text: " Gull\u0085" })],
  ["an unknown key", changeFile({ device: "phone" })],
  ["an unknown key in an entry", changeEntry({ mood: 3 })],
  ["lockOn in its settings", changeFile({ settings: { ...FILE.settings, lockOn: true } })]
])("a file with %s gives the clean BackupFile", (_name, text) => {
  expect(parseBackupFile(text)).toEqual(FILE);
});

test.each([
  ["an empty file", "empty", " \n"],
  ["truncated JSON", "incomplete", TEXT.slice(0, -1)],
  ["plain text", "not_a_backup", "Dear diary"],
  ["another app's JSON", "not_a_backup", '{"moods":[]}'],
  ["a file saved as Latin-1", "not_a_backup", Buffer.from(TEXT, "latin1").toString("utf8")],
  ["a newer version in another shape", "newer_version", '{"schemaVersion":2}'],
  ["a file without settings", "invalid_settings", changeFile({ settings: null })],
  ["an impossible date", "invalid_entry", changeEntry({ date: "2026-02-30" })],
  ["a repeated sketch id", "invalid_sketch", changeSketch({ id: "drawn" })],
  ["a sketch with a library id", "invalid_sketch", changeSketch({ id: "lib:cloud" })]
])("%s is refused as %s", (_name, code, text) => {
  expect(getRefusal(text)).toEqual({ code });
});

test.each([
  ["a duplicate date", "duplicate_date", changeFile({ entries: [entries[1], entries[1]] })],
  ["a missing sketch", "missing_sketch", changeEntry({ sketchId: "absent" })],
  ["an unknown library sketch", "missing_sketch", changeEntry({ sketchId: "lib:absent" })],
  ["a malformed path", "invalid_sketch", changeSketch({ svgPath: "M0 0 L" })],
  ["a word sketch without a path", "invalid_sketch", changeSketch({ svgPath: null })],
  ["81 characters", "invalid_entry", changeEntry({ text: "a".repeat(81) })],
  [
    "an overlong timestamp",
    "invalid_entry",
    changeEntry({ createdAt: `${DATE}T00:00:00.${"0".repeat(100)}Z` })
  ]
])("%s is refused as %s, with its date", (_name, code, text) => {
  expect(getRefusal(text)).toEqual({ code, date: DATE });
});

test("a file over 100 MB is refused", () => {
  expect(getRefusal(TEXT.padEnd(MAX_BACKUP_BYTES + 1))).toEqual({ code: "too_large" });
});

test("any text or JSON value is refused with a BackupFileError", () => {
  const text = fc.oneof(fc.string({ unit: "binary" }), fc.json());
  fc.assert(
    fc.property(text, (value) => getRefusal(value) !== null),
    { seed: 1, numRuns: 500 }
  );
});

test("a file cut at any length is refused as incomplete", () => {
  const codes = [...TEXT.slice(1)].map((_, index) => getRefusal(TEXT.slice(0, index + 1))?.code);
  expect(new Set(codes)).toEqual(new Set(["incomplete"]));
});

test("parsing in batches gives the same result and reports progress", async () => {
  const dates = Array.from({ length: 400 }, (_, days) => shiftDate(DATE, { days }));
  const text = createBackupText({ entries: dates.map((date) => createEntry(date)) });
  const onProgress = jest.fn();

  expect(await parseBackupFileInBatches(text, onProgress)).toEqual(parseBackupFile(text));
  expect(onProgress.mock.calls).toEqual([[0], [0], [0.5], [1]]);
});

test("findExportedAt ignores a line that quotes the key", () => {
  const text = JSON.stringify({ text: '"exportedAt":"never"', exportedAt: SAVED_AT });
  expect(findExportedAt(text)).toBe(SAVED_AT);
});
