import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(onChange) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** False while the app is in the background, such as during a visit to the system settings. */
export function useIsAppActive() {
  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState !== 'background');
}
