import { suggestSlugs } from "../../utils/suggestion/rankDrawings";

const suggestInEnglish = (text) => suggestSlugs(text, "en");

function testFirstSuggestion(cases) {
  it.each(cases)("%j suggests %s first", (text, expectedSlug) => {
    expect(suggestInEnglish(text)[0]).toBe(expectedSlug);
  });
}

describe("suggestSlugs in English", () => {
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
      expect(suggestInEnglish("Stared at it.")).not.toContain("stars");
    });

    it("does not read I'll as ill", () => {
      expect(suggestInEnglish("I'll manage")).not.toContain("ill");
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
      expect(suggestInEnglish("Work. Out later.")).not.toContain("gym");
    });
  });

  describe("words with several senses", () => {
    it.each([
      ["Ran into Sam", "running"],
      ["Booked it", "book"],
      ["diced bacon", "dice"],
      ["presenting at work", "gift"],
      ["Had to park the car", "park"],
      ["A couple of errands", "couple"],
      ["Caught a cold", "cold"],
      ["Played outside", "theatre"]
    ])("%j does not suggest %s", (text, unexpectedSlug) => {
      expect(suggestInEnglish(text)).not.toContain(unexpectedSlug);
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
        expect(suggestInEnglish(text)).not.toContain("smile");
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

  describe("people", () => {
    testFirstSuggestion([
      ["My son", "boy"],
      ["My daughter", "child"]
    ]);

    it.each([
      ["Dinner with my wife", "two-women"],
      ["Walk with my boyfriend", "two-men"]
    ])("%j has %s in the top four", (text, expectedSlug) => {
      expect(suggestInEnglish(text).slice(0, 4)).toContain(expectedSlug);
    });
  });

  describe("misspellings", () => {
    testFirstSuggestion([
      ["so sleeeepy", "tired"],
      ["sadd", "sad"],
      ["migrane all day", "headache"],
      ["So many sandwches.", "sandwich"],
      ["Made pnacakes.", "pancakes"],
      ["Went shoping.", "shopping-bag"],
      ["Our aniversary.", "couple"]
    ]);
  });

  describe("the last word", () => {
    it("is completed while it is being typed", () => {
      expect(suggestInEnglish("Went to the bea")).toContain("beach");
    });

    it("is not completed after a space", () => {
      expect(suggestInEnglish("Went to the bea ")).toEqual([]);
    });

    it("is not completed when it is a frequent word", () => {
      expect(suggestInEnglish("Went to the")).toEqual([]);
    });
  });

  it.each(["", "   ", "qzxv", "오늘은", "constructor __proto__"])(
    "returns nothing for %j",
    (text) => {
      expect(suggestInEnglish(text)).toEqual([]);
    }
  );
});
