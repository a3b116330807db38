import { screen } from "@testing-library/react-native";
import { launchApp, pressControl, silenceWarnings, swipePager } from "../support/appDriver";
import { createEntry, readStoredDiary } from "../support/diaryFixtures";

const entries = ["2024-02-10", "2026-10-05", "2026-10-20"].map((date) => createEntry(date));
const launchOnDay = (date) => launchApp({ diary: { entries }, url: `/day/${date}` });

test("the previous entry is found across empty months", async () => {
  await launchOnDay("2026-10-05");
  await pressControl("Previous entry, Feb 10, 2024");
  expect(screen.getByText("Line of 2024-02-10")).toBeOnTheScreen();
});

test("a swipe to the left shows the next entry", async () => {
  await launchOnDay("2026-10-05");
  await swipePager("day-pager", -400);
  expect(screen.getByText("Line of 2026-10-20")).toBeOnTheScreen();
});

test("the last entry has no next link", async () => {
  await launchOnDay("2026-10-20");
  expect(screen.queryByRole("button", { name: /^Next entry/ })).toBeNull();
});

test("declining the delete keeps the entry", async () => {
  const { keyValueStore } = await launchOnDay("2026-10-05");
  await pressControl("Delete");
  await pressControl("Keep it");
  expect((await readStoredDiary(keyValueStore)).entries).toEqual(entries);
});

test("a failed delete is reported", async () => {
  silenceWarnings();
  const { keyValueStore } = await launchOnDay("2026-10-05");
  keyValueStore.failSteps("write");
  await pressControl("Delete");
  await pressControl("Delete day");
  expect(screen.getByText("Couldn't delete this day")).toBeOnTheScreen();
});

test("a link to a blank day offers to add it", async () => {
  await launchOnDay("2026-10-06");
  await pressControl("Add this day");
  expect(screen).toHavePathnameWithParams("/editor?date=2026-10-06");
});

test("a line in a script that Caveat lacks uses the system font", async () => {
  await launchApp({
    diary: { entries: [createEntry("2026-10-05", "비 오는 날")] },
    url: "/day/2026-10-05"
  });
  expect(screen.getByText("비 오는 날")).not.toHaveStyle({ fontFamily: "Caveat_600SemiBold" });
});
