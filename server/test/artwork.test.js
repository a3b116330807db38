import { readFileSync } from "node:fs";
import { describe, expect, test } from "vitest";
import { isValidSvgPath } from "../../utils/sketch/svgPath.js";
import { isValidFill } from "../../utils/sketch/thumbnail.js";
import { buildLibrary } from "../seed/library/build-library.js";
import { readCatalog } from "../seed/library/catalog.js";

const catalog = readCatalog();
const libraryText = buildLibrary(catalog);
const library = JSON.parse(libraryText);

describe("the library", () => {
  test("has 204 drawings", () => {
    expect(library).toHaveLength(204);
  });

  test("has distinct slugs", () => {
    expect(new Set(library.map(({ slug }) => slug)).size).toBe(library.length);
  });

  test("has 12 categories", () => {
    expect(new Set(library.map(({ category }) => category)).size).toBe(12);
  });

  test("has 8 to 25 distinct tags for each drawing", () => {
    const violations = library.filter(
      ({ tags }) => tags.length < 8 || tags.length > 25 || new Set(tags).size < tags.length
    );
    expect(violations.map(({ slug }) => slug)).toEqual([]);
  });

  test("has exactly the fields that the app reads", () => {
    for (const item of library) {
      expect(Object.keys(item)).toEqual(["slug", "name", "category", "tags", "svgPath", "fills"]);
    }
  });

  test("has a valid path for each drawing", () => {
    for (const { svgPath } of library) expect(svgPath).toSatisfy(isValidSvgPath);
  });

  test("has one to five valid fills for each drawing", () => {
    const violations = library.filter(
      ({ fills }) => fills.length < 1 || fills.length > 5 || !fills.every(isValidFill)
    );
    expect(violations.map(({ slug }) => slug)).toEqual([]);
  });

  test("equals the committed assets/library.json", () => {
    const isCurrent = readFileSync("../assets/library.json", "utf8") === libraryText;
    expect(isCurrent, "run npm run generate:library").toBe(true);
  });
});

describe("buildLibrary", () => {
  test("refuses a library over 800 KB", () => {
    const largeItem = { ...catalog[0], name: "x".repeat(800_000) };
    expect(() => buildLibrary([largeItem])).toThrow("the limit is 800000");
  });

  test("refuses a catalog entry without its SVG file", () => {
    expect(() => buildLibrary([{ ...catalog[0], slug: "missing" }])).toThrow("own:missing");
  });
});
