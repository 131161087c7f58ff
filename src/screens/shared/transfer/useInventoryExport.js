import { useTranslation } from 'react-i18next';
import { useOverlays } from '../../../components/overlays/useOverlays';
import { useCatalog } from '../../../modules/app/useCatalog';
import { useServices } from '../../../modules/app/useServices';
import { useStores } from '../../../modules/app/useStores';
import { saveInventoryCsv } from '../../../modules/importExport/saveInventoryCsv';
import { translateTransferError } from './translateTransferError';

/** Returns `exportInventory()`, which saves the inventory as CSV and reports the outcome. */
export function useInventoryExport() {
  const { t } = useTranslation();
  const services = useServices();
  const stores = useStores();
  const catalog = useCatalog();
  const { showToast } = useOverlays();

  return async function exportInventory() {
    const { items } = stores.inventory.getState();
    if (items.length === 0) {
      showToast({ message: t('transfer.export.empty') });
      return;
    }
    try {
      if (await saveInventoryCsv(services, catalog, items)) {
        showToast({ message: t('transfer.export.saved', { count: items.length }) });
      }
    } catch (error) {
      showToast({ message: translateTransferError(t, error, 'exportFailed') });
    }
  };
}
