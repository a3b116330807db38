import { deleteAllData } from "../../storage/backup/deleteAll";
import { getBackupNotice } from "../../utils/backup/backupNotice";
import { createFaultyStore, waitForOutcome } from "../storage/support/faultInjection";
import {
  exportText,
  openSeededStorage,
  openStorage,
  saveDay
} from "../storage/support/storageHarness";
import { createBackupText, createEntries } from "../support/backupFixtures";
import { SAVED_AT, createEntry } from "../support/diaryFixtures";
import { createFakeBackupStore } from "../support/fakeBackupStore";
import { createFakeKeyValueStore } from "../support/fakeKeyValueStore";
import {
  CONTENTS,
  FOREIGN_TEXT,
  listCloudDates,
  mergeFile,
  openBackedUpStorage,
  restoreFile,
  runBackup
} from "./support/backupScenarios";

const [FIRST_ENTRY] = CONTENTS.entries;
const DIFFERING_TEXT = createBackupText({ entries: [createEntry(FIRST_ENTRY.date, "Other")] });

const openWithCloudFile = (text) =>
  openSeededStorage(CONTENTS, { backupStore: createFakeBackupStore(text) });

test.each([
  ["a day that the phone lacks", FOREIGN_TEXT, "conflict"],
  ["another version of a day", DIFFERING_TEXT, "conflict"],
  ["an unreadable entry", createBackupText({ entries: [{ text: "No date" }] }), "conflict"],
  ["half of another diary's backup", FOREIGN_TEXT.slice(0, 250), "unreadable_file"],
  ["something else", "Shopping list", "unreadable_file"],
  ["a newer version", '{"schemaVersion":3,"app":"Pencilday"}', "newer_version"]
])("a cloud file with %s is not overwritten", async (_name, text, expectedStatus) => {
  const storage = await openWithCloudFile(text);
  expect([await runBackup(storage), storage.backupStore.text]).toEqual([expectedStatus, text]);
});

test.each([
  ["the same days", createBackupText(CONTENTS)],
  ["some of the phone's days", createBackupText({ entries: [FIRST_ENTRY] })],
  ["no days", createBackupText()],
  ["no bytes", ""],
  ["the first bytes of a backup", FOREIGN_TEXT.slice(0, 30)]
])("a cloud file with %s is no conflict", async (_name, text) => {
  expect(await runBackup(await openWithCloudFile(text))).toBe("uploaded");
});

test("the file that the user agreed to lose is overwritten", async () => {
  const storage = await openWithCloudFile(FOREIGN_TEXT);
  await runBackup(storage, { replacedFileId: SAVED_AT });
  expect(listCloudDates(storage)).toEqual(["2026-01-01", "2026-02-01"]);
});

test("that agreement does not cover a file written since", async () => {
  const storage = await openWithCloudFile(FOREIGN_TEXT);
  expect(await runBackup(storage, { replacedFileId: "2025-01-01T00:00:00.000Z" })).toBe("conflict");
});

test.each([
  ["as the app wrote it", DIFFERING_TEXT],
  [
    "with exportedAt at its end",
    JSON.stringify({ padding: " ".repeat(600), ...JSON.parse(DIFFERING_TEXT) })
  ]
])(
  "a merged cloud file, %s, is overwritten even if its day was not chosen",
  async (_name, text) => {
    const storage = await openWithCloudFile(text);
    await mergeFile(storage, undefined, { getSide: () => "local" });
    expect(await runBackup(storage)).toBe("uploaded");
  }
);

test("a day saved after Delete all does not replace the file", async () => {
  const storage = await openBackedUpStorage();
  await deleteAllData(storage);
  await saveDay(storage.diary, "2026-03-01");
  expect(await runBackup(storage)).toBe("conflict");
});

test.each([
  ["a new day", (diary) => saveDay(diary, "2026-03-01")],
  ["an edit", (diary) => saveDay(diary, "2026-01-01", { text: "Edited" })],
  ["a delete", (diary) => diary.deleteEntry("2026-01-01")]
])("after restoring an exported copy, %s is backed up", async (_name, changeDiary) => {
  const storage = await openBackedUpStorage();
  await restoreFile(storage, await exportText(storage.diary));
  await changeDiary(storage.diary);
  expect(await runBackup(storage)).toBe("uploaded");
});

test("a day that a second phone backed up is a conflict for the first", async () => {
  const firstPhone = await openBackedUpStorage();
  const { backupStore, clock } = firstPhone;
  const secondPhone = await openStorage({ backupStore, clock });
  await restoreFile(secondPhone);
  await saveDay(secondPhone.diary, "2026-03-01");
  await runBackup(secondPhone);

  expect(await runBackup(firstPhone)).toBe("conflict");
});

test("this diary's partly written file is overwritten by the retry", async () => {
  const storage = await openBackedUpStorage();
  jest.spyOn(storage.backupStore, "put").mockImplementationOnce(async (text) => {
    storage.backupStore.text = text.slice(0, 300);
    throw new Error("Injected failure during the upload");
  });
  await runBackup(storage);

  expect(await runBackup(storage)).toBe("uploaded");
});

test("an upload that wrote nothing keeps ownership of the previous file", async () => {
  const storage = await openBackedUpStorage();
  await storage.diary.deleteEntry(FIRST_ENTRY.date);
  storage.backupStore.failure = "silent";
  await runBackup(storage);
  storage.backupStore.failure = null;

  expect(await runBackup(storage)).toBe("uploaded");
});

test("a kill at any storage step of a backup keeps ownership", async () => {
  expect.hasAssertions();
  for (let stepIndex = 0; ; stepIndex += 1) {
    const backedUpStorage = await openBackedUpStorage();
    const keyValueStore = createFaultyStore(backedUpStorage.keyValueStore.values);
    const storage = await openStorage({ ...backedUpStorage, keyValueStore });
    keyValueStore.injectFault({ type: "kill", stepIndex });
    const { put } = storage.backupStore;
    // A killed process uploads nothing either.
    storage.backupStore.put = async (text) => keyValueStore.hasFaultOccurred || put(text);
    await waitForOutcome(runBackup(storage));
    storage.backupStore.put = put;
    keyValueStore.recover();
    if (!keyValueStore.hasFaultOccurred) break;

    const restartedStorage = await openStorage(storage);
    await restartedStorage.diary.deleteEntry(FIRST_ENTRY.date);
    expect(await runBackup(restartedStorage)).toBe("uploaded");
  }
});

describe("a new phone whose system backup is a day older than the cloud file, 200 days later", () => {
  let newPhone;

  beforeAll(async () => {
    const entries = createEntries("2025-01-01", 301);
    const oldPhone = await openBackedUpStorage({ ...CONTENTS, entries: entries.slice(0, 100) });
    const keyValueStore = createFakeKeyValueStore({
      values: new Map(oldPhone.keyValueStore.values)
    });
    await saveDay(oldPhone.diary, entries[100].date);
    await runBackup(oldPhone);

    const { backupStore, clock } = oldPhone;
    newPhone = await openStorage({ keyValueStore, backupStore, clock });
    await newPhone.diary.putDays({ entries: entries.slice(101), sketches: [] });
    await newPhone.backupManager.backUpIfDue();
  });

  test("has a conflict to show on Month", () => {
    expect(getBackupNotice(newPhone.diary.getState(), newPhone.clock.now())).toBe("conflict");
  });

  test("backs up 301 days after Keep both", async () => {
    await mergeFile(newPhone);
    await runBackup(newPhone);
    expect(listCloudDates(newPhone)).toHaveLength(301);
  });
});
