import { useEffect } from 'react';
import { resolveLanguage } from '../i18n/resolveLanguage';
import { useIsAppActive } from './useIsAppActive';
import { useServices } from './useServices';
import { useStoreState } from './useStores';

/** Keeps `i18n` on the chosen language. The system's is read again when the app becomes active. */
export function useLanguageSetting(i18n) {
  const { locale } = useServices();
  const languageSetting = useStoreState('settings', state => state.language);
  const isAppActive = useIsAppActive();

  useEffect(() => {
    const language = resolveLanguage(languageSetting, locale.getLanguageTags());
    if (isAppActive && language !== i18n.language) i18n.changeLanguage(language);
  }, [i18n, isAppActive, languageSetting, locale]);
}
