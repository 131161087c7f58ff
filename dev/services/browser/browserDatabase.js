import { clear, createStore, entries, promisifyRequest } from 'idb-keyval';

const STORES = {
  storage: createStore('paintloupe-storage', 'values'),
  files: createStore('paintloupe-files', 'contents'),
};

/** Returns the options that make the in-memory `storage` or `files` service survive a reload. */
export async function openBrowserDatabase(storeName) {
  const runTransaction = STORES[storeName];

  function persistChanges(changes) {
    return runTransaction('readwrite', store => {
      for (const [key, value] of changes) {
        if (value === undefined) store.delete(key);
        else store.put(value, key);
      }
      return promisifyRequest(store.transaction);
    });
  }

  return { initialEntries: await entries(runTransaction), persistChanges };
}

export async function clearBrowserData() {
  await Promise.all(Object.values(STORES).map(store => clear(store)));
}
