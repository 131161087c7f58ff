import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../components/theme/scales';
import { Touchable } from '../../../components/Touchable';

/** A swatch and lines of text, pressable if it has `onPress`, with an optional `action` beside. */
export function RowFrame({ swatch, action, onPress, children }) {
  const style = [styles.main, !action && styles.mainWithoutAction];
  const content = (
    <>
      {swatch}
      <View style={styles.lines}>{children}</View>
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable feedback="highlight" onPress={onPress} style={style}>
          {content}
        </Touchable>
      ) : (
        <View style={style}>{content}</View>
      )}
      {action}
    </View>
  );
}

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
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  mainWithoutAction: { paddingRight: SPACING.lg },
  lines: { flex: 1 },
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
