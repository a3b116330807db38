import { readFileSync } from "node:fs";
import { parseBackupFile } from "../../utils/backup/backupFile";
import { exportText, openStorage } from "../storage/support/storageHarness";
import { createFakeBackupStore } from "../support/fakeBackupStore";
import { createFakeKeyValueStore } from "../support/fakeKeyValueStore";
import { restoreFile, runBackup } from "./support/backupScenarios";

const readFixture = (name) =>
  readFileSync(require.resolve(`../fixtures/version-1/${name}`), "utf8");

const TEXT = readFixture("backup.json");
const FILE = JSON.parse(TEXT);

async function restoreFixture() {
  const storage = await openStorage();
  await restoreFile(storage, TEXT);
  return (await openStorage(storage)).diary;
}

test("a version 1 backup restores every field of its entries and sketches", async () => {
  const { entries, sketches } = FILE;
  expect(JSON.parse(await exportText(await restoreFixture()))).toMatchObject({ entries, sketches });
});

test("a version 1 backup restores its reminder", async () => {
  const { settings } = (await restoreFixture()).getState();
  expect(settings).toMatchObject({ reminderOn: true, reminderTime: "20:30" });
});

test("the migration gives the new fields their defaults", async () => {
  const { entries, sketches, omissions } = await parseBackupFile(TEXT);
  expect([entries[0], sketches[0], sketches[0].strokes[0], omissions]).toMatchObject([
    { mood: null, note: null },
    { fills: [] },
    { color: "graphite" },
    []
  ]);
});

test("a key that version 1 ignored is still ignored", async () => {
  const entries = FILE.entries.map((entry) => ({ ...entry, mood: "happy", note: 7 }));
  expect(await parseBackupFile(JSON.stringify({ ...FILE, entries }))).toEqual(
    await parseBackupFile(TEXT)
  );
});

test("a malformed entry or sketch does not stop the migration", async () => {
  const file = { ...FILE, entries: [null, ...FILE.entries], sketches: [null, ...FILE.sketches] };
  expect((await parseBackupFile(JSON.stringify(file))).entries).toHaveLength(FILE.entries.length);
});

test("a version 1 diary still owns its cloud file", async () => {
  const values = new Map(Object.entries(JSON.parse(readFixture("storage.json"))));
  const keyValueStore = createFakeKeyValueStore({ values });
  const storage = await openStorage({ keyValueStore, backupStore: createFakeBackupStore(TEXT) });
  await storage.diary.deleteEntry(FILE.entries[0].date);
  expect(await runBackup(storage)).toBe("uploaded");
});
