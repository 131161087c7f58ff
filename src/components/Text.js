import { Text as NativeText, StyleSheet } from 'react-native';
import { TYPOGRAPHY } from './theme/scales';
import { useTheme } from './theme/ThemeProvider';

/** `variant` is a key of TYPOGRAPHY. `color` is a theme color name or a literal color. */
export function Text({ variant = 'body', color = 'text', style, ...props }) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[styles.text, styles[variant], { color: colors[color] ?? color }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ ...TYPOGRAPHY, text: { fontVariant: ['tabular-nums'] } });
