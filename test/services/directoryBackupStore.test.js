import { MAX_BACKUP_BYTES } from "../../constants/limits";
import { createFakeKeyValueStore } from "../support/fakeKeyValueStore";
import { mockFileSystem } from "./support/mockFileSystem";
import { startProcess } from "./support/startProcess";
import { createStoreText, readStoreText } from "./support/storeContents";

const FILE_NAME = "Pencilday backup.json";
const LOCATION_KEY = "pencilday:backup-location";
const LOCAL_DIRECTORY = "content://com.android.externalstorage.documents/tree/primary%3ADocuments/";
const CLOUD_DIRECTORY = "content://com.example.cloud.documents/tree/acc%3D1%3Bdoc%3D0/";
const OLD_TIME = "2026-10-20T08:00:00.000Z";
const OLD_TEXT = createStoreText(OLD_TIME, "A long walk in the rain");
const NEW_TEXT = createStoreText("2026-10-22T20:14:00.000Z");

let fileSystem;
let keyValueStore;
let store;

function createStore() {
  const { createDirectoryBackupStore } = require("../../services/backup/directoryBackupStore");
  return createDirectoryBackupStore(keyValueStore);
}

function connectTo(directoryUri) {
  fileSystem.addDirectory(directoryUri);
  fileSystem.pickDirectory.mockResolvedValue(directoryUri);
  return store.connect();
}

/** Resolves when a `put` has stopped for good after `byteCount` bytes, as in a killed process. */
function interruptPut(text, byteCount, writingStore = createStore()) {
  return new Promise((resolve) => {
    jest.spyOn(fileSystem, "onDocumentCopy").mockImplementationOnce((record) => {
      record.bytes = record.bytes.subarray(0, byteCount);
      resolve();
      return new Promise(() => {});
    });
    writingStore.put(text);
  });
}

beforeEach(() => {
  startProcess("android");
  fileSystem = mockFileSystem();
  keyValueStore = createFakeKeyValueStore();
  store = createStore();
});

describe("without a directory", () => {
  test("has no destination", async () => {
    expect(await store.getDestination()).toBeNull();
  });

  test.each(["get", "lastModified", "put"])("%s rejects", async (method) => {
    await expect(store[method]("{}")).rejects.toThrow("No backup directory");
  });

  test.each([
    ["ERR_PICKER_CANCELLED", "cancelled"],
    ["ERR_UNEXPECTED", "unavailable"]
  ])("connect maps %s to %s", async (code, expected) => {
    fileSystem.pickDirectory.mockRejectedValue(Object.assign(new Error(code), { code }));
    expect(await store.connect()).toBe(expected);
  });

  test.each(["{", '{"schemaVersion":2}'])("ignores the stored location %s", async (json) => {
    keyValueStore.values.set(LOCATION_KEY, json);
    expect(await store.getDestination()).toBeNull();
  });
});

test.each([
  [LOCAL_DIRECTORY, "Documents", true],
  [LOCAL_DIRECTORY.replace("Documents", "Documents%2FMy%20diary"), "My diary", true],
  ["content://com.google.android.apps.docs.storage/tree/acc%3D1/", "Google Drive", false],
  [CLOUD_DIRECTORY, null, false]
])("after a restart, %s is named %p", async (directoryUri, name, isOnDevice) => {
  await connectTo(directoryUri);
  expect(await createStore().getDestination()).toEqual({ name, isOnDevice });
});

