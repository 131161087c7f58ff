import { useState } from 'react';
import { useServices } from '../../modules/app/useServices';
import { useStores } from '../../modules/app/useStores';
import { getInventoryItem, getOwnedQuantity } from '../../modules/inventory/inventorySelectors';
import { useItemRemoval } from '../shared/inventory/useItemRemoval';

/**
 * Returns `toggleOwned(paint)`. A paint that is unchecked and checked again gets its item back, so
 * that a stray tap loses neither the quantity nor the note.
 */
export function useOwnedToggle() {
  const { haptics } = useServices();
  const { inventory } = useStores();
  const removeItem = useItemRemoval();
  const [removedItems] = useState(() => new Map());

  return function toggleOwned(paint) {
    const state = inventory.getState();
    haptics.triggerLightImpact();
    if (getOwnedQuantity(state, paint.id) > 0) {
      removedItems.set(paint.id, removeItem(paint));
    } else if (removedItems.has(paint.id) && !getInventoryItem(state, paint.id)) {
      state.restoreItem(removedItems.get(paint.id));
    } else {
      state.addPaint(paint);
    }
  };
}
