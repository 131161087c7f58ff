import { StyleSheet } from 'react-native';
import { Text } from './Text';
import { MEDIA_COLORS } from './theme/colors';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from './theme/scales';
import { Touchable } from './Touchable';

/** A button over a photo that shows the short `text`; `label` is its accessible name. */
export function MediaTextButton({ label, text, onPress }) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Text variant="captionStrong" color={MEDIA_COLORS.foreground} maxFontSizeMultiplier={1.3}>
        {text}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: TOUCH_TARGET_SIZE + SPACING.sm,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: MEDIA_COLORS.control,
  },
});
