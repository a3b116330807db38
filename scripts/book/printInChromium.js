/** Starts Chromium for one document, and resolves to its PDF. */
export async function printInChromium(html) {
  const { launchBrowser } = await import("../../test/browser/support/phonePage.mjs");
  const { printHtml } = await import("./printHtml.mjs");
  const browser = await launchBrowser();
  try {
    return await printHtml(browser, html);
  } finally {
    await browser.close();
  }
}
