import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { CameraScreenFrame } from '../shared/camera/CameraScreenFrame';
import { FocusablePhotoCamera } from '../shared/camera/FocusablePhotoCamera';
import { ShutterButton } from '../shared/camera/ShutterButton';
import { usePurchaseLog } from '../shared/inventory/usePurchaseLog';
import { PurchaseCard } from '../shared/inventory/PurchaseCard';
import { ScanOverlay } from '../shared/scanning/ScanOverlay';
import { useLabelCapture } from './useLabelCapture';
import { useLabelResolution } from './useLabelResolution';

export function ScanLabelScreen({ navigation }) {
  const { t } = useTranslation();
  const purchaseLog = usePurchaseLog();
  const resolveLabel = useLabelResolution(purchaseLog);
  const { cameraRef, status, captureLabel } = useLabelCapture(resolveLabel);
  const isReading = status === 'reading';
  const hasProblem = status === 'noText' || status === 'failed';

  return (
    <CameraScreenFrame
      title={t('scanning.label.title')}
      onClose={() => navigation.goBack()}
      renderCamera={props => <FocusablePhotoCamera cameraRef={cameraRef} {...props} />}
      alternatives={
        <Button
          label={t('scanning.searchByName')}
          icon={Search}
          variant="secondary"
          onPress={() => navigation.replace('AddPaint')}
        />
      }
    >
      <ScanOverlay
        hint={t(isReading ? 'scanning.label.reading' : 'scanning.label.hint')}
        aspectRatio={1.5}
      >
        {hasProblem ? (
          <Banner tone="warning" message={t(`scanning.label.${status}`)} />
        ) : (
          <PurchaseCard purchaseLog={purchaseLog} />
        )}
        <View style={styles.shutter}>
          <ShutterButton
            label={t('scanning.label.read')}
            isBusy={isReading}
            onPress={captureLabel}
          />
        </View>
      </ScanOverlay>
    </CameraScreenFrame>
  );
}

const styles = StyleSheet.create({ shutter: { alignSelf: 'center' } });
