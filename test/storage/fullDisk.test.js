import { isDiskFullError } from "../../storage/keyValue/storageErrors";
import { createDrawnSketch, createEntry } from "../support/diaryFixtures";
import { expectExactRecords, readModel } from "./support/diaryModel";
import { listDates, openSeededStorage, openStorage, saveDay } from "./support/storageHarness";
import { joinValues, limitFreeBytes } from "./support/storedValues";

const DATES = ["2026-01-01", "2026-01-02", "2026-02-01"];

async function openWithFullDisk() {
  const storage = await openSeededStorage({
    entries: [
      { ...createEntry(DATES[0], "Drawn day", "drawn"), note: "A note" },
      { ...createEntry(DATES[1]), note: "Another note" },
      createEntry(DATES[2])
    ],
    sketches: [createDrawnSketch("drawn", "Biscuit")]
  });
  limitFreeBytes(storage.keyValueStore, 0);
  return storage;
}

async function expectDatesAfterRestart(storage, expectedDates) {
  const restartedStorage = await openStorage(storage);
  expect(await listDates(restartedStorage.diary)).toEqual(expectedDates);
  expectExactRecords(restartedStorage, await readModel(restartedStorage));
}

test.each(DATES)("%s can be deleted", async (date) => {
  const storage = await openWithFullDisk();
  await storage.diary.deleteEntry(date);
  await expectDatesAfterRestart(
    storage,
    DATES.filter((other) => other !== date)
  );
});

test.each(DATES)("%s can be deleted after a save that fitted only in the journal", async (date) => {
  const storage = await openWithFullDisk();
  const trySave = () => saveDay(storage.diary, "2026-02-02").catch(() => null);
  while (!(await trySave())) storage.keyValueStore.capacityBytes += 50;
  expect(storage.keyValueStore.values.has("pencilday:journal")).toBe(true);

  await storage.diary.deleteEntry(date);

  await expectDatesAfterRestart(storage, [
    ...DATES.filter((other) => other !== date),
    "2026-02-02"
  ]);
});

test("the whole diary can be deleted", async () => {
  const storage = await openWithFullDisk();
  await storage.diary.replaceDiary({ entries: [], sketches: [] });
  await expectDatesAfterRestart(storage, []);
});

test("a merge that does not fit changes nothing", async () => {
  const { diary, keyValueStore } = await openWithFullDisk();
  limitFreeBytes(keyValueStore, 500);
  const expectedText = joinValues(keyValueStore);

  const merge = diary.putDays({ entries: [createEntry("2020-01-01")], sketches: [] });

  await expect(merge).rejects.toThrow("disk is full");
  expect(joinValues(keyValueStore)).toBe(expectedText);
});

test.each([
  ["Android", "database or disk is full (code 13 SQLITE_FULL)"],
  ["iOS", 'Failed to write value.Error Domain=NSPOSIXErrorDomain Code=28 "No space left on device"']
])("the list of errors from multiSet on %s is recognized", (_name, message) => {
  expect(isDiskFullError([new Error(message)])).toBe(true);
});
