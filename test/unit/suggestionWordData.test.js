import { readFileSync } from "node:fs";
import { join } from "node:path";
import { LANGUAGES } from "../../constants/languages";
import { evaluateRow } from "../../scripts/suggestions/evaluateRow";
import { listDataErrors, listUntranslatedSlugs } from "../../scripts/suggestions/validateWordData";

describe.each(LANGUAGES)("the word data of %s", (language) => {
  it("is valid", () => {
    expect(listDataErrors(language)).toEqual([]);
  });

  it("satisfies every rule in care.tsv", () => {
    const failures = readFileSync(
      join(__dirname, "../fixtures/suggestions", language, "care.tsv"),
      "utf8"
    )
      .trim()
      .split("\n")
      .map((row) => evaluateRow(row, language))
      .filter(({ failedRules }) => failedRules.length > 0)
      .map(({ text, failedRules, slugs }) => ({ text, failedRules, slugs }));
    expect(failures).toEqual([]);
  });
});

test.each(LANGUAGES)("the vocabulary of %s has every drawing of the library", (language) => {
  expect(listUntranslatedSlugs(language)).toEqual([]);
});
