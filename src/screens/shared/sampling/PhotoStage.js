import clamp from 'lodash/clamp';
import Move from 'lucide-react-native/icons/move';
import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FocusedStatusBar } from '../../../components/FocusedStatusBar';
import { IconButton } from '../../../components/IconButton';
import { NavigationHeader } from '../../../components/NavigationHeader';
import { MEDIA_COLORS } from '../../../components/theme/colors';
import { SPACING } from '../../../components/theme/scales';
import { NudgePad } from './NudgePad';
import { PhotoCanvas } from './PhotoCanvas';
import { SampleSizeButton } from './SampleSizeButton';

/**
 * A photo to sample, with its floating toolbar.
 *
 * @param sampling From usePhotoSampling.
 * @param tool What a touch does: `{samplingOptions, activePixel, markers, handleTouch(touch),
 *   moveActivePixel(pixel)}`, where `markers` is `[{id, pixel, number, isSelected}]`.
 * @param actions Further toolbar buttons.
 * @param children Shown below the toolbar.
 */
export function PhotoStage({ sampling, viewport, tool, actions, onClose, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { image, lightingTool, isNudging, setIsNudging } = sampling;
  const isLightingOn = lightingTool.isSelecting || Boolean(lightingTool.activeReference);

  function nudgeActivePixel(offset) {
    const start = tool.activePixel ?? {
      x: Math.floor(image.width / 2),
      y: Math.floor(image.height / 2),
    };
    tool.moveActivePixel({
      x: clamp(start.x + offset.x, 0, image.width - 1),
      y: clamp(start.y + offset.y, 0, image.height - 1),
    });
  }

  function toggleNudging() {
    if (!isNudging && !tool.activePixel) nudgeActivePixel({ x: 0, y: 0 });
    setIsNudging(!isNudging);
  }

  return (
    <View testID="photoStage" onLayout={viewport.handleLayout} style={styles.stage}>
      <FocusedStatusBar isOverDarkContent />
      {viewport.layout && (
        <PhotoCanvas image={image} viewport={viewport} tool={tool} isNudging={isNudging}>
          <View style={[styles.statusBarScrim, { height: insets.top }]} />
          <NavigationHeader onClose={onClose} buttonVariant="media">
            <SampleSizeButton />
            <IconButton
              role="switch"
              aria-checked={isNudging}
              label={t('picker.nudge.title')}
              icon={Move}
              variant={isNudging ? 'mediaSelected' : 'media'}
              onPress={toggleNudging}
            />
            <IconButton
              label={t('picker.lighting.title')}
              icon={Sun}
              variant={isLightingOn ? 'mediaSelected' : 'media'}
              onPress={lightingTool.openTool}
            />
            {actions}
          </NavigationHeader>
          {children}
          {isNudging && (
            <View style={[styles.nudgeArea, { top: viewport.frame.bottom }]}>
              <NudgePad onNudge={nudgeActivePixel} onZoom={viewport.cycleZoom} />
            </View>
          )}
        </PhotoCanvas>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden', backgroundColor: MEDIA_COLORS.background },
  statusBarScrim: { backgroundColor: MEDIA_COLORS.bar },
  nudgeArea: {
    position: 'absolute',
    left: 0,
    right: 0,
    paddingTop: SPACING.sm,
    pointerEvents: 'box-none',
  },
});
