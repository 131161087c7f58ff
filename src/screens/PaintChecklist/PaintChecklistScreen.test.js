import { screen } from '@testing-library/react-native';
import { sampleCatalogData } from '../../../dev/sampleCatalog/sampleCatalogData';
import { ABADDON_BLACK } from '../../../test/fixtures/paints';
import { renderInventory } from '../../../test/inventorySteps';

const LINE_PAINT_COUNT = sampleCatalogData.paints.filter(
  paint => paint.brandId === 'citadel' && paint.line === 'Base',
).length;

async function openChecklist(seedStores) {
  const app = await renderInventory(seedStores);
  await app.press('Add paint');
  await app.press(/^Base/);
  return app;
}

function seedTwoPots({ inventory }) {
  inventory.addPaint(ABADDON_BLACK, 2);
}

test('one tap adds a paint and updates the owned count', async () => {
  const { press, expectStoredItems } = await openChecklist();

  await press(/Abaddon Black/, 'checkbox');

  expect(screen.getByText(`1 of ${LINE_PAINT_COUNT} owned`)).toBeOnTheScreen();
  await expectStoredItems([['Abaddon Black', 1]]);
});

test('unchecking an owned paint can be undone', async () => {
  const { press, expectStoredItems } = await openChecklist(seedTwoPots);

  await press(/Abaddon Black/, 'checkbox');
  await expectStoredItems([]);
  await press('Undo');

  await expectStoredItems([['Abaddon Black', 2]]);
});

test('unchecking and checking again keeps the quantity', async () => {
  const { press, expectStoredItems } = await openChecklist(seedTwoPots);

  await press(/Abaddon Black/, 'checkbox');
  await press(/Abaddon Black/, 'checkbox');

  await expectStoredItems([['Abaddon Black', 2]]);
});

test('Undo after checking again adds no pot', async () => {
  const { press, expectStoredItems } = await openChecklist(seedTwoPots);
  await press(/Abaddon Black/, 'checkbox');
  await press(/Abaddon Black/, 'checkbox');

  await press('Undo');

  await expectStoredItems([['Abaddon Black', 2]]);
});

test('Select all adds one of each paint that is not owned yet', async () => {
  const { press, readStoredState } = await openChecklist(seedTwoPots);

  await press('Select all');

  const { items } = await readStoredState('inventory');
  expect(items.map(item => item.quantity)).toEqual([2, ...Array(LINE_PAINT_COUNT - 1).fill(1)]);
});

test('Undo after Select all keeps what was owned before', async () => {
  const { press, expectStoredItems } = await openChecklist(seedTwoPots);
  await press('Select all');

  await press('Undo');

  await expectStoredItems([['Abaddon Black', 2]]);
});
