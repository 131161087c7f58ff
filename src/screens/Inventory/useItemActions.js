import { useNavigation } from '@react-navigation/native';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '../../components/overlays/useOverlays';
import { useStores } from '../../modules/app/useStores';
import { isOnShoppingList } from '../../modules/shopping/shoppingSelectors';
import { useItemRemoval } from '../shared/inventory/useItemRemoval';
import { useShoppingListAddition } from '../shared/inventory/useShoppingListAddition';

/** Returns the Touchable props of an item: open on tap, a menu on long press, and Delete. */
export function useItemActions(paint) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showActionSheet } = useOverlays();
  const { shopping } = useStores();
  const removeItem = useItemRemoval();
  const addToShoppingList = useShoppingListAddition();

  function showMenu() {
    showActionSheet({
      title: paint.name,
      actions: [
        !isOnShoppingList(shopping.getState(), paint.id) && {
          label: t('inventory.shopping.addToList'),
          icon: ShoppingBasket,
          onPress: () => addToShoppingList(paint),
        },
        {
          label: t('common.delete'),
          icon: Trash2,
          isDestructive: true,
          onPress: () => removeItem(paint),
        },
      ],
    });
  }

  return {
    onPress: () => navigation.navigate('PaintDetail', { paintId: paint.id }),
    onLongPress: showMenu,
    accessibilityActions: [{ name: 'delete', label: t('common.delete') }],
    onAccessibilityAction: () => removeItem(paint),
  };
}
