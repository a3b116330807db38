import { screen } from "@testing-library/react-native";
import {
  drawStroke,
  launchApp,
  pressControl,
  selectLibrarySketch,
  typeText,
  listHeadings
} from "../support/appDriver";
import { createEntry, readStoredDiary } from "../support/diaryFixtures";
import {
  V_STROKE,
  getButton,
  listSuggestions,
  openTab,
  saveAndRead
} from "../support/editorDriver";
import { createDelayedServices, createServicesWithReply } from "../support/sketchReplies";
import { createTestServices } from "../support/testServices";

test("a day takes three taps: +, a suggestion and Save", async () => {
  const { keyValueStore } = await launchApp();
  await pressControl("Add today");
  await typeText("Your line", "Had a great time at the beach");
  await pressControl(listSuggestions()[0]);
  await pressControl("Save");
  expect((await readStoredDiary(keyValueStore)).entries[0].sketchId).toBe("lib:beach");
});

test("the sections are For your line, Recent and the categories", async () => {
  await openTab("Library", { diary: { entries: [createEntry("2026-10-01")] } });
  const titles = listHeadings();
  expect(titles.slice(0, 3)).toEqual(["For your line", "Recent", "Feelings"]);
});

test("Recent skips a drawing that the library does not have", async () => {
  await openTab("Library", {
    diary: { entries: [createEntry("2026-10-01", "Line", "lib:unknown")] }
  });
  expect(screen.getByText("Feelings")).toBeOnTheScreen();
  expect(screen.queryByText("Recent")).toBeNull();
});

test("a tile has a caption", async () => {
  await openTab("Library");
  await typeText("Search drawings", "puppy");
  expect(getButton("dog")).toHaveTextContent("dog");
});

test("a search without a result offers the text to the Word tab", async () => {
  await openTab("Library");
  await typeText("Search drawings", "seagull");
  await pressControl("Sketch “seagull”");
  expect(screen.getByLabelText("Type any word")).toHaveDisplayValue("seagull");
});

test("one tap sketches and selects the text of a search without a result", async () => {
  await openTab("Library");
  await typeText("Search drawings", "Seagull");
  await pressControl("Sketch “Seagull”");
  expect(screen.getByLabelText("Drawing: seagull")).toBeOnTheScreen();
});

test("offline, a search without a result sends nothing", async () => {
  const services = createTestServices();
  services.network.isOnline = false;
  await openTab("Library", { services });
  await typeText("Search drawings", "seagull");
  await pressControl("Sketch “seagull”");
  expect(services.sketchService.requestSketch).not.toHaveBeenCalled();
});

describe("the Sketch it tile", () => {
  async function writeAboutHeron(services) {
    const launchedServices = await launchApp({ services });
    await pressControl("Add today");
    await typeText("Your line", "Saw a heron in the rain");
    return launchedServices;
  }

  async function sketchHeron(services) {
    const launchedServices = await writeAboutHeron(services);
    await pressControl("Sketch it: heron");
    return launchedServices;
  }

  test("records a day in three taps: +, the tile and Save", async () => {
    const { sketches } = await saveAndRead(await sketchHeron());
    expect(sketches).toMatchObject([{ source: "generated", label: "heron" }]);
  });

  test("sends nothing before the tap", async () => {
    const { sketchService } = await writeAboutHeron();
    expect(listSuggestions()).toContain("Sketch it: heron");
    expect(sketchService.requestSketch).not.toHaveBeenCalled();
  });

  test("sends only the word, with its language", async () => {
    const { sketchService } = await sketchHeron();
    expect(sketchService.requestSketch.mock.calls).toEqual([
      [{ word: "heron", language: "en", variant: 0, signal: expect.anything() }]
    ]);
  });

  test("is not offered offline", async () => {
    const services = createTestServices();
    services.network.isOnline = false;
    await writeAboutHeron(services);
    expect(listSuggestions()).not.toContain("Sketch it: heron");
  });

  test("explains a failure in the Word tab, with the word ready for a retry", async () => {
    await sketchHeron(createServicesWithReply({ error: "unavailable" }));
    expect(screen.getByText("Try again later")).toBeOnTheScreen();
    expect(screen.getByLabelText("Type any word")).toHaveDisplayValue("heron");
  });

  test("holds back Save until its sketch has replaced the earlier one", async () => {
    const services = await writeAboutHeron(createDelayedServices());
    await pressControl("rain");
    await pressControl("Sketch it: heron");
    expect(getButton("Save")).toBeDisabled();
    await services.sendReply();
    expect((await saveAndRead(services)).sketches).toMatchObject([{ label: "heron" }]);
  });

  test.each([
    ["chosen", "Drawing: cloud", () => selectLibrarySketch("cloud")],
    ["drawn", "Drawing: your own", () => pressControl("Draw").then(() => drawStroke(V_STROKE))]
  ])(
    "a reply is ignored after another sketch was %s",
    async (_name, expectedLabel, changeSketch) => {
      const services = await sketchHeron(createDelayedServices());
      await changeSketch();
      await services.sendReply();
      expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
    }
  );
});
