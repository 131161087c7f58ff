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

  function renderCustomPaintButton(initialName) {
    return (
      <Button
        label={t('inventory.customPaint.create')}
        icon={Palette}
        variant="secondary"
        onPress={() => navigation.navigate('CustomPaintForm', { initialName })}
      />
    );
  }

  function renderAddButton(paint, selectQuery) {
    function addPaint() {
      purchaseLog.addPaint(paint);
      selectQuery();
    }
    return <AddPaintButton paint={paint} onAdd={addPaint} />;
  }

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
        renderAction={renderAddButton}
        idleContent={<LineBrowser footer={renderCustomPaintButton()} />}
        renderMissingPaintAction={renderCustomPaintButton}
      />
    </Screen>
  );
}
