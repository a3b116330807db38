import { screen } from "@testing-library/react-native";
import { launchApp, pressControl, silenceWarnings, swipePager } from "../support/appDriver";
import { createEntry, readStoredDiary } from "../support/diaryFixtures";

const entries = ["2024-02-10", "2026-10-05", "2026-10-20"].map((date) => createEntry(date));
const launchOnDay = (date) => launchApp({ diary: { entries }, url: `/day/${date}` });

function launchWithFields(fields) {
  const entry = { ...createEntry("2026-10-05"), ...fields };
  return launchApp({ diary: { entries: [entry] }, url: "/day/2026-10-05" });
}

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

test("Undo after a delete brings the day back", async () => {
  const { keyValueStore } = await launchOnDay("2026-10-05");
  await pressControl("Delete");
  await pressControl("Delete day");
  await pressControl("Undo");
  expect((await readStoredDiary(keyValueStore)).entries).toEqual(entries);
});

test("a mood is a face with a name for screen readers", async () => {
  await launchWithFields({ mood: 2 });
  expect(screen.getByLabelText("Mood: Low")).toContainElement(screen.getByTestId("mood-face-2"));
});

test("a note is shown in paragraphs", async () => {
  await launchWithFields({ note: "Up early.\n\nThen the long way home." });
  expect(screen.getByText("Then the long way home.")).toBeOnTheScreen();
});

test("a note of 200,000 characters mounts only its start", async () => {
  await launchWithFields({ note: "and so on ".repeat(20000).trim() });
  expect(screen.getAllByText(/and so on/).length).toBeLessThan(10);
});

test("the delete dialog mentions a note", async () => {
  await launchWithFields({ note: "Up early." });
  await pressControl("Delete");
  expect(screen.getByText("Its line, drawing and note will be removed.")).toBeOnTheScreen();
});
