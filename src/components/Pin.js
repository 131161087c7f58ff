import { StyleSheet, View } from 'react-native';
import { getContrastingHex } from '../utils/color/contrast';
import { Text } from './Text';
import { MEDIA_COLORS } from './theme/colors';
import { RADII } from './theme/scales';

export const PIN_SIZE = 28;

/** A ring that marks a point on a photo, filled with the color there and optionally numbered. */
export function Pin({ hex, number, style }) {
  return (
    <View aria-hidden style={[styles.pin, { backgroundColor: hex }, style]}>
      {number !== undefined && (
        <Text variant="captionStrong" color={getContrastingHex(hex)} allowFontScaling={false}>
          {number}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    width: PIN_SIZE,
    height: PIN_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: MEDIA_COLORS.foreground,
    borderRadius: RADII.pill,
    boxShadow: `0 0 3px ${MEDIA_COLORS.outline}`,
  },
});
