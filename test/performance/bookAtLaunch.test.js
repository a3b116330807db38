import { launchApp, pressControl } from "../support/appDriver";

const mockLoadedModules = [];

function mockTrackedModule(name) {
  mockLoadedModules.push(name);
  return jest.requireActual(name);
}

// Every layout module imports paper.js.
jest.mock("../../utils/book/paper", () => mockTrackedModule("../../utils/book/paper"));
jest.mock("fonteditor-core/lib/ttf/ttfreader", () =>
  mockTrackedModule("fonteditor-core/lib/ttf/ttfreader")
);

test("the book's modules are evaluated only when its screen opens", async () => {
  await launchApp({ url: "/settings/data" });
  expect(mockLoadedModules).toEqual([]);

  await pressControl(/^Make a book/);
  expect(mockLoadedModules.sort()).toEqual([
    "../../utils/book/paper",
    "fonteditor-core/lib/ttf/ttfreader"
  ]);
});
