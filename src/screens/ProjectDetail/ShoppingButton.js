import { useNavigation } from '@react-navigation/native';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useOverlays } from '../../components/overlays/useOverlays';
import { useStoreState } from '../../modules/app/useStores';
import { isOnShoppingList } from '../../modules/shopping/shoppingSelectors';

/** Puts `paints` on the shopping list in one tap, and opens that list once they are all on it. */
export function ShoppingButton({ paints }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useOverlays();
  const shopping = useStoreState('shopping', state => state);
  const unlistedPaints = paints.filter(paint => !isOnShoppingList(shopping, paint.id));
  const count = unlistedPaints.length;

  function addToShoppingList() {
    shopping.addPaints(unlistedPaints);
    showToast({ message: t('projects.palette.addedToShoppingList', { count }) });
  }

  return count > 0 ? (
    <Button
      label={t('projects.palette.addToShoppingList', { count })}
      icon={ShoppingBasket}
      onPress={addToShoppingList}
    />
  ) : (
    <Button
      label={t('projects.palette.viewShoppingList')}
      icon={ShoppingBasket}
      variant="secondary"
      onPress={() => navigation.navigate('ShoppingList')}
    />
  );
}
