import { finishPendingBackup } from "../../storage/backup/deleteAll";
import { openSeededStorage, saveDay } from "../storage/support/storageHarness";
import { createBackupText } from "../support/backupFixtures";
import { createEntry } from "../support/diaryFixtures";
import {
  CONTENTS,
  FOREIGN_TEXT,
  listCloudDates,
  mergeFile,
  openBackedUpStorage
} from "./support/backupScenarios";

const saveNow = ({ diary, clock }, date) =>
  saveDay(diary, date, { savedAt: clock.now().toISOString() });

async function countLostDaysOffline(storage) {
  storage.backupStore.failure = "error";
  return (await finishPendingBackup(storage)).lostDayCount;
}

test("a waiting backup runs within the hourly limit", async () => {
  const storage = await openSeededStorage(CONTENTS);
  await storage.backupManager.backUpIfDue();
  await saveNow(storage, "2026-03-01");
  await finishPendingBackup(storage);
  expect(listCloudDates(storage)).toContain("2026-03-01");
});

test("nothing is uploaded while backup is off", async () => {
  const storage = await openSeededStorage({ ...CONTENTS, settings: {} });
  await finishPendingBackup(storage);
  expect(storage.backupStore.putCount).toBe(0);
});

test("the days saved since the last backup are counted as lost", async () => {
  const storage = await openBackedUpStorage();
  await saveNow(storage, "2026-03-01");
  expect(await countLostDaysOffline(storage)).toBe(1);
});

test("every day is counted before the first backup", async () => {
  expect(await countLostDaysOffline(await openSeededStorage(CONTENTS))).toBe(2);
});

test("every day is counted after a merge, whose days have old timestamps", async () => {
  const storage = await openBackedUpStorage();
  await mergeFile(storage, FOREIGN_TEXT);
  expect(await countLostDaysOffline(storage)).toBe(3);
});

test("in a conflict, the days that the other phone's file lacks are counted", async () => {
  const storage = await openSeededStorage(CONTENTS);
  const entries = [CONTENTS.entries[0], createEntry("2020-05-05")];
  storage.backupStore.text = createBackupText({ entries });
  expect((await finishPendingBackup(storage)).lostDayCount).toBe(1);
});
