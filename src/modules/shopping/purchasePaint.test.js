import { MEPHISTON_RED } from '../../../test/fixtures/paints';
import { createInventoryStore } from '../inventory/createInventoryStore';
import { createShoppingStore } from './createShoppingStore';
import { purchasePaint, revertPurchase } from './purchasePaint';

function createStoresWithShoppingList(paints) {
  const stores = { inventory: createInventoryStore(), shopping: createShoppingStore() };
  stores.shopping.getState().addPaints(paints);
  return stores;
}

test('purchasePaint moves a paint from the shopping list to the inventory', () => {
  const stores = createStoresWithShoppingList([MEPHISTON_RED]);

  purchasePaint(stores, MEPHISTON_RED);

  expect(stores.shopping.getState().items).toEqual([]);
  expect(stores.inventory.getState().items).toMatchObject([{ quantity: 1 }]);
});

test('revertPurchase moves the paint back to the shopping list', () => {
  const stores = createStoresWithShoppingList([MEPHISTON_RED]);

  revertPurchase(stores, purchasePaint(stores, MEPHISTON_RED));

  expect(stores.shopping.getState().items).toMatchObject([{ paintId: MEPHISTON_RED.id }]);
  expect(stores.inventory.getState().items).toEqual([]);
});

test('revertPurchase does not list a paint that was never on the shopping list', () => {
  const stores = createStoresWithShoppingList([]);

  revertPurchase(stores, purchasePaint(stores, MEPHISTON_RED));

  expect(stores.shopping.getState().items).toEqual([]);
});
