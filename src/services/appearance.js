import { Appearance } from 'react-native';

export const appearance = {
  /** Applies `light`, `dark` or `system` to the keyboard, the system pickers and the system bars. */
  setTheme: theme => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
};
