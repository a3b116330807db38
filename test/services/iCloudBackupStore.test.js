import { MAX_BACKUP_BYTES } from "../../constants/limits";
import { createICloudDevice } from "./support/createICloudDevice";
import { createStoreText, readStoreText } from "./support/storeContents";

const FILE_NAME = "Pencilday backup.json";
const MODIFIED_AT = "2026-10-22T20:14:00.000Z";
const OLD_TEXT = createStoreText("2026-10-20T08:00:00.000Z");
const NEW_TEXT = createStoreText(MODIFIED_AT);
const DAY_MS = 24 * 60 * 60 * 1000;

let device;
let store;

function addCloudFile(attributes, name = FILE_NAME) {
  const file = { text: OLD_TEXT, mtimeMs: Date.parse(MODIFIED_AT), isDownloaded: true };
  device.files.set(name, { ...file, ...attributes });
}

async function settleWithTimers(promise) {
  await Promise.allSettled([promise, jest.runAllTimersAsync()]);
  return promise;
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(MODIFIED_AT) });
  device = createICloudDevice();
  store = require("../../services/backup/iCloudBackupStore").iCloudBackupStore;
});

test("connects when iCloud Drive is available", async () => {
  expect(await store.connect()).toBe("connected");
});

describe.each(["isSignedIn", "isDriveEnabled"])("when %s is false", (setting) => {
  beforeEach(() => {
    device[setting] = false;
  });

  test("is unavailable", async () => {
    expect([await store.getDestination(), await store.connect()]).toEqual([null, "unavailable"]);
  });

  test.each(["get", "lastModified", "put"])("%s rejects", async (method) => {
    await expect(store[method]("{}")).rejects.toMatchObject({ code: "ERR_DIRECTORY_NOT_FOUND" });
  });
});

test("reports no file in a new container", async () => {
  expect([await store.get(), await store.lastModified()]).toEqual([null, null]);
});

test("reads back the first backup", async () => {
  await store.put(NEW_TEXT);
  expect(await readStoreText(store)).toBe(NEW_TEXT);
});

test("overwrites the one file", async () => {
  addCloudFile();
  await store.put(NEW_TEXT);
  expect([...device.files]).toMatchObject([[FILE_NAME, { text: NEW_TEXT }]]);
});

test("leaves no copy of the diary in the cache", async () => {
  addCloudFile();
  await readStoreText(store);
  expect(device.fileSystem.files.size).toBe(0);
});

test("downloads a file that is only in the cloud", async () => {
  addCloudFile({ isDownloaded: false });
  expect(await settleWithTimers(readStoreText(store))).toBe(OLD_TEXT);
});

test("reports the modification time", async () => {
  addCloudFile();
  expect(await store.lastModified()).toBe(MODIFIED_AT);
});

test("rejects when the file exists but cannot be downloaded", async () => {
  addCloudFile({ isDownloaded: false });
  device.isOnline = false;
  await expect(settleWithTimers(store.get())).rejects.toThrow("did not download");
});

test("refuses an oversized file before copying it", async () => {
  addCloudFile({ size: MAX_BACKUP_BYTES + 1 });
  await expect(store.get()).rejects.toMatchObject({ name: "BackupFileError", code: "too_large" });
  expect(device.fileSystem.files.size).toBe(0);
});

describe.each([FILE_NAME, "Pencilday backup 2026-10-20 080000.000.json"])(
  "when iCloud lists %p only after this phone's first backup",
  (name) => {
    const listOldFile = () =>
      Object.assign(device.files.get(name), { isUnlisted: false, isDownloaded: true });

    beforeEach(async () => {
      addCloudFile({ isUnlisted: true, isDownloaded: false }, name);
      await store.put(NEW_TEXT);
    });

    test("further backups do not replace it", async () => {
      jest.advanceTimersByTime(DAY_MS);
      await store.put(NEW_TEXT, [MODIFIED_AT]);
      expect(device.files.get(name).text).toBe(OLD_TEXT);
    });

    test("get returns it once it is listed", async () => {
      listOldFile();
      expect(await readStoreText(store)).toBe(OLD_TEXT);
    });

    test("the backup after that leaves one file", async () => {
      listOldFile();
      await store.put("merged", [MODIFIED_AT]);
      expect([...device.files]).toMatchObject([[FILE_NAME, { text: "merged" }]]);
    });

    test("a first backup that this diary does not own is kept", async () => {
      listOldFile();
      await store.put("merged", []);
      expect([...device.files.values()].map(({ text }) => text)).toContain(NEW_TEXT);
    });
  }
);

test("a first backup takes the usual name after a week without another file", async () => {
  await store.put(OLD_TEXT);
  jest.advanceTimersByTime(7 * DAY_MS);
  await store.put(NEW_TEXT);
  expect([...device.files.keys()]).toEqual([FILE_NAME]);
});
