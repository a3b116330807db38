import { undoBulkChange } from "../../storage/backup/bulkChanges";
import { queryMonth } from "../../storage/diary/queries";
import { getBackupNotice } from "../../utils/backup/backupNotice";
import {
  findKey,
  listDates,
  openSeededStorage,
  openStorage,
  readDays,
  restartWithValue,
  saveDay
} from "../storage/support/storageHarness";
import { rejectReads, removeValues } from "../storage/support/storedValues";
import { createEntries } from "../support/backupFixtures";
import {
  CONTENTS,
  FOREIGN_TEXT,
  listCloudDates,
  mergeFile,
  openBackedUpStorage,
  restoreFile,
  runBackup
} from "./support/backupScenarios";

const YEAR_CONTENTS = { entries: createEntries("2025-01-01", 365), settings: { backupOn: true } };

const openDamagedStorage = async (keySuffix) =>
  restartWithValue(await openBackedUpStorage(), keySuffix, "{");

const overwriteCloudFile = (storage) =>
  runBackup(storage, { replacedFileId: JSON.parse(storage.backupStore.text).exportedAt });

test.each(["month:2026-01", "sketch:drawn"])(
  "a diary with a corrupt %s does not replace its cloud file",
  async (keySuffix) => {
    const storage = await openDamagedStorage(keySuffix);
    expect([await runBackup(storage), storage.backupStore.putCount]).toEqual(["damaged", 1]);
  }
);

test("damage is detected even if the month was cached while it was intact", async () => {
  const storage = await openBackedUpStorage();
  await listDates(storage.diary);
  storage.keyValueStore.values.set(findKey(storage.keyValueStore, "month:2026-01"), "{");
  expect(await runBackup(storage)).toBe("damaged");
});

test("a sketch whose read rejects is damage, not a cloud failure", async () => {
  const storage = await openBackedUpStorage();
  rejectReads(storage.keyValueStore, /sketch:drawn$/);
  expect(await runBackup(storage)).toBe("damaged");
});

test.each([
  ["an edit", (diary, date) => saveDay(diary, date, { text: "Edited", originalDate: date })],
  ["an undone delete", async (diary, date) => diary.undoChange(await diary.deleteEntry(date))]
])("%s of a day with a corrupt note leaves it in the cloud file", async (_name, changeDay) => {
  const entry = { ...CONTENTS.entries[0], note: "The whole story" };
  const storage = await openBackedUpStorage({ entries: [entry] });
  removeValues(storage.keyValueStore, /:notes:/);
  await changeDay(storage.diary, entry.date);
  await runBackup(storage);
  expect(storage.backupStore.text).toContain(entry.note);
});

test("a diary without its index and 11 months is not uploaded", async () => {
  const storage = await openBackedUpStorage(YEAR_CONTENTS);
  removeValues(storage.keyValueStore, /:index$|:month:2025-(?!12)/);
  const restartedStorage = await openStorage(storage);
  await saveDay(restartedStorage.diary, "2026-01-01");

  expect(await runBackup(await openStorage(restartedStorage))).toBe("damaged");
  expect(listCloudDates(storage)).toHaveLength(365);
});

test("the readable days are backed up when there is no cloud file to lose", async () => {
  const storage = await restartWithValue(await openSeededStorage(CONTENTS), "month:2026-01", "{");
  await runBackup(storage);
  expect(listCloudDates(storage)).toEqual(["2026-02-01"]);
});

test("the notice on Month clears once a corrupt drawing is replaced and backed up", async () => {
  const storage = await openDamagedStorage("sketch:drawn");
  await runBackup(storage);
  await saveDay(storage.diary, "2026-02-01", { originalDate: "2026-02-01" });
  await runBackup(storage);
  expect(getBackupNotice(storage.diary.getState(), storage.clock.now())).toBeNull();
});

test("an edit is backed up once the damage was accepted", async () => {
  const storage = await openDamagedStorage("month:2026-01");
  await overwriteCloudFile(storage);
  await saveDay(storage.diary, "2026-02-01", { text: "Edited" });
  expect(await runBackup(storage)).toBe("uploaded");
});

test.each([
  ["other damage", '{"schemaVer'],
  ["the same damage", "{"]
])("%s to a month that was written again stops the backup again", async (_name, value) => {
  const storage = await openDamagedStorage("month:2026-01");
  await saveDay(storage.diary, "2026-01-02");
  await overwriteCloudFile(storage);

  expect(await runBackup(await restartWithValue(storage, "month:2026-01", value))).toBe("damaged");
});

describe("merging the cloud file after March was corrupt for 60 more days", () => {
  let storage;

  beforeAll(async () => {
    storage = await restartWithValue(
      await openBackedUpStorage(YEAR_CONTENTS),
      "month:2025-03",
      "{"
    );
    for (const { date } of createEntries("2026-01-01", 60)) await saveDay(storage.diary, date);
    await mergeFile(storage);
  });

  test("gives all 425 days", async () => {
    expect(await listDates(storage.diary)).toHaveLength(425);
  });

  test("clears the notice of March", async () => {
    expect((await queryMonth(storage.diary, "2025-03")).isDamaged).toBe(false);
  });

  test("lets the backup run again", async () => {
    await runBackup(storage);
    expect(listCloudDates(storage)).toHaveLength(425);
  });
});

test("merging the cloud file repairs a corrupt drawing", async () => {
  const storage = await openDamagedStorage("sketch:drawn");
  await mergeFile(storage);
  expect((await readDays(storage.diary))[1].sketch).toEqual(CONTENTS.sketches[0]);
});

test("restoring another file over a damaged diary does not overwrite the cloud file", async () => {
  const storage = await openDamagedStorage("month:2026-01");
  await restoreFile(storage, FOREIGN_TEXT);
  expect(await runBackup(storage)).toBe("conflict");
});

test("undoing a repair does not overwrite the cloud file", async () => {
  const storage = await openDamagedStorage("month:2026-01");
  await mergeFile(storage);
  await undoBulkChange(storage);
  await runBackup(storage);
  expect(listCloudDates(storage)).toEqual(["2026-01-01", "2026-02-01"]);
});

test("Month says that backup is off after the settings were corrupt", async () => {
  const storage = await openBackedUpStorage(YEAR_CONTENTS);
  await storage.diary.updateState(() => ({ deviceState: { isBackupInvitationDismissed: true } }));
  const { diary, clock } = await restartWithValue(storage, ":settings", "{");
  expect(getBackupNotice(diary.getState(), clock.now())).toBe("invitation");
});
