import { fireEvent, screen } from '@testing-library/react-native';
import { MEPHISTON_RED } from '../../../test/fixtures/paints';
import { layOutPhoto, PHOTO_SIZE, tapPhoto } from '../../../test/pickerSteps';
import { renderPaintDetail } from '../../../test/resultsSteps';

const LINKED_BARCODE = '4006381333931';
const correctColor = ({ catalogOverrides }) =>
  catalogOverrides.setColorOverride(MEPHISTON_RED.id, '#AA2211');
const linkBarcode = ({ catalogOverrides }) =>
  catalogOverrides.linkBarcode(LINKED_BARCODE, MEPHISTON_RED.id);
const addCustomPaint = ({ catalogOverrides }) =>
  catalogOverrides.addCustomPaint({
    brandName: 'Mine',
    name: 'Old Moss',
    paintType: 'opaque',
    hex: '#335522',
  });

async function openMenu(seedStores, paintName = 'Mephiston Red') {
  const app = await renderPaintDetail(paintName, seedStores);
  await app.press('More actions');
  return app;
}

async function submitHex({ press }, text) {
  await press('Correct colour with a hex code');
  fireEvent.changeText(screen.getByLabelText('Hex code'), text);
  await press('Use this colour');
}

async function readColorOverrides({ readStoredState }) {
  return (await readStoredState('catalogOverrides')).colorOverrides;
}

test('a typed hex corrects the color and marks the paint', async () => {
  const app = await openMenu();

  await submitHex(app, 'a3201a');

  expect(screen.getByText('#A3201A · Matte')).toBeOnTheScreen();
  expect(screen.getByText('Your colour')).toBeOnTheScreen();
});

test('an invalid hex shows an error and changes nothing', async () => {
  const app = await openMenu();

  await submitHex(app, 'red');

  expect(screen.getByRole('alert')).toHaveTextContent(/Use 6 digits/);
  expect(await readColorOverrides(app)).toEqual([]);
});

test('a color sampled from a photo corrects the color', async () => {
  const app = await openMenu();
  app.services.controls.queueGalleryImage({ ...PHOTO_SIZE, hex: '#B02018' });

  await app.press(/Correct colour from a photo/);
  await app.press('Gallery');
  await layOutPhoto();
  await tapPhoto();
  await app.press('Use this colour');

  expect(await screen.findByText('#B02018 · Matte')).toBeOnTheScreen();
});

test('Undo restores the previous correction', async () => {
  const app = await openMenu(correctColor);
  await submitHex(app, '#000000');

  await app.press('Undo');

  expect(await readColorOverrides(app)).toEqual([{ paintId: MEPHISTON_RED.id, hex: '#AA2211' }]);
});

test('Reset removes the correction', async () => {
  const app = await openMenu(correctColor);

  await app.press(/Reset to the catalog colour/);

  expect(await readColorOverrides(app)).toEqual([]);
});

test('Copy puts the name, brand, line and SKU on the clipboard', async () => {
  const { press, services } = await openMenu();

  await press('Copy name and code');

  expect(services.clipboard.copyText).toHaveBeenCalledWith(
    'Mephiston Red · Citadel · Base · 21-03',
  );
});

test('a linked barcode can be unlinked', async () => {
  const { press, readStoredState } = await openMenu(linkBarcode);

  await press('Barcodes');
  await press(`Unlink ${LINKED_BARCODE}`);

  expect((await readStoredState('catalogOverrides')).barcodeLinks).toEqual([]);
});

test('a catalog barcode has no Unlink button', async () => {
  const { press } = await openMenu(undefined, 'Bone White');

  await press('Barcodes');

  expect(screen.getByText('From the catalog')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Unlink/ })).toBeNull();
});

test('Remove from inventory deletes the item', async () => {
  const { press, readStoredState } = await openMenu(({ inventory }) =>
    inventory.addPaint(MEPHISTON_RED),
  );

  await press('Remove from inventory');

  expect((await readStoredState('inventory')).items).toEqual([]);
});

test('Edit opens the form of a custom paint', async () => {
  const { press } = await openMenu(addCustomPaint, 'Old Moss');

  await press('Edit paint');

  expect(await screen.findByDisplayValue('Old Moss')).toBeOnTheScreen();
});

test('deleting a custom paint from its form returns to the search', async () => {
  const { press } = await openMenu(addCustomPaint, 'Old Moss');
  await press('Edit paint');

  await press('Delete paint');
  await press('Delete');

  expect(await screen.findByRole('heading', { name: 'Find a paint' })).toBeOnTheScreen();
});
