import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { flattenSvg } from "../seed/art/flatten-svg.js";
import { drawSketch } from "../src/pencil/draw-sketch.js";
import { flattenPath } from "../src/pencil/flatten-path.js";
import { getBounds, getLength } from "../src/pencil/geometry.js";
import { eraseCovered, measureClearance } from "../src/pencil/silhouette.js";
import { expectValidSvgPath } from "./support/svg-path.js";

const SQUARE = flattenPath("M0 0H1V1H0Z");

describe("flattenSvg", () => {
  test.each([
    ['<path d="m1 2h3v4"/>', [1, 2, 3, 4]],
    ['<path d="M0 0Q2 4 4 0"/>', [0, 0, 4, 2]],
    ['<circle cx="5" cy=".5" r="2"/>', [3, -1.5, 4, 4]],
    ['<ellipse rx="3" ry="1"/>', [-3, -1, 6, 2]],
    ['<rect x="1" y="2" width="6" height="4" rx="1"/>', [1, 2, 6, 4]],
    ['<line x1="1" y1="1" x2="4" y2="2"/>', [1, 1, 3, 1]],
    ['<polyline points="0,0 2,5 4,0"/>', [0, 0, 4, 5]],
    ['<polygon points="0 0 2 5 4 0"/>', [0, 0, 4, 5]],
    ['<g transform="translate(10 0)"><path transform="scale(2)" d="M1 1L2 3"/></g>', [12, 2, 2, 4]],
    ['<defs><path d="M0 0L9 9"/></defs><path d="M0 0L1 1"/>', [0, 0, 1, 1]]
  ])("gives %s the bounds %j", (element, expectedBounds) => {
    const bounds = Object.values(getBounds(flattenSvg(`<svg>${element}</svg>`)));
    expect(bounds).toEqual(expectedBounds.map((value) => expect.closeTo(value)));
  });

  test("throws on invalid path data", () => {
    expect(() => flattenSvg('<svg><path d="M0 0L1"/></svg>')).toThrow("Invalid path data");
  });
});

describe("drawSketch", () => {
  test("repeats its result for the same seed", () => {
    expect(drawSketch(SQUARE, "a")).toBe(drawSketch(SQUARE, "a"));
  });

  test("changes its result with the seed", () => {
    expect(drawSketch(SQUARE, "a")).not.toBe(drawSketch(SQUARE, "b"));
  });

  test("continues a closed shape past its start", () => {
    const [points] = flattenPath(drawSketch(SQUARE, "a"));
    expect(points.at(-1)[0] - points[0][0]).toBeGreaterThan(0.02);
  });

  test("simplifies a dense drawing until it fits the size limit", () => {
    const circles = Array.from({ length: 80 }, (_, index) => `<circle r="${index + 20}"/>`);
    expectValidSvgPath(drawSketch(flattenSvg(`<svg>${circles.join("")}</svg>`), "a"));
  });

  test("gives a valid path for any polylines and seed", () => {
    const coordinate = fc.integer({ min: -1000, max: 1000 });
    const polyline = fc.array(fc.tuple(coordinate, coordinate), { minLength: 2 });
    const polylines = fc.array(polyline).map((strokes) => [...SQUARE, ...strokes]);
    fc.assert(
      fc.property(polylines, fc.string(), (strokes, seed) =>
        expectValidSvgPath(drawSketch(strokes, seed))
      ),
      { seed: 1, numRuns: 200 }
    );
  });
});

describe("silhouettes", () => {
  test("eraseCovered removes the part of a line behind a shape and its margin", () => {
    const fragments = eraseCovered(flattenPath("M-1 0.5H2"), SQUARE, 0.1);
    expect(fragments.map(getLength)).toEqual([expect.closeTo(0.9, 1), expect.closeTo(0.9, 1)]);
  });

  test("eraseCovered keeps a short stroke that is not covered", () => {
    const dot = flattenPath("M2 2h0.01");
    expect(eraseCovered(dot, SQUARE, 0.1)).toEqual(dot);
  });

  test("measureClearance leaves the gap between two shapes", () => {
    expect(measureClearance(flattenPath("M0.4 -1H0.6"), SQUARE, 0.1)).toBeCloseTo(0.9);
  });
});
