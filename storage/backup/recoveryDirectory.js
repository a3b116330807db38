// The recovery directory holds backup files named `<type>_<sequence>_<date>.json`, and empty files
// that serve as flags. The names say everything that a launch needs, so it opens no file.
import { readBackupFile } from "../../utils/backup/backupFile";
import { BackupFileError } from "../../utils/backup/BackupFileError";

function parseName(name) {
  const [type, sequence, savedOn] = name.replace(".json", "").split("_");
  return { name, type, sequence: Number(sequence), savedOn };
}

export function createRecoveryDirectory(recoveryFiles) {
  /** Newest first. There are two only if the app ended between a write and the removal after it. */
  async function listFiles(type) {
    const files = (await recoveryFiles.list()).map(parseName).filter((file) => file.type === type);
    return files.sort((first, second) => second.sequence - first.sequence);
  }

  async function removeFiles(files) {
    for (const { name } of files) await recoveryFiles.remove(name);
  }

  const hasFlag = async (flag) => (await recoveryFiles.list()).includes(flag);

  return {
    hasFlag,

    async setFlag(flag, isSet) {
      if ((await hasFlag(flag)) === isSet) return;
      await (isSet ? recoveryFiles.create(flag, []) : recoveryFiles.remove(flag));
    },

    /** Resolves to the date on which the file of `type` was saved, or to null if there is none. */
    getSavedDate: async (type) => (await listFiles(type))[0]?.savedOn ?? null,

    /** Resolves to the parsed file of `type`, or to null if it is absent or invalid. */
    async readFile(type) {
      const [file] = await listFiles(type);
      if (!file) return null;
      try {
        return await readBackupFile(await recoveryFiles.open(file.name));
      } catch (error) {
        if (error instanceof BackupFileError) return null;
        throw error;
      }
    },

    /** The earlier file of `type` stays until the new one is complete. */
    async replaceFile(type, savedOn, chunks) {
      const oldFiles = await listFiles(type);
      const sequence = (oldFiles[0]?.sequence ?? 0) + 1;
      await recoveryFiles.create(`${type}_${sequence}_${savedOn}.json`, chunks);
      await removeFiles(oldFiles);
    },

    removeFile: async (type) => removeFiles(await listFiles(type)),

    removeAll: async () => removeFiles((await recoveryFiles.list()).map(parseName))
  };
}
