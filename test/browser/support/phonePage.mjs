import { chromium } from "playwright-core";
import which from "which";

// The first request also builds the bundle.
const NAVIGATION_TIMEOUT_MS = 5 * 60 * 1000;

export const PHONES = {
  regular: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  large: { viewport: { width: 430, height: 932 }, insets: { top: 59, bottom: 34 } }
};

export async function launchBrowser() {
  return chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? (await which("chromium"))
  });
}

/** Opens a page with a phone's size and safe area. Console errors collect in `errors`. */
export async function openPhonePage(browser, { phone = PHONES.regular, ...contextOptions } = {}) {
  const context = await browser.newContext({
    viewport: phone.viewport,
    deviceScaleFactor: 2,
    locale: "en-US",
    ...contextOptions
  });
  context.setDefaultNavigationTimeout(NAVIGATION_TIMEOUT_MS);
  const page = await context.newPage();
  const session = await context.newCDPSession(page);
  await session.send("Emulation.setSafeAreaInsetsOverride", { insets: phone.insets });

  const errors = [];
  page.on("pageerror", (error) => errors.push(error.message));
  page.on("console", (message) => message.type() === "error" && errors.push(message.text()));
  return { page, errors };
}

/** Clicks the visible control whose accessible name is `name`, a whole string or a pattern. */
export function pressControl(page, name, role = "button") {
  return page.getByRole(role, { name, exact: true }).first().click();
}

/** Presses the control that opens the file picker, and picks a file of `content`, text or bytes. */
export async function chooseFile(page, controlName, content) {
  const chooser = page.waitForEvent("filechooser");
  await pressControl(page, controlName);
  const file = { name: "file", mimeType: "application/octet-stream", buffer: Buffer.from(content) };
  await (await chooser).setFiles(file);
}

export function fillField(page, name, text) {
  return page.getByRole("textbox", { name, exact: true }).fill(text);
}

/** Draws `strokes`, each a list of `[x, y]` points in the unit square, on the canvas. */
export async function drawStrokes(page, strokes) {
  const canvas = page.getByLabel("Drawing canvas");
  await canvas.hover();
  const box = await canvas.boundingBox();
  const moveTo = ([x, y]) => page.mouse.move(box.x + x * box.width, box.y + y * box.height);
  for (const [firstPoint, ...otherPoints] of strokes) {
    await moveTo(firstPoint);
    await page.mouse.down();
    for (const point of otherPoints) await moveTo(point);
    await page.mouse.up();
  }
}

function listArcPoints(centerY, radius, startAngle, endAngle) {
  return Array.from({ length: 21 }, (_, index) => {
    const angle = startAngle + ((endAngle - startAngle) * index) / 20;
    return [0.5 + radius * Math.cos(angle), centerY + radius * Math.sin(angle)];
  });
}

export const FACE_STROKES = [
  listArcPoints(0.5, 0.34, -1.2, 5.2),
  listArcPoints(0.5, 0.19, 0.5, 2.6),
  ...[0.39, 0.61].map((x) => [0.38, 0.41, 0.45].map((y) => [x, y]))
];
