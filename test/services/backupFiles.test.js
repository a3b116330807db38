import { MAX_BACKUP_BYTES } from "../../constants/limits";
import { mockFileSystem } from "./support/mockFileSystem";
import { mockSharing } from "./support/mockSharing";
import { startProcess } from "./support/startProcess";

// Without copyToCacheDirectory, iOS returns the system's copy and Android the original document.
const PICKED_URIS = {
  ios: "file:///tmp/app.pencilday-Inbox/diary.txt",
  android: "content://com.android.providers.downloads.documents/document/42"
};

function loadBackupFiles(os) {
  startProcess(os);
  const fileSystem = mockFileSystem();
  const sharedFiles = mockSharing(fileSystem);
  const getDocumentAsync = jest.fn(async () => ({ canceled: true, assets: null }));
  jest.doMock("expo-document-picker", () => ({ getDocumentAsync }));
  const { backupFiles } = require("../../services/backup/backupFiles");

  function pickFile(text, attributes) {
    const uri = fileSystem.addFile(PICKED_URIS[os], text, attributes);
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri }] });
    return backupFiles.pick();
  }
  return { backupFiles, fileSystem, getDocumentAsync, pickFile, sharedFiles };
}

describe.each(["ios", "android"])("backupFiles on %s", (os) => {
  test("shares a named JSON file that outlives the share sheet", async () => {
    const { backupFiles, fileSystem, sharedFiles } = loadBackupFiles(os);
    await backupFiles.share("[1,2,3]");
    await backupFiles.share("[1]");
    expect(sharedFiles[1]).toEqual({
      uri: "file:///cache/shared/Pencilday%20backup.json",
      mimeType: "application/json"
    });
    expect(fileSystem.readText(sharedFiles[1].uri)).toBe("[1]");
  });

  test("clears shared files", async () => {
    const { backupFiles, fileSystem } = loadBackupFiles(os);
    await backupFiles.share("[1]");
    await backupFiles.clearTemporaryFiles();
    expect(fileSystem.files.size).toBe(0);
  });

  test("clears without error when nothing was shared", async () => {
    await expect(loadBackupFiles(os).backupFiles.clearTemporaryFiles()).resolves.toBeUndefined();
  });

  test("returns null when the picker is cancelled", async () => {
    expect(await loadBackupFiles(os).backupFiles.pick()).toBeNull();
  });

  test("offers files of any type without copying them first", async () => {
    const { backupFiles, getDocumentAsync } = loadBackupFiles(os);
    await backupFiles.pick();
    expect(getDocumentAsync).toHaveBeenCalledWith({ type: "*/*", copyToCacheDirectory: false });
  });

  test("reads a file of exactly the maximum size", async () => {
    expect(await loadBackupFiles(os).pickFile("[1]", { size: MAX_BACKUP_BYTES })).toBe("[1]");
  });

  test("refuses an oversized file before reading it", async () => {
    const { fileSystem, pickFile } = loadBackupFiles(os);
    await expect(pickFile("", { size: MAX_BACKUP_BYTES + 1 })).rejects.toMatchObject({
      name: "BackupFileError",
      code: "too_large"
    });
    expect(fileSystem.readCount).toBe(0);
  });
});

test.each([1, MAX_BACKUP_BYTES + 1])("iOS deletes the picked copy of %i bytes", async (size) => {
  const { fileSystem, pickFile } = loadBackupFiles("ios");
  await Promise.allSettled([pickFile("1", { size })]);
  expect(fileSystem.files.size).toBe(0);
});

test("Android keeps the user's picked document", async () => {
  const { fileSystem, pickFile } = loadBackupFiles("android");
  await pickFile("[1]");
  expect(fileSystem.readText(PICKED_URIS.android)).toBe("[1]");
});
