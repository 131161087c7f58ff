import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { createUseStyles } from './theme/createUseStyles';
import { RADII, SPACING } from './theme/scales';

/**
 * An empty, no-results, denied or failed state: an `illustration` element or an `icon`, a title,
 * a sentence, and `children` as the next actions.
 */
export function EmptyState({ illustration, icon, title, message, style, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.state, style]}>
      {illustration}
      {icon && (
        <View style={styles.iconFrame}>
          <Icon icon={icon} size={30} strokeWidth={1.7} />
        </View>
      )}
      <View style={styles.labels}>
        <Text role="heading" variant="title" style={styles.text}>
          {title}
        </Text>
        {Boolean(message) && (
          <Text color="textMuted" style={styles.text}>
            {message}
          </Text>
        )}
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = createUseStyles(colors => ({
  state: {
    width: '100%',
    maxWidth: 420,
    flexGrow: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  iconFrame: { padding: 20, borderRadius: RADII.pill, backgroundColor: colors.surfaceMuted },
  labels: { alignSelf: 'stretch', gap: SPACING.sm },
  text: { textAlign: 'center' },
  actions: { alignSelf: 'stretch', gap: SPACING.sm, marginTop: SPACING.xs },
}));
