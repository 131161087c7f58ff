import sortBy from 'lodash/sortBy';
import { buildSearchIndex } from '../catalog/buildSearchIndex';
import { resolvePaintReference } from '../catalog/paintReference';
import { querySearchIndex } from '../catalog/querySearchIndex';
import { groupPaintsByBrand } from './groupPaintsByBrand';
import { getOwnedQuantity } from './inventorySelectors';
import { sortPaints } from './sortPaints';

export const INVENTORY_SORT_KEYS = ['brand', 'name', 'quantity', 'color'];

/** Returns the paint of every item. Sorting by quantity lists the lowest quantity first. */
export function listInventoryPaints(inventoryState, catalog, sortKey) {
  const paints = inventoryState.items.map(item => resolvePaintReference(catalog, item));
  if (sortKey === 'brand') {
    const groups = groupPaintsByBrand(sortPaints(paints, 'name'), catalog.getBrands());
    return groups.flatMap(group => group.paints);
  }
  if (sortKey === 'quantity') {
    return sortBy(sortPaints(paints, 'name'), paint => getOwnedQuantity(inventoryState, paint.id));
  }
  return sortPaints(paints, sortKey);
}

/**
 * Returns `filterPaints({query, brandIds, maxQuantity}, inventoryState)` over `paints`, keeping
 * their order. An empty `brandIds` means every brand. The search index covers only `paints`, so it
 * is small and also finds paints that have left the catalog.
 */
export function createInventoryFilter(paints, brands) {
  let searchIndex;

  function searchPaints(query) {
    searchIndex ??= buildSearchIndex(paints, brands);
    const hits = new Set(querySearchIndex(searchIndex, query));
    return paints.filter(paint => hits.has(paint));
  }

  return function filterPaints(
    { query = '', brandIds = [], maxQuantity = Infinity },
    inventoryState,
  ) {
    return (query.trim() ? searchPaints(query) : paints).filter(
      paint =>
        (brandIds.length === 0 || brandIds.includes(paint.brandId)) &&
        getOwnedQuantity(inventoryState, paint.id) <= maxQuantity,
    );
  };
}
