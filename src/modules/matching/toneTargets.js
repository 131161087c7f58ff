import { convertOklchToRgb, convertRgbToOklch } from '../../utils/color/oklch';

// Lightness values are OKLCH, in 0-1. The darkest is about that of a black paint.
const DARKEST_LIGHTNESS = 0.18;
const LIGHTEST_LIGHTNESS = 0.99;
const PREFERRED_STEP = 0.1;
const MINIMUM_STEP = 0.055;
// Adding white to a paint lowers its chroma by about this fraction per unit of lightness.
const HIGHLIGHT_CHROMA_LOSS = 1;

function computeChromaAt(source, lightness) {
  if (lightness < source.lightness) return (source.chroma * lightness) / source.lightness;
  return source.chroma * (1 - HIGHLIGHT_CHROMA_LOSS * (lightness - source.lightness));
}

/** Returns the color of `rgb`'s OKLCH hue at another `lightness`. */
export function createToneRgb(rgb, lightness) {
  const source = convertRgbToOklch(rgb);
  return convertOklchToRgb({ ...source, lightness, chroma: computeChromaAt(source, lightness) });
}

function createTargets(rgb, roles, availableRange, sign) {
  const { lightness } = convertRgbToOklch(rgb);
  const stepCount = Math.min(roles.length, Math.floor(Math.max(0, availableRange) / MINIMUM_STEP));
  const step = Math.min(PREFERRED_STEP, availableRange / stepCount);
  return roles.slice(0, stepCount).map((role, index) => ({
    role,
    targetRgb: createToneRgb(rgb, lightness + sign * step * (index + 1)),
  }));
}

/**
 * Returns `{shades, highlights}`, each `[{role, targetRgb}]` ordered outward from `rgb`. Near black
 * or white the steps get smaller, and then fewer.
 */
export function createToneTargets(rgb) {
  const { lightness } = convertRgbToOklch(rgb);
  return {
    shades: createTargets(rgb, ['shade', 'deepShade'], lightness - DARKEST_LIGHTNESS, -1),
    highlights: createTargets(
      rgb,
      ['highlight', 'edgeHighlight'],
      LIGHTEST_LIGHTNESS - lightness,
      1,
    ),
  };
}
