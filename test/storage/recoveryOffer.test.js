import { mergeIntoDiary, undoBulkChange } from "../../storage/backup/bulkChanges";
import { FOREIGN_TEXT, compareFile, mergeFile, runBackup } from "../backup/support/backupScenarios";
import { createBackupText } from "../support/backupFixtures";
import { createEntry } from "../support/diaryFixtures";
import {
  DAY_MS,
  openWithCopy,
  readFileTexts,
  restartAfterWipe,
  saveAndRefresh
} from "./support/recoveryScenarios";
import { listDates, openStorage, readDays, saveDay } from "./support/storageHarness";
import { changeValues, rejectReads, removeValues, truncateValues } from "./support/storedValues";

const removeFirstEntry = (value) => {
  const record = JSON.parse(value);
  return JSON.stringify({ ...record, entries: record.entries.slice(1) });
};

describe.each([
  ["a wipe", (store) => store.values.clear(), 3],
  ["the loss of the index and a month", (store) => removeValues(store, /:index|:month:2026-01/), 2],
  ["a corrupt month", (store) => truncateValues(store, /:month:2026-01/), 2],
  ["a missing month", (store) => removeValues(store, /:month:2026-02/), 1],
  ["a missing entry", (store) => changeValues(store, /:month:2026-01/, removeFirstEntry), 1],
  ["a corrupt sketch", (store) => truncateValues(store, /:sketch:/), 1],
  ["an unreadable sketch", (store) => rejectReads(store, /:1:sketch:/), 1],
  ["a corrupt note", (store) => truncateValues(store, /:notes:/), 1]
])("after %s and a day's further use", (_name, damageStore, lostDayCount) => {
  let storage;
  let expectedDays;

  beforeEach(async () => {
    const intactStorage = await openWithCopy();
    expectedDays = [
      ...(await readDays(intactStorage.diary)),
      expect.objectContaining({ text: "Since" })
    ];
    damageStore(intactStorage.keyValueStore);
    storage = await openStorage(intactStorage);
    storage.clock.advance(DAY_MS);
    await saveAndRefresh(storage, "Since");
  });

  test("the copy offers the lost days", async () => {
    expect(await storage.recoveryCopy.findOffer()).toMatchObject({ dayCount: lostDayCount });
  });

  test("recovery returns them and keeps the new day", async () => {
    await storage.recoveryCopy.recoverDays();
    expect(await readDays((await openStorage(storage)).diary)).toEqual(expectedDays);
  });

  test("recovery leaves no loss to report", async () => {
    await storage.recoveryCopy.recoverDays();
    await readDays(storage.diary);
    expect(storage.diary.getState()).toMatchObject({
      dayCount: 4,
      hasLostDays: false,
      hasDamage: false
    });
  });

  test("a snapshot for an import does not replace the copy", async () => {
    await storage.recoveryCopy.saveUndoSnapshot();
    expect(await storage.recoveryCopy.findOffer()).toMatchObject({ dayCount: lostDayCount });
  });

  test("recovery returns them after an import and its undo", async () => {
    storage.keyValueStore.recover();
    const { plan } = await compareFile(storage, FOREIGN_TEXT);
    await mergeIntoDiary(storage, { plan, sides: new Map() });
    await undoBulkChange(storage);

    await storage.recoveryCopy.recoverDays();

    expect(await readDays(storage.diary)).toEqual(expectedDays);
  });

  test("the copy is refreshed again once the user gives the days up", async () => {
    await storage.recoveryCopy.discardLostDays();
    await storage.recoveryCopy.refreshIfDue();
    expect(readFileTexts(storage)).toContain("Since");
  });
});

describe("recovery", () => {
  test("keeps a day that was written again after a wipe", async () => {
    const { diary, recoveryCopy } = await restartAfterWipe(await openWithCopy());
    await saveDay(diary, "2026-01-01", { text: "Written again" });
    await recoveryCopy.recoverDays();
    expect((await readDays(diary))[0].text).toBe("Written again");
  });

  test("of a damaged month does not return a day that was deleted from another", async () => {
    const storage = await openWithCopy();
    await storage.diary.deleteEntry("2026-01-02");
    truncateValues(storage.keyValueStore, /:month:2026-02/);
    const { diary, recoveryCopy } = await openStorage(storage);
    await readDays(diary);

    await recoveryCopy.recoverDays();

    expect(await listDates(diary)).toEqual(["2026-01-01", "2026-02-01"]);
  });

  test("stays on offer after an older backup has repaired part of a month", async () => {
    const intactStorage = await openWithCopy();
    removeValues(intactStorage.keyValueStore, /:month:2026-01/);
    const storage = await openStorage(intactStorage);

    await mergeFile(storage, createBackupText({ entries: [createEntry("2026-01-02")] }));
    // The backup that follows "Keep both" does this.
    await storage.diary.acceptLostDays();

    expect(await storage.recoveryCopy.findOffer()).toMatchObject({ dayCount: 1 });
  });

  test("from an older copy does not overwrite a later edit in the cloud file", async () => {
    const intactStorage = await openWithCopy();
    await saveDay(intactStorage.diary, "2026-02-01", { text: "Edited after the copy" });
    await runBackup(intactStorage);
    removeValues(intactStorage.keyValueStore, /:month:2026-02/);
    const storage = await openStorage(intactStorage);
    await readDays(storage.diary);

    await storage.recoveryCopy.recoverDays();

    expect(await runBackup(storage)).toBe("conflict");
  });

  test("after a wipe returns the reminder time", async () => {
    const { diary, recoveryCopy } = await restartAfterWipe(
      await openWithCopy({ reminderTime: "07:30" })
    );
    await recoveryCopy.recoverDays();
    expect(diary.getState().settings.reminderTime).toBe("07:30");
  });
});

test.each([true, false])("after a wipe, lockOn is %s as before", async (lockOn) => {
  const { diary } = await restartAfterWipe(await openWithCopy({ lockOn }));
  expect(diary.getState().settings.lockOn).toBe(lockOn);
});

test("a copy that is not a backup file is not offered", async () => {
  const storage = await openWithCopy();
  storage.recoveryFiles.files.forEach((_text, name, files) => files.set(name, "{"));
  expect(await (await restartAfterWipe(storage)).recoveryCopy.findOffer()).toBeNull();
});
