import { expect, test } from "vitest";
import { useLexicon } from "./support/use-lexicon.js";

const { resolveWord } = await useLexicon();

const getMatchType = async (word, language) => (await resolveWord(word, language))?.matchType;

test.each([
  ...["porn", "PORN!", "pórn", "ｐｏｒｎ", "orgasms", "watched porn", "blow-job", "retard"],
  ...["blue tit porn", "suck my dick", "had sex"]
])("rejects %s", async (word) => {
  expect(await getMatchType(word)).toBe("rejected");
});

test.each([
  ...["cocktail", "therapist", "Scunthorpe", "Essex", "analysis", "spices", "shiitake", "cumin"],
  ...["funeral", "cancer", "breastfeeding", "gay", "lesbian", "miscarriage", "shit day"],
  ...["blue tits", "Maine Coon", "Moby-Dick", "summa cum laude", "big black dog", "jelly donut"],
  ...["love you xxx", "uncle dick", "sexual assault", "willow tit", "rio negro", "fucking tired"],
  ...["sex education", "porn addiction", "raped"]
])("passes %s", async (word) => {
  expect(await getMatchType(word)).not.toBe("rejected");
});

test.each([
  ["es", "follar"],
  ["de", "porn"],
  ["ja", "セックスした"]
])("rejects in %s: %s", async (language, word) => {
  expect(await getMatchType(word, language)).toBe("rejected");
});

test.each([
  ["fr", "en retard"],
  ["es", "gato negro"],
  ["ja", "ユニセックス"]
])("passes in %s: %s", async (language, word) => {
  expect(await getMatchType(word, language)).not.toBe("rejected");
});
