import assert from "node:assert/strict";
import { test } from "node:test";
import {
  FACE_STROKES,
  PHONES,
  drawStrokes,
  fillField,
  pressControl
} from "../support/phonePage.mjs";
import { openApp } from "../support/session.mjs";

const LINE_STROKE = [0.2, 0.5, 0.8].map((x) => [x, 0.8]);

async function openCanvas(context, phone) {
  const { page } = await openApp(context, "/editor", phone);
  await fillField(page, "Your line", "A day");
  await pressControl(page, "Draw", "tab");
  const canvas = page.getByLabel("Drawing canvas");
  await canvas.hover();
  return { page, canvas };
}

/** Sends Chromium touch events, each `[type, pointsByFingerId]` in the canvas's unit square. */
async function sendTouches({ page, canvas }, events) {
  const session = await page.context().newCDPSession(page);
  const box = await canvas.boundingBox();
  for (const [type, pointsById] of events) {
    const touchPoints = Object.entries(pointsById).map(([id, [x, y]]) => ({
      id: Number(id),
      x: box.x + x * box.width,
      y: box.y + y * box.height
    }));
    await session.send("Input.dispatchTouchEvent", { type, touchPoints });
  }
}

/** Saves the day and resolves to the first and last point of each stored stroke. */
async function saveAndListStrokeEnds(page) {
  await pressControl(page, "Save");
  await page.getByText("Saved", { exact: true }).waitFor();
  const items = await page.evaluate(() => Object.entries(localStorage));
  const [, value] = items.find(([key]) => key.includes(":sketch:"));
  return JSON.parse(value).sketch.strokes.map(({ points }) => [points[0], points.at(-1)]);
}

/** Resolves to the mean green value, 0 to 255, of the 2 x 2 pt at `[x, y]` of the canvas. */
async function readBrightness({ page, canvas }, [x, y]) {
  const box = await canvas.boundingBox();
  const clip = {
    x: Math.round(box.x + x * box.width) - 1,
    y: Math.round(box.y + y * box.height) - 1,
    width: 2,
    height: 2
  };
  const values = await page.evaluate(
    async (bytes) => {
      const image = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
      const context = new OffscreenCanvas(image.width, image.height).getContext("2d");
      context.drawImage(image, 0, 0);
      return [...context.getImageData(0, 0, image.width, image.height).data];
    },
    [...(await page.screenshot({ clip }))]
  );
  const greenValues = values.filter((_, index) => index % 4 === 1);
  return greenValues.reduce((sum, value) => sum + value) / greenValues.length;
}

test("a two-finger pan draws nothing", async (context) => {
  const editor = await openCanvas(context);
  await sendTouches(editor, [
    ["touchStart", { 0: [0.3, 0.3] }],
    ["touchStart", { 0: [0.3, 0.3], 1: [0.5, 0.3] }],
    ["touchMove", { 0: [0.3, 0.6], 1: [0.5, 0.6] }],
    ["touchEnd", {}]
  ]);
  await drawStrokes(editor.page, [LINE_STROKE]);
  assert.equal((await saveAndListStrokeEnds(editor.page)).length, 1);
});

test("a tap of a second finger leaves the stroke whole", async (context) => {
  const editor = await openCanvas(context);
  await sendTouches(editor, [
    ["touchStart", { 0: [0.2, 0.5] }],
    ["touchMove", { 0: [0.4, 0.5] }],
    ["touchStart", { 0: [0.4, 0.5], 1: [0.5, 0.9] }],
    ["touchMove", { 0: [0.6, 0.5], 1: [0.5, 0.9] }],
    ["touchEnd", { 1: [0.5, 0.9] }],
    ["touchMove", { 0: [0.8, 0.5] }],
    ["touchEnd", {}]
  ]);
  assert.deepEqual(await saveAndListStrokeEnds(editor.page), [
    [
      [0.2, 0.5],
      [0.8, 0.5]
    ]
  ]);
});

test("a stroke that leaves the canvas and returns draws no line along the border", async (context) => {
  const { page } = await openCanvas(context);
  await drawStrokes(page, [
    [
      [0.5, 0.25],
      [0.75, 0.25],
      // In a browser, Gesture Handler does not report the first position outside the view.
      [1.01, 0.25],
      [1.03, 0.25],
      [1.03, 0.75],
      [0.75, 0.75],
      [0.5, 0.75]
    ]
  ]);
  assert.deepEqual(await saveAndListStrokeEnds(page), [
    [
      [0.5, 0.25],
      [1, 0.25]
    ],
    [
      [1, 0.75],
      [0.5, 0.75]
    ]
  ]);
});

test("a dot is as dark as a line", async (context) => {
  const editor = await openCanvas(context);
  await drawStrokes(editor.page, [LINE_STROKE, [[0.5, 0.4]]]);
  const lineBrightness = await readBrightness(editor, [0.5, 0.8]);
  const dotBrightness = await readBrightness(editor, [0.5, 0.4]);
  assert.ok(lineBrightness < 160, `lineBrightness is ${lineBrightness}`);
  assert.ok(dotBrightness <= lineBrightness + 10, `dot ${dotBrightness}, line ${lineBrightness}`);
});

test("the canvas stays where it is when midnight passes", async (context) => {
  const { page, canvas } = await openCanvas(context);
  await drawStrokes(page, FACE_STROKES);
  const box = await canvas.boundingBox();

  await page.clock.fastForward("04:00:00");
  await page.getByText("Today, Oct 23").waitFor();

  assert.deepEqual(await canvas.boundingBox(), box);
});

test("on a 390 x 844 phone the canvas is as wide as the tabs above it", async (context) => {
  const { page, canvas } = await openCanvas(context, PHONES.regular);
  const tabsBox = await page.getByRole("tablist").boundingBox();
  assert.equal((await canvas.boundingBox()).width, tabsBox.width);
});

test("a 320 x 568 phone has a full-width canvas and 44 pt tools on the screen", async (context) => {
  const { page, canvas } = await openCanvas(context, PHONES.small);
  assert.ok((await canvas.boundingBox()).width >= 280);
  const names = [
    "Graphite pencil",
    "Pencil width",
    "Pencil",
    "Fill",
    "Eraser",
    "Undo",
    "Redo",
    "Clear",
    "Done"
  ];
  for (const name of names) {
    const { x, y, width, height } = await page.getByLabel(name, { exact: true }).boundingBox();
    assert.ok(Math.min(width, height) >= 44, `${name} is ${width} x ${height}`);
    assert.ok(x >= 0 && x + width <= 320 && y + height <= 568, `${name} is at ${x}, ${y}`);
  }
});
