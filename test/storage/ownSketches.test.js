import { queryOwnSketches, queryThumbnail, queryYear } from "../../storage/diary/queries";
import { shiftDate } from "../../utils/dates/dates";
import { createThumbnail } from "../../utils/sketch/thumbnail";
import { createDrawnSketch, createEntry, createGeneratedSketch } from "../support/diaryFixtures";
import { openSeededStorage, openStorage, readDays, saveDay } from "./support/storageHarness";
import { joinValues, listKeys, recordKeys, truncateValues } from "./support/storedValues";

const dogSketch = createDrawnSketch("dog", "Biscuit");
const CONTENTS = {
  entries: [
    createEntry("2026-01-01", "Walk", "dog"),
    createEntry("2026-01-02", "Pond", "word"),
    createEntry("2026-01-03"),
    createEntry("2026-02-01", "Zoomies", "dog")
  ],
  sketches: [dogSketch, createGeneratedSketch("word", "heron")]
};

describe("thumbnails", () => {
  test("let Year open without reading a sketch", async () => {
    const { diary, keyValueStore } = await openSeededStorage(CONTENTS);
    const keys = await recordKeys(keyValueStore, "read", () => queryYear(diary, 2026));
    expect(keys).toEqual([
      "month:2026-01",
      "month:2026-02",
      "thumbnails:2026-01",
      "thumbnails:2026-02"
    ]);
  });

  test("are computed from the sketch when their record is damaged", async () => {
    const { diary, keyValueStore } = await openSeededStorage(CONTENTS);
    truncateValues(keyValueStore, /:thumbnails:/);
    expect(await queryThumbnail(diary, CONTENTS.entries[0])).toMatchObject(
      createThumbnail(dogSketch)
    );
  });
});

test("own sketches are listed once each, last used first", async () => {
  const { diary } = await openSeededStorage(CONTENTS);
  expect(await queryOwnSketches(diary)).toEqual([
    { sketchId: "dog", source: "drawn", label: "Biscuit", date: "2026-02-01" },
    { sketchId: "word", source: "generated", label: "heron", date: "2026-01-02" }
  ]);
});

test("a reused sketch is stored once", async () => {
  const { diary, keyValueStore } = await openStorage();
  await saveDay(diary, "2026-01-01", { sketch: dogSketch });
  await saveDay(diary, "2026-02-01", { sketch: dogSketch });
  expect(listKeys(keyValueStore, /:sketch:/)).toHaveLength(1);
});

test("a save cannot change the sketch of another day", async () => {
  const { diary } = await openSeededStorage(CONTENTS);
  await saveDay(diary, "2026-03-01", { sketch: { ...dogSketch, svgPath: "M0 0 L1 1" } });
  expect((await readDays(diary))[0].sketch).toEqual(dogSketch);
});

test("redrawing a day reads the same keys among 1,000 drawings as among 10", async () => {
  async function recordRedraw(drawingCount) {
    const dates = Array.from({ length: drawingCount }, (_, age) =>
      shiftDate("2026-01-10", { days: -age })
    );
    const { diary, keyValueStore } = await openSeededStorage({
      entries: dates.map((date) => createEntry(date, "Line", date)),
      sketches: dates.map((date) => createDrawnSketch(date))
    });
    const redrawDay = () => saveDay(diary, dates[0], { sketch: createDrawnSketch("new") });
    return recordKeys(keyValueStore, "read", redrawDay);
  }
  expect(await recordRedraw(1000)).toEqual(await recordRedraw(10));
});

test("the names of finger drawings are listed, last named first", async () => {
  const { diary } = await openSeededStorage(CONTENTS);
  await saveDay(diary, "2026-03-01", { sketch: createDrawnSketch("cat", "Mog") });
  expect(await diary.readSketchNames()).toEqual([
    { sketchId: "cat", label: "Mog" },
    { sketchId: "dog", label: "Biscuit" }
  ]);
});

test("a name leaves storage with the last day of its drawing", async () => {
  const { diary, keyValueStore } = await openSeededStorage(CONTENTS);
  await diary.deleteEntry("2026-01-01");
  await diary.deleteEntry("2026-02-01");
  expect(joinValues(keyValueStore)).not.toContain("Biscuit");
});
