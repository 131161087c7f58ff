import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { SPACING } from './theme/scales';
import { Touchable } from './Touchable';

/**
 * A row of a list or a Section. With `onPress` it is a button that ends in a chevron; `trailing`
 * replaces the chevron (null removes it). Other props, such as `role`, go to the Touchable.
 */
export function ListRow({ icon, label, description, value, trailing, color, onPress, ...props }) {
  const chevron = onPress && <Icon icon={ChevronRight} size={18} color="textMuted" />;
  const content = (
    <>
      {icon && <Icon icon={icon} size={21} color={color ?? 'textMuted'} />}
      <View style={styles.labels}>
        <Text variant="bodyMedium" color={color}>
          {label}
        </Text>
        {Boolean(description) && (
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <Text color="textMuted" style={styles.value}>
          {value}
        </Text>
      )}
      {trailing === undefined ? chevron : trailing}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable feedback="highlight" onPress={onPress} style={styles.row} {...props}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  labels: { flex: 1 },
  value: { maxWidth: '45%', textAlign: 'right' },
});
