import { MEPHISTON_RED } from '../../../test/fixtures/paints';
import { inventoryDocument } from './inventoryDocument';
import { createInventoryItem } from './inventoryItem';

function createItem(paintId, fields) {
  return { ...createInventoryItem({ ...MEPHISTON_RED, id: paintId }), ...fields };
}

test('canonicalize merges the items of a former id and its canonical id', () => {
  const catalog = { getPaintById: () => MEPHISTON_RED };
  const items = [
    createItem('former-id', { quantity: 2, note: 'Old pot' }),
    createItem(MEPHISTON_RED.id, { quantity: 1, note: 'New pot' }),
  ];

  expect(inventoryDocument.canonicalize({ items }, catalog).items).toMatchObject([
    { paintId: MEPHISTON_RED.id, quantity: 3, note: 'Old pot\nNew pot' },
  ]);
});

test('canonicalize keeps an item whose paint left the catalog', () => {
  const catalog = { getPaintById: () => null };
  const items = [createItem('removed-id', { quantity: 1 })];

  expect(inventoryDocument.canonicalize({ items }, catalog).items).toEqual(items);
});
