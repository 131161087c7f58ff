// Polar coordinates of the opponent axes `{a, b}` of CIELAB or Oklab.

export function computeChroma({ a, b }) {
  return Math.sqrt(a * a + b * b);
}

/** Returns the hue angle in degrees, from 0 up to 360. */
export function computeHue({ a, b }) {
  const hue = (Math.atan2(b, a) * 180) / Math.PI;
  return hue < 0 ? hue + 360 : hue;
}

/** Returns the angle between two hues in degrees, from 0 to 180. */
export function computeHueDistance(firstHue, secondHue) {
  const distance = Math.abs(firstHue - secondHue);
  return distance > 180 ? 360 - distance : distance;
}
