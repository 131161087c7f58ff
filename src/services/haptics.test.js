import HapticFeedback from 'react-native-haptic-feedback';
import { haptics } from './haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test('triggerLightImpact passes no option that overrides the system haptics setting', () => {
  haptics.triggerLightImpact();

  expect(HapticFeedback.trigger.mock.calls).toEqual([['impactLight']]);
});
