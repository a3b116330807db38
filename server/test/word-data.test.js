import { describe, expect, test } from "vitest";
import { readCatalog } from "../seed/library/catalog.js";
import { readDataFiles } from "../seed/lexicon/read-data-files.js";
import { findBrokenReferences, findDuplicateAssociations } from "../seed/lexicon/validate-data.js";
import { toTerm } from "../src/lexicon/tokenize.js";
import { useLexicon } from "./support/use-lexicon.js";

const { repository } = await useLexicon();

// Broken references in the real data fail the seed, and with it the whole test run.
describe("the data files", () => {
  const data = readDataFiles();
  const subjectNames = data.subjects.map(({ name }) => name);

  test("associate each word once", () => {
    expect(findDuplicateAssociations(data)).toEqual([]);
  });

  test("give no picture to a rejected word", async () => {
    const { rejectionMatcher } = await repository.getLanguage("en");
    const words = [
      ...subjectNames,
      ...data.associations.flatMap((association) => association.words),
      ...readCatalog().flatMap(({ tags }) => tags)
    ];
    expect(words.filter((word) => rejectionMatcher.findMatch(toTerm(word)).key)).toEqual([]);
  });
});

describe("findBrokenReferences", () => {
  const CAT = { location: "a:1", name: "cat", senses: [], artIds: ["own:cat"] };
  const EMPTY_WORDNET = { findSynset: () => undefined };

  function validateData({ subjects = [CAT], associations = [], catalog = [] }) {
    return findBrokenReferences({ subjects, associations, parents: [] }, catalog, EMPTY_WORDNET);
  }

  test("reports an unknown sense", () => {
    const subjects = [{ ...CAT, senses: ["cat.n.99"] }];
    expect(validateData({ subjects })).toEqual(['a:1: unknown sense "cat.n.99"']);
  });

  test("reports an unknown subject", () => {
    const associations = [{ location: "b:1", targets: [["cat", "dog"]], words: ["pets"] }];
    expect(validateData({ associations })).toEqual(['b:1: unknown subject "dog"']);
  });

  test("reports a library drawing without a subject", () => {
    expect(validateData({ catalog: [{ slug: "sun" }] })).toEqual([
      "data/subjects: no subject lists own:sun"
    ]);
  });

  test("reports a duplicate subject", () => {
    const subjects = [CAT, { ...CAT, location: "a:2" }];
    expect(validateData({ subjects })).toEqual(['a:2: "cat" is already defined at a:1']);
  });
});
