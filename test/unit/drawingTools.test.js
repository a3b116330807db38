import * as fc from "fast-check";
import * as v from "valibot";
import { draftSchema } from "../../storage/diary/draftSchema";
import { BLANK_DRAWING } from "../../utils/editor/drawing";
import { DEFAULT_TOOL, applyTool } from "../../utils/editor/tools";
import { getBounds } from "../../utils/sketch/geometry";
import { parseSvgPath } from "../../utils/sketch/svgPath";

const SQUARE = "M.2 .2L.8 .2L.8 .8L.2 .8L.2 .2";
const INNER_SQUARE = "M.4 .4L.6 .4L.6 .6L.4 .6L.4 .4";
const VERTICAL_LINE = "M.5 .1L.5 .9";
const LEFT_POINT = [0.3, 0.5];
const RIGHT_POINT = [0.7, 0.5];
const CENTER = [0.5, 0.5];

function createStrokeDrawing(svgPath) {
  const { width, color } = DEFAULT_TOOL;
  return {
    ...BLANK_DRAWING,
    strokes: parseSvgPath(svgPath).map((points) => ({ points, width, color }))
  };
}

const fillAt = (drawing, point, color = "red") =>
  applyTool(drawing, [point], { mode: "fill", color });
const eraseAlong = (drawing, ...points) => applyTool(drawing, points, { mode: "eraser" }).drawing;

/** Returns `[minX, minY, maxX, maxY]` of each ring of `drawing`'s fills, to two decimals. */
function listRingBounds(drawing) {
  return drawing.fills
    .flatMap((fill) => parseSvgPath(fill.svgPath))
    .map((ring) => Object.values(getBounds([ring])).map((value) => Number(value.toFixed(2))));
}

describe("fill", () => {
  test.each([
    ["a square up to its line", SQUARE, LEFT_POINT, [[0.2, 0.2, 0.8, 0.8]]],
    [
      "a square with a small gap",
      "M.51 .2L.8 .2L.8 .8L.2 .8L.2 .2L.49 .2",
      LEFT_POINT,
      [[0.2, 0.2, 0.8, 0.8]]
    ],
    ["a square from a tap on its line", SQUARE, [0.2, 0.5], [[0.2, 0.2, 0.8, 0.8]]],
    ["one side of a crossing line", SQUARE + VERTICAL_LINE, LEFT_POINT, [[0.2, 0.2, 0.5, 0.8]]],
    [
      "around an inner shape",
      SQUARE + INNER_SQUARE,
      LEFT_POINT,
      [
        [0.2, 0.2, 0.8, 0.8],
        [0.4, 0.4, 0.6, 0.6]
      ]
    ],
    ["an inner shape alone", SQUARE + INNER_SQUARE, CENTER, [[0.4, 0.4, 0.6, 0.6]]],
    ["the sky above a horizon", "M0 .6L1 .6", CENTER, [[0, 0, 1, 0.6]]]
  ])("shades %s", (_name, svgPath, point, expectedBounds) => {
    expect(listRingBounds(fillAt(createStrokeDrawing(svgPath), point).drawing)).toEqual(
      expectedBounds
    );
  });

  test.each([
    ["an empty page", "", CENTER],
    ["the page around a shape", SQUARE, [0.1, 0.1]],
    ["a shape with a wide gap", "M.6 .2L.8 .2L.8 .8L.2 .8L.2 .2L.4 .2", CENTER]
  ])("refuses %s", (_name, svgPath, point) => {
    const drawing = createStrokeDrawing(svgPath);
    expect(fillAt(drawing, point)).toEqual({ drawing, errorCode: "not_enclosed" });
  });

  test("is bounded by a library outline and a stroke together", () => {
    const drawing = { ...createStrokeDrawing(VERTICAL_LINE), svgPath: SQUARE };
    expect(listRingBounds(fillAt(drawing, RIGHT_POINT).drawing)).toEqual([[0.5, 0.2, 0.8, 0.8]]);
  });

  test("replaces the earlier colour of its region", () => {
    const redDrawing = fillAt(createStrokeDrawing(SQUARE), CENTER).drawing;
    expect(fillAt(redDrawing, CENTER, "blue").drawing.fills).toMatchObject([{ color: "blue" }]);
  });

  test("keeps a larger fill under it", () => {
    const drawing = {
      ...createStrokeDrawing(INNER_SQUARE),
      fills: [{ color: "red", svgPath: SQUARE }]
    };
    expect(fillAt(drawing, CENTER, "blue").drawing.fills).toMatchObject([
      { color: "red" },
      { color: "blue" }
    ]);
  });

  test("is refused when the fills could no longer be stored", () => {
    const largeFill = { color: "red", svgPath: `M0 0${"L.1 0L0 .1".repeat(5996)}` };
    const drawing = { ...createStrokeDrawing(SQUARE), fills: Array(5).fill(largeFill) };
    expect(v.is(draftSchema.entries.drawing, drawing)).toBe(true);
    expect(fillAt(drawing, CENTER).errorCode).toBe("fill_limit");
  });
});

