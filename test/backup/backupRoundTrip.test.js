import * as fc from "fast-check";
import { parseBackupFile } from "../../utils/backup/backupFile";
import { BackupFileError } from "../../utils/backup/BackupFileError";
import { libraryItems, toLibrarySketch } from "../../utils/sketch/library";
import { toSvgPath } from "../../utils/sketch/svgPath";
import { normalizeEntryText, normalizeWord } from "../../utils/text/entryText";
import { exportText, openStorage, readDays, saveDay } from "../storage/support/storageHarness";
import { createBackupText } from "../support/backupFixtures";
import { createDrawnSketch, createEntry, createGeneratedSketch } from "../support/diaryFixtures";
import { restoreFile, runBackup } from "./support/backupScenarios";

const timestamp = fc
  .date({ min: new Date("1900-01-01"), max: new Date("2100-01-01"), noInvalidDate: true })
  .map((instant) => instant.toISOString());
const text = fc.oneof(
  fc.string({ unit: "grapheme", maxLength: 80, size: "max" }),
  fc.string({ unit: "binary" }),
  fc.string({ unit: fc.constantFrom('"', "\\", "\0", "\ud83d", "\ufffd", "\ufeff", "$&", "]}") })
);
const coordinate = fc.nat(1000).map((thousandths) => thousandths / 1000);
const points = fc.array(fc.tuple(coordinate, coordinate), { minLength: 1 });
const stroke = fc.record({ points, width: fc.double({ min: 0.005, max: 0.03, noNaN: true }) });

const sketch = fc.oneof(
  fc.constantFrom(...libraryItems.map(toLibrarySketch)),
  fc
    .tuple(fc.array(stroke, { minLength: 1 }), timestamp)
    .map(([strokes, createdAt]) => ({ ...createDrawnSketch(), strokes, createdAt })),
  fc.tuple(text, points).map(([word, pathPoints]) => ({
    ...createGeneratedSketch(undefined, normalizeWord(word)),
    svgPath: toSvgPath(pathPoints)
  }))
);
const day = fc.record({
  date: timestamp.map((value) => value.slice(0, 10)),
  text: text.map(normalizeEntryText).filter(Boolean),
  mood: fc.constantFrom(null, 1, 5),
  sketch,
  savedAt: timestamp
});
const settings = fc.record({
  reminderOn: fc.boolean(),
  reminderTime: timestamp.map((value) => value.slice(11, 16)),
  sketchStyle: fc.constantFrom("color", "graphite"),
  language: fc.constantFrom(null, "ja")
});

/** Restores `fileText` on a new installation and restarts it. */
async function restoreOnNewDevice(fileText) {
  const storage = await openStorage();
  await restoreFile(storage, fileText);
  return (await openStorage(storage)).diary;
}

async function uploadText(storage) {
  await runBackup(storage);
  return storage.backupStore.text;
}

test.each([
  ["an exported copy", ({ diary }) => exportText(diary)],
  ["the cloud file", uploadText]
])("%s restores any diary unchanged", async (_name, createText) => {
  const property = fc.asyncProperty(
    fc.array(day, { minLength: 1 }),
    settings,
    async (days, savedSettings) => {
      const storage = await openStorage();
      const { diary } = storage;
      await diary.updateSettings(savedSettings);
      for (const [index, input] of days.entries()) {
        const id = input.sketch.id ?? `sketch-${index}`;
        await saveDay(diary, input.date, { ...input, sketch: { ...input.sketch, id } });
      }

      const fileBytes = Buffer.from(await createText(storage));
      const restoredDiary = await restoreOnNewDevice(fileBytes.toString());

      expect(await readDays(restoredDiary)).toEqual(await readDays(diary));
      expect(restoredDiary.getState().settings).toMatchObject(savedSettings);
    }
  );
  await fc.assert(property, { seed: 1, numRuns: 50 });
});

test("a note, a pencil colour and a fill survive a restore and an export", async () => {
  const { strokes, ...drawnSketch } = createDrawnSketch("drawn");
  const fills = [{ color: "red", svgPath: "M0 0L1 0L1 1" }];
  const fileText = createBackupText({
    entries: [{ ...createEntry("2026-01-01", "Line", "drawn"), note: "Two\nparagraphs" }],
    sketches: [{ ...drawnSketch, strokes: [{ ...strokes[0], color: "blue" }], fills }]
  });
  const diary = await restoreOnNewDevice(fileText);
  expect(JSON.parse(await exportText(diary))).toEqual(JSON.parse(fileText));
});

test("a sketch that two months share is exported once", async () => {
  const entries = ["2026-01-01", "2026-02-01"].map((date) => createEntry(date, "Line", "shared"));
  const fileText = createBackupText({ entries, sketches: [createDrawnSketch("shared")] });
  const diary = await restoreOnNewDevice(fileText);
  expect(JSON.parse(await exportText(diary))).toEqual(JSON.parse(fileText));
});

test("a file with any one value replaced is refused, or else gives readable days", async () => {
  const fileText = createBackupText({
    entries: [createEntry("2026-01-01", "One", "drawn"), createEntry("2026-02-01", "Two", "word")],
    sketches: [createDrawnSketch("drawn"), createGeneratedSketch("word")]
  });
  const originalValues = [];
  JSON.parse(fileText, (_key, value) => {
    originalValues.push(value);
    return value;
  });
  const replacement = fc.oneof(fc.jsonValue(), fc.constantFrom(undefined, ...originalValues));

  async function checkReplacement(valueIndex, newValue) {
    let visitCount = 0;
    const file = JSON.parse(fileText, (_key, value) =>
      visitCount++ === valueIndex ? newValue : value
    );
    let backupFile;
    try {
      backupFile = await parseBackupFile(JSON.stringify(file) ?? "");
    } catch (error) {
      expect(error).toBeInstanceOf(BackupFileError);
      return;
    }
    const days = await readDays(await restoreOnNewDevice(JSON.stringify(file)));
    expect(days.filter((restoredDay) => restoredDay.sketch)).toHaveLength(
      backupFile.entries.length
    );
  }

  const property = fc.asyncProperty(
    fc.nat(originalValues.length - 1),
    replacement,
    checkReplacement
  );
  await fc.assert(property, { seed: 1, numRuns: 400 });
});
