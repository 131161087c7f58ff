import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import ScanText from 'lucide-react-native/icons/scan-text';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { TitleHeader } from '../../components/TitleHeader';

export function InventoryHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <TitleHeader title={t('common.tabs.inventory')}>
      <IconButton
        label={t('scanning.barcode.title')}
        icon={ScanBarcode}
        onPress={() => navigation.navigate('ScanBarcode')}
      />
      <IconButton
        label={t('scanning.label.title')}
        icon={ScanText}
        onPress={() => navigation.navigate('ScanLabel')}
      />
      <IconButton
        label={t('inventory.addPaint.title')}
        icon={Plus}
        variant="primary"
        onPress={() => navigation.navigate('AddPaint')}
      />
    </TitleHeader>
  );
}
