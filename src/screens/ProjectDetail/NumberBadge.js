import { View } from 'react-native';
import { Text } from '../../components/Text';
import { createUseStyles } from '../../components/theme/createUseStyles';
import { RADII, SPACING } from '../../components/theme/scales';

/** The number that links a model part or an entry to its pin. Other props go to the View. */
export function NumberBadge({ number, ...props }) {
  const styles = useStyles();
  return (
    <View style={styles.badge} {...props}>
      <Text variant="captionStrong" color="onPrimary" maxFontSizeMultiplier={1.3}>
        {number}
      </Text>
    </View>
  );
}

const useStyles = createUseStyles(colors => ({
  badge: {
    minWidth: 22,
    minHeight: 22,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
  },
}));
