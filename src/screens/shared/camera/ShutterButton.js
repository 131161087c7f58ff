import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { MEDIA_COLORS } from '../../../components/theme/colors';
import { RADII, SPACING } from '../../../components/theme/scales';
import { Touchable } from '../../../components/Touchable';

export function ShutterButton({ label, isBusy, onPress }) {
  return (
    <Touchable aria-label={label} isDisabled={isBusy} onPress={onPress} style={styles.ring}>
      <View style={styles.disc}>
        {isBusy && <ActivityIndicator aria-hidden color={MEDIA_COLORS.background} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: 76,
    height: 76,
    padding: SPACING.xs,
    borderWidth: 3,
    borderColor: MEDIA_COLORS.foreground,
    borderRadius: RADII.pill,
    backgroundColor: MEDIA_COLORS.control,
  },
  disc: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: MEDIA_COLORS.foreground,
  },
});
