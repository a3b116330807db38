import { CloudStorage, CloudStorageErrorCode, CloudStorageScope } from "react-native-cloud-storage";

import { assertBackupSize, BACKUP_FILE_NAME } from "./fileFormat";

// The default scope, AppData, is hidden from the user in the Files app.
const SCOPE = CloudStorageScope.Documents;
// iCloud lists a file under this name until it is downloaded, and `exists` is false for it.
const PLACEHOLDER_NAME = `.${BACKUP_FILE_NAME}.icloud`;
const DOWNLOAD_POLL_INTERVAL_MS = 500;
const DOWNLOAD_TIMEOUT_MS = 30 * 1000;

// The Documents directory is absent from a new container. Creating it again is a no-op.
const createDocumentsDirectory = () => CloudStorage.mkdir("/", SCOPE);

async function downloadFile() {
  await CloudStorage.triggerSync(BACKUP_FILE_NAME, SCOPE);
  for (let elapsedMs = 0; elapsedMs < DOWNLOAD_TIMEOUT_MS; elapsedMs += DOWNLOAD_POLL_INTERVAL_MS) {
    await new Promise((resolve) => setTimeout(resolve, DOWNLOAD_POLL_INTERVAL_MS));
    if (await CloudStorage.exists(BACKUP_FILE_NAME, SCOPE)) return;
  }
  throw new Error(`iCloud did not download "${BACKUP_FILE_NAME}" in ${DOWNLOAD_TIMEOUT_MS} ms`);
}

/** Returns the file's attributes, after downloading it if necessary, or null if there is no file. */
async function statFile() {
  await createDocumentsDirectory();
  const fileNames = await CloudStorage.readdir("/", SCOPE);
  if (!fileNames.includes(BACKUP_FILE_NAME)) {
    if (!fileNames.includes(PLACEHOLDER_NAME)) return null;
    await downloadFile();
  }
  return CloudStorage.stat(BACKUP_FILE_NAME, SCOPE);
}

async function isConnected() {
  if (!(await CloudStorage.isCloudAvailable())) return false;
  try {
    await createDocumentsDirectory();
    return true;
  } catch (error) {
    // The user is signed in, but has turned iCloud Drive off for this app.
    if (error.code === CloudStorageErrorCode.DIRECTORY_NOT_FOUND) return false;
    throw error;
  }
}

/** The backup store on iOS: one file in the app's directory in the user's iCloud Drive. */
export const iCloudBackupStore = {
  destinationName: "iCloud Drive",
  canChooseDestination: false,
  isConnected,

  async connect() {
    return (await isConnected()) ? "connected" : "unavailable";
  },

  async put(text) {
    await createDocumentsDirectory();
    await CloudStorage.writeFile(BACKUP_FILE_NAME, text, SCOPE);
  },

  async get() {
    const attributes = await statFile();
    if (!attributes) return null;
    assertBackupSize(attributes.size);
    return CloudStorage.readFile(BACKUP_FILE_NAME, SCOPE);
  },

  async lastModified() {
    const attributes = await statFile();
    return attributes ? attributes.mtime.toISOString() : null;
  }
};
