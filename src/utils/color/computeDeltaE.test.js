import { differenceCiede2000 } from 'culori';
import fc from 'fast-check';
import { convertArrayToLab, rgbArbitrary } from '../../../test/fixtures/colors';
import sharmaData from '../../../test/fixtures/sharma-pairs.json';
import { PROPERTY_OPTIONS } from '../../../test/propertyOptions';
import { computeDeltaE } from './computeDeltaE';
import { convertRgbToLab } from './convertRgbToLab';

const labArbitrary = rgbArbitrary.map(convertRgbToLab);

test('the fixture holds all 34 Sharma pairs', () => {
  expect(sharmaData.pairs).toHaveLength(34);
});

test.each(sharmaData.pairs)('Sharma pair $pair gives $deltaE in both orders', pair => {
  const [firstLab, secondLab] = [pair.lab1, pair.lab2].map(convertArrayToLab);

  expect(computeDeltaE(firstLab, secondLab)).toBeCloseTo(pair.deltaE, 4);
  expect(computeDeltaE(secondLab, firstLab)).toBeCloseTo(pair.deltaE, 4);
});

test('a color differs from itself by 0', () => {
  fc.assert(
    fc.property(labArbitrary, lab => expect(computeDeltaE(lab, lab)).toBe(0)),
    PROPERTY_OPTIONS,
  );
});

test("the result equals culori's for any two sRGB colors", () => {
  const computeExpectedDeltaE = (...labs) =>
    differenceCiede2000()(...labs.map(({ L, a, b }) => ({ mode: 'lab65', l: L, a, b })));

  fc.assert(
    fc.property(labArbitrary, labArbitrary, (first, second) => {
      expect(computeDeltaE(first, second)).toBeCloseTo(computeExpectedDeltaE(first, second), 6);
    }),
    PROPERTY_OPTIONS,
  );
});
