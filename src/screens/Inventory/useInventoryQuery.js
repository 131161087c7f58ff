import { useMemo, useState } from 'react';
import { useCatalog } from '../../modules/app/useCatalog';
import { groupPaintsByBrand } from '../../modules/inventory/groupPaintsByBrand';
import { createInventoryFilter, listInventoryPaints } from '../../modules/inventory/queryInventory';
import { useSetting } from '../shared/useSetting';
import { useInventorySnapshot } from './useInventorySnapshot';

const EMPTY_FILTER = { query: '', brandIds: [], isLowOnly: false };

/** Holds the search, filters and sort order of the inventory, and the paints that they select. */
export function useInventoryQuery() {
  const catalog = useCatalog();
  const [sortKey, storeSortKey] = useSetting('inventorySortKey');
  const [lowStockThreshold] = useSetting('lowStockThreshold');
  const [snapshot, refreshSnapshot] = useInventorySnapshot();
  const [enteredFilter, setEnteredFilter] = useState(EMPTY_FILTER);

  const { brands, filterPaints } = useMemo(() => {
    const allPaints = listInventoryPaints(snapshot, catalog, sortKey);
    return {
      brands: groupPaintsByBrand(allPaints, catalog.getBrands()),
      filterPaints: createInventoryFilter(allPaints, catalog.getBrands()),
    };
  }, [snapshot, catalog, sortKey]);

  // A brand whose last item was deleted has no chip, so it must stop filtering too.
  const filter = useMemo(
    () => ({
      ...enteredFilter,
      brandIds: enteredFilter.brandIds.filter(id => brands.some(brand => brand.brandId === id)),
      maxQuantity: enteredFilter.isLowOnly ? lowStockThreshold : Infinity,
    }),
    [enteredFilter, brands, lowStockThreshold],
  );
  const paints = useMemo(() => filterPaints(filter, snapshot), [filterPaints, filter, snapshot]);

  function updateFilter(changes) {
    refreshSnapshot();
    setEnteredFilter({ ...enteredFilter, ...changes });
  }

  function setSortKey(newSortKey) {
    refreshSnapshot();
    storeSortKey(newSortKey);
  }

  return {
    isEmpty: snapshot.items.length === 0,
    paints,
    brands,
    filter,
    updateFilter,
    clearFilter: () => updateFilter(EMPTY_FILTER),
    sortKey,
    setSortKey,
  };
}
