import { afterEach, describe, expect, test, vi } from "vitest";
import { PainLevel, PainModel } from "../src/lexicon/pain-model.js";
import { useLexicon } from "./support/use-lexicon.js";

const { getSubjects } = await useLexicon();

afterEach(() => vi.restoreAllMocks());

const mockLevel = (level) => vi.spyOn(PainModel.prototype, "getLevel").mockReturnValue(level);

describe("getLevel", () => {
  const model = new PainModel({
    levels: [
      { name: PainLevel.LIKELY, minScore: 10 },
      { name: PainLevel.POSSIBLE, minScore: 5 }
    ],
    groups: [
      { weight: 12, features: "hospic lump" },
      { weight: -12, features: "sugar" }
    ]
  });

  test.each([
    ["the highest level that the score reaches", ["lump"], PainLevel.LIKELY],
    ["a lower level for a longer text", ["lump", "on", "my", "arm"], PainLevel.POSSIBLE],
    ["none if the weights cancel", ["sugar", "lump"], PainLevel.NONE]
  ])("returns %s", (_description, features, expectedLevel) => {
    expect(model.getLevel(new Set(features))).toBe(expectedLevel);
  });
});

describe("a phrase's level", () => {
  test.each([
    [PainLevel.CERTAIN, "dog in the park", ["kindness"]],
    [PainLevel.LIKELY, "dog in the park", []],
    [PainLevel.LIKELY, "phone in the park", ["smartphone"]],
    [PainLevel.POSSIBLE, "dog in the park", ["dog", "park"]],
    [PainLevel.POSSIBLE, "wine in the park", []],
    [PainLevel.NONE, "I spilled soup on the cat", ["soup", "cat"]]
  ])("%s draws %j as %j", async (level, phrase, expectedSubjects) => {
    mockLevel(level);
    expect(await getSubjects(phrase, "en")).toEqual(expectedSubjects);
  });

  test.each([
    ["a listed term", "birthday cake", ["cake"]],
    ["an identity", "african woman", ["woman"]],
    ["mostly unknown text", "Zyxwa Qzxvson dog", []]
  ])("certain does not make a hardship of %s", async (_description, phrase, expectedSubjects) => {
    mockLevel(PainLevel.CERTAIN);
    expect(await getSubjects(phrase, "en")).toEqual(expectedSubjects);
  });

  test.each([
    ["a care pattern", "dad passed", ["memorial candle"]],
    ["a negative word", "pizza cancelled", []],
    ["a thing that sleeps", "pizza is asleep", []]
  ])("none does not overrule %s", async (_description, phrase, expectedSubjects) => {
    mockLevel(PainLevel.NONE);
    expect(await getSubjects(phrase, "en")).toEqual(expectedSubjects);
  });
});
