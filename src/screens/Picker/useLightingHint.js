import { useEffect, useState } from 'react';
import { useStoreState } from '../../modules/app/useStores';

/** True during the first sample that the painter ever takes, and never again. */
export function useLightingHint(sample) {
  const hasSeenHint = useStoreState('settings', state => state.hasSeenLightingHint);
  const updateSettings = useStoreState('settings', state => state.updateSettings);
  const [hintedSample, setHintedSample] = useState(null);

  useEffect(() => {
    if (!sample || hasSeenHint) return;
    setHintedSample(sample);
    updateSettings({ hasSeenLightingHint: true });
  }, [hasSeenHint, sample, updateSettings]);

  return sample !== null && sample === hintedSample;
}
