import * as fc from "fast-check";
import { createBookContext } from "../../hooks/book/bookContext";
import { createI18n } from "../../locales/i18n";
import { layOutCover } from "../../utils/book/coverPage";
import { layOutInnerPages } from "../../utils/book/innerPages";
import { CONTENT, getDefaultPaper } from "../../utils/book/paper";
import { listTextElements } from "../../utils/book/renderPage";
import { estimateTextWidth } from "../../utils/book/textWidth";
import { wrapBalancedText, wrapText } from "../../utils/book/wrapText";
import { createDateFormat } from "../../utils/dates/dateFormat";
import { getLibrarySketch } from "../../utils/sketch/library";
import { getMoodFace } from "../../utils/sketch/moods";
import { createEntry } from "../support/diaryFixtures";

const STYLE = { font: "latin", fontSize: 10 };
const TEXT_PARTS = [
  "W",
  "ill ",
  "walked ",
  " ",
  "雨",
  "。",
  "산책",
  "سوق ",
  "👨‍👩‍👧",
  "e\u0301",
  "<b>"
];

const createContext = (language = "en") =>
  createBookContext(
    createI18n(language),
    createDateFormat({ languageTag: language, firstWeekday: 1 })
  );

function createDay(date, fields) {
  const sketch = getLibrarySketch("lib:cloud");
  return { entry: { ...createEntry(date), ...fields }, sketch, thumbnail: sketch };
}

function layOutDays(
  days,
  { period = "2025-03", includesNotes = true, language, damagedMonths = [] } = {}
) {
  return layOutInnerPages({ period, days, damagedMonths }, createContext(language), {
    includesNotes
  });
}

const listTexts = (page) => listTextElements(page).map(({ text }) => text);
const removeWhitespace = (text) => text.replace(/\s/g, "");
const createTextArbitrary = (parts, maxLength) =>
  fc.string({ unit: fc.constantFrom(...parts), maxLength, size: "max" });

test("a year has its year page, a calendar and days for each month with entries, and credits", async () => {
  const pages = await layOutDays([createDay("2025-03-04"), createDay("2025-11-30")], {
    period: "2025"
  });
  expect(pages.map((page) => listTexts(page)[0])).toEqual([
    "2025",
    "March",
    "Tue, Mar 4",
    "November",
    "Sun, Nov 30",
    "Made with Pencilday"
  ]);
});

test("any lines and notes are printed whole, in order and inside the margins", async () => {
  const fieldsArbitrary = fc.record({
    text: createTextArbitrary(TEXT_PARTS, 80),
    note: fc.option(createTextArbitrary([...TEXT_PARTS, "\n"], 900), { freq: 2 })
  });
  const property = fc.asyncProperty(
    fc.array(fieldsArbitrary, { minLength: 1, maxLength: 9 }),
    async (fieldsList) => {
      const pages = await layOutDays(
        fieldsList.map((fields, index) => createDay(`2025-03-0${index + 1}`, fields))
      );
      const lines = pages
        .slice(1, -1)
        .flatMap(listTextElements)
        .filter(({ font }) => font !== "caption");
      const expectedText = fieldsList.map(({ text, note }) => text + (note ?? "")).join("");
      const isOutside = (line) =>
        line.y + line.height > CONTENT.y + CONTENT.height + 0.01 ||
        estimateTextWidth(line.text, line) > line.width + 0.01;
      expect(removeWhitespace(listTexts(lines).join(""))).toBe(removeWhitespace(expectedText));
      expect(lines.filter(isOutside)).toEqual([]);
    }
  );
  await fc.assert(property, { seed: 15, numRuns: 30 });
});

test("a note that continues on another page repeats its date", async () => {
  const pages = await layOutDays([createDay("2025-03-04", { note: "More\n".repeat(40) })]);
  expect(listTexts(pages[2])[0]).toBe("Mar 4, continued");
});

test("a mood shows in the calendar and beside the day's date", async () => {
  const [calendar, dayPage] = await layOutDays([createDay("2025-03-04", { mood: 4 })]);
  expect(calendar).toContainEqual(expect.objectContaining({ type: "dab", mood: 4 }));
  expect(dayPage).toContainEqual(expect.objectContaining({ sketch: getMoodFace(4) }));
});

test("dates are in the app's language and its handwriting font", async () => {
  const [calendar] = await layOutDays([createDay("2025-03-04")], { language: "ja" });
  expect(calendar[0]).toMatchObject({ text: "3月", font: "japanese" });
});

test("a day whose drawing is unreadable keeps its line", async () => {
  const pages = await layOutDays([{ ...createDay("2025-03-04"), sketch: null, thumbnail: null }]);
  expect(listTexts(pages[1])).toContain("Line of 2025-03-04");
});

test("the last page names a damaged month", async () => {
  const pages = await layOutDays([createDay("2025-03-04")], {
    period: "2025",
    damagedMonths: ["2025-07"]
  });
  expect(listTexts(pages.at(-1)).join(" ")).toContain("missing from this book: July.");
});

test("the widest title does not touch the cover's drawings", () => {
  const cover = layOutCover(
    { period: "2025-09", days: [createDay("2025-09-04")] },
    "🎈".repeat(40),
    createContext()
  );
  const [sketch, firstLine] = cover;
  expect(firstLine.y).toBeGreaterThan(sketch.y + sketch.size);
});

test("a cover title of two lines is smaller than a title of one", () => {
  const getTitleSize = (title) =>
    listTextElements(
      layOutCover({ period: "2025", days: [createDay("2025-09-04")] }, title, createContext())
    )[0].fontSize;
  expect(getTitleSize("The year that we all moved to the sea")).toBeLessThan(
    getTitleSize("Our year")
  );
});

test("a Japanese line does not start with a full stop", () => {
  expect(wrapText("雨の日。散歩", STYLE, 30)).toEqual(["雨の", "日。散", "歩"]);
});

test("balanced text leaves no word alone on its last line", () => {
  expect(wrapBalancedText("Worked it out in the shower", STYLE, 90)).toEqual([
    "Worked it out",
    "in the shower"
  ]);
});

test.each([
  ["US", "letter"],
  ["MX", "letter"],
  ["GB", "a4"],
  [undefined, "a4"]
])("the default paper in region %s is %s", (region, expected) => {
  expect(getDefaultPaper(region)).toBe(expected);
});
