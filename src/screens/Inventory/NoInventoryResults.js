import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';

export function NoInventoryResults({ query, onClearFilter }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={SearchX}
      title={t('inventory.noResults.title')}
      message={t(query ? 'inventory.noResults.queryMessage' : 'inventory.noResults.filterMessage', {
        query,
      })}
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
