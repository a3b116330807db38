import { mockFileSystem } from "./mockFileSystem";
import { startProcess } from "./startProcess";

const createError = (code) => Object.assign(new Error(code), { code });

/**
 * An iPhone with react-native-cloud-storage 3.1's native module, below the library's real
 * JavaScript. `files` maps names in the container's Documents directory to
 * `{ text, mtimeMs, isDownloaded, isUnlisted?, size? }`. An unlisted file is in iCloud but not yet
 * in the local container, and a write to its name replaces it. `fileSystem` is the app's own disk.
 */
export function createICloudDevice({ NativeModules } = startProcess("ios")) {
  const device = {
    files: new Map(),
    isSignedIn: true,
    isDriveEnabled: true,
    isOnline: true,
    hasDocumentsDirectory: false
  };

  function openContainer(scope) {
    if (!device.isSignedIn || !device.isDriveEnabled) throw createError("ERR_DIRECTORY_NOT_FOUND");
    if (scope !== "documents") throw new Error(`Scope "${scope}" is hidden in the Files app`);
  }

  function openFile(name, scope) {
    openContainer(scope);
    if (!device.files.get(name)?.isDownloaded) throw createError("ERR_FILE_NOT_FOUND");
    return device.files.get(name);
  }

  const nativeModule = {
    isCloudAvailable: async () => device.isSignedIn,
    async createDirectory(path, scope) {
      openContainer(scope);
      device.hasDocumentsDirectory = true;
    },
    async listFiles(path, scope) {
      openContainer(scope);
      if (!device.hasDocumentsDirectory) throw createError("ERR_READ_ERROR");
      return [...device.files]
        .filter(([, file]) => !file.isUnlisted)
        .map(([name, file]) => (file.isDownloaded ? name : `.${name}.icloud`));
    },
    async fileExists(name, scope) {
      openContainer(scope);
      return device.files.get(name)?.isDownloaded ?? false;
    },
    // Resolves when the download starts, not when it ends.
    async triggerSync(name, scope) {
      openContainer(scope);
      if (device.isOnline) setTimeout(() => (device.files.get(name).isDownloaded = true), 2000);
    },
    async statFile(name, scope) {
      const { text, mtimeMs, size = Buffer.byteLength(text) } = openFile(name, scope);
      return { size, mtimeMs, birthtimeMs: mtimeMs, isFile: true, isDirectory: false };
    },
    async downloadFile(name, localPath, scope) {
      const uri = `file://${encodeURI(localPath)}`;
      if (!localPath.startsWith("/")) throw createError("ERR_DIRECTORY_NOT_FOUND");
      if (device.fileSystem.files.has(uri)) throw createError("ERR_FILE_EXISTS");
      device.fileSystem.addFile(uri, openFile(name, scope).text);
    },
    async deleteFile(name, scope) {
      openFile(name, scope);
      device.files.delete(name);
    },
    async createFile(name, text, scope) {
      openContainer(scope);
      if (!device.hasDocumentsDirectory) throw createError("ERR_WRITE_ERROR");
      device.files.set(name, { text, mtimeMs: Date.now(), isDownloaded: true });
    }
  };

  NativeModules.CloudStorageCloudKit = nativeModule;
  device.fileSystem = mockFileSystem();
  return device;
}
