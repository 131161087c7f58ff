import { StyleSheet } from 'react-native';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../components/theme/scales';

/** A muted sentence above or below results. */
export function ResultNote({ message }) {
  return (
    <Text variant="caption" color="textMuted" style={styles.note}>
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