describe.each([
  ["local storage", LOCAL_DIRECTORY],
  ["a cloud provider", CLOUD_DIRECTORY]
])("with a backup in a directory of %s", (_providerName, directoryUri) => {
  let oldUri;
  const countFiles = () => fileSystem.listNames(directoryUri).length;

  beforeEach(async () => {
    const lastModified = Date.parse(OLD_TIME);
    oldUri = fileSystem.addDocument(directoryUri, FILE_NAME, OLD_TEXT, { lastModified });
    await connectTo(directoryUri);
  });

  test("finds it", async () => {
    expect([await readStoreText(store), await store.lastModified()]).toEqual([OLD_TEXT, OLD_TIME]);
  });

  test("finds it through the location that version 1 stored", async () => {
    const location = { schemaVersion: 1, directoryUri, fileUri: oldUri };
    keyValueStore.values.set(LOCATION_KEY, JSON.stringify(location));
    expect(await readStoreText(createStore())).toBe(OLD_TEXT);
  });

  test("reads it as empty after it has lost every byte", async () => {
    fileSystem.files.get(oldUri).bytes = Buffer.alloc(0);
    expect(await readStoreText(store)).toBe("");
  });

  test("reports no file after the user deleted it", async () => {
    fileSystem.files.delete(oldUri);
    expect([await store.get(), await store.lastModified()]).toEqual([null, null]);
  });

  test("a shorter file replaces it exactly, although writes do not truncate", async () => {
    await store.put(NEW_TEXT);
    expect(await readStoreText(store)).toBe(NEW_TEXT);
  });

  test.each([1, 2, 3])(
    "leaves one file, and none in the cache, after %i backups",
    async (count) => {
      for (let index = 0; index < count; index += 1) await createStore().put(NEW_TEXT);
      expect(fileSystem.files.size).toBe(1);
    }
  );

  test.each(["Pencilday backup (1).json", "Pencilday backup 2026-01-01.json", `Old ${FILE_NAME}`])(
    "leaves the user's own %p alone",
    async (name) => {
      const uri = fileSystem.addDocument(directoryUri, name, "");
      await store.put(NEW_TEXT);
      expect(fileSystem.files.has(uri)).toBe(true);
    }
  );

  test("a whole copy is read after a write stops at any offset", async () => {
    const texts = new Set();
    for (let byteCount = 0; byteCount <= NEW_TEXT.length; byteCount += 1) {
      await interruptPut(NEW_TEXT, byteCount);
      texts.add(await readStoreText(createStore()));
      [...fileSystem.files.keys()].slice(1).forEach((uri) => fileSystem.files.delete(uri));
    }
    expect(texts).toEqual(new Set([OLD_TEXT, NEW_TEXT]));
  });

  test.each([0, 60, NEW_TEXT.length])(
    "the next backup removes what a write left after %i bytes",
    async (byteCount) => {
      jest.useFakeTimers();
      await interruptPut(NEW_TEXT, byteCount);
      jest.advanceTimersByTime(1000);
      await store.put(NEW_TEXT, [OLD_TIME]);
      expect(countFiles()).toBe(1);
    }
  );

  test("keeps only the old file if the new one does not verify", async () => {
    fileSystem.onDocumentCopy = async (record) => record.bytes.fill(0, 70, 75);
    await expect(store.put(NEW_TEXT)).rejects.toThrow("does not match");
    expect([...fileSystem.files.keys()]).toEqual([oldUri]);
  });

  test("keeps only the old file on a full disk", async () => {
    fileSystem.isDiskFull = true;
    await expect(store.put(NEW_TEXT)).rejects.toThrow("ENOSPC");
    expect([...fileSystem.files.keys()]).toEqual([oldUri]);
  });
});

describe("failures", () => {
  test("a cancelled picker keeps the previous directory", async () => {
    await connectTo(LOCAL_DIRECTORY);
    fileSystem.pickDirectory.mockRejectedValue({ code: "ERR_PICKER_CANCELLED" });
    await store.connect();
    expect(await store.getDestination()).toMatchObject({ name: "Documents" });
  });

  test.each(["get", "lastModified", "put"])("%s rejects after losing access", async (method) => {
    await connectTo(CLOUD_DIRECTORY);
    fileSystem.hasDocumentAccess = false;
    await expect(store[method](NEW_TEXT)).rejects.toThrow("No backup directory");
  });

  test("put rejects while an earlier put is still running", async () => {
    await connectTo(CLOUD_DIRECTORY);
    await interruptPut(OLD_TEXT, 0, store);
    await expect(store.put(NEW_TEXT)).rejects.toThrow("has not finished");
  });

  test("does not take another file for the backup when the listing order changes", async () => {
    const otherUri = fileSystem.addDocument(CLOUD_DIRECTORY, "Taxes.json", "taxes");
    fileSystem.addDocument(CLOUD_DIRECTORY, FILE_NAME, OLD_TEXT);
    await connectTo(CLOUD_DIRECTORY);
    fileSystem.onListDisplayNames = () => {
      fileSystem.files.delete(otherUri);
      fileSystem.addDocument(CLOUD_DIRECTORY, "Taxes.json", "taxes");
    };
    await expect(store.get()).rejects.toThrow("changed while it was read");
  });

  test("does not take a file that could not be copied for an empty one", async () => {
    fileSystem.addDocument(CLOUD_DIRECTORY, FILE_NAME, OLD_TEXT, { isPipe: true });
    await connectTo(CLOUD_DIRECTORY);
    await expect(store.get()).rejects.toThrow("Copied 0 of");
  });

  test("refuses an oversized file before reading it", async () => {
    fileSystem.addDocument(LOCAL_DIRECTORY, FILE_NAME, "", { size: MAX_BACKUP_BYTES + 1 });
    await connectTo(LOCAL_DIRECTORY);
    await expect(store.get()).rejects.toMatchObject({ name: "BackupFileError", code: "too_large" });
    expect(fileSystem.readCount).toBe(0);
  });
});
