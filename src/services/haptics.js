import HapticFeedback from 'react-native-haptic-feedback';

export const haptics = {
  triggerLightImpact: () => HapticFeedback.trigger('impactLight'),
};
