import * as fc from "fast-check";
import { MAX_STROKE_COUNT, STROKE_WIDTHS } from "../../../constants/limits";
import { PENCIL_NAMES } from "../../../constants/pencils";
import { createRandom } from "../../../utils/sketch/random";
import { createThumbnail, isValidThumbnail } from "../../../utils/sketch/thumbnail";
import {
  createSquareFill,
  createTestSketch,
  createTestStroke,
  sketchArbitrary
} from "../../support/sketchFixtures";

const toThumbnail = (parts) => createThumbnail(createTestSketch(parts));

test("a small drawing in a corner is centred and enlarged", () => {
  const { lines } = toThumbnail({ strokes: [createTestStroke([0, 0, 0.2, 0.1])] });
  expect(lines[0].svgPath).toBe("M.1,.3L.9,.7");
});

test("a drawing that fills the canvas keeps its size", () => {
  const { lines } = toThumbnail({ strokes: [createTestStroke([0, 0, 1, 1])] });
  expect(lines[0].svgPath).toBe("M0,0L1,1");
});

test("fills move with the strokes", () => {
  const { fills } = toThumbnail({
    strokes: [createTestStroke([0, 0, 0.2, 0.2])],
    fills: [createSquareFill("red", 0, 0.1)]
  });
  expect(fills).toEqual([{ color: "red", svgPath: "M.1,.1L.5,.1L.5,.5L.1,.5" }]);
});

test("fills keep their order", () => {
  const colors = ["red", "blue", "red"];
  const { fills } = toThumbnail({
    svgPath: "M0 0L1 1",
    fills: colors.map((color, index) => createSquareFill(color, index / 10, 0.9))
  });
  expect(fills.map((fill) => fill.color)).toEqual(colors);
});

test("an outline and the strokes on it give one line for each pencil", () => {
  const redStroke = createTestStroke([0, 1, 1, 0], { color: "red" });
  const { lines } = toThumbnail({ svgPath: "M0 0L1 1", strokes: [redStroke, redStroke] });
  expect(lines.map(({ color, svgPath }) => [color, svgPath])).toEqual([
    ["red", "M0,1L1,0M0,1L1,0"],
    ["graphite", "M0,0L1,1"]
  ]);
});

test("lettering is enlarged to the edges and drawn thin", () => {
  const { lines } = toThumbnail({ svgPath: "M0.1 0.4L0.1 0.6M0.9 0.4L0.9 0.6" });
  expect(lines[0].width).toBe(STROKE_WIDTHS.thin);
  expect(lines[0].svgPath).toMatch(/^M\.01,.*L\.99,[\d.]+$/);
});

test("the thumbnail of 200 scribbles and 200 fills is under 10 KB", () => {
  const getRandom = createRandom(1);
  const colors = Array.from({ length: MAX_STROKE_COUNT }, (_, index) => PENCIL_NAMES[index % 11]);
  const thumbnail = toThumbnail({
    strokes: colors.map((color) =>
      createTestStroke(
        Array.from({ length: 60 }, () => getRandom(0, 1)),
        { color }
      )
    ),
    fills: colors.map((color) => createSquareFill(color, 0.123, 0.876))
  });
  expect(thumbnail.lines.length).toBeGreaterThan(0);
  expect(JSON.stringify(thumbnail).length).toBeLessThan(10000);
});

test("the thumbnail of any sketch is valid", () => {
  const property = fc.property(sketchArbitrary, (sketch) =>
    isValidThumbnail(createThumbnail(sketch))
  );
  fc.assert(property, { seed: 1, numRuns: 300 });
});

const LINE = { color: "red", width: 0.015, svgPath: "M0 0L1 1" };

test.each([
  ["null", null],
  ["missing fills", { lines: [LINE] }],
  ["a null line", { lines: [null], fills: [] }],
  ["an unknown pencil", { lines: [{ ...LINE, color: "#f00" }], fills: [] }],
  ["a width that is text", { lines: [{ ...LINE, width: "0.015" }], fills: [] }],
  ["a malformed path", { lines: [{ ...LINE, svgPath: "M0 0L1" }], fills: [] }],
  ["a ring of two points", { lines: [LINE], fills: [{ color: "red", svgPath: "M0 0L1 1" }] }]
])("%s is refused", (_name, value) => {
  expect(isValidThumbnail(value)).toBe(false);
});
