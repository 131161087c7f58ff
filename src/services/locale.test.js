import { getLocales } from 'react-native-localize';
import { locale } from './locale';

jest.mock('react-native-localize', () => ({ getLocales: jest.fn() }));

const SPANISH = { languageCode: 'es', countryCode: 'ES', languageTag: 'es-ES', isRTL: false };
const ENGLISH = { languageCode: 'en', countryCode: 'GB', languageTag: 'en-GB', isRTL: false };

test('getLanguageTags reads the current order of preference on every call', () => {
  getLocales.mockReturnValueOnce([SPANISH, ENGLISH]).mockReturnValueOnce([ENGLISH]);

  expect(locale.getLanguageTags()).toEqual(['es-ES', 'en-GB']);
  expect(locale.getLanguageTags()).toEqual(['en-GB']);
});
