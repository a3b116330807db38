import assert from "node:assert/strict";
import { test } from "node:test";
import { PHONES } from "../support/phonePage.mjs";
import { openApp } from "../support/session.mjs";

const MIN_TARGET_SIZE = 44;
const DOUBLE_TAP_GAP_MS = 120;

const LOADED_TEXT_BY_PATH = {
  "/": "One year ago today",
  "/year/2026": "days drawn",
  "/day/2026-10-20": "Edit",
  "/editor": "Feelings",
  "/search": "Wednesday, Oct 21",
  "/settings": "About"
};

for (const [path, loadedText] of Object.entries(LOADED_TEXT_BY_PATH)) {
  test(`every control of ${path} is at least 44 pt on a 320 pt phone`, async (context) => {
    const { page } = await openApp(context, `${path}?scenarios=sample-diary`, PHONES.small);
    await page.getByText(loadedText).filter({ visible: true }).first().waitFor();

    const controls = page
      .getByRole("button")
      .or(page.getByRole("tab"))
      .or(page.getByRole("switch"));
    const sizes = await controls.evaluateAll((elements) =>
      elements.map((element) => ({
        name: element.ariaLabel ?? element.textContent,
        size: Math.min(element.offsetWidth, element.offsetHeight)
      }))
    );

    assert.ok(sizes.length > 0);
    assert.deepEqual(
      sizes.filter(({ size }) => size < MIN_TARGET_SIZE),
      []
    );
  });
}

/**
 * Taps the centre of `control` twice, with the page's clock stopped between the taps. Resolves to
 * whether the second tap could have reached a control anywhere on the screen.
 */
async function doubleTap(page, control) {
  await control.click({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  await page.clock.pauseAt("2026-10-22T20:30Z");
  await page.mouse.click(x + width / 2, y + height / 2);
  await page.clock.runFor(DOUBLE_TAP_GAP_MS);
  const hasReachableControl = await page.getByRole("button").evaluateAll((buttons) =>
    buttons.some((button) => {
      const box = button.getBoundingClientRect();
      const center = [box.x + box.width / 2, box.y + box.height / 2];
      return button.contains(button.ownerDocument.elementFromPoint(...center));
    })
  );
  await page.mouse.click(x + width / 2, y + height / 2);
  await page.clock.resume();
  return hasReachableControl;
}

const DOUBLE_TAP_CASES = [
  { path: "/", name: "Add today", expectedControl: "Save" },
  { path: "/", name: /^October 2026/, expectedControl: "Back to today" },
  { path: "/day/2026-10-20", name: "Edit", expectedControl: "Save" },
  { path: "/day/2026-10-20", name: "Delete", expectedControl: "Keep it" },
  { path: "/editor", query: "&edit=2026-10-20", name: "Save", expectedControl: "Add today" },
  { path: "/year/2026", name: "Save image", expectedControl: "Save to Photos" }
];

for (const { path, query = "", name, expectedControl } of DOUBLE_TAP_CASES) {
  test(`a double tap on ${name} is one action`, async (context) => {
    const { page } = await openApp(context, `${path}?scenarios=sample-diary${query}`);

    const hasReachableControl = await doubleTap(
      page,
      page.getByRole("button", { name, exact: true })
    );

    assert.equal(hasReachableControl, false);
    await page.getByRole("button", { name: expectedControl, exact: true }).waitFor();
  });
}
