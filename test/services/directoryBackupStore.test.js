import { MAX_BACKUP_BYTES } from "../../constants/limits";
import { mockFileSystem } from "./support/mockFileSystem";
import { startProcess } from "./support/startProcess";

const FILE_NAME = "Pencilday backup.json";
const LOCATION_KEY = "pencilday:backup-location";
const LOCAL_DIRECTORY = "content://com.android.externalstorage.documents/tree/primary%3ADocuments/";
const CLOUD_DIRECTORY = "content://com.example.cloud.documents/tree/acc%3D1%3Bdoc%3D0/";

let fileSystem;
let storedValues;
let store;

function createStore() {
  const { createDirectoryBackupStore } = require("../../services/backup/directoryBackupStore");
  return createDirectoryBackupStore({
    getItem: async (key) => storedValues.get(key) ?? null,
    setItem: async (key, value) => void storedValues.set(key, value)
  });
}

function connectTo(directoryUri) {
  fileSystem.addDirectory(directoryUri);
  fileSystem.pickDirectory.mockResolvedValue(directoryUri);
  return store.connect();
}

beforeEach(() => {
  startProcess("android");
  fileSystem = mockFileSystem();
  storedValues = new Map();
  store = createStore();
});

describe("without a directory", () => {
  test("is not connected and shows no picker", async () => {
    expect(await store.isConnected()).toBe(false);
    expect(fileSystem.pickDirectory).not.toHaveBeenCalled();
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

  test.each(["{", '{"schemaVersion":2}'])("is not connected with the location %s", async (json) => {
    storedValues.set(LOCATION_KEY, json);
    expect(await store.isConnected()).toBe(false);
  });
});

describe.each([
  ["local storage", LOCAL_DIRECTORY],
  ["a cloud provider", CLOUD_DIRECTORY]
])("with a directory of %s", (providerName, directoryUri) => {
  beforeEach(() => {
    fileSystem.addDocument(directoryUri, `Old ${FILE_NAME}`, "unrelated");
  });

  test("stays connected after a restart", async () => {
    expect(await connectTo(directoryUri)).toBe("connected");
    expect(await createStore().isConnected()).toBe(true);
  });

  test("reports no file before the first backup", async () => {
    await connectTo(directoryUri);
    expect([await store.get(), await store.lastModified()]).toEqual([null, null]);
  });

  test("finds the backup of an earlier installation", async () => {
    const lastModified = Date.parse("2026-10-22T20:14:00.000Z");
    fileSystem.addDocument(directoryUri, FILE_NAME, "[1]", { lastModified });
    await connectTo(directoryUri);
    expect(await store.get()).toBe("[1]");
    expect(await store.lastModified()).toBe("2026-10-22T20:14:00.000Z");
  });

  test("finds a backup that appeared after connecting", async () => {
    await connectTo(directoryUri);
    fileSystem.addDocument(directoryUri, FILE_NAME, "[1]");
    expect(await store.get()).toBe("[1]");
  });

  test("keeps one file across backups and restarts", async () => {
    await connectTo(directoryUri);
    await store.put("[1]");
    await createStore().put("[1,2]");
    expect(fileSystem.listNames(directoryUri)).toEqual([`Old ${FILE_NAME}`, FILE_NAME]);
    expect(await store.get()).toBe("[1,2]");
  });

  test.each([
    ["ASCII", { text: "A long walk in the rain" }, { text: "Tea" }],
    ["fewer bytes in more characters", { text: "👩‍👩‍👧비비" }, { text: "Tea and a good book" }],
    ["multi-byte text", { text: "A long walk in the rain" }, { text: "비" }]
  ])("a new file that is shorter than the old one parses (%s)", async (name, oldDiary, diary) => {
    await connectTo(directoryUri);
    await store.put(JSON.stringify(oldDiary));
    await store.put(JSON.stringify(diary));
    expect(JSON.parse(await store.get())).toEqual(diary);
  });

  test("creates the file again after the user deleted it", async () => {
    const uri = fileSystem.addDocument(directoryUri, FILE_NAME, "[1]");
    await connectTo(directoryUri);
    fileSystem.files.delete(uri);
    await store.put("[2]");
    expect(await store.get()).toBe("[2]");
  });
});

describe("failures", () => {
  test("a cancelled picker keeps the previous directory", async () => {
    await connectTo(LOCAL_DIRECTORY);
    fileSystem.pickDirectory.mockRejectedValue({ code: "ERR_PICKER_CANCELLED" });
    await store.connect();
    expect(await store.isConnected()).toBe(true);
  });

  test("is not connected after losing access", async () => {
    await connectTo(CLOUD_DIRECTORY);
    fileSystem.hasDocumentAccess = false;
    expect(await store.isConnected()).toBe(false);
  });

  test.each(["get", "lastModified", "put"])("%s rejects after losing access", async (method) => {
    await connectTo(CLOUD_DIRECTORY);
    await store.put("[1]");
    fileSystem.hasDocumentAccess = false;
    await expect(store[method]("[2]")).rejects.toThrow("not accessible");
  });

  test("a failed first write leaves no empty file", async () => {
    await connectTo(LOCAL_DIRECTORY);
    fileSystem.isDiskFull = true;
    await expect(store.put("[1]")).rejects.toThrow("ENOSPC");
    expect(await store.get()).toBeNull();
  });

  test("does not take another file for the backup when the listing order changes", async () => {
    const otherUri = fileSystem.addDocument(CLOUD_DIRECTORY, "Taxes.json", "taxes");
    fileSystem.addDocument(CLOUD_DIRECTORY, FILE_NAME, "[1]");
    fileSystem.onListDisplayNames = () => {
      fileSystem.files.delete(otherUri);
      fileSystem.addDocument(CLOUD_DIRECTORY, "Taxes.json", "taxes");
    };
    expect(await connectTo(CLOUD_DIRECTORY)).toBe("unavailable");
  });

  test("rejects when the provider gives no modification time", async () => {
    fileSystem.addDocument(CLOUD_DIRECTORY, FILE_NAME, "[1]", { lastModified: 0 });
    await connectTo(CLOUD_DIRECTORY);
    await expect(store.lastModified()).rejects.toThrow("No modification time");
  });

  test("refuses an oversized file before reading it", async () => {
    fileSystem.addDocument(LOCAL_DIRECTORY, FILE_NAME, "", { size: MAX_BACKUP_BYTES + 1 });
    await connectTo(LOCAL_DIRECTORY);
    await expect(store.get()).rejects.toMatchObject({ name: "BackupFileError", code: "too_large" });
    expect(fileSystem.readCount).toBe(0);
  });
});
