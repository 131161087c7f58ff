/**
 * Returns the sRGB mean of the `sampleSize` × `sampleSize` pixels centered on `point`, clipped at
 * the border, or null when `point` is outside the image.
 *
 * @param {{width: number, height: number, pixels: Uint8Array}} image RGBA, row by row.
 * @param {{x: number, y: number}} point In pixels. A fraction selects the pixel that contains it.
 * @param {number} sampleSize 1, 3 or 5.
 */
export function samplePixels({ width, height, pixels }, point, sampleSize) {
  const centerX = Math.floor(point.x);
  const centerY = Math.floor(point.y);
  const isInside = centerX >= 0 && centerX < width && centerY >= 0 && centerY < height;
  if (!isInside) return null;

  const radius = Math.floor(sampleSize / 2);
  const left = Math.max(0, centerX - radius);
  const right = Math.min(width - 1, centerX + radius);
  const top = Math.max(0, centerY - radius);
  const bottom = Math.min(height - 1, centerY + radius);
  let redSum = 0;
  let greenSum = 0;
  let blueSum = 0;
  for (let y = top; y <= bottom; y += 1) {
    for (let x = left; x <= right; x += 1) {
      const offset = (y * width + x) * 4;
      redSum += pixels[offset];
      greenSum += pixels[offset + 1];
      blueSum += pixels[offset + 2];
    }
  }
  const pixelCount = (right - left + 1) * (bottom - top + 1);
  return {
    r: Math.round(redSum / pixelCount),
    g: Math.round(greenSum / pixelCount),
    b: Math.round(blueSum / pixelCount),
  };
}
