import { act, screen } from '@testing-library/react-native';
import { OUT_OF_VIEW_TIMEOUT_MS } from '../../src/modules/scanning/createRepeatScanFilter';
import { VALLEJO_BLACK } from '../fixtures/paints';
import { renderInventory } from '../inventorySteps';

test('Acceptance check 1: Empty state shows its title and the three add buttons', async () => {
  await renderInventory();

  expect(screen.getByRole('heading', { name: 'Your shelf is empty' })).toBeOnTheScreen();
  for (const name of ['Add paint', 'Scan barcode', 'Scan label']) {
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  }
});

test('Acceptance check 5: Barcode found and added twice gives one item of quantity 2', async () => {
  const app = await renderInventory();
  await app.openBarcodeScanner();

  await app.feedBarcode(VALLEJO_BLACK.barcodes[0]);
  expect(screen.getByRole('heading', { name: 'Black' })).toBeOnTheScreen();
  await app.press('Add and scan next');
  await act(() => new Promise(resolve => setTimeout(resolve, OUT_OF_VIEW_TIMEOUT_MS + 100)));
  await app.feedBarcode(VALLEJO_BLACK.barcodes[0]);
  await app.press('Add and scan next');

  await app.expectStoredItems([['Black', 2]]);
});

test('Acceptance check 6: Barcode not found shows the message and a search option', async () => {
  const app = await renderInventory();
  await app.openBarcodeScanner();

  await app.feedBarcode('4006381333931');

  expect(
    screen.getByText("This code isn't in the catalog. Search by name instead?"),
  ).toBeOnTheScreen();
  await app.press('Search by name');
  expect(await screen.findByRole('searchbox')).toBeOnTheScreen();
});
