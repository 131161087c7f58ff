import { createMemoryKeyValueStorage } from '../../../dev/services/createMemoryKeyValueStorage';
import { createStores } from '../../../src/modules/app/createStores';
import { createCatalog } from '../../../src/modules/catalog/createCatalog';
import { getChunkKeyPrefix } from '../../../src/modules/storage/documentEntries';
import { assertAtLeast, assertEqual, collectCheckResults } from '../assertions';
import { seedCollection } from '../seedCollection';

async function storeCollection(catalog, size) {
  const keyValueStorage = createMemoryKeyValueStorage();
  const stores = await createStores({ keyValueStorage, catalog });
  await seedCollection(stores, catalog, size);
  return {
    stores,
    keyValueStorage,
    reloadStores: () => createStores({ keyValueStorage, catalog }),
  };
}

async function checkReload(catalog) {
  const { stores, reloadStores } = await storeCollection(catalog, {
    itemCount: 20,
    projectCount: 2,
  });
  const { persistence } = await reloadStores();
  assertEqual(persistence.exportDocuments(), stores.persistence.exportDocuments());
}

async function checkChunkedReload(catalog) {
  const size = { itemCount: 3000, projectCount: 0 };
  const { stores, keyValueStorage, reloadStores } = await storeCollection(catalog, size);
  const keys = await keyValueStorage.getAllKeys();
  assertAtLeast(keys.filter(key => key.startsWith(getChunkKeyPrefix('inventory'))).length, 2);
  const { inventory } = await reloadStores();
  assertEqual(inventory.getState().items, stores.inventory.getState().items);
}

async function checkInvalidRecord(catalog) {
  const size = { itemCount: 3, projectCount: 0 };
  const { keyValueStorage, reloadStores } = await storeCollection(catalog, size);
  const envelope = JSON.parse((await keyValueStorage.getMany(['inventory'])).inventory);
  envelope.data.items[0].quantity = 'many';
  await keyValueStorage.setMany({ inventory: JSON.stringify(envelope) });
  const { inventory } = await reloadStores();
  assertEqual(inventory.getState().items, envelope.data.items.slice(1));
}

export function runSuite({ catalogData }) {
  const catalog = createCatalog(catalogData);
  return collectCheckResults({
    'every document is the same after a reload': () => checkReload(catalog),
    'a chunked document is the same after a reload': () => checkChunkedReload(catalog),
    'an invalid record is dropped alone': () => checkInvalidRecord(catalog),
  });
}
