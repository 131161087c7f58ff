import meanBy from 'lodash/meanBy';
import { predictMixture } from '../../src/modules/mixing/predictMixture';
import { correctLighting } from '../../src/modules/sampling/correctLighting';
import { validateLightingReference } from '../../src/modules/sampling/validateLightingReference';
import { computeDeltaE } from '../../src/utils/color/computeDeltaE';
import { convertRgbToLab } from '../../src/utils/color/convertRgbToLab';
import { convertArrayToLab, convertArrayToRgb } from '../fixtures/colors';
import { readReferenceData } from './readReferenceData';

const { scenes } = readReferenceData('lighting-scenes.json');

function computeError(rgb, expectedLab) {
  return computeDeltaE(convertRgbToLab(rgb), convertArrayToLab(expectedLab));
}

function computeMeanSceneError(group, correctRgb) {
  const groupScenes = scenes.filter(
    scene =>
      scene.isWhiteClipped === group.isWhiteClipped && scene.hasToneCurve === group.hasToneCurve,
  );
  return meanBy(groupScenes, ({ patches, whiteRgb }) =>
    meanBy(patches, ({ rgb, expectedLab }) =>
      computeError(correctRgb(convertArrayToRgb(rgb), convertArrayToRgb(whiteRgb)), expectedLab),
    ),
  );
}

test('lighting correction has a mean ΔE of 3.1 or less with unclipped white and no tone curve', () => {
  const group = { isWhiteClipped: false, hasToneCurve: false };

  expect(computeMeanSceneError(group, correctLighting)).toBeLessThanOrEqual(3.1);
});

// These figures are quoted in docs/color.md.
test.each([
  { isWhiteClipped: false, hasToneCurve: false, uncorrected: 7.95, corrected: 2.93 },
  { isWhiteClipped: false, hasToneCurve: true, uncorrected: 9.27, corrected: 5.43 },
  { isWhiteClipped: true, hasToneCurve: false, uncorrected: 10.64, corrected: 8.34 },
  { isWhiteClipped: true, hasToneCurve: true, uncorrected: 11.79, corrected: 9.58 },
])(
  'the mean ΔE goes from $uncorrected to $corrected with isWhiteClipped $isWhiteClipped and hasToneCurve $hasToneCurve',
  group => {
    expect(computeMeanSceneError(group, rgb => rgb)).toBeCloseTo(group.uncorrected, 2);
    expect(computeMeanSceneError(group, correctLighting)).toBeCloseTo(group.corrected, 2);
  },
);

test('the white of every scene is accepted unless a channel reaches 254', () => {
  const whiteRgbs = scenes.map(scene => scene.whiteRgb);

  expect(whiteRgbs.map(channels => validateLightingReference(convertArrayToRgb(channels)))).toEqual(
    scenes.map(scene => (Math.max(...scene.whiteRgb) >= 254 ? 'referenceClipped' : null)),
  );
});

test('mixture prediction has a mean ΔE of 14.5 or less on the measured mixtures', () => {
  const { mixtures } = readReferenceData('measured-mixtures.json');

  const meanDeltaE = meanBy(mixtures, ({ ingredients, expectedLab }) => {
    const components = ingredients.map(({ rgb, partCount }) => ({
      rgb: convertArrayToRgb(rgb),
      partCount,
    }));
    return computeError(predictMixture(components), expectedLab);
  });

  expect(meanDeltaE).toBeLessThanOrEqual(14.5);
});
