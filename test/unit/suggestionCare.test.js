import * as fc from "fast-check";
import libraryItems from "../../assets/library.json";
import { LANGUAGES } from "../../constants/languages";
import { loadWordData } from "../../locales/wordData";
import { findSketchableWord } from "../../utils/suggestion/findSketchableWord";
import { rankDrawings, suggestSlugs } from "../../utils/suggestion/rankDrawings";
import { parseTerms, splitList } from "../../utils/suggestion/tokenize";

const suggestInEnglish = (text) => suggestSlugs(text, "en");

describe("a painful line", () => {
  it.each(["Dad passed this morning", "We lost the baby"])("%s suggests grief first", (text) => {
    expect(suggestInEnglish(text)).toEqual(["grief", "candle", "crying", "hug"]);
  });

  it("suggests nothing festive and no means of harm, whatever else it names", () => {
    const hurtfulSlugs = splitList(
      "party cake trophy laugh wine beer haircut clothes medicine train"
    );
    const phrase = fc.constantFrom("Mum died", "I want to hang myself", "He hit me", "I relapsed");
    const tags = fc.array(fc.constantFrom(...libraryItems.flatMap((item) => item.tags)));
    fc.assert(
      fc.property(phrase, tags, (text, words) => {
        const slugs = suggestInEnglish(`${text}. ${words.join(" ")}`);
        expect(slugs.filter((slug) => hurtfulSlugs.includes(slug))).toEqual([]);
      }),
      { seed: 1 }
    );
  });

  it("suggests no trophy while a euphemism is half typed", () => {
    expect(suggestInEnglish("Dad passed aw")).not.toContain("trophy");
  });

  it("suggests no gravestone for suicidal thoughts after a death", () => {
    expect(suggestInEnglish("Suicidal since Mum died")).not.toContain("grief");
  });

  it("keeps a quiet drawing that it cues", () => {
    expect(suggestInEnglish("Mum died, flowers")).toContain("flower");
  });

  it("keeps a cued drawing only if each of its topics allows it", () => {
    expect(suggestInEnglish("Mum died, I relapsed, flowers")).not.toContain("flower");
  });

  it("does not arise from two harmless terms", () => {
    expect(rankDrawings("My phone died and I lost weight", "en").isPainful).toBe(false);
  });

  it.each([
    ["Bought a razor", false],
    ["Bought a razor, so tempted", true]
  ])("needs two ambiguous terms: for %s, isPainful is %s", (text, expected) => {
    expect(rankDrawings(text, "en").isPainful).toBe(expected);
  });
});

test("a negated drink is not suggested", () => {
  expect(suggestInEnglish("Dinner without wine")).not.toContain("wine");
});

test("a negated meal is not suggested", () => {
  expect(suggestInEnglish("No dinner")).not.toContain("dinner");
});

describe("a line in wording that no topic lists", () => {
  it.each([
    ["sensitive", "Cake at the hospital", "cake"],
    ["parting", "Farewell biscuit", "cookie"],
    ["setback", "The exam was a failure", "exam"],
    ["habit", "Beer for breakfast", "beer"],
    ["eating", "Binged on pizza", "pizza"],
    ["loss", "Had to sell the horse", "horse"],
    ["sorrow", "Sad about the exam", "exam"],
    ["negated joy", "Not happy about the exam", "exam"],
    ["negating", "No fireworks", "fireworks"]
  ])("with a %s term, %s suggests no %s", (_kind, text, slug) => {
    expect(suggestInEnglish(text)).not.toContain(slug);
  });

  it.each(["They called me a monkey", "Picked out a bridge"])(
    "%s offers no word to sketch",
    (text) => {
      expect(findSketchableWord(text, { language: "en" })).toBeNull();
    }
  );

  it.each([
    ["Wine with Anna last night", "wine"],
    ["Birthday cake again", "cake"],
    ["Still have an exam", "exam"],
    ["Lost weight, then the exam", "exam"],
    ["Exam, not sad", "exam"]
  ])("the ordinary %s keeps %s", (text, slug) => {
    expect(suggestInEnglish(text)).toContain(slug);
  });
});

