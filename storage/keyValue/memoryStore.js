/** Returns the part of AsyncStorage's API that the diary uses, on the Map `values`. */
export function createMemoryStore(values) {
  const getValue = (key) => values.get(key) ?? null;
  return {
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => getValue(key),
    multiGet: async (keys) => keys.map((key) => [key, getValue(key)]),
    setItem: async (key, value) => values.set(key, value),
    multiSet: async (pairs) => pairs.forEach(([key, value]) => values.set(key, value)),
    removeItem: async (key) => values.delete(key),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key))
  };
}
