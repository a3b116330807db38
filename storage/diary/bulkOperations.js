// The operations on many days. Each writes a new generation, which makes it atomic at any size.
import { encodeRecords } from "../keyValue/encoding";
import { tryRemoveStaleKeys, writeGeneration } from "../keyValue/generations";
import { isDiskFullError } from "../keyValue/storageErrors";
import { createGenerationWriter } from "./generationWriter";
import { EMPTY_STATE, listStateRecords } from "./initialState";
import { createProgressTracker } from "./progressTracker";
import { markEntriesChanged, mergeStateChanges } from "./stateOperations";
import { createSummary } from "./summary";

/** `writeDays(keys)` fills the next generation and resolves to its state. */
async function switchGeneration(connection, writeDays) {
  await connection.ensureStateStored();
  const { store, root } = connection;
  const nextRoot = { ...root, generation: root.generation + 1 };
  const nextState = await writeGeneration(store, root, nextRoot, async (keys) => {
    const state = await writeDays(keys);
    await store.write(encodeRecords(listStateRecords(keys, state)));
    return state;
  });
  connection.setRoot(nextRoot);
  connection.setState({ ...nextState, hasDamage: false }, { isDiaryReplaced: true });
  return { isOldDiaryRemoved: await tryRemoveStaleKeys(store, nextRoot) };
}

/** Resolves to the keys of the current generation, apart from those of the state. */
async function listContentKeys({ store, reader: { keys } }) {
  const stateKeys = listStateRecords(keys, EMPTY_STATE).map(([key]) => key);
  const storedKeys = await store.listKeys();
  return storedKeys.filter((key) => key.startsWith(keys.prefix) && !stateKeys.includes(key));
}

/** Empties the current generation and gives it `state`. Unlike a new one, it needs no free space. */
async function emptyDiaryInPlace(connection, state) {
  const { store, reader } = connection;
  const summary = createSummary([]);
  const changes = [
    [reader.keys.summary, summary],
    [reader.keys.index, { months: [] }],
    ...(await listContentKeys(connection)).map((key) => [key, null])
  ];
  reader.clearCache();
  await store.commitDeletion(encodeRecords(changes));
  connection.setState({ ...summary, months: [] }, { isDiaryReplaced: true });

  // These values can grow, so they are written into the space that the days have freed.
  await store.write(encodeRecords(listStateRecords(reader.keys, state)));
  connection.setState({ ...state, hasDamage: false });
  return { isOldDiaryRemoved: true };
}

export async function replaceDiary(connection, contents, options = {}) {
  const dayCount = contents.entries.length;
  const state = { ...mergeStateChanges(EMPTY_STATE, contents), ...createSummary(contents.entries) };
  const reportSteps = createProgressTracker(dayCount, options);

  async function writeDays(keys) {
    const writer = createGenerationWriter(connection.store, keys, [], reportSteps);
    await writer.writeDays(contents);
    return { ...state, months: writer.getMonths() };
  }

  try {
    return await switchGeneration(connection, writeDays);
  } catch (error) {
    if (dayCount > 0 || !isDiskFullError(error)) throw error;
    return emptyDiaryInPlace(connection, { ...state, months: [] });
  }
}

export async function putDays(connection, contents, options = {}) {
  const { repairsDamage = false, getChanges = () => ({}) } = options;
  const { store, reader, state } = connection;
  const sourceKeys = await listContentKeys(connection);
  const reportSteps = createProgressTracker(sourceKeys.length + contents.entries.length, options);

  return switchGeneration(connection, async (keys) => {
    const writer = createGenerationWriter(store, keys, state.months, reportSteps);
    await writer.copyValues(sourceKeys, reader.keys.prefix);
    const addedDateCount = await writer.writeDays(contents, repairsDamage);
    const { dayCount: readableCount, yearCounts } = createSummary(await writer.verifyCopy());

    // state.dayCount includes unreadable days. Those that a repair did not return are lost.
    const missingCount = Math.max(0, state.dayCount + state.lostDayCount - readableCount);
    const summary = repairsDamage
      ? { dayCount: readableCount, lostDayCount: missingCount }
      : { dayCount: state.dayCount + addedDateCount, lostDayCount: state.lostDayCount };
    const pendingState = { ...state, deviceState: markEntriesChanged(state.deviceState) };
    return {
      ...mergeStateChanges(pendingState, getChanges(state)),
      ...summary,
      yearCounts,
      months: writer.getMonths()
    };
  });
}
