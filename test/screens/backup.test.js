import { screen } from "@testing-library/react-native";
import { CLOUD_TIMEOUT_MS } from "../../storage/backup/cloudFile";
import {
  advanceTime,
  changeAppState,
  killApp,
  launchApp,
  leaveAndReturn,
  pressControl,
  recordToday
} from "../support/appDriver";
import {
  HOUR_MS,
  countCloudEntries,
  getBackupSwitch,
  openBackupPage,
  toggleBackup
} from "../support/backupDriver";
import { createEntry } from "../support/diaryFixtures";
import { createTestServices } from "../support/testServices";

const entries = [createEntry("2026-10-01")];

const launchBackupPage = (options) =>
  launchApp({ diary: { entries }, url: "/settings/data", ...options });
const getSharedEntries = ({ backupFiles }) =>
  JSON.parse(backupFiles.share.mock.calls[0][0].join("")).entries;

/** Leaves the app on Month, `elapsedMs` after a successful automatic backup. */
async function launchAfterBackup(elapsedMs) {
  const services = await launchApp({ diary: { entries, settings: { backupOn: true } } });
  jest.setSystemTime(Date.now() + elapsedMs);
  return services;
}

async function launchAfterFailure(failure) {
  const services = await launchAfterBackup(2 * HOUR_MS);
  services.backupStore.failure = failure;
  await recordToday("New");
  await advanceTime(30 * 1000 + CLOUD_TIMEOUT_MS);
  services.backupStore.failure = null;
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

  test("waits until an hour after the last one", async () => {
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
    const services = await launchAfterFailure("error");
    await killApp(services);
    await launchApp({ services, time: "2026-10-22T22:16" });
    expect(countCloudEntries(services)).toBe(2);
  });

  test("is not retried at each foreground and background after a failure", async () => {
    const services = await launchAfterFailure("error");
    await leaveAndReturn(services, 1000);
    expect(countCloudEntries(services)).toBe(1);
  });

  test("is retried five minutes after a failure", async () => {
    const services = await launchAfterFailure("error");
    await advanceTime(5 * 60 * 1000);
    expect(countCloudEntries(services)).toBe(2);
  });

  test.each(["silent", "hang"])("that fails (%s) shows Not backed up since", async (failure) => {
    await launchAfterFailure(failure);
    await pressControl("Settings");
    expect(screen.getByText(/^Not backed up since 20:14 today/)).toBeOnTheScreen();
  });

  test("does not run while it is off", async () => {
    const services = await launchApp();
    await recordToday("New");
    await changeAppState(services, "background");
    expect(services.backupStore.putCount).toBe(0);
  });
});

describe("Backup and export", () => {
  test("turning backup on backs up and shows the time", async () => {
    await launchBackupPage();
    await toggleBackup();
    expect(screen.getByText("Last backup today, 20:14")).toBeOnTheScreen();
  });

  test("backup stays off if no destination is chosen", async () => {
    const { backupStore } = await launchBackupPage();
    backupStore.connection = "cancelled";
    await toggleBackup();
    expect(getBackupSwitch()).not.toBeChecked();
  });

  test("Back up now ignores the hourly limit", async () => {
    const services = await launchAfterBackup(0);
    await recordToday("New");
    await openBackupPage();
    await pressControl("Back up now");
    expect(countCloudEntries(services)).toBe(2);
  });

  test("Cancel ends a backup that never returns", async () => {
    const { backupStore } = await launchBackupPage();
    backupStore.failure = "hang";
    await pressControl("Back up now");
    await pressControl("Cancel");
    expect(screen.queryByRole("progressbar")).toBeNull();
  });

  test("without a destination the file goes to the share sheet", async () => {
    const services = await launchBackupPage();
    services.backupStore.connection = "unavailable";
    await pressControl("Back up now");
    await pressControl("Export a copy");
    expect(getSharedEntries(services)).toEqual(entries);
  });

  test("an exported copy is not counted as a backup", async () => {
    await launchBackupPage();
    await pressControl(/^Export a copy/);
    expect(screen.getByText("No backup yet")).toBeOnTheScreen();
  });

  test("a copy is exported when storage is full", async () => {
    const services = await launchBackupPage();
    services.keyValueStore.capacityBytes = 0;
    await pressControl(/^Export a copy/);
    expect(getSharedEntries(services)).toEqual(entries);
  });

  test("a local directory is named and marked as on this phone only", async () => {
    const services = createTestServices();
    const destination = { name: "Documents", isOnDevice: true };
    Object.assign(services.backupStore, { destinationType: "directory", destination });
    await launchBackupPage({ services });
    expect(screen.getByText("Documents · On this phone only")).toBeOnTheScreen();
  });
});

test("a launch removes the files that earlier exports left in the cache", async () => {
  const { backupFiles } = await launchApp();
  expect(backupFiles.clearTemporaryFiles).toHaveBeenCalledTimes(1);
});
