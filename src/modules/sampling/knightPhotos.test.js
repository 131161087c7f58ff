import range from 'lodash/range';
import { decodeFixtureImage } from '../../../test/fixtures/decodeFixtureImage';
import { computeDeltaE } from '../../utils/color/computeDeltaE';
import { convertRgbToLab } from '../../utils/color/convertRgbToLab';
import { computeMedian } from '../../utils/computePercentile';
import { computePointDistance } from '../../utils/geometry/computePointDistance';
import { applyLightingReference } from './correctLighting';
import { findPalette } from './findPalette';
import { samplePixels } from './samplePixels';

const PAPER_POINT = { x: 200, y: 1950 };
const LIT_POINT_BY_PAINT = {
  blue: { x: 680, y: 900 },
  red: { x: 1080, y: 1010 },
  gold: { x: 640, y: 1320 },
  bone: { x: 768, y: 1250 },
  green: { x: 530, y: 1230 },
};
// A grid over the knight's body and shield, so that the paper does not lower the median.
const BODY_POINTS = range(560, 1200, 20).flatMap(x => range(750, 1400, 20).map(y => ({ x, y })));

async function loadPhoto(fileName, { isCorrected }) {
  const image = await decodeFixtureImage(fileName);
  const referenceRgb = samplePixels(image, PAPER_POINT, 5);
  const lightingReference = isCorrected ? { referenceRgb, referenceType: 'paper' } : null;
  const sampleLab = point =>
    convertRgbToLab(applyLightingReference(samplePixels(image, point, 5), lightingReference));
  return { image, lightingReference, sampleLab };
}

async function computeMedianDisagreement(options) {
  const neutralPhoto = await loadPhoto('knight.jpg', options);
  const warmPhoto = await loadPhoto('knight-warm-lamp.jpg', options);
  return computeMedian(
    BODY_POINTS.map(point =>
      computeDeltaE(neutralPhoto.sampleLab(point), warmPhoto.sampleLab(point)),
    ),
  );
}

test('uncorrected samples of the two photos differ by more than ΔE 5 at the median', async () => {
  expect(await computeMedianDisagreement({ isCorrected: false })).toBeGreaterThan(5);
});

test('corrected samples of the two photos agree within ΔE 1.5 at the median', async () => {
  expect(await computeMedianDisagreement({ isCorrected: true })).toBeLessThanOrEqual(1.5);
});

describe.each([
  ['knight.jpg', false],
  ['knight.jpg', true],
  ['knight-warm-lamp.jpg', true],
])('the palette of %s, corrected: %s', (fileName, isCorrected) => {
  let pins;
  let computePinDistances;

  beforeAll(async () => {
    const { image, lightingReference, sampleLab } = await loadPhoto(fileName, { isCorrected });
    pins = await findPalette(image, { lightingReference });
    computePinDistances = point => pins.map(pin => computeDeltaE(sampleLab(pin), sampleLab(point)));
  });

  test.each(Object.entries(LIT_POINT_BY_PAINT))('includes the %s once', (_, point) => {
    expect(computePinDistances(point).filter(deltaE => deltaE < 7)).toHaveLength(1);
  });

  test('has no two pins within 200 pixels, where one would hide the other', () => {
    const distances = pins.flatMap((pin, index) =>
      pins.slice(index + 1).map(otherPin => computePointDistance(pin, otherPin)),
    );

    expect(Math.min(...distances)).toBeGreaterThan(200);
  });

  test('does not include the paper', () => {
    expect(Math.min(...computePinDistances(PAPER_POINT))).toBeGreaterThan(10);
  });
});
