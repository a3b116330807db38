import * as fc from "fast-check";
import {
  createSearchIndex,
  listQueryTerms,
  listResultRows,
  splitByMatches
} from "../../utils/search/searchEntries";
import { createEntry } from "../support/diaryFixtures";

const searchIndex = createSearchIndex([
  createEntry("2026-01-05", "Rainy walk to the café", "lib:umbrella"),
  createEntry("2026-01-20", "Long walk (10 km)"),
  { ...createEntry("2026-03-01", "비 오는 날", "word"), sketchLabel: "heron" }
]);

const listRowKeys = (query) =>
  listResultRows(searchIndex, listQueryTerms(query)).map((row) => row.key);
const listMatches = (text, query) =>
  splitByMatches(text, listQueryTerms(query))
    .filter((segment) => segment.isMatch)
    .map((segment) => segment.text);

test("an empty query lists every entry, newest first, under month headings", () => {
  const expectedKeys = ["2026-03", "2026-03-01", "2026-01", "2026-01-20", "2026-01-05"];
  expect(listRowKeys("  ")).toEqual(expectedKeys);
});

test.each([
  ["needs every term, in any order", "walk rainy", "2026-01-05"],
  ["ignores case and accents", "CAFE", "2026-01-05"],
  ["finds a library sketch's name", "umbrella", "2026-01-05"],
  ["finds a word sketch's label", "heron", "2026-03-01"],
  ["finds Korean", "오는", "2026-03-01"],
  ["takes punctuation literally", "(10", "2026-01-20"]
])("search %s", (_name, query, date) => {
  expect(listRowKeys(query)).toEqual([date.slice(0, 7), date]);
});

test("a query without a match gives no heading", () => {
  expect(listRowKeys("volcano")).toEqual([]);
});

test("every occurrence is highlighted as it was written", () => {
  expect(listMatches("Café, then cafe", "cafe")).toEqual(["Café", "cafe"]);
});

test("a highlight stays aligned after a letter that folds to two", () => {
  expect(listMatches("Große Straße", "strasse")).toEqual(["Straße"]);
});

test("the segments of any text join to that text", () => {
  const property = fc.property(fc.string({ unit: "grapheme" }), fc.nat(5), (text, index) => {
    const segments = splitByMatches(text, listQueryTerms(text.slice(index, index + 2)));
    expect(segments.map((segment) => segment.text).join("")).toBe(text);
  });
  fc.assert(property, { seed: 1 });
});
