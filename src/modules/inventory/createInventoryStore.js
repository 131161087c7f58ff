import { createStore } from 'zustand/vanilla';
import { createInventoryItem, mergeInventoryItems, updateInventoryItem } from './inventoryItem';
import { getInventoryItem, getItemsByPaintId } from './inventorySelectors';

/**
 * The paints the user owns, one item per paint.
 *
 * An addition, `{paintId, addedQuantity, isNewItem}`, records what one add really changed, so that
 * `revertAdditions` can take it back without discarding later changes.
 */
export function createInventoryStore() {
  return createStore((set, get) => {
    /** Calls `modify` with a mutable copy of the paint id to item map and stores the result. */
    function modifyItems(modify) {
      const itemsByPaintId = new Map(getItemsByPaintId(get()));
      modify(itemsByPaintId);
      set({ items: [...itemsByPaintId.values()] });
    }

    function upsertItem(paint, changes) {
      const item = getInventoryItem(get(), paint.id) ?? createInventoryItem(paint);
      modifyItems(items => items.set(paint.id, updateInventoryItem(item, changes)));
    }

    return {
      items: [],

      /** Returns the addition. */
      addPaint(paint, quantity = 1) {
        return get().addPaints([paint], quantity)[0];
      },

      /** Adds `quantity` of each paint and returns the additions. */
      addPaints(paints, quantity = 1) {
        const additions = [];
        modifyItems(items => {
          for (const paint of paints) {
            const isNewItem = !items.has(paint.id);
            const item = items.get(paint.id) ?? createInventoryItem(paint);
            const updatedItem = updateInventoryItem(item, { quantity: item.quantity + quantity });
            const addedQuantity = updatedItem.quantity - item.quantity;
            items.set(paint.id, updatedItem);
            additions.push({ paintId: paint.id, addedQuantity, isNewItem });
          }
        });
        return additions;
      },

      revertAdditions(additions) {
        modifyItems(items => {
          for (const { paintId, addedQuantity, isNewItem } of [...additions].reverse()) {
            const item = items.get(paintId);
            if (!item) {
              continue;
            }
            const quantity = item.quantity - addedQuantity;
            if (isNewItem && quantity <= 0 && !item.note) {
              items.delete(paintId);
            } else {
              items.set(paintId, updateInventoryItem(item, { quantity }));
            }
          }
        });
      },

      setQuantity(paint, quantity) {
        upsertItem(paint, { quantity });
      },

      /** A paint with no item gets one with quantity 0, unless `note` is empty. */
      setNote(paint, note) {
        if (note !== (getInventoryItem(get(), paint.id)?.note ?? '')) {
          upsertItem(paint, { note });
        }
      },

      /** Returns the removed item, or null if the paint had none. */
      removeItem(paintId) {
        const item = getInventoryItem(get(), paintId);
        modifyItems(items => items.delete(paintId));
        return item;
      },

      /** Reverts `removeItem`, merging with any item that the paint has gained since. */
      restoreItem(item) {
        const newerItem = getInventoryItem(get(), item.paintId);
        if (newerItem?.id === item.id) {
          return;
        }
        modifyItems(items =>
          items.set(item.paintId, newerItem ? mergeInventoryItems(item, newerItem) : item),
        );
      },
    };
  });
}
