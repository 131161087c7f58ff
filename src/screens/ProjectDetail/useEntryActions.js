import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Info from 'lucide-react-native/icons/info';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '../../components/overlays/useOverlays';
import { useCatalog } from '../../modules/app/useCatalog';
import { useStores } from '../../modules/app/useStores';
import { resolvePaintReference } from '../../modules/catalog/paintReference';
import { getOwnedQuantity } from '../../modules/inventory/inventorySelectors';
import { getEntryPaintReferences } from '../../modules/projects/paletteEntry';
import { purchasePaint, revertPurchase } from '../../modules/shopping/purchasePaint';
import { useEntryEdits } from './useEntryEdits';

/** Returns `showEntryActions({name, moveActions})`, which shows the menu of a palette entry. */
export function useEntryActions(entry) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const catalog = useCatalog();
  const stores = useStores();
  const { editFields, swapPaint, removeFromPalette } = useEntryEdits(entry);
  const { showActionSheet, showToast } = useOverlays();

  function markAsOwned(paint) {
    const purchase = purchasePaint(stores, paint);
    showToast({
      message: t('results.actions.addedToInventory', { name: paint.name }),
      actionLabel: t('common.undo'),
      onAction: () => revertPurchase(stores, purchase),
    });
  }

  function createOwnershipAction() {
    const paint = catalog.getPaintById(entry.paintId);
    if (!paint || getOwnedQuantity(stores.inventory.getState(), paint.id) > 0) return null;
    return {
      label: t('projects.palette.markOwned'),
      icon: LibraryBig,
      onPress: () => markAsOwned(paint),
    };
  }

  function createDetailsAction(reference) {
    const paint = resolvePaintReference(catalog, reference);
    return (
      !paint.isMissing && {
        label: entry.mixture ? paint.name : t('projects.palette.paintDetails'),
        icon: Info,
        onPress: () => navigation.push('PaintDetail', { paintId: paint.id }),
      }
    );
  }

  return function showEntryActions({ name, moveActions }) {
    showActionSheet({
      title: name,
      actions: [
        ...getEntryPaintReferences(entry).map(createDetailsAction),
        !entry.mixture && createOwnershipAction(),
        { label: t('projects.palette.editEntry'), icon: Tag, onPress: () => editFields(name) },
        { label: t('projects.swap.title'), icon: ArrowLeftRight, onPress: swapPaint },
        ...moveActions,
        {
          label: t('projects.palette.remove'),
          icon: Trash,
          isDestructive: true,
          onPress: () => removeFromPalette(name),
        },
      ],
    });
  };
}
