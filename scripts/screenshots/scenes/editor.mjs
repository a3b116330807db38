import { drawFish, fillRegions } from "../../../test/browser/support/drawingSteps.mjs";
import {
  FACE_STROKES,
  drawStrokes,
  pressControl
} from "../../../test/browser/support/phonePage.mjs";
import {
  LINE,
  SAMPLE,
  createMainScene,
  createScene,
  fill,
  reopen,
  runSteps,
  selectTab,
  waitForText,
  writeLine
} from "../steps.mjs";

const HERON_LINE = "Biscuit barked at a heron in the rain";
const FAKE_SERVICE = "fake-sketch-service";

const chooseOption = (name) => (page) => pressControl(page, name, "radio");
const waitForTile = (name) => (page) =>
  page.getByRole("button", { name }).locator("svg").first().waitFor();
const drawFace = (page) => drawStrokes(page, FACE_STROKES);
const sketchWord = (word) =>
  runSteps(fill("Your line", LINE), selectTab("Word"), fill("Type any word", word), "Sketch it");
const writeAboutHeron = runSteps(fill("Your line", HERON_LINE), waitForText("Sketch it"));
const openDrawTab = runSteps(fill("Your line", "First swim of the year"), selectTab("Draw"));
const nameDrawing = runSteps("Done", fill("Name it, if you like", "Bubbles"));
const chooseDog = runSteps(fill("Your line", "Walked the dog"), "dog", selectTab("Draw"));

export default {
  "editor-empty": createScene("/editor", ""),
  "editor-library": createMainScene("/editor", SAMPLE, writeLine(LINE)),
  "editor-full-line": createMainScene("/editor", SAMPLE, writeLine(`${LINE}, ${LINE} again`)),
  "editor-wide-line": createScene("/editor", "", fill("Your line", "WOW MUM ".repeat(10))),
  "editor-mood": createScene("/editor", SAMPLE, writeAboutHeron, chooseOption("Good")),
  "editor-ready": createScene("/editor", SAMPLE, writeLine(LINE), "coffee", chooseOption("Good")),
  "editor-keyboard": createMainScene("/editor", `${SAMPLE},keyboard`, writeAboutHeron),
  "editor-word-tile": createScene("/editor", "", writeAboutHeron, "Sketch it: heron", "heron"),
  "editor-own-suggestion": createScene(
    "/editor",
    "",
    openDrawTab,
    drawFish,
    nameDrawing,
    "Save",
    "Add today",
    fill("Your line", "Fed Bubbles, then coffee")
  ),
  "editor-all-own": createScene("/editor", SAMPLE, "Show all", waitForTile("hammock"), (page) =>
    page.mouse.wheel(0, 280)
  ),
  "editor-which-drawing": createMainScene(
    "/editor",
    FAKE_SERVICE,
    writeLine(LINE),
    sketchWord("starfish"),
    waitForText("Use"),
    "Save"
  ),
  "editor-future-date": createScene(
    "/editor?date=2026-10-22",
    "",
    writeLine(LINE),
    (page) => page.clock.setSystemTime("2026-10-21T20:14Z"),
    "Save"
  ),
  "editor-undo": createScene("/day/2026-10-21", SAMPLE, "Edit", fill("Your line", LINE), "Save"),
  "editor-search-keyboard": createMainScene(
    "/editor",
    "keyboard",
    (page) => page.getByLabel("Your line").blur(),
    fill("Search drawings", "ca")
  ),
  "editor-search": createScene("/editor", "", fill("Search drawings", "ca")),
  "editor-no-result": createScene("/editor", "", fill("Search drawings", "seagull")),
  "editor-after-midnight": { ...createScene("/editor", ""), time: "2026-10-23T00:30" },
  "editor-date": createScene("/editor", "", /^Today/),
  "editor-discard": createScene("/editor", "", writeLine(LINE), "Close"),
  "editor-replace": createScene("/editor?date=2026-10-21", SAMPLE, writeLine(LINE), "Save"),
  "editor-save-failure": createScene("/editor", "write-failure", writeLine(LINE), "Save"),
  "editor-unfinished": createScene(
    "/editor",
    "",
    writeLine(LINE),
    (page) => page.waitForTimeout(600),
    reopen("/editor?date=2026-10-20", ""),
    waitForText("Finish it")
  ),
  "word-empty": createScene("/editor", "", selectTab("Word")),
  "word-result": createMainScene("/editor", "", sketchWord("lighthouse"), "Use"),
  "word-lettering": createScene("/editor", "", sketchWord("marguerida"), waitForText("Use")),
  "word-repeat": createScene(
    "/editor",
    FAKE_SERVICE,
    sketchWord("starfish"),
    ...Array(4).fill("Try again")
  ),
  "word-loading": createScene("/editor", FAKE_SERVICE, sketchWord("slow")),
  "word-rejected": createScene("/editor", FAKE_SERVICE, sketchWord("xyzzy")),
  "word-unavailable": createScene("/editor", FAKE_SERVICE, sketchWord("down")),
  "word-offline": createScene(
    "/editor",
    "offline",
    selectTab("Word"),
    fill("Type any word", "cloud")
  ),
  "draw-empty": createScene("/editor", "", selectTab("Draw")),
  draw: createMainScene("/editor", "", chooseOption("Good"), openDrawTab, drawFish),
  "draw-widths": createScene(
    "/editor",
    "",
    (page) => page.setViewportSize({ width: 375, height: 667 }),
    openDrawTab,
    "Pencil width"
  ),
  "draw-dots": createScene("/editor", "", openDrawTab, (page) =>
    drawStrokes(page, [[[0.4, 0.4]], [[0.6, 0.4]]])
  ),
  "draw-not-enclosed": createScene("/editor", "", openDrawTab, drawFace, (page) =>
    fillRegions(page, "Red pencil", [[0.1, 0.1]])
  ),
  "draw-eraser": createScene(
    "/editor",
    "",
    openDrawTab,
    drawFace,
    chooseOption("Eraser"),
    (page) => page.getByLabel("Drawing canvas").hover(),
    (page) => page.mouse.down()
  ),
  "draw-on-offer": createMainScene("/editor", "", chooseDog),
  "draw-on": createScene("/editor", "", chooseDog, "Draw on it", (page) =>
    fillRegions(page, "Violet pencil", [[0.5, 0.28]])
  ),
  "draw-done": createMainScene("/editor", "", openDrawTab, drawFish, "Done"),
  "draw-name-keyboard": createMainScene("/editor", "keyboard", openDrawTab, drawFace, nameDrawing)
};
