import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import ScanText from 'lucide-react-native/icons/scan-text';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { useIsNarrow } from '../../components/theme/useIsNarrow';
import { TitleHeader } from '../../components/TitleHeader';

/** On a narrow screen the title needs the room, and "Scan label" is in the toolbar's menu only. */
export function InventoryHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  return (
    <TitleHeader title={t('common.tabs.inventory')}>
      <IconButton
        label={t('scanning.barcode.title')}
        icon={ScanBarcode}
        onPress={() => navigation.navigate('ScanBarcode')}
      />
      {!isNarrow && (
        <IconButton
          label={t('scanning.label.title')}
          icon={ScanText}
          onPress={() => navigation.navigate('ScanLabel')}
        />
      )}
      <IconButton
        label={t('inventory.addPaint.title')}
        icon={Plus}
        variant="primary"
        onPress={() => navigation.navigate('AddPaint')}
      />
    </TitleHeader>
  );
}
