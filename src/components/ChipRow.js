import { StyleSheet } from 'react-native';
// Inside a bottom sheet on Android, only gesture-handler's ScrollView receives horizontal drags.
import { ScrollView } from 'react-native-gesture-handler';
import { SPACING } from './theme/scales';

/** A scrolling row of chips. It spans the full width and adds the screen margin itself. */
export function ChipRow({ children, style }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, style]}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { gap: 6, paddingHorizontal: SPACING.lg },
});
