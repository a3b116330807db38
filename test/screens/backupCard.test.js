import { screen } from "@testing-library/react-native";
import { findKey } from "../storage/support/storageHarness";
import { killApp, launchApp, leaveAndReturn, pressControl } from "../support/appDriver";
import {
  HOUR_MS,
  countCloudEntries,
  launchWithCloudFile,
  listStoredLines,
  openCloudBackup,
  pressAndWait
} from "../support/backupDriver";
import { createBackupText, createEntries } from "../support/backupFixtures";
import { createTestServices } from "../support/testServices";

const CLOUD_TEXT = createBackupText({ entries: createEntries("2020-05-05", 3) });

const createDiary = (dayCount, settings) => ({
  entries: createEntries("2026-10-01", dayCount),
  settings
});
const queryCard = () => screen.queryByTestId("backup-card");

describe("the invitation", () => {
  test.each([
    [13, false],
    [14, true]
  ])("with %i days is shown: %s", async (dayCount, isShown) => {
    await launchApp({ diary: createDiary(dayCount) });
    expect(queryCard() !== null).toBe(isShown);
  });

  test("backs up in one tap, and then goes", async () => {
    const services = await launchApp({ diary: createDiary(14) });
    await pressAndWait("Turn on");
    expect([countCloudEntries(services), queryCard()]).toEqual([14, null]);
  });

  test("stays dismissed after a restart", async () => {
    const services = await launchApp({ diary: createDiary(14) });
    await pressControl("No thanks");
    await killApp(services);
    await launchApp({ services });
    expect(queryCard()).toBeNull();
  });
});

describe("a conflict", () => {
  const launchInConflict = () =>
    launchWithCloudFile(CLOUD_TEXT, { diary: createDiary(2, { backupOn: true }) });

  test("is shown at once", async () => {
    await launchInConflict();
    expect(queryCard()).toHaveTextContent(/Backup has stopped/);
  });

  test("is resolved from the card", async () => {
    const services = await launchInConflict();
    await pressAndWait("Combine");
    await pressAndWait("Keep both");
    expect([countCloudEntries(services), queryCard()]).toEqual([5, null]);
  });
});

test("a corrupt month is repaired from the card", async () => {
  const services = await launchApp({ diary: createDiary(2, { backupOn: true }) });
  await killApp(services);
  services.keyValueStore.values.set(findKey(services.keyValueStore, "month:2026-10"), "{");
  await launchApp({ services });

  await pressAndWait("Repair");
  await pressAndWait("Keep both");

  expect([(await listStoredLines(services)).length, queryCard()]).toEqual([2, null]);
});

test.each([
  [71, false],
  [73, true]
])("after %i hours of failed backups, the card is shown: %s", async (hourCount, isShown) => {
  const services = createTestServices();
  services.backupStore.failure = "error";
  await launchApp({ services, diary: createDiary(2, { backupOn: true }) });
  await leaveAndReturn(services, hourCount * HOUR_MS);
  expect(queryCard() !== null).toBe(isShown);
});

test("the empty Month restores a backup", async () => {
  const services = await launchWithCloudFile(CLOUD_TEXT);
  await openCloudBackup();
  await pressAndWait("Restore my diary");
  expect(await listStoredLines(services)).toHaveLength(3);
});
