import { QueryClientProvider } from "@tanstack/react-query";
import { act, renderHook } from "@testing-library/react-native";
import { StorageContext } from "../../contexts/StorageContext";
import { createQueryClient } from "../../hooks/common/createQueryClient";
import * as queries from "../../hooks/diary/diaryQueries";
import { refreshQueries } from "../../hooks/diary/refreshQueries";
import { createDrawnSketch, createEntry } from "../support/diaryFixtures";
import { openSeededStorage, saveDay } from "./support/storageHarness";

const TODAY = "2026-10-22";
const CONTENTS = {
  entries: [
    createEntry("2025-10-22", "Secret memory"),
    createEntry("2026-10-01", "Secret walk", "dog")
  ],
  sketches: [createDrawnSketch("dog", "Secret name")]
};

function useEveryQuery() {
  return {
    today: queries.useDayQuery(TODAY).data,
    drawnDay: queries.useDayQuery("2026-10-01").data,
    month: queries.useMonthQuery("2026-10").data,
    earlierMonth: queries.useMonthQuery("2025-10").data,
    year: queries.useYearQuery("2026").data,
    earlierYear: queries.useYearQuery(2025).data,
    sketch: queries.useThumbnailQuery({ sketchId: "dog" }).data,
    allEntries: queries.useAllEntriesQuery().data,
    recentEntries: queries.useRecentEntriesQuery(5).data,
    memories: queries.useMemoriesQuery(TODAY, 1).data,
    nearbyDates: queries.useNearbyDatesQuery("2026-10").data,
    ownSketches: queries.useOwnSketchesQuery().data,
    namedSketches: queries.useNamedSketchesQuery().data
  };
}

async function runAndSettle(operation = () => {}) {
  await act(async () => {
    await operation();
    await jest.advanceTimersByTimeAsync(10);
  });
}

/** Returns `mountQueries()`, which renders every query on one new query client. */
function connectQueries(diary) {
  const queryClient = createQueryClient();
  diary.subscribeToEntries((change) => refreshQueries(queryClient, change));
  const wrapper = ({ children }) => (
    <QueryClientProvider client={queryClient}>
      <StorageContext value={{ diary }}>{children}</StorageContext>
    </QueryClientProvider>
  );
  return { queryClient, mountQueries: () => renderHook(useEveryQuery, { wrapper }) };
}

async function loadQueries(diary) {
  const connection = connectQueries(diary);
  const hook = connection.mountQueries();
  await runAndSettle();
  return { ...connection, ...hook };
}

const readCacheText = (queryClient) =>
  JSON.stringify(queryClient.getQueriesData({}), (_key, value) =>
    value instanceof Map ? [...value] : value
  );

let diary;

beforeEach(async () => {
  jest.useFakeTimers();
  ({ diary } = await openSeededStorage(CONTENTS));
});

const deleteAll = () => diary.replaceDiary({ entries: [], sketches: [] });
const restoreOtherDiary = () => diary.replaceDiary({ entries: [createEntry(TODAY)], sketches: [] });

const CHANGES = [
  ["a save", () => saveDay(diary, TODAY, { sketch: createDrawnSketch("cat", "Mog") })],
  ["an edit of a memory", () => saveDay(diary, "2025-10-22", { originalDate: "2025-10-22" })],
  ["a move", () => saveDay(diary, "2024-10-22", { originalDate: "2026-10-01" })],
  ["a delete", () => diary.deleteEntry("2025-10-22")],
  ["an undo", async () => diary.undoChange(await diary.deleteEntry("2026-10-01"))],
  ["a merge", () => diary.putDays({ entries: [createEntry(TODAY)], sketches: [] })],
  ["a restore", restoreOtherDiary]
];

// The query of a removed sketch keeps its result, for a screen that is closing.
const omitSketch = ({ sketch, ...results }) => results;

describe.each(CHANGES)("after %s", (_name, changeDiary) => {
  async function expectFreshResults(result) {
    expect(omitSketch(result.current)).toEqual(
      omitSketch((await loadQueries(diary)).result.current)
    );
  }

  test("every query has the result of a fresh read", async () => {
    const { result } = await loadQueries(diary);
    await runAndSettle(changeDiary);
    await expectFreshResults(result);
  });

  test("so has a query whose first read was in flight", async () => {
    const { result } = connectQueries(diary).mountQueries();
    await runAndSettle(changeDiary);
    await expectFreshResults(result);
  });
});

test("a sketch that was read while its day was deleted returns with the undo", async () => {
  const change = await diary.deleteEntry("2026-10-01");
  const { result } = await loadQueries(diary);
  await runAndSettle(() => diary.undoChange(change));
  expect(result.current.sketch).toMatchObject({ id: "dog" });
});

test("a save of today with a library sketch refreshes only what it changed", async () => {
  const { result } = await loadQueries(diary);
  const oldResults = result.current;

  await runAndSettle(() => saveDay(diary, TODAY));

  const refreshedNames = Object.keys(oldResults).filter(
    (name) => result.current[name] !== oldResults[name]
  );
  expect(refreshedNames).toEqual([
    "today",
    "month",
    "year",
    "allEntries",
    "recentEntries",
    "nearbyDates"
  ]);
});

test("a screen that opens after a delete never gets the deleted day", async () => {
  const { unmount, mountQueries } = await loadQueries(diary);
  unmount();
  await runAndSettle(() => diary.deleteEntry("2026-10-01"));

  expect(mountQueries().result.current.drawnDay).toBeUndefined();
  await runAndSettle();
});

describe.each([
  ["Delete all", deleteAll],
  ["a restore", restoreOtherDiary]
])("%s leaves no earlier text in the cache", (_name, replaceDiary) => {
  test.each(["open", "closed"])("of a screen that is %s", async (screenState) => {
    const { queryClient, unmount } = await loadQueries(diary);
    if (screenState === "closed") unmount();
    expect(readCacheText(queryClient)).toContain("Secret");

    await runAndSettle(replaceDiary);

    expect(readCacheText(queryClient)).not.toContain("Secret");
  });
});
