import fs from "node:fs";
import path from "node:path";

/** Returns the file at `filePath` as a ReadableFile. */
export function openNodeFile(filePath) {
  const descriptor = fs.openSync(filePath, "r");
  return {
    name: path.basename(filePath),
    size: fs.fstatSync(descriptor).size,
    async readBytes(offset, length) {
      const bytes = new Uint8Array(length);
      return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, length, offset));
    },
    close: () => fs.closeSync(descriptor)
  };
}
