import { act, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from './renderApp';

/** Renders the Inventory tab over the data that `seedStores` stores, given each store's actions. */
export async function renderInventory(seedStores, services) {
  const app = await renderApp({ services, seedStores, tab: 'Inventory' });

  /** Waits until storage holds exactly `expectedItems`, as `[paint name, quantity]` pairs. */
  function expectStoredItems(expectedItems) {
    return waitFor(async () => {
      const { items } = await app.readStoredState('inventory');
      expect(items.map(item => [item.paintSnapshot.name, item.quantity])).toEqual(expectedItems);
    });
  }

  function feedBarcode(barcode) {
    return act(async () => app.services.controls.feedBarcode(barcode));
  }

  async function openBarcodeScanner() {
    await app.press('Scan barcode');
    await screen.findByRole('button', { name: 'Type the code' });
  }

  return { ...app, expectStoredItems, feedBarcode, openBarcodeScanner };
}
