import { createInventoryItem, updateInventoryItem } from '../inventory/inventoryItem';
import { planImport } from './planImport';

export function applyItemUpdates(items, updates) {
  const itemsByPaintId = new Map(items.map(item => [item.paintId, item]));
  for (const { paint, changes } of updates) {
    const item = itemsByPaintId.get(paint.id) ?? createInventoryItem(paint);
    itemsByPaintId.set(paint.id, updateInventoryItem(item, changes));
  }
  return [...itemsByPaintId.values()];
}

/**
 * Stores an import in one write; see `planImport`. Resolves to `{report, undoImport}`. Rejects
 * with AppError 'storageWriteFailed' and changes nothing if the write fails, as does `undoImport`.
 */
export async function applyImport({ stores, catalog }, entries, { mode, defaultBrandName }) {
  function commitState({ items, customPaints }) {
    return stores.persistence.commitChanges({
      inventory: { items },
      catalogOverrides: { customPaints },
    });
  }

  const previousState = {
    items: stores.inventory.getState().items,
    customPaints: stores.catalogOverrides.getState().customPaints,
  };
  const brands = catalog.getBrands();
  const plan = planImport(entries, { ...previousState, brands, mode, defaultBrandName });
  await commitState({
    items: applyItemUpdates(previousState.items, plan.updates),
    customPaints: plan.customPaints,
  });
  return { report: plan.report, undoImport: () => commitState(previousState) };
}
