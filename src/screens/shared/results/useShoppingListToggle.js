import { useTranslation } from 'react-i18next';
import { useOverlays } from '../../../components/overlays/useOverlays';
import { useStores } from '../../../modules/app/useStores';
import { isOnShoppingList } from '../../../modules/shopping/shoppingSelectors';

/** Returns `toggleShoppingListItem(paint)`, which confirms with a toast that offers undo. */
export function useShoppingListToggle() {
  const { t } = useTranslation();
  const { shopping } = useStores();
  const { showToast } = useOverlays();

  return function toggleShoppingListItem(paint) {
    const { addPaints, removePaint } = shopping.getState();
    const setListed = isListed => (isListed ? addPaints([paint]) : removePaint(paint.id));
    const wasListed = isOnShoppingList(shopping.getState(), paint.id);

    setListed(!wasListed);
    showToast({
      message: t(`results.actions.${wasListed ? 'removedFromList' : 'addedToList'}`, {
        name: paint.name,
      }),
      actionLabel: t('common.undo'),
      onAction: () => setListed(wasListed),
    });
  };
}
