/**
 * Resolves to a Map from each of `keys` to its value, without the keys whose read rejects. One such
 * key makes a whole multiGet reject, so the keys are then read one at a time.
 */
export async function readAvailableValues(store, keys) {
  const readPairs = async (batch) =>
    (await store.read(batch)).map((value, index) => [batch[index], value]);

  try {
    return new Map(await readPairs(keys));
  } catch {
    const pairs = [];
    for (const key of keys) pairs.push(...(await readPairs([key]).catch(() => [])));
    return new Map(pairs);
  }
}
