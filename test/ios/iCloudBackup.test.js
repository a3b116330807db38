import { launchOnPhone, phone, restartOnPhone } from "../integration/support/phone";
import { advanceTime, recordToday } from "../support/appDriver";
import { pressAndWait, toggleBackup } from "../support/backupDriver";
import { createBackupText, createEntries } from "../support/backupFixtures";

const FILE_NAME = "Pencilday backup.json";
const OLD_PHONE_TEXT = createBackupText({ entries: createEntries("2025-05-05", 3) });
const MINUTE_MS = 60 * 1000;

describe("on a new iPhone that turns backup on before iCloud has listed the old backup", () => {
  beforeEach(async () => {
    phone.iCloud.files.set(FILE_NAME, {
      text: OLD_PHONE_TEXT,
      mtimeMs: 0,
      isDownloaded: false,
      isUnlisted: true
    });
    await launchOnPhone({
      url: "/settings/data",
      diary: { entries: createEntries("2026-10-21", 1) }
    });
    await toggleBackup();
  });

  test("the old backup is not replaced", () => {
    expect(phone.iCloud.files.size).toBe(2);
    expect(phone.iCloud.files.get(FILE_NAME).text).toBe(OLD_PHONE_TEXT);
  });

  test("once it is listed, Keep both leaves one file with every day", async () => {
    phone.iCloud.files.get(FILE_NAME).isUnlisted = false;
    await restartOnPhone({ time: "2026-10-23T20:00" });
    await recordToday("Second day");
    await advanceTime(MINUTE_MS);

    await pressAndWait("Combine");
    await pressAndWait("Keep both");
    await advanceTime(MINUTE_MS);

    const dayCounts = [...phone.iCloud.files.values()].map(
      ({ text }) => JSON.parse(text).entries.length
    );
    expect(dayCounts).toEqual([5]);
  });
});
