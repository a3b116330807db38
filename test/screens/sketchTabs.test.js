import { act, screen, within } from "@testing-library/react-native";
import { FAKE_SVG_PATH } from "../../dev/standIns/sketchService";
import { getLibrarySketch } from "../../utils/sketch/library";
import {
  TODAY,
  advanceTime,
  drawStroke,
  getSketchPaths,
  launchApp,
  pressControl,
  typeText
} from "../support/appDriver";
import { createDrawnSketch, createEntry, readStoredDiary } from "../support/diaryFixtures";
import { createTestServices } from "../support/testServices";

const V_STROKE = [
  [20, 20],
  [80, 120],
  [140, 20]
];

const getButton = (name) => screen.getByRole("button", { name });

async function openTab(name, options) {
  const services = await launchApp({ url: "/editor", ...options });
  await typeText("Your line", "A day");
  await pressControl(name);
  return services;
}

describe("Library", () => {
  test("a day takes three taps: +, a suggestion and Save", async () => {
    const { keyValueStore } = await launchApp();
    await pressControl("Add today");
    await typeText("Your line", "Had a great time at the beach");
    const [suggestion] = within(screen.getByTestId("suggestions")).getAllByRole("button");
    await pressControl(suggestion.props.accessibilityLabel);
    await pressControl("Save");
    expect((await readStoredDiary(keyValueStore)).entries[0].sketchId).toBe("lib:beach");
  });

  test("the sections are For your line, Recent and the categories", async () => {
    await openTab("Library", { diary: { entries: [createEntry("2026-10-01")] } });
    const titles = screen.getAllByRole("heading").map((heading) => heading.props.children);
    expect(titles.slice(0, 3)).toEqual(["For your line", "Recent", "Feelings"]);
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

  function createDelayedServices() {
    const services = createTestServices();
    const reply = new Promise((resolve) => {
      services.sendReply = () =>
        act(async () => resolve({ word: "seagull", svgPath: FAKE_SVG_PATH }));
    });
    services.sketchService.requestSketch.mockReturnValue(reply);
    return services;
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
    const services = createTestServices();
    services.sketchService.requestSketch.mockResolvedValue(reply);
    await sketchWord("seagull", services);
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

  test("a reply is ignored after the tab was left", async () => {
    const services = await sketchWord("seagull", createDelayedServices());
    await pressControl("Draw");
    await services.sendReply();
    await pressControl("Word");
    expect(screen.queryByTestId("word-sketch")).toBeNull();
  });
});

describe("Draw", () => {
  const countStrokes = () => getSketchPaths("finished-strokes").join("").match(/M/g)?.length ?? 0;

  function editDrawing(strokeCount) {
    const sketch = createDrawnSketch("drawn-1");
    const sketches = [{ ...sketch, strokes: Array(strokeCount).fill(sketch.strokes[0]) }];
    const entries = [createEntry(TODAY, "Doodle", "drawn-1")];
    return launchApp({ diary: { entries, sketches }, url: `/editor?edit=${TODAY}` });
  }

  test("a dot alone is not a drawing", async () => {
    await openTab("Draw");
    await drawStroke([[50, 50]]);
    expect(getButton("Done")).toBeDisabled();
    expect(getButton("Save")).toBeDisabled();
  });

  test("a stroke has the chosen width", async () => {
    const { keyValueStore } = await openTab("Draw");
    await pressControl("Thick pencil", "radio");
    await drawStroke(V_STROKE);
    await pressControl("Done");
    await pressControl("Save");
    expect((await readStoredDiary(keyValueStore)).sketches[0].strokes[0].width).toBe(0.028);
  });

  test("editing a drawn day reopens its strokes", async () => {
    await editDrawing(2);
    expect(countStrokes()).toBe(2);
  });

  test("Clear removes the drawing from the entry", async () => {
    await editDrawing(2);
    await pressControl("Clear");
    expect(getButton("Save")).toBeDisabled();
  });

  test("Undo brings back a cleared drawing", async () => {
    await editDrawing(2);
    await pressControl("Clear");
    await pressControl("Undo");
    expect(countStrokes()).toBe(2);
  });

  test("stroke 201 is ignored with a toast", async () => {
    await editDrawing(200);
    await drawStroke(V_STROKE);
    expect(countStrokes()).toBe(200);
    expect(screen.getByText("A drawing can have up to 200 strokes")).toBeOnTheScreen();
  });
});
