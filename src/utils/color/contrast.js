import { convertHexToRgb } from './hex';
import { convertChannelToLinear } from './linearRgb';

function computeLuminance(hex) {
  const { r, g, b } = convertHexToRgb(hex);
  return (
    0.2126 * convertChannelToLinear(r) +
    0.7152 * convertChannelToLinear(g) +
    0.0722 * convertChannelToLinear(b)
  );
}

/** Returns the WCAG 2 contrast ratio, from 1 to 21. */
export function computeContrastRatio(firstHex, secondHex) {
  const luminances = [computeLuminance(firstHex), computeLuminance(secondHex)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Returns black or white, whichever contrasts more with `backgroundHex` (at least 4.5). */
export function getContrastingHex(backgroundHex) {
  return computeContrastRatio(backgroundHex, '#FFFFFF') >= 4.5 ? '#FFFFFF' : '#000000';
}
