import { parseBackupFile } from "../../utils/backup/backupFile";
import { exportText, openSeededStorage } from "../storage/support/storageHarness";
import { createBackupText, createEntries } from "../support/backupFixtures";
import { createEntry, createGeneratedSketch } from "../support/diaryFixtures";

const DATE = "2026-01-02";
const GOOD_ENTRY = createEntry("2026-01-01");
const ENTRY = createEntry(DATE, "Café", "word");
const SKETCH = createGeneratedSketch("word");

function parseChangedFile({ entry, sketch, settings }) {
  const entries = [GOOD_ENTRY, { ...ENTRY, ...entry }];
  return parseBackupFile(
    createBackupText({ entries, sketches: [{ ...SKETCH, ...sketch }], settings })
  );
}

test.each([
  ["an impossible date", { date: "2026-02-30" }, null],
  ["no text", { text: " " }, DATE],
  ["a number for a text", { text: 7 }, DATE]
])("an entry with %s is left out, and the rest is kept", async (_name, entry, date) => {
  expect(await parseChangedFile({ entry })).toMatchObject({
    entries: [GOOD_ENTRY],
    omissions: [{ code: "invalid_entry", date }]
  });
});

test("3,000 good entries are kept beside one that is null", async () => {
  const entries = createEntries("2015-01-01", 3000);
  const backupFile = await parseBackupFile(createBackupText({ entries: [null, ...entries] }));
  expect(backupFile.entries).toHaveLength(3000);
});

test.each([
  ["an unknown slug", { entry: { sketchId: "lib:absent" } }],
  ["an absent sketch", { entry: { sketchId: "absent" } }],
  ["no sketchId", { entry: { sketchId: undefined } }],
  ["a malformed path", { sketch: { svgPath: "M0 0 L" } }],
  ["a sketch without lines", { sketch: { svgPath: null } }]
])("a day with %s keeps its line", async (_name, changes) => {
  expect(await parseChangedFile(changes)).toMatchObject({
    entries: [GOOD_ENTRY, { ...ENTRY, sketchId: "lib:writing" }],
    omissions: [{ code: "missing_sketch", date: DATE }]
  });
});

test("a line of 81 characters is shortened and kept whole as the note", async () => {
  const text = "a".repeat(81);
  expect(await parseChangedFile({ entry: { text } })).toMatchObject({
    entries: [GOOD_ENTRY, { text: "a".repeat(80), note: text }],
    omissions: [{ code: "long_text", date: DATE }]
  });
});

test.each([
  ["mood", { entry: { mood: 9 } }],
  ["note", { entry: { note: [] } }],
  ["fill", { sketch: { fills: [{ color: "red", svgPath: "Z" }] } }],
  ["drawing name", { sketch: { label: "a".repeat(41) } }]
])("a day with an invalid %s keeps its line and drawing", async (_name, changes) => {
  expect(await parseChangedFile(changes)).toMatchObject({
    entries: [GOOD_ENTRY, ENTRY],
    sketches: [{ svgPath: SKETCH.svgPath, fills: [] }],
    omissions: [{ code: "invalid_detail", date: DATE }]
  });
});

test("of two different entries on one date, the later edit is kept", async () => {
  const laterEntry = { ...GOOD_ENTRY, text: "Later", updatedAt: "2026-05-05T10:00:00.000Z" };
  const text = createBackupText({ entries: [laterEntry, GOOD_ENTRY] });
  expect(await parseBackupFile(text)).toMatchObject({
    entries: [laterEntry],
    omissions: [{ code: "duplicate_date", date: GOOD_ENTRY.date }]
  });
});

test("two different drawings with one id are reported", async () => {
  const sketches = [SKETCH, createGeneratedSketch("word", "tern")];
  const { omissions } = await parseBackupFile(createBackupText({ entries: [ENTRY], sketches }));
  expect(omissions).toEqual([{ code: "invalid_detail", date: DATE }]);
});

test("an invalid sketch that no entry uses is left out", async () => {
  const text = createBackupText({ entries: [GOOD_ENTRY], sketches: [{ id: "unused" }] });
  expect(await parseBackupFile(text)).toMatchObject({
    entries: [GOOD_ENTRY],
    omissions: [{ code: "unused_sketch", date: null }]
  });
});

test("an invalid setting is left out, and the others are kept", async () => {
  const backupFile = await parseChangedFile({
    settings: { reminderOn: true, reminderTime: "9:00" }
  });
  expect(backupFile.settings).toEqual({ reminderOn: true, sketchStyle: "color", language: null });
  expect(backupFile.omissions).toEqual([{ code: "invalid_settings", date: null }]);
});

test("a file saved as Latin-1 names the days whose letters were lost", async () => {
  const text = createBackupText({ entries: [GOOD_ENTRY, ENTRY], sketches: [SKETCH] });
  const { omissions } = await parseBackupFile(Buffer.from(text, "latin1").toString("utf8"));
  expect(omissions).toEqual([{ code: "garbled_text", date: DATE }]);
});

describe("a file that the app wrote", () => {
  async function parseEditedExport(searchText, replacement) {
    const { diary } = await openSeededStorage({ entries: [GOOD_ENTRY, ENTRY], sketches: [SKETCH] });
    return parseBackupFile((await exportText(diary)).replaceAll(searchText, replacement));
  }

  test("loses only the entry that has a syntax error", async () => {
    expect(await parseEditedExport('"Café"', "Café")).toMatchObject({
      entries: [GOOD_ENTRY],
      omissions: [{ code: "invalid_entry" }]
    });
  });

  test("loses only the drawing that has a syntax error", async () => {
    const { omissions } = await parseEditedExport('"seagull"', "\0\0");
    expect(omissions).toEqual([{ code: "missing_sketch", date: DATE }]);
  });

  test.each([
    ["an entry on several lines", ',"text"', ',\n"text"'],
    ["two entries on one line", "},\n", "},"],
    ["an entry on its first line", '"entries":[\n', '"entries":['],
    ["CRLF", "\n", "\r\n"]
  ])("is whole with %s", async (_name, searchText, replacement) => {
    expect(await parseEditedExport(searchText, replacement)).toMatchObject({
      entries: [GOOD_ENTRY, ENTRY],
      omissions: []
    });
  });
});
