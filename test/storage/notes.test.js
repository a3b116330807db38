import * as fc from "fast-check";
import { queryDay, queryNotes, queryYear } from "../../storage/diary/queries";
import { createEntry } from "../support/diaryFixtures";
import { openSeededStorage, openStorage, readDays, saveDay } from "./support/storageHarness";
import {
  joinValues,
  listKeys,
  recordKeys,
  rejectReads,
  removeValues
} from "./support/storedValues";

const FIRST_DATE = "2026-01-01";
const toDate = (index) => `2026-01-${String(index + 1).padStart(2, "0")}`;

function openWithNotes(notes) {
  const entries = notes.map((note, index) => ({ ...createEntry(toDate(index)), note }));
  return openSeededStorage({ entries });
}

async function readNotesAfterRestart(storage) {
  return (await readDays((await openStorage(storage)).diary)).map((day) => day.note);
}

test("Year reads no note", async () => {
  const { diary, keyValueStore } = await openWithNotes(["A long day"]);
  expect(await recordKeys(keyValueStore, "read", () => queryYear(diary, 2026))).toEqual([
    "month:2026-01"
  ]);
});

test("the notes of a month can be read for a search", async () => {
  const { diary } = await openWithNotes(["First", null, "Third"]);
  expect([...(await queryNotes(diary, "2026-01"))]).toEqual([
    ["2026-01-01", "First"],
    ["2026-01-03", "Third"]
  ]);
});

test("the short notes of a month share one key", async () => {
  const { keyValueStore } = await openWithNotes(Array(31).fill("A few words. ".repeat(100)));
  expect(listKeys(keyValueStore, /:notes:/)).toHaveLength(1);
});

test("a note far over Android's limit for one value survives a move", async () => {
  const note = "긴 하루였다. ".repeat(500000);
  const storage = await openWithNotes([note]);
  await saveDay(storage.diary, "2026-02-01", { originalDate: FIRST_DATE });
  expect((await readNotesAfterRestart(storage))[0] === note).toBe(true);
});

test("no page divides an emoji", async () => {
  const { keyValueStore } = await openWithNotes([`a${"🙂".repeat(120000)}`]);
  expect(joinValues(keyValueStore).includes("\\ud8")).toBe(false);
});

test("notes of any lengths are unaffected by the deletion of another day", async () => {
  const lengths = fc.array(fc.constantFrom(0, 1, 60000, 99999, 100000, 100001, 250000), {
    minLength: 3,
    maxLength: 5
  });
  const property = fc.asyncProperty(lengths, fc.nat(2), async (noteLengths, deletedIndex) => {
    const notes = noteLengths.map((length, index) => String(index).repeat(length));
    const storage = await openWithNotes(notes);
    await storage.diary.deleteEntry(toDate(deletedIndex));
    const expectedNotes = notes.filter((_, index) => index !== deletedIndex);
    expect((await readNotesAfterRestart(storage)).join() === expectedNotes.join()).toBe(true);
  });
  await fc.assert(property, { seed: 20261022, numRuns: 30 });
});

test("an edit keeps the note", async () => {
  const storage = await openWithNotes(["A long day"]);
  await saveDay(storage.diary, FIRST_DATE, { text: "Edited", originalDate: FIRST_DATE });
  expect(await readNotesAfterRestart(storage)).toEqual(["A long day"]);
});

test("an edit writes no note", async () => {
  const { diary, keyValueStore } = await openWithNotes(["A long day"]);
  const editDay = () => saveDay(diary, FIRST_DATE, { originalDate: FIRST_DATE });
  expect((await recordKeys(keyValueStore, "write", editDay)).join()).not.toContain("notes:");
});

test("a deleted day's note leaves storage", async () => {
  const { diary, keyValueStore } = await openWithNotes(["A secret", "Another day"]);
  await diary.deleteEntry(FIRST_DATE);
  expect(joinValues(keyValueStore)).not.toContain("secret");
});

describe.each([
  ["is missing", removeValues],
  ["cannot be read", rejectReads]
])("a note whose page %s", (_name, damageValues) => {
  async function openDamagedDiary() {
    const { diary, keyValueStore } = await openWithNotes(["A long day"]);
    damageValues(keyValueStore, /:notes:/);
    return diary;
  }

  test("leaves its day readable", async () => {
    expect(await queryDay(await openDamagedDiary(), FIRST_DATE)).toMatchObject({
      entry: { text: `Line of ${FIRST_DATE}`, note: null },
      isDamaged: true
    });
  });

  test("is reported to an export", async () => {
    const { damagedIds } = await (await openDamagedDiary()).readFullMonth("2026-01");
    expect(damagedIds).toEqual([`note:${FIRST_DATE}`]);
  });
});
