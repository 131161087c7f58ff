import { act, screen } from '@testing-library/react-native';
import { ABADDON_BLACK, MEPHISTON_RED, VALLEJO_BLACK } from '../../../test/fixtures/paints';
import { renderInventory } from '../../../test/inventorySteps';

const [BLACK_BARCODE] = VALLEJO_BLACK.barcodes;
const UNKNOWN_BARCODE = '4006381333931';

async function scanBarcode(barcode, seedStores) {
  const app = await renderInventory(seedStores);
  await app.openBarcodeScanner();
  await app.feedBarcode(barcode);
  return app;
}

async function identifyUnknownBarcode() {
  const app = await scanBarcode(UNKNOWN_BARCODE);
  await app.press('Search by name');
  await app.user.paste(await screen.findByRole('searchbox'), 'mephiston');
  await app.press(/Mephiston Red/);
  return app;
}

async function typeBarcode(app, text) {
  await app.openBarcodeScanner();
  await app.press('Type the code');
  await app.user.paste(screen.getByLabelText('Barcode'), text);
  await app.press('Find paint');
}

test('a code held in view does not open the sheet again', async () => {
  const { press, feedBarcode, openBarcodeScanner } = await renderInventory();
  await openBarcodeScanner();
  // A frozen clock keeps a slow test run from looking like the code leaving the view.
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
  await feedBarcode(BLACK_BARCODE);
  await press('Add and scan next');

  await feedBarcode(BLACK_BARCODE);
  clock.mockRestore();

  expect(screen.queryByRole('button', { name: 'Add and scan next' })).toBeNull();
});

test('another code does not replace an open sheet', async () => {
  const { feedBarcode } = await scanBarcode(BLACK_BARCODE);

  await feedBarcode(UNKNOWN_BARCODE);

  expect(screen.getByRole('heading', { name: 'Black' })).toBeOnTheScreen();
});

test('the quantity chosen in the sheet is added and counted', async () => {
  const { press, expectStoredItems } = await scanBarcode(BLACK_BARCODE);

  await press('Increase Quantity');
  await press('Add and scan next');

  expect(screen.getByText('2 added')).toBeOnTheScreen();
  await expectStoredItems([['Black', 2]]);
});

test('Undo takes back the last add', async () => {
  const { press, expectStoredItems } = await scanBarcode(BLACK_BARCODE);
  await press('Add and scan next');

  await press('Undo adding Black');

  await expectStoredItems([]);
});

test('the sheet says that the paint is already owned', async () => {
  await scanBarcode(BLACK_BARCODE, ({ inventory }) => inventory.addPaint(VALLEJO_BLACK, 2));

  expect(screen.getByText('owned ×2')).toBeOnTheScreen();
});

test('the sheet lists an owned paint of nearly the same color', async () => {
  await scanBarcode(BLACK_BARCODE, ({ inventory, catalogOverrides }) => {
    catalogOverrides.setColorOverride(ABADDON_BLACK.id, VALLEJO_BLACK.hex);
    inventory.addPaints([ABADDON_BLACK, MEPHISTON_RED]);
  });

  expect(screen.getByRole('heading', { name: 'You own a very similar paint' })).toBeOnTheScreen();
  expect(screen.getByText('Abaddon Black')).toBeOnTheScreen();
});

test('an unknown code is linked to the paint picked from search', async () => {
  const { press, readStoredState } = await identifyUnknownBarcode();

  await press('Add and scan next');

  expect((await readStoredState('catalogOverrides')).barcodeLinks).toEqual([
    { barcode: UNKNOWN_BARCODE, paintId: MEPHISTON_RED.id },
  ]);
});

test('an unknown code is not linked when its switch is turned off', async () => {
  const { press, readStoredState, expectStoredItems } = await identifyUnknownBarcode();

  await press(/Remember this barcode/, 'switch');
  await press('Add and scan next');

  await expectStoredItems([['Mephiston Red', 1]]);
  expect((await readStoredState('catalogOverrides')).barcodeLinks).toEqual([]);
});

test('an unknown code can be linked without adding a pot', async () => {
  const { press, readStoredState, expectStoredItems } = await identifyUnknownBarcode();

  await press('Remember without adding');

  expect((await readStoredState('catalogOverrides')).barcodeLinks).toHaveLength(1);
  await expectStoredItems([]);
});

test('a code reported while the camera stops opens no sheet', async () => {
  const { press, services } = await scanBarcode(UNKNOWN_BARCODE);
  const { onBarcodeScanned } = screen.UNSAFE_getByType(services.camera.BarcodeCameraView).props;
  await press('New custom paint');

  await act(async () => onBarcodeScanned(BLACK_BARCODE));

  expect(screen.queryByRole('heading', { name: 'Black' })).toBeNull();
});

test('a linked code finds its paint', async () => {
  await scanBarcode(UNKNOWN_BARCODE, ({ catalogOverrides }) =>
    catalogOverrides.linkBarcode(UNKNOWN_BARCODE, MEPHISTON_RED.id),
  );

  expect(screen.getByRole('heading', { name: 'Mephiston Red' })).toBeOnTheScreen();
});

test('with the camera denied, a typed code still finds its paint', async () => {
  const app = await renderInventory();
  app.services.controls.setDeviceState({ isCameraDenied: true });

  await typeBarcode(app, '8 429551 709507');

  expect(await screen.findByRole('heading', { name: 'Black' })).toBeOnTheScreen();
});

test.each([
  ['12345', 'A barcode has 8, 12 or 13 digits.'],
  ['8429551709508', 'One of the digits is wrong. Check them against the pot.'],
])('the typed code %s is kept and explained', async (text, expectedMessage) => {
  await typeBarcode(await renderInventory(), text);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText('Barcode')).toHaveDisplayValue(text);
});
