// i18next selects plural forms with Intl.PluralRules, which Hermes lacks.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { en } from './locales/en';
import { es } from './locales/es';

export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en }, es: { translation: es } },
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would show as entities.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
