import { useTranslation } from 'react-i18next';
import { useOverlays } from '../../../components/overlays/useOverlays';
import { useStores } from '../../../modules/app/useStores';

/** Returns `removeItem(paint)`, which deletes the inventory item, offers Undo and returns the item. */
export function useItemRemoval() {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const { inventory } = useStores();

  return function removeItem(paint) {
    const item = inventory.getState().removeItem(paint.id);
    if (!item) return null;
    showToast({
      message: t('inventory.removed', { name: paint.name }),
      actionLabel: t('common.undo'),
      onAction: () => inventory.getState().restoreItem(item),
    });
    return item;
  };
}
