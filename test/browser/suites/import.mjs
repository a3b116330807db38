import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { test } from "node:test";
import Papa from "papaparse";
import { chooseFile, pressControl } from "../support/phonePage.mjs";
import { downloadFile, openApp } from "../support/session.mjs";

test("the days of a Day One archive come out again in the spreadsheet", async (context) => {
  const { page, errors } = await openApp(context, "/import");
  await chooseFile(
    page,
    "Choose a file",
    await readFile(new URL("../../fixtures/import/day-one.zip", import.meta.url))
  );
  await pressControl(page, "Import 2 days");
  await page.getByText("2 days added").waitFor();

  await page.goto(new URL("/settings/data", page.url()).href);
  const csv = await downloadFile(page, /^Export a spreadsheet/);
  const { data: rows } = Papa.parse(csv.toString(), { header: true, skipEmptyLines: true });
  assert.deepEqual(
    rows.map((row) => [row.Date, row.Line, row.Note]),
    [
      ["2023-07-04", "Fireworks on the roof!", "Fireworks on the roof!\nStayed up late."],
      ["2023-09-10", "Early train to the coast", ""]
    ]
  );
  assert.deepEqual(errors, []);
});
