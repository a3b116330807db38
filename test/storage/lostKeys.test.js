import { openDiaryStore } from "../../storage/diary/diaryStore";
import { exportRawStorage } from "../../storage/repair/rawExport";
import { repairStorage } from "../../storage/repair/repairStorage";
import { createEntry } from "../support/diaryFixtures";
import { createFaultyStore, waitForOutcome } from "./support/faultInjection";
import { listDates, openSeededStorage, openStorage, saveDay } from "./support/storageHarness";
import { rejectReads, removeValues, truncateValues } from "./support/storedValues";
import { encodeVersion1, readVersion1Fixture } from "./support/version1Storage";

const DATES = ["2026-01-01", "2026-02-01", "2026-03-01"];

async function createDamagedStorage(damageValues, pattern) {
  const storage = await openSeededStorage({ entries: DATES.map((date) => createEntry(date)) });
  damageValues(storage.keyValueStore, pattern);
  return storage;
}

const openWithout = async (pattern) =>
  openStorage(await createDamagedStorage(removeValues, pattern));

test.each([/:root/, /:index/, /:summary/, /:device-state/, /:root|:index/])(
  "a diary without %s opens whole",
  async (pattern) => {
    const { diary } = await openWithout(pattern);
    expect(await listDates(diary)).toEqual(DATES);
    expect(diary.getState()).toMatchObject({ dayCount: 3, hasLostDays: false });
  }
);

test("a merge after the loss of the root key keeps the diary", async () => {
  const storage = await openWithout(/:root/);
  await storage.diary.putDays({ entries: [createEntry("2026-04-01")], sketches: [] });
  expect(await listDates((await openStorage(storage)).diary)).toEqual([...DATES, "2026-04-01"]);
});

test("missing settings turn the lock on", async () => {
  expect((await openWithout(/:settings/)).diary.getState().settings.lockOn).toBe(true);
});

describe.each([
  ["the index and a month", /:index|:month:2026-01/],
  ["the index, the summary and a month", /:index|:summary|:month:2026-01/],
  ["everything but the root", /:1:/]
])("the loss of %s", (_name, pattern) => {
  test("is still reported after a save and a restart", async () => {
    const storage = await openWithout(pattern);
    await saveDay(storage.diary, "2026-04-01");
    expect((await openStorage(storage)).diary.getState().hasLostDays).toBe(true);
  });

  test("is no longer reported once it is accepted", async () => {
    const storage = await openWithout(pattern);
    await storage.diary.acceptLostDays();
    expect((await openStorage(storage)).diary.getState().hasLostDays).toBe(false);
  });
});

describe("repairStorage", () => {
  test.each([
    ["a corrupt root", truncateValues, /:root/],
    ["an unreadable root", rejectReads, /:root/],
    ["an unreadable index", rejectReads, /:index/],
    ["unreadable settings", rejectReads, /:settings/]
  ])("opens a diary with %s", async (_name, damageValues, pattern) => {
    const storage = await createDamagedStorage(damageValues, pattern);
    await expect(openStorage(storage)).rejects.toThrow();

    await repairStorage(storage.keyValueStore);

    expect(await listDates((await openStorage(storage)).diary)).toEqual(DATES);
  });

  test("removes nothing while every read fails", async () => {
    const { keyValueStore } = await createDamagedStorage(rejectReads, /./);
    const expectedValues = new Map(keyValueStore.values);
    await expect(repairStorage(keyValueStore)).rejects.toThrow();
    expect(keyValueStore.values).toEqual(expectedValues);
  });
});

// Version 1 showed an empty diary when its root key was lost, and saved into generation 0.
describe("two diaries without a root key", () => {
  const ALL_DATES = ["2024-02-29", "2025-12-31", "2026-01-01", "2026-01-02", "2026-05-01"];

  function createStore() {
    const values = readVersion1Fixture();
    values.delete("pencilday:root");
    values.set("pencilday:0:index", encodeVersion1({ months: ["2026-05"] }));
    values.set(
      "pencilday:0:month:2026-05",
      encodeVersion1({ entries: [createEntry("2026-05-01")] })
    );
    return createFaultyStore(values);
  }

  test("do not open until they are repaired", async () => {
    await expect(openDiaryStore(createStore())).rejects.toMatchObject({ code: "damaged_root" });
  });

  test("are combined, also after a kill at any step of the repair", async () => {
    for (let stepIndex = 0; ; stepIndex += 1) {
      const store = createStore();
      store.injectFault({ type: "kill", stepIndex });
      await waitForOutcome(repairStorage(store));
      store.recover();

      await repairStorage(store);

      expect(await listDates(await openDiaryStore(store))).toEqual(ALL_DATES);
      if (!store.hasFaultOccurred) break;
    }
  });
});

test("a raw export holds every value as it is stored", async () => {
  const { keyValueStore } = await createDamagedStorage(truncateValues, /:root|:month:2026-01/);
  const chunks = await exportRawStorage(keyValueStore, () => {});
  expect(JSON.parse(chunks.join(""))).toEqual(Object.fromEntries(keyValueStore.values));
});
