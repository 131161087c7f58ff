import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { createUseStyles } from './theme/createUseStyles';
import { RADII, SPACING } from './theme/scales';
import { useAnnouncement } from './useAnnouncement';

const TONES = {
  info: { icon: Info, color: 'textMuted' },
  warning: { icon: TriangleAlert, color: 'warning' },
  danger: { icon: CircleAlert, color: 'danger' },
};

/** An inline message. `tone` is `info`, `warning` or `danger`; `children` are trailing actions. */
export function Banner({ message, tone = 'info', style, children }) {
  const styles = useStyles();
  const isAlert = tone !== 'info';
  useAnnouncement(isAlert ? message : null);
  return (
    <View style={[styles.banner, style]}>
      <Icon {...TONES[tone]} />
      <Text role={isAlert ? 'alert' : undefined} variant="caption" style={styles.message}>
        {message}
      </Text>
      {children}
    </View>
  );
}

const useStyles = createUseStyles(colors => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.button,
    backgroundColor: colors.surfaceMuted,
  },
  message: { flex: 1, paddingVertical: SPACING.md },
}));
