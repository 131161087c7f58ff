// Oklab, from Björn Ottosson, "A perceptual color space for image processing" (2020).

import { computeChroma, computeHue } from './chromaAndHue';
import { convertChannelToLinear, convertLinearToChannel } from './linearRgb';

const GAMUT_TOLERANCE = 1e-4;
const GAMUT_BISECTION_COUNT = 16;

/** Converts sRGB in 0-255 to `{lightness, chroma, hue}`: lightness in 0-1, hue in degrees. */
export function convertRgbToOklch(rgb) {
  const red = convertChannelToLinear(rgb.r);
  const green = convertChannelToLinear(rgb.g);
  const blue = convertChannelToLinear(rgb.b);
  const long = Math.cbrt(0.4122214708 * red + 0.5363325363 * green + 0.0514459929 * blue);
  const medium = Math.cbrt(0.2119034982 * red + 0.6806995451 * green + 0.1073969566 * blue);
  const short = Math.cbrt(0.0883024619 * red + 0.2817188376 * green + 0.6299787005 * blue);
  const axes = {
    a: 1.9779984951 * long - 2.428592205 * medium + 0.4505937099 * short,
    b: 0.0259040371 * long + 0.7827717662 * medium - 0.808675766 * short,
  };
  return {
    lightness: 0.2104542553 * long + 0.793617785 * medium - 0.0040720468 * short,
    chroma: computeChroma(axes),
    hue: computeHue(axes),
  };
}

function convertOklchToLinearChannels({ lightness, chroma, hue }) {
  const a = chroma * Math.cos((hue * Math.PI) / 180);
  const b = chroma * Math.sin((hue * Math.PI) / 180);
  const long = (lightness + 0.3963377774 * a + 0.2158037573 * b) ** 3;
  const medium = (lightness - 0.1055613458 * a - 0.0638541728 * b) ** 3;
  const short = (lightness - 0.0894841775 * a - 1.291485548 * b) ** 3;
  return [
    4.0767416621 * long - 3.3077115913 * medium + 0.2309699292 * short,
    -1.2684380046 * long + 2.6097574011 * medium - 0.3413193965 * short,
    -0.0041960863 * long - 0.7034186147 * medium + 1.707614701 * short,
  ];
}

function isInGamut(oklch) {
  return convertOklchToLinearChannels(oklch).every(
    channel => channel >= -GAMUT_TOLERANCE && channel <= 1 + GAMUT_TOLERANCE,
  );
}

function findMaximumChroma(oklch) {
  let lowerChroma = 0;
  let upperChroma = oklch.chroma;
  for (let iteration = 0; iteration < GAMUT_BISECTION_COUNT; iteration += 1) {
    const chroma = (lowerChroma + upperChroma) / 2;
    if (isInGamut({ ...oklch, chroma })) lowerChroma = chroma;
    else upperChroma = chroma;
  }
  return lowerChroma;
}

/** Converts to sRGB in 0-255. A color outside the gamut loses chroma and keeps its hue. */
export function convertOklchToRgb(oklch) {
  const chroma = isInGamut(oklch) ? oklch.chroma : findMaximumChroma(oklch);
  const [r, g, b] = convertOklchToLinearChannels({ ...oklch, chroma }).map(convertLinearToChannel);
  return { r, g, b };
}
