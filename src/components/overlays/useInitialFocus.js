import { useEffect, useRef } from 'react';
import { focusElement } from '../screenReaderFocus';
import { MOTION_DURATION_MS } from '../theme/scales';

/** Returns a ref for the element that takes screen reader focus once its overlay has opened. */
export function useInitialFocus() {
  const ref = useRef(null);

  useEffect(() => {
    const timeoutId = setTimeout(() => focusElement(ref.current), MOTION_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return ref;
}
