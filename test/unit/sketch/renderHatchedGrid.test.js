import { getPalette } from "../../../utils/sketch/palette";
import { renderHatchedGrid } from "../../../utils/sketch/renderHatchedGrid";
import { createSquareFill, createTestSketch } from "../../support/sketchFixtures";

const SIZE = 40;
const DATE = "2026-10-05";
const palette = getPalette();

function createCell(colors, { left = 0, date = DATE } = {}) {
  const fills = colors.map((color) => createSquareFill(color, 0.2, 0.8));
  return { sketch: createTestSketch({ svgPath: "M0 0L1 1", fills }), date, left, top: 0 };
}

const renderFills = (...cells) => renderHatchedGrid(cells, SIZE, palette).fillPaths;

/** Returns the x coordinate of each vertex of `path`, in points. */
function listXCoordinates({ d, transform: [scale] }) {
  return [...d.matchAll(/[ML](-?\d+)/g)].map(([, x]) => x * scale);
}

test("fills of one pencil share a path", () => {
  expect(renderFills(createCell(["red"]), createCell(["red"], { left: SIZE }))).toHaveLength(1);
});

test("a fill and its hatching lie inside their cell", () => {
  const [path] = renderFills(createCell(["red"], { left: 3 * SIZE }));
  const cellIndexes = listXCoordinates(path).map((x) => Math.floor(x / SIZE));
  expect(new Set(cellIndexes)).toEqual(new Set([3]));
});

test("shared paths keep the order of each sketch's overlapping fills", () => {
  const paths = renderFills(createCell(["red", "blue"]), createCell(["blue", "red"]));
  const { red, blue } = palette.tones;
  expect(paths.map((path) => path.fill)).toEqual([red.wash, blue.wash, red.wash]);
});

test("the hatching varies with the date", () => {
  expect(renderFills(createCell(["red"], { date: "2026-10-06" }))).not.toEqual(
    renderFills(createCell(["red"]))
  );
});

test("a date always has the same hatching", () => {
  expect(renderFills(createCell(["red"]))).toEqual(renderFills(createCell(["red"])));
});
