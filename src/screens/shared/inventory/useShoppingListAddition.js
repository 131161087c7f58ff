import { useTranslation } from 'react-i18next';
import { useOverlays } from '../../../components/overlays/useOverlays';
import { useStores } from '../../../modules/app/useStores';

/** Returns `addToShoppingList(paint)`, which confirms with a toast. */
export function useShoppingListAddition() {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const { shopping } = useStores();

  return function addToShoppingList(paint) {
    shopping.getState().addPaints([paint]);
    showToast({ message: t('inventory.shopping.listed', { name: paint.name }) });
  };
}
