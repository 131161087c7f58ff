import { useNavigation } from '@react-navigation/native';
import Barcode from 'lucide-react-native/icons/barcode';
import Copy from 'lucide-react-native/icons/copy';
import Hash from 'lucide-react-native/icons/hash';
import Pencil from 'lucide-react-native/icons/pencil';
import Pipette from 'lucide-react-native/icons/pipette';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '../../components/overlays/useOverlays';
import { useStoreState } from '../../modules/app/useStores';
import { getInventoryItem } from '../../modules/inventory/inventorySelectors';
import { joinDetails } from '../../utils/joinDetails';
import { useItemRemoval } from '../shared/inventory/useItemRemoval';
import { useCopyText } from '../shared/useCopyText';
import { BarcodeList } from './BarcodeList';
import { useColorCorrection } from './useColorCorrection';

/** Returns `openMenu()` for the header of the paint detail. */
export function usePaintMenu(paint) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showActionSheet, showSheet } = useOverlays();
  const copyText = useCopyText();
  const { sampleSwatch, enterHex, resetColor } = useColorCorrection(paint);
  const removeItem = useItemRemoval();
  const hasItem = useStoreState('inventory', state => getInventoryItem(state, paint.id) !== null);
  const isCorrectable = !paint.isCustom && !paint.isMissing;

  function showBarcodes() {
    showSheet({
      title: t('results.barcodes.title'),
      renderContent: () => <BarcodeList paint={paint} />,
    });
  }

  return function openMenu() {
    showActionSheet({
      title: paint.name,
      actions: [
        paint.isCustom && {
          label: t('results.detail.editCustomPaint'),
          icon: Pencil,
          onPress: () => navigation.navigate('CustomPaintForm', { paintId: paint.id }),
        },
        isCorrectable && {
          label: t('results.correction.sample'),
          description: t('results.correction.sampleHint'),
          icon: Pipette,
          onPress: sampleSwatch,
        },
        isCorrectable && { label: t('results.correction.hex'), icon: Hash, onPress: enterHex },
        paint.isColorCorrected && {
          label: t('results.correction.reset'),
          description: paint.catalogHex,
          icon: RotateCcw,
          onPress: resetColor,
        },
        {
          label: t('results.detail.copyName'),
          icon: Copy,
          onPress: () => copyText(joinDetails(paint.name, paint.brandName, paint.line, paint.sku)),
        },
        paint.hex && {
          label: t('picker.copy'),
          icon: Copy,
          onPress: () => copyText(paint.hex, t('picker.copied', { hex: paint.hex })),
        },
        { label: t('results.barcodes.title'), icon: Barcode, onPress: showBarcodes },
        hasItem && {
          label: t('results.detail.removeItem'),
          icon: Trash,
          isDestructive: true,
          onPress: () => removeItem(paint),
        },
      ],
    });
  };
}
