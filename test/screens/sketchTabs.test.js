import { msg } from "@lingui/core/macro";
import { screen } from "@testing-library/react-native";
import { FAKE_SVG_PATH } from "../../dev/standIns/sketchService";
import { createI18n } from "../../locales/i18n";
import { getLibrarySketch } from "../../utils/sketch/library";
import {
  advanceTime,
  drawStroke,
  getSketchPaths,
  launchApp,
  pressControl,
  selectLibrarySketch,
  settleApp,
  typeText
} from "../support/appDriver";
import { createEntry, readStoredDiary } from "../support/diaryFixtures";
import {
  V_STROKE,
  editToday,
  getButton,
  listSuggestions,
  openTab,
  saveAndRead
} from "../support/editorDriver";
import { createTestServices } from "../support/testServices";

/** Returns services whose sketch request stays open until `services.sendReply()`. */
function createDelayedServices() {
  const services = createTestServices();
  const reply = new Promise((resolve) => {
    services.sendReply = () => {
      resolve({ word: "seagull", svgPath: FAKE_SVG_PATH });
      return settleApp();
    };
  });
  services.sketchService.requestSketch.mockReturnValue(reply);
  return services;
}

function createServicesWithReply(reply) {
  const services = createTestServices();
  services.sketchService.requestSketch.mockResolvedValue(reply);
  return services;
}

describe("Library", () => {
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
    const titles = screen.getAllByRole("heading").map((heading) => heading.props.children);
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
});

