import { useMemo, useState } from 'react';
import { useStoreState } from '../../../modules/app/useStores';
import { createSample } from '../../../modules/sampling/createSample';
import { useLightingTool } from './useLightingTool';

/** The state of one photo: its `sample` (see createSample), and the tools that PhotoStage takes. */
export function usePhotoSampling({ image, initialLightingReference, onLightingChange }) {
  const sampleSize = useStoreState('settings', state => state.sampleSize);
  const [pixel, setPixel] = useState(null);
  const [isNudging, setIsNudging] = useState(false);
  const lightingTool = useLightingTool({
    image,
    initialReference: initialLightingReference,
    onChange: onLightingChange,
  });
  const lightingReference = lightingTool.activeReference;

  const samplingOptions = useMemo(
    () => ({ sampleSize, lightingReference }),
    [sampleSize, lightingReference],
  );
  const sample = useMemo(
    () => pixel && createSample(image, pixel, samplingOptions),
    [image, pixel, samplingOptions],
  );
  const sampleTool = {
    samplingOptions,
    activePixel: pixel,
    markers: pixel ? [{ id: 'sample', pixel }] : [],
    handleTouch: touch => setPixel(touch.pixel),
    moveActivePixel: setPixel,
  };

  return { image, sample, sampleTool, lightingTool, isNudging, setIsNudging };
}
