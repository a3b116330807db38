import { screen } from "@testing-library/react-native";
import {
  advanceTime,
  changeAppState,
  killApp,
  launchApp,
  pressControl,
  recordToday
} from "../support/appDriver";
import { createBackupText } from "../support/backupFixtures";
import { createEntry, readStoredDiary } from "../support/diaryFixtures";
import { createFakeBackupStore } from "../support/fakeBackupStore";
import { createTestServices } from "../support/testServices";

const HOUR_MS = 60 * 60 * 1000;
const entries = [createEntry("2026-10-01")];

const countCloudEntries = ({ backupStore }) => JSON.parse(backupStore.text).entries.length;
const getBackupSwitch = () => screen.getByRole("switch", { name: /^Automatic backup/ });
const toggleBackup = () => pressControl(/^Automatic backup/, "switch");
const launchSettings = (options) => launchApp({ diary: { entries }, url: "/settings", ...options });

/** Leaves the app on Month, `elapsedMs` after a successful backup. */
async function launchAfterBackup(elapsedMs) {
  const services = await launchApp({ diary: { entries, settings: { backupOn: true } } });
  jest.setSystemTime(Date.now() + elapsedMs);
  return services;
}

describe("automatic backup", () => {
  test("runs 30 s after a save", async () => {
    const services = await launchAfterBackup(2 * HOUR_MS);
    await recordToday("New");
    await advanceTime(29 * 1000);
    expect(countCloudEntries(services)).toBe(1);
    await advanceTime(1000);
    expect(countCloudEntries(services)).toBe(2);
  });

  test("waits until an hour after the last backup", async () => {
    const services = await launchAfterBackup(0);
    await recordToday("New");
    await advanceTime(HOUR_MS - 60 * 1000);
    expect(countCloudEntries(services)).toBe(1);
    await advanceTime(60 * 1000);
    expect(countCloudEntries(services)).toBe(2);
  });

  test("runs when a ten-second visit ends", async () => {
    const services = await launchAfterBackup(2 * HOUR_MS);
    await recordToday("New");
    await changeAppState(services, "background");
    expect(countCloudEntries(services)).toBe(2);
  });

  test("is retried at the next launch after a failure", async () => {
    const services = await launchAfterBackup(2 * HOUR_MS);
    services.backupStore.failure = "error";
    await recordToday("New");
    await advanceTime(30 * 1000);
    await killApp(services);

    services.backupStore.failure = null;
    await launchApp({ services, time: "2026-10-23T08:00" });
    expect(countCloudEntries(services)).toBe(2);
  });

  test("that fails without an error shows Not backed up since", async () => {
    const services = await launchAfterBackup(2 * HOUR_MS);
    services.backupStore.failure = "silent";
    await recordToday("New");
    await advanceTime(30 * 1000);
    await pressControl("Settings");
    expect(screen.getByText(/^Not backed up since today, 20:14/)).toBeOnTheScreen();
  });

  test("does not run while it is off", async () => {
    const services = await launchApp();
    await recordToday("New");
    await changeAppState(services, "background");
    expect(services.backupStore.putCount).toBe(0);
  });
});

describe("Settings", () => {
  test("turning backup on backs up and shows the time", async () => {
    await launchSettings();
    await toggleBackup();
    expect(screen.getByText("Last backup today, 20:14")).toBeOnTheScreen();
  });

  test("backup stays off if no destination is chosen", async () => {
    const { backupStore } = await launchSettings();
    backupStore.connection = "cancelled";
    await toggleBackup();
    expect(getBackupSwitch()).not.toBeChecked();
  });

  test("Back up now ignores the hourly limit", async () => {
    const services = await launchAfterBackup(0);
    await recordToday("New");
    await pressControl("Settings");
    await pressControl("Back up now");
    expect(countCloudEntries(services)).toBe(2);
  });

  test("without a destination the file goes to the share sheet, not counted as a backup", async () => {
    const { backupStore, backupFiles } = await launchSettings();
    backupStore.connection = "unavailable";
    await pressControl("Back up now");
    await pressControl("Export a copy");
    expect(JSON.parse(backupFiles.share.mock.calls[0][0]).entries).toEqual(entries);
    expect(screen.getByText("No backup yet")).toBeOnTheScreen();
  });
});

describe("turning backup on while another diary's file exists", () => {
  const foreignText = createBackupText({
    entries: [createEntry("2020-05-05", "From the old phone")]
  });

  async function enableBackup() {
    const services = createTestServices({ backupStore: createFakeBackupStore(foreignText) });
    await launchSettings({ services, diary: {} });
    await toggleBackup();
    return services;
  }

  test("leaves the file and the toggle alone if the question is declined", async () => {
    const { backupStore } = await enableBackup();
    await pressControl("Cancel");
    await advanceTime(2 * HOUR_MS);
    expect(backupStore.text).toBe(foreignText);
    expect(getBackupSwitch()).not.toBeChecked();
  });

  test("can restore the file, with backup then on", async () => {
    const { keyValueStore } = await enableBackup();
    await pressControl("Restore that backup");
    await pressControl("Replace and restore");
    expect(await readStoredDiary(keyValueStore)).toMatchObject({
      entries: [{ text: "From the old phone" }],
      settings: { backupOn: true }
    });
  });

  test("overwrites the file when told to", async () => {
    const services = await enableBackup();
    await pressControl("Overwrite it");
    expect(countCloudEntries(services)).toBe(0);
  });
});
