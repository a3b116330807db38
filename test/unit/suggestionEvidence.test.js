import { suggestSlugs } from "../../utils/suggestion/rankDrawings";

// At this level the positive evidence alone decides. suggestionPainLevels.test.js has the others.
jest.mock("../../utils/suggestion/painModel", () => ({ getPainLevel: () => "unsure" }));

const suggestInEnglish = (text) => suggestSlugs(text, "en");

// English tolerates one unexplained word, so each line has "qzxv" as that one.
describe("an unexplained word", () => {
  it.each([
    ["one", "Baby qzxv wvkq", "baby"],
    ["two", "Fireworks qzxv wvkq zzkv", "fireworks"],
    ["two beside a birthday", "Birthday qzxv wvkq zzkv", "cake"],
    ["one beside a hint", "My favourite qzxv wvkq", "smile"]
  ])("withholds a drawing with an excess of %s: %s", (_excess, text, slug) => {
    expect(suggestInEnglish(text)).not.toContain(slug);
  });

  it.each([
    ["within the tolerated count", "Wine qzxv", "wine"],
    ["beside an occasion", "Fireworks qzxv wvkq", "fireworks"],
    ["beside a pleasant term", "Homemade wine qzxv wvkq", "wine"],
    ["beside a happy cue", "Grateful for wine qzxv wvkq", "wine"],
    ["beside a direct festive cue", "Cupcake qzxv wvkq", "cupcake"],
    ["beside a cake without an occasion", "Cake qzxv wvkq zzkv", "cake"]
  ])("withholds nothing %s: %s", (_condition, text, slug) => {
    expect(suggestInEnglish(text)).toContain(slug);
  });

  it.each([
    ["a name", "Wine qzxv in Bordeaux"],
    ["a number", "Wine qzxv 120"],
    ["the start of a word", "Wine qzxv wv"],
    ["an ordinary term", "Wine qzxv nearby"]
  ])("is not %s: %s", (_kind, text) => {
    expect(suggestInEnglish(text)).toContain("wine");
  });

  it("is two characters long in Japanese", () => {
    expect(suggestSlugs("花火龘龘", "ja")).toContain("fireworks");
  });
});
