import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { test } from "node:test";
import { promisify } from "node:util";
import { extractText } from "unpdf";
import { printHtml } from "../../../scripts/book/printHtml.mjs";
import { downloadFile, openApp } from "../support/session.mjs";

const SAVED_AT = "2026-01-01T20:00:00.000Z";
const LINES = [
  "Rainy walk, then coffee",
  "<b>Crêpes</b> & tea",
  "Гуляли в парке",
  "雨の中を散歩した",
  "공원에서 산책",
  "和朋友喝茶"
];

const removeWhitespace = (text) => text.normalize("NFKC").replace(/\s/g, "");

function createEntry(dayIndex, text, note = null) {
  const date = new Date(Date.UTC(2025, 0, 1 + dayIndex)).toISOString().slice(0, 10);
  return {
    date,
    text,
    note,
    mood: 4,
    sketchId: "lib:cloud",
    createdAt: SAVED_AT,
    updatedAt: SAVED_AT
  };
}

/** Runs render:book on a backup of `entries`, and resolves to the text of each page. */
async function renderBook(context, entries, period) {
  const directory = await mkdtemp(path.join(tmpdir(), "pencilday-book-"));
  context.after(() => rm(directory, { recursive: true }));
  const [backupPath, pdfPath] = ["backup.json", "book.pdf"].map((name) =>
    path.join(directory, name)
  );
  const backup = { schemaVersion: 2, exportedAt: SAVED_AT, entries, sketches: [], settings: {} };
  await writeFile(backupPath, JSON.stringify(backup));
  await promisify(execFile)("npm", [
    "run",
    "--silent",
    "render:book",
    "--",
    backupPath,
    period,
    pdfPath
  ]);
  const { text } = await extractText(new Uint8Array(await readFile(pdfPath)));
  return text.map(removeWhitespace);
}

test("the PDF of a full year has 82 pages and every line", async (context) => {
  const entries = Array.from({ length: 365 }, (_, index) =>
    createEntry(index, `${LINES[index % LINES.length]} ${index}!`)
  );
  const pageTexts = await renderBook(context, entries, "2025");
  // The cover, the year page, the credits, 12 calendars, and each month's days at six to a page.
  assert.equal(pageTexts.length, 3 + 12 + 7 * 6 + 5 * 5);
  const isPrinted = ({ text }) =>
    pageTexts.some((pageText) => pageText.includes(removeWhitespace(text)));
  assert.deepEqual(
    entries.filter((entry) => !isPrinted(entry)).map(({ text }) => text),
    []
  );
});

test("the PDF has every word of a note that is pages long", async (context) => {
  const words = Array.from({ length: 600 }, (_, index) => `word${index};`);
  const pageTexts = await renderBook(
    context,
    [createEntry(0, "A long day", words.join(" "))],
    "2025-01"
  );
  assert.deepEqual(pageTexts.join("").match(/word\d+;/g), words);
});

test("render:book names a year without entries", async (context) => {
  await assert.rejects(renderBook(context, [createEntry(0, "Soup")], "2019"), {
    code: 1,
    stderr: /no entries in 2019/
  });
});

test("the app's book prints on as many pages as its preview has", async (context) => {
  const { page, errors } = await openApp(context, "/book/2026-09?scenarios=sample-diary");
  const pageLabel = await page.getByText(/^Page 1 of/).textContent();
  const html = await downloadFile(page, "Make the PDF");
  const pdf = await printHtml(page.context().browser(), html.toString());
  const { totalPages } = await extractText(new Uint8Array(pdf));
  assert.equal(pageLabel, `Page 1 of ${totalPages}`);
  assert.deepEqual(errors, []);
});
