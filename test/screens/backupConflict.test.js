import { screen } from "@testing-library/react-native";
import { advanceTime, pressControl } from "../support/appDriver";
import {
  HOUR_MS,
  countCloudEntries,
  getBackupSwitch,
  launchWithCloudFile,
  listStoredLines,
  pressAndWait,
  toggleBackup
} from "../support/backupDriver";
import { createBackupText, createEntries } from "../support/backupFixtures";

const CLOUD_TEXT = createBackupText({ entries: createEntries("2020-05-05", 3) });
const LOCAL_ENTRIES = createEntries("2026-10-01", 2);

async function enableBackup(entries, cloudText = CLOUD_TEXT) {
  const services = await launchWithCloudFile(cloudText, {
    diary: { entries },
    url: "/settings/data"
  });
  await toggleBackup();
  return services;
}

describe("turning backup on beside another diary's file", () => {
  test("leaves the file and the switch alone if the question is declined", async () => {
    const { backupStore } = await enableBackup(LOCAL_ENTRIES);
    await pressControl("Cancel");
    await advanceTime(2 * HOUR_MS);
    expect(backupStore.text).toBe(CLOUD_TEXT);
    expect(getBackupSwitch()).not.toBeChecked();
  });

  test("Keep both puts every day on the phone and in the cloud", async () => {
    const services = await enableBackup(LOCAL_ENTRIES);
    await pressAndWait("Keep both");
    expect([(await listStoredLines(services)).length, countCloudEntries(services)]).toEqual([5, 5]);
  });

  test("Replace asks again, with the number of days to be lost", async () => {
    const { backupStore } = await enableBackup(LOCAL_ENTRIES);
    await pressAndWait("Replace the backup");
    expect(screen.getByText("Lose 3 days for good?")).toBeOnTheScreen();
    expect(backupStore.text).toBe(CLOUD_TEXT);
  });

  test("Replace overwrites the file once it is confirmed", async () => {
    const services = await enableBackup(LOCAL_ENTRIES);
    await pressControl("Replace the backup");
    await pressAndWait("Replace it anyway");
    expect(countCloudEntries(services)).toBe(2);
  });
});

describe("on an empty phone", () => {
  test("there is no way to replace the file", async () => {
    await enableBackup([]);
    const labels = screen.getAllByRole("button").map(({ props }) => props.accessibilityLabel);
    expect(labels).toEqual(["Restore my diary", "Cancel"]);
  });

  test("the file is restored, with backup then on", async () => {
    const services = await enableBackup([]);
    await pressAndWait("Restore my diary");
    expect(await listStoredLines(services)).toHaveLength(3);
    expect(getBackupSwitch()).toBeChecked();
  });
});

test("an unreadable cloud file is replaced after a question", async () => {
  const services = await enableBackup(LOCAL_ENTRIES, CLOUD_TEXT.slice(0, 300));
  await pressAndWait("Replace it with 2 days");
  expect(countCloudEntries(services)).toBe(2);
});
