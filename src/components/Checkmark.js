import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Icon } from './Icon';
import { createUseStyles } from './theme/createUseStyles';
import { RADII } from './theme/scales';

/** The mark of a checkbox or radio row. The row itself carries the role and the state. */
export function Checkmark({ isChecked }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.mark, isChecked && styles.checked]}>
      {isChecked && <Icon icon={Check} size={16} strokeWidth={2.6} color="onPrimary" />}
    </View>
  );
}

const useStyles = createUseStyles(colors => ({
  mark: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.textMuted,
    borderRadius: RADII.pill,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
