import Pipette from 'lucide-react-native/icons/pipette';
import Sun from 'lucide-react-native/icons/sun';
import SunDim from 'lucide-react-native/icons/sun-dim';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '../../../components/overlays/useOverlays';
import { samplePixels } from '../../../modules/sampling/samplePixels';
import { validateLightingReference } from '../../../modules/sampling/validateLightingReference';

// The reference is read uncorrected, from the largest area.
const SAMPLING_OPTIONS = { sampleSize: 5, lightingReference: null };
const EMPTY_SELECTION = { referenceType: 'paper', pixel: null, errorCode: null };

/**
 * The PhotoStage tool that selects a lighting reference. `activeReference` is the reference in
 * use, or null, and `onChange` is called when it changes.
 */
export function useLightingTool({ image, initialReference = null, onChange }) {
  const { t } = useTranslation();
  const { showActionSheet, showToast } = useOverlays();
  const [reference, setReference] = useState(initialReference);
  const [isEnabled, setIsEnabled] = useState(true);
  const [selection, setSelection] = useState(null);
  const pixel = selection?.pixel ?? null;

  function updateSelection(changes) {
    setSelection({ ...selection, errorCode: null, ...changes });
  }

  function applyReference(nextReference, isNextEnabled) {
    setReference(nextReference);
    setIsEnabled(isNextEnabled);
    onChange?.(isNextEnabled ? nextReference : null);
  }

  function selectReference(referencePixel) {
    const { referenceType } = selection;
    const referenceRgb = samplePixels(image, referencePixel, SAMPLING_OPTIONS.sampleSize);
    const errorCode = validateLightingReference(referenceRgb, referenceType);
    if (errorCode) return updateSelection({ pixel: referencePixel, errorCode });

    applyReference({ referenceRgb, referenceType }, true);
    setSelection(null);
    showToast({ message: t('picker.lighting.applied') });
  }

  function openTool() {
    if (selection) return setSelection(null);
    if (!reference) return setSelection(EMPTY_SELECTION);
    showActionSheet({
      title: t('picker.lighting.title'),
      actions: [
        {
          label: t(isEnabled ? 'picker.lighting.turnOff' : 'picker.lighting.turnOn'),
          icon: isEnabled ? SunDim : Sun,
          onPress: () => applyReference(reference, !isEnabled),
        },
        {
          label: t('picker.lighting.reselect'),
          icon: Pipette,
          onPress: () =>
            setSelection({ ...EMPTY_SELECTION, referenceType: reference.referenceType }),
        },
      ],
    });
  }

  return {
    samplingOptions: SAMPLING_OPTIONS,
    activePixel: pixel,
    markers: pixel ? [{ id: 'reference', pixel }] : [],
    handleTouch: touch => selectReference(touch.pixel),
    moveActivePixel: nextPixel => updateSelection({ pixel: nextPixel }),
    activeReference: isEnabled ? reference : null,
    isSelecting: Boolean(selection),
    selection,
    openTool,
    selectReference,
    setReferenceType: referenceType => updateSelection({ referenceType }),
    cancelSelection: () => setSelection(null),
  };
}
