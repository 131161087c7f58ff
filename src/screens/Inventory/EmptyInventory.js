import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import ScanText from 'lucide-react-native/icons/scan-text';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { TitleHeader } from '../../components/TitleHeader';
import { useStoreState } from '../../modules/app/useStores';
import { EmptyInventoryIllustration } from './EmptyInventoryIllustration';
import { ShoppingListChip } from './ShoppingListChip';

export function EmptyInventory() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasShoppingItems = useStoreState('shopping', state => state.items.length > 0);

  return (
    <Screen
      isWide
      header={
        <TitleHeader title={t('common.tabs.inventory')}>
          {hasShoppingItems && <ShoppingListChip />}
        </TitleHeader>
      }
    >
      <EmptyState
        illustration={<EmptyInventoryIllustration />}
        title={t('inventory.empty.title')}
        message={t('inventory.empty.message')}
      >
        <Button
          label={t('inventory.addPaint.title')}
          icon={Plus}
          onPress={() => navigation.navigate('AddPaint')}
        />
        <ButtonRow>
          <Button
            label={t('scanning.barcode.title')}
            icon={ScanBarcode}
            variant="secondary"
            onPress={() => navigation.navigate('ScanBarcode')}
          />
          <Button
            label={t('scanning.label.title')}
            icon={ScanText}
            variant="secondary"
            onPress={() => navigation.navigate('ScanLabel')}
          />
        </ButtonRow>
        <Button
          label={t('inventory.importList')}
          variant="plain"
          onPress={() => navigation.navigate('ImportList')}
        />
      </EmptyState>
    </Screen>
  );
}