describe("eraser", () => {
  const filledDrawing = {
    ...createStrokeDrawing(SQUARE + VERTICAL_LINE),
    fills: [{ color: "red", svgPath: SQUARE }]
  };

  test("removes a line that a fast swipe crosses, and keeps the fill under it", () => {
    expect(eraseAlong(filledDrawing, LEFT_POINT, RIGHT_POINT)).toEqual({
      ...filledDrawing,
      strokes: [filledDrawing.strokes[0]]
    });
  });

  test("removes a fill where it touches no line", () => {
    expect(eraseAlong(filledDrawing, LEFT_POINT)).toEqual({ ...filledDrawing, fills: [] });
  });

  test("returns the same drawing where it touches nothing", () => {
    expect(eraseAlong(filledDrawing, [0.05, 0.05])).toBe(filledDrawing);
  });

  test("removes only the nearer of two close lines", () => {
    const drawing = createStrokeDrawing(`${VERTICAL_LINE}M.52 .1L.52 .9`);
    expect(eraseAlong(drawing, CENTER).strokes).toEqual([drawing.strokes[1]]);
  });

  test("removes one region of a fill, with its hole", () => {
    const fills = [{ color: "red", svgPath: `${SQUARE}${INNER_SQUARE}M0 0L.1 0L0 .1` }];
    expect(listRingBounds(eraseAlong({ ...BLANK_DRAWING, fills }, LEFT_POINT))).toEqual([
      [0, 0, 0.1, 0.1]
    ]);
  });

  test("removes one line of a library outline", () => {
    const { svgPath } = eraseAlong({ ...BLANK_DRAWING, svgPath: SQUARE + VERTICAL_LINE }, CENTER);
    expect(parseSvgPath(svgPath)).toEqual(parseSvgPath(SQUARE));
  });

  test("turns a word sketch without its last line into a finger drawing", () => {
    const drawing = { ...BLANK_DRAWING, source: "generated", svgPath: VERTICAL_LINE };
    expect(eraseAlong(drawing, CENTER)).toEqual(BLANK_DRAWING);
  });
});

test("Clipper is loaded by the first fill and not by the pencil", () => {
  jest.resetModules();
  const loadClipper = jest.fn(() => jest.requireActual("clipper2-ts"));
  jest.doMock("clipper2-ts", loadClipper);
  const tools = require("../../utils/editor/tools");

  tools.applyTool(BLANK_DRAWING, [CENTER], DEFAULT_TOOL);
  expect(loadClipper).not.toHaveBeenCalled();
  tools.applyTool(BLANK_DRAWING, [CENTER], { mode: "fill" });
  expect(loadClipper).toHaveBeenCalled();
});

test("any gestures give a drawing that can be stored", () => {
  const coordinate = fc.integer({ min: -200, max: 1200 }).map((value) => value / 1000);
  const gesture = fc.record({
    mode: fc.constantFrom("pencil", "pencil", "fill", "fill", "eraser"),
    points: fc.array(fc.tuple(coordinate, coordinate), { minLength: 1 })
  });
  const property = fc.property(fc.array(gesture), (gestures) => {
    const drawing = gestures.reduce(
      (current, { mode, points }) => applyTool(current, points, { ...DEFAULT_TOOL, mode }).drawing,
      { ...BLANK_DRAWING, svgPath: `${SQUARE}M.5 .5` }
    );
    expect(v.safeParse(draftSchema.entries.drawing, drawing).issues).toBeUndefined();
  });
  fc.assert(property, { seed: 1 });
});
