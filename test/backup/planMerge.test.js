import * as fc from "fast-check";
import {
  getLaterSide,
  listPlanDates,
  planMerge,
  selectIncomingDays
} from "../../utils/backup/planMerge";
import { createDrawnSketch, createEntry } from "../support/diaryFixtures";

const DATE = "2026-01-01";
const LATER_TIME = "2026-06-01T08:00:00.000Z";

const createDiary = (...entries) => ({ entries, sketches: [] });

function createDrawnDiary({ entry, sketch } = {}) {
  const drawnSketch = { ...createDrawnSketch("drawn"), ...sketch };
  return {
    entries: [{ ...createEntry(DATE, "Line", drawnSketch.id), ...entry }],
    sketches: [drawnSketch]
  };
}

test("sorts dates into only here, only there, identical and different", () => {
  const sharedEntry = createEntry("2026-01-02");
  const local = createDiary(createEntry(DATE), sharedEntry, createEntry("2026-01-03", "Here"));
  const incoming = createDiary(
    createEntry("2026-01-04"),
    createEntry("2026-01-03", "There"),
    sharedEntry
  );

  expect(planMerge(local, incoming)).toMatchObject({
    localOnlyDates: [DATE],
    identicalDates: ["2026-01-02"],
    differences: [
      {
        date: "2026-01-03",
        local: { entry: { text: "Here" } },
        incoming: { entry: { text: "There" } }
      }
    ],
    incomingOnlyDays: [{ entry: { date: "2026-01-04" }, sketch: { id: "lib:cloud" } }]
  });
});

test.each([
  ["mood", { entry: { mood: 4 } }],
  ["note", { entry: { note: "More" } }],
  ["library drawing", { entry: { sketchId: "lib:cloud" } }],
  ["drawing name", { sketch: { label: "Biscuit" } }],
  ["stroke under the same id", { sketch: { strokes: [{ points: [[0, 0]], width: 0.01 }] } }],
  ["fill", { sketch: { fills: [{ color: "red", svgPath: "M0 0L1 0L1 1" }] } }]
])("another %s makes a day different", (_name, changes) => {
  expect(planMerge(createDrawnDiary(), createDrawnDiary(changes)).differences).toHaveLength(1);
});

test.each([
  ["timestamp", { entry: { updatedAt: LATER_TIME } }],
  ["sketch id", { sketch: { id: "copy" } }]
])("another %s leaves a day identical", (_name, changes) => {
  expect(planMerge(createDrawnDiary(), createDrawnDiary(changes)).identicalDates).toEqual([DATE]);
});

describe("getLaterSide", () => {
  const original = createDrawnDiary();
  const edited = createDrawnDiary({ entry: { text: "Edited", updatedAt: LATER_TIME } });
  const earlierInTokyo = createDrawnDiary({
    entry: { text: "Tokyo", updatedAt: "2026-06-01T16:00:00+09:00" }
  });

  test.each([
    ["the local edit is later", edited, original, "local"],
    ["the incoming edit is later", original, edited, "incoming"],
    ["the times have different offsets", edited, earlierInTokyo, "local"],
    ["the local drawing is unreadable", { ...original, sketches: [] }, original, "incoming"],
    [
      "the incoming drawing is a replacement",
      original,
      createDrawnDiary({ entry: { sketchId: "lib:writing" } }),
      "local"
    ]
  ])("when %s", (_name, local, incoming, expectedSide) => {
    expect(getLaterSide(planMerge(local, incoming).differences[0])).toBe(expectedSide);
  });
});

test("selectIncomingDays returns the new days and the chosen differences", () => {
  const dates = ["2026-01-02", "2026-01-03"];
  const plan = planMerge(
    createDiary(...dates.map((date) => createEntry(date, "Here"))),
    createDiary(...[DATE, ...dates].map((date) => createEntry(date, "There")))
  );
  const sides = new Map([
    [dates[0], "local"],
    [dates[1], "incoming"]
  ]);
  expect(selectIncomingDays(plan, sides).map(({ entry }) => entry.date)).toEqual([DATE, dates[1]]);
});

test("a plan accounts for every date of both diaries once", () => {
  const entry = fc
    .tuple(fc.integer({ min: 10, max: 20 }), fc.constantFrom("One", "Two"))
    .map(([day, text]) => createEntry(`2026-01-${day}`, text));
  const entries = fc.uniqueArray(entry, { selector: ({ date }) => date });
  const listDates = (items) => items.map(({ date }) => date).sort();

  const property = fc.property(entries, entries, (local, incoming) => {
    const plan = planMerge(createDiary(...local), createDiary(...incoming));
    expect(listPlanDates(plan)).toEqual({ local: listDates(local), incoming: listDates(incoming) });
  });
  fc.assert(property, { seed: 1, numRuns: 200 });
});
