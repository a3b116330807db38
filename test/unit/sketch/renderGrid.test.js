import { renderDabGrid } from "../../../utils/sketch/dab";
import { addGridData } from "../../../utils/sketch/gridData";
import { getPalette } from "../../../utils/sketch/palette";
import { renderGrid } from "../../../utils/sketch/renderGrid";
import { createThumbnail, isValidThumbnail } from "../../../utils/sketch/thumbnail";
import { createSquareFill, createTestSketch, createTestStroke } from "../../support/sketchFixtures";

const SIZE = 10;
const palette = getPalette();

function createFilledSketch(...colors) {
  const fills = colors.map((color) => createSquareFill(color, 0.2, 0.8));
  return createTestSketch({ svgPath: "M0 0L1 1", fills });
}

function renderRow(sketches) {
  const cells = sketches.map((sketch, index) => ({ sketch, left: index * SIZE, top: 0 }));
  return renderGrid(cells, SIZE, palette);
}

test("fills of one pencil share a path, each in its own cell", () => {
  const { fillPaths } = renderRow([createFilledSketch("red"), createFilledSketch("red")]);
  const square = "m20 20l60 0l0 60l-60 0";
  expect(fillPaths.map((path) => path.d)).toEqual([`M0 0${square}M100 0${square}`]);
});

test("shared paths keep the order of each sketch's overlapping fills", () => {
  const { fillPaths } = renderRow([
    createFilledSketch("red", "blue"),
    createFilledSketch("blue", "red")
  ]);
  const listCellColors = (origin) =>
    fillPaths.filter((path) => path.d.includes(origin)).map((path) => path.fill);
  const { red, blue } = palette.tones;
  expect(listCellColors("M0 0")).toEqual([red.flat, blue.flat]);
  expect(listCellColors("M100 0")).toEqual([blue.flat, red.flat]);
});

test("drawings in three pencils need one path each and two that they share", () => {
  const strokes = ["red", "blue", "graphite"].map((color) =>
    createTestStroke([0, 0, 1, 1], { color })
  );
  expect(renderRow(Array(7).fill(createTestSketch({ strokes }))).linePaths).toHaveLength(7 + 2);
});

describe("a thumbnail with grid data", () => {
  const strokes = ["red", "graphite"].map((color) => createTestStroke([1, 0, 0, 1], { color }));
  const sketch = createTestSketch({ strokes, fills: createFilledSketch("blue").fills });
  const thumbnail = addGridData(createThumbnail(sketch));

  test("renders like its sketch", () => {
    expect(renderRow([thumbnail])).toEqual(renderRow([sketch]));
  });

  test("is valid", () => {
    expect(isValidThumbnail(thumbnail)).toBe(true);
  });

  test.each(["m1", "m1 2lNaN 3", null])("is invalid if the data is %p", (gridData) => {
    const fills = [{ ...thumbnail.fills[0], gridData }];
    expect(isValidThumbnail({ ...thumbnail, fills })).toBe(false);
  });
});

test("dabs of one mood share a path", () => {
  const cells = [5, 1, 5].map((mood, index) => ({ mood, left: index * SIZE, top: 0 }));
  expect(
    renderDabGrid(cells, SIZE, palette).map((path) => [path.stroke, path.d.match(/M/g).length])
  ).toEqual([
    [palette.moods[5], 2],
    [palette.moods[1], 1]
  ]);
});
