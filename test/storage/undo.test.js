// model.test.js and faults.test.js check that an undo returns exactly the earlier days.
import { createEntry } from "../support/diaryFixtures";
import {
  createDraft,
  listDates,
  openSeededStorage,
  readDays,
  saveDay
} from "./support/storageHarness";

const DATE = "2026-01-01";
const openDiary = async () => (await openSeededStorage({ entries: [createEntry(DATE)] })).diary;

test("an undo keeps a later save on another date", async () => {
  const diary = await openDiary();
  const change = await diary.deleteEntry(DATE);
  await saveDay(diary, "2026-01-02");

  expect(await diary.undoChange(change)).toBe(true);
  expect(await listDates(diary)).toEqual([DATE, "2026-01-02"]);
});

test("an undo is refused after a later save on its date", async () => {
  const diary = await openDiary();
  const change = await diary.deleteEntry(DATE);
  await saveDay(diary, DATE, { text: "Later" });

  expect(await diary.undoChange(change)).toBe(false);
  expect(await readDays(diary)).toMatchObject([{ text: "Later" }]);
});

test("an undo is refused after the diary has been replaced", async () => {
  const diary = await openDiary();
  const change = await diary.deleteEntry(DATE);
  await diary.replaceDiary({ entries: [], sketches: [] });

  expect(await diary.undoChange(change)).toBe(false);
});

describe("deleting a day", () => {
  async function readDraftAfterDelete(draft) {
    const diary = await openDiary();
    await diary.writeDraft(draft);
    await diary.deleteEntry(DATE);
    return diary.readDraft();
  }

  test.each([
    ["an edit of it", { date: DATE, originalDate: DATE }],
    ["an edit that moves it", { date: "2026-01-05", originalDate: DATE }],
    ["a replacement that was begun on that day", { writtenOn: DATE }]
  ])("removes the draft of %s", async (_name, dates) => {
    expect(await readDraftAfterDelete(createDraft(dates))).toBeNull();
  });

  test("keeps the draft of another day", async () => {
    const draft = createDraft({ date: "2026-01-05" });
    expect(await readDraftAfterDelete(draft)).toEqual(draft);
  });
});
