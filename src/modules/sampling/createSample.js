import { createColorFromRgb } from '../../utils/color/createColor';
import { convertRgbToHex } from '../../utils/color/hex';
import { applyLightingReference } from './correctLighting';
import { samplePixels } from './samplePixels';

/**
 * Samples `image` at the integer `pixel`, and returns null outside the image.
 *
 * @returns `{color, uncorrectedHex, samplePoint}`. `color` is `{hex, rgb, lab}` after lighting
 *   correction, `uncorrectedHex` is null without a correction, and `samplePoint` is in 0-1.
 */
export function createSample(image, pixel, { sampleSize, lightingReference }) {
  const rgb = samplePixels(image, pixel, sampleSize);
  if (!rgb) return null;
  return {
    color: createColorFromRgb(applyLightingReference(rgb, lightingReference)),
    uncorrectedHex: lightingReference ? convertRgbToHex(rgb) : null,
    samplePoint: { x: (pixel.x + 0.5) / image.width, y: (pixel.y + 0.5) / image.height },
  };
}
