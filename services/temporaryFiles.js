import { Directory, File, Paths } from "expo-file-system";

// On Android the receiving app can read a shared file after the share sheet has closed. Shared
// files therefore stay in this directory until the next launch at the latest.
const getSharedDirectory = () => new Directory(Paths.cache, "shared");

/** Returns a handle for `fileName` in the cache. The caller writes the content. */
export function prepareTemporaryFile(fileName) {
  const directory = getSharedDirectory();
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

export async function clearTemporaryFiles() {
  const directory = getSharedDirectory();
  if (directory.exists) directory.delete();
}
