import { findExactMatches, searchLibrary } from "../../utils/search/searchLibrary";

const ITEMS = [
  { slug: "umbrella", name: "umbrella", tags: ["brolly", "wet weather", "rain"] },
  { slug: "cloud", name: "cloud", tags: ["rain", "sky"] },
  { slug: "rainbow", name: "rainbow", tags: ["hope"] },
  { slug: "rain", name: "rain", tags: ["drizzle"] },
  { slug: "train", name: "train", tags: ["railway"] },
  { slug: "wine", name: "wine", tags: ["rosé"] },
  { slug: "checklist", name: "checklist", tags: ["to-do list"] },
  { slug: "ice-cream", name: "ice cream", tags: ["gelato"] }
];

const searchSlugs = (query) => searchLibrary(query, ITEMS).map(({ slug }) => slug);
const findExactSlugs = (word) => findExactMatches(word, ITEMS).map(({ slug }) => slug);

describe("searchLibrary", () => {
  it.each(["", "   "])("returns all items for the blank query %j", (query) => {
    expect(searchLibrary(query, ITEMS)).toEqual(ITEMS);
  });

  it("ranks the exact name, then name prefixes, then tags by index", () => {
    expect(searchSlugs("rain")).toEqual(["rain", "rainbow", "cloud", "umbrella"]);
  });

  it("matches the start of any word", () => {
    expect(searchSlugs("cre")).toEqual(["ice-cream"]);
  });

  it("does not match inside a word", () => {
    expect(searchSlugs("ain")).toEqual([]);
  });

  it("requires every word of the query", () => {
    expect(searchSlugs("sky rain")).toEqual(["cloud"]);
  });

  it.each(["ROSE", "rosé", "wíne"])("ignores case and accents in %s", (query) => {
    expect(searchSlugs(query)).toEqual(["wine"]);
  });

  it("treats a hyphen as a space", () => {
    expect(searchSlugs("to do")).toEqual(["checklist"]);
  });

  it.each(["r.*n", "[a-z]+", "산책", "???"])("returns nothing for %s", (query) => {
    expect(searchSlugs(query)).toEqual([]);
  });
});

describe("findExactMatches", () => {
  it("ranks the name first, then tags by index", () => {
    expect(findExactSlugs("rain")).toEqual(["rain", "cloud", "umbrella"]);
  });

  it("ignores case, accents and surrounding spaces", () => {
    expect(findExactSlugs(" Rose ")).toEqual(["wine"]);
  });

  it.each(["umbrell", "cream", ""])("returns nothing for the partial term %j", (word) => {
    expect(findExactSlugs(word)).toEqual([]);
  });
});
