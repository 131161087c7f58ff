import { View } from 'react-native';
import { ListRow } from './ListRow';
import { createUseStyles } from './theme/createUseStyles';
import { RADII } from './theme/scales';

/** A ListRow that is a switch; the whole row is the touch target. */
export function SwitchRow({ isOn, onChange, ...props }) {
  const styles = useStyles();
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <View style={[styles.thumb, isOn && styles.thumbOn]} />
        </View>
      }
      {...props}
    />
  );
}

const useStyles = createUseStyles(colors => ({
  track: { width: 50, padding: 3, borderRadius: RADII.pill, backgroundColor: colors.border },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 24, height: 24, borderRadius: RADII.pill, backgroundColor: colors.textMuted },
  thumbOn: { backgroundColor: colors.onPrimary },
}));
