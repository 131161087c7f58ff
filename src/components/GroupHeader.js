import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { SPACING, TOUCH_TARGET_SIZE } from './theme/scales';

/** The header of a GroupedList group. With an `action`, the summary moves below the title. */
export function GroupHeader({ group: { title, summary, action } }) {
  const summaryText = summary && (
    <Text variant="caption" color="textMuted">
      {summary}
    </Text>
  );
  return (
    <View style={styles.header}>
      <View style={styles.labels}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {action && summaryText}
      </View>
      {action ?? summaryText}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  labels: { flexGrow: 1, flexShrink: 1, paddingVertical: 6 },
});
