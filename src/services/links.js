import { Linking } from 'react-native';

export const links = {
  // canOpenURL is not called: it returns false for every scheme that the app does not declare.
  openUrl: url => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
};
