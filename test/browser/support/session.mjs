// One browser and one `npm run dev`, with the real server and PostgreSQL, serve all suites.
import { readFile } from "node:fs/promises";
import { after, before } from "node:test";
import { startDevStack } from "./devStack.mjs";
import { launchBrowser, openPhonePage, pressControl } from "./phonePage.mjs";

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

export async function openApp(context, path, phone) {
  const { page, errors } = await openPhonePage(browser, { phone, timezoneId: "UTC" });
  context.after(() => page.context().close());
  await page.clock.setSystemTime("2026-10-22T20:14Z");
  await page.goto(new URL(path, stack.appUrl).href);
  return { page, errors };
}

export async function downloadFile(page, controlName) {
  const download = page.waitForEvent("download");
  await pressControl(page, controlName);
  return readFile(await (await download).path());
}
