import { screen } from "@testing-library/react-native";
import {
  changeValues,
  joinValues,
  rejectReads,
  removeValues,
  truncateValues
} from "../storage/support/storedValues";
import { launchApp, pressControl, pressDay, settleApp } from "../support/appDriver";
import { createBackupText } from "../support/backupFixtures";
import {
  createDrawnSketch,
  createEntry,
  readStoredDiary,
  seedDiary
} from "../support/diaryFixtures";
import { createTestServices } from "../support/testServices";

const DIARY = {
  entries: [createEntry("2026-10-01", "A private line", "drawn"), createEntry("2026-10-02")],
  sketches: [createDrawnSketch("drawn")]
};

async function launchWithDamage(damageValues, pattern) {
  const services = createTestServices();
  await seedDiary(services.keyValueStore, DIARY);
  damageValues(services.keyValueStore, pattern);
  return launchApp({ services });
}

async function keepBothWithCloudFile() {
  await pressControl("From iCloud Drive");
  await settleApp();
  await pressControl(/^Keep both/);
  await settleApp();
}

describe("a corrupt root key", () => {
  const launchWithCorruptRoot = () => launchWithDamage(truncateValues, /:root/);

  test("is recovered with every day", async () => {
    await launchWithCorruptRoot();
    await pressControl("Recover my diary");
    expect(screen.getAllByTestId(/^sketch-2026-10/)).toHaveLength(2);
  });

  test("leads to a restore that can keep the days on the phone", async () => {
    const { backupStore, keyValueStore } = await launchWithCorruptRoot();
    const cloudEntry = createEntry("2026-09-01");
    backupStore.text = createBackupText({ entries: [cloudEntry] });

    await pressControl("Restore a backup");
    await keepBothWithCloudFile();

    expect((await readStoredDiary(keyValueStore)).entries).toEqual([cloudEntry, ...DIARY.entries]);
  });

  test("allows a raw export", async () => {
    const { backupFiles } = await launchWithCorruptRoot();
    await pressControl("Export raw data");
    expect(backupFiles.share.mock.calls[0][0].join("")).toContain("A private line");
  });

  test.each(["Recover my diary", "Restore a backup", "Export raw data"])(
    "refuses %s without the device check",
    async (label) => {
      const { authenticator, backupFiles, keyValueStore } = await launchWithCorruptRoot();
      const expectedText = joinValues(keyValueStore);
      authenticator.result = "cancelled";

      await pressControl(label);

      expect(joinValues(keyValueStore)).toBe(expectedText);
      expect(backupFiles.share).not.toHaveBeenCalled();
    }
  );
});

test("a root key whose read always rejects can be recovered after a second attempt", async () => {
  await launchWithDamage(rejectReads, /:root/);
  await pressControl("Try again");
  await pressControl("Recover my diary");
  expect(screen.getByTestId("sketch-2026-10-01")).toBeOnTheScreen();
});

test("a diary without its root key opens", async () => {
  await launchWithDamage(removeValues, /:root/);
  expect(screen.getByTestId("sketch-2026-10-01")).toBeOnTheScreen();
});

test("a diary from a newer release asks for an update and offers no repair", async () => {
  await launchWithDamage((store) => store.values.set("pencilday:root", '{"schemaVersion":99}'));
  expect(screen.getByText("Update Pencilday")).toBeOnTheScreen();
  expect(screen.queryByRole("button")).toBeNull();
});

test.each([/:sketch:/, /:thumbnails:/, /:sketch:|:thumbnails:/])(
  "a day opens from Month although reads of %s reject",
  async (pattern) => {
    await launchWithDamage(rejectReads, pattern);
    await pressDay("2026-10-01");
    expect(screen.getByText("A private line")).toBeOnTheScreen();
  }
);

describe("a month with an invalid entry", () => {
  const invalidateEntry = (value) => value.replace('"Line of 2026-10-02"', "null");
  const launchWithInvalidEntry = () =>
    launchWithDamage((store) => changeValues(store, /:month:/, invalidateEntry));

  test("keeps no text of a day that is deleted from it", async () => {
    const { keyValueStore } = await launchWithInvalidEntry();
    await pressDay("2026-10-01");
    await pressControl(/^Delete/);
    await pressControl("Delete day");
    expect(joinValues(keyValueStore)).not.toContain("A private line");
  });

  test("loses its notice when a merge repairs it", async () => {
    const services = await launchWithInvalidEntry();
    expect(screen.getByText(/couldn't be read/)).toBeOnTheScreen();
    services.backupStore.text = createBackupText({ entries: [DIARY.entries[1]] });
    screen.unmount();
    await launchApp({ services, url: "/settings/data" });

    await pressControl(/^Restore/);
    await keepBothWithCloudFile();
    await pressControl("Back");

    expect(screen.getAllByTestId(/^sketch-2026-10/)).toHaveLength(2);
    expect(screen.queryByText(/couldn't be read/)).toBeNull();
  });
});
