import { screen } from "@testing-library/react-native";
import { drawStroke, launchApp, pressControl, typeText } from "../support/appDriver";
import { createEntries } from "../support/backupFixtures";
import { createDrawnSketch, createEntry, createGeneratedSketch } from "../support/diaryFixtures";
import {
  V_STROKE,
  getButton,
  listSuggestions,
  openTab,
  saveAndRead
} from "../support/editorDriver";
import { createTestServices } from "../support/testServices";

const BISCUIT = { ...createDrawnSketch("biscuit-1"), label: "Biscuit" };
const BISCUIT_DIARY = {
  entries: [createEntry("2026-10-05", "New dog", BISCUIT.id)],
  sketches: [BISCUIT]
};
// Both sketches are older than the days that Recent reads.
const LONG_DIARY = {
  entries: [
    createEntry("2024-03-01", "New dog", BISCUIT.id),
    createEntry("2024-03-02", "At the river", "heron-1"),
    ...createEntries("2026-08-01", 70)
  ],
  sketches: [BISCUIT, createGeneratedSketch("heron-1", "heron")]
};

test("a day with a named drawing takes three taps, and shares the stored sketch", async () => {
  const services = await launchApp({ diary: BISCUIT_DIARY });
  await pressControl("Add today");
  await typeText("Your line", "Biscuit zoomies");
  await pressControl(listSuggestions()[0]);
  expect(await saveAndRead(services)).toMatchObject({
    entries: [{ sketchId: BISCUIT.id }, { sketchId: BISCUIT.id }],
    sketches: [BISCUIT]
  });
});

test("a drawing that is named after Done is suggested by that name", async () => {
  await openTab("Draw");
  await drawStroke(V_STROKE);
  await pressControl("Done");
  await typeText("Name it, if you like", " Biscuit ");
  await pressControl("Save");

  await pressControl("Add today");
  await typeText("Your line", "Biscuit zoomies");

  expect(listSuggestions()[0]).toBe("Biscuit");
});

test("a name from years ago still suggests its drawing", async () => {
  await launchApp({ diary: LONG_DIARY, url: "/editor" });
  await typeText("Your line", "Biscuit zoomies");
  expect(listSuggestions()[0]).toBe("Biscuit");
});

test("a word that went with one drawing on two recent days suggests it first", async () => {
  const entries = [
    createEntry("2026-10-05", "Coffee with Marta", "lib:sun"),
    createEntry("2026-10-12", "Marta came round", "lib:sun")
  ];
  await launchApp({ diary: { entries }, url: "/editor" });
  await typeText("Your line", "Pizza with Marta");
  expect(listSuggestions()[0]).toBe("sun");
});

test("an unnamed drawing is in Yours, by its date", async () => {
  await openTab("Library", { diary: { ...BISCUIT_DIARY, sketches: [{ ...BISCUIT, label: "" }] } });
  expect(screen.getByRole("heading", { name: "Yours" })).toBeOnTheScreen();
  expect(getButton("Your drawing from Oct 5")).toBeOnTheScreen();
});

test("Recent is hidden while it would only repeat Yours", async () => {
  await openTab("Library", { diary: BISCUIT_DIARY });
  expect(screen.queryByRole("heading", { name: "Recent" })).toBeNull();
});

test("beside a library drawing, the user's own is in Recent too", async () => {
  const entries = [...BISCUIT_DIARY.entries, createEntry("2026-10-06")];
  await openTab("Library", { diary: { ...BISCUIT_DIARY, entries } });
  expect(screen.getAllByRole("button", { name: "Biscuit" })).toHaveLength(2);
});

test("Show all adds the sketches of older days to Yours", async () => {
  await openTab("Library", { diary: LONG_DIARY });
  expect(screen.queryByRole("button", { name: "Biscuit" })).toBeNull();
  await pressControl("Show all");
  expect(getButton("Biscuit")).toBeOnTheScreen();
});

test("an old word sketch is found by the search and used offline", async () => {
  const services = createTestServices();
  services.network.isOnline = false;
  await openTab("Library", { diary: LONG_DIARY, services });
  await typeText("Search drawings", "hero");
  await pressControl("heron");
  expect((await saveAndRead(services)).entries.at(-1).sketchId).toBe("heron-1");
});

describe("editing a day that shares its drawing", () => {
  async function renameDrawing() {
    await pressControl("Done");
    await typeText("Name it, if you like", "Rex");
  }

  test.each([
    ["a new stroke", () => drawStroke(V_STROKE)],
    ["a new name", renameDrawing]
  ])("with %s leaves the other day unchanged", async (_name, changeDrawing) => {
    const entries = [...BISCUIT_DIARY.entries, createEntry("2026-10-06", "Again", BISCUIT.id)];
    const services = await launchApp({
      diary: { entries, sketches: [BISCUIT] },
      url: "/editor?edit=2026-10-06"
    });
    await changeDrawing();

    const diary = await saveAndRead(services);

    expect(diary.entries.map((entry) => entry.sketchId === BISCUIT.id)).toEqual([true, false]);
    expect(diary.sketches).toContainEqual(BISCUIT);
  });
});
