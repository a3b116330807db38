import * as v from "valibot";
import { parseJson } from "../../utils/common/parseJson";
import { parseIfValid } from "../../utils/common/validation";

// Outside the diary's keys, so that a restore and Delete all keep it.
const KEY = "pencilday:backup-location";
const SCHEMA_VERSION = 1;

const ON_DEVICE_AUTHORITIES = [
  "com.android.externalstorage.documents",
  "com.android.providers.downloads.documents"
];
// expo-file-system gives no display name for a directory with an opaque id.
const PROVIDER_NAMES = {
  "com.google.android.apps.docs.storage": "Google Drive",
  "org.nextcloud.documents": "Nextcloud"
};

const locationSchema = v.object({ directoryUri: v.string() });

/**
 * Resolves to the tree URI of the Android backup directory, or to null if none was chosen. An
 * invalid value is also null, because choosing the directory again replaces it without loss.
 */
export async function readDirectoryUri(keyValueStore) {
  const location = parseIfValid(locationSchema, parseJson(await keyValueStore.getItem(KEY)));
  return location?.directoryUri ?? null;
}

export function writeDirectoryUri(keyValueStore, directoryUri) {
  return keyValueStore.setItem(
    KEY,
    JSON.stringify({ schemaVersion: SCHEMA_VERSION, directoryUri })
  );
}

/** Returns `{ name, isOnDevice }` for "content://<authority>/tree/<id>". `name` can be null. */
export function describeDirectory(directoryUri) {
  const [authority, , documentId] = directoryUri.replace("content://", "").split("/");
  const isOnDevice = ON_DEVICE_AUTHORITIES.includes(authority);
  const name = isOnDevice
    ? decodeURIComponent(documentId).split(/[:/]/).pop()
    : PROVIDER_NAMES[authority];
  return { name: name || null, isOnDevice };
}
