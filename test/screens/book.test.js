import { act, screen } from "@testing-library/react-native";
import { LOCK_TIMEOUT_MS } from "../../constants/limits";
import { openBook } from "../../hooks/common/navigation";
import {
  launchApp,
  leaveAndReturn,
  pressControl,
  settleApp,
  silenceWarnings,
  typeText
} from "../support/appDriver";
import { createEntry, seedDiary } from "../support/diaryFixtures";
import { createTestServices } from "../support/testServices";

const PDF_URI = "file:///cache/Print/book.pdf";
const entries = [
  { ...createEntry("2026-03-04", "Soup"), note: "Leek and potato" },
  createEntry("2026-07-09", "Swim")
];

const launchBook = (options) => launchApp({ diary: { entries }, url: "/book/2026", ...options });

async function makePdf(printing) {
  await pressControl("Make the PDF");
  const [html, paperSize] = printing.createPdf.mock.lastCall;
  return { text: html.replace(/<[^>]+>/g, " "), paperSize };
}

/** Starts a book whose printing lasts until the returned function is called. */
async function startSlowPrinting(printing) {
  let resolveUri;
  printing.createPdf.mockReturnValueOnce(new Promise((resolve) => (resolveUri = resolve)));
  await pressControl("Make the PDF");
  return () => {
    resolveUri(PDF_URI);
    return settleApp();
  };
}

test.each(["/year/2026", "/settings/data"])(
  "%s opens the preview of the year's book",
  async (url) => {
    await launchBook({ url });
    await pressControl(/^Make a book/);
    expect(screen.getByText("A year in 2 drawings")).toBeOnTheScreen();
    expect(screen.getByText("Page 1 of 7")).toBeOnTheScreen();
  }
);

test("the preview of one month turns to that month's days", async () => {
  await launchBook();
  await pressControl("One month");
  await pressControl("Next page");
  await pressControl("Next page");
  expect(screen.getByText("Page 3 of 4")).toBeOnTheScreen();
  expect(screen.getByText("Swim")).toBeOnTheScreen();
});

test("shares a PDF with the chosen title and paper", async () => {
  const { printing } = await launchBook();
  await typeText("Cover title (optional)", " Our year ");
  await pressControl("A5");
  const { text, paperSize } = await makePdf(printing);
  expect(text).toMatch(/Our year +2026 .*Soup +Leek and potato.*Swim/s);
  expect(paperSize).toEqual({ width: 420, height: 595 });
  expect(printing.sharePdf).toHaveBeenCalledWith(PDF_URI, "Pencilday-2026.pdf");
});

test("notes can be left out", async () => {
  const { printing } = await launchBook();
  await pressControl("Include notes", "switch");
  expect((await makePdf(printing)).text).not.toContain("Leek");
});

test("a year without entries offers no PDF", async () => {
  await launchBook();
  await pressControl("Previous year");
  expect(screen.getByText("No days to print")).toBeOnTheScreen();
  expect(screen.queryByText("Make the PDF")).toBeNull();
});

test("a damaged month is named", async () => {
  const services = createTestServices();
  await seedDiary(services.keyValueStore, { entries });
  const { values } = services.keyValueStore;
  values.set(
    [...values.keys()].find((key) => key.endsWith("month:2026-07")),
    "{"
  );
  await launchApp({ services, url: "/book/2026" });
  expect(screen.getByRole("alert")).toHaveTextContent(/missing from this book: July\./);
});

test("a failure is explained, and a second attempt works", async () => {
  silenceWarnings();
  const { printing } = await launchBook();
  printing.createPdf.mockRejectedValueOnce(new Error("ENOSPC"));
  await pressControl("Make the PDF");
  expect(screen.getByText("The book couldn't be made")).toBeOnTheScreen();
  await pressControl("OK");
  await pressControl("Make the PDF");
  expect(printing.sharePdf).toHaveBeenCalledTimes(1);
});

test("a book that is too large for the phone says what to do", async () => {
  const { printing } = await launchBook();
  printing.createPdf.mockRejectedValueOnce(Object.assign(new Error(), { code: "tooLarge" }));
  await pressControl("Make the PDF");
  expect(screen.getByText("Too much for one book")).toBeOnTheScreen();
});

test("Cancel closes the progress at once, and the late file is deleted", async () => {
  const { printing } = await launchBook();
  const finishPrinting = await startSlowPrinting(printing);
  await pressControl("Cancel");
  expect(screen.queryByText("Making your book")).toBeNull();
  await finishPrinting();
  expect(printing.deletePdf).toHaveBeenCalledWith(PDF_URI);
  expect(printing.sharePdf).not.toHaveBeenCalled();
});

test("a book that is finished after the diary has locked is not shared", async () => {
  const services = await launchApp({ diary: { entries, settings: { lockOn: true } } });
  act(() => openBook("2026"));
  await settleApp();
  const finishPrinting = await startSlowPrinting(services.printing);
  services.authenticator.result = "cancelled";
  await leaveAndReturn(services, LOCK_TIMEOUT_MS + 1);
  await finishPrinting();
  expect(services.printing.deletePdf).toHaveBeenCalledWith(PDF_URI);
  expect(services.printing.sharePdf).not.toHaveBeenCalled();
});
