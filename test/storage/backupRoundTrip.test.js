import * as fc from "fast-check";
import { parseBackupFile } from "../../utils/backup/backupFile";
import { BackupFileError } from "../../utils/backup/BackupFileError";
import { libraryItems, toLibrarySketch } from "../../utils/sketch/library";
import { toSvgPath } from "../../utils/sketch/svgPath";
import { normalizeEntryText, normalizeWord } from "../../utils/text/entryText";
import { createBackupText } from "../support/backupFixtures";
import { createDrawnSketch, createEntry, createGeneratedSketch } from "../support/diaryFixtures";
import { exportText, openStorage, readDays, saveDay } from "./support/storageHarness";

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
  sketch,
  savedAt: timestamp
});
const settings = fc.record({
  reminderOn: fc.boolean(),
  reminderTime: timestamp.map((value) => value.slice(11, 16)),
  sketchStyle: fc.constantFrom("color", "graphite"),
  language: fc.constantFrom(null, "ja")
});

/** Restores `backupFile` on a new installation and restarts it. */
async function restoreOnNewDevice(backupFile) {
  const storage = await openStorage();
  await storage.backupManager.restoreBackup(backupFile, { isCloudFile: false });
  return (await openStorage(storage)).diary;
}

test("backup then restore returns any diary unchanged", async () => {
  const property = fc.asyncProperty(fc.array(day), settings, async (days, savedSettings) => {
    const { diary } = await openStorage();
    await diary.updateSettings(savedSettings);
    for (const [index, input] of days.entries()) {
      const id = input.sketch.id ?? `sketch-${index}`;
      await saveDay(diary, input.date, { ...input, sketch: { ...input.sketch, id } });
    }

    const fileBytes = Buffer.from(await exportText(diary));
    const restoredDiary = await restoreOnNewDevice(await parseBackupFile(fileBytes.toString()));

    expect(await readDays(restoredDiary)).toEqual(await readDays(diary));
    expect(restoredDiary.getState().settings).toEqual(diary.getState().settings);
  });
  await fc.assert(property, { seed: 1, numRuns: 100 });
});

test("a sketch that two months share is exported once", async () => {
  const entries = ["2026-01-01", "2026-02-01"].map((date) => createEntry(date, "Line", "shared"));
  const fileText = createBackupText({ entries, sketches: [createDrawnSketch("shared")] });
  const diary = await restoreOnNewDevice(await parseBackupFile(fileText));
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
    const days = await readDays(await restoreOnNewDevice(backupFile));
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
