import { readBackupFile } from "../../utils/backup/backupFile";
import { BackupFileError } from "../../utils/backup/BackupFileError";
import { inspectBackupFile } from "../../utils/backup/backupFormat";
import { isAbortError, rejectOnAbort, throwIfAborted } from "../../utils/common/abort";
import { matchesText, readAndClose } from "../../utils/files/readableFile";

export const CLOUD_TIMEOUT_MS = 60 * 1000;

/** A backup store call that failed or timed out. */
export class CloudError extends Error {
  name = "CloudError";
}

async function callStore(startCall, signal) {
  throwIfAborted(signal);
  let timer;
  const timeout = new Promise((_resolve, reject) => {
    timer = setTimeout(
      () => reject(new Error(`No reply in ${CLOUD_TIMEOUT_MS} ms`)),
      CLOUD_TIMEOUT_MS
    );
  });
  try {
    return await rejectOnAbort(Promise.race([startCall(), timeout]), signal);
  } catch (error) {
    if (isAbortError(error) || error instanceof BackupFileError) throw error;
    throw new CloudError(error.message, { cause: error });
  } finally {
    clearTimeout(timer);
  }
}

async function readHeader(file) {
  const header = await inspectBackupFile(file);
  return { ...header, fileId: header.exportedAt ?? `${file.size} bytes` };
}

/**
 * The one file in `backupStore`. Each call rejects with a CloudError if the store fails or takes
 * longer than CLOUD_TIMEOUT_MS, and with an AbortError as soon as `signal` aborts.
 */
export function createCloudFile(backupStore, signal) {
  async function readWith(readFile) {
    const file = await callStore(() => backupStore.get(), signal);
    return file && readAndClose(file, readFile);
  }

  return {
    isConnected: async () => Boolean(await callStore(() => backupStore.getDestination(), signal)),

    getModificationTime: () => callStore(() => backupStore.lastModified(), signal),

    /** Resolves to `{ fileId, exportedAt, isTruncated }`, or to null if there is no file. */
    readHeader: () => readWith(readHeader),

    /** Resolves to the parsed backup with its `cloudFileId`, or to null if there is no file. */
    readBackup: (onProgress) =>
      readWith(async (file) => ({
        ...(await readBackupFile(file, { onProgress, signal })),
        cloudFileId: (await readHeader(file)).fileId
      })),

    /** Replaces the file and reads it back. The store also removes leftovers of `ownedTimes`. */
    async writeText(asciiText, ownedTimes) {
      await callStore(() => backupStore.put(asciiText, ownedTimes), signal);
      if (!(await readWith((file) => matchesText(file, asciiText)))) {
        throw new CloudError("The cloud file does not match the text that was written");
      }
    }
  };
}
