import { computeChroma, computeHue } from './chromaAndHue';

const MAXIMUM_NEUTRAL_CHROMA = 8;
// CIELAB hue angles at which red, orange and brown, yellow, green, turquoise, blue, purple and
// pink begin.
const HUE_GROUP_START_ANGLES = [15, 48, 78, 105, 170, 225, 307, 340];
// Exceeds the range of L*, so that the keys of two groups never overlap.
const GROUP_KEY_RANGE = 1000;

function getGroupIndex(lab) {
  const hueGroupCount = HUE_GROUP_START_ANGLES.length;
  if (computeChroma(lab) < MAXIMUM_NEUTRAL_CHROMA) return hueGroupCount;
  const hue = computeHue(lab);
  const startedGroupCount = HUE_GROUP_START_ANGLES.filter(angle => angle <= hue).length;
  // Pink wraps around 0 degrees.
  return startedGroupCount === 0 ? hueGroupCount - 1 : startedGroupCount - 1;
}

/**
 * Returns a number whose ascending order reads as a color chart: hue groups from red to pink, then
 * neutrals, each from dark to light. A null `lab` sorts last.
 */
export function getColorSortKey(lab) {
  return lab ? getGroupIndex(lab) * GROUP_KEY_RANGE + lab.L : Number.MAX_SAFE_INTEGER;
}
