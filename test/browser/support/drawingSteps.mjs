import { drawStrokes, pressControl } from "./phonePage.mjs";

/** Returns 13 points of the quadratic Bézier curve from `start` to `end`. */
function listCurvePoints(start, control, end) {
  return Array.from({ length: 13 }, (_, index) => {
    const fraction = index / 12;
    const rest = 1 - fraction;
    return [0, 1].map(
      (axis) =>
        rest ** 2 * start[axis] + 2 * rest * fraction * control[axis] + fraction ** 2 * end[axis]
    );
  });
}

function listCirclePoints([x, y], radius) {
  return Array.from({ length: 14 }, (_, index) => [
    x + radius * Math.cos(index / 2),
    y + radius * Math.sin(index / 2)
  ]);
}

const FISH_STROKES = [
  listCurvePoints([0.14, 0.5], [0.42, 0.12], [0.74, 0.49]),
  listCurvePoints([0.14, 0.49], [0.42, 0.84], [0.74, 0.48]),
  listCurvePoints([0.73, 0.49], [0.8, 0.36], [0.9, 0.33]),
  listCurvePoints([0.73, 0.48], [0.8, 0.61], [0.9, 0.64]),
  listCurvePoints([0.9, 0.33], [0.83, 0.48], [0.9, 0.64]),
  listCurvePoints([0.31, 0.33], [0.39, 0.49], [0.31, 0.65]),
  listCurvePoints([0.4, 0.31], [0.56, 0.1], [0.59, 0.36]),
  listCirclePoints([0.14, 0.3], 0.035),
  listCirclePoints([0.22, 0.17], 0.05),
  listCurvePoints([0.4, 0.84], [0.2, 0.78], [-0.03, 0.86]),
  listCurvePoints([0.39, 0.84], [0.7, 0.93], [1.03, 0.8]),
  [[0.24, 0.46]]
];

const FISH_FILL_POINTS = {
  "Orange pencil": [
    [0.82, 0.48],
    [0.52, 0.27]
  ],
  "Yellow pencil": [[0.3, 0.94]],
  "Teal pencil": [
    [0.5, 0.5],
    [0.28, 0.55]
  ],
  "Blue pencil": [
    [0.14, 0.3],
    [0.22, 0.17]
  ]
};

/** Draws a fish above sand with the pencil, and colours it with the fill tool. */
export async function drawFish(page) {
  await drawStrokes(page, FISH_STROKES);
  for (const [pencilName, points] of Object.entries(FISH_FILL_POINTS)) {
    await fillRegions(page, pencilName, points);
  }
}

export async function fillRegions(page, pencilName, points) {
  await pressControl(page, "Fill", "radio");
  await pressControl(page, pencilName, "radio");
  await drawStrokes(
    page,
    points.map((point) => [point])
  );
}
