import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../components/theme/scales';

/** `children` flow and wrap in the width that the right-aligned `trailing` leaves. */
export function RowLine({ trailing, children }) {
  return (
    <View style={styles.line}>
      <View style={styles.lineStart}>{children}</View>
      {trailing && <View style={styles.lineEnd}>{trailing}</View>}
    </View>
  );
}

/** Text in a RowLine, muted and small by default. Renders nothing for an empty `text`. */
export function RowText({ text, variant = 'caption', color = 'textMuted', isFullWidth }) {
  if (!text) return null;
  return (
    <Text variant={variant} color={color} style={[styles.text, isFullWidth && styles.fullWidth]}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  lineStart: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
  lineEnd: { alignItems: 'flex-end' },
  text: { flexShrink: 1 },
  fullWidth: { width: '100%' },
});
