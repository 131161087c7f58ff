import { useEffect, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { MEDIA_COLORS } from '../theme/colors';
import { MOTION_DURATION_MS } from '../theme/scales';
import { useBackButton } from '../useBackButton';
import { useDiscardConfirmation } from './useDiscardConfirmation';
import { UnsavedFieldIdsContext } from './useDismissalGuard';

/** The scrim, transition and dismissal that every overlay shares. Only the top one is reachable. */
export function OverlayLayer({ layer, isTop }) {
  const { render, close, remove, isDismissible, isClosing } = layer;
  const confirmDiscard = useDiscardConfirmation();
  const [unsavedFieldIds] = useState(() => new Set());
  const visibility = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: visibility.get() }));

  /** Resolves with false if the overlay stays open. */
  async function dismiss() {
    if (!isDismissible) return false;
    if (unsavedFieldIds.size > 0 && !(await confirmDiscard())) return false;
    close();
    return true;
  }

  useBackButton(dismiss, isTop);

  useEffect(() => {
    visibility.set(withTiming(isClosing ? 0 : 1, { duration: MOTION_DURATION_MS }));
    if (!isClosing) return;
    const timeoutId = setTimeout(remove, MOTION_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [isClosing, remove, visibility]);

  return (
    <Animated.View
      role="dialog"
      aria-hidden={!isTop}
      onAccessibilityEscape={dismiss}
      style={[styles.layer, isClosing && styles.closing, fadeStyle]}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={dismiss} style={StyleSheet.absoluteFill} />
      <UnsavedFieldIdsContext value={unsavedFieldIds}>
        {render({ close, dismiss, visibility })}
      </UnsavedFieldIdsContext>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    backgroundColor: MEDIA_COLORS.scrim,
  },
  // Consumes touches, so that a second tap cannot repeat the action that closed the overlay.
  closing: { pointerEvents: 'box-only' },
});
