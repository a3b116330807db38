import { DEFAULT_SETTINGS, settingsSchema } from "../../utils/diary/schemas";
import { DEFAULT_DEVICE_STATE, deviceStateSchema } from "./deviceState";
import { decodeRecord, indexSchema } from "./records";

async function rebuildMonthIndex(store, keys) {
  const monthPrefix = keys.getMonthKey("");
  return (await store.listKeys())
    .filter((key) => key.startsWith(monthPrefix))
    .map((key) => key.slice(monthPrefix.length))
    .sort();
}

function decodeSettings(value) {
  if (value === null) return DEFAULT_SETTINGS;
  // Unreadable settings may have had the lock on, so the lock fails closed.
  return decodeRecord(value, settingsSchema) ?? { ...DEFAULT_SETTINGS, lockOn: true };
}

/** Reads the small records that every screen needs. */
export async function readInitialState(store, keys) {
  const [index, settings, deviceState] = await store.read([
    keys.index,
    keys.settings,
    keys.deviceState
  ]);
  return {
    months: decodeRecord(index, indexSchema)?.months ?? (await rebuildMonthIndex(store, keys)),
    settings: decodeSettings(settings),
    deviceState: decodeRecord(deviceState, deviceStateSchema) ?? DEFAULT_DEVICE_STATE
  };
}
