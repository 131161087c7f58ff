import { samplePixels } from './samplePixels';

const MAXIMUM_CHANNEL_DIFFERENCE = 48;
const CORNER_OFFSET = 2;
const CORNER_SAMPLE_SIZE = 3;

function hasDifferentCorners(image, { x, y }, offsetY) {
  const first = samplePixels(image, { x: x - CORNER_OFFSET, y: y - offsetY }, CORNER_SAMPLE_SIZE);
  const second = samplePixels(image, { x: x + CORNER_OFFSET, y: y + offsetY }, CORNER_SAMPLE_SIZE);
  if (!first || !second) return false;
  const difference = Math.max(
    Math.abs(first.r - second.r),
    Math.abs(first.g - second.g),
    Math.abs(first.b - second.b),
  );
  return difference > MAXIMUM_CHANNEL_DIFFERENCE;
}

/** Tells whether a 5×5 sample at `point` straddles two colors, whose mean is neither of them. */
export function isOnEdge(image, point) {
  return (
    hasDifferentCorners(image, point, CORNER_OFFSET) ||
    hasDifferentCorners(image, point, -CORNER_OFFSET)
  );
}
