import { expect } from "vitest";
import { isValidFill } from "../../../utils/sketch/thumbnail.js";

const COORDINATE = String.raw`(?:0(?:\.\d{1,3})?|1)`;
const POINT = `${COORDINATE} ${COORDINATE}`;
const STROKE = `M${POINT}(?: L${POINT})+`;
const SVG_PATH_PATTERN = new RegExp(`^${STROKE}(?: ${STROKE})*$`);

/** Asserts the contract of svgPath: M and L only, coordinates within 0..1, at most 16 KB. */
function expectValidSvgPath(svgPath) {
  expect(svgPath).toMatch(SVG_PATH_PATTERN);
  expect(svgPath.length).toBeLessThanOrEqual(16_000);
}

/** Asserts the contract of every path of a sketch, and that the app accepts its fills. */
export function expectValidSketch({ svgPath, fills }) {
  expectValidSvgPath(svgPath);
  for (const fill of fills) {
    expectValidSvgPath(fill.svgPath);
    expect(fill).toSatisfy(isValidFill);
  }
}
