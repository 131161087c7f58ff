import maxBy from 'lodash/maxBy';
import { computeChroma } from '../../utils/color/chromaAndHue';
import { computeDeltaE } from '../../utils/color/computeDeltaE';

const MINIMUM_VISIBLE_DELTA_E = 1;
// Below this chroma a sample reads as grey, and the tint of a paint says more than "more vivid".
const MAXIMUM_NEUTRAL_CHROMA = 5;

function getTintDirection(fromLab, toLab) {
  const deltaA = toLab.a - fromLab.a;
  const deltaB = toLab.b - fromLab.b;
  if (Math.abs(deltaA) > Math.abs(deltaB)) return deltaA > 0 ? 'redder' : 'greener';
  return deltaB > 0 ? 'yellower' : 'bluer';
}

function setChroma(lab, chroma) {
  const scale = chroma / (computeChroma(lab) || 1);
  return { L: lab.L, a: lab.a * scale, b: lab.b * scale };
}

/** Returns `[{direction, lab}]`: the sample with only its chroma or only its hue changed. */
function getChromaticChanges(sampleLab, paintLab) {
  const sampleChroma = computeChroma(sampleLab);
  const paintChroma = computeChroma(paintLab);
  const tintedLab = { ...paintLab, L: sampleLab.L };
  if (sampleChroma < MAXIMUM_NEUTRAL_CHROMA) {
    return [{ direction: getTintDirection(sampleLab, tintedLab), lab: tintedLab }];
  }
  if (paintChroma < MAXIMUM_NEUTRAL_CHROMA && paintChroma < sampleChroma / 2) {
    return [{ direction: 'duller', lab: tintedLab }];
  }
  const rotatedLab = setChroma(tintedLab, sampleChroma);
  return [
    {
      direction: paintChroma > sampleChroma ? 'moreVivid' : 'duller',
      lab: setChroma(sampleLab, paintChroma),
    },
    { direction: getTintDirection(sampleLab, rotatedLab), lab: rotatedLab },
  ];
}

/**
 * Names the largest way in which the paint differs from the sample: `lighter`, `darker`,
 * `moreVivid`, `duller`, `redder`, `greener`, `yellower` or `bluer`. Returns null below ΔE 1.
 */
export function getColorDirection(sampleLab, paintLab) {
  if (computeDeltaE(sampleLab, paintLab) < MINIMUM_VISIBLE_DELTA_E) return null;
  const lightnessChange = {
    direction: paintLab.L > sampleLab.L ? 'lighter' : 'darker',
    lab: { ...sampleLab, L: paintLab.L },
  };
  const changes = [lightnessChange, ...getChromaticChanges(sampleLab, paintLab)];
  return maxBy(changes, change => computeDeltaE(sampleLab, change.lab)).direction;
}
