import { convertRgbToLab } from '../../utils/color/convertRgbToLab';
import { convertChannelToLinear } from '../../utils/color/linearRgb';

// JPEG compression leaves a clipped area at 254 or 255.
const CLIPPED_CHANNEL = 254;
// Below this, noise dominates the ratios of the channels.
const MINIMUM_HUE_CHANNEL = 40;
// Both are about three stops below the reference's true lightness, where gain amplifies noise.
const MINIMUM_LIGHTNESS = { paper: 40, greyCard: 18 };
// Ratios of linear channels, which do not depend on exposure. Light varies widely from blue shade
// to an orange lamp, and little across that axis, toward green or magenta.
const RED_TO_BLUE_RANGE = { minimum: 0.4, maximum: 8 };
const GREEN_TINT_RANGE = { minimum: 0.82, maximum: 1.3 };
// Along that axis, green is close to this weighted geometric mean of red and blue.
const RED_WEIGHT = 0.63;

function isInRange(value, { minimum, maximum }) {
  return value >= minimum && value <= maximum;
}

function isPlausibleIlluminant(rgb) {
  const [red, green, blue] = [rgb.r, rgb.g, rgb.b].map(convertChannelToLinear);
  const greenTint = green / (red ** RED_WEIGHT * blue ** (1 - RED_WEIGHT));
  return isInRange(red / blue, RED_TO_BLUE_RANGE) && isInRange(greenTint, GREEN_TINT_RANGE);
}

/**
 * Returns null if `rgb` can be used as a `paper` or `greyCard` reference, and otherwise the error
 * code `referenceClipped`, `referenceTooDark` or `referenceTooColorful`.
 */
export function validateLightingReference(rgb, referenceType = 'paper') {
  const maximumChannel = Math.max(rgb.r, rgb.g, rgb.b);
  const hasHue = maximumChannel >= MINIMUM_HUE_CHANNEL;
  if (hasHue && !isPlausibleIlluminant(rgb)) return 'referenceTooColorful';
  if (convertRgbToLab(rgb).L < MINIMUM_LIGHTNESS[referenceType]) return 'referenceTooDark';
  if (maximumChannel >= CLIPPED_CHANNEL) return 'referenceClipped';
  return null;
}
