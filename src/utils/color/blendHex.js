import { convertHexToRgb, convertRgbToHex } from './hex';

/** Interpolates in sRGB from `hex` (amount 0) to `targetHex` (amount 1). For drawing only. */
export function blendHex(hex, targetHex, amount) {
  const start = convertHexToRgb(hex);
  const end = convertHexToRgb(targetHex);
  const blendChannel = name => Math.round(start[name] + (end[name] - start[name]) * amount);
  return convertRgbToHex({ r: blendChannel('r'), g: blendChannel('g'), b: blendChannel('b') });
}
