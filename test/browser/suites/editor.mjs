import assert from "node:assert/strict";
import { test } from "node:test";
import { FACE_STROKES, drawStrokes, fillField, pressControl } from "../support/phonePage.mjs";
import { openApp } from "../support/session.mjs";

const TODAY = "2026-10-22";

const SKETCH_CHOOSERS = {
  library: (page) => pressControl(page, "rain"),
  async word(page) {
    await pressControl(page, "Word", "tab");
    await fillField(page, "Type any word", "lighthouse");
    await pressControl(page, "Sketch it");
    await pressControl(page, "Use");
  },
  async finger(page) {
    await pressControl(page, "Draw", "tab");
    await drawStrokes(page, FACE_STROKES);
  }
};

for (const [source, chooseSketch] of Object.entries(SKETCH_CHOOSERS)) {
  test(`a day with a ${source} sketch is still there after a reload`, async (context) => {
    const { page, errors } = await openApp(context, "/");
    await pressControl(page, "Add today");
    await fillField(page, "Your line", "Rainy walk");
    await chooseSketch(page);
    await pressControl(page, "Save");
    await page.getByTestId(`sketch-${TODAY}`).waitFor();

    await page.reload();

    await page.getByTestId(`sketch-${TODAY}`).waitFor();
    await page.getByTestId(`day-${TODAY}`).click();
    await page.getByTestId(`large-sketch-${TODAY}`).waitFor();
    await page.getByText("Rainy walk", { exact: true }).waitFor();
    assert.deepEqual(errors, []);
  });
}
