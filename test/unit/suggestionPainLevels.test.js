import { findSketchableWord } from "../../utils/suggestion/findSketchableWord";
import { getPainLevel } from "../../utils/suggestion/painModel";
import { rankDrawings, suggestSlugs } from "../../utils/suggestion/rankDrawings";

jest.mock("../../utils/suggestion/painModel");

function suggestAtLevel(painLevel, text) {
  getPainLevel.mockReturnValue(painLevel);
  // analyzeLine caches the last text.
  suggestSlugs("", "en");
  return suggestSlugs(text, "en");
}

test("a certain line gets only quiet drawings", () => {
  expect(suggestAtLevel("certain", "Pizza in the park")).toEqual(["sad", "hug", "cloud", "rain"]);
});

it.each([
  ["likely", "an amusement", "Tennis in the rain", "tennis"],
  ["likely", "a person", "Grandma in the rain", "grandparents"],
  ["possible", "a parent", "Dad in the rain", "father"],
  ["possible", "a festive drawing", "Fireworks in the rain", "fireworks"],
  ["unsure", "a festive hint", "Final in the rain", "exam"]
])("the level %s withholds %s", (painLevel, _kind, text, slug) => {
  expect(suggestAtLevel("none", text)).toContain(slug);
  expect(suggestAtLevel(painLevel, text)).not.toContain(slug);
});

test("a likely line keeps a neutral drawing", () => {
  expect(suggestAtLevel("likely", "Tennis in the rain")).toContain("rain");
});

test("a likely line ends with gentle drawings", () => {
  expect(suggestAtLevel("likely", "Tennis in the rain").slice(-2)).toEqual(["hug", "cloud"]);
});

test("a line with an identity gets no consoling drawing", () => {
  expect(suggestAtLevel("certain", "Muslim friends in the rain")).toEqual(
    suggestAtLevel("possible", "Muslim friends in the rain")
  );
});

test("a possible line offers no word to the word service", () => {
  suggestAtLevel("possible", "A heron in the rain");
  expect(findSketchableWord("A heron in the rain", { language: "en" })).toBeNull();
});

describe("the level none", () => {
  it("excuses unexplained words", () => {
    expect(suggestAtLevel("none", "Baby qzxv wvkq")).toContain("baby");
  });

  it("does not overrule a topic", () => {
    expect(suggestAtLevel("none", "Dad passed this morning")[0]).toBe("grief");
  });

  it("does not overrule a caution term", () => {
    expect(suggestAtLevel("none", "Beer for breakfast")).not.toContain("beer");
  });
});

describe("the model is not asked about", () => {
  it("a line of one cue", () => {
    expect(suggestAtLevel("certain", "Our wedding")[0]).toBe("wedding");
  });

  it("a text that is longer than a line", () => {
    getPainLevel.mockReturnValue("certain");
    expect(rankDrawings("Pizza in the park. ".repeat(5), "en").isPainful).toBe(false);
  });
});
