import assert from "node:assert/strict";
import { test } from "node:test";
import { chooseFile, fillField, pressControl } from "../support/phonePage.mjs";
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
