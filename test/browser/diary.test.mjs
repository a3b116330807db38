// Runs `npm run dev` with the real server and PostgreSQL, and uses the app in Chromium.
import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { after, before, test } from "node:test";
import { startDevStack } from "./support/devStack.mjs";
import {
  FACE_STROKES,
  PHONES,
  drawStrokes,
  fillField,
  launchBrowser,
  openPhonePage,
  pressControl
} from "./support/phonePage.mjs";

const PNG_SIGNATURE = "89504e470d0a1a0a";
const MIN_TARGET_SIZE = 44;

let browser;
let stack;

before(async () => {
  browser = await launchBrowser();
  stack = await startDevStack();
});

after(async () => {
  await browser?.close();
  await stack?.stop();
});

async function openApp(context, path, phone) {
  const { page, errors } = await openPhonePage(browser, { phone, timezoneId: "UTC" });
  context.after(() => page.context().close());
  await page.clock.setSystemTime("2026-10-22T20:14Z");
  await page.goto(new URL(path, stack.appUrl).href);
  return { page, errors };
}

async function recordDay(page, date, text, chooseSketch) {
  await page.getByTestId(`day-${date}`).click();
  await fillField(page, "Your line", text);
  await chooseSketch();
  await pressControl(page, "Save");
  await page.getByTestId(`sketch-${date}`).waitFor();
}

async function downloadFile(page, controlName) {
  const download = page.waitForEvent("download");
  await pressControl(page, controlName);
  return readFile(await (await download).path());
}

test("a library, a word and a finger sketch are still there after a reload", async (context) => {
  const { page, errors } = await openApp(context, "/");
  const lines = {
    "2026-10-20": "Rainy walk",
    "2026-10-21": "Climbed all the stairs",
    "2026-10-22": "A good day"
  };

  await recordDay(page, "2026-10-20", lines["2026-10-20"], () => pressControl(page, "rain"));
  await recordDay(page, "2026-10-21", lines["2026-10-21"], async () => {
    await pressControl(page, "Word", "tab");
    await fillField(page, "Type any word", "lighthouse");
    const response = page.waitForResponse((reply) => reply.request().method() === "POST");
    await pressControl(page, "Sketch it");
    assert.equal((await response).status(), 200);
    await pressControl(page, "Use");
  });
  await recordDay(page, "2026-10-22", lines["2026-10-22"], async () => {
    await pressControl(page, "Draw", "tab");
    await drawStrokes(page, FACE_STROKES);
  });
  await page.reload();

  for (const [date, text] of Object.entries(lines)) {
    await page.getByTestId(`sketch-${date}`).waitFor();
    await page.getByTestId(`day-${date}`).click();
    await page.getByTestId(`large-sketch-${date}`).waitFor();
    await page.getByText(text, { exact: true }).waitFor();
    await pressControl(page, "Back");
  }
  await pressControl(page, "Year view");
  await page.getByText("3 days drawn").waitFor();
  assert.equal(await page.getByTestId(/^thumbnail-/).count(), 3);
  assert.deepEqual(errors, []);
});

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

test("an exported file restores the diary after Delete all", async (context) => {
  const { page, errors } = await openApp(context, "/settings?scenarios=sample-diary");
  const backup = await downloadFile(page, "Export a copy");
  await pressControl(page, "Delete all data");
  await fillField(page, "Type DELETE to confirm", "DELETE");
  await pressControl(page, "Delete everything");
  await pressControl(page, "Settings");

  await pressControl(page, "Restore");
  const chooser = page.waitForEvent("filechooser");
  await pressControl(page, "From a file");
  await (await chooser).setFiles({ name: "backup.txt", mimeType: "text/plain", buffer: backup });
  await pressControl(page, "Replace and restore");

  const restored = JSON.parse(await downloadFile(page, "Export a copy"));
  assert.deepEqual({ ...restored, exportedAt: null }, { ...JSON.parse(backup), exportedAt: null });
  assert.deepEqual(errors, []);
});

const LOADED_TEXT_BY_PATH = {
  "/": "One year ago today",
  "/year/2026": "days drawn",
  "/day/2026-10-20": "Edit",
  "/editor": "Recent",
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
