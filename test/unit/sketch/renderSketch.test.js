import * as fc from "fast-check";
import { LIGHT_PENCILS } from "../../../constants/pencils";
import { getBounds } from "../../../utils/sketch/geometry";
import { getPalette } from "../../../utils/sketch/palette";
import { renderSketch } from "../../../utils/sketch/renderSketch";
import {
  DETAIL_SIZE,
  MONTH_CELL_SIZE,
  YEAR_CELL_SIZE,
  createSquareFill,
  createTestSketch,
  createTestStroke,
  listPathPoints,
  sketchArbitrary,
  toSquarePath
} from "../../support/sketchFixtures";

const SIZES = [YEAR_CELL_SIZE, MONTH_CELL_SIZE, DETAIL_SIZE];
const NUMBER_COUNTS = { M: 2, L: 2, Q: 4, Z: 0 };

const palette = getPalette();
const darkPalette = getPalette({ isDark: true });

const createRedSquare = () =>
  createTestSketch({ svgPath: toSquarePath(0.2, 0.8), fills: [createSquareFill("red", 0.2, 0.8)] });

/** An independent check of what Android's path parser needs in order not to crash. */
function isWellFormed(pathData) {
  const isCompleteCommand = (command) => {
    const numbers = command.slice(1).split(/[ ,]/).filter(Boolean);
    return (
      numbers.length === NUMBER_COUNTS[command[0]] &&
      numbers.every((text) => /^-?\d*\.?\d+$/.test(text))
    );
  };
  return pathData.startsWith("M") && pathData.split(/(?=[A-Z])/).every(isCompleteCommand);
}

test("every path of any sketch is well formed at every size, in both themes", () => {
  const property = fc.property(
    sketchArbitrary,
    fc.constantFrom(...SIZES),
    fc.boolean(),
    (sketch, size, isDark) => {
      const { fillPaths, linePaths } = renderSketch(sketch, size, getPalette({ isDark }));
      return [...fillPaths, ...linePaths].every((path) => isWellFormed(path.d));
    }
  );
  fc.assert(property, { seed: 1, numRuns: 120 });
});

describe("fills", () => {
  test.each(SIZES)("a later fill lies over an earlier one at %d pt", (size) => {
    const fills = [createSquareFill("red", 0.1, 0.9), createSquareFill("blue", 0.3, 0.7)];
    const { fillPaths } = renderSketch(createTestSketch({ fills }), size, palette);
    const fillColors = fillPaths.map((path) => path.fill).filter(Boolean);
    expect(Object.values(palette.tones.red)).toContain(fillColors[0]);
    expect(Object.values(palette.tones.blue)).toContain(fillColors.at(-1));
  });

  test.each([MONTH_CELL_SIZE, DETAIL_SIZE])("hatching stays near its region at %d pt", (size) => {
    const { fillPaths } = renderSketch(createRedSquare(), size, palette);
    const { minX, minY, maxX, maxY } = getBounds(fillPaths.map((path) => listPathPoints(path.d)));
    expect(Math.min(minX, minY)).toBeGreaterThan(160);
    expect(Math.max(maxX, maxY)).toBeLessThan(840);
  });

  test.each(SIZES)("a white fill is painted only on dark paper at %d pt", (size) => {
    const sketch = createTestSketch({ fills: [createSquareFill("white", 0.2, 0.8)] });
    expect(renderSketch(sketch, size, palette).fillPaths).toEqual([]);
    expect(renderSketch(sketch, size, darkPalette).fillPaths).not.toEqual([]);
  });

  test("a hole in a fill gets no pencil marks", () => {
    const fill = { color: "red", svgPath: toSquarePath(0.1, 0.9) + toSquarePath(0.3, 0.7) };
    const { fillPaths } = renderSketch(createTestSketch({ fills: [fill] }), DETAIL_SIZE, palette);
    const isInHole = (point) => point.every((value) => value > 340 && value < 660);
    expect(fillPaths.flatMap((path) => listPathPoints(path.d)).filter(isInHole)).toEqual([]);
  });

  test("a fill in a month cell is one path with a wash and hatching", () => {
    const { fillPaths } = renderSketch(createRedSquare(), MONTH_CELL_SIZE, palette);
    expect(fillPaths).toMatchObject([{ fill: palette.tones.red.wash, stroke: LIGHT_PENCILS.red }]);
    expect(fillPaths[0].d.match(/M/g).length).toBeGreaterThan(10);
  });
});

