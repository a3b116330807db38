/** Wraps `computeValue(object, ...options)` so that each object keeps the value for its latest options. */
export function memoizeLatest(computeValue) {
  const cache = new WeakMap();
  return (object, ...options) => {
    const isCached = cache.get(object)?.options.every((option, index) => option === options[index]);
    if (!isCached) cache.set(object, { options, value: computeValue(object, ...options) });
    return cache.get(object).value;
  };
}
