import { getBackupDelay } from "../../storage/backup/backupManager";
import { parseBackupFile } from "../../utils/backup/backupFile";
import {
  CONTENTS,
  FOREIGN_TEXT,
  listCloudDates,
  openBackedUpStorage
} from "./support/backupScenarios";
import {
  HOUR_MS,
  findKey,
  listDates,
  openSeededStorage,
  openStorage,
  restartWithValue,
  saveDay
} from "./support/storageHarness";

const getDeviceState = ({ diary }) => diary.getState().deviceState;

describe("getBackupDelay", () => {
  const now = new Date("2026-10-22T20:00:00Z");

  test.each([
    ["null while backup is off", false, true, null, null],
    ["null without a change", true, false, null, null],
    ["0 before the first backup", true, true, null, 0],
    ["the rest of the hour", true, true, "2026-10-22T19:15:00Z", HOUR_MS / 4],
    ["0 after an hour", true, true, "2026-10-22T18:00:00Z", 0],
    ["0 if the clock was set back", true, true, "2027-01-01T00:00:00Z", 0]
  ])("is %s", (_name, backupOn, isBackupPending, lastBackupAt, expectedDelay) => {
    const state = { settings: { backupOn, lastBackupAt }, deviceState: { isBackupPending } };
    expect(getBackupDelay(state, now)).toBe(expectedDelay);
  });
});

describe("the result of a backup", () => {
  test("a delete is backed up after a restart", async () => {
    const storage = await openBackedUpStorage();
    await storage.diary.deleteEntry("2026-02-01");

    await (await openStorage(storage)).backupManager.backUpIfDue();

    expect(listCloudDates(storage)).toEqual(["2026-01-01"]);
  });

  test("a shorter file, which Android pads, counts as matching", async () => {
    const { diary, backupManager } = await openBackedUpStorage();
    await diary.deleteEntry("2026-02-01");
    expect(await backupManager.backUpNow()).toBeNull();
  });

  test("an unchanged diary is not uploaded again", async () => {
    const { backupManager, backupStore } = await openBackedUpStorage();
    await backupManager.backUpIfDue();
    expect(backupStore.putCount).toBe(1);
  });

  test.each(["error", "silent"])("a failure (%s) is stored and stays pending", async (failure) => {
    const storage = await openSeededStorage(CONTENTS);
    storage.backupStore.failure = failure;

    await storage.backupManager.backUpIfDue();

    expect((await openStorage(storage)).diary.getState()).toMatchObject({
      settings: { lastBackupAt: null },
      deviceState: { backupProblem: "unavailable", isBackupPending: true }
    });
  });

  test("a failed local read leaves the cloud file", async () => {
    const { backupManager, backupStore, keyValueStore } = await openBackedUpStorage();
    keyValueStore.failSteps("read");
    expect(await backupManager.backUpNow()).toBe("unavailable");
    expect(backupStore.putCount).toBe(1);
  });
});

describe("a damaged diary", () => {
  const openDamagedStorage = async (keySuffix) =>
    restartWithValue(await openBackedUpStorage(), keySuffix, "{");

  test.each(["month:2026-01", "sketch:drawn"])(
    "with a corrupt %s does not replace the cloud file automatically",
    async (keySuffix) => {
      const storage = await openDamagedStorage(keySuffix);
      await saveDay(storage.diary, "2026-03-01");

      await storage.backupManager.backUpIfDue();

      expect(storage.backupStore.putCount).toBe(1);
      expect(getDeviceState(storage).backupProblem).toBe("damaged");
    }
  );

  test("is detected even if the month was cached while it was intact", async () => {
    const { diary, backupManager, keyValueStore } = await openBackedUpStorage();
    await listDates(diary);
    keyValueStore.values.set(findKey(keyValueStore, "month:2026-01"), "{");
    expect(await backupManager.backUpNow()).toBe("damaged");
  });

  test("is backed up again once its damage was accepted", async () => {
    const { diary, backupManager } = await openDamagedStorage("month:2026-01");
    await backupManager.backUpNow({ acceptsDamage: true });
    await saveDay(diary, "2026-01-02");
    expect(await backupManager.backUpNow()).toBeNull();
  });

  test("asks again after new damage to the same month", async () => {
    const storage = await openDamagedStorage("month:2026-01");
    await saveDay(storage.diary, "2026-01-02");
    await storage.backupManager.backUpNow({ acceptsDamage: true });

    const { backupManager } = await restartWithValue(storage, "month:2026-01", '{"schemaVer');

    expect(await backupManager.backUpNow()).toBe("damaged");
  });
});

describe("concurrent operations", () => {
  test("an entry that moves to an exported month during the export is in the file", async () => {
    const storage = await openSeededStorage(CONTENTS);
    const onProgress = jest.fn().mockImplementationOnce(() => {
      saveDay(storage.diary, "2026-01-02", { originalDate: "2026-02-01" });
    });

    await storage.backupManager.backUpNow({ onProgress });

    expect(listCloudDates(storage)).toEqual(["2026-01-01", "2026-01-02"]);
  });

  test("a save during the upload stays pending", async () => {
    const storage = await openSeededStorage(CONTENTS);
    jest.spyOn(storage.backupStore, "put").mockImplementationOnce(async (text) => {
      await saveDay(storage.diary, "2026-03-01");
      storage.backupStore.text = text;
    });

    expect(await storage.backupManager.backUpNow()).toBeNull();

    expect(getDeviceState(storage).isBackupPending).toBe(true);
  });

  test("a backup in progress does not give the emptied diary ownership", async () => {
    const storage = await openSeededStorage(CONTENTS);
    await Promise.all([storage.backupManager.backUpNow(), storage.backupManager.deleteAllData()]);
    expect(getDeviceState(storage).ownedBackupTimes).toEqual([]);
  });

  test("an automatic backup queued behind delete all does not run", async () => {
    const { diary, backupManager, backupStore } = await openBackedUpStorage();
    await saveDay(diary, "2026-03-01");
    await Promise.all([backupManager.deleteAllData(), backupManager.backUpIfDue()]);
    expect(backupStore.putCount).toBe(1);
  });

  test.each([
    ["is backed up", false],
    ["is pending if a backup overwrote that file after it was read", true]
  ])("a diary restored from the cloud file %s", async (_name, isOverwritten) => {
    const storage = await openBackedUpStorage();
    const backupFile = await parseBackupFile(storage.backupStore.text);
    if (isOverwritten) await storage.backupManager.backUpNow();

    await storage.backupManager.restoreBackup(backupFile, { isCloudFile: true });

    expect(getDeviceState(storage).isBackupPending).toBe(isOverwritten);
  });

  test("a save during a restore is added to the restored diary", async () => {
    const storage = await openSeededStorage(CONTENTS);
    const onProgress = jest.fn().mockImplementationOnce(() => saveDay(storage.diary, "2026-03-01"));

    await storage.backupManager.restoreBackup(await parseBackupFile(FOREIGN_TEXT), { onProgress });
    await onProgress.mock.results[0].value;

    const { diary } = await openStorage(storage);
    expect(await listDates(diary)).toEqual(["2020-05-05", "2026-03-01"]);
  });
});
