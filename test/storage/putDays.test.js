import { queryMonth } from "../../storage/diary/queries";
import { createDrawnSketch, createEntry } from "../support/diaryFixtures";
import {
  listDates,
  openSeededStorage,
  openStorage,
  readDays,
  saveDay
} from "./support/storageHarness";
import { joinValues, rejectReads, removeValues, truncateValues } from "./support/storedValues";

const drawnSketch = createDrawnSketch("drawn");
const MARCH_ENTRIES = [
  createEntry("2026-03-01"),
  { ...createEntry("2026-03-02"), note: "A secret" }
];
const DRAWN_ENTRY = createEntry("2026-04-01", "Drawn day", "drawn");
const CONTENTS = { entries: [...MARCH_ENTRIES, DRAWN_ENTRY], sketches: [drawnSketch] };

const toContents = (entries, sketches = []) => ({ entries, sketches });
const NEW_DAYS = toContents([createEntry("2020-01-01"), createEntry("2020-02-01")]);

test("progress rises to 1", async () => {
  const { diary } = await openSeededStorage(CONTENTS);
  const fractions = [];
  await diary.putDays(NEW_DAYS, { onProgress: (fraction) => fractions.push(fraction) });
  expect(fractions).toEqual([...fractions].sort());
  expect(fractions.at(-1)).toBe(1);
});

test.each([0, 0.8, 1])("a cancellation at progress %d changes nothing", async (cancelFraction) => {
  const { diary, keyValueStore } = await openSeededStorage(CONTENTS);
  const expectedValues = new Map(keyValueStore.values);
  const controller = new AbortController();
  const onProgress = (fraction) => fraction >= cancelFraction && controller.abort();

  const result = diary.putDays(NEW_DAYS, { onProgress, signal: controller.signal });

  await expect(result).rejects.toMatchObject({ name: "AbortError" });
  expect(keyValueStore.values).toEqual(expectedValues);
});

test.each([
  ["an invalid entry", createEntry("2020-03-01", " ")],
  ["a repeated date", createEntry("2020-02-01")]
])("%s is refused and nothing changes", async (_name, entry) => {
  const { diary, keyValueStore } = await openSeededStorage(CONTENTS);
  const expectedValues = new Map(keyValueStore.values);
  await expect(diary.putDays(toContents([...NEW_DAYS.entries, entry]))).rejects.toThrow();
  expect(keyValueStore.values).toEqual(expectedValues);
});

test("another drawing under a stored id is kept beside the stored one", async () => {
  const { diary } = await openSeededStorage(CONTENTS);
  const otherSketch = { ...drawnSketch, svgPath: "M0 0 L1 1" };

  await diary.putDays(toContents([createEntry("2026-05-01", "Line", "drawn")], [otherSketch]));

  const svgPaths = (await readDays(diary)).slice(-2).map((day) => day.sketch.svgPath);
  expect(svgPaths).toEqual([null, "M0 0 L1 1"]);
});

test("a stored sketch whose read rejects is not dropped", async () => {
  const storage = await openSeededStorage(CONTENTS);
  rejectReads(storage.keyValueStore, /:1:sketch:/);
  await expect(storage.diary.putDays(NEW_DAYS)).rejects.toMatchObject({ code: "unreadable_value" });
});

test.each([
  ["corrupt", truncateValues],
  ["missing", removeValues],
  ["unreadable", rejectReads]
])("a %s sketch is repaired by its copy", async (_name, damageValues) => {
  const storage = await openSeededStorage(CONTENTS);
  damageValues(storage.keyValueStore, /:1:sketch:/);

  await storage.diary.putDays(toContents([DRAWN_ENTRY], [drawnSketch]));

  expect((await readDays((await openStorage(storage)).diary)).at(-1).sketch).toEqual(drawnSketch);
});

describe.each([
  ["corrupt", truncateValues],
  ["missing", removeValues]
])("a %s month", (_name, damageValues) => {
  async function putIntoDamagedDiary(entries, options) {
    const storage = await openSeededStorage(CONTENTS);
    damageValues(storage.keyValueStore, /:month:2026-03/);
    await saveDay(storage.diary, "2026-03-20");
    await storage.diary.putDays(toContents(entries), options);
    return openStorage(storage);
  }

  async function isLossReported({ diary }) {
    return diary.getState().hasLostDays || (await queryMonth(diary, "2026-03")).isDamaged;
  }

  test("gets the days of a copy and keeps those written since", async () => {
    const { diary } = await putIntoDamagedDiary(MARCH_ENTRIES, { repairsDamage: true });
    expect(await listDates(diary)).toEqual([
      "2026-03-01",
      "2026-03-02",
      "2026-03-20",
      "2026-04-01"
    ]);
    expect(diary.getState().dayCount).toBe(4);
  });

  test("is no longer reported once a copy has returned all of its days", async () => {
    const storage = await putIntoDamagedDiary(MARCH_ENTRIES, { repairsDamage: true });
    expect(await isLossReported(storage)).toBe(false);
  });

  test("is still reported if the copy lacks one of its days", async () => {
    const storage = await putIntoDamagedDiary(MARCH_ENTRIES.slice(0, 1), { repairsDamage: true });
    expect(await isLossReported(storage)).toBe(true);
  });

  test("is still reported after an import onto its dates", async () => {
    expect(await isLossReported(await putIntoDamagedDiary(MARCH_ENTRIES))).toBe(true);
  });

  test("keeps no note that its repair replaced", async () => {
    const entries = MARCH_ENTRIES.map((entry) => ({ ...entry, note: null }));
    const { keyValueStore } = await putIntoDamagedDiary(entries, { repairsDamage: true });
    expect(joinValues(keyValueStore)).not.toContain("secret");
  });
});
