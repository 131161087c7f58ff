import { View } from 'react-native';
import { Text } from './Text';
import { createUseStyles } from './theme/createUseStyles';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from './theme/scales';
import { Touchable } from './Touchable';

/** `options` is `[{value, label}]`; each is a tab. */
export function SegmentedControl({ label, options, value, onChange, style }) {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={[styles.track, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant={isSelected ? 'bodyStrong' : 'bodyMedium'}
                color={isSelected ? 'text' : 'textMuted'}
                maxFontSizeMultiplier={1.5}
                style={styles.label}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createUseStyles(colors => ({
  track: { flexDirection: 'row', borderRadius: RADII.field, backgroundColor: colors.surfaceMuted },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 'auto',
    minHeight: TOUCH_TARGET_SIZE,
    padding: 3,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.field - 3,
  },
  selected: { backgroundColor: colors.surfaceSelected },
  label: { textAlign: 'center' },
}));
