import { screen } from '@testing-library/react-native';
import { MEPHISTON_RED } from '../../../test/fixtures/paints';
import { renderInventory } from '../../../test/inventorySteps';

async function openShoppingList() {
  const app = await renderInventory(({ shopping }) => shopping.addPaints([MEPHISTON_RED]));
  await app.press('To buy · 1');
  return app;
}

test('ticking a paint moves it into the inventory', async () => {
  const { press, expectStoredItems } = await openShoppingList();

  await press('Bought Mephiston Red', 'checkbox');

  expect(screen.getByRole('heading', { name: 'Nothing to buy' })).toBeOnTheScreen();
  await expectStoredItems([['Mephiston Red', 1]]);
});

test('Undo moves a ticked paint back to the list', async () => {
  const { press, expectStoredItems } = await openShoppingList();
  await press('Bought Mephiston Red', 'checkbox');

  await press('Undo');

  expect(screen.getByRole('checkbox', { name: 'Bought Mephiston Red' })).toBeOnTheScreen();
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