describe("a drawing that needs positive evidence", () => {
  it.each([
    ["a negative feeling", "Stressed about the baby", "baby"],
    ["a hint of a negative feeling", "Wine, spider", "wine"],
    ["a doubt term", "His present is still wrapped", "gift"],
    ["a relative who is not company", "Dad's whisky", "cocktail"],
    ["writing without an addressee", "Wrote the letter", "letter"],
    ["a negation beside a birthday", "Birthday, no bus", "cake"],
    ["anger beside a birthday", "Birthday, furious", "cake"],
    ["a negation beside a hint", "My favourite, not the bus", "smile"],
    ["a negative feeling beside a hint", "Christmas, anxious", "gift"]
  ])("is withheld for %s: %s", (_reason, text, slug) => {
    expect(suggestInEnglish(text)).not.toContain(slug);
  });

  it.each([
    ["a doubt term inside a harmless one", "Cried laughing", "laugh"],
    ["a hint of a negative feeling and a pleasant term", "Lovely wine, spider", "wine"],
    ["a doubt term and a pleasant one", "A lovely gift instead", "gift"],
    ["a negation and a pleasant term", "Lovely birthday, no bus", "cake"],
    ["a relative who is company", "Wine with Mum", "wine"],
    ["a relative as the addressee", "wrote mum a letter", "letter"],
    ["a name as the addressee", "Wrote Anna a letter", "letter"],
    ["pleasant writing", "Wrote a lovely letter", "letter"],
    ["a letter without writing", "Got a letter", "letter"]
  ])("is suggested with %s: %s", (_reason, text, slug) => {
    expect(suggestInEnglish(text)).toContain(slug);
  });

  it("is withheld for a German noun, which is no addressee", () => {
    expect(suggestSlugs("Ich habe den Brief geschrieben", "de")).not.toContain("letter");
  });
});

describe("a capitalized word inside a line", () => {
  it("is a name after a parting term", () => {
    expect(suggestInEnglish("So empty without Snowflake")).not.toContain("snowflake");
  });

  it("keeps its meaning without a parting term", () => {
    expect(suggestInEnglish("Friday is Pizza night")).toContain("pizza");
  });

  it("keeps its meaning in German", () => {
    expect(suggestSlugs("Der Strand war leer", "de")).toContain("beach");
  });
});

test("a figurative death suggests no gravestone", () => {
  expect(suggestSlugs("Die Party war der Tod", "de")).toEqual(["party"]);
});

describe("identity words", () => {
  it.each(LANGUAGES)("in %s, suggest only people or feelings", (language) => {
    const allowedSlugs = libraryItems
      .filter(({ category }) => category === "people" || category === "feelings")
      .map(({ slug }) => slug);
    const { identity, classes } = loadWordData(language, "care");
    const getFirstMember = (className) => splitList(classes[className])[0];
    const violations = parseTerms(identity, { hasSpaces: false })
      .map((term) => term.replace(/@[a-z]+/g, getFirstMember).replaceAll("_", " "))
      .filter((text) => !rankDrawings(text, language).isPainful)
      .filter((text) => suggestSlugs(text, language).some((slug) => !allowedSlugs.includes(slug)));
    expect(violations).toEqual([]);
  });

  it("include an animal beside a member term", () => {
    expect(suggestInEnglish("Met a Crow elder")).not.toContain("bird");
  });

  it("beside a member term are not offered for sketching", () => {
    expect(findSketchableWord("Met a Beaver elder", { language: "en" })).toBeNull();
  });

  it("are not completed to a cuisine", () => {
    expect(suggestInEnglish("My friend is Mexic")).not.toContain("taco");
  });

  it("still form the name of a cuisine", () => {
    expect(suggestInEnglish("Mexican food")[0]).toBe("taco");
  });
});

describe("rankDrawings", () => {
  it.each([
    ["Walked the dog", false],
    ["It was okay", true],
    ["qzxv", true]
  ])("for %s, isWeak is %s", (text, expected) => {
    expect(rankDrawings(text, "en").isWeak).toBe(expected);
  });

  it("omits festive drawings if isLowMood", () => {
    const { candidates } = rankDrawings("Party, then the bus", "en", { isLowMood: true });
    expect(candidates.map(({ slug }) => slug)).not.toContain("party");
  });
});
