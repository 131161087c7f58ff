import { Pressable } from 'react-native';
import { setLastPressedControl } from './screenReaderFocus';
import { createUseStyles } from './theme/createUseStyles';

/**
 * A Pressable with the app's pressed and disabled looks. `feedback` is `fade` for a control, or
 * `highlight` for a row, which keeps the swatches in it at their true color.
 */
export function Touchable({
  role = 'button',
  feedback = 'fade',
  isDisabled,
  onPress,
  style,
  ...props
}) {
  const styles = useStyles();

  function handlePress(event) {
    setLastPressedControl(event?.currentTarget);
    onPress?.(event);
  }

  return (
    <Pressable
      role={role}
      disabled={isDisabled}
      onPress={handlePress}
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
