import Keyboard from 'lucide-react-native/icons/keyboard';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useServices } from '../../modules/app/useServices';
import { CameraScreenFrame } from '../shared/camera/CameraScreenFrame';
import { usePurchaseLog } from '../shared/inventory/usePurchaseLog';
import { PurchaseCard } from '../shared/inventory/PurchaseCard';
import { ScanOverlay } from '../shared/scanning/ScanOverlay';
import { useBarcodeScanning } from './useBarcodeScanning';

export function ScanBarcodeScreen({ navigation }) {
  const { t } = useTranslation();
  const { BarcodeCameraView } = useServices().camera;
  const purchaseLog = usePurchaseLog();
  const { handleScan, promptForBarcode } = useBarcodeScanning(purchaseLog);

  const controls = (
    <>
      <PurchaseCard purchaseLog={purchaseLog} />
      <Button
        label={t('scanning.barcode.typeCode')}
        icon={Keyboard}
        variant="secondary"
        onPress={promptForBarcode}
      />
    </>
  );

  return (
    <CameraScreenFrame
      title={t('scanning.barcode.title')}
      onClose={() => navigation.goBack()}
      renderCamera={props => <BarcodeCameraView {...props} onBarcodeScanned={handleScan} />}
      alternatives={controls}
    >
      <ScanOverlay hint={t('scanning.barcode.hint')} aspectRatio={1.85}>
        {controls}
      </ScanOverlay>
    </CameraScreenFrame>
  );
}
