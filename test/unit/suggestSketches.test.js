import * as fc from "fast-check";
import libraryItems from "../../assets/library.json";
import { suggestSketches } from "../../utils/suggestion/suggestSketches";

const suggestSlugs = (text) => suggestSketches(text, libraryItems).map(({ slug }) => slug);

function testFirstSuggestion(cases) {
  it.each(cases)("%j suggests %s first", (text, expectedSlug) => {
    expect(suggestSlugs(text)[0]).toBe(expectedSlug);
  });
}

describe("suggestSketches", () => {
  describe("inflections", () => {
    testFirstSuggestion([
      ["Ran before breakfast", "running"],
      ["Baked all afternoon", "cake"],
      ["Two puppies!", "dog"],
      ["We swam", "swimming"],
      ["Mopped", "broom"],
      ["Grandma’s", "grandparents"]
    ]);

    it("does not read a long vowel as a short one", () => {
      expect(suggestSlugs("Stared at it.")).not.toContain("stars");
    });

    it("does not read I'll as ill", () => {
      expect(suggestSlugs("I'll manage")).not.toContain("ill");
    });
  });

  describe("phrases", () => {
    testFirstSuggestion([
      ["Ice cream", "ice-cream"],
      ["Worked out", "gym"],
      ["Walked our dog", "dog"],
      ["Over the moon", "excited"]
    ]);

    it("does not match a phrase across punctuation", () => {
      expect(suggestSlugs("Work. Out later.")).not.toContain("gym");
    });
  });

  describe("words with several senses", () => {
    it.each([
      ["Ran into Sam", "running"],
      ["Booked it", "book"],
      ["Had to park the car", "park"],
      ["A couple of errands", "couple"],
      ["Caught a cold", "cold"],
      ["Played outside", "theatre"]
    ])("%j does not suggest %s", (text, unexpectedSlug) => {
      expect(suggestSlugs(text)).not.toContain(unexpectedSlug);
    });
  });

  describe("emoji and emoticons", () => {
    testFirstSuggestion([
      ["🍕", "pizza"],
      ["❤️", "heart"],
      ["🏃🏽‍♀️", "running"],
      ["today😭", "crying"],
      ["oh :(", "sad"]
    ]);
  });

  describe("negation", () => {
    it.each(["not happy", "Wasn’t very happy", "didnt enjoy it"])(
      "%j does not suggest a smile",
      (text) => {
        expect(suggestSlugs(text)).not.toContain("smile");
      }
    );

    testFirstSuggestion([
      ["not happy", "sad"],
      ["Not nervous", "calm"],
      ["Couldn't sleep", "tired"],
      ["Can't wait", "excited"],
      ["Couldn't stop laughing", "laugh"],
      ["Never been so happy", "smile"],
      ["Not rich, but happy", "smile"],
      ["Didn't go to the gym", "gym"]
    ]);
  });

  describe("specific before generic", () => {
    testFirstSuggestion([
      ["Had a great time at the beach", "beach"],
      ["So happy with my new guitar", "guitar"],
      ["Dinner with friends, sushi", "sushi"]
    ]);
  });

  describe("misspellings", () => {
    testFirstSuggestion([
      ["so sleeeepy", "tired"],
      ["sadd", "sad"],
      ["Made pnacakes.", "pancakes"],
      ["Went shoping.", "shopping-bag"],
      ["Our aniversary.", "couple"]
    ]);
  });

  describe("the last word", () => {
    it("is completed while it is being typed", () => {
      expect(suggestSlugs("Went to the bea")).toContain("beach");
    });

    it("is not completed after a space", () => {
      expect(suggestSlugs("Went to the bea ")).toEqual([]);
    });

    it("is not completed when it is a frequent word", () => {
      expect(suggestSlugs("Went to the")).toEqual([]);
    });
  });

  it.each(["", "   ", "qzxv", "오늘은", "constructor __proto__"])(
    "returns nothing for %j",
    (text) => {
      expect(suggestSlugs(text)).toEqual([]);
    }
  );

  it("suggests every drawing first for its own name", () => {
    const outrankedItems = libraryItems.filter(({ name, slug }) => suggestSlugs(name)[0] !== slug);
    expect(outrankedItems.map(({ name }) => name)).toEqual([]);
  });

  it("suggests a drawing without cues by its tags", () => {
    const kite = { slug: "kite", name: "kite", tags: ["glider"] };
    expect(suggestSketches("Flew gliders", [kite])).toEqual([kite]);
  });

  it("omits the opposite of a negated cue when libraryItems lacks it", () => {
    const smileOnly = libraryItems.filter(({ slug }) => slug === "smile");
    expect(suggestSketches("not happy", smileOnly)).toEqual([]);
  });

  it("returns distinct library items for any text", () => {
    const word = fc.oneof(
      fc.constantFrom("not", "the", ...libraryItems.flatMap(({ tags }) => tags)),
      fc.string({ unit: "binary" })
    );
    fc.assert(
      fc.property(fc.array(word), (words) => {
        const items = suggestSketches(words.join(" "), libraryItems);
        expect(new Set(items.filter((item) => libraryItems.includes(item))).size).toBe(
          items.length
        );
      }),
      { seed: 1 }
    );
  });
});
