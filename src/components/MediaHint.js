import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { MEDIA_COLORS } from './theme/colors';
import { RADII, SPACING } from './theme/scales';

/** One sentence of guidance floating over a photo or the camera. Touches pass through it. */
export function MediaHint({ message }) {
  return (
    <View style={styles.hint}>
      <Text variant="bodyMedium" color={MEDIA_COLORS.foreground} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    maxWidth: 420,
    alignSelf: 'center',
    marginHorizontal: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
    backgroundColor: MEDIA_COLORS.control,
    pointerEvents: 'none',
  },
  message: { textAlign: 'center' },
});
