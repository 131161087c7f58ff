import fc from 'fast-check';
import { rgbArbitrary } from '../../../test/fixtures/colors';
import { PROPERTY_OPTIONS } from '../../../test/propertyOptions';
import { convertOklchToRgb, convertRgbToOklch } from './oklch';

test('sRGB red has its published OKLCH coordinates', () => {
  expect(convertRgbToOklch({ r: 255, g: 0, b: 0 })).toEqual({
    lightness: expect.closeTo(0.628, 3),
    chroma: expect.closeTo(0.2577, 3),
    hue: expect.closeTo(29.23, 1),
  });
});

test('a color is unchanged by a round trip', () => {
  fc.assert(
    fc.property(rgbArbitrary, rgb =>
      expect(convertOklchToRgb(convertRgbToOklch(rgb))).toEqual(rgb),
    ),
    PROPERTY_OPTIONS,
  );
});

test('a color outside the gamut keeps its lightness and hue', () => {
  const result = convertRgbToOklch(convertOklchToRgb({ lightness: 0.8, chroma: 0.3, hue: 264 }));

  expect(result.lightness).toBeCloseTo(0.8, 2);
  expect(Math.abs(result.hue - 264)).toBeLessThan(1);
});
