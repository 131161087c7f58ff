import { useEffect, useRef } from 'react';

/** Returns a ref for a scroll view, which scrolls to its top whenever `contentKey` changes. */
export function useScrollReset(contentKey) {
  const scrollViewRef = useRef(null);
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [contentKey]);
  return scrollViewRef;
}
