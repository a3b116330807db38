// The fixtures were written by release 2.0.0. Never regenerate them: users have such data.
import { readFileSync } from "node:fs";
import { parseBackupFile } from "../../utils/backup/backupFile";
import { getLibrarySketch, toLibraryId } from "../../utils/sketch/library";
import { createFakeKeyValueStore } from "../support/fakeKeyValueStore";
import { openStorage, readDays } from "./support/storageHarness";

const readFixture = (name) =>
  readFileSync(require.resolve(`../fixtures/version-2/${name}`), "utf8");

const { entries, sketches } = JSON.parse(readFixture("backup.json"));

async function openFixture() {
  const values = new Map(Object.entries(JSON.parse(readFixture("storage.json"))));
  return (await openStorage({ keyValueStore: createFakeKeyValueStore({ values }) })).diary;
}

test("every library drawing that a version 2 diary can refer to still exists", () => {
  const slugs = readFixture("library-slugs.txt").trim().split("\n");
  expect(slugs.filter((slug) => !getLibrarySketch(toLibraryId(slug)))).toEqual([]);
});

test("the storage snapshot has every day with its mood, note and sketch", async () => {
  const expectedDays = entries.map(({ sketchId, ...entry }) => ({
    ...entry,
    sketch: sketches.find(({ id }) => id === sketchId) ?? getLibrarySketch(sketchId)
  }));
  expect(await readDays(await openFixture())).toMatchObject(expectedDays);
});

test("the storage snapshot has its settings", async () => {
  const { settings } = (await openFixture()).getState();
  expect(settings).toMatchObject({ sketchStyle: "graphite", language: "ko" });
});

test("the storage snapshot has its draft", async () => {
  expect((await (await openFixture()).readDraft()).text).toBe("Half a line");
});

test("the backup is read whole", async () => {
  expect(await parseBackupFile(readFixture("backup.json"))).toMatchObject({ entries, sketches });
});
