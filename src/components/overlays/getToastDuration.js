import { AccessibilityInfo, Platform } from 'react-native';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;
const VOICE_OVER_DURATION_WITH_ACTION_MS = 30000;

/** Resolves with a duration in milliseconds that lets a screen reader user reach the action. */
export async function getToastDuration(hasAction) {
  if (!hasAction) return DURATION_MS;
  if (Platform.OS === 'android') {
    return AccessibilityInfo.getRecommendedTimeoutMillis(DURATION_WITH_ACTION_MS);
  }
  const isVoiceOverOn = Platform.OS === 'ios' && (await AccessibilityInfo.isScreenReaderEnabled());
  return isVoiceOverOn ? VOICE_OVER_DURATION_WITH_ACTION_MS : DURATION_WITH_ACTION_MS;
}
