import { useEffect, useState } from 'react';
import { useStoreState } from '../../modules/app/useStores';

const HINT_DURATION_MS = 8000;

/** True briefly for the first sample that the painter ever takes, unless it is already corrected. */
export function useLightingHint(sample) {
  const hasSeenHint = useStoreState('settings', state => state.hasSeenLightingHint);
  const updateSettings = useStoreState('settings', state => state.updateSettings);
  const [hintedSample, setHintedSample] = useState(null);

  useEffect(() => {
    if (!sample || hasSeenHint) return;
    if (!sample.uncorrectedHex) setHintedSample(sample);
    updateSettings({ hasSeenLightingHint: true });
  }, [hasSeenHint, sample, updateSettings]);

  useEffect(() => {
    if (!hintedSample) return;
    const timeoutId = setTimeout(() => setHintedSample(null), HINT_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [hintedSample]);

  return sample !== null && sample === hintedSample;
}
