import { STROKE_WIDTHS } from "../../constants/limits";
import { getPencilPasses, listSketchLayers } from "../../utils/sketch/pencilPasses";
import { createGeneratedSketch } from "../support/diaryFixtures";

const YEAR_CELL_SIZE = 14;
const MONTH_CELL_SIZE = 44;
const DETAIL_SIZE = 300;

const { thin, medium } = STROKE_WIDTHS;
const createDot = (x, width) => ({ points: [[x, 0]], width });
const drawing = {
  source: "drawn",
  strokes: [createDot(0, medium), createDot(0.5, thin), createDot(1, medium)]
};

test.each([
  [YEAR_CELL_SIZE, 1],
  [MONTH_CELL_SIZE, 2],
  [DETAIL_SIZE, 5]
])("a sketch of %d points is painted in %d passes", (size, passCount) => {
  expect(getPencilPasses(size)).toHaveLength(passCount);
});

test("a word sketch is one layer with its own path", () => {
  const sketch = createGeneratedSketch("word");
  expect(listSketchLayers(sketch, DETAIL_SIZE)).toEqual([
    { svgPath: sketch.svgPath, widthScale: 1 }
  ]);
});

test("a drawing has one layer for each stroke width", () => {
  expect(listSketchLayers(drawing, DETAIL_SIZE)).toEqual([
    { svgPath: "M0,0L0,0M1,0L1,0", widthScale: 1 },
    { svgPath: "M0.5,0L0.5,0", widthScale: thin / medium }
  ]);
});

test("a drawing in a year cell is one layer of all strokes", () => {
  expect(listSketchLayers(drawing, YEAR_CELL_SIZE)).toEqual([
    { svgPath: "M0,0L0,0M0.5,0L0.5,0M1,0L1,0", widthScale: 1 }
  ]);
});

test("a thin stroke is relatively wider in a month cell", () => {
  expect(listSketchLayers(drawing, MONTH_CELL_SIZE)[1].widthScale).toBeGreaterThan(thin / medium);
});

test("progress gives the leading part of a layer", () => {
  expect(listSketchLayers(drawing, DETAIL_SIZE, 0.5)[0].svgPath).toBe("M0,0L0,0");
});
