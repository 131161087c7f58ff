import { memoizeByReference } from '../../utils/memoizeByReference';

const indexItems = memoizeByReference(items => new Map(items.map(item => [item.paintId, item])));

const listOwnedPaintIds = memoizeByReference(items =>
  items.filter(item => item.quantity > 0).map(item => item.paintId),
);

export function getItemsByPaintId(state) {
  return indexItems(state.items);
}

export function getInventoryItem(state, paintId) {
  return getItemsByPaintId(state).get(paintId) ?? null;
}

export function getOwnedQuantity(state, paintId) {
  return getInventoryItem(state, paintId)?.quantity ?? 0;
}

/** Ids of the paints with a quantity above 0. The array is the same until `items` changes. */
export function getOwnedPaintIds(state) {
  return listOwnedPaintIds(state.items);
}

export function countOwnedPaints(state, paints) {
  return paints.filter(paint => getOwnedQuantity(state, paint.id) > 0).length;
}
