import { Directory, File } from "expo-file-system";

import { countBytes } from "../../utils/text/countBytes";
import { readBackupLocation, writeBackupLocation } from "./backupLocation";
import { assertBackupSize, BACKUP_FILE_NAME, BACKUP_MIME_TYPE } from "./fileFormat";
import { findDocument } from "./findDocument";

// expo-file-system opens documents in mode "w", which does not truncate on Android 10 and later.
// Trailing spaces cover the rest of the previous content and are valid JSON.
function overwriteFile(file, text) {
  const paddingLength = Math.max(0, file.size - countBytes(text));
  file.write(text + " ".repeat(paddingLength));
}

function createFile(directory, text) {
  const file = directory.createFile(BACKUP_FILE_NAME, BACKUP_MIME_TYPE);
  try {
    file.write(text);
  } catch (error) {
    // An empty or partial file would later be taken for another diary's backup.
    file.delete();
    throw error;
  }
  return file;
}

/** The backup store on Android: one file in a directory that the user picks once. */
export function createDirectoryBackupStore(keyValueStore) {
  function saveLocation(directory, file) {
    const location = { directoryUri: directory.uri, fileUri: file?.uri ?? null };
    return writeBackupLocation(keyValueStore, location);
  }

  /** Returns the directory and its backup file (null if absent). Rejects if it is not accessible. */
  async function openLocation() {
    const location = await readBackupLocation(keyValueStore);
    if (!location) throw new Error("No backup directory is chosen: call connect() first");

    // Without access, a file reports `exists: false` and a directory lists as empty.
    const directory = new Directory(location.directoryUri);
    if (!directory.exists) throw new Error(`Backup directory ${directory.uri} is not accessible`);

    const savedFile = location.fileUri && new File(location.fileUri);
    if (savedFile?.exists) return { directory, file: savedFile };

    const file = findDocument(directory, BACKUP_FILE_NAME);
    if (file) await saveLocation(directory, file);
    return { directory, file };
  }

  return {
    destinationName: "your backup folder",
    canChooseDestination: true,

    async isConnected() {
      const location = await readBackupLocation(keyValueStore);
      return location !== null && new Directory(location.directoryUri).exists;
    },

    async connect() {
      try {
        const directory = await Directory.pickDirectoryAsync();
        await saveLocation(directory, findDocument(directory, BACKUP_FILE_NAME));
        return "connected";
      } catch (error) {
        return error.code === "ERR_PICKER_CANCELLED" ? "cancelled" : "unavailable";
      }
    },

    async put(text) {
      const { directory, file } = await openLocation();
      if (file) overwriteFile(file, text);
      else await saveLocation(directory, createFile(directory, text));
    },

    async get() {
      const { file } = await openLocation();
      if (!file) return null;
      assertBackupSize(file.size);
      return file.text();
    },

    async lastModified() {
      const { file } = await openLocation();
      if (!file) return null;
      // Android returns 0 when the query fails.
      const timestamp = file.lastModified;
      if (!timestamp) throw new Error(`No modification time is available for ${file.uri}`);
      return new Date(timestamp).toISOString();
    }
  };
}
