import { screen } from "@testing-library/react-native";
import { FAKE_SVG_PATH } from "../../dev/standIns/sketchService";
import { getLibrarySketch } from "../../utils/sketch/library";
import { advanceTime, getSketchPaths, pressControl, typeText } from "../support/appDriver";
import { readStoredDiary } from "../support/diaryFixtures";
import { editToday, getButton, openTab, saveAndRead } from "../support/editorDriver";
import { createDelayedServices, createServicesWithReply } from "../support/sketchReplies";
import { createTestServices } from "../support/testServices";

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

test("a refused word is not followed by the promise that any word works", async () => {
  await sketchWord("xyzzy");
  expect(screen.queryByText("Any word can be a drawing")).toBeNull();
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
    await pressControl("The new one");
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
