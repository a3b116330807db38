import { MAX_BACKUP_BYTES } from "../../constants/limits";
import { createICloudDevice } from "./support/createICloudDevice";

const FILE_NAME = "Pencilday backup.json";
const MODIFIED_AT = "2026-10-22T20:14:00.000Z";

let device;
let store;

function addCloudFile(attributes) {
  const file = { text: "{}", mtimeMs: Date.parse(MODIFIED_AT), isDownloaded: true, ...attributes };
  device.files.set(FILE_NAME, file);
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
  expect([await store.isConnected(), await store.connect()]).toEqual([true, "connected"]);
});

describe.each(["isSignedIn", "isDriveEnabled"])("when %s is false", (setting) => {
  beforeEach(() => {
    device[setting] = false;
  });

  test("is unavailable", async () => {
    expect([await store.isConnected(), await store.connect()]).toEqual([false, "unavailable"]);
  });

  test.each(["get", "lastModified", "put"])("%s rejects", async (method) => {
    await expect(store[method]("{}")).rejects.toMatchObject({ code: "ERR_DIRECTORY_NOT_FOUND" });
  });
});

test("reports no file in a new container", async () => {
  expect([await store.get(), await store.lastModified()]).toEqual([null, null]);
});

test("writes the first backup to a new container", async () => {
  await store.put('{"text":"비 오는 날"}');
  expect(await store.get()).toBe('{"text":"비 오는 날"}');
  expect(await store.lastModified()).toBe(MODIFIED_AT);
});

test("overwrites the one file", async () => {
  await store.put('{"entries":[1,2,3]}');
  await store.put("{}");
  expect([...device.files.keys()]).toEqual([FILE_NAME]);
  expect(await store.get()).toBe("{}");
});

test.each([
  ["get", "{}"],
  ["lastModified", MODIFIED_AT]
])("%s downloads a file that is only in the cloud", async (method, expected) => {
  addCloudFile({ isDownloaded: false });
  expect(await settleWithTimers(store[method]())).toBe(expected);
});

test("rejects when the file exists but cannot be downloaded", async () => {
  addCloudFile({ isDownloaded: false });
  device.isOnline = false;
  await expect(settleWithTimers(store.get())).rejects.toThrow("did not download");
});

test("refuses an oversized file before reading it", async () => {
  addCloudFile({ size: MAX_BACKUP_BYTES + 1 });
  await expect(store.get()).rejects.toMatchObject({ name: "BackupFileError", code: "too_large" });
  expect(device.readCount).toBe(0);
});
