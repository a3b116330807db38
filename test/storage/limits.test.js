import { queryYear } from "../../storage/diary/queries";
import { parseBackupFile } from "../../utils/backup/backupFile";
import { shiftDate } from "../../utils/dates/dates";
import { createDrawing } from "../../utils/editor/drawing";
import { createBackupText } from "../support/backupFixtures";
import { createEntry } from "../support/diaryFixtures";
import {
  createDraft,
  createLargeSketch,
  listDates,
  openSeededStorage,
  openStorage,
  readDays,
  saveDay
} from "./support/storageHarness";

const FAMILY_EMOJI = "👨‍👩‍👧‍👦";

const listByteCounts = ({ values }) => [...values.values()].map((json) => Buffer.byteLength(json));
const countUsedBytes = (store) => listByteCounts(store).reduce((total, count) => total + count, 0);
const listConsecutiveDates = (firstDate, length) =>
  Array.from({ length }, (_, days) => shiftDate(firstDate, { days }));

/** Lets the journal and new sketches be written and nothing else, as a kill right after the commit point does. */
function failAfterCommitPoint(keyValueStore) {
  keyValueStore.interceptStep = ({ type, key }) => {
    const isAllowed = type === "read" || (type === "write" && /:journal|:sketch:/.test(key));
    if (!isAllowed) throw new Error(`Injected ${type} failure for ${key}`);
  };
}

describe("ten years of finger drawings, saved day by day", () => {
  let storage;

  beforeAll(async () => {
    storage = await openStorage();
    for (const date of listConsecutiveDates("2016-01-01", 3653)) {
      const sketch = createLargeSketch(date, { strokeCount: 8, pointCount: 30 });
      await saveDay(storage.diary, date, { sketch });
    }
  });

  test("have no value over 10 kB", () => {
    expect(Math.max(...listByteCounts(storage.keyValueStore))).toBeLessThan(10000);
  });

  test("show the whole first year after a restart", async () => {
    const { daysByDate, isDamaged } = await queryYear((await openStorage(storage)).diary, 2016);
    expect([daysByDate.size, isDamaged]).toEqual([366, false]);
  });

  test("are backed up to a file that can be restored", async () => {
    await storage.backupManager.backUpNow();
    expect(JSON.parse(storage.backupStore.text).sketches).toHaveLength(3653);
  });
});

describe("Android's 2 MB limit for one value", () => {
  test("the largest save is recovered from the journal", async () => {
    const text = FAMILY_EMOJI.repeat(80);
    const entries = listConsecutiveDates("2026-01-01", 59).map((date) => createEntry(date, text));
    const storage = await openSeededStorage({ entries });
    const sketch = createLargeSketch("largest");
    failAfterCommitPoint(storage.keyValueStore);

    await saveDay(storage.diary, "2026-02-28", { text, sketch, originalDate: "2026-01-01" });

    storage.keyValueStore.recover();
    const days = await readDays((await openStorage(storage)).diary);
    expect(days.at(-1).sketch).toEqual(sketch);
  });

  test("the largest draft is read back", async () => {
    const { diary } = await openStorage();
    const draft = createDraft({
      text: FAMILY_EMOJI.repeat(80),
      drawing: createDrawing(createLargeSketch("largest")),
      selection: {
        type: "generated",
        word: "heron",
        svgPath: `M0 0${"L1 1".repeat(16383)}`,
        fills: []
      }
    });
    await diary.writeDraft(draft);
    expect(await diary.readDraft()).toEqual(draft);
  });

  test("the largest drawing can replace a shared one of the same size", async () => {
    const entries = ["2026-01-01", "2026-01-02"].map((date) => createEntry(date, "Line", "shared"));
    const { diary } = await openSeededStorage({ entries, sketches: [createLargeSketch("shared")] });

    await saveDay(diary, "2026-01-01", { sketch: createLargeSketch("new") });

    expect((await readDays(diary)).map((day) => day.sketch.id)).toEqual(["new", "shared"]);
  });

  test("a draft that could not be read back is refused", async () => {
    const { diary } = await openStorage();
    const write = diary.writeDraft(createDraft({ text: "가".repeat(700000) }));
    await expect(write).rejects.toThrow(/draft has \d+ bytes/);
  });

  test("a drawing that could not be read back is left out of a restore", async () => {
    const text = createBackupText({
      entries: [createEntry("2026-01-01", "Line", "unrounded")],
      sketches: [createLargeSketch("unrounded", { point: [1 / 3, 2 / 3] })]
    });
    expect((await parseBackupFile(text)).sketches).toEqual([]);
  });
});

describe("a full disk", () => {
  const entries = [createEntry("2026-01-01")];
  const sketch = createLargeSketch("drawn", { strokeCount: 10 });
  const sketchByteCount = JSON.stringify(sketch).length;

  async function openWithFreeBytes(freeByteCount, draft = null) {
    const storage = await openSeededStorage({ entries });
    await storage.diary.writeDraft(draft);
    storage.keyValueStore.capacityBytes = countUsedBytes(storage.keyValueStore) + freeByteCount;
    return storage;
  }

  test("rejects a save and keeps the draft", async () => {
    const { diary } = await openWithFreeBytes(0, createDraft());
    await expect(saveDay(diary, "2026-01-02")).rejects.toThrow("disk is full");
    expect(await diary.readDraft()).toEqual(createDraft());
  });

  test("keeps a save that fits only in the journal", async () => {
    const storage = await openWithFreeBytes(1.5 * sketchByteCount);
    await saveDay(storage.diary, "2026-01-02", { sketch });
    expect((await readDays((await openStorage(storage)).diary))[1].sketch).toEqual(sketch);
  });

  test("gives a save the space of the draft that it removes", async () => {
    const draft = createDraft({ drawing: createDrawing(sketch) });
    const { diary, keyValueStore } = await openWithFreeBytes(1.5 * sketchByteCount, draft);
    await saveDay(diary, "2026-01-02", { sketch });
    expect(keyValueStore.values.has("pencilday:journal")).toBe(false);
  });

  test("rejects a restore that does not fit and keeps the diary", async () => {
    const storage = await openWithFreeBytes(0.5 * sketchByteCount);
    const backupFile = await parseBackupFile(
      createBackupText({
        entries: [createEntry("2020-01-01", "Line", "drawn")],
        sketches: [sketch]
      })
    );

    const restore = storage.diary.replaceDiary(backupFile);

    await expect(restore).rejects.toThrow("disk is full");
    expect(await listDates((await openStorage(storage)).diary)).toEqual(["2026-01-01"]);
  });
});
