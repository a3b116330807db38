import { Directory } from "expo-file-system";

import { inspectBackupFile } from "../../utils/backup/backupFormat";
import { splitIntoBatches } from "../../utils/common/batches";
import { matchesText, readAndClose } from "../../utils/files/readableFile";
import { writeChunks } from "../files/localFiles";
import { prepareTemporaryFile } from "../temporaryFiles";
import { describeDirectory, readDirectoryUri, writeDirectoryUri } from "./backupLocation";
import { BACKUP_FILE_NAME, createDatedName, isBackupFileName } from "./fileNames";
import { listDocuments } from "./listDocuments";
import { openLocalCopy } from "./localCopy";

const CHUNK_LENGTH = 1024 * 1024;

const openDocument = (file) => openLocalCopy(file.size, (destination) => file.copy(destination));

/**
 * Resolves to the backup files in `directory` as `{ file, name }`, the current one first. An
 * interrupted `put` leaves several. They then also have the fields of inspectBackupFile.
 */
async function listBackups(directory) {
  const documents = listDocuments(directory).filter(({ name }) => isBackupFileName(name));
  if (documents.length <= 1) return documents;

  const backups = [];
  for (const document of documents) {
    const header = await readAndClose(await openDocument(document.file), inspectBackupFile);
    backups.push({ ...document, ...header });
  }
  const getTimestamp = ({ exportedAt }) => Date.parse(exportedAt) || 0;
  return backups.sort(
    (first, second) =>
      first.isTruncated - second.isTruncated || getTimestamp(second) - getTimestamp(first)
  );
}

/** Creates the document `name` and verifies it. If that fails, the document is removed. */
async function createDocument(directory, name, text) {
  const findFile = () => listDocuments(directory).find((document) => document.name === name)?.file;
  const source = prepareTemporaryFile(name);
  try {
    writeChunks(source, splitIntoBatches(text, CHUNK_LENGTH));
    // Unlike a write, a copy does not block the JavaScript thread, so it can time out.
    await source.copy(directory);
    const copy = await openDocument(findFile());
    if (!(await readAndClose(copy, (file) => matchesText(file, text)))) {
      throw new Error(`The document "${name}" does not match the text that was written`);
    }
  } catch (error) {
    findFile()?.delete();
    throw error;
  } finally {
    if (source.exists) source.delete();
  }
}

/**
 * A provider has no atomic replace, and the library cannot rename a document. The new file is
 * therefore written beside the old one, under another name, so a whole copy exists at every moment.
 */
async function replaceBackup(directory, text, ownedTimes) {
  const backups = await listBackups(directory);
  const isNameTaken = backups.some(({ name }) => name === BACKUP_FILE_NAME);
  await createDocument(
    directory,
    isNameTaken ? createDatedName(new Date()) : BACKUP_FILE_NAME,
    text
  );

  const [currentBackup, ...leftovers] = backups;
  currentBackup?.file.delete();
  for (const { file, isTruncated, exportedAt } of leftovers) {
    if (isTruncated || ownedTimes.includes(exportedAt)) file.delete();
  }
}

/** The backup store on Android: one file in a directory that the user picks once. */
export function createDirectoryBackupStore(keyValueStore) {
  let isWriting = false;

  /** Resolves to the chosen Directory, or to null if there is none or access to it was lost. */
  async function findDirectory() {
    const directoryUri = await readDirectoryUri(keyValueStore);
    const directory = directoryUri && new Directory(directoryUri);
    return directory?.exists ? directory : null;
  }

  // Without access a directory lists as empty, which must not be taken for "no backup".
  async function openDirectory() {
    const directory = await findDirectory();
    if (!directory) throw new Error("No backup directory is accessible: call connect()");
    return directory;
  }

  return {
    destinationType: "directory",

    async getDestination() {
      const directory = await findDirectory();
      return directory && describeDirectory(directory.uri);
    },

    async connect() {
      try {
        await writeDirectoryUri(keyValueStore, (await Directory.pickDirectoryAsync()).uri);
        return "connected";
      } catch (error) {
        return error.code === "ERR_PICKER_CANCELLED" ? "cancelled" : "unavailable";
      }
    },

    async put(text, ownedTimes = []) {
      // A call that timed out can still be running, and the two would remove each other's file.
      if (isWriting) throw new Error("An earlier put() has not finished");
      isWriting = true;
      try {
        await replaceBackup(await openDirectory(), text, ownedTimes);
      } finally {
        isWriting = false;
      }
    },

    async get() {
      const [backup] = await listBackups(await openDirectory());
      return backup ? openDocument(backup.file) : null;
    },

    async lastModified() {
      const [backup] = await listBackups(await openDirectory());
      // Android returns 0 if the provider reports no time.
      const timestamp = backup?.file.lastModified;
      return timestamp ? new Date(timestamp).toISOString() : null;
    }
  };
}
