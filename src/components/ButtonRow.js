import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from './theme/scales';

const MIN_BUTTON_WIDTH = 136;

/** Gives buttons equal widths in one row, and stacks them when large text needs the width. */
export function ButtonRow({ children, style }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.row, style]}>
      {Children.toArray(children).map(button => (
        <View key={button.key} style={[styles.cell, { flexBasis: MIN_BUTTON_WIDTH * fontScale }]}>
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  cell: { flexGrow: 1, flexShrink: 1 },
});
