import { Directory, File, FileMode, Paths } from "expo-file-system";

import { RECOVERY_DIRECTORY_NAME } from "../constants/storage";
import { yieldToEventLoop } from "../utils/common/batches";
import { openFile } from "./files/localFiles";

const PARTIAL_FILE_NAME = "partial";
const BYTES_PER_TASK = 512 * 1024;

const getDirectory = () => new Directory(Paths.document, RECOVERY_DIRECTORY_NAME);

/** A handle writes synchronously, so a long file is spread over several tasks. */
async function writeInTasks(file, chunks) {
  const encoder = new TextEncoder();
  const handle = file.open(FileMode.WriteOnly);
  try {
    let taskByteCount = 0;
    for (const chunk of chunks) {
      if (taskByteCount > BYTES_PER_TASK) {
        await yieldToEventLoop();
        taskByteCount = 0;
      }
      const bytes = encoder.encode(chunk);
      handle.writeBytes(bytes);
      taskByteCount += bytes.length;
    }
  } finally {
    handle.close();
  }
}

/** The files of the recovery copy, by name. Calls must not overlap. */
export const recoveryFiles = {
  async list() {
    const directory = getDirectory();
    return directory.exists ? directory.list().map((file) => file.name) : [];
  },

  /** Resolves to a ReadableFile. */
  open: async (name) => openFile(new File(getDirectory(), name)),

  /** Creates the file `name`, which must not exist. It appears only once it is complete. */
  async create(name, chunks) {
    const directory = getDirectory();
    directory.create({ idempotent: true });
    const file = new File(directory, PARTIAL_FILE_NAME);
    file.create({ overwrite: true });
    try {
      await writeInTasks(file, chunks);
    } catch (error) {
      file.delete();
      throw error;
    }
    await file.move(new File(directory, name));
  },

  remove: async (name) => new File(getDirectory(), name).delete()
};
