import { exportDiary } from "../../storage/backup/diaryExport";
import { queryMonth } from "../../storage/diary/queries";
import { SAVED_AT, createDrawnSketch, createEntry } from "../support/diaryFixtures";
import {
  createDraft,
  exportText,
  findKey,
  listDates,
  openSeededStorage,
  openStorage,
  readDays,
  restartWithValue,
  saveDay
} from "./support/storageHarness";

const TRUNCATED_VALUE = '{"schemaVersion":1,"entries":[{"date":"2026-01-01","text":"Irreplace';
const CONTENTS = {
  entries: [createEntry("2026-01-01"), createEntry("2026-02-01", "Drawn day", "drawn")],
  sketches: [createDrawnSketch("drawn")]
};

async function openWithValue(keySuffix, value = TRUNCATED_VALUE) {
  return restartWithValue(await openSeededStorage(CONTENTS), keySuffix, value);
}

function readValue({ keyValueStore }, keySuffix) {
  return keyValueStore.values.get(findKey(keyValueStore, keySuffix));
}

describe("a corrupt month", () => {
  test("leaves the other months readable", async () => {
    const { diary } = await openWithValue("month:2026-01");
    expect(await listDates(diary)).toEqual(["2026-02-01"]);
  });

  test("is reported", async () => {
    const { diary } = await openWithValue("month:2026-01");
    expect((await queryMonth(diary, "2026-01")).isDamaged).toBe(true);
  });

  test("is kept through a save and a delete in that month", async () => {
    const storage = await openWithValue("month:2026-01");
    await saveDay(storage.diary, "2026-01-02");
    await storage.diary.deleteEntry("2026-01-02");
    expect(JSON.parse(readValue(storage, "month:2026-01")).damagedValue).toBe(TRUNCATED_VALUE);
  });

  test("accepts new entries", async () => {
    const storage = await openWithValue("month:2026-01");
    await saveDay(storage.diary, "2026-01-02");
    expect(await listDates((await openStorage(storage)).diary)).toContain("2026-01-02");
  });
});

test.each([
  ["an invalid entry", { date: "2026-01-02" }],
  ["an entry of another month", createEntry("2026-03-01")],
  ["a second entry for a date", createEntry("2026-01-01", "Second")]
])("%s is reported without hiding its month", async (_name, entry) => {
  const value = JSON.stringify({ schemaVersion: 2, entries: [CONTENTS.entries[0], entry] });
  const { diary } = await openWithValue("month:2026-01", value);
  expect((await diary.readMonths(["2026-01"])).get("2026-01")).toMatchObject({
    entries: [{ text: "Line of 2026-01-01" }],
    damagedValue: JSON.stringify(entry)
  });
});

test("a deleted day leaves the damagedValue that version 1 kept of its whole month", async () => {
  const entries = [createEntry("2026-01-01", "A private line")];
  const damagedValue = JSON.stringify({
    entries: [...entries, { date: "2026-01-02", text: "Kept" }]
  });
  const value = JSON.stringify({ schemaVersion: 2, entries, damagedValue });
  const storage = await openWithValue("month:2026-01", value);

  await storage.diary.deleteEntry("2026-01-01");

  expect(JSON.parse(readValue(storage, "month:2026-01")).damagedValue).toBe(
    '{"entries":[{"date":"2026-01-02","text":"Kept"}]}'
  );
});

test("a month that the index lists but storage lacks is reported", async () => {
  const storage = await openSeededStorage(CONTENTS);
  storage.keyValueStore.values.delete(findKey(storage.keyValueStore, "month:2026-01"));
  expect((await queryMonth(storage.diary, "2026-01")).isDamaged).toBe(true);
});

describe("a corrupt sketch", () => {
  test("leaves its entry's text readable", async () => {
    const { diary } = await openWithValue("sketch:drawn");
    expect((await readDays(diary))[1]).toMatchObject({ text: "Drawn day", sketch: null });
  });

  test("is kept when its entry is replaced", async () => {
    const storage = await openWithValue("sketch:drawn");
    await saveDay(storage.diary, "2026-02-01");
    expect(readValue(storage, "sketch:drawn")).toBe(TRUNCATED_VALUE);
  });

  test("is reported by an export", async () => {
    const { diary } = await openWithValue("sketch:drawn");
    expect((await exportDiary(diary, SAVED_AT)).damagedIds).toEqual(["drawn"]);
  });

  test("is exported as a library drawing, so that the text can be restored", async () => {
    const { diary } = await openWithValue("sketch:drawn");
    expect(JSON.parse(await exportText(diary)).entries[1]).toMatchObject({
      text: "Drawn day",
      sketchId: "lib:writing"
    });
  });
});

test("a corrupt index is rebuilt from the month keys", async () => {
  const { diary } = await openWithValue(":index");
  expect(await listDates(diary)).toEqual(["2026-01-01", "2026-02-01"]);
});

test("corrupt settings turn the lock on", async () => {
  const { diary } = await openWithValue(":settings");
  expect(diary.getState().settings.lockOn).toBe(true);
});

test("a corrupt draft reads as no draft", async () => {
  const storage = await openStorage();
  await storage.diary.writeDraft(createDraft());
  const { diary } = await restartWithValue(storage, ":draft", TRUNCATED_VALUE);
  expect(await diary.readDraft()).toBeNull();
});

test.each([
  ["a corrupt root", TRUNCATED_VALUE, "damaged_root"],
  ["a root from a newer release", '{"schemaVersion":3,"hasStaleKeys":true}', "newer_version"]
])("%s refuses to open and changes nothing", async (_name, value, code) => {
  const storage = await openSeededStorage(CONTENTS);
  const { values } = storage.keyValueStore;
  values.set("pencilday:root", value);
  const expectedValues = new Map(values);

  await expect(openStorage(storage)).rejects.toMatchObject({ code });

  expect(values).toEqual(expectedValues);
});
