import { TextInput as NativeTextInput } from 'react-native';
import { createUseStyles } from './theme/createUseStyles';
import { FONTS, TOUCH_TARGET_SIZE } from './theme/scales';
import { useTheme } from './theme/ThemeProvider';

/** The themed input inside TextField and SearchField. */
export function TextInput({ style, ...props }) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <NativeTextInput
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.textMuted}
      style={[styles.input, style]}
      {...props}
    />
  );
}

const useStyles = createUseStyles(colors => ({
  input: {
    minHeight: TOUCH_TARGET_SIZE,
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
