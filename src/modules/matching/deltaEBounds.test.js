import fc from 'fast-check';
import { rgbArbitrary } from '../../../test/fixtures/colors';
import { PROPERTY_OPTIONS } from '../../../test/propertyOptions';
import { computeChroma } from '../../utils/color/chromaAndHue';
import { computeDeltaE } from '../../utils/color/computeDeltaE';
import { convertRgbToLab } from '../../utils/color/convertRgbToLab';
import { computeChromaticBound, computeLightnessBound } from './deltaEBounds';

const offsetArbitrary = fc.integer({ min: -300, max: 300 }).map(tenths => tenths / 10);

function addChroma(lab) {
  return { ...lab, chroma: computeChroma(lab) };
}

test('the two bounds together never exceed the squared ΔE', () => {
  const offsetsArbitrary = fc.tuple(offsetArbitrary, offsetArbitrary, offsetArbitrary);

  fc.assert(
    fc.property(rgbArbitrary, offsetsArbitrary, (rgb, [deltaL, deltaA, deltaB]) => {
      const first = addChroma(convertRgbToLab(rgb));
      const second = addChroma({ L: first.L + deltaL, a: first.a + deltaA, b: first.b + deltaB });
      const bound =
        computeLightnessBound(first.L, Math.abs(deltaL)) + computeChromaticBound(first, second);

      expect(bound).toBeLessThanOrEqual(computeDeltaE(first, second) ** 2 + 1e-9);
    }),
    { ...PROPERTY_OPTIONS, numRuns: 5000 },
  );
});
