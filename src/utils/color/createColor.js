import { convertRgbToLab } from './convertRgbToLab';
import { convertHexToRgb, convertRgbToHex } from './hex';

/** Returns `{hex, rgb, lab}`, the color fields that samples and paints share. */
export function createColorFromRgb(rgb) {
  return { hex: convertRgbToHex(rgb), rgb, lab: convertRgbToLab(rgb) };
}

/** Like createColorFromRgb. All three fields are null when `hex` is null. */
export function createColorFromHex(hex) {
  return hex ? createColorFromRgb(convertHexToRgb(hex)) : { hex: null, rgb: null, lab: null };
}
