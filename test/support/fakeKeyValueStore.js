const MAX_READABLE_VALUE_BYTES = 2 * 1024 * 1024;

/**
 * AsyncStorage in memory, with the worst behaviour of both platforms: a value over 2 MB is written
 * but cannot be read, the total size is capped, and multiSet continues after an error.
 *
 * `interceptStep(step)` runs before each read and before each single key's write or removal, with
 * `{ type: "read" | "write" | "remove", key }`. It can throw to make that step fail.
 */
export function createFakeKeyValueStore({ values = new Map(), capacityBytes = Infinity } = {}) {
  const countUsedBytes = () =>
    [...values.values()].reduce((total, value) => total + Buffer.byteLength(value), 0);

  function readValue(key) {
    store.interceptStep({ type: "read", key });
    const value = values.get(key) ?? null;
    const byteCount = Buffer.byteLength(value ?? "");
    if (byteCount > MAX_READABLE_VALUE_BYTES)
      throw new Error("Row too big to fit into CursorWindow");
    store.counts.keysRead += 1;
    store.counts.bytesRead += byteCount;
    return value;
  }

  function writeValue([key, value]) {
    store.interceptStep({ type: "write", key });
    const byteCount = Buffer.byteLength(value);
    const growth = byteCount - Buffer.byteLength(values.get(key) ?? "");
    if (store.capacityBytes < Infinity && countUsedBytes() + growth > store.capacityBytes) {
      throw new Error("database or disk is full");
    }
    values.set(key, value);
    store.counts.keysWritten += 1;
    store.counts.bytesWritten += byteCount;
  }

  function removeValue(key) {
    store.interceptStep({ type: "remove", key });
    values.delete(key);
  }

  function applyToAll(items, applyItem) {
    const errors = [];
    for (const item of items) {
      try {
        applyItem(item);
      } catch (error) {
        errors.push(error);
      }
    }
    if (errors.length > 0) throw errors[0];
  }

  const store = {
    values,
    capacityBytes,
    counts: { keysRead: 0, bytesRead: 0, keysWritten: 0, bytesWritten: 0 },
    interceptStep: () => {},

    getItem: async (key) => readValue(key),
    multiGet: async (keys) => keys.map((key) => [key, readValue(key)]),
    setItem: async (key, value) => writeValue([key, value]),
    multiSet: async (pairs) => applyToAll(pairs, writeValue),
    removeItem: async (key) => removeValue(key),
    multiRemove: async (keys) => applyToAll(keys, removeValue),

    async getAllKeys() {
      store.interceptStep({ type: "read", key: null });
      return [...values.keys()];
    },

    /** Makes every step of `type` fail until `recover` is called. */
    failSteps(type) {
      store.interceptStep = (step) => {
        if (step.type === type) throw new Error(`Injected ${type} failure for ${step.key}`);
      };
    },

    recover() {
      store.interceptStep = () => {};
    }
  };
  return store;
}
