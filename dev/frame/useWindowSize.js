import { useSyncExternalStore } from 'react';

function subscribeToResize(listener) {
  window.addEventListener('resize', listener);
  return () => window.removeEventListener('resize', listener);
}

export function useWindowSize() {
  return {
    width: useSyncExternalStore(subscribeToResize, () => window.innerWidth),
    height: useSyncExternalStore(subscribeToResize, () => window.innerHeight),
  };
}
