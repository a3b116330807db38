import { toCurveData, toPolylineData } from "../../../utils/sketch/curves";
import { scanRings, subtractRow } from "../../../utils/sketch/scanlines";
import { listPathPoints, toSquarePath } from "../../support/sketchFixtures";

test("a shallow vertex becomes a curve", () => {
  expect(toCurveData(listPathPoints("M0 0L40 10L80 0"))).toBe("M0 0L20 5Q40 10 60 5L80 0");
});

test("a right angle stays sharp", () => {
  expect(toCurveData(listPathPoints("M0 0L40 0L40 40"))).toBe("M0 0L40 0L40 40");
});

test("a single point becomes a zero-length line", () => {
  expect(toPolylineData([[5, 7]])).toBe("M5 7L5 7");
});

test("a scan line through a hole has a span on each side of it", () => {
  const rings = [toSquarePath(5, 95), toSquarePath(35, 65)].map(listPathPoints);
  expect(scanRings(rings, 0, 10).rows[5]).toEqual([5, 35, 65, 95]);
});

test("subtracting a shifted row leaves the uncovered spans", () => {
  expect(subtractRow([0, 100], [10, 30, 70, 200], 10)).toEqual([0, 20, 40, 80]);
});
