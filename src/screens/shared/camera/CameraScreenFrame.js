import { useIsFocused } from '@react-navigation/native';
import Flashlight from 'lucide-react-native/icons/flashlight';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FocusedStatusBar } from '../../../components/FocusedStatusBar';
import { IconButton } from '../../../components/IconButton';
import { NavigationHeader } from '../../../components/NavigationHeader';
import { MEDIA_COLORS } from '../../../components/theme/colors';
import { ThemeProvider } from '../../../components/theme/ThemeProvider';
import { useIsAppActive } from '../../../modules/app/useIsAppActive';
import { CameraUnavailable } from './CameraUnavailable';
import { useCameraPermission } from './useCameraPermission';

/**
 * A dark full-screen camera with its permission request, torch, and denied and failed states. The
 * camera stops while the screen is not focused.
 *
 * @param renderCamera Given `{style, isActive, isTorchOn, onReady, onError}` for a camera view.
 * @param alternatives Buttons offered when the camera is denied or failed.
 * @param children Drawn over a working camera, below the header. They add the bottom inset.
 */
export function CameraScreenFrame({ title, onClose, renderCamera, alternatives, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const permission = useCameraPermission();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const [hasTorch, setHasTorch] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const isRunning = permission === 'granted' && !hasFailed;

  return (
    <ThemeProvider theme="dark">
      <View style={styles.frame}>
        <FocusedStatusBar isOverDarkContent />
        {isRunning &&
          renderCamera({
            style: StyleSheet.absoluteFill,
            isActive: isFocused && isAppActive,
            isTorchOn,
            onReady: capabilities => setHasTorch(capabilities.hasTorch),
            onError: () => setHasFailed(true),
          })}
        <View style={[styles.header, { paddingTop: insets.top }]}>
          <NavigationHeader title={title} onClose={onClose} buttonVariant="plain">
            {isRunning && hasTorch && (
              <IconButton
                role="switch"
                aria-checked={isTorchOn}
                label={t('common.camera.torch')}
                icon={Flashlight}
                variant={isTorchOn ? 'mediaSelected' : 'plain'}
                onPress={() => setIsTorchOn(!isTorchOn)}
              />
            )}
          </NavigationHeader>
        </View>
        {isRunning && <View style={styles.controls}>{children}</View>}
        {!isRunning && permission !== 'pending' && (
          <CameraUnavailable isDenied={permission === 'denied'} onRetry={() => setHasFailed(false)}>
            {alternatives}
          </CameraUnavailable>
        )}
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: MEDIA_COLORS.background },
  header: { backgroundColor: MEDIA_COLORS.bar },
  controls: { flex: 1, pointerEvents: 'box-none' },
});
