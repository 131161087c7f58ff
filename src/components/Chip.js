import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { createUseStyles } from './theme/createUseStyles';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from './theme/scales';
import { Touchable } from './Touchable';

/** A checkbox when `isSelected` is a boolean, and a button otherwise. `icon` follows the label. */
export function Chip({ label, icon, isSelected, ...props }) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={isSelected}
      style={styles.target}
      {...props}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        <Text variant="captionMedium" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {icon && <Icon icon={icon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createUseStyles(colors => ({
  target: {
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceMuted,
  },
  selected: { backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
