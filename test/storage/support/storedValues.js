// Inspects and damages the values of a fake key-value store. `pattern` is matched against each key.
export const listKeys = ({ values }, pattern) =>
  [...values.keys()].filter((key) => pattern.test(key));

export const joinValues = ({ values }) => [...values.values()].join("");

export function removeValues(store, pattern) {
  listKeys(store, pattern).forEach((key) => store.values.delete(key));
}

export function changeValues(store, pattern, changeValue) {
  listKeys(store, pattern).forEach((key) =>
    store.values.set(key, changeValue(store.values.get(key)))
  );
}

export function truncateValues(store, pattern) {
  changeValues(store, pattern, (value) => value.slice(0, -10));
}

export function rejectReads(store, pattern) {
  store.interceptStep = ({ type, key }) => {
    if (type === "read" && pattern.test(key) && store.values.has(key)) {
      throw new Error(`Injected read failure for ${key}`);
    }
  };
}

/** Delays every multiGet until the returned function is called. */
export function pauseReads(store) {
  const { multiGet } = store;
  let resumeReads;
  const resumption = new Promise((resolve) => {
    resumeReads = resolve;
  });
  store.multiGet = (keys) => resumption.then(() => multiGet(keys));
  return resumeReads;
}

export function limitFreeBytes(store, freeByteCount) {
  store.capacityBytes = Buffer.byteLength(joinValues(store)) + freeByteCount;
}

/** Resolves to the keys of the steps of `type` during `operation`, without their generation. */
export async function recordKeys(store, type, operation) {
  const keys = new Set();
  store.interceptStep = (step) => step.type === type && keys.add(step.key);
  await operation();
  store.recover();
  return [...keys].map((key) => key?.replace(/^pencilday:(\d+:)?/, ""));
}
