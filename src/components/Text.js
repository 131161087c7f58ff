import { Text as NativeText, StyleSheet } from 'react-native';
import { TYPOGRAPHY } from './theme/scales';
import { useTheme } from './theme/ThemeProvider';

/**
 * `variant` is a key of TYPOGRAPHY. `color` is a theme color name or a literal color. `isNumeric`
 * selects tabular numerals, which in Inter also widen the hyphens of names and SKUs.
 */
export function Text({ variant = 'body', color = 'text', isNumeric, style, ...props }) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[
        styles[variant],
        isNumeric && styles.numeric,
        { color: colors[color] ?? color },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ ...TYPOGRAPHY, numeric: { fontVariant: ['tabular-nums'] } });
