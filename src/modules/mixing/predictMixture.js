// Single-constant Kubelka-Munk theory (Kubelka and Munk, 1931) on the three linear sRGB channels.

import { convertChannelToLinear, convertLinearToChannel } from '../../utils/color/linearRgb';

// K/S is infinite at a reflectance of 0, so one part of #000000 would turn any mixture black. No
// paint is that dark: sRGB black is mapped to the 1% viewing flare of IEC 61966-2-1.
const BLACK_REFLECTANCE = 0.01;

function convertChannelToAbsorption(channel) {
  const reflectance = BLACK_REFLECTANCE + (1 - BLACK_REFLECTANCE) * convertChannelToLinear(channel);
  return (1 - reflectance) ** 2 / (2 * reflectance);
}

function convertAbsorptionToChannel(absorption) {
  const reflectance = 1 + absorption - Math.sqrt(absorption * (absorption + 2));
  return convertLinearToChannel((reflectance - BLACK_REFLECTANCE) / (1 - BLACK_REFLECTANCE));
}

function mixChannel(components, channelName) {
  let absorptionSum = 0;
  let totalPartCount = 0;
  for (const { rgb, partCount } of components) {
    absorptionSum += convertChannelToAbsorption(rgb[channelName]) * partCount;
    totalPartCount += partCount;
  }
  return convertAbsorptionToChannel(absorptionSum / totalPartCount);
}

/** Returns the `rgb` of a mixture of opaque paints, given as `[{rgb, partCount}]`. */
export function predictMixture(components) {
  return {
    r: mixChannel(components, 'r'),
    g: mixChannel(components, 'g'),
    b: mixChannel(components, 'b'),
  };
}
