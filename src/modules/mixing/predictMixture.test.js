import fc from 'fast-check';
import { rgbArbitrary } from '../../../test/fixtures/colors';
import { PROPERTY_OPTIONS } from '../../../test/propertyOptions';
import { convertHexToRgb } from '../../utils/color/hex';
import { predictMixture } from './predictMixture';

function mixHexes(partCountByHex) {
  return predictMixture(
    Object.entries(partCountByHex).map(([hex, partCount]) => ({
      rgb: convertHexToRgb(hex),
      partCount,
    })),
  );
}

test('a single paint keeps its color', () => {
  fc.assert(
    fc.property(rgbArbitrary, rgb => expect(predictMixture([{ rgb, partCount: 3 }])).toEqual(rgb)),
    PROPERTY_OPTIONS,
  );
});

test('only the ratio of the parts matters', () => {
  expect(mixHexes({ '#C01411': 2, '#FFD900': 4 })).toEqual(
    mixHexes({ '#FFD900': 2, '#C01411': 1 }),
  );
});

test('blue and yellow make green', () => {
  const { r, g, b } = mixHexes({ '#1F56A7': 1, '#FFD900': 1 });

  expect(g).toBeGreaterThan(Math.max(r, b));
});

test('one part of black in seven of white is a grey, not black', () => {
  const { g } = mixHexes({ '#000000': 1, '#FFFFFF': 7 });

  expect(g).toBeGreaterThan(60);
  expect(g).toBeLessThan(200);
});
