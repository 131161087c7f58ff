import { memoizeByReference } from '../../utils/memoizeByReference';

const collectPaintIds = memoizeByReference(items => new Set(items.map(item => item.paintId)));

export function isOnShoppingList(state, paintId) {
  return collectPaintIds(state.items).has(paintId);
}
