import { readFileSync } from "node:fs";
import { strToU8, zipSync } from "fflate";
import { chooseFile } from "../../../test/browser/support/phonePage.mjs";
import {
  createDayOneExport,
  createDaylioExport
} from "../../../test/import/support/sampleExports.cjs";
import {
  SAMPLE,
  createMainScene,
  createScene,
  reopen,
  runSteps,
  waitForText,
  waitForYear
} from "../steps.mjs";

const readProjectFile = (path) => readFileSync(new URL(`../../../${path}`, import.meta.url));
const LINES = JSON.parse(readProjectFile("dev/sampleLines.json")).map(([, line]) => line);
const FOUR_YEARS = { lastDate: "2025-12-31", dayCount: 1461 };
const DAYLIO = createDaylioExport(LINES, FOUR_YEARS);
const CUSTOM_LABELS = [
  "happy",
  "cosy",
  "happy",
  "tired",
  "over the moon",
  "anxious",
  "wobbly",
  "cosy",
  "happy"
];
const ARCHIVE = readProjectFile("test/fixtures/import/journey.zip");
const IMPORT_BUTTON = /^Import .* days$/;

const pick = (content) => (page) => chooseFile(page, "Choose a file", content);
const waitForPreview = waitForText(/^From /);
const importDiary = runSteps(pick(DAYLIO), IMPORT_BUTTON, waitForText(/days added/));

/** Makes the app wait a minute wherever it yields, so that a progress dialog stays. */
const delayTasks = (page) =>
  page.evaluate(() => {
    const { setTimeout } = window;
    window.setTimeout = (callback, delayMs) =>
      setTimeout(callback, delayMs === 0 ? 60000 : delayMs);
  });

/** Returns ARCHIVE with `value` as the 16-bit field at `offset` of its central header. */
function editArchive(offset, value) {
  const archive = Buffer.from(ARCHIVE);
  archive.writeUInt16LE(value, archive.indexOf("PK\x01\x02") + offset);
  return archive;
}

const REFUSED_CONTENTS = {
  empty: "",
  "too-large": editArchive(26, 0x1000),
  "unknown-format": '{"bookmarks": []}',
  pdf: "%PDF-1.7",
  workbook: zipSync({ "xl/workbook.xml": strToU8("") }),
  "wrong-encoding": Buffer.from("Date,Text\n2025-02-03,Crêpes", "latin1"),
  "damaged-file": '{"entries": [',
  "damaged-archive": ARCHIVE.subarray(0, 100),
  "encrypted-archive": editArchive(8, 1),
  "unsupported-archive": editArchive(10, 14),
  "no-diary-in-archive": zipSync({ "a.jpeg": strToU8("") }),
  "no-date-column": "Dear diary",
  "no-dates": "Date,Text\n3 February,Soup",
  "no-text-column": "Date,Weight\n2025-02-03,70",
  "no-days": "Date,Text",
  "only-future-days": "Date,Text\n2030-01-01,Soup"
};

export default {
  "import-choose": createMainScene("/import", ""),
  "import-reading": createScene(
    "/import",
    "",
    delayTasks,
    pick(DAYLIO),
    waitForText("Reading your diary")
  ),
  "import-date-order": createMainScene(
    "/import",
    "",
    pick("Date,Text\n03/02/2025,Soup and an early night"),
    waitForText("Which day is this?")
  ),
  "import-moods": createMainScene(
    "/import",
    "",
    pick(createDaylioExport(LINES, { ...FOUR_YEARS, moodLabels: CUSTOM_LABELS })),
    waitForText("Your own moods")
  ),
  "import-preview": createMainScene("/import", "", pick(DAYLIO), waitForPreview),
  "import-photos": createScene(
    "/import",
    "",
    pick(createDayOneExport(LINES, { ...FOUR_YEARS, dayCount: 412 })),
    waitForPreview
  ),
  "import-left-out": createScene(
    "/import",
    "",
    pick(`${readProjectFile("test/fixtures/import/spreadsheet.csv")}soon;Tea\n1.1.2030;Move`),
    waitForPreview,
    (page) => page.getByText(/in the future/).scrollIntoViewIfNeeded()
  ),
  "import-conflicts": createScene(
    "/import",
    SAMPLE,
    pick(createDaylioExport(LINES, { lastDate: "2026-10-20", dayCount: 14 })),
    "Continue"
  ),
  "import-writing": createScene(
    "/import",
    "",
    pick(DAYLIO),
    waitForPreview,
    delayTasks,
    IMPORT_BUTTON
  ),
  "import-done": createScene("/import", "", importDiary, waitForYear),
  "imported-day": createScene("/import", "", importDiary, reopen("/day/2024-06-15", "")),
  "imported-month": createScene(
    "/import",
    "",
    importDiary,
    reopen("/", ""),
    waitForText("Turn on")
  ),
  ...Object.fromEntries(
    Object.entries(REFUSED_CONTENTS).map(([name, content]) => [
      `import-refused-${name}`,
      createScene("/import", "", pick(content), waitForText(/^OK$/))
    ])
  )
};
