// The operations on the settings, the device state, the summary and the draft.
import * as v from "valibot";
import { STORAGE_VERSION } from "../../constants/storage";
import { settingsSchema } from "../../utils/diary/schemas";
import { decodeRecord, encodeRecords } from "../keyValue/encoding";
import { draftSchema } from "./draftSchema";
import { toSummary } from "./summary";

/** Returns the settings and the device state of `state` with the partial `changes` applied. */
export function mergeStateChanges(state, changes) {
  const settings = { ...state.settings, ...changes.settings, schemaVersion: STORAGE_VERSION };
  return {
    settings: v.parse(settingsSchema, settings),
    deviceState: { ...state.deviceState, ...changes.deviceState }
  };
}

/** Returns the device state after a change of entries: a backup is due, and a bulk undo is not safe. */
export function markEntriesChanged(deviceState) {
  return { ...deviceState, isBackupPending: true, undoPoint: null };
}

export async function updateState(connection, getChanges, { isBestEffort = false } = {}) {
  const { store, reader, state } = connection;
  const { settings, deviceState } = mergeStateChanges(state, getChanges(state));
  const records = [
    [reader.keys.settings, settings],
    [reader.keys.deviceState, deviceState]
  ];
  try {
    await connection.ensureStateStored();
    await store.commit(encodeRecords(records));
  } catch (error) {
    if (!isBestEffort) throw error;
  }
  connection.setState({ settings, deviceState });
}

export async function acceptLostDays(connection) {
  const summary = { ...toSummary(connection.state), lostDayCount: 0 };
  await connection.ensureStateStored();
  await connection.store.commit(encodeRecords([[connection.reader.keys.summary, summary]]));
  connection.setState(summary);
}

export async function readDraft({ store, reader }) {
  const [value] = await store.read([reader.keys.draft]);
  return decodeRecord(value, draftSchema);
}

export async function writeDraft(connection, draft) {
  await connection.ensureStateStored();
  await connection.store.write(encodeRecords([[connection.reader.keys.draft, draft]]));
}
