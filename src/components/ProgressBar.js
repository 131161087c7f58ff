import { View } from 'react-native';
import { createUseStyles } from './theme/createUseStyles';
import { RADII } from './theme/scales';

/** `progress` is 0 to 1. */
export function ProgressBar({ label, progress, style }) {
  const styles = useStyles();
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createUseStyles(colors => ({
  track: { overflow: 'hidden', borderRadius: RADII.pill, backgroundColor: colors.border },
  bar: { height: 6, borderRadius: RADII.pill, backgroundColor: colors.primary },
}));
