import Palette from 'lucide-react-native/icons/palette';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { NavigationHeader } from '../../components/NavigationHeader';
import { Screen } from '../../components/Screen';
import { AddPaintButton } from '../shared/inventory/AddPaintButton';
import { PurchaseCard } from '../shared/inventory/PurchaseCard';
import { usePurchaseLog } from '../shared/inventory/usePurchaseLog';
import { PaintSearchView } from '../shared/paintSearch/PaintSearchView';
import { LineBrowser } from './LineBrowser';

export function AddPaintScreen({ navigation, route }) {
  const { t } = useTranslation();
  const purchaseLog = usePurchaseLog();
  const customPaintButton = (
    <Button
      label={t('inventory.customPaint.create')}
      icon={Palette}
      variant="secondary"
      onPress={() => navigation.navigate('CustomPaintForm')}
    />
  );

  return (
    <Screen
      isScrollable={false}
      header={<NavigationHeader title={t('inventory.addPaint.title')} />}
      footer={purchaseLog.purchases.length > 0 && <PurchaseCard purchaseLog={purchaseLog} />}
    >
      <PaintSearchView
        initialQuery={route.params?.initialQuery}
        autoFocus={false}
        onSelect={paint => navigation.navigate('PaintDetail', { paintId: paint.id })}
        renderAction={paint => <AddPaintButton paint={paint} onAdd={purchaseLog.addPaint} />}
        idleContent={<LineBrowser footer={customPaintButton} />}
        noResultsAction={customPaintButton}
      />
    </Screen>
  );
}
