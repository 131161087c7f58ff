import mapValues from 'lodash/mapValues';
import pick from 'lodash/pick';
import pickBy from 'lodash/pickBy';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

/**
 * Loads each document into the store of the same name, then keeps storage equal to the stores.
 * All changes made in one synchronous run are written in one transaction, in order.
 */
export async function loadPersistence({ stores, documents, repository, catalog }) {
  const statusStore = createStore(() => ({ hasWriteFailed: false }));
  const loadStatus = {};
  const storedData = {};
  let writeQueue = Promise.resolve();

  function getStoreData(name) {
    return pick(stores[name].getState(), Object.keys(documents[name].schema.entries));
  }

  function createEnvelopes(dataByName) {
    return mapValues(dataByName, (data, name) => ({ version: documents[name].version, data }));
  }

  function enqueueWrite(write) {
    const result = writeQueue.then(write);
    writeQueue = result.catch(() => {});
    return result;
  }

  async function writeChangedDocuments(changes) {
    const changedData = pickBy(
      mapValues(documents, (_, name) => ({ ...getStoreData(name), ...changes[name] })),
      (data, name) => !shallow(data, storedData[name]),
    );
    if (Object.keys(changedData).length > 0) {
      await repository.writeDocuments(createEnvelopes(changedData));
      Object.assign(storedData, changedData);
    }
    statusStore.setState({ hasWriteFailed: false });
  }

  /** Resolves with true once every change so far is stored, and with false if the write fails. */
  async function flush() {
    try {
      await enqueueWrite(() => writeChangedDocuments({}));
      return true;
    } catch {
      statusStore.setState({ hasWriteFailed: true });
      return false;
    }
  }

  /** Writes `{storeName: partialState}` first, and changes the stores only if that succeeds. */
  function commitChanges(changes) {
    return enqueueWrite(async () => {
      await writeChangedDocuments(changes);
      Object.entries(changes).forEach(([name, state]) => stores[name].setState(state));
    });
  }

  function exportDocuments() {
    return createEnvelopes(mapValues(documents, (_, name) => getStoreData(name)));
  }

  async function loadStore(name) {
    const document = documents[name];
    const { data, status } = await repository.readDocument(document);
    const completeData = { ...getStoreData(name), ...data };
    stores[name].setState(document.canonicalize?.(completeData, catalog) ?? completeData);
    loadStatus[name] = status;
    // A damaged document counts as changed, so that the next write replaces it.
    storedData[name] = status === 'damaged' ? null : getStoreData(name);
  }

  const names = Object.keys(documents);
  await Promise.all(names.map(loadStore));
  names.forEach(name => stores[name].subscribe(flush));
  await flush();

  return {
    flush,
    commitChanges,
    exportDocuments,
    hasDamagedCopy: repository.hasDamagedCopy,
    loadStatus,
    statusStore,
  };
}
