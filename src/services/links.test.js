import { Linking } from 'react-native';
import { links } from './links';

const MAIL_URL = 'mailto:feedback@example.com';

test('openUrl opens the URL without calling canOpenURL', async () => {
  await links.openUrl(MAIL_URL);

  expect(Linking.openURL).toHaveBeenCalledWith(MAIL_URL);
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

test('openUrl rejects when no app handles the URL', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No activity found.'));

  await expect(links.openUrl(MAIL_URL)).rejects.toThrow('No activity found.');
});

test('openSettings opens the system settings of the app', () => {
  links.openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
