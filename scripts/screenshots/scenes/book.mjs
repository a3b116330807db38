import { SAMPLE, createMainScene, createScene, fill, selectTab, waitForText } from "../steps.mjs";

const BOOK_PATH = "/book/2026";
const waitForPreview = waitForText(/^Page 1 of/);
const turnPages = (pageCount) => Array(pageCount).fill("Next page");

export default {
  book: createMainScene(BOOK_PATH, SAMPLE, waitForPreview),
  "book-title": createScene(
    BOOK_PATH,
    `${SAMPLE},keyboard`,
    waitForPreview,
    fill("Cover title (optional)", "The year we moved to the sea")
  ),
  "book-year-page": createScene(BOOK_PATH, SAMPLE, ...turnPages(1)),
  "book-calendar": createScene(
    BOOK_PATH,
    SAMPLE,
    selectTab("One month"),
    selectTab("A5"),
    ...turnPages(1)
  ),
  "book-days": createScene("/book/2026-10", SAMPLE, selectTab("A4"), ...turnPages(2)),
  "book-damaged": createScene(BOOK_PATH, `${SAMPLE},damaged-month`, waitForPreview),
  "book-empty": createMainScene(BOOK_PATH, "", waitForText("No days to print")),
  "book-progress": createScene(
    "/book/2026-10",
    `${SAMPLE},print-pending`,
    waitForPreview,
    "Make the PDF"
  ),
  "book-failed": createScene(
    "/book/2026-10",
    `${SAMPLE},print-error`,
    waitForPreview,
    "Make the PDF",
    waitForText("The book couldn't be made")
  )
};
