import { afterAll, describe, expect, inject, test } from "vitest";
import { SketchModule } from "../src/sketch/sketch.module.js";
import { SketchService } from "../src/sketch/sketch.service.js";
import { createTestingModule } from "./support/create-testing-module.js";

const testingModule = await createTestingModule(SketchModule, inject("databaseUrl"));
const sketchService = testingModule.get(SketchService);
afterAll(() => testingModule.close());

const sketchWord = (word, variant = 0) => sketchService.createSketch(word, variant);

async function getSubjects(word, variant) {
  return (await sketchWord(word, variant)).subjects;
}

describe("the seeded lexicon", () => {
  test.each([
    "seagull",
    "deadline",
    "grandma",
    "lisbon",
    "funeral",
    "cancer",
    "cocktail",
    "therapist"
  ])("has a picture for %s", async (word) => {
    expect(await getSubjects(word)).not.toEqual([]);
  });

  test.each([
    ["giraffes", "giraffe", "inflection"],
    ["snowglobe", "snow globe", "inflection"],
    ["knitted", "knitting", "inflection"],
    ["camelopard", "giraffe", "synonym"],
    ["whinchat", "bird", "parent"],
    ["catsofa", "cat sofa", "compound"],
    ["elephent", "elephant", "spelling"],
    ["bannana", "banana", "spelling"],
    ["umbrela", "umbrella", "spelling"],
    ["pizzzaaa", "pizza", "spelling"],
    ["🦒", "giraffe", "emoji"],
    ["👍🏽", "👍", "emoji"],
    ["jirafa", "giraffe", "translation"],
    ["schmetterling", "butterfly", "translation"],
    ["キリン", "giraffe", "translation"]
  ])("draws %s like %s by %s", async (word, equivalentWord, matchType) => {
    expect(await sketchWord(word)).toMatchObject({
      matchType,
      subjects: await getSubjects(equivalentWord)
    });
  });

  test.each(["john", "molly", "james", "smith", "priya", "marek", "siobhan", "xyzzy"])(
    "letters %s",
    async (word) => {
      expect((await sketchWord(word)).matchType).toBe("lettering");
    }
  );

  test.each(["desert", "dessert", "quiet", "quite", "whether", "dairy"])(
    "does not correct the real word %s",
    async (word) => {
      expect((await sketchWord(word)).matchType).not.toBe("spelling");
    }
  );

  test.each(["pain", "chat", "gift"])("reads %s as English", async (word) => {
    expect((await sketchWord(word)).matchType).not.toBe("translation");
  });

  test.each([
    ["an accent", "íce cream", "ice cream"],
    ["a hyphen", "ice-cream", "ice cream"],
    ["a possessive", "grandma’s ice cream", "grandma ice cream"]
  ])("ignores %s", async (_description, word, equivalentWord) => {
    expect(await getSubjects(word)).toEqual(await getSubjects(equivalentWord));
  });
});

describe("phrases", () => {
  test.each([
    ["rainy walk", ["walk", "rain"]],
    ["cat on sofa", ["cat", "sofa"]],
    ["giraffe with an ice cream", ["giraffe", "ice cream"]],
    ["great time at the beach", ["beach"]],
    ["priya's giraffe", ["giraffe"]],
    ["roll of stickers", ["sticker"]],
    ["pizza without beer", ["pizza"]],
    ["elephent and giraffe", ["elephant", "giraffe"]],
    ["🦒🍕", ["pizza", "giraffe"]]
  ])("draws %s as %j", async (phrase, expectedSubjects) => {
    expect(await getSubjects(phrase)).toEqual(expectedSubjects);
  });

  test("changes the subjects with the variant", async () => {
    expect(await getSubjects("giraffe on sofa", 1)).toEqual(["giraffe"]);
  });
});
