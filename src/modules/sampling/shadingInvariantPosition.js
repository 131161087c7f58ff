import { convertRgbToOklch } from '../../utils/color/oklch';

// Keeps sensor noise in near-black pixels from reading as a large change of color.
const LIGHTNESS_OFFSET = 0.1;
const LIGHTNESS_SCALE = 2.8;
// Saturation is compressed above the knee, because gloss varies it widely within a vivid paint.
const SATURATION_KNEE = 0.13;
const SATURATION_SCALE = 4;

/**
 * Maps `rgb` to a space `{L, a, b}` in which a distance of about 1 separates two paints. Less light
 * scales OKLCH lightness and chroma alike, so the lit and shadowed sides of one paint share `a` and
 * `b`, which encode hue and saturation, and differ only in `L`, which has little weight.
 */
export function computeShadingInvariantPosition(rgb) {
  const { lightness, chroma, hue } = convertRgbToOklch(rgb);
  const saturation = chroma / (lightness + LIGHTNESS_OFFSET);
  const radius = SATURATION_SCALE * Math.log1p(saturation / SATURATION_KNEE);
  return {
    L: LIGHTNESS_SCALE * Math.log(lightness + LIGHTNESS_OFFSET),
    a: radius * Math.cos((hue * Math.PI) / 180),
    b: radius * Math.sin((hue * Math.PI) / 180),
  };
}
