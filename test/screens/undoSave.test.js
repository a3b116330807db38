import { screen } from "@testing-library/react-native";
import {
  TODAY,
  chooseDateTime,
  launchApp,
  pressControl,
  pressDay,
  recordToday,
  selectLibrarySketch,
  silenceWarnings
} from "../support/appDriver";
import { createDrawnSketch, createEntry, readStoredDiary } from "../support/diaryFixtures";

/** Resolves to the store and a function that expects the diary to be as it was at launch. */
async function launchWithDrawnDay() {
  const { keyValueStore } = await launchApp({
    diary: {
      entries: [createEntry("2026-10-05"), { ...createEntry(TODAY, "Old", "drawn-1"), mood: 4 }],
      sketches: [createDrawnSketch("drawn-1")]
    }
  });
  const originalDiary = await readStoredDiary(keyValueStore);
  const expectOriginalDiary = async () =>
    expect(await readStoredDiary(keyValueStore)).toEqual(originalDiary);
  return { keyValueStore, expectOriginalDiary };
}

async function moveOntoToday() {
  await pressDay("2026-10-05");
  await pressControl("Edit");
  await pressControl("Oct 5");
  await chooseDateTime(`${TODAY}T12:00`);
  await pressControl("Save");
  await pressControl("Replace");
}

test("a new day has nothing to undo", async () => {
  await launchApp();
  await recordToday("New");
  expect(screen.getByText("Saved")).toBeOnTheScreen();
  expect(screen.queryByText("Undo")).toBeNull();
});

test("Undo after a replace brings back the day with its drawing", async () => {
  const { expectOriginalDiary } = await launchWithDrawnDay();
  await recordToday("New");
  await pressControl("Replace");
  await pressControl("Undo");
  await expectOriginalDiary();
});

test("Undo after an edit brings back a drawing that a library tile replaced", async () => {
  const { expectOriginalDiary } = await launchWithDrawnDay();
  await pressDay(TODAY);
  await pressControl("Edit");
  await pressControl("Library");
  await selectLibrarySketch("sun");
  await pressControl("Save");
  await pressControl("Undo");
  await expectOriginalDiary();
});

test("Undo after a move onto another day brings back both days", async () => {
  const { expectOriginalDiary } = await launchWithDrawnDay();
  await moveOntoToday();
  await pressControl("Undo");
  await expectOriginalDiary();
});

test("Day detail follows an undone move", async () => {
  await launchWithDrawnDay();
  await moveOntoToday();
  await pressControl("Undo");
  expect(screen).toHavePathname("/day/2026-10-05");
});

test("an Undo that fails can be tried again", async () => {
  silenceWarnings();
  const { keyValueStore, expectOriginalDiary } = await launchWithDrawnDay();
  await recordToday("New");
  await pressControl("Replace");
  keyValueStore.failSteps("write");
  await pressControl("Undo");

  keyValueStore.recover();
  await pressControl("Try again");

  await expectOriginalDiary();
});
