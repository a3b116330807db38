import { File } from "expo-file-system";

const LOCAL_STORAGE_URI_PREFIX = "content://com.android.externalstorage.documents/";

const joinUris = (entries) => entries.map(({ uri }) => uri).join("\n");

// The document ids of local storage are "<volume>:<path>".
function findByPath(directory, fileName) {
  return directory.list().find(({ uri }) => {
    const documentName = decodeURIComponent(uri).split(/[:/]/).pop();
    return documentName === fileName;
  });
}

// Cloud providers have opaque document ids, and `File.name` is only the end of the URI. Display
// names are available from `info()` alone, in listing order and without their URIs.
function findByDisplayName(directory, fileName) {
  const entries = directory.list();
  const displayNames = directory.info().files;
  const isListingStable =
    entries.length === displayNames.length && joinUris(entries) === joinUris(directory.list());
  if (!isListingStable)
    throw new Error(`The listing of ${directory.uri} changed while it was read`);
  return entries.find((entry, index) => entry instanceof File && displayNames[index] === fileName);
}

/** Returns the file called `fileName` in an Android Storage Access Framework directory, or null. */
export function findDocument(directory, fileName) {
  // `info()` walks every subdirectory to add up sizes, so it is avoided where the URI has the name.
  const findFile = directory.uri.startsWith(LOCAL_STORAGE_URI_PREFIX)
    ? findByPath
    : findByDisplayName;
  return findFile(directory, fileName) ?? null;
}
