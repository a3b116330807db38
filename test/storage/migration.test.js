import { openDiaryStore } from "../../storage/diary/diaryStore";
import { queryMonth, queryOwnSketches } from "../../storage/diary/queries";
import { isDiskFullError } from "../../storage/keyValue/storageErrors";
import { createDrawnSketch, createEntry } from "../support/diaryFixtures";
import { FAULT_TYPES, createFaultyStore, waitForOutcome } from "./support/faultInjection";
import { listDates, readDays } from "./support/storageHarness";
import {
  changeValues,
  joinValues,
  limitFreeBytes,
  listKeys,
  recordKeys,
  rejectReads,
  removeValues,
  truncateValues
} from "./support/storedValues";
import {
  createVersion1Values,
  encodeVersion1,
  readVersion1Fixture
} from "./support/version1Storage";

const DATES = ["2024-02-29", "2025-12-31", "2026-01-01", "2026-01-02"];
const DRAWN_SKETCH_KEY = /:sketch:3f2b/;

function createStore(prepareStore = () => {}) {
  const store = createFaultyStore(readVersion1Fixture());
  prepareStore(store);
  return store;
}

function addPendingSave({ values }) {
  const changes = [
    ["pencilday:1:month:2026-03", encodeVersion1({ entries: [createEntry("2026-03-01")] })],
    ["pencilday:1:index", encodeVersion1({ months: ["2024-02", "2025-12", "2026-01", "2026-03"] })]
  ];
  values.set("pencilday:journal", encodeVersion1({ changes }));
}

function addInterruptedRestore({ values }) {
  values.set("pencilday:root", encodeVersion1({ generation: 1, hasStaleKeys: true }));
  values.set("pencilday:2:month:2020-01", encodeVersion1({ entries: [createEntry("2020-01-01")] }));
}

/** Version 1 wrote no root key until the first restore. */
function moveToGenerationZero({ values }) {
  const pairs = [...values].filter(([key]) => key !== "pencilday:root");
  values.clear();
  pairs.forEach(([key, value]) => values.set(key.replace(":1:", ":0:"), value));
}

const VARIANTS = [
  ["nothing unusual", undefined, DATES],
  ["a pending journal", addPendingSave, [...DATES, "2026-03-01"]],
  ["stale keys", addInterruptedRestore, DATES],
  ["no root key yet", moveToGenerationZero, DATES],
  ["a lost root key", (store) => removeValues(store, /:root/), DATES],
  ["damage", (store) => truncateValues(store, /:month:2024|:sketch:3f2b/), DATES.slice(1)]
];

describe.each(VARIANTS)("a version 1 diary with %s", (_name, prepareStore, expectedDates) => {
  test("opens with its days", async () => {
    const diary = await openDiaryStore(createStore(prepareStore));
    expect(await listDates(diary)).toEqual(expectedDates);
    expect(diary.getState()).toMatchObject({ dayCount: expectedDates.length, hasLostDays: false });
  });

  test.each(FAULT_TYPES)("migrates to the same values after a %s at any step", async (type) => {
    expect.hasAssertions();
    const expectedStore = createStore(prepareStore);
    await openDiaryStore(expectedStore);

    for (let stepIndex = 0; ; stepIndex += 1) {
      const store = createStore(prepareStore);
      store.injectFault({ type, stepIndex });
      await waitForOutcome(openDiaryStore(store));
      store.recover();
      if (!store.hasFaultOccurred) break;

      await openDiaryStore(store);

      expect(Object.fromEntries(store.values)).toEqual(Object.fromEntries(expectedStore.values));
    }
  });
});

describe("a migrated diary", () => {
  test("has no version 1 value left", async () => {
    const store = createStore();
    await openDiaryStore(store);
    expect(joinValues(store)).not.toContain('"schemaVersion":1');
  });

  test("has graphite strokes, and no fill, mood or note", async () => {
    const [, drawnDay] = await readDays(await openDiaryStore(createStore()));
    expect(drawnDay).toMatchObject({ mood: null, note: null, sketch: { fills: [] } });
    expect(new Set(drawnDay.sketch.strokes.map(({ color }) => color))).toEqual(
      new Set(["graphite"])
    );
  });

  test("shows a month without reading a sketch", async () => {
    const store = createStore();
    const diary = await openDiaryStore(store);
    const keys = await recordKeys(store, "read", () => queryMonth(diary, "2025-12"));
    expect(keys).toEqual(["month:2025-12", "thumbnails:2025-12"]);
  });

  test("lists its own sketches", async () => {
    expect(await queryOwnSketches(await openDiaryStore(createStore()))).toMatchObject([
      { source: "generated", label: "seagull" },
      { source: "drawn", label: "" }
    ]);
  });

  test("keeps a shared sketch when one of its days is deleted", async () => {
    const entries = ["2026-01-01", "2026-02-01"].map((date) => createEntry(date, "Line", "shared"));
    const sketch = createDrawnSketch("shared");
    const store = createFaultyStore(createVersion1Values({ entries, sketches: [sketch] }));
    changeValues(store, /:sketch:/, (value) => value.replace('Count":1', 'Count":2'));
    const diary = await openDiaryStore(store);

    await diary.deleteEntry("2026-01-01");

    expect(await readDays(await openDiaryStore(store))).toMatchObject([{ sketch }]);
  });

  test("has the lock off if no setting was ever stored", async () => {
    const diary = await openDiaryStore(createStore((store) => removeValues(store, /:settings/)));
    expect(diary.getState().settings.lockOn).toBe(false);
  });

  test("still holds the text of a damaged month", async () => {
    const diary = await openDiaryStore(
      createStore((store) => truncateValues(store, /:month:2024/))
    );
    expect((await diary.readMonths(["2024-02"])).get("2024-02").damagedValue).toContain("Leap day");
  });

  test("reports lost days if its index was missing", async () => {
    const store = createStore((oldStore) => removeValues(oldStore, /:index|:month:2024/));
    expect((await openDiaryStore(store)).getState().hasLostDays).toBe(true);
  });
});

test("a migration reports rising progress that ends at 1", async () => {
  const fractions = [];
  await openDiaryStore(createStore(), { onProgress: (fraction) => fractions.push(fraction) });
  expect(fractions).toEqual([0.2, 0.4, 0.6, 0.8, 1]);
});

test("a disk that fills at any point of a migration leaves the version 1 diary unchanged", async () => {
  const listDiaryValues = (store) => listKeys(store, /:\d+:/).map((key) => store.values.get(key));
  for (let freeByteCount = 0; freeByteCount < 3000; freeByteCount += 100) {
    const store = createStore((oldStore) => limitFreeBytes(oldStore, freeByteCount));

    const error = await openDiaryStore(store).catch((rejection) => rejection);

    expect(isDiskFullError(error)).toBe(true);
    expect(listDiaryValues(store)).toEqual(listDiaryValues(createStore()));
  }
});

describe("a sketch whose read always rejects", () => {
  const createUnreadableStore = () => createStore((store) => rejectReads(store, /:1:sketch:3f2b/));

  test("stops the migration and stays", async () => {
    const store = createUnreadableStore();
    await expect(openDiaryStore(store)).rejects.toMatchObject({ code: "unreadable_value" });
    expect(listKeys(store, DRAWN_SKETCH_KEY)).toEqual([expect.stringContaining(":1:")]);
  });

  test("is left out on request", async () => {
    const diary = await openDiaryStore(createUnreadableStore(), { skipsUnreadableValues: true });
    expect((await readDays(diary))[1]).toMatchObject({ date: "2025-12-31", sketch: null });
  });
});
