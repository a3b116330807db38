import { describe, expect, test } from "vitest";
import { findLanguageErrors } from "../seed/languages/validate-language.js";
import { LANGUAGES } from "../src/lexicon/languages.js";
import { useLexicon } from "./support/use-lexicon.js";

const { repository, resolveWord, getSubjects } = await useLexicon();

async function expectPictureOf(englishTerm, word, language) {
  const expectedSubjects = await getSubjects(englishTerm);
  expect(expectedSubjects).not.toEqual([]);
  expect(await getSubjects(word, language)).toEqual(expectedSubjects);
}

test.each(LANGUAGES)("the files of %s have no duplicate or broken reference", async (language) => {
  expect(await findLanguageErrors(language, repository)).toEqual([]);
});

describe("the choice of language", () => {
  test.each([
    ["es", "agua", "water"],
    ["es", "mamá", "mother"],
    ["es", "playa", "beach"],
    ["es", "pie", "foot"],
    ["fr", "pain", "bread"],
    ["fr", "bras", "arm"],
    ["de", "Mutter", "mother"],
    ["de", "Tee", "tea"],
    ["de", "Gift", "poison"],
    ["ja", "母", "mother"]
  ])("prefers the requested %s for %s", async (language, word, englishTerm) => {
    await expectPictureOf(englishTerm, word, language);
  });

  test.each([
    ["agua", "en", "water"],
    ["김치", "en", "kimchi"],
    ["ねこ", "en", "cat"],
    ["北京", "en", "beijing"],
    ["Hawaiʻi", "en", "hawaii"],
    ["cenoura", "de", "carrot"],
    ["seagull", "ko", "seagull"],
    ["seagull", "fr", "seagull"]
  ])("resolves %s in a request for %s", async (word, language, englishTerm) => {
    await expectPictureOf(englishTerm, word, language);
  });

  test("keeps the requested language if it knows half of a phrase", async () => {
    // Portuguese knows every word, and reads "cena" as a scene.
    await expectPictureOf("dinner", "cena de sobras", "es");
  });

  test.each(["bannana", "kittensofa"])("does not correct or split %s in Spanish", async (word) => {
    expect(await resolveWord(word, "es")).toBeUndefined();
  });

  test.each([
    ["es", "autoritarismo"],
    ["fr", "incarnation"]
  ])("does not split the unlisted %s word %s as a German compound", async (language, word) => {
    expect(await resolveWord(word, language)).toBeUndefined();
  });
});

test.each([
  ["a plural", "es", "peces", "fish"],
  ["a plural", "pt", "limões", "lemon"],
  ["a plural", "fr", "chevaux", "horse"],
  ["a plural with an umlaut", "de", "Bäumen", "tree"],
  ["a plural within a phrase", "fr", "pommes de terre", "potato"],
  ["a plural diminutive", "es", "jirafitas", "giraffe"],
  ["a diminutive", "pt", "cenourinha", "carrot"],
  ["a verb form", "es", "nadábamos", "swimming"],
  ["a participle", "de", "getanzt", "dancing"],
  ["a verb form", "ja", "泳いでいた", "swimming"],
  ["a contracted verb form", "ko", "달렸어요", "running"],
  ["an irregular adjective", "ko", "추웠다", "cold"],
  ["a particle", "ko", "고양이들이랑", "cat"],
  ["a missing accent", "pt", "limao", "lemon"],
  ["a respelled umlaut", "de", "Kaese", "cheese"],
  ["a ligature", "fr", "oeufs", "egg"],
  ["an elision", "fr", "l’eau", "water"],
  ["the other syllabary", "ja", "らーめん", "ramen"],
  ["half-width kana", "ja", "ｺｰﾋｰ", "coffee"]
])("reads %s in %s: %s", async (_description, language, word, englishTerm) => {
  await expectPictureOf(englishTerm, word, language);
});

test.each([
  ["es", "gato sobre el sofá", ["cat", "sofa"]],
  ["es", "jirafa gato", ["giraffe", "cat"]],
  ["es", "playa sin perro", ["beach"]],
  ["de", "Reiherkuchen", ["cake", "heron"]],
  ["de", "Zahnarztskatze", ["cat", "dentist"]],
  ["ja", "公園の猫", ["cat", "park"]],
  ["ja", "犬なしで公園に行った", ["park"]],
  ["ko", "공원에서 고양이를 봤다", ["cat", "park"]],
  ["ko", "공원고양이", ["cat", "park"]],
  ["zh", "今天在公园吃火锅", ["hot pot", "park"]],
  ["zh", "公园没有狗", ["park"]],
  ["zh", "公园的seagull", ["seagull", "park"]]
])("draws the %s phrase %s as %j", async (language, phrase, expectedSubjects) => {
  expect(await getSubjects(phrase, language)).toEqual(expectedSubjects);
});

test.each(["abblitzen", "vertreiben", "verbergen"])(
  "finds no noun in the unlisted German prefixed verb %s",
  async (verb) => {
    expect(await resolveWord(verb, "de")).toBeUndefined();
  }
);

test.each([
  ["ja", "草笛", "flute"],
  ["ko", "콩밭", "field"]
])("draws the unlisted %s compound %s as its head, %s", async (language, word, englishTerm) => {
  await expectPictureOf(englishTerm, word, language);
});

test("finds no one-syllable noun in an unlisted Korean word", async () => {
  expect(await resolveWord("공화당", "ko")).toBeUndefined();
});

test.each([
  ["es", "Marcos"],
  ["ja", "山田"],
  ["ja", "森さん"],
  ["ko", "김서연"],
  ["ko", "민수"],
  ["zh", "马云"]
])("finds no word in the %s name %s", async (language, name) => {
  expect(await resolveWord(name, language)).toBeUndefined();
});
