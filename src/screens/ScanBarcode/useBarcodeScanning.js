import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '../../components/overlays/useOverlays';
import { useCatalog } from '../../modules/app/useCatalog';
import { useServices } from '../../modules/app/useServices';
import { useStoreState } from '../../modules/app/useStores';
import { createRepeatScanFilter } from '../../modules/scanning/createRepeatScanFilter';
import { usePaintConfirmation } from '../shared/scanning/usePaintConfirmation';
import { useUnknownPaintPrompt } from '../shared/scanning/useUnknownPaintPrompt';
import { BarcodeForm } from './BarcodeForm';

/** Takes a scanned or typed code through its sheets and adds the paint to `purchaseLog`. */
export function useBarcodeScanning({ purchases, addPaint }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const catalog = useCatalog();
  const { haptics } = useServices();
  const { showSheet, showToast } = useOverlays();
  const confirmPaint = usePaintConfirmation();
  const identifyPaint = useUnknownPaintPrompt();
  const linkBarcode = useStoreState('catalogOverrides', state => state.linkBarcode);
  const [acceptScan] = useState(createRepeatScanFilter);
  const isPaused = useRef(false);

  async function processBarcode(barcode) {
    const knownPaint = catalog.findPaintByBarcode(barcode);
    const paint =
      knownPaint ??
      (await identifyPaint({
        title: t('scanning.barcode.unknownTitle'),
        message: t('scanning.barcode.unknownMessage'),
        scannedText: barcode,
        barcode,
      }));
    if (!paint) return;
    const answer = await confirmPaint(paint, {
      purchases,
      unknownBarcode: knownPaint ? null : barcode,
    });
    if (!answer) return;
    if (answer.shouldLinkBarcode) linkBarcode(barcode, paint.id);
    if (answer.quantity > 0) addPaint(paint, answer.quantity);
    else showToast({ message: t('scanning.barcode.linked', { name: paint.name }) });
  }

  async function runWhilePaused(runTask) {
    isPaused.current = true;
    try {
      await runTask();
    } finally {
      isPaused.current = false;
    }
  }

  function handleScan(barcode) {
    // The camera stops asynchronously, so it can still report a code after the screen is left.
    if (!navigation.isFocused()) return;
    if (!acceptScan(barcode, { timestamp: Date.now(), isPaused: isPaused.current })) return;
    haptics.triggerLightImpact();
    runWhilePaused(() => processBarcode(barcode));
  }

  function promptForBarcode() {
    runWhilePaused(async () => {
      const barcode = await showSheet({
        title: t('scanning.barcode.typeCode'),
        renderContent: close => <BarcodeForm onSubmit={close} />,
      });
      if (barcode) await processBarcode(barcode);
    });
  }

  return { handleScan, promptForBarcode };
}
