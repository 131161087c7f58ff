import Barcode from 'lucide-react-native/icons/barcode';
import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { useOverlays } from '../../components/overlays/useOverlays';
import { useStores, useStoreState } from '../../modules/app/useStores';
import { listPaintBarcodes } from '../../modules/catalog/listPaintBarcodes';

/** The content of the barcode sheet. A code that the painter linked can be unlinked. */
export function BarcodeList({ paint }) {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const { linkBarcode, unlinkBarcode } = useStores().catalogOverrides.getState();
  const barcodeLinks = useStoreState('catalogOverrides', state => state.barcodeLinks);
  const barcodes = listPaintBarcodes(paint, barcodeLinks);

  function removeLink(barcode) {
    unlinkBarcode(barcode);
    showToast({
      message: t('results.barcodes.unlinked', { barcode }),
      actionLabel: t('common.undo'),
      onAction: () => linkBarcode(barcode, paint.id),
    });
  }

  if (barcodes.length === 0) {
    return (
      <EmptyState
        icon={Barcode}
        title={t('results.barcodes.emptyTitle')}
        message={t('results.barcodes.emptyMessage')}
      />
    );
  }
  return barcodes.map(({ barcode, isLinked }) => (
    <ListRow
      key={`${barcode}:${isLinked}`}
      icon={Barcode}
      label={barcode}
      description={t(isLinked ? 'results.barcodes.linked' : 'results.barcodes.fromCatalog')}
      trailing={
        isLinked && (
          <IconButton
            icon={Unlink}
            label={t('results.barcodes.unlinkBarcode', { barcode })}
            onPress={() => removeLink(barcode)}
          />
        )
      }
    />
  ));
}