describe("the date", () => {
  const renderFillOn = (date) =>
    renderSketch(createRedSquare(), MONTH_CELL_SIZE, palette, { date }).fillPaths[0];

  test("gives the same paths every time", () => {
    expect(renderFillOn("2026-10-01")).toEqual(renderFillOn("2026-10-01"));
  });

  test("varies the tilt", () => {
    expect(renderFillOn("2026-10-01").transform).not.toEqual(renderFillOn("2026-10-02").transform);
  });

  test("varies the hatching", () => {
    expect(renderFillOn("2026-10-01").d).not.toBe(renderFillOn("2026-10-02").d);
  });

  test("never tilts a corner of a finger drawing out of the view box", () => {
    const sketch = createTestSketch({ strokes: [createTestStroke([0, 0, 1, 1])] });
    const { linePaths } = renderSketch(sketch, DETAIL_SIZE, palette, { date: "2026-10-01" });
    const [, , , , cornerX, cornerY] = linePaths[0].transform;
    expect(Math.min(cornerX, cornerY)).toBeCloseTo(0);
  });
});

describe("strokes", () => {
  const stroke = createTestStroke([0.1, 0.1, 0.5, 0.2, 0.9, 0.1], { color: "blue" });
  const renderStrokes = (strokes, size = DETAIL_SIZE) =>
    renderSketch(createTestSketch({ strokes }), size, palette).linePaths;

  test.each(SIZES)("have the colour of their pencil at %d pt", (size) => {
    expect(renderStrokes([stroke], size).map((path) => path.stroke)).toContain(LIGHT_PENCILS.blue);
  });

  test("a new stroke reuses the paths of an earlier one", () => {
    const [earlierPath] = renderStrokes([stroke]);
    expect(renderStrokes([stroke, createTestStroke([0, 1, 1, 0])])[0]).toBe(earlierPath);
  });

  test("a stroke looks the same whatever precedes it", () => {
    const paths = renderStrokes([{ ...stroke }]);
    expect(renderStrokes([createTestStroke([0, 1, 1, 0]), stroke]).slice(-paths.length)).toEqual(
      paths
    );
  });

  test("a dot is painted with the same passes as a line", () => {
    const listPasses = (paths) => paths.map((path) => ({ ...path, d: null }));
    const dotPaths = renderStrokes([createTestStroke([0.5, 0.5], { color: "blue" })]);
    expect(listPasses(dotPaths)).toEqual(listPasses(renderStrokes([stroke])));
  });

  test("a dot is at least as wide as a line", () => {
    const [band, core] = renderStrokes([createTestStroke([0.5, 0.5])]);
    const { minX, maxX } = getBounds([listPathPoints(band.d)]);
    expect(maxX - minX).toBeGreaterThan(2 * core.strokeWidth);
  });
});

describe.each([MONTH_CELL_SIZE, DETAIL_SIZE])("on dark paper at %d pt", (size) => {
  function listLineColors(svgPath) {
    const sketch = createTestSketch({ svgPath, fills: [createSquareFill("yellow", 0.2, 0.8)] });
    return renderSketch(sketch, size, darkPalette).linePaths.map((path) => path.stroke);
  }

  test("a line inside a fill is dark", () => {
    expect(new Set(listLineColors("M0.4 0.5L0.6 0.5"))).toEqual(new Set([darkPalette.paper]));
  });

  test("only the part of a line that is outside a fill is light", () => {
    const fills = [createSquareFill("white", 0.2, 0.8)];
    const sketch = createTestSketch({ svgPath: "M0.3 0.5L0.8 0.5L1 0.5", fills });
    const lightPaths = renderSketch(sketch, size, darkPalette).linePaths.filter(
      (path) => path.stroke === darkPalette.pencils.graphite
    );
    const { minX, maxX } = getBounds(lightPaths.map((path) => listPathPoints(path.d)));
    expect(minX / maxX).toBeGreaterThan(0.75);
  });

  test.each([
    ["along the edge of", "M0.2 0.2L0.8 0.2"],
    ["outside", "M0.2 0.1L0.8 0.1"],
    ["that leaves", "M0.5 0.5L1 0.5"]
  ])("a line %s a fill is light", (_name, svgPath) => {
    expect(listLineColors(svgPath)).toContain(darkPalette.pencils.graphite);
  });
});

test.each([
  [["red", "blue", "green"], 6],
  [["red", "blue", "green", "pink"], 4]
])("in a month cell, strokes in %j take %i paths", (colors, expectedPathCount) => {
  const strokes = colors.map((color) => createTestStroke([0.1, 0.1, 0.9, 0.9], { color }));
  const { linePaths } = renderSketch(createTestSketch({ strokes }), MONTH_CELL_SIZE, palette);
  expect(linePaths).toHaveLength(expectedPathCount);
});
