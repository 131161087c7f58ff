import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { NavigationHeader } from '../../components/NavigationHeader';
import { Screen } from '../../components/Screen';
import { PaintDetailLayout } from './PaintDetailLayout';
import { usePaint } from './usePaint';

export function PaintDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const paint = usePaint(route.params.paintId);
  if (paint) return <PaintDetailLayout paint={paint} />;

  return (
    <Screen header={<NavigationHeader />}>
      <EmptyState
        icon={SearchX}
        title={t('results.detail.notFound.title')}
        message={t('results.detail.notFound.message')}
      >
        <Button
          label={t('results.search.title')}
          onPress={() => navigation.replace('PaintSearch')}
        />
      </EmptyState>
    </Screen>
  );
}
