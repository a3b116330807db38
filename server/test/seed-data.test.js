import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { describe, expect, test } from "vitest";
import { buildSeedData } from "../seed/build-seed-data.js";
import { DATASET_DEFINITIONS } from "../seed/datasets.js";
import { listInputFiles } from "../seed/fingerprint.js";
import { createTemporaryDirectory } from "./support/seed-directory.js";

const RELATIVE_IMPORT_PATTERN = /(?:from |import\()"(\.[^"]+)"/g;

describe("buildSeedData", () => {
  /** Builds two datasets that have one input file each. */
  async function buildTwoDatasets() {
    const directory = createTemporaryDirectory();
    const definitions = ["drawings", "lexicon"].map((name) => {
      const inputPath = path.join(directory, `${name}.tsv`);
      writeFileSync(inputPath, "original");
      return { name, inputs: [{ path: inputPath }], packageNames: [], buildRows: () => ({}) };
    });
    await buildSeedData(definitions, directory);
    return { definitions, directory };
  }

  test("skips datasets whose inputs are unchanged", async () => {
    const { definitions, directory } = await buildTwoDatasets();
    expect(await buildSeedData(definitions, directory)).toEqual([]);
  });

  test("rebuilds only the dataset whose input changed", async () => {
    const { definitions, directory } = await buildTwoDatasets();
    writeFileSync(path.join(directory, "lexicon.tsv"), "changed");
    expect(await buildSeedData(definitions, directory)).toEqual(["lexicon"]);
  });
});

function listImportedFiles(filePath) {
  return [...readFileSync(filePath, "utf8").matchAll(RELATIVE_IMPORT_PATTERN)].map(
    ([, specifier]) => path.resolve(path.dirname(filePath), specifier)
  );
}

test.each(DATASET_DEFINITIONS)("the inputs of $name include every imported file", ({ inputs }) => {
  const modulePaths = inputs.flatMap(listInputFiles).filter((name) => name.endsWith(".js"));
  const importedPaths = modulePaths.flatMap(listImportedFiles);
  expect(importedPaths.filter((filePath) => !modulePaths.includes(filePath))).toEqual([]);
});
