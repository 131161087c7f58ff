// The sRGB transfer function of IEC 61966-2-1.

/** Converts an sRGB channel in 0-255 to linear light in 0-1. */
export function convertChannelToLinear(channel) {
  const encoded = channel / 255;
  return encoded <= 0.04045 ? encoded / 12.92 : ((encoded + 0.055) / 1.055) ** 2.4;
}

/** Converts linear light to an integer sRGB channel, clamped to 0-255. */
export function convertLinearToChannel(linear) {
  const clamped = Math.min(1, Math.max(0, linear));
  const encoded = clamped <= 0.0031308 ? clamped * 12.92 : 1.055 * clamped ** (1 / 2.4) - 0.055;
  return Math.round(encoded * 255);
}
