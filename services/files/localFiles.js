// File.text() and File.write() hold the whole content on Android's Java heap. A handle does not.
import { FileMode } from "expo-file-system";

function runWithHandle(file, mode, runOperation) {
  const handle = file.open(mode);
  try {
    return runOperation(handle);
  } finally {
    handle.close();
  }
}

/** Returns an expo-file-system File as a ReadableFile. Closing a temporary one deletes it. */
export function openFile(file, { name = file.name, isTemporary = false } = {}) {
  return {
    name,
    size: file.size,
    // Each read has its own handle: Android can garbage-collect a document's open descriptor.
    readBytes: async (offset, length) =>
      runWithHandle(file, FileMode.ReadOnly, (handle) => {
        handle.offset = offset;
        return handle.readBytes(length);
      }),
    close() {
      if (isTemporary && file.exists) file.delete();
    }
  };
}

/** Replaces the content of `file`, in the app's own directories, with the strings in `chunks`. */
export function writeChunks(file, chunks) {
  const encoder = new TextEncoder();
  file.create({ overwrite: true });
  runWithHandle(file, FileMode.WriteOnly, (handle) => {
    for (const chunk of chunks) handle.writeBytes(encoder.encode(chunk));
  });
}
