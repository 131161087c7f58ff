import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';

export function NoInventoryResults({ filter, onClearFilter }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = filter.query.trim();
  // While a chip hides items, the paint that was searched for may be owned after all.
  const reason = filter.isLowOnly || filter.brandIds.length > 0 ? 'filtered' : 'notOwned';
  return (
    <EmptyState
      icon={SearchX}
      title={t(`inventory.noResults.${reason}.title`)}
      message={t(`inventory.noResults.${reason}.message`, { query })}
    >
      {query !== '' && (
        <Button
          label={t('inventory.noResults.searchCatalog')}
          onPress={() => navigation.navigate('AddPaint', { initialQuery: query })}
        />
      )}
      <Button label={t('inventory.noResults.clear')} variant="secondary" onPress={onClearFilter} />
    </EmptyState>
  );
}
