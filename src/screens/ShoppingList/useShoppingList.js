import uniqBy from 'lodash/uniqBy';
import { useCatalog } from '../../modules/app/useCatalog';
import { useStoreState } from '../../modules/app/useStores';
import { resolvePaintReference } from '../../modules/catalog/paintReference';
import { groupShoppingPaints } from '../../modules/shopping/shoppingList';
import { usePurchaseLog } from '../shared/inventory/usePurchaseLog';

/**
 * A paint bought on this screen leaves the stored list but keeps its row, checked, so that no other
 * row moves under the finger. `visibleGroups` includes those paints and `listedGroups` does not.
 */
export function useShoppingList() {
  const catalog = useCatalog();
  const purchaseLog = usePurchaseLog();
  const items = useStoreState('shopping', state => state.items);
  const listedPaints = items.map(item => resolvePaintReference(catalog, item));
  const boughtPaints = purchaseLog.purchases.map(purchase => purchase.paint);
  const visiblePaints = uniqBy([...listedPaints, ...boughtPaints], 'id');

  return {
    purchaseLog,
    listedGroups: groupShoppingPaints(listedPaints, catalog.getBrands()),
    visibleGroups: groupShoppingPaints(visiblePaints, catalog.getBrands()),
  };
}
