import { assertBackupSize } from "../../utils/backup/backupFormat";
import { openFile } from "../files/localFiles";
import { prepareTemporaryFile } from "../temporaryFiles";

// A copy that timed out can still be running when the next one starts.
let copyCount = 0;

/**
 * Resolves to a ReadableFile of a cloud file of `byteCount` bytes, which `copyTo(destination)`
 * copies into the cache. The copy runs off the JavaScript thread and cannot change while it is read.
 */
export async function openLocalCopy(byteCount, copyTo) {
  assertBackupSize(byteCount);
  copyCount += 1;
  const copy = prepareTemporaryFile(`cloud-copy-${copyCount}.json`);
  const removeCopy = () => copy.exists && copy.delete();
  try {
    removeCopy();
    await copyTo(copy);
    // Android copies nothing, without an error, from a provider that serves a pipe.
    if (copy.size < byteCount) throw new Error(`Copied ${copy.size} of ${byteCount} bytes`);
  } catch (error) {
    removeCopy();
    throw error;
  }
  return openFile(copy, { isTemporary: true });
}
