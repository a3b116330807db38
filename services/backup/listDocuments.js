import { File } from "expo-file-system";

const LOCAL_STORAGE_URI_PREFIX = "content://com.android.externalstorage.documents/";

const joinUris = (entries) => entries.map(({ uri }) => uri).join("\n");

// The document ids of local storage are "<volume>:<path>".
const getPathName = ({ uri }) => decodeURIComponent(uri).split(/[:/]/).pop();

// Cloud providers have opaque document ids, and `File.name` is only the end of the URI. Display
// names are available from `info()` alone, in listing order and without their URIs.
function listDisplayNames(directory, entries) {
  const displayNames = directory.info().files;
  if (entries.length !== displayNames.length || joinUris(entries) !== joinUris(directory.list())) {
    throw new Error(`The listing of ${directory.uri} changed while it was read`);
  }
  return displayNames;
}

/** Returns `{ file, name }` for each file in an Android Storage Access Framework directory. */
export function listDocuments(directory) {
  const entries = directory.list();
  // `info()` walks every subdirectory to add up sizes, so it is avoided where the URI has the name.
  const names = directory.uri.startsWith(LOCAL_STORAGE_URI_PREFIX)
    ? entries.map(getPathName)
    : listDisplayNames(directory, entries);
  return entries
    .map((file, index) => ({ file, name: names[index] }))
    .filter(({ file }) => file instanceof File);
}
