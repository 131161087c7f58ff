import { createAsyncStorage } from '@react-native-async-storage/async-storage';

// A named database writes setMany in one transaction. The default export does not on iOS.
const database = createAsyncStorage('paintloupe');

/** Resolves with a string for each stored key and null for each other key. */
async function getMany(keys) {
  const values = await database.getMany(keys);
  return Object.fromEntries(keys.map(key => [key, values[key] ?? null]));
}

export const keyValueStorage = {
  getMany,
  setMany: entries => database.setMany(entries),
  removeMany: keys => database.removeMany(keys),
  getAllKeys: () => database.getAllKeys(),
};
