import { z } from "zod";
import { parseJson } from "../../utils/common/parseJson";

// Outside the diary's keys, so that a restore and Delete all keep it.
const KEY = "pencilday:backup-location";
const SCHEMA_VERSION = 1;

const locationSchema = z.object({ directoryUri: z.string(), fileUri: z.string().nullable() });

/**
 * Returns the Android backup destination as `{ directoryUri, fileUri }`, or null if none was chosen.
 * An invalid value is also null, because choosing the directory again replaces it without loss.
 */
export async function readBackupLocation(keyValueStore) {
  return locationSchema.safeParse(parseJson(await keyValueStore.getItem(KEY))).data ?? null;
}

export function writeBackupLocation(keyValueStore, { directoryUri, fileUri }) {
  return keyValueStore.setItem(
    KEY,
    JSON.stringify({ schemaVersion: SCHEMA_VERSION, directoryUri, fileUri })
  );
}
