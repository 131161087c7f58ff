import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { ThemeProvider } from '../../components/theme/ThemeProvider';
import { createI18n } from '../../modules/i18n/createI18n';
import { resolveLanguage } from '../../modules/i18n/resolveLanguage';
import { BlockingErrorScreen } from './BlockingErrorScreen';

/** The stored settings are not available here, so it uses the system's theme and language. */
export function StartupErrorScreen({ error, locale, onRetry }) {
  const [i18n] = useState(() => createI18n(resolveLanguage('system', locale.getLanguageTags())));
  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider theme="system">
        <BlockingErrorScreen errorCode={error.code} onRetry={onRetry} />
      </ThemeProvider>
    </I18nextProvider>
  );
}
