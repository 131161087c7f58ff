import { convertRgbToLab } from '../../utils/color/convertRgbToLab';
import { applyLightingReference, correctLighting } from './correctLighting';

const WARM_RGB = { r: 237, g: 190, b: 103 };

test.each([
  [undefined, 95],
  ['paper', 95],
  ['greyCard', 50],
])('a reference of type %s becomes neutral at L* %d', (referenceType, lightness) => {
  expect(convertRgbToLab(correctLighting(WARM_RGB, WARM_RGB, referenceType))).toEqual({
    L: expect.closeTo(lightness, 0),
    a: expect.closeTo(0),
    b: expect.closeTo(0),
  });
});

test('channels are scaled in linear light', () => {
  // 176 is half the linear light of paper at L* 95, and 92 is a quarter of 176's.
  const rgb = correctLighting({ r: 92, g: 92, b: 0 }, { r: 176, g: 241, b: 176 });

  expect(rgb).toEqual({ r: 128, g: 92, b: 0 });
});

test('a color brighter than the reference is clamped to 255', () => {
  expect(correctLighting({ r: 250, g: 250, b: 250 }, WARM_RGB)).toMatchObject({ g: 255, b: 255 });
});

test('a reference channel of 0 gives a valid color', () => {
  expect(correctLighting({ r: 0, g: 9, b: 0 }, { r: 0, g: 0, b: 0 })).toEqual({
    r: 0,
    g: 255,
    b: 0,
  });
});

test('applyLightingReference changes nothing without a reference', () => {
  expect(applyLightingReference(WARM_RGB, null)).toEqual(WARM_RGB);
});

test("applyLightingReference uses the reference's type", () => {
  const lightingReference = { referenceRgb: WARM_RGB, referenceType: 'greyCard' };

  expect(applyLightingReference(WARM_RGB, lightingReference)).toEqual({ r: 119, g: 119, b: 119 });
});
