import {
  HOUR_MS,
  openSeededStorage,
  openStorage,
  saveDay
} from "../storage/support/storageHarness";
import {
  CONTENTS,
  listCloudDates,
  openBackedUpStorage,
  runBackup
} from "./support/backupScenarios";

const MINUTE_MS = 60 * 1000;

async function changeAfterAutomaticBackup() {
  const storage = await openSeededStorage(CONTENTS);
  await storage.backupManager.backUpIfDue();
  await saveDay(storage.diary, "2026-03-01");
  return storage;
}

test("no backup is needed while backup is off", async () => {
  const { backupManager } = await openSeededStorage({ entries: CONTENTS.entries });
  expect(backupManager.getDelay()).toBeNull();
});

test("no backup is needed without a change", async () => {
  expect((await openBackedUpStorage()).backupManager.getDelay()).toBeNull();
});

test("an automatic backup starts the hourly limit, which outlasts a restart", async () => {
  const storage = await changeAfterAutomaticBackup();
  storage.clock.advance(45 * MINUTE_MS);
  expect((await openStorage(storage)).backupManager.getDelay()).toBe(15 * MINUTE_MS);
});

test("a backup that the user asked for does not start the hourly limit", async () => {
  const storage = await openSeededStorage(CONTENTS);
  await runBackup(storage);
  await saveDay(storage.diary, "2026-03-01");
  expect(storage.backupManager.getDelay()).toBe(0);
});

test("a clock that was set back does not postpone the backup", async () => {
  const { backupManager, clock } = await changeAfterAutomaticBackup();
  clock.advance(-100 * HOUR_MS);
  expect(backupManager.getDelay()).toBe(0);
});

test("a delete is backed up after a restart", async () => {
  const storage = await openBackedUpStorage();
  await storage.diary.deleteEntry("2026-02-01");
  await (await openStorage(storage)).backupManager.backUpIfDue();
  expect(listCloudDates(storage)).toEqual(["2026-01-01"]);
});

test.each([
  { reminderTime: "07:30" },
  { reminderOn: true },
  { sketchStyle: "graphite" },
  { language: "ja" }
])("a change of only %j is backed up", async (settings) => {
  const { diary, backupManager, backupStore } = await openBackedUpStorage();
  await diary.updateSettings(settings);
  await backupManager.backUpIfDue();
  expect(JSON.parse(backupStore.text).settings).toMatchObject(settings);
});

test("turning the lock on needs no backup", async () => {
  const { diary, backupManager } = await openBackedUpStorage();
  await diary.updateSettings({ lockOn: true });
  expect(backupManager.getDelay()).toBeNull();
});

describe.each([
  ["the cloud", ({ backupStore }) => (backupStore.failure = "error")],
  ["the export", ({ keyValueStore }) => keyValueStore.failSteps("read")]
])("when %s fails", (_name, injectFailure) => {
  async function openFailingStorage() {
    const storage = await openSeededStorage(CONTENTS);
    injectFailure(storage);
    return storage;
  }

  test("the delay before a retry doubles, up to six hours", async () => {
    const { backupManager, clock } = await openFailingStorage();
    const delays = [];
    while (delays.length < 9) {
      await backupManager.backUpIfDue();
      delays.push(backupManager.getDelay() / MINUTE_MS);
      clock.advance(backupManager.getDelay());
    }
    expect(delays).toEqual([5, 10, 20, 40, 80, 160, 320, 360, 360]);
  });

  test("a launch retries at once", async () => {
    const storage = await openFailingStorage();
    await storage.backupManager.backUpIfDue();
    storage.keyValueStore.recover();
    expect((await openStorage(storage)).backupManager.getDelay()).toBe(0);
  });
});
