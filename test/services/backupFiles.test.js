import { describeExportedFile } from "../../utils/backup/backupFormat";
import { mockFileSystem } from "./support/mockFileSystem";
import { mockSharing } from "./support/mockSharing";
import { startProcess } from "./support/startProcess";

// Without copyToCacheDirectory, iOS returns the system's copy and Android the original document.
const PICKED_URIS = {
  ios: "file:///tmp/app.pencilday-Inbox/diary.txt",
  android: "content://com.android.providers.downloads.documents/document/42"
};

const FILE_OPTIONS = describeExportedFile("2026-10-22");

function loadBackupFiles(os) {
  startProcess(os);
  const fileSystem = mockFileSystem();
  const sharedFiles = mockSharing(fileSystem);
  const getDocumentAsync = jest.fn(async () => ({ canceled: true, assets: null }));
  jest.doMock("expo-document-picker", () => ({ getDocumentAsync }));
  const { backupFiles } = require("../../services/backup/backupFiles");

  function pickFile(text) {
    const uri = fileSystem.addFile(PICKED_URIS[os], text);
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri, name: "diary.txt" }] });
    return backupFiles.pick();
  }
  return { backupFiles, fileSystem, getDocumentAsync, pickFile, sharedFiles };
}

describe.each(["ios", "android"])("backupFiles on %s", (os) => {
  test("shares a dated JSON file", async () => {
    const { backupFiles, sharedFiles } = loadBackupFiles(os);
    await backupFiles.share(["[1]"], FILE_OPTIONS);
    expect(sharedFiles).toEqual([
      { uri: "file:///cache/shared/Pencilday%202026-10-22.json", mimeType: "application/json" }
    ]);
  });

  test("a second share replaces the content of the first", async () => {
    const { backupFiles, fileSystem, sharedFiles } = loadBackupFiles(os);
    await backupFiles.share(["[1,2,3,4,5,6]"], FILE_OPTIONS);
    await backupFiles.share(['["비', '"]'], FILE_OPTIONS);
    expect(fileSystem.readText(sharedFiles[1].uri)).toBe('["비"]');
  });

  test("clears shared files", async () => {
    const { backupFiles, fileSystem } = loadBackupFiles(os);
    await backupFiles.share(["[1]"], FILE_OPTIONS);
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

  test("gives the name and size of a picked file without reading it", async () => {
    const { fileSystem, pickFile } = loadBackupFiles(os);
    expect(await pickFile("abcdef")).toMatchObject({ name: "diary.txt", size: 6 });
    expect(fileSystem.readCount).toBe(0);
  });

  test("reads a range of a picked file", async () => {
    const file = await loadBackupFiles(os).pickFile("abcdef");
    expect(Buffer.from(await file.readBytes(2, 3)).toString()).toBe("cde");
  });
});

test("closing a picked file deletes the copy that iOS made", async () => {
  const { fileSystem, pickFile } = loadBackupFiles("ios");
  (await pickFile("[1]")).close();
  expect(fileSystem.files.size).toBe(0);
});

test("closing a picked file keeps the user's document on Android", async () => {
  const { fileSystem, pickFile } = loadBackupFiles("android");
  (await pickFile("[1]")).close();
  expect(fileSystem.readText(PICKED_URIS.android)).toBe("[1]");
});
