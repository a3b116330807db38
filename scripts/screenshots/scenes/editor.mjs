import { FACE_STROKES, drawStrokes } from "../../../test/browser/support/phonePage.mjs";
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

const drawFace = (page) => drawStrokes(page, FACE_STROKES);
const sketchWord = (word) =>
  runSteps(fill("Your line", LINE), selectTab("Word"), fill("Type any word", word), "Sketch it");

export default {
  "editor-empty": createScene("/editor", ""),
  "editor-library": createMainScene("/editor", SAMPLE, writeLine(LINE)),
  "editor-full-line": createMainScene("/editor", SAMPLE, writeLine(`${LINE}, ${LINE} again`)),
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
    reopen("/editor", "&date=2026-10-20")
  ),
  "word-empty": createScene("/editor", "", selectTab("Word")),
  "word-result": createMainScene("/editor", "", sketchWord("lighthouse"), "Use"),
  "word-lettering": createScene("/editor", "", sketchWord("marguerida"), waitForText("Use")),
  "word-loading": createScene("/editor", "fake-sketch-service", sketchWord("slow")),
  "word-rejected": createScene("/editor", "fake-sketch-service", sketchWord("xyzzy")),
  "word-unavailable": createScene("/editor", "fake-sketch-service", sketchWord("down")),
  "word-offline": createScene(
    "/editor",
    "offline",
    selectTab("Word"),
    fill("Type any word", "cloud")
  ),
  "draw-empty": createScene("/editor", "", selectTab("Draw")),
  draw: createMainScene(
    "/editor",
    "",
    fill("Your line", "A good day"),
    selectTab("Draw"),
    drawFace
  ),
  "draw-done": createScene("/editor", "", selectTab("Draw"), drawFace, "Done")
};
