import {
  LINE,
  SAMPLE,
  createMainScene,
  createScene,
  fill,
  selectTab,
  waitForText,
  waitForYear,
  writeLine
} from "../steps.mjs";

const createLineScene = (text) =>
  createScene(
    "/editor",
    SAMPLE,
    writeLine("rain"),
    fill("Your line", text),
    "Save",
    /^Today, Thursday/
  );

export default {
  month: createMainScene("/", SAMPLE),
  "month-end": { ...createScene("/", SAMPLE), time: "2026-10-30T20:14" },
  "month-empty": createMainScene("/", ""),
  "month-six-weeks": createMainScene("/", SAMPLE, "Previous month", "Previous month"),
  "month-saved": createScene("/editor", SAMPLE, writeLine(LINE), "Save"),
  "month-chooser": createMainScene("/", SAMPLE, /^October 2026/),
  "month-earlier-years": createMainScene("/", SAMPLE, /^Earlier years/),
  "month-damaged": createScene("/", `${SAMPLE},damaged-month`),
  year: createMainScene("/year/2026", SAMPLE, waitForYear),
  "year-full": createScene("/year/2025", SAMPLE, waitForYear),
  "year-feelings": createMainScene("/year/2025", SAMPLE, waitForYear, selectTab("Feelings")),
  "year-damaged": createMainScene("/year/2026", `${SAMPLE},damaged-month`, waitForYear),
  "year-empty": createScene("/year/2026", ""),
  day: createMainScene("/day/2026-10-21", SAMPLE),
  "day-drawn": createScene("/day/2026-10-16", SAMPLE),
  "day-note": createMainScene("/day/2026-10-17", SAMPLE),
  "day-blank": createScene("/day/2026-10-18", SAMPLE),
  "day-delete": createMainScene("/day/2026-10-21", SAMPLE, "Delete"),
  "day-korean": createLineScene("비 오는 날 산책하고 따뜻한 커피 한 잔"),
  "day-arabic": createLineScene("مشيت تحت المطر ثم شربت القهوة"),
  "day-emoji": createLineScene("Soaked 🌧️ but happy 👨‍👩‍👧‍👦"),
  search: createMainScene("/search", SAMPLE),
  "search-match": createScene("/search", SAMPLE, fill("Search your diary", "cafe")),
  "search-note": createMainScene(
    "/search",
    SAMPLE,
    fill("Search your diary", "biscuit"),
    waitForText("flask")
  ),
  "search-damaged": createMainScene("/search", `${SAMPLE},damaged-month`),
  "search-no-result": createScene("/search", SAMPLE, fill("Search your diary", "volcano")),
  "search-empty": createScene("/search", ""),
  "search-loading": createScene("/search", `${SAMPLE},slow-read`),
  "picture-year": createMainScene("/picture/2025", SAMPLE),
  "picture-feelings": createScene("/picture/2025?mode=feelings", SAMPLE),
  "picture-damaged": createScene("/picture/2026", `${SAMPLE},damaged-month`),
  "picture-month": createScene("/picture/2026-09", SAMPLE),
  "picture-day": createScene("/picture/2026-10-21", SAMPLE),
  "picture-denied": createScene(
    "/picture/2026",
    `${SAMPLE},photos-denied`,
    "Save to Photos",
    waitForText("No access")
  )
};
