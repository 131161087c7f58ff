import { screen } from '@testing-library/react-native';
import { KHORNE_RED, MEPHISTON_RED } from '../../../test/fixtures/paints';
import { renderInventory } from '../../../test/inventorySteps';

async function openShoppingList(paints = [MEPHISTON_RED]) {
  const app = await renderInventory(({ shopping }) => shopping.addPaints(paints));
  await app.press(`To buy · ${paints.length}`);
  return app;
}

test('checking a paint moves it into the inventory', async () => {
  const { press, expectStoredItems, readStoredState } = await openShoppingList();

  await press('Bought Mephiston Red', 'checkbox');

  await expectStoredItems([['Mephiston Red', 1]]);
  expect((await readStoredState('shopping')).items).toEqual([]);
});

test('a bought paint keeps its row, checked', async () => {
  const { press } = await openShoppingList();

  await press('Bought Mephiston Red', 'checkbox');

  expect(screen.getByRole('checkbox', { name: 'Bought Mephiston Red' })).toBeChecked();
});

test('unchecking a bought paint reverts that purchase, not the latest one', async () => {
  const { press, expectStoredItems } = await openShoppingList([MEPHISTON_RED, KHORNE_RED]);
  await press('Bought Mephiston Red', 'checkbox');
  await press('Bought Khorne Red', 'checkbox');

  await press('Bought Mephiston Red', 'checkbox');

  await expectStoredItems([['Khorne Red', 1]]);
});

test('Undo moves a bought paint back to the list', async () => {
  const { press, expectStoredItems } = await openShoppingList();
  await press('Bought Mephiston Red', 'checkbox');

  await press('Undo adding Mephiston Red');

  expect(screen.getByRole('checkbox', { name: 'Bought Mephiston Red' })).not.toBeChecked();
  await expectStoredItems([]);
});

test('removing a paint does not add it to the inventory', async () => {
  const { press, expectStoredItems, readStoredState } = await openShoppingList();

  await press('Remove Mephiston Red');

  expect((await readStoredState('shopping')).items).toEqual([]);
  await expectStoredItems([]);
});

test('a paint is added from the catalog search', async () => {
  const { press, user } = await openShoppingList();

  await press('Add to shopping list');
  await user.paste(screen.getByRole('searchbox'), 'leadbelcher');
  await press(/Leadbelcher/);

  expect(await screen.findByRole('checkbox', { name: 'Bought Leadbelcher' })).toBeOnTheScreen();
});

test('Copy as text puts the list on the clipboard', async () => {
  const { press, services } = await openShoppingList();

  await press('Copy as text');

  expect(services.clipboard.copyText).toHaveBeenCalledWith(
    'Citadel\n- Mephiston Red (Base, 21-03)',
  );
});

test('Copy as text leaves out a bought paint', async () => {
  const { press, services } = await openShoppingList([MEPHISTON_RED, KHORNE_RED]);
  await press('Bought Mephiston Red', 'checkbox');

  await press('Copy as text');

  expect(services.clipboard.copyText).toHaveBeenCalledWith('Citadel\n- Khorne Red (Base, 21-04)');
});
