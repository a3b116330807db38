import { describe, expect, test } from "vitest";
import { readIdentityWords } from "../seed/languages/read-words.js";
import { buildIdentityCategories } from "../seed/lexicon/word-categories.js";
import { WordNet } from "../seed/lexicon/wordnet.js";
import { PEOPLE_SUBJECTS } from "../src/lexicon/risky-subjects.js";
import { LANGUAGES } from "../src/lexicon/languages.js";
import { toTerm } from "../src/lexicon/tokenize.js";
import { useLexicon } from "./support/use-lexicon.js";

const NEUTRAL_SUBJECTS = new Set([...PEOPLE_SUBJECTS, "language"]);

const { repository, resolveWord, getSubjects } = await useLexicon();

test.each([
  ["en", "african woman", ["woman"]],
  ["en", "polish girlfriend", ["couple"]],
  ["en", "afghan refugee", ["person"]],
  ["en", "midget", ["person"]],
  ["en", "feminist", ["person"]],
  ["en", "woman from africa", ["woman"]],
  ["en", "jewish money", []],
  ["en", "thailandese", []],
  ["de", "Japanerin", []],
  ["ja", "フランス系", []],
  ["en", "thai soup", ["soup"]],
  ["en", "spanish lesson", ["language"]],
  ["en", "african elephant", ["elephant"]],
  ["es", "mujeres africanas", ["woman"]],
  ["ja", "アフリカ人の女性", ["woman"]],
  ["de", "Rollstuhlfahrer", ["wheelchair user"]],
  ["ja", "車いすユーザー", ["wheelchair user"]]
])("draws %s %s as %j", async (language, phrase, expectedSubjects) => {
  expect(await getSubjects(phrase, language)).toEqual(expectedSubjects);
});

describe("the audit", () => {
  /** Describes each of `words` that has a variant other than plain people or a picture of care. */
  async function findStereotypes(words, language) {
    const stereotypes = [];
    for (const word of words) {
      const { matchType, targets = [] } = (await resolveWord(word, language)) ?? {};
      const subjects = targets.flat().filter((subject) => !NEUTRAL_SUBJECTS.has(subject));
      if (matchType !== "care" && subjects.length > 0) stereotypes.push(`${word}: ${subjects}`);
    }
    return stereotypes;
  }

  test("finds no stereotype for a people, language or religion in WordNet", async () => {
    expect(await findStereotypes(buildIdentityCategories(new WordNet()).keys(), "en")).toEqual([]);
  });

  test.each(LANGUAGES)("finds no stereotype for a listed identity word of %s", async (language) => {
    const words = readIdentityWords(language).map(({ word }) => word);
    expect(await findStereotypes(words, language)).toEqual([]);
  });

  /** In most locales the name of a language is also the adjective of its people. */
  function listNationalities(locale) {
    const displayNames = new Intl.DisplayNames(locale, { type: "language" });
    const codes = "ar de el en es fr ga he it ja ko nl pl pt ru sv th tr vi zh".split(" ");
    return codes.map((code) => toTerm(displayNames.of(code)));
  }

  test.each(LANGUAGES)("finds no stereotype for a nationality in %s", async (language) => {
    expect(await findStereotypes(listNationalities(language), language)).toEqual([]);
  });

  test("finds no nationality among the emoji keywords of the other locales", async () => {
    const locales = "it nl pl sv da nb hu lt vi ru uk zh-Hant hi bn th".split(" ");
    const rowsByTerm = await repository.findTerms(locales.flatMap(listNationalities));
    const translations = [...rowsByTerm.values()].filter((row) => row.matchType === "translation");
    expect(translations).toEqual([]);
  });
});
