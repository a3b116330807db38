import { z } from "zod";
import { decodeRecord, encodeRecord } from "../diary/records";

const KEY = "pencilday:backup-location";

const locationSchema = z.object({ directoryUri: z.string(), fileUri: z.string().nullable() });

/**
 * Returns the Android backup destination as `{ directoryUri, fileUri }`, or null if none was chosen.
 * An invalid value is also null, because choosing the directory again replaces it without loss.
 */
export async function readBackupLocation(keyValueStore) {
  return decodeRecord(await keyValueStore.getItem(KEY), locationSchema);
}

export function writeBackupLocation(keyValueStore, { directoryUri, fileUri }) {
  return keyValueStore.setItem(KEY, encodeRecord({ directoryUri, fileUri }));
}
