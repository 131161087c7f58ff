import { useTheme } from './theme/ThemeProvider';

/** Draws a decorative lucide icon. `color` is a theme color name or a literal color. */
export function Icon({ icon: Glyph, size = 20, color = 'text', strokeWidth = 1.9 }) {
  const { colors } = useTheme();
  return (
    <Glyph
      aria-hidden
      size={size}
      color={colors[color] ?? color}
      strokeWidth={strokeWidth}
      style={{ flexShrink: 0 }}
    />
  );
}
