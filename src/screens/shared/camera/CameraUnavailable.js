import CameraOff from 'lucide-react-native/icons/camera-off';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { SPACING } from '../../../components/theme/scales';
import { useServices } from '../../../modules/app/useServices';

/** Explains a denied or failed camera. `children` are the alternatives to the camera. */
export function CameraUnavailable({ isDenied, onRetry, children }) {
  const { t } = useTranslation();
  const { links } = useServices();
  const insets = useSafeAreaInsets();
  return (
    <ScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}>
      <EmptyState
        icon={CameraOff}
        title={t(isDenied ? 'common.camera.deniedTitle' : 'common.camera.failedTitle')}
        message={t(isDenied ? 'common.camera.deniedMessage' : 'common.camera.failedMessage')}
      >
        {isDenied ? (
          <Button label={t('common.openSettings')} onPress={() => links.openSettings()} />
        ) : (
          <Button label={t('common.retry')} onPress={onRetry} />
        )}
        {children}
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingHorizontal: SPACING.lg } });
