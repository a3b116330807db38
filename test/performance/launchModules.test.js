import path from "node:path";
import { screen } from "@testing-library/react-native";
import { launchApp } from "../support/appDriver";
import { createEntry } from "../support/diaryFixtures";

const ROOT_DIRECTORY = path.join(__dirname, "../..");

let modulePaths;

const listModules = (pattern) => modulePaths.filter((name) => pattern.test(name)).sort();

// A development build evaluates every route file, so a release evaluates no more than this.
beforeAll(async () => {
  await launchApp({
    diary: { entries: [createEntry("2026-10-05")], settings: { language: "es" } }
  });
  expect(screen.getByTestId("day-2026-10-05")).toHaveAccessibleName(/nube/);
  modulePaths = Object.keys(require.cache).map((file) => path.relative(ROOT_DIRECTORY, file));
});

test.each([
  ["the import formats", /^utils\/import\/(formats|prepareImport)/],
  ["the book", /^utils\/book\//],
  ["region finding", /^utils\/editor\/regions|clipper2/]
])("launch does not evaluate %s", (_name, pattern) => {
  expect(listModules(pattern)).toEqual([]);
});

test("launch loads no vocabulary, and no messages but the phone's and the chosen language's", () => {
  expect(listModules(/^locales\/\w+\//)).toEqual([
    "locales/en/messages.json",
    "locales/es/drawingNames.json",
    "locales/es/messages.json"
  ]);
});
