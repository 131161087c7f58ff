import { useStores, useStoreState } from '../../modules/app/useStores';

/** Returns `[value, setValue]` for one field of the settings store. */
export function useSetting(name) {
  const { settings } = useStores();
  const value = useStoreState('settings', state => state[name]);
  return [value, newValue => settings.getState().updateSettings({ [name]: newValue })];
}
