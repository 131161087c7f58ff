import { convertRgbToLab } from '../../utils/color/convertRgbToLab';
import { convertChannelToLinear } from '../../utils/color/linearRgb';

// JPEG compression leaves a clipped area at 254 or 255.
const CLIPPED_CHANNEL = 254;
// Both are about three stops below the reference's true lightness, where gain amplifies noise.
const MINIMUM_LIGHTNESS = { paper: 40, greyCard: 18 };
// Ratios of linear channels, which do not depend on exposure. Lamps and daylight vary along the
// orange-blue axis, so red to blue has a wide range and green stays near their geometric mean.
const RED_TO_BLUE_RANGE = { minimum: 0.4, maximum: 8 };
const GREEN_RATIO_RANGE = { minimum: 0.8, maximum: 1.75 };
// Fluorescent light can make green the strongest channel, but only slightly.
const MAXIMUM_GREEN_EXCESS = 1.2;

function isInRange(value, { minimum, maximum }) {
  return value >= minimum && value <= maximum;
}

function isPlausibleIlluminant(rgb) {
  const [red, green, blue] = [rgb.r, rgb.g, rgb.b].map(convertChannelToLinear);
  return (
    isInRange(red / blue, RED_TO_BLUE_RANGE) &&
    isInRange(green / Math.sqrt(red * blue), GREEN_RATIO_RANGE) &&
    green <= MAXIMUM_GREEN_EXCESS * Math.max(red, blue)
  );
}

/**
 * Returns null if `rgb` can be used as a `paper` or `greyCard` reference, and otherwise the error
 * code `referenceClipped`, `referenceTooDark` or `referenceTooColorful`.
 */
export function validateLightingReference(rgb, referenceType = 'paper') {
  if (convertRgbToLab(rgb).L < MINIMUM_LIGHTNESS[referenceType]) return 'referenceTooDark';
  if (!isPlausibleIlluminant(rgb)) return 'referenceTooColorful';
  if (Math.max(rgb.r, rgb.g, rgb.b) >= CLIPPED_CHANNEL) return 'referenceClipped';
  return null;
}
