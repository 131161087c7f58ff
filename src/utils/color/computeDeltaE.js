// CIEDE2000 as given by Sharma, Wu and Dalal (2005), Color Research and Application 30(1).

const { abs, atan2, cos, exp, sin, sqrt, PI } = Math;
const DEGREE = PI / 180;
const MIDPOINT_CHROMA_POWER = 25 ** 7;

/** Rises from 0 for a neutral color to 1 for a vivid one. */
function computeChromaFactor(chroma) {
  const power = chroma ** 7;
  return sqrt(power / (power + MIDPOINT_CHROMA_POWER));
}

function computeHueAngle(a, b) {
  const hue = atan2(b, a) / DEGREE;
  return hue < 0 ? hue + 360 : hue;
}

function computeHueDifference(firstHue, secondHue) {
  const difference = secondHue - firstHue;
  if (difference > 180) return difference - 360;
  return difference < -180 ? difference + 360 : difference;
}

function computeMeanHue(firstHue, secondHue) {
  const mean = (firstHue + secondHue) / 2;
  return abs(firstHue - secondHue) <= 180 ? mean : (mean + 180) % 360;
}

function computeHueWeight(meanHue, meanChroma) {
  const hueFactor =
    1 -
    0.17 * cos((meanHue - 30) * DEGREE) +
    0.24 * cos(2 * meanHue * DEGREE) +
    0.32 * cos((3 * meanHue + 6) * DEGREE) -
    0.2 * cos((4 * meanHue - 63) * DEGREE);
  return 1 + 0.015 * meanChroma * hueFactor;
}

function computeLightnessWeight(meanLightness) {
  const squaredOffset = (meanLightness - 50) * (meanLightness - 50);
  return 1 + (0.015 * squaredOffset) / sqrt(20 + squaredOffset);
}

/** The paper's RT, which couples chroma and hue differences in the blue region. */
function computeRotationFactor(meanHue, meanChroma) {
  const hueOffset = (meanHue - 275) / 25;
  return -2 * computeChromaFactor(meanChroma) * sin(60 * DEGREE * exp(-hueOffset * hueOffset));
}

/** Returns the CIEDE2000 difference of two `{L, a, b}` colors, with kL = kC = kH = 1. */
export function computeDeltaE(firstLab, secondLab) {
  const { L: firstLightness, a: firstA, b: firstB } = firstLab;
  const { L: secondLightness, a: secondA, b: secondB } = secondLab;
  const meanLabChroma =
    (sqrt(firstA * firstA + firstB * firstB) + sqrt(secondA * secondA + secondB * secondB)) / 2;
  const scale = 1.5 - computeChromaFactor(meanLabChroma) / 2;
  const firstScaledA = firstA * scale;
  const secondScaledA = secondA * scale;

  const firstChroma = sqrt(firstScaledA * firstScaledA + firstB * firstB);
  const secondChroma = sqrt(secondScaledA * secondScaledA + secondB * secondB);
  const meanChroma = (firstChroma + secondChroma) / 2;
  // The paper's special cases for zero chroma are omitted: hueTerm is then 0 for any hue angle.
  const firstHue = computeHueAngle(firstScaledA, firstB);
  const secondHue = computeHueAngle(secondScaledA, secondB);
  const meanHue = computeMeanHue(firstHue, secondHue);
  const hueDistance =
    2 *
    sqrt(firstChroma * secondChroma) *
    sin((computeHueDifference(firstHue, secondHue) * DEGREE) / 2);

  const lightnessTerm =
    (secondLightness - firstLightness) /
    computeLightnessWeight((firstLightness + secondLightness) / 2);
  const chromaTerm = (secondChroma - firstChroma) / (1 + 0.045 * meanChroma);
  const hueTerm = hueDistance / computeHueWeight(meanHue, meanChroma);
  return sqrt(
    lightnessTerm * lightnessTerm +
      chromaTerm * chromaTerm +
      hueTerm * hueTerm +
      computeRotationFactor(meanHue, meanChroma) * chromaTerm * hueTerm,
  );
}
