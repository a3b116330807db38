/** Wraps `computeValue(key)` so that it runs once per key while `cache` retains that key. */
export function memoizeByKey(computeValue, cache = new Map()) {
  return (key) => {
    let value = cache.get(key);
    if (value === undefined) {
      value = computeValue(key);
      cache.set(key, value);
    }
    return value;
  };
}
