import clamp from 'lodash/clamp';
import { convertOklchToRgb, convertRgbToOklch } from '../../utils/color/oklch';

// Lightness values are OKLCH, in 0-1.
const BLACK_LIGHTNESS = 0.17;
const WHITE_LIGHTNESS = 0.99;
// Any lighter, and the highlight of a vivid color has no hue left.
const PALEST_TINT_LIGHTNESS = 0.95;
const VIVID_CHROMA = 0.08;
const PREFERRED_STEP = 0.1;
const MINIMUM_STEP = 0.05;

/** A shade keeps the source's saturation. A highlight keeps its chroma, or a red's would be pink. */
function computeChromaAt(source, lightness) {
  if (lightness >= source.lightness) return source.chroma;
  return (source.chroma * lightness) / source.lightness;
}

/** Returns the color of `rgb`'s OKLCH hue at another `lightness`. */
export function createToneRgb(rgb, lightness) {
  const source = convertRgbToOklch(rgb);
  return convertOklchToRgb({ ...source, lightness, chroma: computeChromaAt(source, lightness) });
}

function createTargets(rgb, roles, startLightness, range) {
  const stepCount = Math.min(roles.length, Math.floor(Math.abs(range) / MINIMUM_STEP));
  const step = clamp(range / stepCount, -PREFERRED_STEP, PREFERRED_STEP);
  return roles.slice(0, stepCount).map((role, index) => ({
    role,
    targetRgb: createToneRgb(rgb, startLightness + step * (index + 1)),
  }));
}

/**
 * Returns `{shades, highlights}`, each `[{role, targetRgb}]` ordered outward from `rgb`. Near black
 * or white the steps get smaller, and then fewer.
 */
export function createToneTargets(rgb) {
  const { lightness, chroma } = convertRgbToOklch(rgb);
  const lightestLightness = chroma < VIVID_CHROMA ? WHITE_LIGHTNESS : PALEST_TINT_LIGHTNESS;
  // OKLCH spends its lowest range on values that all look black, so steps start above it.
  const startLightness = Math.max(lightness, BLACK_LIGHTNESS);
  const shadeRange = BLACK_LIGHTNESS - startLightness;
  const highlightRange = Math.max(0, lightestLightness - startLightness);
  return {
    shades: createTargets(rgb, ['shade', 'deepShade'], startLightness, shadeRange),
    highlights: createTargets(rgb, ['highlight', 'edgeHighlight'], startLightness, highlightRange),
  };
}
