import { View } from 'react-native';
import { PaintFill } from './PaintFill';
import { createUseStyles } from './theme/createUseStyles';

/**
 * Touching bands of `paints` (`[{hex, finish, weight}]`; only `hex` is required). A hairline keeps
 * black and white visible. Without `label` the strip is hidden from screen readers.
 */
export function ColorStrip({ paints, height, borderRadius = 0, label, style }) {
  const styles = useStyles();
  const accessibility = label
    ? { accessible: true, role: 'img', 'aria-label': label }
    : { 'aria-hidden': true };
  return (
    <View style={[styles.strip, { height, borderRadius }, style]} {...accessibility}>
      {paints.map((paint, index) => (
        <PaintFill key={index} paint={paint} style={{ flex: paint.weight ?? 1 }} />
      ))}
      <View style={[styles.hairline, { borderRadius }]} />
    </View>
  );
}

const useStyles = createUseStyles(colors => ({
  strip: { flexDirection: 'row', overflow: 'hidden' },
  hairline: { position: 'absolute', inset: 0, borderWidth: 0.5, borderColor: colors.hairline },
}));
