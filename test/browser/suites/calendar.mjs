import assert from "node:assert/strict";
import { test } from "node:test";
import { PHONES, pressControl } from "../support/phonePage.mjs";
import { downloadFile, openApp } from "../support/session.mjs";

const PNG_SIGNATURE = "89504e470d0a1a0a";
const PNG_WIDTH_OFFSET = 16;
// The browser stand-in paints 8 million pixels in JavaScript.
const EXPORT_TIMEOUT_MS = 120 * 1000;
const MIN_CARD_GAP = 16;

async function exportPicture(context, path, phone) {
  const { page } = await openApp(context, path, phone);
  page.setDefaultTimeout(EXPORT_TIMEOUT_MS);
  return downloadFile(page, "Share");
}

test("Save image produces a PNG of the year", async (context) => {
  const { page } = await openApp(context, "/year/2026?scenarios=sample-diary");
  page.setDefaultTimeout(EXPORT_TIMEOUT_MS);
  await pressControl(page, "Save image");

  const image = await downloadFile(page, "Save to Photos");

  assert.equal(image.subarray(0, 8).toString("hex"), PNG_SIGNATURE);
});

test("an exported picture is 2,160 px wide", async (context) => {
  const image = await exportPicture(context, "/picture/2026-10-21?scenarios=sample-diary");

  assert.equal(image.readUInt32BE(PNG_WIDTH_OFFSET), 2160);
});

for (const period of ["2025", "2026-09", "2026-10-19"]) {
  test(`the picture of ${period} has the same pixels on any phone and text size`, async (context) => {
    const path = `/picture/${period}?scenarios=sample-diary`;

    const [largePhoneImage, smallPhoneImage] = await Promise.all([
      exportPicture(context, path, PHONES.large),
      exportPicture(context, `${path},font-scale-2`, PHONES.small)
    ]);

    assert.ok(largePhoneImage.equals(smallPhoneImage));
  });
}

test("the cell of today is as wide as the others", async (context) => {
  const { page } = await openApp(context, "/?scenarios=sample-diary");

  const todayBox = await page.getByTestId("day-2026-10-22").boundingBox();
  const otherBox = await page.getByTestId("day-2026-10-15").boundingBox();

  assert.equal(Math.round(todayBox.width), Math.round(otherBox.width));
});

test("a past month fits above the backup card", async (context) => {
  const { page } = await openApp(context, "/?scenarios=sample-diary,backup-invitation");
  await page.getByRole("button", { name: "Turn on" }).waitFor();
  await pressControl(page, "Previous month");

  const lastDayBox = await page.getByTestId("day-2026-09-30").boundingBox();
  const statusBox = await page.getByTestId("status-area").boundingBox();

  assert.ok(statusBox.y - (lastDayBox.y + lastDayBox.height) >= MIN_CARD_GAP);
});

test("the last week shows above the backup card on a small phone", async (context) => {
  const { page } = await openApp(
    context,
    "/?scenarios=sample-diary,backup-invitation",
    PHONES.small
  );
  await page.getByRole("button", { name: "Turn on" }).click({ trial: true });

  const lastDayBox = await page.getByTestId("day-2026-10-31").boundingBox();
  const statusBox = await page.getByTestId("status-area").boundingBox();

  assert.ok(lastDayBox.y + lastDayBox.height <= statusBox.y);
});

test("a day's line shows without scrolling on a small phone with double text", async (context) => {
  const path = "/day/2026-10-21?scenarios=sample-diary,font-scale-2";
  const { page } = await openApp(context, path, PHONES.small);

  const lineBox = await page.getByText("Left my umbrella on the bus again").boundingBox();
  const editBox = await page.getByRole("button", { name: "Edit" }).boundingBox();

  assert.ok(lineBox.y + lineBox.height <= editBox.y);
});

async function dragRight(page, control) {
  await control.hover({ position: { x: 20, y: 20 } });
  const { y } = await control.boundingBox();
  await page.mouse.down();
  await page.mouse.move(360, y + 20, { steps: 12 });
  await page.mouse.up();
}

for (const [area, name] of [
  ["the grid", /^Monday, October 12/],
  ["below the grid", /^One year ago today/]
]) {
  test(`dragging ${area} changes the month without opening a day`, async (context) => {
    const { page } = await openApp(context, "/?scenarios=sample-diary");

    await dragRight(page, page.getByRole("button", { name }));

    await page.getByRole("button", { name: /^September 2026/ }).waitFor();
    assert.equal(new URL(page.url()).pathname, "/");
  });
}
