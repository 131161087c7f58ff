/** Android cannot read back a larger value. */
const MAX_VALUE_LENGTH = 2 * 1024 * 1024;

/**
 * The `keyValueStorage` service over a Map.
 * `persistChanges` receives `[key, value]` pairs, with undefined for a removed key.
 */
export function createMemoryKeyValueStorage({
  initialEntries = [],
  isDiskFull = () => false,
  persistChanges = async () => {},
} = {}) {
  const values = new Map(initialEntries);

  async function getMany(keys) {
    return Object.fromEntries(keys.map(key => [key, values.get(key) ?? null]));
  }

  async function setMany(valuesByKey) {
    const entries = Object.entries(valuesByKey);
    if (isDiskFull()) throw new Error('SQLITE_FULL: database or disk is full');
    for (const [key, value] of entries) {
      if (typeof value !== 'string' || value.length > MAX_VALUE_LENGTH) {
        throw new Error(`Value of "${key}" must be a string of at most ${MAX_VALUE_LENGTH} bytes`);
      }
    }
    entries.forEach(([key, value]) => values.set(key, value));
    await persistChanges(entries);
  }

  async function removeMany(keys) {
    keys.forEach(key => values.delete(key));
    await persistChanges(keys.map(key => [key, undefined]));
  }

  async function getAllKeys() {
    return [...values.keys()];
  }

  return { getMany, setMany, removeMany, getAllKeys };
}
