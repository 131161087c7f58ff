import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { PaintFill } from '../../components/PaintFill';

const FADE_START = 0.55;

/** Fills its parent with the finish of `paint`, which fades into the flat color at the bottom. */
export function FinishBackdrop({ paint }) {
  const gradientId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <PaintFill paint={paint} style={styles.fill} />
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={FADE_START} stopColor={paint.hex} stopOpacity={0} />
            <Stop offset={1} stopColor={paint.hex} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

// The fill overflows the clipped parent, so that the dark end of a wash's gradient is not shown.
const styles = StyleSheet.create({
  fill: { position: 'absolute', top: 0, left: 0, right: 0, height: '160%' },
});
