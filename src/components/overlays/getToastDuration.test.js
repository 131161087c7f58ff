import { AccessibilityInfo, Platform } from 'react-native';
import { getToastDuration } from './getToastDuration';

test('a toast with an action lasts longer while VoiceOver is on', async () => {
  const defaultDurationMs = await getToastDuration(true);
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true);

  expect(await getToastDuration(true)).toBeGreaterThan(defaultDurationMs);
});

test('on Android a toast with an action lasts for the timeout that the system recommends', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  AccessibilityInfo.getRecommendedTimeoutMillis.mockResolvedValueOnce(60000);

  expect(await getToastDuration(true)).toBe(60000);
  platform.restore();
});
