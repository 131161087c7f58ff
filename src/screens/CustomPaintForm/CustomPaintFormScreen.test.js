import { screen } from '@testing-library/react-native';
import { renderInventory } from '../../../test/inventorySteps';
import { convertCustomRecordToPaint } from '../../modules/catalog/customPaint';

async function fillFields({ user }, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await user.paste(await screen.findByLabelText(label), value);
  }
}

async function openNewForm() {
  const app = await renderInventory();
  await app.press('Add paint');
  await app.press('New custom paint');
  return app;
}

test('a saved paint is stored with its type and color, and is owned', async () => {
  const app = await openNewForm();
  await fillFields(app, { Name: 'Verdigris', Brand: 'Home mix', Colour: '3a9' });
  await app.press('Wash', 'radio');

  await app.press('Save');

  await app.expectStoredItems([['Verdigris', 1]]);
  expect((await app.readStoredState('catalogOverrides')).customPaints).toMatchObject([
    { brandName: 'Home mix', paintType: 'wash', hex: '#33AA99' },
  ]);
});

test('invalid fields are explained and nothing is stored', async () => {
  const app = await openNewForm();
  await fillFields(app, { Brand: 'Home mix', Colour: 'green' });

  await app.press('Save');

  expect(await screen.findByText('Fill this in to save.')).toBeOnTheScreen();
  expect(screen.getByText('Use a hex code such as #960C09.')).toBeOnTheScreen();
  expect((await app.readStoredState('catalogOverrides')).customPaints).toEqual([]);
});

test('a brand suggestion completes the field', async () => {
  const app = await openNewForm();
  await fillFields(app, { Brand: 'vall' });

  await app.press('Vallejo');

  expect(screen.getByLabelText('Brand')).toHaveDisplayValue('Vallejo');
});

test('leaving with typed text asks first', async () => {
  const app = await openNewForm();
  await fillFields(app, { Name: 'Verdigris' });

  await app.press('Back');
  await app.press('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Verdigris');
});

test('a paint created for an unknown barcode is linked to it', async () => {
  const app = await renderInventory();
  await app.openBarcodeScanner();
  await app.feedBarcode('4006381333931');
  await app.press('New custom paint');
  await fillFields(app, { Name: 'Verdigris', Brand: 'Home mix' });

  await app.press('Save');

  const { customPaints, barcodeLinks } = await app.readStoredState('catalogOverrides');
  expect(barcodeLinks).toEqual([{ barcode: '4006381333931', paintId: customPaints[0].id }]);
});

async function openEditForm() {
  const app = await renderInventory(({ catalogOverrides, inventory, shopping }) => {
    const fields = { brandName: 'Home mix', name: 'Verdigris', paintType: 'wash', hex: '#33AA99' };
    const paint = convertCustomRecordToPaint(catalogOverrides.addCustomPaint(fields), []);
    inventory.addPaint(paint);
    shopping.addPaints([paint]);
  });
  await app.press(/Swatch of Verdigris/);
  await app.press('More actions');
  await app.press(/^Edit/);
  return app;
}

test('an edit changes the paint and adds no pot', async () => {
  const app = await openEditForm();
  await fillFields(app, { Name: 'Patina' });

  await app.press('Save');

  expect(await screen.findByRole('heading', { name: 'Patina' })).toBeOnTheScreen();
  expect((await app.readStoredState('inventory')).items).toMatchObject([{ quantity: 1 }]);
});

test('deleting a paint also removes its inventory and shopping items', async () => {
  const app = await openEditForm();

  await app.press('Delete paint');
  await app.press('Delete');

  expect(await screen.findByRole('heading', { name: 'Your shelf is empty' })).toBeOnTheScreen();
  expect((await app.readStoredState('catalogOverrides')).customPaints).toEqual([]);
  expect((await app.readStoredState('shopping')).items).toEqual([]);
});

test('a brand is suggested for one of its aliases', async () => {
  const app = await openNewForm();

  await fillFields(app, { Brand: 'games work' });

  expect(screen.getByRole('button', { name: 'Citadel' })).toBeOnTheScreen();
});
