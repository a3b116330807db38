import { deleteAllData } from "../../storage/backup/deleteAll";
import { createDrawnSketch, createEntry } from "../support/diaryFixtures";
import {
  HOUR_MS,
  listDates,
  openSeededStorage,
  openStorage,
  readDays,
  saveDay
} from "./support/storageHarness";
import { changeValues, rejectReads, removeValues, truncateValues } from "./support/storedValues";

const DAY_MS = 24 * HOUR_MS;
const CONTENTS = {
  entries: [
    { ...createEntry("2026-01-01", "Drawn day", "drawn"), mood: 5, note: "The whole story" },
    createEntry("2026-01-02"),
    createEntry("2026-02-01")
  ],
  sketches: [createDrawnSketch("drawn", "Biscuit")]
};

const readFileTexts = ({ recoveryFiles }) => [...recoveryFiles.files.values()].join("");

async function openWithCopy(settings) {
  const storage = await openSeededStorage({ ...CONTENTS, settings });
  await storage.recoveryCopy.refreshIfDue();
  return storage;
}

function restartAfterWipe(storage) {
  storage.keyValueStore.values.clear();
  return openStorage(storage);
}

async function saveAndRefresh({ diary, recoveryCopy }, text) {
  await saveDay(diary, "2026-03-01", { text });
  await recoveryCopy.refreshIfDue();
}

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
