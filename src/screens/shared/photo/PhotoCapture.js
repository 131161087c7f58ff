import Images from 'lucide-react-native/icons/images';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { MediaHint } from '../../../components/MediaHint';
import { useOverlays } from '../../../components/overlays/useOverlays';
import { SPACING, TOUCH_TARGET_SIZE } from '../../../components/theme/scales';
import { CameraScreenFrame } from '../camera/CameraScreenFrame';
import { FocusablePhotoCamera } from '../camera/FocusablePhotoCamera';
import { ShutterButton } from '../camera/ShutterButton';

/** The camera for reference photos. `onCapture` receives the path of a temporary file. */
export function PhotoCapture({ onCapture, onOpenGallery, onClose }) {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const insets = useSafeAreaInsets();
  const cameraRef = useRef(null);
  const [isCapturing, setIsCapturing] = useState(false);

  async function capturePhoto() {
    setIsCapturing(true);
    try {
      onCapture(await cameraRef.current.capturePhoto());
    } catch {
      showToast({ message: t('common.errors.captureFailed') });
      setIsCapturing(false);
    }
  }

  return (
    <CameraScreenFrame
      title={t('common.photo.camera')}
      onClose={onClose}
      renderCamera={props => <FocusablePhotoCamera cameraRef={cameraRef} {...props} />}
      alternatives={
        <Button
          label={t('common.photo.gallery')}
          icon={Images}
          variant="secondary"
          onPress={onOpenGallery}
        />
      }
    >
      <View style={[styles.controls, { paddingBottom: insets.bottom + SPACING.xl }]}>
        <MediaHint message={t('common.photo.paperHint')} />
        <View style={styles.buttons}>
          <IconButton
            label={t('common.photo.gallery')}
            icon={Images}
            variant="media"
            onPress={onOpenGallery}
          />
          <ShutterButton
            label={t('common.photo.takePhoto')}
            isBusy={isCapturing}
            onPress={capturePhoto}
          />
          <View style={styles.spacer} />
        </View>
      </View>
    </CameraScreenFrame>
  );
}

const styles = StyleSheet.create({
  controls: { marginTop: 'auto', gap: SPACING.lg, pointerEvents: 'box-none' },
  buttons: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 48 },
  spacer: { width: TOUCH_TARGET_SIZE },
});
