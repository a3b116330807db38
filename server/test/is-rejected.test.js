import { expect, test } from "vitest";
import { isRejected } from "../src/lexicon/is-rejected.js";
import { tokenize } from "../src/lexicon/tokenize.js";

test.each([
  "porn",
  "PORN!",
  "pórn",
  "ｐｏｒｎ",
  "orgasms",
  "watched porn",
  "blow-job",
  "retard",
  "blue tit porn"
])("rejects %s", (word) => {
  expect(isRejected(tokenize(word))).toBe(true);
});

test.each([
  ...["cocktail", "therapist", "Scunthorpe", "Essex", "analysis", "spices", "shiitake", "cumin"],
  ...["funeral", "cancer", "breastfeeding", "gay", "lesbian", "miscarriage", "shit day"],
  ...["blue tits", "Maine Coon", "Moby-Dick", "summa cum laude", "big black dog", "jelly donut"]
])("passes %s", (word) => {
  expect(isRejected(tokenize(word))).toBe(false);
});
