import { deleteAllData } from "../../storage/backup/deleteAll";
import {
  CONTENTS,
  DAY_MS,
  openWithCopy,
  readFileTexts,
  restartAfterWipe,
  saveAndRefresh
} from "./support/recoveryScenarios";
import { openStorage, saveDay } from "./support/storageHarness";

describe("a refresh", () => {
  test("does not run twice on one day, even after a restart", async () => {
    const storage = await openStorage(await openWithCopy());
    await saveAndRefresh(storage, "Too soon");
    expect(readFileTexts(storage)).not.toContain("Too soon");
  });

  test("waits for the next day's entry", async () => {
    const firstStorage = await openWithCopy();
    firstStorage.clock.advance(DAY_MS);
    const storage = await openStorage(firstStorage);
    await storage.recoveryCopy.refreshIfDue();

    await saveAndRefresh(storage, "Next day");

    expect(readFileTexts(storage)).toContain("Next day");
  });

  test("runs after the clock was set back", async () => {
    const storage = await openWithCopy();
    storage.clock.advance(-400 * DAY_MS);
    await saveAndRefresh(storage, "Earlier");
    expect(readFileTexts(storage)).toContain("Earlier");
  });

  test("removes the text of a deleted day", async () => {
    const storage = await openWithCopy();
    await storage.diary.deleteEntry("2026-01-01");
    storage.clock.advance(DAY_MS);
    await storage.recoveryCopy.refreshIfDue();
    expect(readFileTexts(storage)).not.toContain("Drawn day");
  });

  test("removes the copy at once when every day has been deleted", async () => {
    const { diary, recoveryCopy, recoveryFiles } = await openWithCopy();
    for (const { date } of CONTENTS.entries) await diary.deleteEntry(date);
    await recoveryCopy.refreshIfDue();
    expect(await recoveryFiles.list()).toEqual([]);
  });

  test("that fails keeps the earlier copy", async () => {
    const storage = await openWithCopy();
    storage.clock.advance(DAY_MS);
    jest.spyOn(storage.recoveryFiles, "create").mockRejectedValueOnce(new Error("ENOSPC"));

    await expect(saveAndRefresh(storage, "Unwritten")).rejects.toThrow("ENOSPC");

    expect(readFileTexts(storage)).toContain("Drawn day");
  });
});

test("a launch and a save of an intact diary touch no file", async () => {
  const firstStorage = await openWithCopy();
  const spies = ["list", "open", "create", "remove"].map((method) =>
    jest.spyOn(firstStorage.recoveryFiles, method)
  );
  await saveDay((await openStorage(firstStorage)).diary, "2026-03-01");
  expect(spies.flatMap((spy) => spy.mock.calls)).toEqual([]);
});

test("Delete all removes the copy and the undo snapshot", async () => {
  const storage = await openWithCopy();
  await storage.recoveryCopy.saveUndoSnapshot();
  await deleteAllData(storage);
  expect(await storage.recoveryFiles.list()).toEqual([]);
});

describe("an undo snapshot", () => {
  async function openWithSnapshot() {
    const storage = await openWithCopy();
    await saveDay(storage.diary, "2026-03-01", { text: "Just before" });
    await storage.recoveryCopy.saveUndoSnapshot();
    return storage;
  }

  test("holds the diary", async () => {
    const { recoveryCopy } = await openWithSnapshot();
    expect(await recoveryCopy.readUndoContents()).toMatchObject({
      entries: [...CONTENTS.entries, { text: "Just before" }],
      sketches: CONTENTS.sketches
    });
  });

  test("refreshes the copy regardless of the daily limit", async () => {
    const { recoveryCopy } = await restartAfterWipe(await openWithSnapshot());
    expect(await recoveryCopy.findOffer()).toMatchObject({ dayCount: 4 });
  });

  test("survives a refresh that comes before its change", async () => {
    const { recoveryCopy } = await openWithSnapshot();
    await recoveryCopy.refreshIfDue();
    expect(await recoveryCopy.readUndoContents()).not.toBeNull();
  });

  test("is removed after the next save", async () => {
    const storage = await openWithSnapshot();
    await saveAndRefresh(storage, "Afterwards");
    expect(await storage.recoveryCopy.readUndoContents()).toBeNull();
  });

  test("that cannot be written is reported without an error", async () => {
    const { recoveryCopy, recoveryFiles } = await openWithCopy();
    jest.spyOn(recoveryFiles, "create").mockRejectedValue(new Error("ENOSPC"));
    expect(await recoveryCopy.saveUndoSnapshot()).toBe(false);
  });
});
