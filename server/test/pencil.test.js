import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { flattenSvg } from "../seed/art/flatten-svg.js";
import { drawSketch } from "../src/pencil/draw-sketch.js";
import { flattenPath } from "../src/pencil/flatten-path.js";
import { getBounds, getDistance, getLength, resamplePolyline } from "../src/pencil/geometry.js";
import { eraseCovered, measureClearance } from "../src/pencil/silhouette.js";
import { expectValidSketch } from "./support/svg-path.js";

const SQUARE = flattenPath("M0 0H1V1H0Z");
const RED_SQUARE = { polylines: SQUARE, fills: [{ color: "red", rings: SQUARE }] };

const toPicture = (polylines) => ({ polylines, fills: [] });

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
    expect(drawSketch(RED_SQUARE, "a")).toEqual(drawSketch(RED_SQUARE, "a"));
  });

  test("changes its result with the seed", () => {
    expect(drawSketch(RED_SQUARE, "a")).not.toEqual(drawSketch(RED_SQUARE, "b"));
  });

  test("continues a closed shape past its start", () => {
    const [points] = flattenPath(drawSketch(RED_SQUARE, "a").svgPath);
    expect(points.at(-1)[0] - points[0][0]).toBeGreaterThan(0.02);
  });

  test("simplifies a dense drawing until it fits the size limit", () => {
    const circles = Array.from({ length: 80 }, (_, index) => `<circle r="${index + 20}"/>`);
    expectValidSketch(drawSketch(toPicture(flattenSvg(`<svg>${circles.join("")}</svg>`)), "a"));
  });

  test("moves a fill with its outline", () => {
    const { svgPath, fills } = drawSketch(RED_SQUARE, "a");
    const outlinePoints = resamplePolyline(flattenPath(svgPath)[0], 0.002);
    const distances = flattenPath(fills[0].svgPath)[0].map((fillPoint) =>
      Math.min(...outlinePoints.map((point) => getDistance(point, fillPoint)))
    );
    expect(Math.max(...distances)).toBeLessThan(0.01);
  });

  test("gives a valid sketch for any lines, fill and seed", () => {
    const coordinate = fc.integer({ min: -1000, max: 1000 });
    const polyline = fc.array(fc.tuple(coordinate, coordinate), { minLength: 2 });
    const polylines = fc.array(polyline).map((strokes) => [...SQUARE, ...strokes]);
    fc.assert(
      fc.property(polylines, polylines, fc.string(), (strokes, rings, seed) =>
        expectValidSketch(
          drawSketch({ polylines: strokes, fills: [{ color: "red", rings }] }, seed)
        )
      ),
      { seed: 1, numRuns: 200 }
    );
  });
});

describe("silhouettes", () => {
  test("eraseCovered removes the part of a line behind a shape and its margin", () => {
    const fragments = eraseCovered(toPicture(flattenPath("M-1 0.5H2")), RED_SQUARE, 0.1).polylines;
    expect(fragments.map(getLength)).toEqual([expect.closeTo(0.9, 1), expect.closeTo(0.9, 1)]);
  });

  test("eraseCovered keeps a short stroke that is not covered", () => {
    const dot = toPicture(flattenPath("M2 2h0.01"));
    expect(eraseCovered(dot, RED_SQUARE, 0.1)).toEqual(dot);
  });

  test("eraseCovered splits a fill that passes behind a shape", () => {
    const rings = flattenPath("M-1 0.4H2V0.6H-1Z");
    const { fills } = eraseCovered(
      { polylines: [], fills: [{ color: "blue", rings }] },
      RED_SQUARE,
      0.1
    );
    const widths = fills[0].rings.map((ring) => getBounds([ring]).width);
    expect(widths).toEqual([expect.closeTo(0.9, 1), expect.closeTo(0.9, 1)]);
  });

  test("measureClearance leaves the gap between two shapes", () => {
    expect(measureClearance(flattenPath("M0.4 -1H0.6"), SQUARE, 0.1)).toBeCloseTo(0.9);
  });
});
