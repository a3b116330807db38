/** Wraps `computeValue(object)` so that it runs once per object reference. */
export function memoizeByReference(computeValue) {
  const cache = new WeakMap();
  return (object) => {
    if (!cache.has(object)) cache.set(object, computeValue(object));
    return cache.get(object);
  };
}
