import { createDefaultEnvironment } from "../../scripts/import/defaultEnvironment";
import { createMemoryFile } from "../../utils/files/readableFile";
import { prepareImport } from "../../utils/import/prepareImport";
import { MAX_TEXT_BYTES } from "../../utils/import/readSource";
import { DAYLIO_HEADER, createArchive, importContent, readSample } from "./support/importHarness";

const CSV = "Date,Text\n2025-02-03,Crêpes\n";

test.each([
  ["an empty file", "empty", " \n"],
  ["a photo", "unknown_format", Buffer.from("ffd8ffe000104a464946", "hex")],
  ["a PDF", "pdf", "%PDF-1.7"],
  ["an Excel workbook", "workbook", createArchive({ "xl/workbook.xml": "<workbook/>" })],
  ["a CSV in Windows-1252", "wrong_encoding", Buffer.from(CSV, "latin1")],
  ["a CSV in UTF-16", "wrong_encoding", Buffer.from(`\ufeff${CSV}`, "utf16le")],
  ["half a JSON file", "damaged_file", readSample("pixy.json").slice(0, 90)],
  ["JSON under a comment", "damaged_file", '// Mine\n[{"date": "2022-9-20", "scores": [5]}]'],
  ["half an archive", "damaged_archive", readSample("day-one.zip").slice(0, 400)],
  [
    "an archive of photos",
    "no_diary_in_archive",
    createArchive({ "a.jpeg": "", "album.json": "{}" })
  ],
  ["another app's JSON", "unknown_format", '{"bookmarks": []}'],
  ["prose", "no_date_column", "Dear diary,\nit rained."],
  ["a table of dates without years", "no_dates", "Date,Text\n3 February,Soup"],
  ["a table of numbers", "no_text_column", "Date,Weight\n2025-02-03,70.5"],
  ["a header alone", "no_days", DAYLIO_HEADER],
  ["an empty journal", "no_days", '{"metadata": {}, "entries": []}'],
  ["a plan", "only_future_days", "Date,Text\n2030-01-01,Move house"],
  [
    "a backup from a newer Pencilday",
    "newer_version",
    '{"schemaVersion": 99, "entries": [], "sketches": []}'
  ]
])("%s is refused as %s", async (_, code, content) => {
  await expect(importContent(content)).rejects.toMatchObject({ code });
});

test("more than 100 MB of text is refused from its first bytes", async () => {
  const file = { ...createMemoryFile(CSV), size: MAX_TEXT_BYTES + 1 };
  const readBytes = jest.spyOn(file, "readBytes");
  await expect(prepareImport(file, createDefaultEnvironment())).rejects.toMatchObject({
    code: "too_large"
  });
  expect(readBytes).toHaveBeenCalledTimes(1);
});

test("a cancelled step rejects with an AbortError", async () => {
  const runStep = (step, runTask) => runTask({ signal: { aborted: true } });
  await expect(importContent(CSV, { runStep })).rejects.toMatchObject({ name: "AbortError" });
});
