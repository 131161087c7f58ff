import { useRef, useState } from 'react';
import { applyPinTouch, setPin } from '../../modules/sampling/applyPinTouch';
import { createSample } from '../../modules/sampling/createSample';
import { findPalette } from '../../modules/sampling/findPalette';

/**
 * The PhotoStage tool for Find palette. `progress` is 0-1 during the search and null after it, and
 * `samples` has one sample per pin, with the `paintId` that the painter selected for it, if any.
 * Moving a pin discards that selection.
 */
export function usePaletteTool({ image, sampleTool }) {
  const [palette, setPalette] = useState(null);
  const [progress, setProgress] = useState(null);
  const latestRequestId = useRef(0);
  const { samplingOptions } = sampleTool;
  const { pins, selectedIndex } = palette ?? { pins: [] };

  async function openTool(region) {
    const requestId = ++latestRequestId.current;
    const isCurrent = () => requestId === latestRequestId.current;
    setPalette({ pins: [], selectedIndex: null });
    setProgress(0);
    const colors = await findPalette(image, {
      region,
      lightingReference: samplingOptions.lightingReference,
      onProgress: fraction => isCurrent() && setProgress(fraction),
    });
    if (!isCurrent()) return;
    setPalette({ pins: colors.map(({ x, y }) => ({ x, y })), selectedIndex: null });
    setProgress(null);
  }

  function closeTool() {
    latestRequestId.current += 1;
    setPalette(null);
  }

  function moveActivePixel(pixel) {
    const pinIndex = selectedIndex ?? pins.length;
    setPalette({ pins: setPin(pins, pinIndex, pixel), selectedIndex: pinIndex });
  }

  function selectPaint(pinIndex, paintId) {
    setPalette({
      pins: setPin(pins, pinIndex, { ...pins[pinIndex], paintId }),
      selectedIndex: pinIndex,
    });
  }

  function removePin(pinIndex) {
    setPalette({ pins: pins.filter((_, index) => index !== pinIndex), selectedIndex: null });
  }

  return {
    samplingOptions,
    activePixel: pins[selectedIndex] ?? null,
    markers: pins.map((pixel, index) => ({
      id: index,
      pixel,
      number: index + 1,
      isSelected: index === selectedIndex,
    })),
    handleTouch: touch => setPalette(applyPinTouch(pins, touch)),
    moveActivePixel,
    isOpen: palette !== null,
    progress,
    samples: pins.map(pin => ({
      ...createSample(image, pin, samplingOptions),
      paintId: pin.paintId,
    })),
    openTool,
    closeTool,
    selectPin: pinIndex => setPalette({ pins, selectedIndex: pinIndex }),
    selectPaint,
    removePin,
  };
}
