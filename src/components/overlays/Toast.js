import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../Text';
import { createUseStyles } from '../theme/createUseStyles';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '../theme/scales';
import { Touchable } from '../Touchable';
import { useAnnouncement } from '../useAnnouncement';
import { getToastDuration } from './getToastDuration';

// Clears the tab bar or a screen's footer button.
const BOTTOM_OFFSET = 78;

/** The panel of `showToast`. It calls `onChange(null)` to be removed. */
export function Toast({ toast, onChange }) {
  const { message, actionLabel, onAction } = toast;
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  useAnnouncement(message);
  useEffect(() => {
    const timeoutIdPromise = getToastDuration(Boolean(onAction)).then(durationMs =>
      setTimeout(() => onChange(null), durationMs),
    );
    return () => {
      timeoutIdPromise.then(clearTimeout);
    };
  }, [onAction, onChange]);

  function handleAction() {
    onChange(null);
    onAction();
  }

  return (
    <View style={[styles.toast, { marginBottom: insets.bottom + BOTTOM_OFFSET }]}>
      <Text role="alert" variant="bodyMedium" color="onPrimary" style={styles.message}>
        {message}
      </Text>
      {onAction && (
        <Touchable onPress={handleAction} style={styles.action}>
          <Text variant="bodyStrong" color="onPrimary" style={styles.actionLabel}>
            {actionLabel}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createUseStyles(colors => ({
  toast: {
    width: '100%',
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.button,
    backgroundColor: colors.primary,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.25)',
  },
  message: { flex: 1, paddingHorizontal: SPACING.lg, paddingVertical: 14 },
  action: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center', paddingHorizontal: SPACING.lg },
  actionLabel: { textDecorationLine: 'underline' },
}));
