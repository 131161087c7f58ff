import { useTranslation } from 'react-i18next';
import { useOverlays } from '../../components/overlays/useOverlays';
import { useStores } from '../../modules/app/useStores';
import { isOnShoppingList } from '../../modules/shopping/shoppingSelectors';
import { useShoppingListAddition } from '../shared/inventory/useShoppingListAddition';

/** Returns `changeQuantity(quantity)` for `paint`. At 0 it offers the shopping list in a toast. */
export function useQuantityChange(paint) {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const { inventory, shopping } = useStores();
  const addToShoppingList = useShoppingListAddition();

  return function changeQuantity(quantity) {
    inventory.getState().setQuantity(paint, quantity);
    if (quantity === 0 && !isOnShoppingList(shopping.getState(), paint.id)) {
      showToast({
        message: t('inventory.outOfStock', { name: paint.name }),
        actionLabel: t('inventory.shopping.buyMore'),
        onAction: () => addToShoppingList(paint),
      });
    }
  };
}
