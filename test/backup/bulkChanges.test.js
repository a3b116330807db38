import { mergeIntoDiary, restoreBackup, undoBulkChange } from "../../storage/backup/bulkChanges";
import { createFaultyStore, waitForOutcome } from "../storage/support/faultInjection";
import {
  listDates,
  openSeededStorage,
  openStorage,
  readDays,
  saveDay
} from "../storage/support/storageHarness";
import { createBackupText } from "../support/backupFixtures";
import { SAVED_AT, createEntry, createGeneratedSketch } from "../support/diaryFixtures";
import {
  CONTENTS,
  FOREIGN_TEXT,
  compareFile,
  listCloudDates,
  mergeFile,
  openBackedUpStorage,
  restoreFile,
  runBackup
} from "./support/backupScenarios";

const LOCAL_DATES = ["2026-01-01", "2026-02-01"];
const MERGED_DATES = ["2020-05-05", ...LOCAL_DATES];

const getSettings = ({ diary }) => diary.getState().settings;
const createTextWith = (settings) =>
  createBackupText({ entries: [createEntry("2020-05-05")], settings });

describe("a restore", () => {
  test.each([true, false])("leaves backupOn %s, whatever the file says", async (backupOn) => {
    const storage = await openSeededStorage({ settings: { backupOn } });
    await restoreFile(storage, createTextWith({ backupOn: !backupOn }));
    expect(getSettings(storage).backupOn).toBe(backupOn);
  });

  test("does not take the time of the last backup from a picked file", async () => {
    const storage = await openSeededStorage(CONTENTS);
    await restoreFile(storage, createTextWith({ lastBackupAt: SAVED_AT }));
    expect(getSettings(storage).lastBackupAt).toBeNull();
  });

  test("of a picked file is followed by an upload", async () => {
    const storage = await openSeededStorage(CONTENTS);
    await restoreFile(storage, FOREIGN_TEXT);
    await storage.backupManager.backUpIfDue();
    expect(listCloudDates(storage)).toEqual(["2020-05-05"]);
  });

  test("rejects if a day was saved after its dialog counted the days", async () => {
    const storage = await openSeededStorage(CONTENTS);
    const comparison = await compareFile(storage, FOREIGN_TEXT);
    await saveDay(storage.diary, "2026-03-01");
    await expect(restoreBackup(storage, comparison)).rejects.toThrow("changed after");
  });
});

describe("a merge", () => {
  test("keeps the phone's settings", async () => {
    const storage = await openSeededStorage(CONTENTS);
    await mergeFile(storage, createTextWith({ reminderTime: "07:30" }));
    expect(getSettings(storage).reminderTime).toBe("21:00");
  });

  test("keeps two different drawings that have one id", async () => {
    const storage = await openSeededStorage(CONTENTS);
    const entries = [createEntry("2026-03-01", "Gull", "drawn")];
    await mergeFile(
      storage,
      createBackupText({ entries, sketches: [createGeneratedSketch("drawn")] })
    );
    const days = await readDays(storage.diary);
    expect(days.map(({ sketch }) => sketch.source)).toEqual(["library", "drawn", "generated"]);
  });

  test("that is killed at any storage step leaves all of its days or none", async () => {
    const outcomes = new Set();
    for (let stepIndex = 0; ; stepIndex += 1) {
      const keyValueStore = createFaultyStore(
        (await openSeededStorage(CONTENTS)).keyValueStore.values
      );
      const storage = await openStorage({ keyValueStore });
      keyValueStore.injectFault({ type: "kill", stepIndex });
      await waitForOutcome(mergeFile(storage, FOREIGN_TEXT));
      keyValueStore.recover();
      outcomes.add(String(await listDates((await openStorage(storage)).diary)));
      if (!keyValueStore.hasFaultOccurred) break;
    }
    expect([...outcomes]).toEqual([LOCAL_DATES, MERGED_DATES].map(String));
  });
});

describe.each([
  ["restore", restoreFile],
  ["merge", mergeFile]
])("a %s", (_name, applyFile) => {
  test("that is cancelled changes nothing", async () => {
    const storage = await openSeededStorage(CONTENTS);
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };
    await expect(applyFile(storage, FOREIGN_TEXT, options)).rejects.toThrow("aborted");
    expect(await listDates(storage.diary)).toEqual(LOCAL_DATES);
  });

  test("can be undone after a restart", async () => {
    const storage = await openSeededStorage(CONTENTS);
    const earlierState = [await readDays(storage.diary), getSettings(storage)];
    await applyFile(storage, createTextWith({ reminderTime: "07:30" }));

    const restartedStorage = await openStorage(storage);
    await undoBulkChange(restartedStorage);

    expect([await readDays(restartedStorage.diary), getSettings(restartedStorage)]).toEqual(
      earlierState
    );
  });

  test("cannot be undone after a save, which the undo would lose", async () => {
    const storage = await openSeededStorage(CONTENTS);
    await applyFile(storage, FOREIGN_TEXT);
    await saveDay(storage.diary, "2026-03-01");
    await undoBulkChange(storage);
    expect(await listDates(storage.diary)).toContain("2026-03-01");
  });

  test("of the cloud file, once undone, leaves that file alone", async () => {
    const storage = await openSeededStorage(CONTENTS);
    storage.backupStore.text = FOREIGN_TEXT;
    await applyFile(storage);
    await undoBulkChange(storage);
    expect(await runBackup(storage)).toBe("conflict");
  });
});

test("undoing an import that was already backed up is no conflict", async () => {
  const storage = await openBackedUpStorage();
  const { plan } = await compareFile(storage, FOREIGN_TEXT);
  await mergeIntoDiary(storage, { plan, sides: new Map() });
  await runBackup(storage);

  await undoBulkChange(storage);
  await runBackup(storage);

  expect(listCloudDates(storage)).toEqual(LOCAL_DATES);
});
