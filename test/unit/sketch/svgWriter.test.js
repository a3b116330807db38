import { execFileSync } from "node:child_process";
import { getPalette } from "../../../utils/sketch/palette";
import { renderSketch } from "../../../utils/sketch/renderSketch";
import { writeSketchSvg } from "../../../utils/sketch/svgWriter";
import {
  DETAIL_SIZE,
  MONTH_CELL_SIZE,
  createSquareFill,
  createTestSketch,
  toSquarePath
} from "../../support/sketchFixtures";

const palette = getPalette();
const sketch = createTestSketch({
  svgPath: toSquarePath(0.2, 0.8),
  fills: [createSquareFill("red", 0.2, 0.8)]
});

test("the text has the paths that a screen shows, in order", () => {
  const options = { date: "2026-10-01" };
  const { fillPaths, linePaths } = renderSketch(sketch, DETAIL_SIZE, palette, options);
  expect(writeSketchSvg(sketch, DETAIL_SIZE, palette, options).match(/(?<= d=")[^"]+/g)).toEqual(
    [...fillPaths, ...linePaths].map((path) => path.d)
  );
});

test("props become SVG attributes", () => {
  expect(writeSketchSvg(sketch, MONTH_CELL_SIZE, palette)).toMatch(
    /stroke-opacity="[\d.]+" transform="matrix\(1000 0 0 1000 0 0\)"/
  );
});

test("x and y position the element", () => {
  expect(writeSketchSvg(sketch, 46, palette, { x: 10, y: 20 })).toContain(
    'x="10" y="20" width="46" height="46"'
  );
});

test.each([MONTH_CELL_SIZE, DETAIL_SIZE])("print has no dashed pass at %d pt", (size) => {
  expect(writeSketchSvg(sketch, size, palette)).toContain("stroke-dasharray");
  expect(writeSketchSvg(sketch, size, palette, { isPrint: true })).not.toContain(
    "stroke-dasharray"
  );
});

test("the writer loads in Node without Babel", () => {
  const script =
    'import("./utils/sketch/svgWriter.js").then((writer) => console.log(typeof writer.writeSketchSvg))';
  expect(String(execFileSync(process.execPath, ["--no-warnings", "--eval", script]))).toBe(
    "function\n"
  );
});
