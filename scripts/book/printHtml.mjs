/** Resolves to the PDF of `html`, printed as on Android: once it has loaded, without JavaScript. */
export async function printHtml(browser, html) {
  const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
  try {
    await page.setContent(html, { timeout: 0 });
    return await page.pdf({ preferCSSPageSize: true });
  } finally {
    await page.close();
  }
}
