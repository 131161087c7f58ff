// Lower bounds of the terms of CIEDE2000, which need no trigonometry. docs/color.md derives them.

/** Bounds the squared lightness term. For a fixed `lightness` it grows with `distance`, |ΔL|. */
export function computeLightnessBound(lightness, distance) {
  const offset = lightness < 50 ? 50 - lightness : lightness - 50;
  const term = distance / (1 + 0.015 * offset + 0.0075 * distance);
  return term * term;
}

/**
 * Bounds the sum of the squared chroma, squared hue and rotation terms of two `{a, b, chroma}`.
 * It remains a lower bound if a `chroma` is overstated.
 */
export function computeChromaticBound(first, second) {
  const deltaA = second.a - first.a;
  const deltaB = second.b - first.b;
  const maximumWeight = 1 + 0.045 * ((first.chroma + second.chroma) / 2 + 6.4);
  const rotationFactor = first.b >= 0 && second.b >= 0 ? 0.999 : 0.133;
  return (rotationFactor * (deltaA * deltaA + deltaB * deltaB)) / (maximumWeight * maximumWeight);
}
