import assert from "node:assert/strict";
import { test } from "node:test";
import { drawFish } from "../support/drawingSteps.mjs";
import { PHONES, fillField, pressControl } from "../support/phonePage.mjs";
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
    await drawFish(page);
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

for (const [phoneName, phone] of Object.entries({ regular: PHONES.regular, small: PHONES.small })) {
  test(`80 wide letters are all visible on a ${phoneName} phone`, async (context) => {
    const { page } = await openApp(context, "/editor", phone);
    await fillField(page, "Your line", "WOW MUM ".repeat(10));
    const hiddenHeight = await page
      .getByLabel("Your line")
      .evaluate((field) => field.scrollHeight - field.clientHeight);
    assert.ok(hiddenHeight <= 2, `${hiddenHeight} px are hidden`);
  });
}

test("Japanese composed after 78 characters converts whole", async (context) => {
  const { page } = await openApp(context, "/editor");
  const session = await page.context().newCDPSession(page);
  await fillField(page, "Your line", "a".repeat(78));

  for (const text of ["と", "とう", "とうき", "とうきょ", "とうきょう"]) {
    await session.send("Input.imeSetComposition", {
      text,
      selectionStart: text.length,
      selectionEnd: text.length
    });
  }
  await session.send("Input.insertText", { text: "東京" });

  assert.equal(await page.getByLabel("Your line").inputValue(), `${"a".repeat(78)}東京`);
});

test("the line, the tile and Save stay above the keyboard of a 320 x 568 phone", async (context) => {
  const { page } = await openApp(context, "/?scenarios=keyboard", PHONES.small);
  await pressControl(page, "Add today");
  await fillField(
    page,
    "Your line",
    "Biscuit barked at a heron in the rain and then ran all the way home"
  );
  const tile = page.getByRole("button", { name: "Sketch it: heron" });

  const keyboardBox = await page.getByTestId("keyboard").boundingBox();
  for (const control of [
    page.getByLabel("Your line"),
    tile,
    page.getByLabel("Save", { exact: true })
  ]) {
    const { y, height } = await control.boundingBox();
    assert.ok(y + height <= keyboardBox.y, `${control} ends at ${y + height}`);
  }

  await tile.click();
  await pressControl(page, "Save");
  await page.getByTestId(`sketch-${TODAY}`).waitFor();
});
