import { restoreBackup } from "../../storage/backup/bulkChanges";
import { CLOUD_TIMEOUT_MS } from "../../storage/backup/cloudFile";
import { deleteAllData } from "../../storage/backup/deleteAll";
import { openSeededStorage, openStorage, saveDay } from "../storage/support/storageHarness";
import {
  CONTENTS,
  FOREIGN_TEXT,
  compareFile,
  getDeviceState,
  listCloudDates,
  openBackedUpStorage,
  runBackup
} from "./support/backupScenarios";

describe("an empty diary", () => {
  test("is not uploaded to an empty cloud", async () => {
    const storage = await openStorage();
    expect([await runBackup(storage), storage.backupStore.text]).toEqual(["empty", null]);
  });

  test("does not replace its own file after its last day is deleted", async () => {
    const storage = await openBackedUpStorage();
    for (const { date } of CONTENTS.entries) await storage.diary.deleteEntry(date);
    await runBackup(storage);
    expect(listCloudDates(storage)).toHaveLength(2);
  });

  test("does not replace another diary's file, even when told to", async () => {
    const storage = await openStorage();
    storage.backupStore.text = FOREIGN_TEXT;
    await runBackup(storage, { replacedFileId: JSON.parse(FOREIGN_TEXT).exportedAt });
    expect(storage.backupStore.text).toBe(FOREIGN_TEXT);
  });
});

describe("failures", () => {
  afterEach(() => jest.useRealTimers());

  test.each(["error", "silent"])("a failure (%s) is stored and stays pending", async (failure) => {
    const storage = await openSeededStorage(CONTENTS);
    storage.backupStore.failure = failure;

    await storage.backupManager.backUpIfDue();

    expect((await openStorage(storage)).diary.getState()).toMatchObject({
      settings: { lastBackupAt: null },
      deviceState: { backupErrorCode: "unavailable", isBackupPending: true }
    });
  });

  test("a failed local read is not blamed on the cloud", async () => {
    const storage = await openSeededStorage(CONTENTS);
    storage.keyValueStore.failSteps("read");
    expect(await runBackup(storage)).toBe("export_failed");
  });

  test.each(["get", "put"])("a %s that never returns times out", async (method) => {
    const storage = await openSeededStorage(CONTENTS);
    jest.spyOn(storage.backupStore, method).mockReturnValue(new Promise(() => {}));
    jest.useFakeTimers();

    const backup = runBackup(storage);
    await jest.advanceTimersByTimeAsync(CLOUD_TIMEOUT_MS);

    expect(await backup).toBe("unavailable");
  });

  test("a backup that waits behind one that never returns can be cancelled", async () => {
    const storage = await openSeededStorage(CONTENTS);
    const controller = new AbortController();
    storage.backupStore.failure = "hang";
    jest.useFakeTimers();
    storage.backupManager.backUpIfDue();

    const backup = runBackup(storage, { signal: controller.signal });
    controller.abort();

    expect(await backup).toBe("cancelled");
  });
});

describe("on a full disk", () => {
  async function openFullStorage() {
    const storage = await openSeededStorage(CONTENTS);
    storage.keyValueStore.capacityBytes = 0;
    return storage;
  }

  test("the diary is backed up", async () => {
    const storage = await openFullStorage();
    await storage.backupManager.backUpIfDue();
    expect(listCloudDates(storage)).toHaveLength(2);
  });

  test("that backup is no conflict after a restart, although it could not be recorded", async () => {
    const storage = await openFullStorage();
    await storage.backupManager.backUpIfDue();
    expect(await runBackup(await openStorage(storage))).toBe("uploaded");
  });

  test("a cloud failure is in the state", async () => {
    const storage = await openFullStorage();
    storage.backupStore.failure = "error";
    await storage.backupManager.backUpIfDue();
    expect(getDeviceState(storage).backupErrorCode).toBe("unavailable");
  });
});

test("the progress of a backup leaves room for the cloud write", async () => {
  const onProgress = jest.fn();
  await runBackup(await openSeededStorage(CONTENTS), { onProgress });
  expect(onProgress).toHaveBeenLastCalledWith(0.8);
});

describe("concurrent operations", () => {
  test("another phone's write during the export is a conflict", async () => {
    const storage = await openBackedUpStorage();
    const onProgress = () => (storage.backupStore.text = FOREIGN_TEXT);
    expect(await runBackup(storage, { onProgress })).toBe("conflict");
    expect(storage.backupStore.text).toBe(FOREIGN_TEXT);
  });

  test("another phone's first write during the export is a conflict", async () => {
    const storage = await openSeededStorage(CONTENTS);
    const onProgress = () => (storage.backupStore.text = FOREIGN_TEXT);
    expect(await runBackup(storage, { onProgress })).toBe("conflict");
  });

  test("an entry that moves to an exported month during the export is in the file", async () => {
    const storage = await openSeededStorage(CONTENTS);
    const onProgress = jest.fn().mockImplementationOnce(() => {
      saveDay(storage.diary, "2026-01-02", { originalDate: "2026-02-01" });
    });

    await runBackup(storage, { onProgress });

    expect(listCloudDates(storage)).toEqual(["2026-01-01", "2026-01-02"]);
  });

  test("an export of a diary that never stops changing gives up", async () => {
    const storage = await openSeededStorage(CONTENTS);
    const onProgress = () => saveDay(storage.diary, "2026-01-02");
    expect(await runBackup(storage, { onProgress })).toBe("export_failed");
  });

  test.each([
    ["a save", (diary) => saveDay(diary, "2026-03-01")],
    ["a new reminder time", (diary) => diary.updateSettings({ reminderTime: "07:30" })]
  ])("%s during the upload stays pending", async (_name, changeDiary) => {
    const storage = await openSeededStorage(CONTENTS);
    jest.spyOn(storage.backupStore, "put").mockImplementationOnce(async (text) => {
      await changeDiary(storage.diary);
      storage.backupStore.text = text;
    });

    await runBackup(storage);

    expect(storage.backupManager.getDelay()).toBe(0);
  });

  test("a backup in progress does not give the emptied diary ownership", async () => {
    const storage = await openSeededStorage(CONTENTS);
    await Promise.all([runBackup(storage), deleteAllData(storage)]);
    expect(getDeviceState(storage).ownedBackupTimes).toEqual([]);
  });

  test.each([
    ["is backed up", false],
    ["is pending if a backup overwrote that file after it was read", true]
  ])("a diary restored from the cloud file %s", async (_name, isOverwritten) => {
    const storage = await openBackedUpStorage();
    const comparison = await compareFile(storage);
    if (isOverwritten) await runBackup(storage);

    await restoreBackup(storage, comparison);

    expect(getDeviceState(storage).isBackupPending).toBe(isOverwritten);
  });
});
