import { screen } from "@testing-library/react-native";
import { CLOUD_TIMEOUT_MS } from "../../storage/backup/cloudFile";
import { advanceTime, launchApp, pressControl, recordToday, typeText } from "../support/appDriver";
import { HOUR_MS, confirmDeleteAll, listStoredLines, pressAndWait } from "../support/backupDriver";
import { createEntry, readStoredDiary } from "../support/diaryFixtures";

const launchDiary = (settings) =>
  launchApp({ diary: { entries: [createEntry("2026-10-01")], settings } });

async function openDeleteAll() {
  await pressControl("Settings");
  await pressControl("Delete all data");
}

async function launchDeleteAll(settings) {
  const services = await launchDiary(settings);
  await openDeleteAll();
  return services;
}

test("needs the typed confirmation", async () => {
  await launchDeleteAll();
  await typeText("Type DELETE to confirm", "DELET");
  expect(screen.getByRole("button", { name: "Delete everything" })).toBeDisabled();
});

test("warns of days without a backup until they are backed up", async () => {
  await launchDeleteAll();
  expect(screen.getByText("Some days are not backed up yet.")).toBeOnTheScreen();
  await pressControl("Back up first");
  expect(screen.queryByText("Some days are not backed up yet.")).toBeNull();
});

test("clears the entries and the settings", async () => {
  const { keyValueStore } = await launchDeleteAll({ reminderOn: true });
  await confirmDeleteAll();
  expect(await readStoredDiary(keyValueStore)).toMatchObject({
    entries: [],
    settings: { reminderOn: false }
  });
});

test("cancels the reminders", async () => {
  const { notifications } = await launchDeleteAll({ reminderOn: true });
  await confirmDeleteAll();
  expect(notifications.pending.size).toBe(0);
});

test("clears the temporary files", async () => {
  const { backupFiles } = await launchDeleteAll();
  backupFiles.clearTemporaryFiles.mockClear();
  await confirmDeleteAll();
  expect(backupFiles.clearTemporaryFiles).toHaveBeenCalled();
});

test("leaves the cloud copy", async () => {
  const { backupStore } = await launchDeleteAll({ backupOn: true });
  const cloudText = backupStore.text;
  await confirmDeleteAll();
  await advanceTime(2 * HOUR_MS);
  expect(cloudText).toContain("2026-10-01");
  expect(backupStore.text).toBe(cloudText);
});

test.each([
  ["cancelled", 1],
  ["failed", 1],
  ["success", 0]
])("with the lock on, a device check that ends in %s leaves %i days", async (result, dayCount) => {
  const services = await launchDeleteAll({ lockOn: true });
  services.authenticator.result = result;
  await confirmDeleteAll();
  expect(await listStoredLines(services)).toHaveLength(dayCount);
});

describe("when the waiting backup cannot be finished", () => {
  async function deleteWithFailure(failure) {
    const services = await launchDiary({ backupOn: true });
    await recordToday("New");
    services.backupStore.failure = failure;
    await openDeleteAll();
    await confirmDeleteAll();
    await advanceTime(CLOUD_TIMEOUT_MS);
    return services;
  }

  test("a dialog gives both day counts", async () => {
    await deleteWithFailure("hang");
    expect(screen.getByText(/Of the 2 days on this phone, 1 is not backed up/)).toBeOnTheScreen();
  });

  test.each([
    ["Cancel", 2],
    ["Delete anyway", 0]
  ])("%s leaves %i days", async (choice, dayCount) => {
    const services = await deleteWithFailure("error");
    await pressAndWait(choice);
    expect(await listStoredLines(services)).toHaveLength(dayCount);
  });
});
