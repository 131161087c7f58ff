import { StyleSheet, View } from 'react-native';
import { SPACING } from './theme/scales';
import { Touchable } from './Touchable';

/**
 * The layout of every paint list: a swatch, then `children` as lines of text. It is pressable if it
 * has `onPress`, and other props then go to the Touchable.
 *
 * @param trailing Content at the end of the pressable area.
 * @param action A control beside the pressable area, such as a Stepper or an IconButton.
 */
export function SwatchRow({ swatch, trailing, action, style, children, ...props }) {
  const mainStyle = [styles.main, action && styles.mainBeforeAction];
  const content = (
    <>
      {swatch}
      <View style={styles.lines}>{children}</View>
      {trailing}
    </>
  );

  return (
    <View style={[styles.row, style]}>
      {props.onPress ? (
        <Touchable feedback="highlight" style={mainStyle} {...props}>
          {content}
        </Touchable>
      ) : (
        <View style={mainStyle}>{content}</View>
      )}
      {action}
    </View>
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
    paddingRight: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  mainBeforeAction: { paddingRight: SPACING.xs },
  lines: { flex: 1 },
});
