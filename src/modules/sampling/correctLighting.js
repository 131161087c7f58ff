import { convertChannelToLinear, convertLinearToChannel } from '../../utils/color/linearRgb';

function convertLightnessToLuminance(lightness) {
  return ((lightness + 16) / 116) ** 3;
}

const REFERENCE_LUMINANCE = {
  paper: convertLightnessToLuminance(95),
  greyCard: convertLightnessToLuminance(50),
};

export const REFERENCE_TYPES = Object.keys(REFERENCE_LUMINANCE);

function correctChannel(channel, referenceChannel, luminance) {
  // A reference channel of 0 would make the gain infinite.
  const gain = luminance / convertChannelToLinear(Math.max(1, referenceChannel));
  return convertLinearToChannel(convertChannelToLinear(channel) * gain);
}

/**
 * Scales each linear sRGB channel of `rgb` by the gain that makes `referenceRgb` neutral at L* 95
 * (`paper`) or L* 50 (`greyCard`), which corrects color cast and exposure together.
 */
export function correctLighting(rgb, referenceRgb, referenceType = 'paper') {
  const luminance = REFERENCE_LUMINANCE[referenceType];
  return {
    r: correctChannel(rgb.r, referenceRgb.r, luminance),
    g: correctChannel(rgb.g, referenceRgb.g, luminance),
    b: correctChannel(rgb.b, referenceRgb.b, luminance),
  };
}

/** Corrects `rgb` with `{referenceRgb, referenceType}`, or returns it unchanged for null. */
export function applyLightingReference(rgb, lightingReference) {
  if (!lightingReference) return rgb;
  return correctLighting(rgb, lightingReference.referenceRgb, lightingReference.referenceType);
}
