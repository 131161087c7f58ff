import { Pressable } from 'react-native';
import { createUseStyles } from './theme/createUseStyles';

/**
 * A Pressable with the app's pressed and disabled looks. `feedback` is `fade` for a control, or
 * `highlight` for a row, which keeps the swatches in it at their true color.
 */
export function Touchable({ role = 'button', feedback = 'fade', isDisabled, style, ...props }) {
  const styles = useStyles();
  return (
    <Pressable
      role={role}
      disabled={isDisabled}
      style={({ pressed }) => [style, pressed && styles[feedback], isDisabled && styles.disabled]}
      {...props}
    />
  );
}

const useStyles = createUseStyles(colors => ({
  fade: { opacity: 0.6 },
  highlight: { backgroundColor: colors.pressed },
  disabled: { opacity: 0.4 },
}));
