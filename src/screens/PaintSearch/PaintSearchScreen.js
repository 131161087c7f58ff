import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../../components/Button';
import { NavigationHeader } from '../../components/NavigationHeader';
import { Screen } from '../../components/Screen';
import { PaintSearchView } from '../shared/paintSearch/PaintSearchView';

export function PaintSearchScreen({ navigation }) {
  const { t } = useTranslation();

  function openPaint(paint) {
    Keyboard.dismiss();
    navigation.navigate('PaintDetail', { paintId: paint.id });
  }

  return (
    <Screen isScrollable={false} header={<NavigationHeader title={t('results.search.title')} />}>
      <PaintSearchView
        onSelect={openPaint}
        renderMissingPaintAction={initialName => (
          <Button
            label={t('results.search.addCustomPaint')}
            variant="secondary"
            onPress={() => navigation.navigate('CustomPaintForm', { initialName })}
          />
        )}
      />
    </Screen>
  );
}
