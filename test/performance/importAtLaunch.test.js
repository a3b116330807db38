import { createMemoryFile } from "../../utils/files/readableFile";
import { launchApp, pressControl } from "../support/appDriver";

const mockLoadedModules = [];

function mockTrackedModule(name) {
  mockLoadedModules.push(name);
  return jest.requireActual(name);
}

jest.mock("fflate", () => mockTrackedModule("fflate"));
jest.mock("htmlparser2", () => mockTrackedModule("htmlparser2"));
jest.mock("marked", () => mockTrackedModule("marked"));
jest.mock("papaparse", () => mockTrackedModule("papaparse"));

test("the parsers are evaluated only when a file is picked", async () => {
  const { backupFiles } = await launchApp({ url: "/import" });
  expect(mockLoadedModules).toEqual([]);

  backupFiles.pick.mockResolvedValue(createMemoryFile(""));
  await pressControl("Choose a file");
  expect(mockLoadedModules.sort()).toEqual(["fflate", "htmlparser2", "marked", "papaparse"]);
});
