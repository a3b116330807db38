import {
  queryDamagedMonths,
  queryMemories,
  queryMonth,
  queryRecentEntries,
  queryYear
} from "../../storage/diary/queries";
import { createEntry } from "../support/diaryFixtures";
import { openSeededStorage } from "./support/storageHarness";
import { recordKeys, truncateValues } from "./support/storedValues";

const TODAY = "2026-10-22";
const openWithDates = (dates) =>
  openSeededStorage({ entries: dates.map((date) => createEntry(date)) });

test.each([
  ["another anniversary", ["2023-10-22", "2024-10-05", "2025-10-22"], true],
  ["only other days in earlier Octobers", ["2024-10-05", "2025-10-22"], false],
  ["one anniversary, today and a later year", ["2025-10-22", TODAY, "2027-10-22"], false],
  ["only a month and a week ago", ["2026-09-22", "2026-10-15"], false]
])("with %s, hasMore of the first memory is correct", async (_name, dates, expected) => {
  const { diary } = await openWithDates(dates);
  const { memories, hasMore } = await queryMemories(diary, TODAY, 1);
  expect([memories.length, hasMore]).toEqual([1, expected]);
});

describe("recent entries", () => {
  const DATES = ["2026-01-01", "2026-02-01", "2026-02-02", "2026-03-01"];

  test("come newest first", async () => {
    const entries = await queryRecentEntries((await openWithDates(DATES)).diary, 2);
    expect(entries.map((entry) => entry.date)).toEqual(["2026-03-01", "2026-02-02"]);
  });

  test("need only their own months", async () => {
    const { diary, keyValueStore } = await openWithDates(DATES);
    const keys = await recordKeys(keyValueStore, "read", () => queryRecentEntries(diary, 2));
    expect(keys).toEqual(["month:2026-03", "month:2026-02"]);
  });
});

test.each([
  ["Year", (diary) => queryYear(diary, 2026), { isDamaged: true }],
  ["Month and its picture", (diary) => queryMonth(diary, "2026-03"), { isDamaged: true }],
  ["Search", queryDamagedMonths, ["2026-03"]]
])("the query of %s reports a damaged month", async (_name, runQuery, expected) => {
  const { diary, keyValueStore } = await openWithDates(["2026-02-01", "2026-03-01"]);
  truncateValues(keyValueStore, /:month:2026-03/);
  expect(await runQuery(diary)).toMatchObject(expected);
});
