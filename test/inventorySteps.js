import { act, screen, waitFor } from '@testing-library/react-native';
import { createTestStores } from './createTestStores';
import { renderApp } from './renderApp';
import { createMemoryServices } from './services/createMemoryServices';

/** Renders the Inventory tab over the data that `seedStores` stores, given each store's actions. */
export async function renderInventory(seedStores = () => {}, services = createMemoryServices()) {
  const { stores } = await createTestStores(services);
  seedStores({
    inventory: stores.inventory.getState(),
    shopping: stores.shopping.getState(),
    catalogOverrides: stores.catalogOverrides.getState(),
  });
  await stores.persistence.flush();
  const app = await renderApp({ services, tab: 'Inventory' });

  async function press(name, role = 'button') {
    await app.user.press(await screen.findByRole(role, { name }));
  }

  /** Returns the state that a store would have after a restart. */
  async function readStoredState(storeName) {
    return (await createTestStores(services)).stores[storeName].getState();
  }

  /** Waits until storage holds exactly `expectedItems`, as `[paint name, quantity]` pairs. */
  function expectStoredItems(expectedItems) {
    return waitFor(async () => {
      const { items } = await readStoredState('inventory');
      expect(items.map(item => [item.paintSnapshot.name, item.quantity])).toEqual(expectedItems);
    });
  }

  function feedBarcode(barcode) {
    return act(async () => services.controls.feedBarcode(barcode));
  }

  async function openBarcodeScanner() {
    await press('Scan barcode');
    await screen.findByRole('button', { name: 'Type the code' });
  }

  return { ...app, press, readStoredState, expectStoredItems, feedBarcode, openBarcodeScanner };
}
