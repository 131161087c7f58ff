import { strFromU8, strToU8 } from 'fflate';
import { convertHexToRgb } from '../../src/utils/color/hex';

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff, 0xe0];

/**
 * Returns the bytes of a test image: the JPEG signature, then its description as JSON.
 * The image is solid `hex`, or vertical bands of equal width in the colors of `bandHexes`.
 */
export function encodeTestImage({
  hex = '#808080',
  bandHexes = [hex],
  width = 60,
  height = 40,
} = {}) {
  const description = strToU8(JSON.stringify({ bandHexes, width, height }));
  return Uint8Array.from([...JPEG_SIGNATURE, ...description]);
}

/** Returns `{width, height, pixels}`. Throws for bytes that encodeTestImage did not write. */
export function decodeTestImage(bytes) {
  const { bandHexes, width, height } = JSON.parse(strFromU8(bytes.slice(JPEG_SIGNATURE.length)));
  const bandColors = bandHexes.map(convertHexToRgb);
  const pixels = new Uint8Array(width * height * 4);
  for (let index = 0; index < width * height; index += 1) {
    const { r, g, b } = bandColors[Math.floor(((index % width) / width) * bandColors.length)];
    pixels.set([r, g, b, 255], index * 4);
  }
  return { width, height, pixels };
}
