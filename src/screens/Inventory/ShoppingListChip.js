import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { useStoreState } from '../../modules/app/useStores';
import { joinDetails } from '../../utils/joinDetails';

export function ShoppingListChip() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const itemCount = useStoreState('shopping', state => state.items.length);
  return (
    <Chip
      label={joinDetails(t('inventory.toBuy'), itemCount)}
      onPress={() => navigation.navigate('ShoppingList')}
    />
  );
}
