import { DEFAULT_SETTINGS, settingsSchema } from "../../utils/diary/schemas";
import { decodeRecord } from "../keyValue/encoding";
import { listStoredIds } from "../keyValue/keys";
import { DEFAULT_DEVICE_STATE, deviceStateSchema } from "./deviceState";
import { listEntries } from "./monthRecord";
import { createRecordReader } from "./recordReader";
import { indexSchema } from "./records";
import { createSummary, summarySchema, toSummary } from "./summary";

// Recorded when nothing says how many days there were.
export const UNKNOWN_LOST_DAY_COUNT = 1;

export const EMPTY_STATE = {
  months: [],
  ...createSummary([]),
  settings: DEFAULT_SETTINGS,
  deviceState: DEFAULT_DEVICE_STATE
};

/** Derives the index and the summary from the months, when either of them is unreadable. */
async function rebuildIndex(store, keys, index, summary) {
  const months = index?.months ?? listStoredIds(await store.listKeys(), keys.getMonthKey);
  const reader = createRecordReader(store, keys, () => months);
  const state = { months, ...createSummary(listEntries(await reader.readMonths(months))) };
  // A month that the index lists reports its own damage.
  if (index) return state;
  const lostDayCount = summary
    ? summary.lostDayCount + Math.max(0, summary.dayCount - state.dayCount)
    : UNKNOWN_LOST_DAY_COUNT;
  return { ...state, lostDayCount };
}

/** Reads the small records that every screen needs. Resolves to `{ state, isRebuilt }`. */
export async function readInitialState(store, keys) {
  const [indexValue, summaryValue, settingsValue, deviceStateValue] = await store.read([
    keys.index,
    keys.summary,
    keys.settings,
    keys.deviceState
  ]);
  const index = decodeRecord(indexValue, indexSchema);
  const summary = decodeRecord(summaryValue, summarySchema);
  const settings = decodeRecord(settingsValue, settingsSchema);
  const deviceState = decodeRecord(deviceStateValue, deviceStateSchema) ?? DEFAULT_DEVICE_STATE;
  const isRebuilt = !index || !summary;
  const state = {
    ...(isRebuilt ? await rebuildIndex(store, keys, index, summary) : { ...index, ...summary }),
    // Missing or unreadable settings may have had the lock on, so the lock fails closed.
    settings: settings ?? { ...DEFAULT_SETTINGS, lockOn: true },
    // They may also have had backup on, so Month must say that it is off.
    deviceState: settings ? deviceState : { ...deviceState, isBackupInvitationDismissed: false }
  };
  return { state, isRebuilt };
}

/** Returns the `[key, record]` pairs that readInitialState reads. The index comes last. */
export function listStateRecords(keys, state) {
  const { months, settings, deviceState } = state;
  return [
    [keys.settings, settings],
    [keys.deviceState, deviceState],
    [keys.summary, toSummary(state)],
    [keys.index, { months }]
  ];
}
