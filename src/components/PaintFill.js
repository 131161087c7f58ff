import Droplet from 'lucide-react-native/icons/droplet';
import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { blendHex } from '../utils/color/blendHex';
import { Icon } from './Icon';
import { useTheme } from './theme/ThemeProvider';

// A stop is [offset, blend target, blend amount].
const SHEEN = {
  end: { x2: 1, y2: 1 },
  stops: [
    [0, '#000000', 0.22],
    [0.42, '#FFFFFF', 0.45],
    [0.62, '#FFFFFF', 0],
    [1, '#000000', 0.18],
  ],
};
const TRANSLUCENT = {
  end: { x2: 0, y2: 1 },
  stops: [
    [0, '#FFFFFF', 0.5],
    [0.6, '#FFFFFF', 0],
    [1, '#000000', 0.25],
  ],
};
const FINISH_GRADIENTS = { metallic: SHEEN, wash: TRANSLUCENT, contrast: TRANSLUCENT };

/** Returns the color at the top left of a PaintFill, for a `paint` that has a color. */
export function getFillStartHex({ hex, finish }) {
  const gradient = FINISH_GRADIENTS[finish];
  if (!gradient) return hex;
  const [, targetHex, amount] = gradient.stops[0];
  return blendHex(hex, targetHex, amount);
}

function Gradient({ hex, gradient }) {
  const gradientId = useId();
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} {...gradient.end}>
          {gradient.stops.map(([offset, targetHex, amount]) => (
            <Stop key={offset} offset={offset} stopColor={blendHex(hex, targetHex, amount)} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}

/** Fills its box with `paint` (`{hex, finish}`), showing the finish, or an icon if it has no color. */
export function PaintFill({ paint, style }) {
  const { colors } = useTheme();
  const gradient = FINISH_GRADIENTS[paint.finish];
  return (
    <View style={[styles.fill, { backgroundColor: paint.hex ?? colors.surfaceMuted }, style]}>
      {!paint.hex && <Icon icon={Droplet} size={18} color="textMuted" />}
      {Boolean(paint.hex) && gradient && <Gradient hex={paint.hex} gradient={gradient} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
