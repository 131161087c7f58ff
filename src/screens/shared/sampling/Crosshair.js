import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { MEDIA_COLORS } from '../../../components/theme/colors';

const MIN_AREA_SIZE = 8;

/** Fills the loupe's lens with four hairs around a square that outlines the averaged pixels. */
export function Crosshair({ lensTransform, sampleSize }) {
  const areaStyle = useAnimatedStyle(() => {
    const size = Math.max(MIN_AREA_SIZE, sampleSize * lensTransform.get().scale);
    return { width: size, height: size };
  });
  return (
    <View style={styles.crosshair}>
      <View style={[styles.hair, styles.vertical]} />
      <View style={styles.row}>
        <View style={[styles.hair, styles.horizontal]} />
        <Animated.View style={[styles.area, areaStyle]} />
        <View style={[styles.hair, styles.horizontal]} />
      </View>
      <View style={[styles.hair, styles.vertical]} />
    </View>
  );
}

const OUTLINE = `0 0 0 0.5px ${MEDIA_COLORS.outline}`;

const styles = StyleSheet.create({
  crosshair: { flex: 1, alignItems: 'center' },
  row: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center' },
  hair: { flex: 1, backgroundColor: MEDIA_COLORS.foreground, boxShadow: OUTLINE },
  vertical: { width: 1 },
  horizontal: { height: 1 },
  area: { borderWidth: 1, borderColor: MEDIA_COLORS.foreground, boxShadow: OUTLINE },
});
