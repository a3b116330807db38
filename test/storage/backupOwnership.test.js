import { parseBackupFile } from "../../utils/backup/backupFile";
import { createFakeBackupStore } from "../support/fakeBackupStore";
import {
  CONTENTS,
  FOREIGN_TEXT,
  listCloudDates,
  openBackedUpStorage
} from "./support/backupScenarios";
import { createFaultyStore, waitForOutcome } from "./support/faultInjection";
import { HOUR_MS, openSeededStorage, openStorage } from "./support/storageHarness";

const openWithCloudFile = (text) =>
  openSeededStorage(CONTENTS, { backupStore: createFakeBackupStore(text) });

async function restoreCloudFile({ backupManager, backupStore }) {
  return backupManager.restoreBackup(await parseBackupFile(backupStore.text), {
    isCloudFile: true
  });
}

describe("ownership of the cloud file", () => {
  test.each([
    ["another diary's backup", FOREIGN_TEXT],
    ["a file that is not a backup", "Shopping list"]
  ])("%s is not overwritten", async (_name, text) => {
    const { backupManager, backupStore } = await openWithCloudFile(text);
    expect(await backupManager.backUpNow()).toBe("conflict");
    expect(backupStore.text).toBe(text);
  });

  test("replacesForeignFile overwrites it", async () => {
    const storage = await openWithCloudFile(FOREIGN_TEXT);
    await storage.backupManager.backUpNow({ replacesForeignFile: true });
    expect(listCloudDates(storage)).toEqual(["2026-01-01", "2026-02-01"]);
  });

  test("restoring the file takes ownership", async () => {
    const storage = await openWithCloudFile(FOREIGN_TEXT);
    await restoreCloudFile(storage);
    expect(await storage.backupManager.backUpNow()).toBeNull();
  });

  test("delete all gives up ownership", async () => {
    const { backupManager } = await openBackedUpStorage();
    await backupManager.deleteAllData();
    expect(await backupManager.backUpNow()).toBe("conflict");
  });

  test("restoring another file gives up ownership", async () => {
    const { backupManager } = await openBackedUpStorage();
    await backupManager.restoreBackup(await parseBackupFile(FOREIGN_TEXT), { isCloudFile: false });
    expect(await backupManager.backUpNow()).toBe("conflict");
  });

  test("a second device's backup takes ownership from the first", async () => {
    const firstDevice = await openBackedUpStorage();
    const { backupStore, clock } = firstDevice;
    const secondDevice = await openStorage({ backupStore, clock });
    await restoreCloudFile(secondDevice);
    await secondDevice.backupManager.backUpNow();

    expect(await firstDevice.backupManager.backUpNow()).toBe("conflict");
  });

  test("this diary's partly written file is overwritten by the retry", async () => {
    const { backupManager, backupStore, clock } = await openBackedUpStorage();
    jest.spyOn(backupStore, "put").mockImplementationOnce(async (text) => {
      backupStore.text = text.slice(0, 100);
      throw new Error("Injected failure during the upload");
    });
    await backupManager.backUpNow();
    clock.advance(HOUR_MS);

    expect(await backupManager.backUpNow()).toBeNull();
  });

  test("an upload that wrote nothing keeps ownership of the previous file", async () => {
    const { backupManager, backupStore } = await openBackedUpStorage();
    backupStore.failure = "silent";
    await backupManager.backUpNow();
    backupStore.failure = null;

    expect(await backupManager.backUpNow()).toBeNull();
  });

  test("a kill at any storage step of a backup keeps ownership", async () => {
    expect.hasAssertions();
    for (let stepIndex = 0; ; stepIndex += 1) {
      const backedUpStorage = await openBackedUpStorage();
      const keyValueStore = createFaultyStore(backedUpStorage.keyValueStore.values);
      const storage = await openStorage({ ...backedUpStorage, keyValueStore });
      keyValueStore.injectFault({ type: "kill", stepIndex });
      await waitForOutcome(storage.backupManager.backUpNow());
      keyValueStore.recover();
      if (!keyValueStore.hasFaultOccurred) break;

      storage.clock.advance(HOUR_MS);
      expect(await (await openStorage(storage)).backupManager.backUpNow()).toBeNull();
    }
  });
});
