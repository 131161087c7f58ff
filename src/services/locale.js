import { getLocales } from 'react-native-localize';

export const locale = {
  getLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
};
