const SUPPORTED_LANGUAGES = ['en', 'es'];

/** Returns `en` or `es` for the language setting and the system's BCP 47 tags, preferred first. */
export function resolveLanguage(languageSetting, languageTags) {
  if (languageSetting !== 'system') return languageSetting;
  const systemLanguages = languageTags.map(tag => tag.split('-')[0]);
  return systemLanguages.find(language => SUPPORTED_LANGUAGES.includes(language)) ?? 'en';
}
