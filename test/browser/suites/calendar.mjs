import assert from "node:assert/strict";
import { test } from "node:test";
import { pressControl } from "../support/phonePage.mjs";
import { downloadFile, openApp } from "../support/session.mjs";

const PNG_SIGNATURE = "89504e470d0a1a0a";

test("Save image produces a PNG of the year", async (context) => {
  const { page } = await openApp(context, "/year/2026?scenarios=sample-diary");
  await pressControl(page, "Save image");

  const image = await downloadFile(page, "Save to Photos");

  assert.equal(image.subarray(0, 8).toString("hex"), PNG_SIGNATURE);
});

test("dragging the grid changes the month without opening a day", async (context) => {
  const { page } = await openApp(context, "/?scenarios=sample-diary");
  await page.getByTestId("day-2026-10-12").hover();

  await page.mouse.down();
  await page.mouse.move(360, 380, { steps: 12 });
  await page.mouse.up();

  await page.getByRole("button", { name: /^September 2026/ }).waitFor();
  assert.equal(new URL(page.url()).pathname, "/");
});
