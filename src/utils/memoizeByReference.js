/** Caches `compute(key)` for as long as the object `key` is reachable. */
export function memoizeByReference(compute) {
  const cache = new WeakMap();
  return function getCachedValue(key) {
    if (!cache.has(key)) {
      cache.set(key, compute(key));
    }
    return cache.get(key);
  };
}
