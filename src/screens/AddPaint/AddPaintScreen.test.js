import { screen } from '@testing-library/react-native';
import { createTestCatalogData } from '../../../test/fixtures/createTestCatalogData';
import { renderInventory } from '../../../test/inventorySteps';
import { createMemoryServices } from '../../../test/services/createMemoryServices';

async function searchCatalog(query) {
  const app = await renderInventory();
  await app.press('Add paint');
  await app.user.paste(screen.getByRole('searchbox'), query);
  return app;
}

test('the results stay open after each add', async () => {
  const { press, expectStoredItems } = await searchCatalog('citadel base red');

  await press('Add Mephiston Red');
  await press('Add Khorne Red');

  expect(screen.getByText('2 added')).toBeOnTheScreen();
  await expectStoredItems([
    ['Mephiston Red', 1],
    ['Khorne Red', 1],
  ]);
});

test('Undo takes back the last add only', async () => {
  const { press, expectStoredItems } = await searchCatalog('citadel base red');
  await press('Add Mephiston Red');
  await press('Add Khorne Red');

  await press('Undo adding Khorne Red');

  await expectStoredItems([['Mephiston Red', 1]]);
});

test('a search with no results offers a custom paint of that name', async () => {
  const { press } = await searchCatalog('homemade');

  await press('New custom paint');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('homemade');
});

test('a brand that is not a favourite is reached through the brand sheet', async () => {
  const { press } = await searchCatalog('');

  await press('Brands');
  await press('Pro Acryl', 'radio');

  expect(await screen.findByRole('radio', { name: 'Pro Acryl', checked: true })).toBeOnTheScreen();
});

test('a search with results also offers a custom paint', async () => {
  await searchCatalog('khorne');

  expect(screen.getByRole('button', { name: 'Add Khorne Red' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New custom paint' })).toBeOnTheScreen();
});

test('the count of a line leaves out its discontinued paints, as its checklist does', async () => {
  const catalogData = createTestCatalogData([
    { line: 'Base' },
    { line: 'Base', discontinued: true },
  ]);
  const catalogLoader = { loadCatalogData: async () => catalogData };
  const { press } = await renderInventory(undefined, createMemoryServices({ catalogLoader }));

  await press('Add paint');

  expect(await screen.findByText('0 of 1 owned')).toBeOnTheScreen();
});
