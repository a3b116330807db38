import { describe, expect, test } from "vitest";
import { loadArt } from "../seed/art/load-art.js";
import { readCatalog } from "../seed/library/catalog.js";
import { readDataFiles } from "../seed/lexicon/read-data-files.js";
import { findBrokenReferences, findDuplicateAssociations } from "../seed/lexicon/validate-data.js";
import { isRejected } from "../src/lexicon/is-rejected.js";
import { tokenize } from "../src/lexicon/tokenize.js";
import { drawSketch } from "../src/pencil/draw-sketch.js";
import { FLOATING_SUBJECTS, SCENERY_SUBJECTS } from "../src/sketch/compose-subjects.js";
import { expectValidSvgPath } from "./support/svg-path.js";

// Broken references in the real data fail the seed, and with it the whole test run.
describe("the data files", () => {
  const data = readDataFiles();
  const subjectNames = data.subjects.map(({ name }) => name);

  test("associate each word once", () => {
    expect(findDuplicateAssociations(data)).toEqual([]);
  });

  test("give no picture to a rejected word", () => {
    const words = [
      ...subjectNames,
      ...data.associations.flatMap((association) => association.words),
      ...readCatalog().flatMap(({ tags }) => tags)
    ];
    expect(words.filter((word) => isRejected(tokenize(word)))).toEqual([]);
  });

  test("define every subject that has a layout rule", () => {
    const names = [...FLOATING_SUBJECTS, ...SCENERY_SUBJECTS];
    expect(names.filter((name) => !subjectNames.includes(name))).toEqual([]);
  });

  test("list only art that gives a valid sketch", () => {
    for (const artId of new Set(data.subjects.flatMap(({ artIds }) => artIds))) {
      expectValidSvgPath(drawSketch(loadArt(artId), artId));
    }
  });
});

test("findBrokenReferences names each fault with its location", () => {
  const data = {
    subjects: [
      { location: "a:1", name: "cat", senses: ["cat.n.99"], artIds: ["own:cat"] },
      { location: "a:2", name: "cat", senses: [], artIds: ["own:cat"] }
    ],
    associations: [{ location: "b:1", targets: [["cat", "dog"]], words: ["pets"] }],
    parents: []
  };
  expect(findBrokenReferences(data, [{ slug: "sun" }], { findSynset: () => undefined })).toEqual([
    'a:1: unknown sense "cat.n.99"',
    'b:1: unknown subject "dog"',
    "data/subjects: no subject lists own:sun",
    'a:2: "cat" is already defined at a:1'
  ]);
});
