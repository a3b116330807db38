import { deleteAllData } from "../../storage/backup/deleteAll";
import { createDrawnSketch, createEntry, createGeneratedSketch } from "../support/diaryFixtures";
import {
  findKey,
  listDates,
  openSeededStorage,
  openStorage,
  readDays,
  saveDay
} from "./support/storageHarness";

test("opening a new installation writes nothing", async () => {
  const { keyValueStore } = await openStorage();
  expect(keyValueStore.values.size).toBe(0);
});

test("every stored value has a schemaVersion", async () => {
  const { diary, keyValueStore } = await openSeededStorage();
  await saveDay(diary, "2026-01-01", { sketch: createDrawnSketch("drawn") });
  const versions = [...keyValueStore.values.values()].map((json) => JSON.parse(json).schemaVersion);
  expect(new Set(versions)).toEqual(new Set([2]));
});

test("saves that are started together in one month are all kept", async () => {
  const storage = await openStorage();
  const dates = ["2026-01-01", "2026-01-02", "2026-01-03"];
  await Promise.all(dates.map((date) => saveDay(storage.diary, date)));
  expect(await listDates((await openStorage(storage)).diary)).toEqual(dates);
});

test("a save reads and writes no other month", async () => {
  const entries = [createEntry("2026-01-01"), createEntry("2026-02-01")];
  const { diary, keyValueStore } = await openSeededStorage({ entries });
  const accessedKeys = [];
  keyValueStore.interceptStep = ({ key }) => accessedKeys.push(key);

  await saveDay(diary, "2026-02-02");

  const monthKeys = accessedKeys.filter((key) => key.includes(":month:"));
  expect(new Set(monthKeys)).toEqual(new Set([findKey(keyValueStore, "month:2026-02")]));
});

test("a word sketch's label is stored with its entry, for search", async () => {
  const { diary } = await openStorage();
  await saveDay(diary, "2026-01-01", { sketch: createGeneratedSketch("word", "heron") });
  expect(await diary.readEntries(["2026-01-01"])).toMatchObject([{ sketchLabel: "heron" }]);
});

describe("a shared sketch", () => {
  const dates = ["2026-01-01", "2026-02-01"];
  const sketch = createDrawnSketch("shared");

  async function deleteDays(deletedDates) {
    const entries = dates.map((date) => createEntry(date, "Line", sketch.id));
    const storage = await openSeededStorage({ entries, sketches: [sketch] });
    await Promise.all(deletedDates.map(storage.diary.deleteEntry));
    return openStorage(storage);
  }

  test("stays when one of its entries is deleted", async () => {
    expect(await readDays((await deleteDays([dates[0]])).diary)).toMatchObject([{ sketch }]);
  });

  test("is removed with its last entry", async () => {
    expect(findKey((await deleteDays(dates)).keyValueStore, "sketch:shared")).toBeUndefined();
  });
});

test("subscribers are not told of a save that failed", async () => {
  const { diary, keyValueStore } = await openStorage();
  const listener = jest.fn();
  diary.subscribe(listener);
  keyValueStore.failSteps("write");

  await expect(saveDay(diary, "2026-01-01")).rejects.toThrow("write failure");

  expect(listener).not.toHaveBeenCalled();
});

test.each([
  ["an impossible date", { date: "2026-02-30" }],
  ["blank text", { text: "  " }],
  ["81 characters", { text: "a".repeat(81) }],
  ["a malformed path", { sketch: { ...createGeneratedSketch("word"), svgPath: "M0 0 L" } }],
  ["a drawing without strokes", { sketch: { ...createDrawnSketch("drawn"), strokes: [] } }]
])("a save with %s is refused and writes nothing", async (_name, overrides) => {
  const { diary, keyValueStore } = await openStorage();
  await expect(saveDay(diary, "2026-01-01", overrides)).rejects.toThrow();
  expect(keyValueStore.values.size).toBe(0);
});

test("an invalid setting is refused, because it would reset every setting at launch", async () => {
  const storage = await openSeededStorage({ settings: { backupOn: true } });

  await expect(storage.diary.updateSettings({ reminderTime: "25:00" })).rejects.toThrow();

  expect((await openStorage(storage)).diary.getState().settings.backupOn).toBe(true);
});

test("delete all leaves keys that are not the diary's", async () => {
  const storage = await openStorage();
  const { keyValueStore } = storage;
  keyValueStore.values.set("pencilday:backup-location", "{}");
  await deleteAllData(storage);
  expect(keyValueStore.values.get("pencilday:backup-location")).toBe("{}");
});

test("delete all reports that the old diary could not be removed yet", async () => {
  const storage = await openSeededStorage({
    entries: [createEntry("2026-01-01")]
  });
  storage.keyValueStore.interceptStep = ({ type, key }) => {
    if (type === "remove" && key.includes(":month:")) throw new Error("Injected remove failure");
  };
  expect(await deleteAllData(storage)).toEqual({ isOldDiaryRemoved: false });
});
