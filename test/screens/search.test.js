import { screen } from "@testing-library/react-native";
import { FlatList } from "react-native";
import { advanceTime, launchApp, pressControl, typeText, listHeadings } from "../support/appDriver";
import { createEntry, createGeneratedSketch } from "../support/diaryFixtures";

const DEFAULT_DIARY = {
  entries: [
    createEntry("2025-12-31", "Café with Mum", "lib:cake"),
    createEntry("2026-10-01", "Stole my chips", "generated-1"),
    createEntry("2026-10-02", "Quiet CAFE morning", "lib:sun")
  ],
  sketches: [createGeneratedSketch("generated-1", "seagull")]
};

async function search(query, diary = DEFAULT_DIARY) {
  await launchApp({ diary, url: "/search" });
  await typeText("Search your diary", query);
}

const listResultLabels = () =>
  screen.queryAllByRole("button", { name: /day, / }).map((row) => row.props.accessibilityLabel);

test("without a query the whole diary is grouped by month, newest first", async () => {
  await search("");
  expect(listHeadings()).toEqual(["October 2026", "December 2025"]);
  expect(listResultLabels()).toHaveLength(3);
});

test("a query ignores case and accents", async () => {
  await search("cafe");
  expect(listResultLabels()).toEqual([
    "Friday, Oct 2, sun, Quiet CAFE morning",
    "Wednesday, Dec 31, cake, Café with Mum"
  ]);
});

test("the match is highlighted", async () => {
  await search("cafe");
  expect(screen.getByText("Café")).toHaveStyle({ color: "#AB4854" });
});

test("a word sketch is found by its name", async () => {
  await search("seagull");
  expect(listResultLabels()).toEqual(["Thursday, Oct 1, seagull, Stole my chips"]);
});

test("a result opens its day", async () => {
  await search("chips");
  await pressControl(/Stole my chips/);
  expect(screen).toHavePathname("/day/2026-10-01");
});

test("a query without a match has a no-result state", async () => {
  await search("volcano (");
  expect(screen.getByText("Nothing found")).toBeOnTheScreen();
});

test("an empty diary has an empty state", async () => {
  await launchApp({ url: "/search" });
  expect(screen.getByText("No days yet")).toBeOnTheScreen();
});

test("the results have a count", async () => {
  await search("cafe");
  expect(screen.getByText("2 days")).toBeOnTheScreen();
});

test("month headings are sticky", async () => {
  await search("");
  expect(screen.getByTestId("search-results")).toHaveProp("stickyHeaderIndices", [0, 3]);
});

test("a new query returns to the top", async () => {
  await search("");
  const scrollToOffset = jest.spyOn(FlatList.prototype, "scrollToOffset");
  await typeText("Search your diary", "cafe");
  expect(scrollToOffset).toHaveBeenCalledWith({ offset: 0, animated: false });
});

test("a day found by its drawing's tag shows that tag", async () => {
  await search("puppy", { entries: [createEntry("2026-10-01", "Muddy", "lib:dog")] });
  expect(screen.getByText("Thursday, Oct 1 · puppy")).toBeOnTheScreen();
});

test("editing a result leaves Month on its month", async () => {
  await search("mum");
  await pressControl(/Café with Mum/);
  await pressControl("Edit");
  await typeText("Your line", "Tea with Mum");
  await pressControl("Save");
  await pressControl("Back");
  await pressControl("Back");
  expect(screen.getByRole("button", { name: "October 2026" })).toBeOnTheScreen();
});

describe("notes", () => {
  const note = `${"Nothing much. ".repeat(100)}Then a heron landed.`;
  const diaryWithNote = { entries: [{ ...createEntry("2026-10-01", "By the canal"), note }] };

  test("a match shows its passage", async () => {
    await search("heron", diaryWithNote);
    await advanceTime(1000);
    expect(screen.getByText(/^….*Then a heron landed\.$/)).toBeOnTheScreen();
  });

  test("a keystroke reads no note", async () => {
    const { keyValueStore } = await launchApp({ diary: diaryWithNote, url: "/search" });
    const { keysRead } = keyValueStore.counts;
    await typeText("Search your diary", "heron");
    expect(keyValueStore.counts.keysRead).toBe(keysRead);
  });

  test("Nothing found waits for the notes", async () => {
    await search("heron", diaryWithNote);
    expect(screen.getByText("Looking through your notes…")).toBeOnTheScreen();
  });
});
