import assert from "node:assert/strict";
import { test } from "node:test";
import { PHONES, chooseFile, fillField, pressControl } from "../support/phonePage.mjs";
import { downloadFile, openApp } from "../support/session.mjs";

test("an exported file restores the diary after Delete all", async (context) => {
  const { page, errors } = await openApp(context, "/settings?scenarios=sample-diary");
  await pressControl(page, /^Backup and export/);
  const backup = await downloadFile(page, /^Export a copy/);
  await pressControl(page, "Back");
  await pressControl(page, "Delete all data");
  await fillField(page, "Type DELETE to confirm", "DELETE");
  await pressControl(page, "Delete everything");
  await pressControl(page, "Settings");
  await pressControl(page, /^Backup and export/);

  await pressControl(page, "Restore");
  await chooseFile(page, "From a file", backup);
  await pressControl(page, "Restore my diary");

  const restored = JSON.parse(await downloadFile(page, /^Export a copy/));
  assert.deepEqual({ ...restored, exportedAt: null }, { ...JSON.parse(backup), exportedAt: null });
  assert.deepEqual(errors, []);
});

test("Delete all keeps its field and button above the keyboard at double text size", async (context) => {
  const path = "/settings/delete?scenarios=keyboard,font-scale-2";
  const { page } = await openApp(context, path, PHONES.small);

  await fillField(page, "Type DELETE to confirm", "DELETE");
  await page.getByTestId("keyboard").waitFor();

  const keyboard = await page.getByTestId("keyboard").boundingBox();
  const field = await page.getByRole("textbox").boundingBox();
  const button = await page.getByRole("button", { name: "Delete everything" }).boundingBox();
  assert.ok(field.y >= 0);
  assert.ok(button.y + button.height <= keyboard.y);
});

test("the render error screen loads the app's fonts", async (context) => {
  const { page } = await openApp(context, "/?scenarios=render-error");
  await page.getByRole("heading", { name: "Something slipped" }).waitFor();

  const fontFamilies = await page.evaluate(() => [...document.fonts].map((font) => font.family));

  assert.ok(fontFamilies.includes("Caveat_600SemiBold"));
});
