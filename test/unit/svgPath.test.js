import * as fc from "fast-check";
import { libraryItems } from "../../utils/sketch/library";
import { isValidSvgPath, toSvgPath, truncateSvgPath } from "../../utils/sketch/svgPath";

const RUN_OPTIONS = { seed: 1, numRuns: 2000 };

const coordinate = fc.nat(1000).map((thousandths) => thousandths / 1000);
const polyline = fc.array(fc.tuple(coordinate, coordinate), { minLength: 1, maxLength: 4 });

/** An independent check: every command is M or L with two numbers from 0 to 1. */
function isDrawable(svgPath) {
  return svgPath.split(/(?=[ML])/).every((command) => {
    const numbers = command.slice(1).trim().split(/[ ,]/);
    const isInRange = (text) => /^[\d.]+$/.test(text) && Number(text) >= 0 && Number(text) <= 1;
    return /^[ML]/.test(command) && numbers.length === 2 && numbers.every(isInRange);
  });
}

test.each(["M0.2 0.3 L0.5 0.1", "M0,0L1,1M.5,.5L1.0,0"])("%p is valid", (svgPath) => {
  expect(isValidSvgPath(svgPath)).toBe(true);
});

test.each([
  ["an empty path", ""],
  ["a path without a line", "M0 0"],
  ["a path that starts with a line", "L0 0 L1 1"],
  ["a missing coordinate", "M0 0 L1"],
  ["a coordinate above 1", "M0 0 L1 1.5"],
  ["a negative coordinate", "M0 0 L-0.1 1"],
  ["NaN", "M0 0 LNaN 1"],
  ["a curve", "M0 0 L1 1 Q0 0 1 1"],
  ["a path over the length limit", `M0 0${"L1 1".repeat(16384)}`]
])("%s is refused", (_name, svgPath) => {
  expect(isValidSvgPath(svgPath)).toBe(false);
});

test("every library path is valid", () => {
  expect(libraryItems.filter(({ svgPath }) => !isValidSvgPath(svgPath))).toEqual([]);
});

test("an arbitrary value is refused without an error", () => {
  fc.assert(
    fc.property(fc.anything(), (value) => isValidSvgPath(value) === false),
    RUN_OPTIONS
  );
});

test("a path that is still valid after an arbitrary edit is drawable", () => {
  const insertion = fc.string({ unit: fc.constantFrom(..."ML019., -eZ\n"), maxLength: 3 });
  const property = fc.property(
    polyline,
    fc.nat(),
    fc.nat(3),
    insertion,
    (points, offset, length, text) => {
      const svgPath = toSvgPath(points);
      const index = offset % svgPath.length;
      const editedPath = svgPath.slice(0, index) + text + svgPath.slice(index + length);
      return !isValidSvgPath(editedPath) || isDrawable(editedPath);
    }
  );
  fc.assert(property, RUN_OPTIONS);
});

test("any stored polyline converts to a valid path", () => {
  fc.assert(
    fc.property(polyline, (points) => isValidSvgPath(toSvgPath(points))),
    RUN_OPTIONS
  );
});

test("a single point becomes a zero-length line", () => {
  expect(toSvgPath([[0.5, 0.25]])).toBe("M0.5,0.25L0.5,0.25");
});

test.each([
  [0, "M0,0"],
  [0.5, "M0,0L1,0"],
  [1, "M0,0L1,0L1,1L0,1"]
])("truncateSvgPath at %d keeps whole commands", (fraction, expectedPath) => {
  expect(truncateSvgPath("M0,0L1,0L1,1L0,1", fraction)).toBe(expectedPath);
});
