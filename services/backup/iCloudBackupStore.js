import { CloudStorage, CloudStorageErrorCode, CloudStorageScope } from "react-native-cloud-storage";

import { inspectBackupFile } from "../../utils/backup/backupFormat";
import { readAndClose } from "../../utils/files/readableFile";
import { BACKUP_FILE_NAME, createDatedName, isBackupFileName, parseDatedName } from "./fileNames";
import { openLocalCopy } from "./localCopy";

// The default scope, AppData, is hidden from the user in the Files app.
const SCOPE = CloudStorageScope.Documents;
// iCloud lists a file as ".<name>.icloud" until it is downloaded, and `exists` is false for it.
const PLACEHOLDER_PATTERN = /^\.(.+)\.icloud$/;
const DOWNLOAD_POLL_INTERVAL_MS = 500;
const DOWNLOAD_TIMEOUT_MS = 30 * 1000;
// After this long, a file that iCloud has not listed is taken not to exist.
const LISTING_TIMEOUT_MS = 7 * 24 * 60 * 60 * 1000;

// The Documents directory is absent from a new container. Creating it again is a no-op.
const createDocumentsDirectory = () => CloudStorage.mkdir("/", SCOPE);

/** Resolves to the names of the backup files: BACKUP_FILE_NAME, then the dated ones, oldest first. */
async function listBackupNames() {
  await createDocumentsDirectory();
  const names = (await CloudStorage.readdir("/", SCOPE))
    .map((name) => name.replace(PLACEHOLDER_PATTERN, "$1"))
    .filter(isBackupFileName);
  const datedNames = names.filter((name) => name !== BACKUP_FILE_NAME).sort();
  return names.includes(BACKUP_FILE_NAME) ? [BACKUP_FILE_NAME, ...datedNames] : datedNames;
}

async function downloadFile(name) {
  await CloudStorage.triggerSync(name, SCOPE);
  for (let elapsedMs = 0; elapsedMs < DOWNLOAD_TIMEOUT_MS; elapsedMs += DOWNLOAD_POLL_INTERVAL_MS) {
    await new Promise((resolve) => setTimeout(resolve, DOWNLOAD_POLL_INTERVAL_MS));
    if (await CloudStorage.exists(name, SCOPE)) return;
  }
  throw new Error(`iCloud did not download "${name}" in ${DOWNLOAD_TIMEOUT_MS} ms`);
}

async function statFile(name) {
  if (!(await CloudStorage.exists(name, SCOPE))) await downloadFile(name);
  return CloudStorage.stat(name, SCOPE);
}

async function openCloudFile(name) {
  const { size } = await statFile(name);
  // CloudStorage.downloadFile copies out of the local container, and takes a path, not a URI.
  return openLocalCopy(size, ({ uri }) =>
    CloudStorage.downloadFile(name, decodeURIComponent(uri.replace("file://", "")), SCOPE)
  );
}

/**
 * The library lists only the local container, so on a new iPhone "no file" can mean "not synced
 * yet", and a write to BACKUP_FILE_NAME would replace the real backup. A first backup therefore
 * gets a name of its own, until another file appears or LISTING_TIMEOUT_MS has passed.
 */
function chooseFileName(names) {
  if (names.length === 0) return createDatedName(new Date());
  if (names.length > 1 || names[0] === BACKUP_FILE_NAME) return BACKUP_FILE_NAME;
  return Date.now() - parseDatedName(names[0]) < LISTING_TIMEOUT_MS ? names[0] : BACKUP_FILE_NAME;
}

async function getDestination() {
  if (!(await CloudStorage.isCloudAvailable())) return null;
  try {
    await createDocumentsDirectory();
    return { name: null, isOnDevice: false };
  } catch (error) {
    // The user is signed in, but has turned iCloud Drive off for this app.
    if (error.code === CloudStorageErrorCode.DIRECTORY_NOT_FOUND) return null;
    throw error;
  }
}

/** The backup store on iOS: one file in the app's directory in the user's iCloud Drive. */
export const iCloudBackupStore = {
  destinationType: "icloud",
  getDestination,

  async connect() {
    return (await getDestination()) ? "connected" : "unavailable";
  },

  async put(text, ownedTimes = []) {
    const names = await listBackupNames();
    const newName = chooseFileName(names);
    // writeFile replaces a file atomically. uploadFile would delete it first.
    await CloudStorage.writeFile(newName, text, SCOPE);

    const [currentName, ...leftoverNames] = names;
    if (currentName && currentName !== newName) await CloudStorage.unlink(currentName, SCOPE);
    for (const name of leftoverNames) {
      const { exportedAt } = await readAndClose(await openCloudFile(name), inspectBackupFile);
      if (ownedTimes.includes(exportedAt)) await CloudStorage.unlink(name, SCOPE);
    }
  },

  async get() {
    const [name] = await listBackupNames();
    return name ? openCloudFile(name) : null;
  },

  async lastModified() {
    const [name] = await listBackupNames();
    return name ? (await statFile(name)).mtime.toISOString() : null;
  }
};
