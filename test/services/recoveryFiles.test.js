import { readText } from "../../utils/files/readableFile";
import { mockFileSystem } from "./support/mockFileSystem";
import { startProcess } from "./support/startProcess";

let fileSystem;
let recoveryFiles;

beforeEach(() => {
  startProcess("android");
  fileSystem = mockFileSystem();
  ({ recoveryFiles } = require("../../services/recoveryFiles"));
});

test("lists nothing before its directory exists", async () => {
  expect(await recoveryFiles.list()).toEqual([]);
});

test("reads back a file that took several tasks to write", async () => {
  const chunks = ["비".repeat(200000), " and ", "🙂"];
  await recoveryFiles.create("copy.json", chunks);
  expect((await readText(await recoveryFiles.open("copy.json"))) === chunks.join("")).toBe(true);
});

test("writes into the directory that Android's backup rules exclude", async () => {
  await recoveryFiles.create("copy.json", ["{}"]);
  const { uri } = require("expo-file-system").Paths.document;
  expect([...fileSystem.files.keys()]).toEqual([`${uri}recovery/copy.json`]);
});

test("does not list a file under its name until it is complete", async () => {
  const creation = recoveryFiles.create("copy.json", ["a".repeat(600000), "b"]);
  expect(await recoveryFiles.list()).not.toContain("copy.json");
  await creation;
});

test("leaves no file when the disk is full", async () => {
  fileSystem.isDiskFull = true;
  await expect(recoveryFiles.create("copy.json", ["{}"])).rejects.toThrow();
  expect(await recoveryFiles.list()).toEqual([]);
});

test("removes a file", async () => {
  await recoveryFiles.create("lock-off", []);
  await recoveryFiles.remove("lock-off");
  expect(await recoveryFiles.list()).toEqual([]);
});
