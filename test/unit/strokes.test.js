import { BLANK_DRAWING, isCompleteDrawing } from "../../utils/editor/drawing";
import { clipToCanvas, createStroke, smoothPoints } from "../../utils/editor/strokes";

const WIDTH = 0.015;

const createPoints = (length, getPoint) => Array.from({ length }, (_, index) => getPoint(index));
const createLine = (length) => createPoints(length, (index) => [index / length, 0.5]);

test("a line that leaves the canvas and returns ends and restarts at the border", () => {
  const points = [
    [0.5, 0.25],
    [1.5, 0.25],
    [1.5, 0.75],
    [0.5, 0.75]
  ];
  expect(clipToCanvas(points)).toEqual([
    [points[0], [1, 0.25]],
    [[1, 0.75], points[3]]
  ]);
});

test("smoothing keeps both end points", () => {
  const points = smoothPoints(createPoints(3, (index) => [index / 2, index % 2]));
  expect({ first: points[0], last: points.at(-1) }).toEqual({ first: [0, 0], last: [1, 0] });
});

test("smoothing rounds off a corner", () => {
  const points = smoothPoints(createPoints(3, (index) => [index / 2, index % 2]));
  expect(Math.max(...points.map(([, y]) => y))).toBeLessThan(1);
});

test("coordinates are rounded to three decimals", () => {
  expect(createStroke([[1 / 3, 2 / 3]], WIDTH).points).toEqual([[0.333, 0.667]]);
});

test("a straight line is simplified to the three points that a drawing needs", () => {
  expect(createStroke(createLine(100), WIDTH).points).toHaveLength(3);
});

test("a very long scribble is simplified to at most 500 points", () => {
  const points = createPoints(3000, (index) => [
    Math.sin(index / 7) ** 2,
    Math.cos(index / 11) ** 2
  ]);
  expect(createStroke(points, WIDTH).points.length).toBeLessThanOrEqual(500);
});

test.each([
  [2, false],
  [3, true]
])("isCompleteDrawing of a stroke with %d touch points is %p", (pointCount, isComplete) => {
  const strokes = [createStroke(createLine(pointCount), WIDTH)];
  expect(isCompleteDrawing({ ...BLANK_DRAWING, strokes })).toBe(isComplete);
});
