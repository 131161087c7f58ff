import { MEPHISTON_RED, NULN_OIL } from '../../../test/fixtures/paints';
import { createShoppingStore } from './createShoppingStore';
import { isOnShoppingList } from './shoppingSelectors';

test('addPaints lists each paint once', () => {
  const store = createShoppingStore();

  store.getState().addPaints([MEPHISTON_RED]);
  store.getState().addPaints([MEPHISTON_RED, NULN_OIL, NULN_OIL]);

  expect(store.getState().items.map(item => item.paintId)).toEqual([MEPHISTON_RED.id, NULN_OIL.id]);
});

test('removePaint removes only that paint', () => {
  const store = createShoppingStore();
  store.getState().addPaints([MEPHISTON_RED, NULN_OIL]);

  store.getState().removePaint(MEPHISTON_RED.id);

  expect(isOnShoppingList(store.getState(), MEPHISTON_RED.id)).toBe(false);
  expect(isOnShoppingList(store.getState(), NULN_OIL.id)).toBe(true);
});
