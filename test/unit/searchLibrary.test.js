import libraryItems from "../../assets/library.json";
import { getDrawingName, listDrawingTerms } from "../../utils/search/drawingTerms";
import {
  findExactMatches,
  searchLibrary,
  searchOwnSketches
} from "../../utils/search/searchLibrary";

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

describe("library search in another language", () => {
  it.each([
    ["es", "perr", "dog"],
    ["fr", "gateau", "cake"],
    ["de", "HUND", "dog"],
    ["ja", "けーき", "cake"],
    ["ja", "ｹｰｷ", "cake"],
    ["ko", "강ㅇ", "dog"],
    ["zh", "糕", "cake"]
  ])("finds in %s, for %s, %s", (language, query, expectedSlug) => {
    expect(searchLibrary(query, libraryItems, language).map(({ slug }) => slug)).toContain(
      expectedSlug
    );
  });

  it("does not match the English sense of a word", () => {
    const slugs = findExactMatches("pain", libraryItems, "fr").map(({ slug }) => slug);
    expect(slugs).toContain("bread");
    expect(slugs).not.toContain("bandage");
  });
});

test("searchOwnSketches matches the start of any word of a label", () => {
  const sketches = [{ label: "" }, { label: "Grey heron" }, { label: "Biscuit" }];
  expect(searchOwnSketches("her", sketches)).toEqual([{ label: "Grey heron" }]);
});

test("getDrawingName returns the name in the given language", () => {
  expect(getDrawingName("dog", "de")).toBe("Hund");
});

test("listDrawingTerms includes the tags", () => {
  expect(listDrawingTerms("dog", "en")).toContain("puppy");
});