describe("Word", () => {
  async function sketchWord(word, services) {
    const launchedServices = await openTab("Word", { services });
    await typeText("Type any word", word);
    await pressControl("Sketch it");
    return launchedServices;
  }

  test("sends the word trimmed and in lower case", async () => {
    const { sketchService } = await sketchWord("  SeaGull ");
    expect(sketchService.requestSketch.mock.calls[0][0].word).toBe("seagull");
  });

  test("a library match is offered without a request", async () => {
    const { sketchService } = await sketchWord("Cloud");
    expect(getSketchPaths("word-sketch")).toEqual([getLibrarySketch("lib:cloud").svgPath]);
    expect(sketchService.requestSketch).not.toHaveBeenCalled();
  });

  test("Sketch it is disabled while a library match is shown", async () => {
    await sketchWord("cloud");
    expect(getButton("Sketch it")).toBeDisabled();
  });

  test("a library match can be used offline", async () => {
    const services = createTestServices();
    services.network.isOnline = false;
    await sketchWord("cloud", services);
    await pressControl("Use");
    expect(getButton("Save")).toBeEnabled();
  });

  test("Try again asks for the next variant", async () => {
    const { sketchService } = await sketchWord("seagull");
    await pressControl("Try again");
    expect(sketchService.requestSketch.mock.calls.map(([{ variant }]) => variant)).toEqual([0, 1]);
  });

  test("the sketch is stored only when the entry is saved", async () => {
    const { keyValueStore } = await sketchWord("seagull");
    await pressControl("Use");
    expect((await readStoredDiary(keyValueStore)).sketches).toEqual([]);
    await pressControl("Save");
    expect((await readStoredDiary(keyValueStore)).sketches).toMatchObject([
      { source: "generated", label: "seagull", svgPath: FAKE_SVG_PATH }
    ]);
  });

  test.each([
    [{ error: "not_found" }, "Can't sketch that word"],
    [{ error: "unavailable" }, "Try again later"],
    [{ word: "seagull", svgPath: "M0.1 L<script>" }, "Try again later"]
  ])("the reply %j shows %s", async (reply, message) => {
    await sketchWord("seagull", createServicesWithReply(reply));
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test("the spinner gives way to a message after 15 s", async () => {
    await openTab("Word");
    await typeText("Type any word", "slow");
    await pressControl("Sketch it");
    await advanceTime(14900);
    expect(screen.getByLabelText("Sketching")).toBeOnTheScreen();
    await advanceTime(100);
    expect(screen.getByText("Try again later")).toBeOnTheScreen();
  });

  test("a reply is ignored after the word has changed", async () => {
    const services = await sketchWord("seagull", createDelayedServices());
    await typeText("Type any word", "puffin");
    await services.sendReply();
    expect(screen.queryByTestId("word-sketch")).toBeNull();
  });

  test("a reply that arrives on another tab is shown on return", async () => {
    const services = await sketchWord("seagull", createDelayedServices());
    await pressControl("Draw");
    await services.sendReply();
    await pressControl("Word");
    expect(getSketchPaths("word-sketch")).toEqual([FAKE_SVG_PATH]);
  });

  test("a slow request does not hold back Save on another tab", async () => {
    await editToday();
    await pressControl("Word");
    await typeText("Type any word", "slow");
    await pressControl("Sketch it");
    await pressControl("Library");
    expect(getButton("Save")).toBeEnabled();
  });

  test("a preview stays after a visit to another tab", async () => {
    await sketchWord("seagull");
    await pressControl("Library");
    await pressControl("Word");
    expect(getSketchPaths("word-sketch")).toEqual([FAKE_SVG_PATH]);
  });

  test.each([
    ["valid fills", [{ color: "red", svgPath: FAKE_SVG_PATH }], 1],
    ["no fills", undefined, 0],
    ["a malformed fill", [{ color: "red", svgPath: "M0.1 L<script>" }], 0],
    ["an unknown pencil", [{ color: "gold", svgPath: FAKE_SVG_PATH }], 0]
  ])("a reply with %s is saved with its lines", async (_name, fills, expectedFillCount) => {
    const reply = { word: "seagull", svgPath: FAKE_SVG_PATH, fills };
    const services = await sketchWord("seagull", createServicesWithReply(reply));
    await pressControl("Use");
    const [sketch] = (await saveAndRead(services)).sketches;
    expect(sketch.svgPath).toBe(FAKE_SVG_PATH);
    expect(sketch.fills).toHaveLength(expectedFillCount);
  });

  test.each([
    [2, true],
    [3, false],
    [undefined, false]
  ])(
    "with variantCount %p, the third picture is called a repeat: %p",
    async (variantCount, isRepeat) => {
      const reply = { word: "seagull", svgPath: FAKE_SVG_PATH, variantCount };
      await sketchWord("seagull", createServicesWithReply(reply));
      await pressControl("Try again");
      await pressControl("Try again");
      expect(screen.queryByText(/they now repeat/) !== null).toBe(isRepeat);
    }
  );
});

describe("in Spanish", () => {
  const translate = (message) => createI18n("es").t(message);
  const launchInSpanish = () =>
    launchApp({ url: "/editor", diary: { settings: { language: "es" } } });

  test("a suggestion has a Spanish caption", async () => {
    await launchInSpanish();
    await typeText(translate(msg`Your line`), "Mi perro");
    expect(listSuggestions()[0]).toBe("perro");
  });

  test("a typed word is sent as Spanish", async () => {
    const { sketchService } = await launchInSpanish();
    await pressControl(translate(msg`Word`));
    await typeText(translate(msg`Type any word`), "garza");
    await pressControl(translate(msg`Sketch it`));
    expect(sketchService.requestSketch.mock.calls[0][0]).toMatchObject({
      word: "garza",
      language: "es"
    });
  });
});

describe("Save with a preview that is not in use", () => {
  async function saveWithPreview() {
    const services = await editToday();
    await pressControl("Word");
    await typeText("Type any word", "seagull");
    await pressControl("Sketch it");
    await pressControl("Save");
    return services;
  }

  test("can save the preview", async () => {
    const { keyValueStore } = await saveWithPreview();
    await pressControl("This one");
    expect((await readStoredDiary(keyValueStore)).sketches).toMatchObject([{ label: "seagull" }]);
  });

  test("can save the earlier sketch", async () => {
    const { keyValueStore } = await saveWithPreview();
    await pressControl("Chosen earlier");
    expect(screen.getByText("Saved")).toBeOnTheScreen();
    expect((await readStoredDiary(keyValueStore)).entries[0].sketchId).toBe("lib:cloud");
  });

  test("can be cancelled", async () => {
    await saveWithPreview();
    await pressControl("Cancel");
    expect(screen).toHavePathname("/editor");
  });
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
