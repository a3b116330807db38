import { screen, within } from "@testing-library/react-native";
import { getLibrarySketch } from "../../utils/sketch/library";
import {
  TODAY,
  drawStroke,
  getSketchPaths,
  launchApp,
  pressControl,
  pressDay,
  recordToday,
  selectLibrarySketch,
  typeText
} from "../support/appDriver";
import { createDrawnSketch, createEntry, readStoredDiary } from "../support/diaryFixtures";
import { createTestServices } from "../support/testServices";

test("acceptance 1: a fresh install opens on the empty Month screen, with no sign-in", async () => {
  await launchApp();

  expect(screen.getByText("October 2026")).toBeOnTheScreen();
  expect(screen.getByText("Add your first day")).toBeOnTheScreen();
  expect(screen.queryByText(/sign in|log in|account/i)).toBeNull();
});

test("acceptance 2: a saved day shows its sketch in the cell and its text in Day detail", async () => {
  await launchApp();

  await recordToday("Rainy walk", "cloud");

  expect(getSketchPaths(`sketch-${TODAY}`)).toEqual([getLibrarySketch("lib:cloud").svgPath]);
  await pressDay(TODAY);
  expect(screen).toHavePathname(`/day/${TODAY}`);
  expect(screen.getByText("Rainy walk")).toBeOnTheScreen();
});

test("acceptance 3: adding today again asks first and leaves one entry with the new data", async () => {
  const { keyValueStore } = await launchApp({ diary: { entries: [createEntry(TODAY, "Old")] } });

  await recordToday("New line", "sun");
  expect(screen.getByText("Replace this day?")).toBeOnTheScreen();
  await pressControl("Replace");

  expect((await readStoredDiary(keyValueStore)).entries).toMatchObject([
    { date: TODAY, text: "New line", sketchId: "lib:sun" }
  ]);
});

test("acceptance 4: input stops at 80 characters and the counter reads 80/80", async () => {
  await launchApp({ url: "/editor" });

  await typeText("Your line", "a".repeat(81));

  expect(screen.getByLabelText("Your line")).toHaveDisplayValue("a".repeat(80));
  expect(screen.getByText("80/80")).toBeOnTheScreen();
});

test("acceptance 5: two strokes and one undo save a one-stroke sketch", async () => {
  const { keyValueStore } = await launchApp();
  await pressControl("Add today");
  await typeText("Your line", "Doodle");
  await pressControl("Draw");

  await drawStroke([
    [20, 20],
    [80, 120],
    [140, 20]
  ]);
  await drawStroke([
    [20, 200],
    [80, 260],
    [140, 200]
  ]);
  await pressControl("Undo");
  await pressControl("Save");

  expect((await readStoredDiary(keyValueStore)).sketches[0].strokes).toHaveLength(1);
  expect(getSketchPaths(`sketch-${TODAY}`).join("").match(/M/g)).toHaveLength(1);
});

test("acceptance 6: offline, Sketch it is disabled with a message and Library works", async () => {
  const services = createTestServices();
  services.network.isOnline = false;
  await launchApp({ services, url: "/editor" });
  await typeText("Your line", "On the plane");

  await pressControl("Word");
  await typeText("Type any word", "seagull");
  expect(screen.getByRole("button", { name: "Sketch it" })).toBeDisabled();
  expect(screen.getByText("Needs a connection; try Library or Draw")).toBeOnTheScreen();

  await pressControl("Library");
  await selectLibrarySketch("cloud");
  expect(screen.getByRole("button", { name: "Save" })).toBeEnabled();
  expect(services.sketchService.requestSketch).not.toHaveBeenCalled();
});

test("acceptance 7: a rejected word shows the message and keeps the entry text", async () => {
  await launchApp({ url: "/editor" });
  await typeText("Your line", "A strange day");

  await pressControl("Word");
  await typeText("Type any word", "xyzzy");
  await pressControl("Sketch it");

  expect(screen.getByText("Can't sketch that word")).toBeOnTheScreen();
  expect(screen.getByLabelText("Your line")).toHaveDisplayValue("A strange day");
});

test("acceptance 8: five entries show as five thumbnails in their cells, and export a PNG", async () => {
  // Each date's column and row in a grid that starts on Sunday.
  const expectedCells = {
    "2026-01-01": [4, 0],
    "2026-01-31": [6, 4],
    "2026-03-01": [0, 0],
    "2026-03-17": [2, 2],
    "2026-08-31": [1, 5]
  };
  const entries = Object.keys(expectedCells).map((date) => createEntry(date));
  const { images } = await launchApp({ diary: { entries } });

  await pressControl("Year view");

  expect(screen.getAllByTestId(/^thumbnail-/)).toHaveLength(5);
  for (const [date, expectedCell] of Object.entries(expectedCells)) {
    const miniMonth = screen.getByTestId(`mini-month-${date.slice(0, 7)}`);
    const [size, , , , left, top] = within(miniMonth).getByTestId(`thumbnail-${date}`).props.matrix;
    const column = Math.floor(((left + size / 2) / miniMonth.props.width) * 7);
    const row = Math.floor(((top + size / 2) / miniMonth.props.height) * 6);
    expect([column, row]).toEqual(expectedCell);
  }

  await pressControl("Save image");
  await pressControl("Save to Photos");
  expect(images.saveToPhotos).toHaveBeenCalledWith("file:///cache/capture.png");
});

test("acceptance 12: deleting a drawn day blanks it and removes its sketch record", async () => {
  const { keyValueStore } = await launchApp({
    diary: {
      entries: [createEntry(TODAY, "Doodle", "drawn-1")],
      sketches: [createDrawnSketch("drawn-1")]
    }
  });

  await pressDay(TODAY);
  await pressControl("Delete");
  await pressControl("Delete day");

  expect(screen.getByTestId(`day-${TODAY}`)).toHaveAccessibleName(/no entry$/);
  expect(await readStoredDiary(keyValueStore)).toMatchObject({ entries: [], sketches: [] });
});
