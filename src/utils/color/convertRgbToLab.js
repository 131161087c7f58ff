import { convertChannelToLinear } from './linearRgb';

const D65_WHITE = { x: 0.95047, y: 1, z: 1.08883 };

function compressRatio(ratio) {
  return ratio > 0.008856 ? Math.cbrt(ratio) : 7.787 * ratio + 16 / 116;
}

/** Converts sRGB `{r, g, b}` in 0-255 to CIELAB `{L, a, b}` under D65 (CIE 15:2004). */
export function convertRgbToLab(rgb) {
  const red = convertChannelToLinear(rgb.r);
  const green = convertChannelToLinear(rgb.g);
  const blue = convertChannelToLinear(rgb.b);
  const x = compressRatio((0.4124564 * red + 0.3575761 * green + 0.1804375 * blue) / D65_WHITE.x);
  const y = compressRatio((0.2126729 * red + 0.7151522 * green + 0.072175 * blue) / D65_WHITE.y);
  const z = compressRatio((0.0193339 * red + 0.119192 * green + 0.9503041 * blue) / D65_WHITE.z);
  return { L: 116 * y - 16, a: 500 * (x - y), b: 200 * (y - z) };
}
