import { findSketchableWord } from "../../utils/suggestion/findSketchableWord";
import { suggestSketchIds } from "../../utils/suggestion/suggestSketchIds";

const createSketch = (label, source = "drawn") => ({ id: `own:${label}`, label, source });

describe("a named own sketch", () => {
  const suggestWithSketch = (text, sketch, language = "en") =>
    suggestSketchIds(text, { language, ownSketches: [createSketch(""), sketch] });

  it.each([
    ["en", "Biscuit zoomies in the park", "Biscuit"],
    ["en", "biscuit’s birthday", "Biscuit"],
    ["en", "Tea with Aunt May", "Aunt May"],
    ["en", "Tea with Zoe", "Zoë"],
    ["de", "Brunos Geburtstag", "Bruno"],
    ["ko", "콩이랑 산책했다", "콩이"],
    ["ja", "今日はポチと走った", "ポチ"],
    ["zh", "带豆豆去海边", "豆豆"]
  ])("is first in %s for %s", (language, text, label) => {
    expect(suggestWithSketch(text, createSketch(label), language)[0]).toBe(`own:${label}`);
  });

  it("replaces the dictionary sense of its name", () => {
    expect(suggestWithSketch("Biscuit zoomies", createSketch("Biscuit"))).not.toContain(
      "lib:cookie"
    );
  });

  it("follows the grief drawing when its subject died", () => {
    expect(suggestWithSketch("Biscuit died", createSketch("Biscuit")).slice(0, 2)).toEqual([
      "lib:grief",
      "own:Biscuit"
    ]);
  });

  it.each([
    ["Gave up wine", "wine"],
    ["Bought rope to hang myself", "rope"],
    ["He died in a car crash", "car"],
    ["Beer for breakfast", "beer"]
  ])("is omitted from %s", (text, label) => {
    expect(suggestWithSketch(text, createSketch(label))).not.toContain(`own:${label}`);
  });

  it("is omitted from a painful line unless it is a finger drawing", () => {
    expect(suggestWithSketch("Biscuit died", createSketch("Biscuit", "word"))).not.toContain(
      "own:Biscuit"
    );
  });

  it("is kept after a parting term, although its name is a food", () => {
    expect(suggestWithSketch("goodbye biscuit", createSketch("Biscuit"))).toContain("own:Biscuit");
  });
});

describe("learning from recent entries", () => {
  function suggestAfter(recentTexts, sketchId, text, language = "en") {
    return suggestSketchIds(text, {
      language,
      recentEntries: recentTexts.map((recentText) => ({ text: recentText, sketchId }))
    });
  }

  it.each([
    ["en", ["Lunch at Zorbas", "Zorbas again"], "Rainy walk to Zorbas"],
    ["en", ["Rehearsal ran late", "Two rehearsals"], "Pizza after rehearsal"],
    ["ko", ["민수랑 만났다", "민수가 왔다"], "민수와 커피"],
    ["ja", ["佐藤さんと会った", "佐藤さんが来た"], "佐藤さんとコーヒー"]
  ])("in %s, suggests first the drawing of %j", (language, recentTexts, text) => {
    expect(suggestAfter(recentTexts, "lib:guitar", text, language)[0]).toBe("lib:guitar");
  });

  it("needs two days", () => {
    expect(suggestAfter(["Zorbas, Zorbas"], "lib:guitar", "Zorbas")).toEqual([]);
  });

  it("ignores function words", () => {
    expect(
      suggestAfter(["Went with them", "Went with them"], "lib:guitar", "Went with them")
    ).toEqual([]);
  });

  it("ignores a word that goes with many drawings", () => {
    const recentEntries = ["guitar", "guitar", "cat", "bus", "tea"].map((slug) => ({
      text: "Zorbas",
      sketchId: `lib:${slug}`
    }));
    expect(suggestSketchIds("Zorbas", { language: "en", recentEntries })).toEqual([]);
  });

  it("does not add a festive drawing to a painful line", () => {
    expect(suggestAfter(["Pub with Dad", "Saw Dad"], "lib:beer", "Dad passed")).not.toContain(
      "lib:beer"
    );
  });

  it("does not add a gravestone to an ordinary line", () => {
    expect(suggestAfter(["Dad", "Dad"], "lib:grief", "Dad's recipe")).not.toContain("lib:grief");
  });

  it("omits an own sketch that is not in ownSketches", () => {
    expect(suggestAfter(["Zorbas", "Zorbas"], "deleted-id", "Zorbas")).toEqual([]);
  });
});

describe("findSketchableWord", () => {
  it.each([
    ["en", "Saw two herons", "heron"],
    ["de", "Zwei Giraffen", "Giraffe"],
    ["ko", "기린을 봤다", "기린"],
    ["zh", "看到了长颈鹿", "长颈鹿"]
  ])("in %s, finds in %s the word %s", (language, text, word) => {
    expect(findSketchableWord(text, { language })).toEqual({ word, language });
  });

  it("returns the language of the line", () => {
    expect(findSketchableWord("Hoy vi una jirafa", { language: "en" })).toEqual({
      word: "jirafa",
      language: "es"
    });
  });

  it.each(["", "Saw a dog", "Saw a heron after the funeral"])("returns null for %j", (text) => {
    expect(findSketchableWord(text, { language: "en" })).toBeNull();
  });

  it("returns null for the name of an own sketch", () => {
    const ownSketches = [createSketch("heron", "generated")];
    expect(findSketchableWord("A heron", { language: "en", ownSketches })).toBeNull();
  });
});
