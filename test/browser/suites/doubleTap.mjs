import assert from "node:assert/strict";
import { test } from "node:test";
import { openApp } from "../support/session.mjs";

const DOUBLE_TAP_GAP_MS = 120;

/** Taps the centre of `control` twice, with the page's clock stopped between the taps. */
async function doubleTap(page, control) {
  await control.click({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  await page.clock.pauseAt("2026-10-22T20:30Z");
  await page.mouse.click(x + width / 2, y + height / 2);
  await page.clock.runFor(DOUBLE_TAP_GAP_MS);
  await page.mouse.click(x + width / 2, y + height / 2);
  await page.clock.resume();
}

/** Resolves to the handle of an array that collects the name of each control that a tap reaches. */
function recordPresses(page) {
  return page.evaluateHandle(() => {
    const names = [];
    function recordPress({ target }) {
      const control = target.closest("button, [role=tab], [role=radio]");
      if (control) names.push(control.ariaLabel ?? control.textContent);
    }
    document.addEventListener("click", recordPress, { capture: true });
    return names;
  });
}

const CASES = [
  { path: "/", name: "Add today", expectedPath: "/editor" },
  { path: "/", name: /^October 2026/, expectedDialogCount: 1 },
  { path: "/day/2026-10-20", name: "Edit", expectedPath: "/editor" },
  { path: "/day/2026-10-20", name: "Delete", expectedDialogCount: 1 },
  { path: "/editor", query: "&edit=2026-10-20", name: "Save", expectedPath: "/" },
  { path: "/year/2026", name: "Save image", expectedPath: "/picture/2026" }
];

for (const { path, query = "", name, expectedPath = path, expectedDialogCount = 0 } of CASES) {
  test(`a double tap on ${name} is one action`, async (context) => {
    const { page } = await openApp(context, `${path}?scenarios=sample-diary${query}`);
    const pressedNames = await recordPresses(page);

    await doubleTap(page, page.getByRole("button", { name, exact: true }));

    await page.waitForURL((url) => url.pathname === expectedPath);
    assert.equal((await pressedNames.jsonValue()).length, 1);
    assert.equal(await page.getByRole("dialog").count(), expectedDialogCount);
  });
}
