import { useEffect } from 'react';
import { useServices } from './useServices';
import { useStoreState } from './useStores';

/** Returns the chosen theme, and keeps the system's own controls on it. */
export function useThemeSetting() {
  const { appearance } = useServices();
  const theme = useStoreState('settings', state => state.theme);

  useEffect(() => {
    appearance.setTheme(theme);
  }, [appearance, theme]);

  return theme;
}
