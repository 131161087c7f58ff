import * as v from 'valibot';
import { canonicalizePaintReference } from '../catalog/paintReference';
import { inventoryItemSchema, mergeInventoryItems } from './inventoryItem';

export const inventoryDocument = {
  name: 'inventory',
  version: 1,
  migrations: [],
  schema: v.object({ items: v.array(inventoryItemSchema) }),

  canonicalize({ items }, catalog) {
    const itemsByPaintId = new Map();
    for (const storedItem of items) {
      const item = canonicalizePaintReference(catalog, storedItem);
      const duplicate = itemsByPaintId.get(item.paintId);
      itemsByPaintId.set(item.paintId, duplicate ? mergeInventoryItems(duplicate, item) : item);
    }
    return { items: [...itemsByPaintId.values()] };
  },
};
