import { z } from "zod";

const KEY = "pencilday:backup-location";
const LOCATION_SCHEMA_VERSION = 1;

const locationSchema = z.object({
  schemaVersion: z.literal(LOCATION_SCHEMA_VERSION),
  directoryUri: z.string(),
  fileUri: z.string().nullable()
});

/**
 * Returns the Android backup destination as `{ directoryUri, fileUri }`, or null if none was chosen.
 * An invalid value is also null, because choosing the directory again replaces it without loss.
 */
export async function readBackupLocation(keyValueStore) {
  const json = await keyValueStore.getItem(KEY);
  try {
    const { directoryUri, fileUri } = locationSchema.parse(JSON.parse(json));
    return { directoryUri, fileUri };
  } catch {
    return null;
  }
}

export function writeBackupLocation(keyValueStore, { directoryUri, fileUri }) {
  const value = { schemaVersion: LOCATION_SCHEMA_VERSION, directoryUri, fileUri };
  return keyValueStore.setItem(KEY, JSON.stringify(value));
}
