import { readAndClose, readText } from "../../../utils/files/readableFile";

/** Returns the smallest text that the backup stores take for a whole backup of `exportedAt`. */
export function createStoreText(exportedAt, line = "Tea") {
  return JSON.stringify({ schemaVersion: 2, exportedAt, entries: [line], settings: {} });
}

export async function readStoreText(store) {
  const file = await store.get();
  return file && readAndClose(file, readText);
}
