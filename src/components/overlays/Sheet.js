import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { FormScrollView } from '../FormScrollView';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { createUseStyles } from '../theme/createUseStyles';
import { MOTION_DURATION_MS, RADII, READABLE_WIDTH, SPACING } from '../theme/scales';
import { SheetHandle } from './SheetHandle';
import { useInitialFocus } from './useInitialFocus';

const SLIDE_DISTANCE = 120;
const DISMISS_DISTANCE = 80;

/** The panel of `showSheet`. `visibility` is a shared value from 0 (hidden) to 1. */
export function Sheet({ title, subtitle, leading, isFullHeight, visibility, onDismiss, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const titleRef = useInitialFocus();
  const dragOffset = useSharedValue(0);

  async function finishDrag(distance) {
    const isDismissed = distance > DISMISS_DISTANCE && (await onDismiss());
    if (!isDismissed) dragOffset.set(withTiming(0, { duration: MOTION_DURATION_MS }));
  }

  const dragGesture = Gesture.Pan()
    .activeOffsetY(SPACING.sm)
    .onUpdate(event => dragOffset.set(Math.max(0, event.translationY)))
    .onEnd(event => scheduleOnRN(finishDrag, event.translationY));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - visibility.get()) * SLIDE_DISTANCE + dragOffset.get() }],
  }));

  return (
    <View style={[styles.area, { paddingTop: insets.top + SPACING.lg }]}>
      <Animated.View
        style={[
          styles.sheet,
          isFullHeight && styles.fill,
          { paddingBottom: insets.bottom },
          slideStyle,
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <SheetHandle />
            <View style={styles.header}>
              {leading}
              <View style={styles.fill}>
                <Text ref={titleRef} role="heading" variant="title" maxFontSizeMultiplier={1.5}>
                  {title}
                </Text>
                {subtitle}
              </View>
              <IconButton label={t('common.close')} icon={X} onPress={onDismiss} />
            </View>
          </View>
        </GestureDetector>
        {isFullHeight ? (
          <View style={styles.fill}>{children}</View>
        ) : (
          <FormScrollView contentContainerStyle={styles.content}>{children}</FormScrollView>
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = createUseStyles(colors => ({
  area: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    width: '100%',
    maxWidth: READABLE_WIDTH,
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  fill: { flex: 1 },
  content: { paddingBottom: SPACING.lg },
}));
