import { StackActions, useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import LibraryBig from 'lucide-react-native/icons/library-big';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import SwatchBook from 'lucide-react-native/icons/swatch-book';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '../../../components/overlays/useOverlays';
import { useStores, useStoreState } from '../../../modules/app/useStores';
import { isOnShoppingList } from '../../../modules/shopping/shoppingSelectors';
import { useAddToProject } from '../projects/useAddToProject';
import { useShoppingListToggle } from './useShoppingListToggle';

/**
 * Returns what a painter can do with a result: `openPaint(paint)`, `showActions(entry)` for a
 * palette entry draft that has a paint, and `addEntries(entries)`, which is null with projects off.
 */
export function useResultActions(photo) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { inventory, shopping } = useStores();
  const { showActionSheet, showToast } = useOverlays();
  const projectsEnabled = useStoreState('settings', state => state.projectsEnabled);
  const addToProject = useAddToProject();
  const toggleShoppingListItem = useShoppingListToggle();

  function openPaint(paint) {
    navigation.dispatch(StackActions.push('PaintDetail', { paintId: paint.id }));
  }

  function addEntries(entries) {
    return addToProject({ entries, photo });
  }

  function addToInventory(paint) {
    const { addPaint, revertAdditions } = inventory.getState();
    const addition = addPaint(paint);
    if (addition.addedQuantity === 0) {
      showToast({ message: t('results.actions.quantityAtMaximum', { name: paint.name }) });
      return;
    }
    showToast({
      message: t('results.actions.addedToInventory', { name: paint.name }),
      actionLabel: t('common.undo'),
      onAction: () => revertAdditions([addition]),
    });
  }

  function showActions(entry) {
    const { paint } = entry;
    const isListed = isOnShoppingList(shopping.getState(), paint.id);
    showActionSheet({
      title: paint.name,
      actions: [
        {
          label: t('results.actions.addToInventory'),
          icon: LibraryBig,
          onPress: () => addToInventory(paint),
        },
        projectsEnabled && {
          label: t('results.actions.addToProject'),
          icon: SwatchBook,
          onPress: () => addEntries([entry]),
        },
        {
          label: t(isListed ? 'results.actions.removeFromList' : 'results.actions.addToList'),
          icon: ShoppingBasket,
          onPress: () => toggleShoppingListItem(paint),
        },
        {
          label: t('results.tabs.equivalents'),
          icon: ArrowLeftRight,
          onPress: () => openPaint(paint),
        },
      ],
    });
  }

  return { openPaint, showActions, addEntries: projectsEnabled ? addEntries : null };
}
