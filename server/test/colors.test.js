import { describe, expect, test } from "vitest";
import { FILL_COLOR_NAMES, GRAPHITE } from "../../constants/pencils.js";
import { createHitTest, findRegions, getArea } from "../seed/colors/find-regions.js";
import { loadColoredArt } from "../seed/colors/load-colored-art.js";
import { parseColoring } from "../seed/colors/read-colorings.js";
import { isSymmetric } from "../seed/drawings/is-symmetric.js";
import { flattenPath } from "../src/pencil/flatten-path.js";
import { PENCIL_NAMES } from "../src/pencil/pencil-names.js";

const RED_CIRCLE = "openmoji:1F534";
const BOY = "openmoji:1F466";
const CENTER = [50, 55];

function getColorsAt(point, artId, ...fields) {
  const { fills } = loadColoredArt(artId, parseColoring(fields, "a.tsv:1"));
  return fills.filter(({ rings }) => createHitTest(rings)(point)).flatMap(({ colors }) => colors);
}

test("the server and the app have the same fill colors", () => {
  expect([GRAPHITE, ...PENCIL_NAMES]).toEqual(FILL_COLOR_NAMES);
});

describe("findRegions", () => {
  test.each([
    ["a divided square", "M0 0H1V1H0ZM0 .3H1", [0.7, 0.3]],
    ["a square with a small gap", "M0 0H1V1H0V.02", [1]],
    ["a square with a large gap", "M0 0H1V1H0V.1", []],
    ["nested squares", "M0 0H1V1H0ZM.2 .2H.7V.7H.2Z", [0.75, 0.25]]
  ])("finds the areas of %s", (_name, pathData, expectedAreas) => {
    const areas = findRegions(flattenPath(pathData)).map(getArea);
    expect(areas).toEqual(expectedAreas.map((area) => expect.closeTo(area, 1)));
  });
});

describe("a coloring", () => {
  test("fills the region around a point", () => {
    expect(getColorsAt(CENTER, "own:sun", "yellow/orange 50,35")).toEqual(["yellow", "orange"]);
  });

  test("stops a fill at a border", () => {
    expect(getColorsAt(CENTER, "own:sun", "yellow 50,35", "M20 40H80")).toEqual([]);
  });

  test("fills a shape that no line encloses", () => {
    expect(getColorsAt([50, 90], "own:sun", "blue 0,80>100,80>50,100")).toEqual(["blue"]);
  });

  test("fills a backdrop around a drawing", () => {
    expect(getColorsAt([35, 20], "own:sun", "blue backdrop")).toEqual(["blue"]);
  });

  test("keeps a backdrop out of enclosed regions", () => {
    expect(getColorsAt(CENTER, "own:sun", "blue backdrop")).toEqual([]);
  });

  test.each([
    [["yellow 1,1"], "a.tsv:1: no region of own:sun contains 1,1"],
    [["gold 50,50"], 'a.tsv:1: "gold" is not one of'],
    [["yellow"], 'a.tsv:1: "yellow" has no target'],
    [["-", "-", "loud"], 'a.tsv:1: "loud" is not one of']
  ])("with the fields %j is refused with its location", (fields, expectedMessage) => {
    expect(() => getColorsAt(CENTER, "own:sun", ...fields)).toThrow(expectedMessage);
  });
});

describe("an OpenMoji", () => {
  test("takes the pencils of its color layer", () => {
    expect(getColorsAt(CENTER, RED_CIRCLE)).toEqual(["red"]);
  });

  test("has the white pencil on skin", () => {
    expect(getColorsAt(CENTER, BOY)).toEqual(["white"]);
  });

  test.each([
    ["green red", ["green"]],
    ["green 50,55", ["green"]],
    ["paper 50,55", []]
  ])("is corrected by the rule %j", (ruleText, expectedColors) => {
    expect(getColorsAt(CENTER, RED_CIRCLE, ruleText)).toEqual(expectedColors);
  });
});

test.each([
  ["M0 1L.5 0L1 1Z", true],
  ["M0 1V0L1 1Z", false]
])("isSymmetric of %s is %s", (pathData, expected) => {
  expect(isSymmetric(flattenPath(pathData))).toBe(expected);
});
