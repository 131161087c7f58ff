import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS } from './colors';

const LIGHT_THEME = { isDark: false, colors: LIGHT_COLORS };
const DARK_THEME = { isDark: true, colors: DARK_COLORS };

const ThemeContext = createContext(LIGHT_THEME);

/** `theme` is `light`, `dark` or `system`. */
export function ThemeProvider({ theme, children }) {
  const systemScheme = useColorScheme();
  const scheme = theme === 'system' ? systemScheme : theme;
  return (
    <ThemeContext value={scheme === 'dark' ? DARK_THEME : LIGHT_THEME}>{children}</ThemeContext>
  );
}

/** Returns `{isDark, colors}`. */
export function useTheme() {
  return useContext(ThemeContext);
}
