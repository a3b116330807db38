// A scene is `{ path, scenarios, prepare(page), isMain }`. Main scenes also run on other phone
// sizes and with large text. The clock is fixed at 22 October 2026, 20:14, unless `time` is set.
import {
  FACE_STROKES,
  drawStrokes,
  fillField,
  pressControl
} from "../../test/browser/support/phonePage.mjs";

const SAMPLE = "sample-diary";
const LINE = "Rainy walk, then coffee and a good book";

/** Returns a `prepare` function. A string or pattern presses a control; a function is called. */
function runSteps(...steps) {
  return async (page) => {
    for (const step of steps)
      await (typeof step === "function" ? step(page) : pressControl(page, step));
  };
}

const fill = (name, text) => (page) => fillField(page, name, text);
const selectTab = (name) => (page) => pressControl(page, name, "tab");
const toggle = (name) => (page) => pressControl(page, name, "switch");
const waitForText = (text) => (page) => page.getByText(text).first().waitFor();
const drawFace = (page) => drawStrokes(page, FACE_STROKES);
const selectRainSuggestion = (page) => pressControl(page.getByTestId("suggestions"), "rain");
const writeLine = (text) => runSteps(fill("Your line", text), selectRainSuggestion);
const sketchWord = (word) =>
  runSteps(fill("Your line", LINE), selectTab("Word"), fill("Type any word", word), "Sketch it");
const reopen = (path, scenarios) => (page) =>
  page.goto(new URL(`${path}?scenarios=${scenarios}`, page.url()).href);
const enableBackup = runSteps(toggle(/^Automatic backup/), waitForText(/^Last backup/));
const pickFile = (text) => async (page) => {
  const chooser = page.waitForEvent("filechooser");
  await runSteps("Restore", "From a file")(page);
  const file = { name: "backup.json", mimeType: "application/json", buffer: Buffer.from(text) };
  await (await chooser).setFiles(file);
};

const createScene = (path, scenarios, ...steps) => ({
  path,
  scenarios,
  prepare: runSteps(...steps)
});
const createMainScene = (...values) => ({ ...createScene(...values), isMain: true });
const createLineScene = (text) =>
  createScene(
    "/editor",
    SAMPLE,
    writeLine("rain"),
    fill("Your line", text),
    "Save",
    /^Today, Thursday/
  );

export const SCENES = {
  month: createMainScene("/", SAMPLE),
  "month-empty": createMainScene("/", ""),
  "month-six-weeks": createMainScene("/", SAMPLE, "Previous month", "Previous month"),
  "month-saved": createScene("/editor", SAMPLE, writeLine(LINE), "Save"),
  "month-chooser": createMainScene("/", SAMPLE, /^October 2026/),
  "month-damaged": createScene("/", `${SAMPLE},damaged-month`),
  year: createMainScene("/year/2026", SAMPLE),
  "year-empty": createScene("/year/2026", ""),
  day: createMainScene("/day/2026-10-21", SAMPLE),
  "day-drawn": createScene("/day/2026-10-16", SAMPLE),
  "day-blank": createScene("/day/2026-10-18", SAMPLE),
  "day-delete": createMainScene("/day/2026-10-21", SAMPLE, "Delete"),
  "day-korean": createLineScene("비 오는 날 산책하고 따뜻한 커피 한 잔"),
  "day-arabic": createLineScene("مشيت تحت المطر ثم شربت القهوة"),
  "day-emoji": createLineScene("Soaked 🌧️ but happy 👨‍👩‍👧‍👦"),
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
  "draw-done": createScene("/editor", "", selectTab("Draw"), drawFace, "Done"),
  search: createMainScene("/search", SAMPLE),
  "search-match": createScene("/search", SAMPLE, fill("Search your diary", "cafe")),
  "search-no-result": createScene("/search", SAMPLE, fill("Search your diary", "volcano")),
  "search-empty": createScene("/search", ""),
  "search-loading": createScene("/search", `${SAMPLE},slow-read`),
  "picture-year": createMainScene("/picture/2025", SAMPLE),
  "picture-month": createScene("/picture/2026-09", SAMPLE),
  "picture-day": createScene("/picture/2026-10-21", SAMPLE),
  "picture-denied": createScene(
    "/picture/2026",
    `${SAMPLE},photos-denied`,
    "Save to Photos",
    waitForText("No access")
  ),
  settings: createMainScene("/settings", SAMPLE, toggle("Evening reminder"), enableBackup),
  "settings-android": createScene("/settings", "backup-directory"),
  "reminder-time": createScene("/settings", "", /^Time/),
  "reminder-denied": createScene("/settings", "notifications-denied", toggle("Evening reminder")),
  "lock-enable-cancelled": createScene("/settings", "face-cancelled", toggle(/^Face lock/)),
  "lock-enable-no-biometrics": createScene("/settings", "no-biometrics", toggle(/^Face lock/)),
  "lock-enable-no-passcode": createScene("/settings", "no-passcode", toggle(/^Face lock/)),
  lock: createMainScene("/", "locked,face-cancelled"),
  "lock-no-biometrics": createScene("/", "locked,no-biometrics,face-cancelled"),
  "lock-no-passcode": createScene("/", "locked,no-passcode"),
  "backup-progress": createScene("/settings", `${SAMPLE},cloud-slow`, "Back up now"),
  "backup-unavailable": createScene("/settings", "cloud-unavailable", "Back up now"),
  "backup-failed": createScene(
    "/settings",
    SAMPLE,
    enableBackup,
    reopen("/settings", "cloud-failure"),
    "Back up now",
    "Not now"
  ),
  "backup-damaged": createScene("/settings", `${SAMPLE},damaged-month`, "Back up now"),
  "backup-conflict": createScene(
    "/settings",
    SAMPLE,
    enableBackup,
    "Delete all data",
    fill("Type DELETE to confirm", "DELETE"),
    "Delete everything",
    "Settings",
    toggle(/^Automatic backup/)
  ),
  "restore-source": createScene("/settings", "", "Restore"),
  "restore-none": createScene("/settings", "", "Restore", "From iCloud Drive"),
  "restore-confirm": createMainScene(
    "/settings",
    SAMPLE,
    enableBackup,
    "Restore",
    "From iCloud Drive"
  ),
  "restore-newer": createScene("/settings", "", pickFile('{"schemaVersion":99}')),
  "restore-truncated": createScene("/settings", "", pickFile('{"schemaVersion":1,"entr')),
  "delete-all": createMainScene("/settings/delete", SAMPLE),
  about: createScene("/settings/about", ""),
  "not-found": createScene("/day/2026-02-30", ""),
  "storage-error": createScene("/", "read-failure"),
  "render-error": createScene("/", "render-error")
};
