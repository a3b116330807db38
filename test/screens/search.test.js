import { screen } from "@testing-library/react-native";
import { launchApp, pressControl, typeText } from "../support/appDriver";
import { createEntry, createGeneratedSketch } from "../support/diaryFixtures";

const diary = {
  entries: [
    createEntry("2025-12-31", "Café with Mum", "lib:cake"),
    createEntry("2026-10-01", "Stole my chips", "generated-1"),
    createEntry("2026-10-02", "Quiet CAFE morning", "lib:sun")
  ],
  sketches: [createGeneratedSketch("generated-1", "seagull")]
};

async function search(query) {
  await launchApp({ diary, url: "/search" });
  await typeText("Search your diary", query);
}

const listResultLabels = () =>
  screen.queryAllByRole("button", { name: /day, / }).map((row) => row.props.accessibilityLabel);

test("without a query the whole diary is grouped by month, newest first", async () => {
  await search("");
  expect(screen.getAllByRole("heading").map((heading) => heading.props.children)).toEqual([
    "October 2026",
    "December 2025"
  ]);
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
