import { expect, test } from "vitest";
import { flattenPath } from "../src/pencil/flatten-path.js";
import { getBounds } from "../src/pencil/geometry.js";
import { intersectPolygons } from "../src/pencil/polygons.js";
import { composeSubjects } from "../src/subjects/compose-subjects.js";

const SQUARE = flattenPath("M0 0H10V10H0Z");
const WIDE_RECTANGLE = flattenPath("M0 0H10V5H0Z");

/** Composes a square main subject with a wide secondary one and measures the two results. */
function measureComposition(mainName, secondaryName, options = {}) {
  const { polylines } = composeSubjects(
    { name: mainName, picture: { polylines: SQUARE, fills: [] } },
    { name: secondaryName, picture: { polylines: WIDE_RECTANGLE, fills: [] } },
    options
  );
  const small = getBounds(polylines.slice(-1));
  const smallName = small.width > 1.5 * small.height ? secondaryName : mainName;
  return { large: getBounds(polylines.slice(0, -1)), small, smallName };
}

test("weather floats above the other subject without touching it", () => {
  const { large, small } = measureComposition("walk", "rain");
  expect(small.top + small.height).toBeLessThan(large.top);
});

test.each([
  ["rain", "walk", "rain"],
  ["dog", "park", "dog"],
  ["wine", "cheese", "cheese"]
])("with %s and %s, the small subject is %s", (mainName, secondaryName, expectedName) => {
  expect(measureComposition(mainName, secondaryName).smallName).toBe(expectedName);
});

test("a stacked subject is centered on top", () => {
  const { large, small } = measureComposition("cat", "sofa", { isStacked: true });
  expect(small.top).toBeLessThan(large.top);
  expect(small.left + small.width / 2).toBeCloseTo(large.left + large.width / 2);
});

test("a subject on scenery stands in front of it", () => {
  const { large, small } = measureComposition("dog", "beach", { isStacked: true });
  expect(small.top + small.height).toBeGreaterThan(large.top + large.height);
});

test("mirroring moves the small subject to the left", () => {
  const { large, small } = measureComposition("wine", "cheese", { isMirrored: true });
  expect(small.left).toBeLessThan(large.left);
});

test.each([{ isStacked: true }, { isStacked: false }])(
  "with %o, the two fills do not overlap",
  (options) => {
    const createSubject = (color) => ({
      name: color,
      picture: { polylines: SQUARE, fills: [{ color, rings: SQUARE }] }
    });
    const [back, front] = composeSubjects(
      createSubject("red"),
      createSubject("blue"),
      options
    ).fills;
    expect(intersectPolygons(back.rings, front.rings)).toEqual([]);
  }
);
