import * as fc from "fast-check";
import { MAX_BACKUP_BYTES } from "../../constants/limits";
import { parseBackupFile, readBackupFile } from "../../utils/backup/backupFile";
import { findExportedAt, inspectBackupFile } from "../../utils/backup/backupFormat";
import { createMemoryFile } from "../../utils/files/readableFile";
import { createBackupText, createEntries } from "../support/backupFixtures";
import {
  SAVED_AT,
  createDrawnSketch,
  createEntry,
  createGeneratedSketch
} from "../support/diaryFixtures";

const entries = [
  createEntry("2026-01-01", "Café }}", "drawn"),
  createEntry("2026-01-02", "Gull", "word")
];
const sketches = [createDrawnSketch("drawn"), createGeneratedSketch("word")];
const TEXT = createBackupText({ entries, sketches });
const FILE = JSON.parse(TEXT);
const TRUNCATED_TEXTS = [...TEXT.slice(1)].map((_, index) => TEXT.slice(0, index + 1));

const changeFile = (changes) => JSON.stringify({ ...FILE, ...changes });
const changeEntry = (changes) =>
  changeFile({ entries: [entries[0], { ...entries[1], ...changes }] });

const getErrorCode = (content) =>
  readBackupFile(createMemoryFile(content)).then(
    () => null,
    (error) => error.code
  );

test.each([
  ["nothing changed", TEXT],
  ["a byte order mark", `\ufeff${TEXT}`],
  ["indentation and CRLF", JSON.stringify(FILE, null, 2).replaceAll("\n", "\r\n")],
  ["trailing spaces", `${TEXT}    `],
  ["its keys in another order", JSON.stringify(Object.fromEntries(Object.entries(FILE).reverse()))],
  ["spaces and a line break around a text", changeEntry({ text: " Gull\u0085" })],
  ["an unknown key", changeFile({ device: "phone" })],
  ["an unknown key in an entry", changeEntry({ weather: "fog" })],
  ["an entry without updatedAt", changeEntry({ updatedAt: undefined })],
  ["an entry with an invalid createdAt", changeEntry({ createdAt: "yesterday" })],
  ["an identical duplicate entry", changeFile({ entries: [...entries, entries[0]] })],
  ["an identical duplicate sketch", changeFile({ sketches: [...sketches, sketches[0]] })],
  ["lockOn in its settings", changeFile({ settings: { ...FILE.settings, lockOn: true } })]
])("a file with %s gives the same result as a clean one", async (_name, text) => {
  expect(await readBackupFile(createMemoryFile(text))).toEqual({
    exportedAt: SAVED_AT,
    entries,
    sketches,
    settings: { reminderOn: false, reminderTime: "21:00", sketchStyle: "color", language: null },
    omissions: []
  });
});

test.each([
  ["an empty file", "empty", " \n"],
  ["plain text", "not_a_backup", "Dear diary"],
  ["a ZIP archive", "not_a_backup", Buffer.from([0x50, 0x4b, 3, 4, 0, 0xff])],
  ["another app's JSON", "not_a_backup", '{"moods":[]}'],
  ["another app's truncated JSON", "not_a_backup", '{"moods":[1,2'],
  ["another app's JSON with schemaVersion 2", "not_a_backup", '{"schemaVersion":2,"notes":[]}'],
  [
    "another diary's JSON with schemaVersion 9",
    "not_a_backup",
    JSON.stringify({ schemaVersion: 9, exportedAt: SAVED_AT, entries: [{ body: "Hello" }] })
  ],
  ["an RTF note", "rich_text", "{\\rtf1\\ansi Dear diary}"],
  ["UTF-16 little-endian", "wrong_encoding", Buffer.from(`\ufeff${TEXT}`, "utf16le")],
  ["UTF-16 big-endian", "wrong_encoding", Buffer.from(`\ufeff${TEXT}`, "utf16le").swap16()],
  ["UTF-16 without a byte order mark", "wrong_encoding", Buffer.from(TEXT, "utf16le")],
  ["a syntax error in the middle", "malformed", TEXT.replace('"Gull"', "Gull")],
  ["a backup without entries", "malformed", changeFile({ entries: null })],
  ["a newer version", "newer_version", changeFile({ schemaVersion: 3, app: undefined })],
  ["a newer version in another shape", "newer_version", '{"schemaVersion":3,"app":"Pencilday"}']
])("%s is refused as %s", async (_name, code, content) => {
  expect(await getErrorCode(content)).toBe(code);
});

test("a file over 100 MB is refused before it is read", async () => {
  const file = { size: MAX_BACKUP_BYTES + 1, readBytes: jest.fn() };
  await expect(readBackupFile(file)).rejects.toMatchObject({ code: "too_large" });
  expect(file.readBytes).not.toHaveBeenCalled();
});

test("any text or JSON value is refused with a BackupFileError", async () => {
  const text = fc.oneof(fc.string({ unit: "binary" }), fc.json());
  const property = fc.asyncProperty(text, (value) =>
    expect(parseBackupFile(value)).rejects.toMatchObject({ name: "BackupFileError" })
  );
  await fc.assert(property, { seed: 1, numRuns: 300 });
});

test("a file cut at any length is refused as incomplete", async () => {
  const codes = await Promise.all(TRUNCATED_TEXTS.map(getErrorCode));
  expect(new Set(codes)).toEqual(new Set(["incomplete"]));
});

test("a character that spans two read ranges is decoded whole", async () => {
  const longEntry = { ...entries[0], note: "비".repeat(800000) };
  const file = createMemoryFile(changeFile({ entries: [longEntry] }));
  const [{ note }] = (await readBackupFile(file)).entries;
  expect(note === longEntry.note).toBe(true);
});

describe("a large file", () => {
  const text = createBackupText({ entries: createEntries("2020-01-01", 400) });

  test("reports progress", async () => {
    const onProgress = jest.fn();
    await parseBackupFile(text, { onProgress });
    expect(onProgress.mock.calls).toEqual([[0.875], [1]]);
  });

  test("stops when the signal aborts", async () => {
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };
    await expect(parseBackupFile(text, options)).rejects.toMatchObject({ name: "AbortError" });
  });
});

describe("inspectBackupFile", () => {
  const isTruncated = async (text) => (await inspectBackupFile(createMemoryFile(text))).isTruncated;

  test("recognizes a write that stopped at any length", async () => {
    const results = await Promise.all(["", ...TRUNCATED_TEXTS].map(isTruncated));
    expect(new Set(results)).toEqual(new Set([true]));
  });

  test.each([0, 1, 255, 256, 5000])(
    "accepts a whole file with %i spaces of padding",
    async (count) => {
      expect(await isTruncated(TEXT + " ".repeat(count))).toBe(false);
    }
  );
});

test("findExportedAt ignores a line that quotes the key", () => {
  const text = JSON.stringify({ text: '"exportedAt":"never"', exportedAt: SAVED_AT });
  expect(findExportedAt(text)).toBe(SAVED_AT);
});

test("a whole file with a trailing comma is refused as malformed, not as incomplete", async () => {
  const text = createBackupText().replace(/\}$/, ",}");
  await expect(parseBackupFile(text)).rejects.toMatchObject({ code: "malformed" });
});
